import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { CATEGORIES, type Category } from '@/core/catalog/place-attributes';
import { excludeEndedFestivals, type PlaceFilter } from '@/core/catalog/place-filter';
import type { Coordinates } from '@/core/geo/coordinates';
import type { TabParamList } from '@/core/navigation/routes';
import { useKoreaToday } from '@/services/clock/use-korea-today';
import { isLocationGranted } from '@/services/location/location-service';
import { useLocationState } from '@/services/location/use-location-state';
import { useRuntime } from '@/services/runtime/runtime-context';

import { useCatalogMap, type CatalogMapState } from './use-catalog-map';

export type MapScreenState = Readonly<{
  map: CatalogMapState;
  filter: PlaceFilter & Required<Pick<PlaceFilter, 'categories' | 'isPetFriendly'>>;
  needsLocationPermission: boolean;
  setCategories: (categories: readonly Category[]) => void;
  togglePetFriendly: () => void;
  saveMapCenter: (center: Coordinates) => void;
}>;

export function useMapScreen(): MapScreenState {
  const { mapCenterStore } = useRuntime();
  const { params } = useRoute<RouteProp<TabParamList, 'Map'>>();
  const today = useKoreaToday();
  const [categories, setCategories] = useState<readonly Category[]>(CATEGORIES);
  const [isPetFriendly, setIsPetFriendly] = useState(false);
  const needsLocationPermission = useLocationState(
    ({ permission }) => permission !== null && !isLocationGranted(permission),
  );
  const filter = useMemo(
    () => ({ categories, isPetFriendly, festivals: excludeEndedFestivals(today) }),
    [categories, isPetFriendly, today],
  );
  const map = useCatalogMap(filter);

  // Each navigation makes a new `params` object, so the same place can be shown twice in a row.
  const showPlace = useEffectEvent(map.showPlace);
  useEffect(() => {
    if (params?.placeId) showPlace(params.placeId);
  }, [params]);

  return {
    map,
    filter,
    needsLocationPermission,
    setCategories,
    togglePetFriendly: () => setIsPetFriendly(!isPetFriendly),
    saveMapCenter: ({ lat, lng }) => mapCenterStore.setState({ lat, lng }),
  };
}
