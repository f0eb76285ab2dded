import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { createEventRouter } from './events/event-router';
import type { EventStore } from './events/event-store';
import { handleErrors, sendError } from './http/error-responses';
import { logRequests } from './http/log-requests';
import { createLinkRouter } from './links/link-router';
import { createContentRouter } from './releases/content-router';
import { createReleaseStore } from './releases/release-store';
import type { ServerConfig } from './server-config';

export type AppConfig = Pick<
  ServerConfig,
  'publicBaseUrl' | 'releaseDirectory' | 'trustedProxyCount' | 'maxEventsPerMinute' | 'appLinks'
>;

/** The landing page runs no script and loads nothing from another origin. */
const CONTENT_SECURITY_DIRECTIVES = {
  defaultSrc: "'none'",
  styleSrc: "'self'",
  fontSrc: "'self'",
  imgSrc: 'data:',
  baseUri: "'none'",
  formAction: "'none'",
  frameAncestors: "'none'",
};

export function createApp(config: AppConfig, eventStore: EventStore, logger: Logger): Express {
  const releaseStore = createReleaseStore(config.releaseDirectory);
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.disable('etag');

  app.use(logRequests(logger));
  app.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_DIRECTIVES } }));
  app.use(createContentRouter(releaseStore, config.publicBaseUrl));
  app.use(createEventRouter(eventStore, config.maxEventsPerMinute, logger));
  app.use(createLinkRouter(releaseStore, config));

  // Ignores PostgreSQL: a load balancer must keep routing content requests during a database outage.
  app.get('/health', async (_request, response) => {
    const manifest = await releaseStore.getLatestManifest();
    response
      .set('Cache-Control', 'no-store')
      .json({ status: 'ok', contentVersion: manifest?.version ?? null });
  });

  app.use((_request, response) => sendError(response, 404));
  app.use(handleErrors(logger));
  return app;
}
