import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LocationDot } from '@/components/map/offline-map/location-dot';
import { OfflineMap } from '@/components/map/offline-map/offline-map';
import { readBaseMap } from '@/core/catalog/read-base-map';
import { isInKorea } from '@/core/geo/coordinates';
import { getViewport, OVERSCAN_PX } from '@/core/map/camera';
import type { MapRendererProps } from '@/core/map/map-renderer';
import { useLocationState } from '@/services/location/use-location-state';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

/** The only part of the map that renders on a location fix. */
function UserLocation(): ReactNode {
  const fix = useLocationState((state) => state.fix);
  return fix && isInKorea(fix) && <LocationDot coordinates={fix} />;
}

/** The offline map, with its geometry read from the catalog. */
export function CatalogOfflineMap(props: MapRendererProps): ReactNode {
  const viewport = getViewport(useStore(props.cameraStore), props.size, OVERSCAN_PX);
  const { data: baseMap } = useCatalogQuery(
    ['base-map', viewport],
    (database, language) => readBaseMap(database, viewport, language),
    { keepsPreviousData: true },
  );

  return (
    <OfflineMap {...props} baseMap={baseMap}>
      {props.showsUserLocation && <UserLocation />}
    </OfflineMap>
  );
}
