import { round } from 'es-toolkit';

import { isInKorea, type Coordinates } from '@/core/geo/coordinates';

/** About 0.1 m. */
const DECIMAL_COUNT = 6;

function parseDegrees(text: string | undefined = ''): number {
  return round(Number(text.normalize('NFKC').replace(',', '.')), DECIMAL_COUNT);
}

/** Returns `undefined` for a missing value and for a point outside Korea, such as a placeholder. */
export function parseCoordinates(
  latText: string | undefined,
  lngText: string | undefined,
): Coordinates | undefined {
  const coordinates = { lat: parseDegrees(latText), lng: parseDegrees(lngText) };
  return isInKorea(coordinates) ? coordinates : undefined;
}
