import { Mutex } from 'async-mutex';

import { getSchemaVersion } from '@/core/database/schema-version';
import type { SqlDatabase } from '@/core/database/sql-database';
import { createEmitter } from '@/core/emitter';

import { USER_DATABASE_MIGRATIONS } from './migrations';

type Operation<Result> = (database: SqlDatabase) => Promise<Result>;

/**
 * The single connection to the user's data. Operations run one at a time, so a transaction never absorbs
 * an unrelated query. An operation must not start another one.
 */
export type UserDatabase = Readonly<{
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
  /** Reloads the open screens. Call it after a write that changes what they show. */
  notifyChange(): void;
  subscribe(listener: () => void): () => void;
}>;

async function runTransaction<Result>(database: SqlDatabase, operation: Operation<Result>): Promise<Result> {
  await database.runScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(database);
    await database.runScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after a full disk, and then ROLLBACK itself fails.
    await database.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(database: SqlDatabase, migrations: readonly string[]): Promise<void> {
  const storedVersion = await getSchemaVersion(database);
  for (let version = storedVersion + 1; version <= migrations.length; version += 1) {
    await runTransaction(database, () =>
      database.runScript(`${migrations[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
}

export function createUserDatabase(
  openDatabase: () => Promise<SqlDatabase>,
  migrations: readonly string[] = USER_DATABASE_MIGRATIONS,
): UserDatabase {
  const mutex = new Mutex();
  const changes = createEmitter();
  let connection: SqlDatabase | undefined;
  let isMigrated = false;

  async function getConnection(): Promise<SqlDatabase> {
    connection ??= await openDatabase();
    if (!isMigrated) {
      // Overwrites deleted rows, so cleared visits cannot be read back from the file.
      await connection.runScript('PRAGMA secure_delete = ON');
      await applyMigrations(connection, migrations);
      isMigrated = true;
    }
    return connection;
  }

  return {
    read: (operation) => mutex.runExclusive(async () => operation(await getConnection())),
    write: (operation) => mutex.runExclusive(async () => runTransaction(await getConnection(), operation)),
    notifyChange: changes.emit,
    subscribe: changes.subscribe,
  };
}
