import { useMemo } from 'react';

import { listCollectionItems, type CollectionId } from '@/core/catalog/collections';
import { getCollectionProgress, type CollectionProgress } from '@/features/saved/utils/collection-progress';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

import { useVisitEntries } from './use-saved-entries';

type CollectionState = Readonly<{
  progress: CollectionProgress | undefined;
  isError: boolean;
  reload: () => void;
}>;

export function useCollectionProgress(collectionId: CollectionId): CollectionState {
  const visitsQuery = useVisitEntries();
  const itemsQuery = useCatalogQuery(['collection', collectionId], (database, language) =>
    listCollectionItems(database, collectionId, language),
  );
  const visitEntries = visitsQuery.data?.entries;
  const items = itemsQuery.data;

  const progress = useMemo(
    () =>
      items &&
      visitEntries &&
      getCollectionProgress(items, new Set(visitEntries.map((entry) => entry.placeId))),
    [items, visitEntries],
  );

  function reload(): void {
    void visitsQuery.refetch();
    void itemsQuery.refetch();
  }

  return { progress, isError: visitsQuery.isError || itemsQuery.isError, reload };
}
