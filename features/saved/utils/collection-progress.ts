import type { CollectionItem } from '@/core/catalog/collections';

export type CollectionProgress = Readonly<{
  visitedItems: readonly CollectionItem[];
  remainingItems: readonly CollectionItem[];
  visitedPlaceIds: ReadonlySet<string>;
}>;

/** An item is visited once any of its places is. */
export function getCollectionProgress(
  items: readonly CollectionItem[],
  visitedPlaceIds: ReadonlySet<string>,
): CollectionProgress {
  const isVisited = (item: CollectionItem): boolean =>
    item.places.some((place) => visitedPlaceIds.has(place.id));
  return {
    visitedItems: items.filter(isVisited),
    remainingItems: items.filter((item) => !isVisited(item)),
    visitedPlaceIds,
  };
}
