import type { TFunction } from 'i18next';

import type { UpdateErrorCode } from './content-update-error';

/** Codes that leave the user with the same next step share a message. */
const MESSAGE_NAMES = {
  unreachable: 'connection',
  invalid_response: 'connection',
  timeout: 'slow',
  wifi_lost: 'wifiLost',
  download_failed: 'interrupted',
  task_expired: 'interrupted',
  size_mismatch: 'damaged',
  checksum_mismatch: 'damaged',
  invalid_archive: 'damaged',
  invalid_database: 'damaged',
  server_error: 'server',
  invalid_metadata: 'server',
  untrusted_origin: 'server',
  too_large: 'server',
  not_newer: 'server',
  disk_full: 'diskFull',
  unsupported_schema: 'appOutdated',
  unknown: 'unknown',
} as const satisfies Record<UpdateErrorCode, string>;

/** `errorCode` is a string because another version of the app may have stored it. */
export function describeError(t: TFunction, errorCode: string): string {
  const messageName = MESSAGE_NAMES[errorCode as UpdateErrorCode] ?? MESSAGE_NAMES.unknown;
  return t(`updates.errors.${messageName}`);
}
