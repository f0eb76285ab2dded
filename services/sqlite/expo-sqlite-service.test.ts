import sql from 'sql-template-tag';

import { resetFileSystem } from '@/dev/testing/expo-file-system-mock';
import { getDataFile } from '@/services/files/expo-data-directory';

import { createExpoSqliteService } from './expo-sqlite-service';

jest.mock('expo-file-system', () => jest.requireActual('@/dev/testing/expo-file-system-mock'));
jest.mock('expo-sqlite', () => jest.requireActual('@/dev/testing/expo-sqlite-mock'));

const { openDatabase } = createExpoSqliteService();

beforeEach(resetFileSystem);

it.each(['user.db', 'catalogs/2/catalog.db'])(
  'creates %s in the data directory of a fresh install',
  async (path) => {
    const database = await openDatabase(path);

    await database.runScript('CREATE TABLE notes (text)');

    expect(getDataFile(path).exists).toBe(true);
  },
);

it('stores a bound value as text and reads it after reopening', async () => {
  const text = `경복궁'); DROP TABLE notes; --`;
  const database = await openDatabase('user.db');
  await database.runScript('CREATE TABLE notes (text)');
  await database.runStatement(sql`INSERT INTO notes VALUES (${text})`);
  await database.close();

  const reopenedDatabase = await openDatabase('user.db');

  expect(await reopenedDatabase.listRows(sql`SELECT text FROM notes WHERE text = ${text}`)).toEqual([
    { text },
  ]);
});

it('rejects a query after close', async () => {
  const database = await openDatabase('user.db');

  await database.close();

  await expect(database.listRows(sql`SELECT 1`)).rejects.toThrow('closed');
});
