import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { SqlDatabase } from '@/core/database/sql-database';

import { useRuntime } from './runtime-context';

/** Every query whose key starts with this reloads after `userDatabase.notifyChange()`. */
export const USER_DATA_QUERY_KEY = 'user-data';

export function useUserDataQuery<Result>(
  queryKey: QueryKey,
  reader: (database: SqlDatabase) => Promise<Result>,
): UseQueryResult<Result> {
  const { userDatabase } = useRuntime();
  return useQuery({ queryKey: [USER_DATA_QUERY_KEY, ...queryKey], queryFn: () => userDatabase.read(reader) });
}

/** Runs `writer` in one transaction, then reloads the user data on screen. */
export function useUserDataMutation<Variables = void, Result = void>(
  writer: (database: SqlDatabase, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { userDatabase } = useRuntime();
  return useMutation({
    mutationFn: (variables: Variables) => userDatabase.write((database) => writer(database, variables)),
    onSuccess: () => userDatabase.notifyChange(),
  });
}
