import { DAY_MS, HOUR_MS } from '@/core/calendar/korea-date';
import { createPlace } from '@/dev/testing/catalog-fixture';
import { createTestServices, launchRuntime } from '@/dev/testing/test-runtime';
import { createFavorite, createVisit, readUserData, storeUserData } from '@/dev/testing/user-data-fixture';

import fixture from './fixtures/export-version-1.json';
import { importPersonalData } from './import-personal-data';

const MAX_SIZE_BYTES = 10 * 1024 * 1024;

let runtime;
let documents;

beforeEach(async () => {
  runtime = await launchRuntime(
    createTestServices({ catalog: { places: [createPlace({ id: 'tour-1', mergedIds: ['khs-1'] })] } }),
  );
  documents = runtime.services.documents;
  documents.setPickedText(JSON.stringify(fixture));
});

it('stores every entry, also those of unknown places', async () => {
  await importPersonalData(runtime);

  expect(await readUserData(runtime.userDatabase)).toEqual({
    favorites: fixture.favorites.toReversed(),
    visits: fixture.visits.toReversed(),
  });
});

it('adds nothing when repeated', async () => {
  await importPersonalData(runtime);

  expect(await importPersonalData(runtime)).toEqual({ favoriteCount: 0, visitCount: 0 });
});

it('leaves stored favourites unchanged', async () => {
  const favorites = [createFavorite('tour-1', 2), createFavorite('tour-5', 1)];
  await storeUserData(runtime.userDatabase, { favorites });

  await importPersonalData(runtime);

  expect((await readUserData(runtime.userDatabase)).favorites).toEqual([fixture.favorites[1], ...favorites]);
});

it.each(['tour-1', 'khs-1'])('skips an auto visit on the day of one stored under %s', async (storedId) => {
  const storedVisit = createVisit(storedId, {
    source: 'auto',
    visitedAt: fixture.visits[0].visitedAt - HOUR_MS,
  });
  await storeUserData(runtime.userDatabase, { visits: [storedVisit] });

  await importPersonalData(runtime);

  expect((await readUserData(runtime.userDatabase)).visits).toEqual([fixture.visits[1], storedVisit]);
});

it('stores no favourite when the visits cannot be written', async () => {
  await runtime.userDatabase.write((database) =>
    database.runScript(
      "CREATE TRIGGER reject_visit BEFORE INSERT ON visits BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    ),
  );

  await expect(importPersonalData(runtime)).rejects.toThrow('disk full');

  expect(await readUserData(runtime.userDatabase)).toEqual({ favorites: [], visits: [] });
});

it('imports a file of exactly 10 MB', async () => {
  const visits = Array.from({ length: 80_000 }, (_, index) =>
    createVisit('tour-1', { id: `visit-${index}`, visitedAt: index * DAY_MS, source: 'auto' }),
  );
  documents.setPickedText(JSON.stringify({ ...fixture, visits }).padEnd(MAX_SIZE_BYTES));

  expect(await importPersonalData(runtime)).toMatchObject({ visitCount: 80_000 });
});

it('refuses a larger file without reading it', async () => {
  const readText = jest.fn();
  jest.spyOn(documents, 'pickDocument').mockResolvedValue({ sizeBytes: MAX_SIZE_BYTES + 1, readText });

  await expect(importPersonalData(runtime)).rejects.toMatchObject({ code: 'too-large' });

  expect(readText).not.toHaveBeenCalled();
});

it('deletes the copy of a refused file', async () => {
  const deleteTemporaryFiles = jest.spyOn(documents, 'deleteTemporaryFiles');
  documents.setPickedText(' '.repeat(MAX_SIZE_BYTES + 1));

  await expect(importPersonalData(runtime)).rejects.toThrow();

  expect(deleteTemporaryFiles).toHaveBeenCalled();
});

it('resolves to null when the picker is cancelled', async () => {
  jest.spyOn(documents, 'pickDocument').mockResolvedValue(null);

  expect(await importPersonalData(runtime)).toBeNull();
});
