import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { MINUTE_MS } from '@/core/calendar/korea-date';
import { createFixThrottle } from '@/core/geo/fix-throttle';
import { convertToFix } from '@/services/location/expo-location-service';

import type { TrackingService } from './tracking-service';

export const LOCATION_TASK_NAME = 'dapsa-location';

/** docs/alerts-and-visits.md gives the reason for each value. */
const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  // Android's Balanced accuracy does not use GPS, the only source of a position without a network.
  accuracy: Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced,
  // Android only.
  timeInterval: 2 * MINUTE_MS,
  // With a distance filter, a stationary device would report nothing.
  distanceInterval: 0,
  deferredUpdatesInterval: MINUTE_MS,
  // iOS does not resume paused updates until the app is opened.
  pausesUpdatesAutomatically: false,
};

type TaskData = Readonly<{ locations?: Location.LocationObject[] }> | null;

export function createExpoTrackingService(): TrackingService {
  return {
    defineTask(task) {
      // iOS can report a fix a second, and defers them only while the app is in the background.
      const acceptFix = createFixThrottle();

      TaskManager.defineTask<TaskData>(LOCATION_TASK_NAME, async ({ data }) => {
        // An error event, such as a lost signal, has no data.
        const fixes = (data?.locations ?? []).map(convertToFix).filter(acceptFix);
        if (fixes.length > 0) await task(fixes);
      });
    },

    startTracking: ({ title, body }) =>
      Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
        ...TRACKING_OPTIONS,
        foregroundService: { notificationTitle: title, notificationBody: body },
      }),

    async stopTracking() {
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
  };
}
