import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlDatabase } from '@/core/database/sql-database';

type CatalogState = Readonly<{
  /** Content version of the open catalog, or null when none is open. */
  version: number | null;
  /** Set when a read finds that the file is damaged. */
  isCorrupt: boolean;
}>;

type OpenCatalog = Readonly<{ database: SqlDatabase; version: number }>;

/** The single connection to the installed catalog, which an update replaces while the app runs. */
export type ActiveCatalog = Readonly<{
  store: StoreApi<CatalogState>;
  /** Held while catalog files are opened, installed or deleted. */
  fileMutex: Mutex;
  read<Result>(reader: (database: SqlDatabase) => Promise<Result>): Promise<Result>;
  /** Directs new reads to `nextCatalog`, then closes the previous connection once its reads have finished. */
  replace(nextCatalog: OpenCatalog | null): Promise<void>;
}>;

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPTION_PATTERN =
  /database disk image is malformed|malformed database schema|file is not a database/;

export function createActiveCatalog(): ActiveCatalog {
  const store = createStore<CatalogState>(() => ({ version: null, isCorrupt: false }));
  const pendingReads = new Set<Promise<unknown>>();
  let currentCatalog: OpenCatalog | null = null;

  return {
    store,
    fileMutex: new Mutex(),

    async read(reader) {
      const catalog = currentCatalog;
      if (!catalog) throw new Error('Cannot read the catalog: no catalog is open');
      const pendingRead = reader(catalog.database);
      pendingReads.add(pendingRead);
      try {
        return await pendingRead;
      } catch (error) {
        if (catalog === currentCatalog && CORRUPTION_PATTERN.test(String(error)))
          store.setState({ isCorrupt: true });
        throw error;
      } finally {
        pendingReads.delete(pendingRead);
      }
    },

    async replace(nextCatalog) {
      const previousCatalog = currentCatalog;
      const previousReads = [...pendingReads];
      currentCatalog = nextCatalog;
      store.setState({ version: nextCatalog?.version ?? null, isCorrupt: false });
      // Closing a connection during a query crashes expo-sqlite.
      await Promise.allSettled(previousReads);
      // The switch is complete, so a failure to close must not report it as failed.
      await previousCatalog?.database.close().catch(() => undefined);
    },
  };
}
