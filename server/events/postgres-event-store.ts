import { Pool } from 'pg';
import type { Logger } from 'pino';

import { HOUR_MS } from '@/core/calendar/korea-date';

import { deleteExpiredEvents, migrateDatabase } from './database-maintenance';
import type { EventStore } from './event-store';

const CONNECTION_TIMEOUT_MS = 2_000;
const INSERT_TIMEOUT_MS = 3_000;
const RETENTION_INTERVAL_MS = HOUR_MS;

/** Returns without waiting for PostgreSQL. Migrations run at the first successful connection. */
export function createPostgresEventStore(databaseUrl: string, logger: Logger): EventStore {
  const clientConfig = { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS };
  const pool = new Pool({
    ...clientConfig,
    query_timeout: INSERT_TIMEOUT_MS,
    statement_timeout: INSERT_TIMEOUT_MS,
  });
  pool.on('error', (error) => logger.warn({ error }, 'idle database connection lost'));

  let migration: Promise<void> | null = null;

  function ensureMigrations(): Promise<void> {
    migration ??= migrateDatabase(clientConfig).then(
      (appliedMigrations) => logger.info({ appliedMigrations }, 'database ready'),
      (error: unknown) => {
        migration = null;
        throw error;
      },
    );
    return migration;
  }

  async function enforceRetention(): Promise<void> {
    try {
      await ensureMigrations();
      logger.info({ eventCount: await deleteExpiredEvents(clientConfig) }, 'expired events deleted');
    } catch (error) {
      logger.error({ error }, 'database maintenance failed');
    }
  }

  let retentionRun = enforceRetention();
  const retentionTimer = setInterval(() => {
    retentionRun = enforceRetention();
  }, RETENTION_INTERVAL_MS);

  return {
    async insertEvent({ installId, lat, lng }) {
      await ensureMigrations();
      const values = [installId, lat, lng];
      await pool.query('INSERT INTO analytics_events (install_id, lat, lng) VALUES ($1, $2, $3)', values);
    },
    async close() {
      clearInterval(retentionTimer);
      await retentionRun;
      await pool.end();
    },
  };
}
