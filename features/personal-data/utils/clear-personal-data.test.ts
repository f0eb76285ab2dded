import { readFileSync } from 'node:fs';
import path from 'node:path';

import sql, { raw } from 'sql-template-tag';

import { getContentMeta } from '@/core/user-data/content-meta';
import { getOrCreateInstallId } from '@/core/user-data/install-id';
import { createTestServices, launchRuntime } from '@/dev/testing/test-runtime';
import { createFavorite, createVisit, storeUserData } from '@/dev/testing/user-data-fixture';
import { USER_DATABASE_PATH } from '@/services/runtime/runtime';

import { clearPersonalData } from './clear-personal-data';

let runtime;
let userDatabase;

beforeEach(async () => {
  const settings = { language: 'th', tripDates: { startDate: '2027-04-03', endDate: '2027-04-10' } };
  runtime = await launchRuntime(createTestServices({ settings }));
  userDatabase = runtime.userDatabase;
  await storeUserData(userDatabase, {
    favorites: [createFavorite('tour-1')],
    visits: [createVisit('tour-1')],
  });
  await userDatabase.write((database) =>
    database.runScript(`
      INSERT INTO alert_log VALUES ('tour-1', 1);
      INSERT INTO dwell_state VALUES ('{}');
      CREATE TABLE added_later AS SELECT 'tour-1' AS place_id`),
  );
});

it.each(['favorites', 'visits', 'alert_log', 'dwell_state', 'added_later'])(
  'empties %s',
  async (tableName) => {
    await clearPersonalData(runtime);

    expect(
      await userDatabase.read((database) => database.listRows(sql`SELECT * FROM ${raw(tableName)}`)),
    ).toEqual([]);
  },
);

it('leaves no place id in the database file', async () => {
  await clearPersonalData(runtime);

  const fileContent = readFileSync(path.join(runtime.services.dataDirectory, USER_DATABASE_PATH));
  expect(fileContent.includes('tour-1')).toBe(false);
});

it('keeps the active content version', async () => {
  await clearPersonalData(runtime);

  expect(await userDatabase.read(getContentMeta)).toMatchObject({ version: 1 });
});

it('renews the InstallId', async () => {
  const getInstallId = () =>
    userDatabase.write((database) => getOrCreateInstallId(database, runtime.services.createUuid));
  const previousInstallId = await getInstallId();

  await clearPersonalData(runtime);

  expect(await getInstallId()).not.toBe(previousInstallId);
});

it('resets the trip dates and no other setting', async () => {
  const previousSettings = await runtime.settings.load();

  await clearPersonalData(runtime);

  expect(await runtime.settings.load()).toEqual({ ...previousSettings, tripDates: null });
});

it('deletes the cached copy of the last export', async () => {
  const deleteTemporaryFiles = jest.spyOn(runtime.services.documents, 'deleteTemporaryFiles');

  await clearPersonalData(runtime);

  expect(deleteTemporaryFiles).toHaveBeenCalled();
});
