export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Stops the Expo CLI's downloads, telemetry and Bonjour announcements. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
