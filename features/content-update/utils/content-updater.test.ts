import { DAY_MS } from '@/core/calendar/korea-date';
import { getCatalogHeader } from '@/core/catalog/catalog-header';
import { getContentMeta, setLastError } from '@/core/user-data/content-meta';
import { createDeferred } from '@/dev/testing/deferred';
import { launchRuntime } from '@/dev/testing/test-runtime';
import { createExpectedState, createUpdateFixture, readDeviceState } from '@/dev/testing/update-fixture';
import { prepareCatalog } from '@/features/catalog-install/utils/prepare-catalog';

import { getContentUpdater } from './content-updater';

let server, services, runtime, updater;

beforeEach(async () => {
  ({ server, services, runtime, updater } = await createUpdateFixture());
});

describe('updateNow', () => {
  it('replaces the catalog and keeps the user data', async () => {
    await server.publishCatalog({ contentVersion: 2 });

    expect(await updater.updateNow()).toEqual({ status: 'updated' });
    expect(await readDeviceState(runtime)).toEqual(createExpectedState(2));
  });

  it('sends the InstallId and the installed version', async () => {
    await updater.updateNow();

    expect(server.requestUrls.latest).toEqual([
      expect.stringMatching(/^\/content\/latest\?installId=[0-9a-f-]{36}&version=1$/),
    ]);
  });

  it('keeps installedAt and clears lastError when nothing is newer', async () => {
    const installedAt = services.clock.getNow();
    await runtime.userDatabase.write((database) => setLastError(database, 'timeout'));
    services.clock.advanceBy(DAY_MS);

    expect(await updater.updateNow()).toEqual({ status: 'up-to-date' });
    expect(await runtime.userDatabase.read(getContentMeta)).toMatchObject({ installedAt, lastError: null });
  });

  it('reports each phase in order', async () => {
    await server.publishCatalog({ contentVersion: 2 });
    const phases = new Set();
    updater.store.subscribe(({ progress }) => phases.add(progress?.phase ?? 'idle'));

    await updater.updateNow();

    expect([...phases]).toEqual(['checking', 'downloading', 'installing', 'idle']);
  });

  it('ignores the 24 h interval', async () => {
    await updater.updateIfDue();
    await server.publishCatalog({ contentVersion: 2 });

    expect(await updater.updateNow()).toEqual({ status: 'updated' });
  });

  it('joins a running automatic update', async () => {
    const transfer = server.pauseDownload(await server.publishCatalog({ contentVersion: 2 }));
    void updater.updateIfDue();
    const { resume } = await transfer;

    const result = updater.updateNow();
    resume();

    expect(await result).toEqual({ status: 'updated' });
    expect(server.requestUrls.latest).toHaveLength(1);
  });
});

describe('updateIfDue', () => {
  it.each([
    ['does not check again within 24 h', DAY_MS - 1, 1],
    ['checks again after 24 h', DAY_MS, 2],
    ['checks once after the clock was moved back a year', -365 * DAY_MS, 2],
  ])('%s', async (_name, clockOffsetMs, expectedCount) => {
    await updater.updateIfDue();
    services.clock.advanceBy(clockOffsetMs);

    await updater.updateIfDue();
    await updater.updateIfDue();

    expect(server.requestUrls.latest).toHaveLength(expectedCount);
  });

  it('counts a failed check, also after a restart', async () => {
    server.routeOverrides.latest = (_request, response) => response.sendStatus(500);
    await updater.updateIfDue();

    await getContentUpdater(await launchRuntime(services)).updateIfDue();

    expect(server.requestUrls.latest).toHaveLength(1);
  });
});

it.each(['metered', 'offline'])('sends nothing when the connection is %s', async (connectionType) => {
  services.network.setConnectionType(connectionType);

  await updater.updateIfDue();

  expect(await updater.updateNow()).toEqual({ status: 'wifi-required' });
  expect(server.requestUrls).toEqual({ latest: [], archive: [], events: [] });
});

it('runs one update for simultaneous calls', async () => {
  await server.publishCatalog({ contentVersion: 2 });

  await Promise.all([updater.updateIfDue(), updater.updateNow(), updater.updateIfDue(), updater.updateNow()]);

  expect(Object.values(server.requestUrls).map((urls) => urls.length)).toEqual([1, 1, 1]);
});

it('lets a slow query finish on the old catalog while new queries read the new one', async () => {
  await server.publishCatalog({ contentVersion: 2 });
  const queryDelay = createDeferred();
  const slowQuery = runtime.catalog.read((database) =>
    queryDelay.promise.then(() => getCatalogHeader(database)),
  );

  const result = updater.updateNow();
  await new Promise((resolve) => runtime.catalog.store.subscribe(resolve));
  const newHeader = await runtime.catalog.read(getCatalogHeader);
  setImmediate(queryDelay.resolve);

  expect(newHeader.contentVersion).toBe(2);
  expect((await slowQuery).contentVersion).toBe(1);
  expect(await result).toEqual({ status: 'updated' });
});

it('keeps an update that replaces a catalog found corrupt during the download', async () => {
  const transfer = server.pauseDownload(await server.publishCatalog({ contentVersion: 2 }));
  const result = updater.updateNow();
  const { resume } = await transfer;
  await runtime.catalog
    .read(() => Promise.reject(new Error('database disk image is malformed')))
    .catch(() => undefined);

  const repair = prepareCatalog(runtime);
  resume();
  await Promise.all([result, repair]);

  expect(await readDeviceState(runtime)).toEqual(createExpectedState(2));
});
