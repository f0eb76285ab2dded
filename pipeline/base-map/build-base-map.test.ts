import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readBaseMap } from '@/core/catalog/read-base-map';
import { getViewport } from '@/core/map/camera';
import { openTestCatalog } from '@/dev/testing/catalog-fixture';
import { glossary } from '@/dev/testing/pipeline-fixture';
import { createTemporaryDirectory } from '@/dev/testing/temporary-directory';
import { createHanConverter } from '@/pipeline/languages/han-converter';

import { buildBaseMap } from './build-base-map';
import { readSubwayNetwork } from './subway-network';

const converter = createHanConverter(glossary);

function createArea(west, east) {
  const ring = [
    [west, 36],
    [east, 36],
    [east, 37],
    [west, 37],
    [west, 36],
  ];
  return { type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates: [ring] } };
}

const areas = { type: 'FeatureCollection', features: [createArea(127, 127.5), createArea(127.5, 129)] };

const subway = {
  lines: [
    { id: '1', ko: '1호선', en: 'Line 1', colour: '#004A85' },
    { id: '2', ko: '2호선', en: 'Line 2', colour: null },
  ],
  stations: [
    { ko: '서', en: 'West', ja: 'ソ(西)', zh: '西門', lines: ['1'], lat: 36.5, lon: 127.49 },
    { ko: '중앙', en: 'Central', lines: ['1'], lat: 36.501, lon: 127.5 },
    { ko: '동', en: 'East', lines: ['1'], lat: 36.5, lon: 127.51 },
    { ko: '동', en: 'Namesake', lines: ['2'], lat: 36.9, lon: 128.5 },
  ],
  edges: [
    ['서', '중앙'],
    ['중앙', '서'],
    ['중앙', '동'],
    ['서', '동'],
  ].map(([from, to]) => ({ from, to, line: '1' })),
};

function writeGeoFiles(files) {
  const sourceDirectory = createTemporaryDirectory();
  mkdirSync(path.join(sourceDirectory, 'geo'));
  for (const [fileName, content] of Object.entries(files)) {
    writeFileSync(path.join(sourceDirectory, 'geo', fileName), JSON.stringify(content));
  }
  return sourceDirectory;
}

async function listLayers(database, camera) {
  const { shapes } = await readBaseMap(database, getViewport(camera, { width: 390, height: 844 }), 'en');
  return [...new Set(shapes.map(({ layer }) => layer))];
}

it('draws Korea over its neighbours without any source file', async () => {
  const database = openTestCatalog({ baseMap: buildBaseMap(writeGeoFiles({}), converter) });

  expect(await listLayers(database, { lat: 36.5, lng: 127.5, zoom: 6 })).toEqual(['foreign-land', 'land']);
});

it('names the file that is malformed', () => {
  const sourceDirectory = writeGeoFiles({ 'seoul-subway.json': { ...subway, stations: [{ ko: '서' }] } });

  expect(() => buildBaseMap(sourceDirectory, converter)).toThrow(/seoul-subway\.json: stations\.0\.en/);
});

describe('with every source file', () => {
  const sourceDirectory = writeGeoFiles({
    'regions.geojson': areas,
    'districts.geojson': areas,
    'seoul-subway.json': subway,
  });
  const database = openTestCatalog({ baseMap: buildBaseMap(sourceDirectory, converter) });
  const network = readSubwayNetwork(path.join(sourceDirectory, 'geo/seoul-subway.json'), converter);

  it('reads every layer at street zoom, in drawing order', async () => {
    expect(await listLayers(database, { lat: 36.5, lng: 127.5, zoom: 15 })).toEqual([
      'land',
      'district-border',
      'region-border',
      'subway-line',
    ]);
  });

  it('leaves out districts and the subway at country zoom', async () => {
    expect(await listLayers(database, { lat: 36.5, lng: 127.5, zoom: 6 })).toEqual([
      'foreign-land',
      'land',
      'region-border',
    ]);
  });

  it('reads no tile that is out of view', async () => {
    expect(await listLayers(database, { lat: 36.5, lng: 128.3, zoom: 15 })).toEqual(['land']);
  });

  it('traces one track through the stations of a line, without its express and return edges', () => {
    const stationPositions = [
      [127.49, 36.5],
      [127.5, 36.501],
      [127.51, 36.5],
    ];

    expect(network.features[0].geometry.coordinates).toEqual([expect.arrayContaining(stationPositions)]);
  });

  it('cleans station names and writes both Chinese scripts', () => {
    expect(network.stations[0].names).toEqual({
      ko: '서',
      en: 'West',
      ja: 'ソ',
      'zh-Hans': '西门',
      'zh-Hant': '西門',
    });
  });
});
