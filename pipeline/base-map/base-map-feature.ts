import type { Feature, Geometry } from 'geojson';

import type { BaseMapLayer, BaseMapShape } from '@/core/map/base-map';

export type BaseMapFeature = Feature<Geometry, Pick<BaseMapShape, 'layer' | 'color'>>;

export function createFeature(
  layer: BaseMapLayer,
  geometry: Geometry,
  color: string | null = null,
): BaseMapFeature {
  return { type: 'Feature', geometry, properties: { layer, color } };
}
