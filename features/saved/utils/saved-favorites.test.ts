import { createPlace } from '@/dev/testing/catalog-fixture';
import { createTestServices, installTestCatalog, launchRuntime } from '@/dev/testing/test-runtime';
import { createFavorite, readUserData, storeUserData } from '@/dev/testing/user-data-fixture';

import { isFavoritePlace, loadFavoriteEntries, toggleFavoritePlace } from './saved-favorites';

const PALACE = createPlace({ id: 'tour-1', mergedIds: ['khs-1'] });
const TEMPLE = createPlace({ id: 'tour-2' });

async function launchWithFavorites(...storedIds) {
  const runtime = await launchRuntime(createTestServices({ catalog: { places: [PALACE, TEMPLE] } }));
  await storeUserData(runtime.userDatabase, {
    favorites: storedIds.map((placeId, index) => createFavorite(placeId, index)),
  });
  return runtime;
}

async function listEntryIds(runtime) {
  return (await loadFavoriteEntries(runtime)).entries.map((entry) => entry.placeId);
}

it('lists the newest favourite first', async () => {
  expect(await listEntryIds(await launchWithFavorites('tour-1', 'tour-2'))).toEqual(['tour-2', 'tour-1']);
});

it('keeps a favourite through an immediate kill, a restart and a content update', async () => {
  const killedRuntime = await launchWithFavorites();
  await toggleFavoritePlace(killedRuntime, 'tour-2');

  const runtime = await launchRuntime(killedRuntime.services);
  await installTestCatalog(runtime, { contentVersion: 2, places: [TEMPLE] });

  expect(await listEntryIds(runtime)).toEqual(['tour-2']);
});

it('applies two concurrent toggles in turn', async () => {
  const runtime = await launchWithFavorites();

  await Promise.all([toggleFavoritePlace(runtime, 'tour-1'), toggleFavoritePlace(runtime, 'tour-1')]);

  expect(await isFavoritePlace(runtime, 'tour-1')).toBe(false);
});

describe('a favourite stored under a merged id', () => {
  it('marks the surviving place as saved', async () => {
    expect(await isFavoritePlace(await launchWithFavorites('khs-1'), 'tour-1')).toBe(true);
  });

  it('is listed once with the surviving id', async () => {
    expect(await listEntryIds(await launchWithFavorites('khs-1', 'tour-1'))).toEqual(['tour-1']);
  });

  it('is removed with the surviving place', async () => {
    const runtime = await launchWithFavorites('khs-1', 'tour-1');

    await toggleFavoritePlace(runtime, 'tour-1');

    expect((await readUserData(runtime.userDatabase)).favorites).toEqual([]);
  });

  it('returns to its own place when an update reverts the merge', async () => {
    const runtime = await launchWithFavorites('khs-1');
    await loadFavoriteEntries(runtime);

    await installTestCatalog(runtime, {
      contentVersion: 2,
      places: [createPlace({ id: 'tour-1' }), createPlace({ id: 'khs-1' })],
    });

    expect(await listEntryIds(runtime)).toEqual(['khs-1']);
  });
});

describe('a favourite of a removed place', () => {
  it('is hidden and counted', async () => {
    const runtime = await launchWithFavorites('tour-2');

    await installTestCatalog(runtime, { contentVersion: 2, places: [PALACE] });

    expect(await loadFavoriteEntries(runtime)).toEqual({ entries: [], hiddenCount: 1 });
  });

  it('is listed again when an update restores the place', async () => {
    const runtime = await launchWithFavorites('tour-3');

    await installTestCatalog(runtime, { contentVersion: 2, places: [createPlace({ id: 'tour-3' })] });

    expect(await listEntryIds(runtime)).toEqual(['tour-3']);
  });
});
