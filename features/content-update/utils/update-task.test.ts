import {
  createExpectedState,
  createUpdateFixture,
  readDeviceState,
  waitForDownloadProgress,
} from '@/dev/testing/update-fixture';
import { CATALOGS_DIRECTORY } from '@/features/catalog-install/utils/catalog-files';
import { createRuntime } from '@/services/runtime/runtime';

import { registerUpdateTask } from './update-task';

const NO_REQUESTS = { latest: [], archive: [], events: [] };

/** A new process without a React tree or an open catalog, while the server offers version 2. */
async function startHeadless(options?) {
  const { server, services } = await createUpdateFixture(options);
  const catalog = await server.publishCatalog({ contentVersion: 2 });
  services.appState.setActive(false);
  const runtime = createRuntime(services);
  registerUpdateTask(runtime);
  return { server, services, runtime, catalog };
}

it('updates from a headless start', async () => {
  const { services, runtime } = await startHeadless();

  await services.periodicTask.runTask();

  expect(await readDeviceState(runtime)).toEqual(createExpectedState(2));
});

it('reads the stored analytics setting', async () => {
  const { server, services } = await startHeadless({ settings: { analyticsOn: false } });

  await services.periodicTask.runTask();

  expect(server.requestUrls.events).toEqual([]);
});

it.each([
  ['on cellular', { connectionType: 'metered' }],
  ['before onboarding is complete', { settings: { isOnboardingComplete: false } }],
])('sends nothing %s', async (_name, options) => {
  const { server, services } = await startHeadless(options);

  await services.periodicTask.runTask();

  expect(server.requestUrls).toEqual(NO_REQUESTS);
});

it('sends nothing while no catalog is installed', async () => {
  const { server, services } = await startHeadless();
  await services.files.deleteDirectory(CATALOGS_DIRECTORY);

  await services.periodicTask.runTask();

  expect(server.requestUrls).toEqual(NO_REQUESTS);
});

it('sends nothing when it expires before the check', async () => {
  const { server, services } = await startHeadless();

  const taskRun = services.periodicTask.runTask();
  services.periodicTask.expireTask();
  await taskRun;

  expect(server.requestUrls).toEqual(NO_REQUESTS);
});

it('aborts the download and deletes its file when it expires', async () => {
  const { server, services, runtime, catalog } = await startHeadless();
  void server.pauseDownload(catalog);
  const taskRun = services.periodicTask.runTask();
  await waitForDownloadProgress(runtime);

  services.periodicTask.expireTask();
  await taskRun;

  expect(await readDeviceState(runtime)).toEqual(createExpectedState(1, 'task_expired'));
});

it('continues after expiration when the user has opened the app', async () => {
  const { server, services, runtime, catalog } = await startHeadless();
  const transfer = server.pauseDownload(catalog);
  const taskRun = services.periodicTask.runTask();
  const { resume } = await transfer;

  services.appState.setActive(true);
  services.periodicTask.expireTask();
  resume();
  await taskRun;

  expect(await readDeviceState(runtime)).toEqual(createExpectedState(2));
});
