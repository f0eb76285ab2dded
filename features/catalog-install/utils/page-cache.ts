import type { SqlDatabase } from '@/core/database/sql-database';

const MAX_CACHE_KIB = 24 * 1024;

/** The search keys do not fit SQLite's default 2 MB, so each keystroke would read them from the file again. */
export function enlargePageCache(database: SqlDatabase): Promise<void> {
  return database.runScript(`PRAGMA cache_size = -${MAX_CACHE_KIB}`);
}
