import { getKoreaDate } from '@/core/calendar/korea-date';
import { getAlertSubject, listAlertCandidates } from '@/core/catalog/alert-candidates';
import type { SqlDatabase } from '@/core/database/sql-database';
import type { Coordinates } from '@/core/geo/coordinates';
import { createI18n } from '@/core/i18n/create-i18n';
import { formatDistance } from '@/core/i18n/format-distance';
import type { Language } from '@/core/i18n/languages';
import type { Settings } from '@/core/settings/settings';
import { deleteAlertLogEntry, insertAlertLogEntry, pruneAlertLog } from '@/core/user-data/alert-log';
import { getPlaceMarks } from '@/core/user-data/place-marks';
import type { TaskContext } from '@/features/visits/utils/task-context';
import type { PlaceNotification } from '@/services/notifications/notification-service';

import { isAlertDue, selectAlertPlace, type AlertPlace } from './select-alert-place';

async function createNotification(
  catalogDatabase: SqlDatabase,
  place: AlertPlace,
  language: Language,
): Promise<PlaceNotification> {
  const { name, placeType } = await getAlertSubject(catalogDatabase, place.id, language);
  const { t } = createI18n(language);
  const type = place.isUpcomingFestival
    ? t('alerts.notification.upcomingFestival')
    : t(`common.placeType.${placeType}`);
  const body = t('alerts.notification.body', { type, distance: formatDistance(t, place.distanceM) });
  return { placeId: place.id, title: name, body };
}

/** Posts at most one alert for a device at `origin`. */
export async function sendNearbyAlert(
  { catalogDatabase, transaction, services }: TaskContext,
  origin: Coordinates,
  { radiusM, frequencyMin, language }: Settings,
): Promise<void> {
  const now = services.clock.getNow();
  const alertLog = await pruneAlertLog(transaction, now);
  if (!isAlertDue(alertLog, frequencyMin, now)) return;

  const candidates = await listAlertCandidates(catalogDatabase, {
    origin,
    radiusM,
    today: getKoreaDate(now),
  });
  if (candidates.length === 0) return;

  const marks = await getPlaceMarks(
    transaction,
    candidates.flatMap((candidate) => candidate.storedIds),
  );
  const place = selectAlertPlace(candidates, { ...marks, origin, radiusM, now, alertLog });
  if (!place) return;

  const notification = await createNotification(catalogDatabase, place, language);
  const logEntry = { placeId: place.id, sentAt: now };
  // Written before posting, so that a full disk cannot cause an alert on every fix.
  await insertAlertLogEntry(transaction, logEntry);
  try {
    await services.notifications.postNotification(notification);
  } catch (error) {
    // Rethrowing would roll back the visits of this run. Without the entry, the next fix tries again.
    console.warn(`Cannot post the alert for ${place.id}`, error);
    await deleteAlertLogEntry(transaction, logEntry);
  }
}
