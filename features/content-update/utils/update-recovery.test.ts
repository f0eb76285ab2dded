import { statSync, truncateSync } from 'node:fs';
import path from 'node:path';

import { findIntegrityError } from '@/core/catalog/catalog-header';
import { CATALOG_ARCHIVE_FILE, CATALOG_DATABASE_FILE } from '@/core/catalog/catalog-release';
import { buildTestCatalog } from '@/dev/testing/catalog-fixture';
import { cloneDevice, interceptStorageSteps } from '@/dev/testing/storage-steps';
import { createTestServices, launchRuntime } from '@/dev/testing/test-runtime';
import { createExpectedState, createUpdateFixture, readDeviceState } from '@/dev/testing/update-fixture';
import { STAGING_DIRECTORY } from '@/features/catalog-install/utils/catalog-files';
import { openInstalledCatalog } from '@/features/catalog-install/utils/open-installed-catalog';
import { prepareCatalog } from '@/features/catalog-install/utils/prepare-catalog';
import { createRuntime } from '@/services/runtime/runtime';

import { getContentUpdater } from './content-updater';

/** The staged file that a kill in the middle of each step leaves incomplete. */
const PARTIAL_FILES = {
  copyArchive: CATALOG_ARCHIVE_FILE,
  downloadFile: CATALOG_ARCHIVE_FILE,
  unzipArchive: CATALOG_DATABASE_FILE,
};

const bundledCatalog = buildTestCatalog();

/** Collects the device as a kill would leave it after each storage step, and in the middle of each write. */
function recordKillPoints(services, killPoints) {
  return interceptStorageSteps(services, async (stepName, runStep) => {
    const result = await runStep();
    if (stepName in PARTIAL_FILES) {
      const device = cloneDevice(services, bundledCatalog);
      const filePath = path.join(device.dataDirectory, STAGING_DIRECTORY, PARTIAL_FILES[stepName]);
      truncateSync(filePath, Math.floor(statSync(filePath).size / 2));
      killPoints.push({ name: `during ${stepName}`, device });
    }
    killPoints.push({ name: `after ${stepName}`, device: cloneDevice(services, bundledCatalog) });
    return result;
  });
}

async function createOutdatedDevice() {
  const { server, services } = await createUpdateFixture({ settings: { analyticsOn: false } });
  await server.publishCatalog({ contentVersion: 2 });
  return services;
}

async function listUpdateKillPoints() {
  const killPoints = [];
  const runtime = await launchRuntime(recordKillPoints(await createOutdatedDevice(), killPoints));
  await getContentUpdater(runtime).updateNow();
  expect(killPoints.map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      'during downloadFile',
      'after getSha256',
      'during unzipArchive',
      'after moveFile',
      'after runStatement',
    ]),
  );
  return killPoints;
}

/** Reads `version` before the launch, which could hide a lost catalog by installing the bundled one. */
async function reopenInstalledCatalog(device) {
  const runtime = createRuntime(device);
  const version = await openInstalledCatalog(runtime);
  await prepareCatalog(runtime);
  return { runtime, version };
}

it('opens exactly one complete catalog with the user data after a kill at any step of an update', async () => {
  const openedVersions = [];

  for (const { name, device } of await listUpdateKillPoints()) {
    const { runtime, version } = await reopenInstalledCatalog(device);
    openedVersions.push(version);

    expect([name, await readDeviceState(runtime)]).toEqual([name, createExpectedState(version)]);
    expect(await runtime.catalog.read(findIntegrityError)).toBeNull();
  }

  expect(openedVersions.join('')).toMatch(/^1+2+$/);
});

it('completes the next update after a kill at any step', async () => {
  for (const { name, device } of await listUpdateKillPoints()) {
    const runtime = await launchRuntime(device);

    await getContentUpdater(runtime).updateNow();

    expect([name, await readDeviceState(runtime)]).toEqual([name, createExpectedState(2)]);
  }
});

it('completes the first install after a kill at any step', async () => {
  const killPoints = [];
  await launchRuntime(recordKillPoints(createTestServices(), killPoints));
  const expectedState = { ...createExpectedState(1), userData: { favorites: [], visits: [] } };

  expect(killPoints.map(({ name }) => name)).toContain('during copyArchive');
  for (const { name, device } of killPoints) {
    expect([name, await readDeviceState(await launchRuntime(device))]).toEqual([name, expectedState]);
  }
});

/** Updates `device` while its storage step at `failingIndex` rejects. `stepName` is undefined past the last step. */
async function updateWithFailingStep(device, failingIndex) {
  let stepNames = null;
  const runtime = await launchRuntime(
    interceptStorageSteps(device, async (stepName, runStep) => {
      stepNames?.push(stepName);
      if (stepNames?.length === failingIndex + 1) throw new Error('disk I/O error');
      return runStep();
    }),
  );
  stepNames = [];
  const { status } = await getContentUpdater(runtime).updateNow();
  return { status, stepName: stepNames[failingIndex], openVersion: runtime.catalog.store.getState().version };
}

it('reports the catalog that is active after an I/O error at any step', async () => {
  const outdatedDevice = await createOutdatedDevice();
  const statuses = new Set();

  for (let failingIndex = 0; ; failingIndex += 1) {
    const device = cloneDevice(outdatedDevice, bundledCatalog);
    const { status, stepName, openVersion } = await updateWithFailingStep(device, failingIndex);
    if (stepName === undefined) break;
    statuses.add(status);

    const { runtime } = await reopenInstalledCatalog(device);
    const state = await readDeviceState(runtime);
    expect([stepName, openVersion]).toEqual([stepName, status === 'updated' ? 2 : 1]);
    expect([stepName, state]).toEqual([
      stepName,
      createExpectedState(openVersion, status === 'updated' ? null : expect.any(String)),
    ]);
  }

  expect([...statuses]).toEqual(['failed', 'updated']);
});
