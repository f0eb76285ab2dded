import { existsSync } from 'node:fs';
import path from 'node:path';

import type { CatalogBaseMap } from '@/pipeline/catalog-content';
import type { HanConverter } from '@/pipeline/languages/han-converter';

import { cutTiles } from './cut-tiles';
import { listLandFeatures, readSubdivision } from './land-features';
import { readSubwayNetwork } from './subway-network';

/** Builds the offline map from the `geo/` files of `sourceDirectory`, each of which is optional. */
export function buildBaseMap(sourceDirectory: string, converter: HanConverter): CatalogBaseMap {
  function readGeoFile<Value>(fileName: string, readFile: (filePath: string) => Value): Value | undefined {
    const filePath = path.join(sourceDirectory, 'geo', fileName);
    return existsSync(filePath) ? readFile(filePath) : undefined;
  }

  const regions = readGeoFile('regions.geojson', readSubdivision);
  const districts = readGeoFile('districts.geojson', readSubdivision);
  const subway = readGeoFile('seoul-subway.json', (filePath) => readSubwayNetwork(filePath, converter));
  return {
    shapes: cutTiles([...listLandFeatures(regions, districts), ...(subway?.features ?? [])]),
    stations: subway?.stations ?? [],
  };
}
