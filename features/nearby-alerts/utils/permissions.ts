import { createI18n } from '@/core/i18n/create-i18n';
import { isLocationGranted, type LocationPermission } from '@/services/location/location-service';
import type { Runtime } from '@/services/runtime/runtime';
import type { Services } from '@/services/services';

export type LocationFeature = 'alerts' | 'visits';

export type Permissions = Readonly<{ location: LocationPermission; canNotify: boolean }>;

export type MissingLocationPermission = 'location' | 'precise' | 'background';

export type MissingPermission = MissingLocationPermission | 'notifications';

export async function getPermissions({ location, notifications }: Services): Promise<Permissions> {
  return { location: await location.getPermission(), canNotify: await notifications.hasPermission() };
}

/** Returns the first permission that visits lack. Without `background` they are detected while the app is open. */
export function findMissingVisitPermission(location: LocationPermission): MissingLocationPermission | null {
  if (!isLocationGranted(location)) return 'location';
  if (!location.isPrecise) return 'precise';
  return location.status === 'always' ? null : 'background';
}

/** Returns the first permission that alerts lack, in the order of `requestPermissions`. */
export function findMissingAlertPermission({ location, canNotify }: Permissions): MissingPermission | null {
  const missingPermission = findMissingVisitPermission(location);
  if (missingPermission === 'location' || missingPermission === 'precise') return missingPermission;
  return canNotify ? missingPermission : 'notifications';
}

export function hasPreciseLocation(location: LocationPermission | null): boolean {
  return isLocationGranted(location) && location?.isPrecise === true;
}

/**
 * Shows the system prompts that `feature` needs and stops at the first refusal. Both platforms require foreground
 * location first. Background location is last, because Android leaves the app to ask for it.
 */
export async function requestPermissions(
  { services, settings }: Runtime,
  feature: LocationFeature,
): Promise<void> {
  const { location, notifications } = services;
  let permission = await location.getPermission();
  if (!hasPreciseLocation(permission)) permission = await location.requestForegroundPermission();
  if (!hasPreciseLocation(permission)) return;

  if (feature === 'alerts') {
    const { t } = createI18n(settings.store.getState().language);
    await notifications.setChannelName(t('alerts.features.alerts.title'));
    if (!(await notifications.requestPermission())) return;
  }

  if (permission.status !== 'always') await location.requestBackgroundPermission();
}
