import type { ExpoConfig } from 'expo/config';

const ANALYTICS_PURPOSE = 'NSPrivacyCollectedDataTypePurposeAnalytics';

/** Apple's reason codes for the APIs that React Native, the Expo modules and the widget call. */
const API_REASONS = {
  // The app's own defaults, and those of its App Group.
  UserDefaults: ['CA92.1', '1C8F.1'],
  // Files in the app container, and a file that the user picked.
  FileTimestamp: ['C617.1', '3B52.1'],
  // Elapsed time between events.
  SystemBootTime: ['35F9.1'],
  // The free-space check before an install.
  DiskSpace: ['E174.1'],
};

/** The InstallId and the location rounded to 0.1°. */
const COLLECTED_DATA_TYPES = ['DeviceID', 'CoarseLocation'];

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [ANALYTICS_PURPOSE],
  })),
};
