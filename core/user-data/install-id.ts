import sql from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';

/** Returns the stored InstallId, creating one on first use and after personal data is cleared. */
export async function getOrCreateInstallId(database: SqlDatabase, createUuid: () => string): Promise<string> {
  const [row] = await database.listRows<{ installId: string }>(
    sql`SELECT install_id AS installId FROM installation`,
  );
  if (row) return row.installId;

  const installId = createUuid();
  await database.runStatement(sql`INSERT INTO installation (install_id) VALUES (${installId})`);
  return installId;
}
