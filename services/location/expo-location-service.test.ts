import * as Location from 'expo-location';

import { createExpoLocationService } from './expo-location-service';

jest.mock('expo-location', () => jest.requireActual('@/dev/testing/expo-location-mock'));

const NATIVE_LOCATION = { coords: { latitude: 37.5, longitude: 127, accuracy: 12 }, timestamp: 1000.75 };
const EXPECTED_FIX = { lat: 37.5, lng: 127, accuracyM: 12, timestamp: 1000 };
const GRANTED = { granted: true, status: 'granted', canAskAgain: true };
const DENIED = { granted: false, status: 'denied', canAskAgain: false };

const service = createExpoLocationService();

function setPermissions(foreground, background) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
}

it.each([
  [
    { status: 'undetermined', canAskAgain: true },
    { granted: false, status: 'undetermined', canAskAgain: true },
    DENIED,
  ],
  [{ status: 'denied', canAskAgain: false }, DENIED, DENIED],
  [{ status: 'while-using', isPrecise: true }, { ...GRANTED, ios: { accuracy: 'full' } }, DENIED],
  [{ status: 'always', isPrecise: true }, { ...GRANTED, android: { accuracy: 'fine' } }, GRANTED],
  [{ status: 'always', isPrecise: false }, { ...GRANTED, ios: { accuracy: 'reduced' } }, GRANTED],
  [{ status: 'while-using', isPrecise: false }, { ...GRANTED, android: { accuracy: 'coarse' } }, DENIED],
])('reports the permission %j', async (expected, foreground, background) => {
  setPermissions(foreground, background);

  expect(await service.getPermission()).toMatchObject(expected);
});

it('returns the permission that the foreground prompt grants', async () => {
  setPermissions(DENIED, DENIED);
  Location.requestForegroundPermissionsAsync.mockImplementation(async () => setPermissions(GRANTED, DENIED));

  expect((await service.requestForegroundPermission()).status).toBe('while-using');
});

it('keeps "while using" when the background request is denied without a prompt', async () => {
  setPermissions(GRANTED, DENIED);
  Location.requestBackgroundPermissionsAsync.mockResolvedValue(DENIED);

  expect((await service.requestBackgroundPermission()).status).toBe('while-using');
});

it.each([
  [NATIVE_LOCATION, EXPECTED_FIX],
  [null, null],
])('converts the last known position %j', async (location, expected) => {
  Location.getLastKnownPositionAsync.mockResolvedValue(location);

  expect(await service.getLastKnownFix()).toEqual(expected);
});

it('measures the current fix without the Android settings dialog', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(NATIVE_LOCATION);

  expect(await service.getCurrentFix()).toEqual(EXPECTED_FIX);
  expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

it('has no current fix while the location switch is off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await service.getCurrentFix()).toBeNull();
});

it('reports watched fixes and removes the subscription when stopped', async () => {
  const listener = jest.fn();
  const remove = jest.fn();
  Location.watchPositionAsync.mockImplementation(async (_options, reportLocation) => {
    reportLocation(NATIVE_LOCATION);
    return { remove };
  });

  const stopWatching = await service.watchFixes(listener);
  stopWatching();

  expect(listener.mock.calls).toEqual([[EXPECTED_FIX]]);
  expect(remove).toHaveBeenCalledTimes(1);
});
