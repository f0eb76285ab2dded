import sql from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';

export type ContentMeta = Readonly<{
  /** Content version of the active catalog; null before the first install. */
  version: number | null;
  installedAt: number | null;
  lastCheckAt: number | null;
  /** Error code of the last update; null when it succeeded. */
  lastError: string | null;
  /** Content version of the last release that was refused for its schema. */
  unsupportedVersion: number | null;
  /** Schema version of that release. */
  requiredSchemaVersion: number | null;
}>;

export async function getContentMeta(database: SqlDatabase): Promise<ContentMeta> {
  const [contentMeta] = await database.listRows<ContentMeta>(sql`
    SELECT version, installed_at AS installedAt, last_check_at AS lastCheckAt, last_error AS lastError,
      unsupported_version AS unsupportedVersion, required_schema_version AS requiredSchemaVersion
    FROM content_meta`);
  if (!contentMeta) throw new Error('Expected one row in content_meta, found none');
  return contentMeta;
}

export function setActiveVersion(database: SqlDatabase, version: number, installedAt: number): Promise<void> {
  return database.runStatement(
    sql`UPDATE content_meta SET version = ${version}, installed_at = ${installedAt}, last_error = NULL`,
  );
}

export function setLastCheckAt(database: SqlDatabase, lastCheckAt: number): Promise<void> {
  return database.runStatement(sql`UPDATE content_meta SET last_check_at = ${lastCheckAt}`);
}

export function setLastError(database: SqlDatabase, errorCode: string): Promise<void> {
  return database.runStatement(sql`UPDATE content_meta SET last_error = ${errorCode}`);
}

export function setUnsupportedRelease(
  database: SqlDatabase,
  version: number,
  schemaVersion: number,
): Promise<void> {
  return database.runStatement(
    sql`UPDATE content_meta SET unsupported_version = ${version}, required_schema_version = ${schemaVersion}`,
  );
}

export function clearUpdateErrors(database: SqlDatabase): Promise<void> {
  return database.runStatement(
    sql`UPDATE content_meta SET last_error = NULL, unsupported_version = NULL, required_schema_version = NULL`,
  );
}
