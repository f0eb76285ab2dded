import { createServer } from 'node:http';

import cors from 'cors';
import express from 'express';

import { createApp, type AppConfig } from '@/server/create-app';
import { createPostgresEventStore } from '@/server/events/postgres-event-store';
import { closeServer, startListening } from '@/server/http/http-server';
import { createLogger } from '@/server/logger';

import { createInMemoryEventStore } from './fakes/in-memory-event-store';

const LOOPBACK_HOST = '127.0.0.1';
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const SHUTDOWN_TIMEOUT_MS = 1_000;

type ContentServerOptions = Readonly<{ port: number; releaseDirectory: string }>;

type ContentServer = Readonly<{ url: string; close: () => Promise<void> }>;

/**
 * Starts the production app on loopback, with CORS for the browser preview. Events go to PostgreSQL when
 * `DATABASE_URL` is set, and otherwise stay in memory.
 */
export async function startContentServer({
  port,
  releaseDirectory,
}: ContentServerOptions): Promise<ContentServer> {
  const previewApp = express().use(cors({ origin: LOOPBACK_ORIGIN_PATTERN }));
  const server = createServer(previewApp);
  const url = `http://${LOOPBACK_HOST}:${await startListening(server, LOOPBACK_HOST, port)}`;

  const logger = createLogger('warn');
  const databaseUrl = process.env.DATABASE_URL;
  const eventStore = databaseUrl ? createPostgresEventStore(databaseUrl, logger) : createInMemoryEventStore();
  const config: AppConfig = {
    publicBaseUrl: url,
    releaseDirectory,
    trustedProxyCount: 0,
    maxEventsPerMinute: 600,
    appLinks: { androidFingerprints: [] },
  };
  previewApp.use(createApp(config, eventStore, logger));

  return {
    url,
    async close() {
      await closeServer(server, SHUTDOWN_TIMEOUT_MS);
      await eventStore.close();
    },
  };
}
