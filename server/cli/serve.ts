import { createServer } from 'node:http';

import { createApp } from '@/server/create-app';
import { createPostgresEventStore } from '@/server/events/postgres-event-store';
import { closeServer, startListening } from '@/server/http/http-server';
import { createLogger } from '@/server/logger';
import { readLatestManifest } from '@/server/releases/release-directory';
import { parseServerConfig } from '@/server/server-config';

/** Longer than the 60 s idle timeout of common load balancers, so that they close a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** The listeners stay registered, because npm forwards a signal that the process group already received. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(): Promise<void> {
  const config = parseServerConfig(process.env);
  const { releaseDirectory, appLinks } = config;
  const logger = createLogger(config.logLevel);

  const manifest = await readLatestManifest(releaseDirectory);
  if (manifest === null) logger.warn({ releaseDirectory }, 'RELEASE_DIRECTORY has no release');
  if (!appLinks.appleTeamId) logger.warn('APPLE_TEAM_ID is unset, so iOS opens links in the browser');
  if (appLinks.androidFingerprints.length === 0) {
    logger.warn('ANDROID_CERTIFICATE_FINGERPRINTS is unset, so Android opens links in the browser');
  }

  const eventStore = createPostgresEventStore(config.databaseUrl, logger);
  try {
    const app = createApp(config, eventStore, logger);
    const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
    const port = await startListening(server, config.host, config.port);
    const shutdownSignal = waitForShutdownSignal();
    logger.info({ port, contentVersion: manifest?.version }, 'listening');

    await shutdownSignal;
    logger.info('shutting down');
    await closeServer(server);
  } finally {
    await eventStore.close();
  }
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
