import sql from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';

export type ContentMeta = Readonly<{
  /** Content version of the active catalog; null before the first install. */
  version: number | null;
  installedAt: number | null;
  lastCheckAt: number | null;
  lastError: string | null;
}>;

export async function getContentMeta(database: SqlDatabase): Promise<ContentMeta> {
  const [contentMeta] = await database.listRows<ContentMeta>(sql`
    SELECT version, installed_at AS installedAt, last_check_at AS lastCheckAt, last_error AS lastError
    FROM content_meta`);
  if (!contentMeta) throw new Error('Expected one row in content_meta, found none');
  return contentMeta;
}

export function setActiveVersion(database: SqlDatabase, version: number, installedAt: number): Promise<void> {
  return database.runStatement(
    sql`UPDATE content_meta SET version = ${version}, installed_at = ${installedAt}, last_error = NULL`,
  );
}
