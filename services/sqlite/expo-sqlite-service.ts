import { openDatabaseAsync } from 'expo-sqlite';

import { getDataFile } from '@/services/files/expo-data-directory';

import { wrapExpoDatabase } from './expo-sql-database';
import type { SqliteService } from './sqlite-service';

export function createExpoSqliteService(): SqliteService {
  return {
    async openDatabase(path) {
      const { name, parentDirectory } = getDataFile(path);
      parentDirectory.create({ intermediates: true, idempotent: true });
      return wrapExpoDatabase(await openDatabaseAsync(name, {}, parentDirectory.uri));
    },
  };
}
