import sql from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';
import { getBoundsAround, getDistanceM, type Bounds, type Coordinates } from '@/core/geo/coordinates';
import type { Language } from '@/core/i18n/languages';

import { buildBoundsCondition } from './bounds-condition';

/** About 15 minutes on foot, measured in a straight line. */
const MAX_WALKING_DISTANCE_M = 1000;

export type SubwayNames = Readonly<Record<'ko' | 'en', string> & Partial<Record<Language, string>>>;

export type SubwayLineRecord = Readonly<{ names: SubwayNames; color: string }>;

export type SubwayStation = Coordinates &
  Readonly<{
    id: number;
    name: string;
    koreanName: string;
    lines: readonly Readonly<{ name: string; color: string }>[];
  }>;

export type NearestStation = SubwayStation & Readonly<{ distanceM: number }>;

type StationRow = Coordinates & { id: number; namesJson: string; linesJson: string };

/** Lists the stations in `bounds`, those with the most lines first. */
export async function listStations(
  database: SqlDatabase,
  bounds: Bounds,
  language: Language,
): Promise<SubwayStation[]> {
  const rows = await database.listRows<StationRow>(sql`
    SELECT id, lat, lng, names AS namesJson, lines AS linesJson
    FROM subway_stations WHERE ${buildBoundsCondition(bounds)}
    ORDER BY json_array_length(lines) DESC, id`);

  return rows.map(({ namesJson, linesJson, ...row }) => {
    const names: SubwayNames = JSON.parse(namesJson);
    const lines: SubwayLineRecord[] = JSON.parse(linesJson);
    return {
      ...row,
      name: names[language] ?? names.en,
      koreanName: names.ko,
      lines: lines.map((line) => ({ name: line.names[language] ?? line.names.en, color: line.color })),
    };
  });
}

/** Returns null when no station is within walking distance of `coordinates`. */
export async function findNearestStation(
  database: SqlDatabase,
  coordinates: Coordinates,
  language: Language,
): Promise<NearestStation | null> {
  const stations = await listStations(
    database,
    getBoundsAround(coordinates, MAX_WALKING_DISTANCE_M),
    language,
  );
  const [nearestStation] = stations
    .map((station) => ({ ...station, distanceM: getDistanceM(coordinates, station) }))
    .filter(({ distanceM }) => distanceM <= MAX_WALKING_DISTANCE_M)
    .sort((a, b) => a.distanceM - b.distanceM);
  return nearestStation ?? null;
}
