import type { MapStyleElement } from 'react-native-maps';

import { MAP_COLORS, type MapColors } from '@/core/theme/map-colors';

function createMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    { featureType: 'landscape', elementType: 'geometry.fill', stylers: [{ color: colors.land }] },
    { featureType: 'poi', elementType: 'geometry.fill', stylers: [{ color: colors.land }] },
    { featureType: 'poi.park', elementType: 'geometry.fill', stylers: [{ color: colors.park }] },
    { featureType: 'water', elementType: 'geometry.fill', stylers: [{ color: colors.water }] },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: colors.road }] },
    { featureType: 'transit', elementType: 'geometry.fill', stylers: [{ color: colors.districtBorder }] },
    { elementType: 'geometry.stroke', stylers: [{ color: colors.districtBorder }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.secondaryLabel }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    // Google's own points of interest would compete with the pins.
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  ];
}

/** Gives Google's map the colours of the offline map. */
export const GOOGLE_MAP_STYLES = {
  light: createMapStyle(MAP_COLORS.light),
  dark: createMapStyle(MAP_COLORS.dark),
};
