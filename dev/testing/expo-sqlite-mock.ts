/**
 * expo-sqlite on real SQLite files.
 * Usage: `jest.mock('expo-sqlite', () => jest.requireActual('@/dev/testing/expo-sqlite-mock'))`.
 */
import path from 'node:path';

import { Database, type JSValue } from 'node-sqlite3-wasm';

import { convertUriToPath } from './expo-file-system-mock';

export const openDatabaseAsync = jest.fn(async (name: string, _options: object, directoryUri: string) => {
  const database = new Database(path.join(convertUriToPath(directoryUri), name));
  return {
    getAllAsync: async (query: string, values: JSValue[]) => database.all(query, values),
    runAsync: async (statement: string, values: JSValue[]) => database.run(statement, values),
    execAsync: async (script: string) => database.exec(script),
    closeAsync: async () => database.close(),
  };
});
