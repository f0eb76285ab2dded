import type { MultiLineString } from 'geojson';
import { mesh } from 'topojson-client';
import { topology as createTopology } from 'topojson-server';
import type { Topology } from 'topojson-specification';
import { z } from 'zod';

import { getDistanceM, type Coordinates } from '@/core/geo/coordinates';
import type { CatalogStation } from '@/pipeline/catalog-content';
import { readJsonFile } from '@/pipeline/input/read-json';
import type { HanConverter } from '@/pipeline/languages/han-converter';

import { createFeature, type BaseMapFeature } from './base-map-feature';
import { smoothLine } from './smooth-line';

const DEFAULT_LINE_COLOR = '#8A8D93';

/** An edge passes a station when stopping there lengthens it by less than this ratio. */
const MAX_DETOUR_RATIO = 1.25;

/** Drops a bracketed second name, as in "カヌン(佳陵)". */
const nameSchema = z.string().transform((name) => name.replace(/\s*[(（].*$/, ''));

const networkSchema = z.object({
  lines: z.array(
    z.object({
      id: z.string(),
      ko: z.string(),
      en: nameSchema,
      colour: z
        .string()
        .regex(/^#[0-9A-Fa-f]{6}$/)
        .nullish()
        .transform((color) => color ?? DEFAULT_LINE_COLOR),
    }),
  ),
  stations: z.array(
    z
      .object({
        ko: z.string(),
        en: nameSchema,
        ja: nameSchema.optional(),
        zh: nameSchema.optional(),
        lines: z.array(z.string()),
        lat: z.number(),
        lon: z.number(),
      })
      .transform(({ lon, ...station }) => ({ ...station, lng: lon })),
  ),
  edges: z.array(z.object({ from: z.string(), to: z.string(), line: z.string() })),
});

type NetworkFile = z.infer<typeof networkSchema>;

type SubwayNetwork = Readonly<{ features: BaseMapFeature[]; stations: CatalogStation[] }>;

/** An express service skips stations, and its edge would be drawn as a second track. */
function skipsStation(from: Coordinates, to: Coordinates, stations: readonly Coordinates[]): boolean {
  const lengthM = getDistanceM(from, to);
  return stations.some((station) => {
    if (station === from || station === to) return false;
    const [firstLegM, secondLegM] = [getDistanceM(from, station), getDistanceM(station, to)];
    return Math.max(firstLegM, secondLegM) < lengthM && firstLegM + secondLegM < lengthM * MAX_DETOUR_RATIO;
  });
}

function traceLine(network: NetworkFile, lineId: string): MultiLineString {
  // Korean names are unique only within one line.
  const stations = network.stations.filter(({ lines }) => lines.includes(lineId));
  const stationsByName = new Map(stations.map((station) => [station.ko, station]));
  const segments = network.edges.flatMap((edge) => {
    const from = stationsByName.get(edge.from);
    const to = stationsByName.get(edge.to);
    if (edge.line !== lineId || !from || !to || skipsStation(from, to, stations)) return [];
    return [[from, to].map(({ lat, lng }) => [lng, lat])];
  });
  const track: MultiLineString = { type: 'MultiLineString', coordinates: segments };
  // The mesh drops the segments of the return direction and joins the rest end to end.
  const { coordinates } = mesh(createTopology({ track }) as Topology);
  return { ...track, coordinates: coordinates.map(smoothLine) };
}

export function readSubwayNetwork(filePath: string, converter: HanConverter): SubwayNetwork {
  const network = readJsonFile(filePath, networkSchema);
  return {
    features: network.lines.map(({ id, colour }) =>
      createFeature('subway-line', traceLine(network, id), colour),
    ),
    stations: network.stations.map(({ ko, en, ja, zh, lines, lat, lng }) => ({
      lat,
      lng,
      names: {
        ko,
        en,
        ja,
        // The `zh` names mix both scripts.
        'zh-Hans': zh && converter.convertToSimplified(zh),
        'zh-Hant': zh && converter.convertNameToTraditional(zh),
      },
      lines: network.lines
        .filter(({ id }) => lines.includes(id))
        .map((line) => ({ names: { ko: line.ko, en: line.en }, color: line.colour })),
    })),
  };
}
