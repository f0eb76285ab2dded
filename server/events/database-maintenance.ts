import path from 'node:path';

import { PG_MIGRATE_LOCK_ID, runner } from 'node-pg-migrate';
import { Client, type ClientConfig } from 'pg';

import { MINUTE_MS } from '@/core/calendar/korea-date';

const RETENTION_DAYS = 90;
const MAINTENANCE_QUERY_TIMEOUT_MS = 5 * MINUTE_MS;
const MIGRATION_DIRECTORY = path.join(__dirname, 'migrations');

/** Maintenance has a connection of its own, with a longer timeout than an insert. */
async function runWithClient<Result>(
  config: ClientConfig,
  task: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ ...config, query_timeout: MAINTENANCE_QUERY_TIMEOUT_MS });
  // A lost connection also rejects the running query. Without a listener it would end the process.
  client.on('error', () => undefined);
  await client.connect();
  try {
    return await task(client);
  } finally {
    await client.end();
  }
}

/** Applies the pending migrations and returns their names. */
export function migrateDatabase(config: ClientConfig): Promise<string[]> {
  return runWithClient(config, async (client) => {
    // The runner fails while another process holds its lock, so wait for the lock first.
    await client.query('SELECT pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID]);
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: () => undefined,
    });
    return migrations.map((migration) => migration.name);
  });
}

/** Returns the number of deleted events. */
export function deleteExpiredEvents(config: ClientConfig): Promise<number> {
  return runWithClient(config, async (client) => {
    const { rowCount } = await client.query(
      'DELETE FROM analytics_events WHERE received_at < now() - make_interval(days => $1)',
      [RETENTION_DAYS],
    );
    return rowCount ?? 0;
  });
}
