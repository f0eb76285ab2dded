import type { PlaceType } from '@/core/catalog/place-attributes';
import type { Coordinates } from '@/core/geo/coordinates';
import { parseCoordinates } from '@/pipeline/fields/parse-coordinates';
import { parseTitle } from '@/pipeline/fields/parse-title';
import { readCsvTable, type CellFormat } from '@/pipeline/input/read-csv-table';
import type { SourceRecord } from '@/pipeline/place-record';

export type Top100Entry = Readonly<{ edition: string; region: string; name: string }>;

export type VisitorRank = Readonly<{
  name: string;
  kind: string;
  /** Among non-local visitors to the district; 1 is the most visited. */
  rank: number;
  coordinates?: Coordinates;
}>;

const INTEGER_FORMAT: CellFormat = { pattern: /^\d+$/, description: 'digits only' };
const RANK_FORMAT: CellFormat = { pattern: /^\d+(?:\.0+)?$/, description: 'a whole number' };

/** The edition that sorts last is the current one, so any other text would replace it. */
const EDITION_FORMAT: CellFormat = { pattern: /^\d{4}(?!\d)/, description: 'years such as 2025-2026' };

const MAX_MARKET_RANK = 20;
const MAX_TEMPLE_RANK = 10;
const MARKET_NAME_PATTERN = /(?<!도매|가축|청과|농산물|자동차|매매)(?:시장|장터|[5오]일장)$/;

/** Returns the UNESCO id of each listed `ccbaCpno`. */
export function readWorldHeritageIds(filePath: string): [string, number][] {
  return readCsvTable(filePath, ['unesco_id', 'ccbaCpno'], {
    unesco_id: INTEGER_FORMAT,
    ccbaCpno: INTEGER_FORMAT,
  }).map((row) => [row.ccbaCpno, Number(row.unesco_id)]);
}

export function readTop100Entries(filePath: string): Top100Entry[] {
  return readCsvTable(filePath, ['edition', 'region', 'name'], { edition: EDITION_FORMAT });
}

export function readVisitorRanks(filePath: string): VisitorRank[] {
  return readCsvTable(filePath, ['name', 'type', 'rank_in_district', 'latitude', 'longitude'], {
    rank_in_district: RANK_FORMAT,
  })
    .map((row) => ({
      name: parseTitle(row.name).name,
      kind: row.type,
      rank: Number(row.rank_in_district),
      coordinates: parseCoordinates(row.latitude, row.longitude),
    }))
    .filter(({ rank }) => rank >= 1);
}

function findMissingSightType({ kind, name, rank }: VisitorRank): PlaceType | undefined {
  if (kind === '시장' && rank <= MAX_MARKET_RANK && MARKET_NAME_PATTERN.test(name)) return 'market';
  return kind === '종교성지' && rank <= MAX_TEMPLE_RANK && /^..사$/.test(name) ? 'temple' : undefined;
}

/** The place files lack nearly all markets and a few great temples, so the most visited come from the ranking. */
export function listRankedRecords(visitorRanks: readonly VisitorRank[]): SourceRecord[] {
  return visitorRanks.flatMap((visitorRank): SourceRecord[] => {
    const { name, coordinates } = visitorRank;
    const typeHint = findMissingSightType(visitorRank);
    return typeHint ? [{ source: 'datalab', name, qualifiers: [], address: '', coordinates, typeHint }] : [];
  });
}
