import supertest from 'supertest';

import { createInMemoryEventStore } from '@/dev/fakes/in-memory-event-store';
import type { CatalogContent } from '@/pipeline/catalog-content';
import { createApp, type AppConfig } from '@/server/create-app';
import { createLogger } from '@/server/logger';
import { publishRelease } from '@/server/releases/publish-release';

import { buildTestCatalog } from './catalog-fixture';
import { createTemporaryDirectory } from './temporary-directory';

export const TEST_INSTALL_ID = '3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b';

/** The server's app over an empty release directory, with its events and log lines in memory. */
export function createTestServer(overrides: Partial<AppConfig> = {}) {
  const config: AppConfig = {
    publicBaseUrl: 'https://dapsa.example',
    releaseDirectory: createTemporaryDirectory(),
    trustedProxyCount: 0,
    maxEventsPerMinute: 60,
    appLinks: { androidFingerprints: [] },
    ...overrides,
  };
  const { releaseDirectory } = config;
  const eventStore = createInMemoryEventStore();
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });

  async function publishCatalog(content: Partial<CatalogContent> = {}) {
    const catalog = buildTestCatalog(content);
    await publishRelease({ catalogDirectory: catalog.directory, releaseDirectory, isForced: true });
    return catalog;
  }

  const client = supertest(createApp(config, eventStore, logger));
  return { client, eventStore, logLines, releaseDirectory, publishCatalog };
}
