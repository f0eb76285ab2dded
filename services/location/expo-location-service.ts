import * as Location from 'expo-location';

import { HOUR_MS } from '@/core/calendar/korea-date';
import type { LocationFix } from '@/core/geo/location-fix';

import type { LocationPermission, LocationService } from './location-service';

const FOREGROUND_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 10,
  timeInterval: 5000,
  // The dialog pauses the app, and the watch restarts on resume, so a refusal would ask again at once.
  mayShowUserSettingsDialog: false,
};

export function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  // iOS reports fractions of a millisecond, and stored times are integers.
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestamp: Math.floor(timestamp),
  };
}

async function getPermission(): Promise<LocationPermission> {
  const foreground = await Location.getForegroundPermissionsAsync();
  const { canAskAgain } = foreground;
  if (!foreground.granted) {
    const status = foreground.status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
    return { status, isPrecise: false, canAskAgain };
  }

  const background = await Location.getBackgroundPermissionsAsync();
  const isPrecise = foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse';
  return { status: background.granted ? 'always' : 'while-using', isPrecise, canAskAgain };
}

export function createExpoLocationService(): LocationService {
  return {
    getPermission,

    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
      return getPermission();
    },

    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
      return getPermission();
    },

    async getLastKnownFix() {
      const location = await Location.getLastKnownPositionAsync({ maxAge: HOUR_MS });
      return location && convertToFix(location);
    },

    // Rejects while the device's location switch is off or there is no signal.
    getCurrentFix: () => Location.getCurrentPositionAsync(FOREGROUND_OPTIONS).then(convertToFix, () => null),

    async watchFixes(listener) {
      const subscription = await Location.watchPositionAsync(FOREGROUND_OPTIONS, (location) =>
        listener(convertToFix(location)),
      );
      return () => subscription.remove();
    },
  };
}
