import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { z, type ZodType } from 'zod';

import { readJsonFile } from '@/pipeline/input/read-json';

const polygonSchema = z.array(z.array(z.array(z.number())));

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema) }),
]);

/** Reads a GeoJSON file of administrative areas. */
export function readBoundaries<Properties>(
  filePath: string,
  propertiesSchema: ZodType<Properties>,
): FeatureCollection<Polygon | MultiPolygon, Properties> {
  const featureSchema = z.object({
    type: z.literal('Feature'),
    properties: propertiesSchema,
    geometry: geometrySchema,
  });
  return readJsonFile(
    filePath,
    z.object({ type: z.literal('FeatureCollection'), features: z.array(featureSchema) }),
  );
}
