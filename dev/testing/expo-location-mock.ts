/**
 * expo-location with "always" permission.
 * Usage: `jest.mock('expo-location', () => jest.requireActual('@/dev/testing/expo-location-mock'))`.
 */
export const { Accuracy, PermissionStatus } = jest.requireActual('expo-location');

const GRANTED = { granted: true, status: 'granted', canAskAgain: true };
const startedTaskNames = new Set<string>();

export const getForegroundPermissionsAsync = jest.fn(async () => GRANTED);
export const getBackgroundPermissionsAsync = jest.fn(async () => GRANTED);
export const requestForegroundPermissionsAsync = jest.fn();
export const requestBackgroundPermissionsAsync = jest.fn();
export const getLastKnownPositionAsync = jest.fn();
export const getCurrentPositionAsync = jest.fn();
export const watchPositionAsync = jest.fn();

export const hasStartedLocationUpdatesAsync = jest.fn(async (taskName: string) =>
  startedTaskNames.has(taskName),
);

export const startLocationUpdatesAsync = jest.fn(async (taskName: string) => {
  startedTaskNames.add(taskName);
});

export const stopLocationUpdatesAsync = jest.fn(async (taskName: string) => {
  if (!startedTaskNames.delete(taskName)) throw new Error(`Task ${taskName} is not registered`);
});
