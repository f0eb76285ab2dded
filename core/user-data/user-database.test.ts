import sql from 'sql-template-tag';

import { openNodeDatabase } from '@/core/database/node-sql-database';
import { getSchemaVersion } from '@/core/database/schema-version';

import { USER_DATABASE_MIGRATIONS } from './migrations';
import { createUserDatabase } from './user-database';

let connection;

beforeEach(() => {
  connection = openNodeDatabase(':memory:');
});

const openUserDatabase = (...addedMigrations) =>
  createUserDatabase(async () => connection, [...USER_DATABASE_MIGRATIONS, ...addedMigrations]);
const insertFavorite = (database, placeId) =>
  database.runStatement(sql`INSERT INTO favorites VALUES (${placeId}, 5)`);
const selectFavorites = (database) => database.listRows(sql`SELECT * FROM favorites`);

it('migrates a new database to the latest version', async () => {
  expect(await openUserDatabase().read(getSchemaVersion)).toBe(USER_DATABASE_MIGRATIONS.length);
});

it('keeps stored rows through a later migration', async () => {
  await openUserDatabase().write((database) => insertFavorite(database, 'tour-1'));

  const rows = await openUserDatabase('ALTER TABLE favorites ADD COLUMN note TEXT').read(selectFavorites);

  expect(rows).toEqual([{ place_id: 'tour-1', created_at: 5, note: null }]);
});

it('rolls back a migration that fails', async () => {
  await openUserDatabase().write((database) => insertFavorite(database, 'tour-1'));

  await expect(openUserDatabase('DELETE FROM favorites; INVALID').read(selectFavorites)).rejects.toThrow();

  expect(await selectFavorites(connection)).toHaveLength(1);
});

it('rolls back a failed write without affecting a concurrent one', async () => {
  const userDatabase = openUserDatabase();

  await Promise.allSettled([
    userDatabase.write(async (database) => {
      await insertFavorite(database, 'tour-1');
      throw new Error('write failed');
    }),
    userDatabase.write((database) => insertFavorite(database, 'tour-2')),
  ]);

  expect(await userDatabase.read(selectFavorites)).toEqual([{ place_id: 'tour-2', created_at: 5 }]);
});
