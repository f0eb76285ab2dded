import { listNearbyPlaces } from '@/core/catalog/nearby-places';
import type { PlaceFilter } from '@/core/catalog/place-filter';
import type { PlaceSummary } from '@/core/catalog/place-summary';
import { getDistanceM } from '@/core/geo/coordinates';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

const QUERY_LIMIT = 9;

type PlacesAround = Readonly<{ places: PlaceSummary[]; isError: boolean; reload: () => void }>;

/** Lists the nearest places within `radiusM` of `origin`, other than itself and its parent. */
export function usePlacesAround(origin: PlaceSummary, filter: PlaceFilter, radiusM: number): PlacesAround {
  const { data, isError, refetch } = useCatalogQuery(
    ['places-around', origin.id, filter],
    (database, language) => listNearbyPlaces(database, { origin, filter, language, limit: QUERY_LIMIT }),
    { keepsPreviousData: true },
  );
  const excludedId = origin.parentId ?? origin.id;
  const places =
    data?.places.filter((place) => place.id !== excludedId && getDistanceM(origin, place) <= radiusM) ?? [];
  return { places, isError, reload: () => void refetch() };
}
