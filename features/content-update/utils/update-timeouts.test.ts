import { readFileSync } from 'node:fs';

import { createDeferred } from '@/dev/testing/deferred';
import {
  createExpectedState,
  createUpdateFixture,
  readDeviceState,
  waitForDownloadProgress,
} from '@/dev/testing/update-fixture';

import { REQUEST_TIMEOUT_MS, STALL_TIMEOUT_MS } from './content-api';

let server, runtime, updater, catalog;

describe('timeouts', () => {
  beforeEach(async () => {
    ({ server, runtime, updater } = await createUpdateFixture({ settings: { analyticsOn: false } }));
    catalog = await server.publishCatalog({ contentVersion: 2 });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  });

  afterEach(() => jest.useRealTimers());

  it('ends a metadata request that gets no response', async () => {
    server.routeOverrides.latest = () => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

    await updater.updateNow();

    expect(await readDeviceState(runtime)).toEqual(createExpectedState(1, 'timeout'));
  });

  it('ends a metadata request whose text() ignores the abort, as on Android', async () => {
    function readTextForever() {
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
      return new Promise(() => undefined);
    }
    jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce({ ok: true, status: 200, text: readTextForever });

    expect(await updater.updateNow()).toEqual({ status: 'failed', errorCode: 'timeout' });
  });

  it('ends a stalled download and deletes its file', async () => {
    void server.pauseDownload(catalog);
    const result = updater.updateNow();
    await waitForDownloadProgress(runtime);

    jest.advanceTimersByTime(STALL_TIMEOUT_MS);
    await result;

    expect(await readDeviceState(runtime)).toEqual(createExpectedState(1, 'timeout'));
  });

  it('completes a slow download that keeps making progress', async () => {
    const archiveBytes = readFileSync(catalog.archivePath);
    const transfer = createDeferred();
    server.routeOverrides.archive = (_request, response) => transfer.resolve(response);
    const result = updater.updateNow();
    const response = await transfer.promise;

    for (const byteIndex of [0, 1, 2]) {
      response.write(archiveBytes.subarray(byteIndex, byteIndex + 1));
      await waitForDownloadProgress(runtime);
      jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    }
    response.end(archiveBytes.subarray(3));

    expect(await result).toEqual({ status: 'updated' });
  });
});
