import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { listPlacesByIds, type PlaceSummary } from '@/core/catalog/place-summary';
import type { SavedEntry } from '@/features/saved/utils/saved-entries';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

export type SavedRow<Entry extends SavedEntry> = Entry & Readonly<{ place: PlaceSummary }>;

type SavedRowsState<Entry extends SavedEntry> = Readonly<{
  rows: readonly SavedRow<Entry>[];
  isError: boolean;
  reload: () => void;
  loadMoreRows: () => void;
}>;

const INITIAL_ROW_LIMIT = 50;

/** Joins the first `entries` to their places. The limit doubles, so scrolling to the end costs linear time. */
export function useSavedRows<Entry extends SavedEntry>(entries: readonly Entry[]): SavedRowsState<Entry> {
  const isFocused = useIsFocused();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const limitedEntries = useMemo(() => entries.slice(0, rowLimit), [entries, rowLimit]);
  const placeIds = [...new Set(limitedEntries.map((entry) => entry.placeId))];
  const {
    data: places,
    isError,
    refetch,
  } = useCatalogQuery(
    ['saved-places', placeIds],
    (database, language) => listPlacesByIds(database, placeIds, language),
    { keepsPreviousData: true },
  );

  const rows = useMemo(() => {
    const placesById = new Map(places?.map((place) => [place.id, place]));
    return limitedEntries.flatMap((entry) => {
      const place = placesById.get(entry.placeId);
      return place ? [{ ...entry, place }] : [];
    });
  }, [limitedEntries, places]);

  function loadMoreRows(): void {
    if (isFocused && rows.length === rowLimit) setRowLimit(2 * rowLimit);
  }

  return { rows, isError, reload: () => void refetch(), loadMoreRows };
}
