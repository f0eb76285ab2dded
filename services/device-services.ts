import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { createExpoAppStateService } from './app-state/expo-app-state-service';
import { createExpoBundledCatalogService } from './bundled-catalog/expo-bundled-catalog-service';
import { createExpoClockService } from './clock/expo-clock-service';
import { createExpoFileService } from './files/expo-file-service';
import { createExpoLocationService } from './location/expo-location-service';
import { createExpoNetworkService } from './network/expo-network-service';
import type { Services } from './services';
import { createExpoSqliteService } from './sqlite/expo-sqlite-service';

export function createDeviceServices(): Services {
  const appState = createExpoAppStateService();
  return {
    // Written and validated by app.config.ts.
    config: Constants.expoConfig?.extra?.buildConfig,
    appState,
    bundledCatalog: createExpoBundledCatalogService(),
    clock: createExpoClockService(appState),
    files: createExpoFileService(),
    keyValueStorage: AsyncStorage,
    location: createExpoLocationService(),
    network: createExpoNetworkService(),
    sqlite: createExpoSqliteService(),
    languageTags: getLocales().map((locale) => locale.languageTag),
    createUuid: randomUUID,
    copyToClipboard: setStringAsync,
    openSystemSettings: () => Linking.openSettings(),
  };
}
