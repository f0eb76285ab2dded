import { Mutex } from 'async-mutex';

import { createI18n } from '@/core/i18n/create-i18n';
import type { Settings } from '@/core/settings/settings';
import type { Runtime } from '@/services/runtime/runtime';

import {
  findMissingAlertPermission,
  findMissingVisitPermission,
  getPermissions,
  type Permissions,
} from './permissions';

/** Keeps a slow start from completing after a later stop. */
const trackingMutex = new Mutex();

/** `settings.alertsOn` is the user's choice. Alerts are active only while every permission is granted too. */
export function areAlertsActive(settings: Pick<Settings, 'alertsOn'>, permissions: Permissions): boolean {
  return settings.alertsOn && findMissingAlertPermission(permissions) === null;
}

export function isTrackingNeeded(settings: Settings, permissions: Permissions): boolean {
  const areVisitsTracked = settings.autoVisitOn && findMissingVisitPermission(permissions.location) === null;
  return areVisitsTracked || areAlertsActive(settings, permissions);
}

/** Starts or stops background tracking to match the current settings and permissions. */
export function syncTracking({ services, settings: settingsStore }: Runtime): Promise<void> {
  return trackingMutex.runExclusive(async () => {
    const settings = await settingsStore.load();
    if (!isTrackingNeeded(settings, await getPermissions(services))) return services.tracking.stopTracking();

    const { t } = createI18n(settings.language);
    if (settings.alertsOn) await services.notifications.setChannelName(t('alerts.features.alerts.title'));
    // Android throws when a foreground service is started from the background.
    if (!services.appState.isActive()) return;
    await services.tracking.startTracking({
      title: t('alerts.tracking.title'),
      body: t('alerts.tracking.body'),
    });
  });
}
