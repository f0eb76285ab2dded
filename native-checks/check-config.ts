import path from 'node:path';

export const OUTPUT_DIRECTORY = path.resolve('build/native');

/** The Hermes bundles of both platforms with their assets and source maps. */
export const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'export');

/** Holds the generated `ios/` and `android/`, so a developer's own native projects are left alone. */
export const PREBUILD_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'prebuild');

export const CHECK_VARIABLES = {
  APP_VARIANT: 'development',
  LINK_HOST: 'links.dapsa.example',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-test-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-test-key',
  APPLE_TEAM_ID: 'TESTTEAMID',
};
