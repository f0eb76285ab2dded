import { QueryClient } from '@tanstack/react-query';

import { USER_DATA_QUERY_KEY } from '@/services/runtime/use-user-data';

/** Results are cheap to read again, so unused ones are dropped early and the heap stays small. */
const UNUSED_RESULT_LIFETIME_MS = 5000;

/** Queries read local data, so they run offline, never go stale by time and are not retried. */
export function createQueryClient(onMutationError: (error: Error) => void): QueryClient {
  const sharedOptions = { networkMode: 'always', gcTime: UNUSED_RESULT_LIFETIME_MS } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...sharedOptions, staleTime: Infinity, retry: false },
      mutations: { ...sharedOptions, onError: onMutationError },
    },
  });
}

export async function reloadUserData(queryClient: QueryClient): Promise<void> {
  const filter = { queryKey: [USER_DATA_QUERY_KEY] };
  // Invalidation alone does not restart a query whose first read began before the write.
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
}
