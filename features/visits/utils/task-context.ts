import type { SqlDatabase } from '@/core/database/sql-database';
import type { Services } from '@/services/services';

/** What one run of the location task works on. */
export type TaskContext = Readonly<{
  services: Services;
  catalogDatabase: SqlDatabase;
  /** The user database, inside the one transaction of the run. */
  transaction: SqlDatabase;
}>;
