import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, type QueryStatus } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listFestivals, type FestivalFilter } from '@/core/catalog/festivals';
import { useLanguage } from '@/core/i18n/use-language';
import { useRuntime } from '@/services/runtime/runtime-context';
import { useCatalogQueryKey } from '@/services/runtime/use-catalog-query';

import { buildListItems, type FestivalListItem } from '../utils/list-items';

const PAGE_SIZE = 50;

type FestivalListState = Readonly<{
  items: readonly FestivalListItem[];
  status: QueryStatus;
  loadNextPage: () => void;
  retryLoad: () => void;
}>;

export function useFestivalList(filter: FestivalFilter): FestivalListState {
  const { catalog } = useRuntime();
  const language = useLanguage();
  const navigation = useNavigation();
  const { data, status, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: useCatalogQueryKey(['festivals', filter]),
    queryFn: ({ pageParam: offset }) =>
      catalog.read((database) => listFestivals(database, { filter, language, limit: PAGE_SIZE, offset })),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length < PAGE_SIZE ? null : lastOffset + PAGE_SIZE,
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => buildListItems(data?.pages.flat() ?? []), [data]);

  function loadNextPage(): void {
    // The list of a hidden screen can report its end after every page.
    if (hasNextPage && !isFetching && navigation.isFocused()) void fetchNextPage();
  }

  return { items, status, loadNextPage, retryLoad: () => void (hasNextPage ? fetchNextPage() : refetch()) };
}
