import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import { PG_MIGRATE_LOCK_ID } from 'node-pg-migrate';
import type { Client } from 'pg';

import type { ServerProcess } from '@/bench/server/server-process';

import { test } from './server/server-fixtures';

test.skip(!process.env.DATABASE_URL, 'DATABASE_URL is not set');
test.describe.configure({ timeout: 180_000 });

/** Resolves to the HTTP status, or 0 when the connection fails. */
async function postEvent(server: ServerProcess, event: object = { installId: randomUUID() }) {
  try {
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch(`${server.url}/events`, {
      method: 'POST',
      headers,
      body: JSON.stringify(event),
    });
    await response.text();
    return response.status;
  } catch {
    return 0;
  }
}

async function getStatus(server: ServerProcess, urlPath: string) {
  return (await fetch(server.url + urlPath, { method: 'HEAD' })).status;
}

async function listValues(database: Client, query: string) {
  return (await database.query({ text: query, rowMode: 'array' })).rows.flat();
}

async function countLockWaiters(database: Client) {
  const { rowCount } = await database.query(
    'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
  );
  return rowCount;
}

test('stores only the InstallId, the rounded location and the time', async ({ startServer, database }) => {
  const server = await startServer();
  const installId = randomUUID();

  await postEvent(server, { installId, lat: 37.5796, lng: 126.977 });
  await postEvent(server, { installId, lat: -89.99, lng: -179.99 });
  await postEvent(server, { installId });

  const columns = { id: expect.any(String), install_id: installId, received_at: expect.any(Date) };
  expect((await database.query('SELECT * FROM analytics_events ORDER BY id')).rows).toEqual([
    { ...columns, lat: '37.6', lng: '127.0' },
    { ...columns, lat: '-90.0', lng: '-180.0' },
    { ...columns, lat: null, lng: null },
  ]);
});

test('deletes events older than 90 days', async ({ startServer, database }) => {
  await postEvent(await startServer());
  await database.query(`INSERT INTO analytics_events (install_id, received_at)
    SELECT gen_random_uuid(), now() - make_interval(days => age) FROM unnest(ARRAY[89, 91]) AS age`);

  await startServer();

  const ageQuery = 'SELECT extract(day FROM now() - received_at)::int FROM analytics_events ORDER BY 1';
  await expect.poll(() => listValues(database, ageQuery)).toEqual([0, 89]);
});

test('applies each migration once when two processes start together', async ({ startServer, database }) => {
  await database.query('SELECT pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID]);
  const servers = await Promise.all([startServer(), startServer()]);
  await expect.poll(() => countLockWaiters(database)).toBe(2);

  await database.query('SELECT pg_advisory_unlock_all()');

  expect(await Promise.all(servers.map((server) => postEvent(server)))).toEqual([204, 204]);
  expect(await listValues(database, 'SELECT DISTINCT count(*)::int FROM migrations GROUP BY name')).toEqual([
    1,
  ]);
  expect(servers.flatMap((server) => server.logLines).join()).not.toContain('failed');
});

for (const startOutage of ['refuseConnections', 'stallConnections'] as const) {
  test(`starts during a database outage and recovers (${startOutage})`, async ({
    startServer,
    databaseProxy,
  }) => {
    databaseProxy[startOutage]();
    const server = await startServer({ DATABASE_URL: databaseProxy.url });

    expect(await postEvent(server)).toBe(503);
    expect(await getStatus(server, '/content/latest?version=0')).toBe(200);
    expect(await getStatus(server, '/health')).toBe(200);

    await databaseProxy.restoreConnections();
    expect(await postEvent(server)).toBe(204);
  });

  test(`outlives a database outage and recovers (${startOutage})`, async ({ startServer, databaseProxy }) => {
    const server = await startServer({ DATABASE_URL: databaseProxy.url });
    expect(await postEvent(server)).toBe(204);

    databaseProxy[startOutage]();
    expect(await postEvent(server)).toBe(503);
    expect(await getStatus(server, '/content/latest?version=0')).toBe(200);

    await databaseProxy.restoreConnections();
    expect(await postEvent(server)).toBe(204);
  });
}

test('logs no InstallId or address when PostgreSQL rejects a row', async ({ startServer, database }) => {
  const server = await startServer();
  const installId = randomUUID();
  await postEvent(server, { installId });
  await database.query('ALTER TABLE analytics_events ADD UNIQUE (install_id)');

  await postEvent(server, { installId });
  await getStatus(server, `/content/latest?installId=${installId}&version=0`);
  await server.stop();

  const log = server.logLines.join();
  expect(log).toContain('"code":"23505"');
  expect(log).not.toContain(installId);
  expect(log).not.toContain('127.0.0.1');
});

test('two processes lose none of 10,000 accepted events, although one is killed', async ({
  startServer,
  database,
}) => {
  const [survivingServer, killedServer] = await Promise.all([
    startServer({ MAX_EVENTS_PER_MINUTE: '20000' }),
    startServer({ MAX_EVENTS_PER_MINUTE: '20000' }),
  ]);
  const acceptedIds: string[] = [];

  async function postUntilFailure(server: ServerProcess) {
    while (acceptedIds.length < 10_000) {
      const installId = randomUUID();
      if ((await postEvent(server, { installId })) !== 204) return;
      acceptedIds.push(installId);
      if (acceptedIds.length === 8_000) await killedServer.stop('SIGKILL');
    }
  }
  await Promise.all(range(16).flatMap(() => [survivingServer, killedServer].map(postUntilFailure)));

  const storedIds = new Set(await listValues(database, 'SELECT install_id FROM analytics_events'));
  expect(acceptedIds.length).toBeGreaterThanOrEqual(10_000);
  expect(acceptedIds.filter((installId) => !storedIds.has(installId))).toEqual([]);
});

test('finishes a running request and refuses new ones on SIGTERM', async ({ startServer, database }) => {
  const server = await startServer();
  await postEvent(server);
  await expect.poll(() => server.logLines.join()).toContain('expired events deleted');
  await database.query('BEGIN; LOCK TABLE analytics_events');
  const runningRequest = postEvent(server);
  await expect.poll(() => countLockWaiters(database)).toBe(1);

  const exitCode = server.stop('SIGTERM');
  await expect.poll(() => server.logLines.join()).toContain('shutting down');
  const newRequestStatus = await postEvent(server);
  await database.query('COMMIT');

  expect(newRequestStatus).toBe(0);
  expect(await runningRequest).toBe(204);
  expect(await exitCode).toBe(0);
});
