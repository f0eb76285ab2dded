import sql from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';

type CatalogHeader = Readonly<{ contentVersion: number | undefined; hasPlaces: boolean }>;

export async function getCatalogHeader(database: SqlDatabase): Promise<CatalogHeader> {
  const [row] = await database.listRows<{ contentVersion: number; hasPlaces: number }>(sql`
    SELECT content_version AS contentVersion, EXISTS (SELECT 1 FROM places) AS hasPlaces FROM catalog_meta`);
  return { contentVersion: row?.contentVersion, hasPlaces: row?.hasPlaces === 1 };
}

/** Reads every page and returns SQLite's first complaint, or null when the file is intact. */
export async function findIntegrityError(database: SqlDatabase): Promise<string | null> {
  const [row] = await database.listRows<{ quick_check: string }>(sql`PRAGMA quick_check(1)`);
  return row?.quick_check === 'ok' ? null : String(row?.quick_check);
}
