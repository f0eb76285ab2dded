import AsyncStorage from '@react-native-async-storage/async-storage';
import { scheduleNotificationAsync } from 'expo-notifications';

import { REGION_CENTERS } from '@/core/geo/regions';
import { SETTINGS_STORAGE_KEY } from '@/core/settings/settings-store';
import { createFakeServices } from '@/dev/fakes/fake-services';
import { createNodeStorage } from '@/dev/fakes/node-storage';
import { buildTestCatalog, createPlace, offsetNorth } from '@/dev/testing/catalog-fixture';
import { convertUriToPath } from '@/dev/testing/expo-file-system-mock';
import { fireTask } from '@/dev/testing/expo-task-manager-mock';
import { launchRuntime } from '@/dev/testing/test-runtime';
import '@/index';
import { getDataDirectory } from '@/services/files/expo-data-directory';

import { LOCATION_TASK_NAME } from './expo-tracking-service';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: { extra: { buildConfig: {}, hasMapKey: {} } } }));
jest.mock('expo-file-system', () => jest.requireActual('@/dev/testing/expo-file-system-mock'));
jest.mock('expo-location', () => jest.requireActual('@/dev/testing/expo-location-mock'));
jest.mock('expo-notifications', () => jest.requireActual('@/dev/testing/expo-notifications-mock'));
jest.mock('expo-sqlite', () => jest.requireActual('@/dev/testing/expo-sqlite-mock'));
jest.mock('expo-task-manager', () => jest.requireActual('@/dev/testing/expo-task-manager-mock'));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native-zip-archive', () => ({}));
jest.mock('@/services/bundled-catalog/expo-catalog-asset', () => ({ loadCatalogAsset: () => ({}) }));

/** Leaves the files and settings of an earlier launch on the device. */
async function installApp(places, settings) {
  const dataDirectory = getDataDirectory();
  dataDirectory.create({ intermediates: true, idempotent: true });
  const storage = createNodeStorage(convertUriToPath(dataDirectory.uri), buildTestCatalog({ places }));
  await launchRuntime(createFakeServices(storage, {}));
  await AsyncStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
}

it('alerts with the saved radius and language when the entry file is imported and nothing is rendered', async () => {
  const palace = createPlace({
    id: 'tour-1',
    placeType: 'palace',
    texts: { en: { name: 'Test Palace' }, es: { name: 'Palacio de prueba' } },
  });
  await installApp([palace], { alertsOn: true, radiusM: 3000, language: 'es' });
  const { lat, lng } = offsetNorth(REGION_CENTERS.seoul, 2500);

  await fireTask(LOCATION_TASK_NAME, {
    data: { locations: [{ coords: { latitude: lat, longitude: lng, accuracy: 10 }, timestamp: Date.now() }] },
  });

  expect(scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'Palacio de prueba', body: 'Palacio · a 2,5 km', data: { placeId: 'tour-1' } } }],
  ]);
});
