import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import { findMapSelection, type MapSelection } from '@/core/catalog/map-selection';
import type { PlaceFilter } from '@/core/catalog/place-filter';
import { useLanguage } from '@/core/i18n/use-language';
import { MIN_ZOOM, type Camera } from '@/core/map/camera';
import { useRuntime } from '@/services/runtime/runtime-context';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

import { useLocateUser } from './use-locate-user';
import { SEOUL_CAMERA } from '../utils/camera-targets';
import { createMapController, type MapController } from '../utils/map-controller';

const PLACE_ZOOM = 16;
const TYPICAL_CARD_HEIGHT = 170;

export type CatalogMapState = Readonly<{
  controller: MapController;
  filter: PlaceFilter;
  /** A change of `filter` clears it. */
  selection: MapSelection | null;
  /** Opens the card of a place and centres on it. */
  selectPlace: (placeId: string) => void;
  /** Selects a place, and zooms in until its neighbours have their own markers. */
  showPlace: (placeId: string) => void;
  clearSelection: () => void;
  locateUser: () => void;
}>;

/** The state of one map. Without `initialCamera` it starts on the user, or on Seoul. */
export function useCatalogMap(filter: PlaceFilter, initialCamera?: Camera): CatalogMapState {
  const { catalog } = useRuntime();
  const language = useLanguage();
  const [controller] = useState(() => createMapController(initialCamera ?? SEOUL_CAMERA));
  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>(null);
  const locateUser = useLocateUser(controller, initialCamera === undefined);

  const [previousFilter, setPreviousFilter] = useState(filter);
  if (!isEqual(filter, previousFilter)) {
    setPreviousFilter(filter);
    setSelectedPlaceId(null);
  }

  const selectionQuery = useCatalogQuery(
    ['map-selection', selectedPlaceId],
    async (database) =>
      selectedPlaceId === null ? null : findMapSelection(database, selectedPlaceId, language),
    { keepsPreviousData: true },
  );

  const { mutate: select } = useMutation({
    async mutationFn({ placeId, minZoom }: Readonly<{ placeId: string; minZoom: number }>) {
      setSelectedPlaceId(placeId);
      const selection = await catalog.read((database) => findMapSelection(database, placeId, language));
      if (selection) controller.centerCamera(selection.pinnedPlace, minZoom, TYPICAL_CARD_HEIGHT);
    },
  });

  return {
    controller,
    filter,
    selection: selectedPlaceId === null ? null : (selectionQuery.data ?? null),
    selectPlace: (placeId) => select({ placeId, minZoom: MIN_ZOOM }),
    showPlace: (placeId) => select({ placeId, minZoom: PLACE_ZOOM }),
    clearSelection: () => setSelectedPlaceId(null),
    locateUser,
  };
}
