import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRuntime } from '@/services/runtime/runtime-context';
import { useCatalogQueryKey } from '@/services/runtime/use-catalog-query';
import { useSetting } from '@/services/runtime/use-settings';

import {
  EXPLORE_PAGE_SIZE,
  readExplorePage,
  type ExplorePlace,
  type ExploreRequest,
} from '../utils/read-explore-page';

export type ExploreResults = Readonly<{
  status: 'pending' | 'error' | 'success';
  /** Changes when the list starts again from its first page. */
  requestKey: string;
  places: readonly ExplorePlace[];
  totalCount: number;
  /** True when `totalCount` is a lower bound. */
  isTruncated: boolean;
  loadNextPage: () => void;
  retry: () => void;
}>;

/** Pages through the places of `request`. The previous results stay while those of a new request load. */
export function useExploreResults(request: ExploreRequest): ExploreResults {
  const { catalog } = useRuntime();
  const language = useSetting('language');
  const isFocused = useIsFocused();
  const queryKey = useCatalogQueryKey(['explore', request]);

  const { data, status, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      catalog.read((database) => readExplorePage(database, request, language, pageParam)),
    initialPageParam: 0,
    getNextPageParam: ({ totalCount }, _pages, offset) =>
      offset + EXPLORE_PAGE_SIZE < totalCount ? offset + EXPLORE_PAGE_SIZE : undefined,
    placeholderData: keepPreviousData,
    enabled: isFocused,
  });
  const places = useMemo(() => data?.pages.flatMap((page) => page.places) ?? [], [data]);

  function loadNextPage(): void {
    // FlashList can mount every row of a hidden screen, and would then request every page.
    if (isFocused && hasNextPage && !isFetching) void fetchNextPage();
  }

  return {
    status,
    requestKey: JSON.stringify(queryKey),
    places,
    totalCount: data?.pages[0]?.totalCount ?? 0,
    isTruncated: data?.pages[0]?.isTruncated ?? false,
    loadNextPage,
    retry: () => void (hasNextPage ? fetchNextPage() : refetch()),
  };
}
