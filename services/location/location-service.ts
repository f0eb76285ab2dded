import type { LocationFix } from '@/core/geo/location-fix';

export type LocationPermission = Readonly<{
  status: 'undetermined' | 'denied' | 'while-using' | 'always';
  /** False when the user granted only an approximate location. */
  isPrecise: boolean;
  /** False when only the system settings can grant foreground access. */
  canAskAgain: boolean;
}>;

export function isLocationGranted(permission: LocationPermission | null): boolean {
  return permission?.status === 'while-using' || permission?.status === 'always';
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<LocationPermission>;
  /** Requires foreground permission. Android 11 and later open the system settings. */
  requestBackgroundPermission(): Promise<LocationPermission>;
  /** Requires permission. Does not turn on the receiver. */
  getLastKnownFix(): Promise<LocationFix | null>;
  /** Requires permission. Measures the position, and returns null when the device cannot. */
  getCurrentFix(): Promise<LocationFix | null>;
  /** Reports fixes while the app is in the foreground. Resolves to the function that stops them. */
  watchFixes(listener: (fix: LocationFix) => void): Promise<() => void>;
}
