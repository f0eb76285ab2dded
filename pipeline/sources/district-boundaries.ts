import whichPolygon from 'which-polygon';
import { z } from 'zod';

import { getBoundsAround, type Coordinates } from '@/core/geo/coordinates';

import { readBoundaries } from './read-boundaries';

/** Returns "region district", in Korean, for each district within about `radiusM` of `point`. */
export type DistrictLookup = (point: Coordinates, radiusM: number) => string[];

const districtSchema = z.object({ sidonm: z.string(), sggnm: z.string() });

export function readDistrictBoundaries(filePath: string): DistrictLookup {
  const polygonIndex = whichPolygon(readBoundaries(filePath, districtSchema));
  return (point, radiusM) => {
    const { west, south, east, north } = getBoundsAround(point, radiusM);
    return polygonIndex.bbox([west, south, east, north]).map(({ sidonm, sggnm }) => `${sidonm} ${sggnm}`);
  };
}
