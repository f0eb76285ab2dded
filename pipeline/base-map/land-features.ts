import { readFileSync } from 'node:fs';

import type { MultiLineString, MultiPolygon, Polygon } from 'geojson';
import { merge, mesh } from 'topojson-client';
import { topology as createTopology } from 'topojson-server';
import type * as TopoJSON from 'topojson-specification';
import { z } from 'zod';

import { readBoundaries } from '@/pipeline/sources/read-boundaries';

import { createFeature, type BaseMapFeature } from './base-map-feature';

/** The outline of a set of adjacent areas, and the borders between them. */
type Subdivision = Readonly<{ outline: MultiPolygon; borders: MultiLineString }>;

type AreaCollection = {
  type: 'GeometryCollection';
  geometries: (TopoJSON.Polygon | TopoJSON.MultiPolygon)[];
};

/** ISO 3166-1 numeric codes. */
const SOUTH_KOREA_ID = '410';
const NEIGHBOR_IDS = { northKorea: '408', japan: '392', china: '156' };

/** Lies inland under the inter-Korean border, where the two data sets leave gaps that would show as water. */
const BORDER_UNDERLAY: Polygon = {
  type: 'Polygon',
  coordinates: [
    [
      [126.67, 37.85],
      [126.6, 38.4],
      [128.2, 38.66],
      [128.35, 38.6],
      [128.35, 38.1],
      [126.67, 37.85],
    ],
  ],
};

export function readSubdivision(filePath: string): Subdivision {
  const topology = createTopology({ areas: readBoundaries(filePath, z.object({})) }) as TopoJSON.Topology;
  const areas = topology.objects.areas as AreaCollection;
  return {
    outline: merge(topology, areas.geometries),
    borders: mesh(topology, areas, (area, adjacentArea) => area !== adjacentArea),
  };
}

function mergeCountries(atlas: TopoJSON.Topology, countryIds: readonly string[]): MultiPolygon {
  const { geometries } = atlas.objects.countries as AreaCollection;
  return merge(
    atlas,
    geometries.filter(({ id }) => countryIds.includes(String(id))),
  );
}

/** Korea's coast comes from the most detailed data at hand: `districts`, `regions`, then `world-atlas`. */
export function listLandFeatures(regions?: Subdivision, districts?: Subdivision): BaseMapFeature[] {
  const atlas = JSON.parse(readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'));
  const features = [
    createFeature('foreign-land', mergeCountries(atlas, Object.values(NEIGHBOR_IDS))),
    createFeature('foreign-land', BORDER_UNDERLAY),
    createFeature('land', (districts ?? regions)?.outline ?? mergeCountries(atlas, [SOUTH_KOREA_ID])),
  ];
  if (districts) features.push(createFeature('district-border', districts.borders));
  if (regions) features.push(createFeature('region-border', regions.borders));
  return features;
}
