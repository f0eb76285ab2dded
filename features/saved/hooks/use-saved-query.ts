import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { Runtime } from '@/services/runtime/runtime';
import { useRuntime } from '@/services/runtime/runtime-context';
import { useCatalogQueryKey } from '@/services/runtime/use-catalog-query';
import { USER_DATA_QUERY_KEY } from '@/services/runtime/use-user-data';

/** Runs a `loader` that reads both databases, and runs it again when either changes. */
export function useSavedQuery<Result>(
  queryKey: QueryKey,
  loader: (runtime: Runtime) => Promise<Result>,
): UseQueryResult<Result> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: [USER_DATA_QUERY_KEY, ...useCatalogQueryKey(queryKey)],
    queryFn: () => loader(runtime),
  });
}
