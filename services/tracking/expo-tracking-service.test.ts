import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';

import { fireTask } from '@/dev/testing/expo-task-manager-mock';

import { createExpoTrackingService, LOCATION_TASK_NAME } from './expo-tracking-service';

jest.mock('expo-location', () => jest.requireActual('@/dev/testing/expo-location-mock'));
jest.mock('expo-task-manager', () => jest.requireActual('@/dev/testing/expo-task-manager-mock'));

const NOTICE = { title: 'Title', body: 'Body' };
const ANDROID_OPTIONS = { accuracy: Location.Accuracy.High, timeInterval: 120_000, distanceInterval: 0 };

let service;

beforeEach(() => {
  service = createExpoTrackingService();
});

function defineTask() {
  const task = jest.fn();
  service.defineTask(task);
  return task;
}

function fireLocations(...timestamps) {
  const locations = timestamps.map((timestamp) => ({
    coords: { latitude: 37.5, longitude: 127, accuracy: 10 },
    timestamp,
  }));
  return fireTask(LOCATION_TASK_NAME, { data: { locations } });
}

it('passes a batch to the task as fixes', async () => {
  const task = defineTask();

  await fireLocations(0, 60_000);

  expect(task).toHaveBeenCalledWith(
    [0, 60_000].map((timestamp) => ({ lat: 37.5, lng: 127, accuracyM: 10, timestamp })),
  );
});

it('runs the task twice for a minute of one fix a second', async () => {
  const task = defineTask();

  for (let second = 0; second < 60; second += 1) await fireLocations(second * 1000);

  expect(task).toHaveBeenCalledTimes(2);
});

it('ignores an error event without data', async () => {
  const task = defineTask();

  await fireTask(LOCATION_TASK_NAME, { error: { code: 0, message: 'kCLErrorLocationUnknown' } });

  expect(task).not.toHaveBeenCalled();
});

it('reports the failure of a run to the task manager', async () => {
  defineTask().mockRejectedValue(new Error('Disk full'));

  await expect(fireLocations(0)).rejects.toThrow('Disk full');
});

it('requests updates that continue while the device is stationary', async () => {
  await service.startTracking(NOTICE);

  expect(Location.startLocationUpdatesAsync).toHaveBeenLastCalledWith(LOCATION_TASK_NAME, {
    ...Platform.select({
      android: ANDROID_OPTIONS,
      ios: {
        accuracy: Location.Accuracy.Balanced,
        deferredUpdatesInterval: 60_000,
        pausesUpdatesAutomatically: false,
      },
    }),
    foregroundService: { notificationTitle: 'Title', notificationBody: 'Body' },
  });
});

it('stops tracking, and accepts a second stop', async () => {
  await service.startTracking(NOTICE);

  await service.stopTracking();
  await service.stopTracking();

  expect(await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)).toBe(false);
});

describe('a task that is restored in a new process', () => {
  beforeEach(async () => {
    await createExpoTrackingService().startTracking(NOTICE);
    Location.startLocationUpdatesAsync.mockClear();
    AppState.currentState = 'background';
    defineTask();
  });

  it('gets its time interval back once on Android, when fixes arrive every 2 s', async () => {
    for (const timestamp of [0, 2000, 4000]) await fireLocations(timestamp);

    expect(Location.startLocationUpdatesAsync.mock.calls).toEqual(
      Platform.select({ android: [[LOCATION_TASK_NAME, ANDROID_OPTIONS]], ios: [] }),
    );
  });

  it('is not restarted when fixes arrive at the time interval', async () => {
    await fireLocations(0, 120_000);

    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('is not restarted after it was stopped', async () => {
    await service.stopTracking();

    await fireLocations(0, 2000);

    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('keeps its foreground service while the app is active', async () => {
    AppState.currentState = 'active';

    await fireLocations(0, 2000);

    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });
});
