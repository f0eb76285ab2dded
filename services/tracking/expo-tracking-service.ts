import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { MINUTE_MS } from '@/core/calendar/korea-date';
import { createFixThrottle } from '@/core/geo/fix-throttle';
import { convertToFix } from '@/services/location/expo-location-service';

import type { TrackingService } from './tracking-service';

export const LOCATION_TASK_NAME = 'dapsa-location';

// docs/alerts-and-visits.md gives the reason for each option.
const ANDROID_OPTIONS: Location.LocationTaskOptions = {
  // Balanced accuracy does not use GPS, the only source of a position without a network.
  accuracy: Location.Accuracy.High,
  timeInterval: 2 * MINUTE_MS,
  // With a distance filter, a stationary device would report nothing.
  distanceInterval: 0,
};

// `distanceInterval` is omitted, because iOS may suspend an app whose filter is not `kCLDistanceFilterNone`.
const IOS_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Balanced,
  deferredUpdatesInterval: MINUTE_MS,
  // Paused updates do not resume until the app is opened.
  pausesUpdatesAutomatically: false,
};

type TaskData = Readonly<{ locations?: Location.LocationObject[] }> | null;

export function createExpoTrackingService(): TrackingService {
  const options = Platform.OS === 'android' ? ANDROID_OPTIONS : IOS_OPTIONS;
  let hasAppliedOptions = false;

  /**
   * A task that Android restores in a new process loses `timeInterval` and reports a fix every 2 s
   * (expo/expo#46788). Applying the options produces a fix, so doing it at every headless start would loop.
   */
  async function restoreTimeInterval(): Promise<void> {
    const isStarted = await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME);
    // In the foreground, `startTracking` follows.
    if (!isStarted || hasAppliedOptions || AppState.currentState === 'active') return;
    hasAppliedOptions = true;
    // `foregroundService` is rejected in the background. A running service continues without it.
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, options);
  }

  return {
    defineTask(task) {
      // iOS can report a fix a second, and defers them only while the app is in the background.
      const acceptFix = createFixThrottle();

      TaskManager.defineTask<TaskData>(LOCATION_TASK_NAME, async ({ data }) => {
        // An error event, such as a lost signal, has no data.
        const locations = data?.locations ?? [];
        const fixes = locations.map(convertToFix).filter(acceptFix);
        if (fixes.length > 0) await task(fixes);

        const isThrottled = fixes.length < locations.length;
        if (Platform.OS === 'android' && isThrottled) await restoreTimeInterval();
      });
    },

    startTracking({ title, body }) {
      hasAppliedOptions = true;
      return Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
        ...options,
        foregroundService: { notificationTitle: title, notificationBody: body },
      });
    },

    async stopTracking() {
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
  };
}
