export type CatalogInstallErrorCode =
  | 'disk_full'
  | 'too_large'
  | 'size_mismatch'
  | 'checksum_mismatch'
  | 'invalid_archive'
  | 'invalid_database'
  | 'unsupported_schema'
  | 'not_newer';

export class CatalogInstallError extends Error {
  readonly code: CatalogInstallErrorCode;

  constructor(code: CatalogInstallErrorCode, message: string) {
    super(message);
    this.name = 'CatalogInstallError';
    this.code = code;
  }
}

/** The catalog needs a later release of the app. */
export class UnsupportedSchemaError extends CatalogInstallError {
  readonly schemaVersion: number;

  constructor(schemaVersion: number) {
    super('unsupported_schema', `schema version ${schemaVersion} is newer than this app supports`);
    this.schemaVersion = schemaVersion;
  }
}
