import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/navigation/bottom-dock';
import { ErrorScreen } from '@/components/navigation/status-screen';
import type { PlaceFilter } from '@/core/catalog/place-filter';
import type { Bounds } from '@/core/geo/coordinates';
import type { Size } from '@/core/map/projection';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

import { MapFrame } from './map-frame';
import { useCatalogMap } from '../hooks/use-catalog-map';
import { useMeasuredSize } from '../hooks/use-measured-size';
import { getAreaCamera, readAreaBounds, type MapArea } from '../utils/camera-targets';

function AreaMap({
  filter,
  bounds,
  size,
}: Readonly<{ filter: PlaceFilter; bounds: Bounds; size: Size }>): ReactNode {
  const map = useCatalogMap(filter, getAreaCamera(bounds, size, useBottomInset()));
  return <MapFrame map={map} size={size} />;
}

type CatalogMapProps = Readonly<{ filter: PlaceFilter; initialArea: MapArea }>;

/** A self-contained map of the places that match `filter`. It fills its parent down to the bottom of the screen. */
export function CatalogMap({ filter, initialArea }: CatalogMapProps): ReactNode {
  const [size, handleLayout] = useMeasuredSize();
  const [initialFilter] = useState(filter);
  const {
    data: bounds,
    isError,
    refetch,
  } = useCatalogQuery(
    ['map-area', initialArea, initialFilter],
    (database) => readAreaBounds(database, initialArea, initialFilter),
    { keepsPreviousData: true },
  );

  return (
    <View testID="catalog-map" onLayout={handleLayout} style={styles.map}>
      {isError && <ErrorScreen onRetry={() => void refetch()} />}
      {size && bounds && <AreaMap filter={filter} bounds={bounds} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
