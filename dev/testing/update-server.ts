import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';

import express, { type RequestHandler, type Response } from 'express';

import type { CatalogRelease } from '@/core/catalog/catalog-release';
import { createInMemoryEventStore } from '@/dev/fakes/in-memory-event-store';
import type { CatalogContent } from '@/pipeline/catalog-content';
import { createApp } from '@/server/create-app';
import { closeServer, startListening } from '@/server/http/http-server';
import { createLogger } from '@/server/logger';
import { publishRelease } from '@/server/releases/publish-release';

import { buildTestCatalog, type TestCatalog } from './catalog-fixture';
import { createDeferred } from './deferred';
import { restoreNodeFetch } from './node-fetch';
import { createTemporaryDirectory } from './temporary-directory';

const ROUTE_PATHS = { latest: '/content/latest', archive: '/content/:version/:fileName', events: '/events' };

type RouteName = keyof typeof ROUTE_PATHS;

const httpServers: Server[] = [];

afterEach(() => Promise.all(httpServers.splice(0).map((httpServer) => closeServer(httpServer, 0))));

/** Starts the production app on loopback until the end of the test. A test can replace any of its routes. */
export async function startUpdateServer() {
  restoreNodeFetch();
  const app = express();
  const httpServer = createServer(app);
  httpServers.push(httpServer);
  const url = `http://127.0.0.1:${await startListening(httpServer, '127.0.0.1', 0)}`;

  const requestUrls: Record<RouteName, string[]> = { latest: [], archive: [], events: [] };
  const routeOverrides: Partial<Record<RouteName, RequestHandler>> = {};
  for (const routeName of Object.keys(ROUTE_PATHS) as RouteName[]) {
    app.all(ROUTE_PATHS[routeName], (request, response, next) => {
      requestUrls[routeName].push(request.url);
      return routeOverrides[routeName] ? routeOverrides[routeName](request, response, next) : next();
    });
  }

  const releaseDirectory = createTemporaryDirectory();
  const eventStore = createInMemoryEventStore();
  const limits = { trustedProxyCount: 0, maxEventsPerMinute: 1000 };
  const config = { ...limits, publicBaseUrl: url, releaseDirectory, appLinks: { androidFingerprints: [] } };
  app.use(createApp(config, eventStore, createLogger('silent')));

  return {
    url,
    requestUrls,
    routeOverrides,
    events: eventStore.events,
    close: () => closeServer(httpServer, 0),

    async publishCatalog(content: Partial<CatalogContent>) {
      const catalog = buildTestCatalog(content);
      await publishRelease({ catalogDirectory: catalog.directory, releaseDirectory, isForced: true });
      return catalog;
    },

    /** Offers `archiveBytes` as version 2 without the checks of `content:publish`. */
    offerArchive(archiveBytes: Uint8Array, overrides: Partial<CatalogRelease> = {}) {
      const sha256 = createHash('sha256').update(archiveBytes).digest('hex');
      const release = {
        version: 2,
        url: `${url}/content/2/${sha256}.zip`,
        sha256,
        size: archiveBytes.length,
      };
      routeOverrides.latest = (_request, response) => response.json({ ...release, ...overrides });
      routeOverrides.archive = (_request, response) => response.end(archiveBytes);
    },

    /** Makes the next download stop at 50%. Resolves once the first half is sent. */
    pauseDownload({ archivePath }: TestCatalog) {
      const archiveBytes = readFileSync(archivePath);
      const halfSize = Math.floor(archiveBytes.length / 2);
      const transfer = createDeferred<{ response: Response; resume: () => void }>();
      routeOverrides.archive = (_request, response) => {
        delete routeOverrides.archive;
        const resume = () => response.end(archiveBytes.subarray(halfSize));
        response
          .writeHead(200, { 'Content-Length': archiveBytes.length })
          .write(archiveBytes.subarray(0, halfSize), () => transfer.resolve({ response, resume }));
      };
      return transfer.promise;
    },
  };
}
