import whichPolygon from 'which-polygon';
import { z } from 'zod';

import { getBoundsAround, type Coordinates } from '@/core/geo/coordinates';
import { readJsonFile } from '@/pipeline/input/read-json';

/** Returns "region district", in Korean, for each district within about `radiusM` of `point`. */
export type DistrictLookup = (point: Coordinates, radiusM: number) => string[];

const polygonSchema = z.array(z.array(z.array(z.number())));

const boundariesSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(
    z.object({
      type: z.literal('Feature'),
      properties: z.object({ sidonm: z.string(), sggnm: z.string() }),
      geometry: z.discriminatedUnion('type', [
        z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
        z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema) }),
      ]),
    }),
  ),
});

export function readDistrictBoundaries(filePath: string): DistrictLookup {
  const polygonIndex = whichPolygon(readJsonFile(filePath, boundariesSchema));
  return (point, radiusM) => {
    const { west, south, east, north } = getBoundsAround(point, radiusM);
    return polygonIndex.bbox([west, south, east, north]).map(({ sidonm, sggnm }) => `${sidonm} ${sggnm}`);
  };
}
