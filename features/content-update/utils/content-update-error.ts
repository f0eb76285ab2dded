import {
  CatalogInstallError,
  type CatalogInstallErrorCode,
} from '@/features/catalog-install/utils/catalog-install-error';

/** The values of `ContentMeta.lastError`. */
export type UpdateErrorCode =
  | CatalogInstallErrorCode
  | 'unreachable'
  | 'server_error'
  | 'invalid_response'
  | 'invalid_metadata'
  | 'untrusted_origin'
  | 'download_failed'
  | 'timeout'
  | 'wifi_lost'
  | 'task_expired'
  | 'unknown';

export class ContentUpdateError extends Error {
  readonly code: UpdateErrorCode;

  constructor(code: UpdateErrorCode, message: string) {
    super(message);
    this.name = 'ContentUpdateError';
    this.code = code;
  }
}

/** SQLite's message for SQLITE_FULL. */
const DATABASE_FULL_MESSAGE = 'database or disk is full';

export function getErrorCode(error: unknown): UpdateErrorCode {
  if (error instanceof ContentUpdateError || error instanceof CatalogInstallError) return error.code;
  return String(error).includes(DATABASE_FULL_MESSAGE) ? 'disk_full' : 'unknown';
}
