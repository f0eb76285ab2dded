// Lets this file import TypeScript modules.
import 'tsx/cjs';

import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import type { ConfigPlugin } from 'expo/config-plugins';

import { CATALOG_MANIFEST_FILE, catalogManifestSchema } from './core/catalog/catalog-release';
import { APP_ID, URL_SCHEME } from './core/links/place-links';
import { DARK_COLORS, LIGHT_COLORS } from './core/theme/tokens';
import { ANDROID_WIDGET_NAME, APP_GROUP_ID } from './core/widget/widget-identifiers';
import { version } from './package.json';
import { parseBuildEnvironment } from './plugins/build-environment';
import { WIDGET_NAME_RESOURCE, withNativeLocales } from './plugins/native-locales';
import nativeStrings from './plugins/native-strings.json';
import { PRIVACY_MANIFEST } from './plugins/privacy-manifest';
import { withBackgroundLaunch } from './plugins/with-background-launch';
import { withQueriedSchemes } from './plugins/with-queried-schemes';
import { withoutPushEntitlement } from './plugins/without-push-entitlement';
import { withoutReplayedLink } from './plugins/without-replayed-link';

/** Naver Map and KakaoMap. */
const MAP_APP_SCHEMES = ['nmap', 'kakaomap'];

/** Declared by the project template or by a library, for features that Dapsa does not have. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const LOCATION_OPTIONS = {
  locationWhenInUsePermission: nativeStrings.en.foregroundLocation,
  locationAlwaysAndWhenInUsePermission: nativeStrings.en.backgroundLocation,
  locationAlwaysPermission: false,
  motionUsagePermission: false,
  isIosBackgroundLocationEnabled: true,
  isAndroidBackgroundLocationEnabled: true,
  isAndroidForegroundServiceEnabled: true,
  androidForegroundServiceIcon: './assets/icons/notification.png',
};

const SPLASH_OPTIONS = {
  image: './assets/icons/splash-light.png',
  imageWidth: 160,
  backgroundColor: LIGHT_COLORS.background,
  dark: { image: './assets/icons/splash-dark.png', backgroundColor: DARK_COLORS.background },
};

const ANDROID_WIDGET = {
  name: ANDROID_WIDGET_NAME,
  label: `@string/${WIDGET_NAME_RESOURCE}`,
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal',
  // Android's minimum. The widget shows a new day at most this long after Korean midnight.
  updatePeriodMillis: 1_800_000,
};

const LOCAL_PLUGINS: ConfigPlugin[] = [
  withBackgroundLaunch,
  withoutPushEntitlement,
  withoutReplayedLink,
  (config) => withQueriedSchemes(config, MAP_APP_SCHEMES),
  withNativeLocales,
];

function countBundledPlaces(projectRoot: string): number {
  const manifestPath = path.join(projectRoot, 'build/catalog', CATALOG_MANIFEST_FILE);
  if (!existsSync(manifestPath)) return 0;
  return catalogManifestSchema.parse(JSON.parse(readFileSync(manifestPath, 'utf8'))).placeCount;
}

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const environment = parseBuildEnvironment(process.env, countBundledPlaces(projectRoot));
  const {
    LINK_HOST: linkHost,
    GOOGLE_MAPS_ANDROID_API_KEY: androidGoogleMapsApiKey,
    GOOGLE_MAPS_IOS_API_KEY: iosGoogleMapsApiKey,
  } = environment;
  const isDevelopment = environment.APP_VARIANT !== 'production';

  const config: ExpoConfig = {
    name: 'Dapsa',
    slug: 'dapsa',
    version,
    scheme: URL_SCHEME,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icons/app.png',
    ios: {
      bundleIdentifier: APP_ID,
      appleTeamId: environment.APPLE_TEAM_ID,
      associatedDomains: [`applinks:${linkHost}`],
      entitlements: { 'com.apple.security.application-groups': [APP_GROUP_ID] },
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // The audio guide continues with the screen locked.
        UIBackgroundModes: ['audio'],
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment },
      },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/icons/adaptive.png',
        monochromeImage: './assets/icons/monochrome.png',
        backgroundColor: DARK_COLORS.surface,
      },
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: linkHost, pathPrefix: '/place/' }],
        },
      ],
    },
    plugins: [
      // An app built with Xcode 27 does not launch without scene support.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-splash-screen', SPLASH_OPTIONS],
      ['expo-location', LOCATION_OPTIONS],
      ['expo-notifications', { icon: './assets/icons/notification.png', color: LIGHT_COLORS.accent }],
      ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
      'expo-background-task',
      'expo-localization',
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
      ['react-native-android-widget', { widgets: [ANDROID_WIDGET] }],
      '@bacons/apple-targets',
    ],
    extra: {
      buildConfig: { appVersion: version, apiBaseUrl: environment.EXPO_PUBLIC_API_BASE_URL, linkHost },
      hasMapKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
    },
  };

  return LOCAL_PLUGINS.reduce((result, applyPlugin) => applyPlugin(result), config);
}
