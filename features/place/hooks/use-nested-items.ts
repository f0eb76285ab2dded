import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { listNestedItems } from '@/core/catalog/nested-items';
import type { PlaceWithTexts } from '@/core/catalog/place-texts';
import { useLanguage } from '@/core/i18n/use-language';
import { useRuntime } from '@/services/runtime/runtime-context';
import { useCatalogQueryKey } from '@/services/runtime/use-catalog-query';

/** Short, so that the sections below stay within reach. */
const FIRST_PAGE_SIZE = 4;
const PAGE_SIZE = 20;

type NestedItemList = Readonly<{
  items: readonly PlaceWithTexts[];
  remainingCount: number;
  loadNextPage: () => void;
  isError: boolean;
  reload: () => void;
}>;

export function useNestedItems(parentId: string): NestedItemList {
  const { catalog } = useRuntime();
  const language = useLanguage();
  const { data, fetchNextPage, isError, refetch } = useInfiniteQuery({
    queryKey: useCatalogQueryKey(['nested-items', parentId]),
    queryFn({ pageParam: offset }) {
      const limit = offset === 0 ? FIRST_PAGE_SIZE : PAGE_SIZE;
      return catalog.read((database) => listNestedItems(database, { parentId, language, limit, offset }));
    },
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) => lastOffset + lastPage.places.length,
    placeholderData: keepPreviousData,
  });

  const items = data?.pages.flatMap((page) => page.places) ?? [];
  const totalCount = data?.pages[0]?.totalCount ?? 0;
  return {
    items,
    remainingCount: totalCount - items.length,
    loadNextPage: () => void fetchNextPage(),
    isError,
    reload: () => void refetch(),
  };
}
