import { createAnalyticsEvent } from '@/core/analytics/analytics-event';
import { getOrCreateInstallId } from '@/core/user-data/install-id';
import { isLocationGranted } from '@/services/location/location-service';
import type { Runtime } from '@/services/runtime/runtime';

import type { ContentApi } from './content-api';

/** Sends the InstallId and the rounded last known location, unless the user has turned analytics off. */
export async function sendAnalyticsEvent(
  { services, settings, userDatabase }: Runtime,
  api: ContentApi,
): Promise<void> {
  const { analyticsOn } = await settings.load();
  if (!analyticsOn) return;

  const { location, createUuid } = services;
  const installId = await userDatabase.write((database) => getOrCreateInstallId(database, createUuid));
  const fix = isLocationGranted(await location.getPermission()) ? await location.getLastKnownFix() : null;
  await api.postEvent(createAnalyticsEvent(installId, fix));
}
