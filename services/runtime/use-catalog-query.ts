import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { SqlDatabase } from '@/core/database/sql-database';
import type { Language } from '@/core/i18n/languages';

import { useRuntime } from './runtime-context';
import { useSetting } from './use-settings';

type CatalogQueryOptions = Readonly<{
  isEnabled?: boolean;
  /** Keeps the last result on screen while the result for a new key loads. */
  keepsPreviousData?: boolean;
}>;

/** Extends `queryKey`, so that a query reloads after a content update or a language change. */
export function useCatalogQueryKey(queryKey: QueryKey): QueryKey {
  const version = useStore(useRuntime().catalog.store, (state) => state.version);
  return ['catalog', version, useSetting('language'), ...queryKey];
}

/** Reads from the catalog in the interface language. */
export function useCatalogQuery<Result>(
  queryKey: QueryKey,
  reader: (database: SqlDatabase, language: Language) => Promise<Result>,
  { isEnabled = true, keepsPreviousData = false }: CatalogQueryOptions = {},
): UseQueryResult<Result> {
  const { catalog } = useRuntime();
  const language = useSetting('language');
  return useQuery({
    queryKey: useCatalogQueryKey(queryKey),
    queryFn: () => catalog.read((database) => reader(database, language)),
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
