import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as baseTest } from '@playwright/test';
import { Client } from 'pg';

import { startServerProcess, type ServerProcess } from '@/bench/server/server-process';
import { writeSyntheticRelease } from '@/bench/server/synthetic-release';

import { startDatabaseProxy } from './database-proxy';

type ServerFixtures = {
  adminDatabaseUrl: string;
  databaseUrl: string;
  database: Client;
  databaseProxy: Awaited<ReturnType<typeof startDatabaseProxy>>;
  /** Starts the production entry point on the scratch database, with version 1 published. */
  startServer: (variables?: Record<string, string>) => Promise<ServerProcess & { logLines: string[] }>;
};

/** Each test gets a scratch database, so the role in `DATABASE_URL` needs the CREATEDB privilege. */
export const test = baseTest.extend<ServerFixtures>({
  adminDatabaseUrl: process.env.DATABASE_URL ?? '',

  databaseUrl: async ({ adminDatabaseUrl }, provide) => {
    const url = new URL(adminDatabaseUrl);
    const adminClient = new Client(adminDatabaseUrl);
    const databaseName = `dapsa_test_${randomUUID().replaceAll('-', '')}`;
    url.pathname = databaseName;
    await adminClient.connect();
    await adminClient.query(`CREATE DATABASE ${databaseName}`);
    await provide(url.href);
    await adminClient.query(`DROP DATABASE ${databaseName} WITH (FORCE)`);
    await adminClient.end();
  },

  database: async ({ databaseUrl }, provide) => {
    const client = new Client(databaseUrl);
    await client.connect();
    await provide(client);
    await client.end();
  },

  databaseProxy: async ({ databaseUrl }, provide) => {
    const proxy = await startDatabaseProxy(databaseUrl);
    await provide(proxy);
    proxy.refuseConnections();
  },

  startServer: async ({ databaseUrl }, provide) => {
    const releaseDirectory = mkdtempSync(path.join(tmpdir(), 'dapsa-e2e-'));
    writeSyntheticRelease(releaseDirectory);
    const defaults = {
      PUBLIC_BASE_URL: 'https://dapsa.example',
      RELEASE_DIRECTORY: releaseDirectory,
      DATABASE_URL: databaseUrl,
    };
    const servers: ServerProcess[] = [];

    await provide(async (variables) => {
      const logLines: string[] = [];
      const server = await startServerProcess('server/cli/serve.ts', { ...defaults, ...variables }, (line) =>
        logLines.push(line),
      );
      servers.push(server);
      return { ...server, logLines };
    });

    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    rmSync(releaseDirectory, { recursive: true });
  },
});
