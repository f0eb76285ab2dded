import { createHash } from 'node:crypto';
import { cpSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { range } from 'es-toolkit';
import { zipSync } from 'fflate';

import { CATALOG_MANIFEST_FILE, type CatalogManifest } from '@/core/catalog/catalog-release';
import { buildTestCatalog, createPlace, type TestCatalog } from '@/dev/testing/catalog-fixture';
import { createTemporaryDirectory } from '@/dev/testing/temporary-directory';
import { PAGE_SIZE_BYTES } from '@/pipeline/output/write-catalog-database';

import { publishRelease } from './publish-release';
import { readLatestManifest } from './release-directory';

let releaseDirectory: string;

beforeEach(() => {
  releaseDirectory = path.join(createTemporaryDirectory(), 'releases');
});

function publishCatalog(catalog: TestCatalog, isForced = false) {
  return publishRelease({ catalogDirectory: catalog.directory, releaseDirectory, isForced });
}

function createPlaces(placeCount: number) {
  return range(placeCount).map((index) => createPlace({ id: `tour-${index}` }));
}

function editManifest({ directory, manifest }: TestCatalog, changes: Partial<CatalogManifest>) {
  writeFileSync(path.join(directory, CATALOG_MANIFEST_FILE), JSON.stringify({ ...manifest, ...changes }));
}

function replaceArchive(catalog: TestCatalog, entries: Record<string, Uint8Array>) {
  const archiveBytes = zipSync(entries);
  writeFileSync(catalog.archivePath, archiveBytes);
  editManifest(catalog, {
    size: archiveBytes.length,
    sha256: createHash('sha256').update(archiveBytes).digest('hex'),
  });
}

it('creates the release directory with the first release', async () => {
  const catalog = buildTestCatalog();

  await publishCatalog(catalog);

  expect(await readLatestManifest(releaseDirectory)).toEqual(catalog.manifest);
});

it('publishes a catalog whose database another process has locked', async () => {
  const catalog = buildTestCatalog();
  mkdirSync(`${catalog.databasePath}.lock`);

  await expect(publishCatalog(catalog)).resolves.toEqual(catalog.manifest);
});

it.each([4, 5])('refuses version %i after version 5, even when forced', async (contentVersion) => {
  await publishCatalog(buildTestCatalog({ contentVersion: 5 }));

  await expect(publishCatalog(buildTestCatalog({ contentVersion }), true)).rejects.toThrow('is not newer');
});

it('accepts one of two concurrent catalogs with the same version', async () => {
  const catalogs = [1, 2].map((placeCount) => buildTestCatalog({ places: createPlaces(placeCount) }));

  const results = await Promise.allSettled(catalogs.map((catalog) => publishCatalog(catalog)));

  const manifests = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  expect(manifests).toEqual([await readLatestManifest(releaseDirectory)]);
  expect(readdirSync(releaseDirectory)).toEqual(['1']);
});

it('ignores the staging directory of a killed publisher', async () => {
  const catalog = buildTestCatalog();
  cpSync(catalog.directory, path.join(releaseDirectory, '.staging-1'), { recursive: true });

  expect(await readLatestManifest(releaseDirectory)).toBeNull();
  await expect(publishCatalog(catalog)).resolves.toEqual(catalog.manifest);
});

describe('after a release of 100 places', () => {
  beforeEach(() => publishCatalog(buildTestCatalog({ places: createPlaces(100) })));

  it('accepts the loss of 5 ids', async () => {
    const catalog = buildTestCatalog({ contentVersion: 2, places: createPlaces(95) });

    await expect(publishCatalog(catalog)).resolves.toMatchObject({ version: 2 });
  });

  it('refuses the loss of 6 ids, although others were added', async () => {
    const catalog = buildTestCatalog({ contentVersion: 2, places: createPlaces(120).slice(6) });

    await expect(publishCatalog(catalog)).rejects.toThrow('lost 6 of 100 previous place ids');
    expect(readdirSync(releaseDirectory)).toEqual(['1']);
  });

  it('accepts any loss when forced', async () => {
    const catalog = buildTestCatalog({ contentVersion: 2, places: createPlaces(1) });

    await expect(publishCatalog(catalog, true)).resolves.toMatchObject({ version: 2 });
  });

  it('does not count merged ids as lost', async () => {
    const mergedIds = createPlaces(100).map((place) => place.id);
    const catalog = buildTestCatalog({
      contentVersion: 2,
      places: [createPlace({ id: 'khs-1', mergedIds })],
    });

    await expect(publishCatalog(catalog)).resolves.toMatchObject({ version: 2 });
  });
});

describe('a catalog that the app would reject', () => {
  it.each([
    [{ sha256: '0'.repeat(64) }, 'expected sha256'],
    [{ size: 1 }, 'expected size 1'],
    [{ version: 2 }, 'expected version 2, found 1'],
    [{ schemaVersion: 99 }, 'expected schemaVersion 99'],
    [{ size: 200_000_001 }, 'exceeds the limit'],
    [{ databaseSize: 1_000_000_001 }, 'exceeds the limit'],
    [{ version: 0 }, 'manifest.json is not a valid manifest'],
  ])('is refused when its manifest has %j', async (changes, expectedMessage) => {
    const catalog = buildTestCatalog();
    editManifest(catalog, changes);

    await expect(publishCatalog(catalog)).rejects.toThrow(expectedMessage);
    expect(await readLatestManifest(releaseDirectory)).toBeNull();
  });

  it('is refused for an unexpected archive entry', async () => {
    const catalog = buildTestCatalog();
    replaceArchive(catalog, { 'notes.txt': new Uint8Array(1) });

    await expect(publishCatalog(catalog)).rejects.toThrow(
      'expected archive entries catalog.db, found notes.txt',
    );
  });

  it('is refused for a corrupt database', async () => {
    const catalog = buildTestCatalog();
    replaceArchive(catalog, {
      'catalog.db': new Uint8Array(readFileSync(catalog.databasePath)).fill(255, -PAGE_SIZE_BYTES),
    });

    await expect(publishCatalog(catalog)).rejects.toThrow(/corrupt|malformed/);
  });

  it('is refused without places', async () => {
    await expect(publishCatalog(buildTestCatalog({ places: [] }))).rejects.toThrow('at least one place');
  });
});
