import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Appearance, Linking, Platform } from 'react-native';

import { createExpoAppStateService } from './app-state/expo-app-state-service';
import { createExpoBundledCatalogService } from './bundled-catalog/expo-bundled-catalog-service';
import { createExpoClockService } from './clock/expo-clock-service';
import { createExpoDocumentService } from './documents/expo-document-service';
import { createExpoFileService } from './files/expo-file-service';
import { createExpoLinkService } from './links/expo-link-service';
import { createExpoLocationService } from './location/expo-location-service';
import { createExpoNetworkService } from './network/expo-network-service';
import { createExpoNotificationService } from './notifications/expo-notification-service';
import { createExpoPeriodicTaskService } from './periodic-task/expo-periodic-task-service';
import { createExpoPhotoCacheService } from './photo-cache/expo-photo-cache-service';
import type { Services } from './services';
import { createExpoSharingService } from './sharing/expo-sharing-service';
import { createExpoSpeechService } from './speech/expo-speech-service';
import { createExpoSqliteService } from './sqlite/expo-sqlite-service';
import { createExpoTrackingService } from './tracking/expo-tracking-service';
import { createExpoWidgetService } from './widget/expo-widget-service';

export function createDeviceServices(TileMap: Services['TileMap']): Services {
  // Written and validated by app.config.ts.
  const { buildConfig, hasMapKey } = Constants.expoConfig?.extra ?? {};
  const appState = createExpoAppStateService();
  return {
    config: buildConfig,
    appState,
    bundledCatalog: createExpoBundledCatalogService(),
    clock: createExpoClockService(appState),
    files: createExpoFileService(),
    keyValueStorage: AsyncStorage,
    location: createExpoLocationService(),
    network: createExpoNetworkService(),
    speech: createExpoSpeechService(),
    links: createExpoLinkService(),
    sharing: createExpoSharingService(),
    documents: createExpoDocumentService(),
    photoCache: createExpoPhotoCacheService(),
    notifications: createExpoNotificationService(),
    tracking: createExpoTrackingService(),
    periodicTask: createExpoPeriodicTaskService(),
    widget: createExpoWidgetService(),
    sqlite: createExpoSqliteService(),
    TileMap: hasMapKey[Platform.OS] ? TileMap : null,
    languageTags: getLocales().map((locale) => locale.languageTag),
    createUuid: randomUUID,
    copyToClipboard: setStringAsync,
    setNativeColorScheme: Appearance.setColorScheme,
    openSystemSettings: () => Linking.openSettings(),
  };
}
