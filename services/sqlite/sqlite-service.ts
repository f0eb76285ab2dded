import type { SqlDatabase } from '@/core/database/sql-database';

export interface SqliteService {
  /** Opens or creates the database at `path`, which is relative to the app's data directory. */
  openDatabase(path: string): Promise<SqlDatabase>;
}
