import sql, { type Sql } from 'sql-template-tag';

import { buildFilterCondition, type PlaceFilter } from '@/core/catalog/place-filter';
import type { SqlDatabase } from '@/core/database/sql-database';
import {
  createPhoneticVariant,
  createTypoVariant,
  createUntypedVariant,
  type QueryVariant,
} from '@/core/search/query-variants';

import { buildEntryTable, buildExactCondition, buildMatchCondition } from './match-conditions';

/** Ranking takes time for each match, so a query with more matches ranks only the best known. */
const MAX_MATCH_COUNT = 2000;
const MAX_SHORT_QUERY_MATCH_COUNT = 200;

/** A query with this many literal matches is taken to be spelled as the catalog spells it. */
const CONCLUSIVE_MATCH_COUNT = 20;

type MatchGroup = Readonly<{ variant: QueryVariant; placeNumbers: number[] }>;

/** No place is in two groups. `isTruncated` is true when the scan stopped at the match limit. */
type Matches = Readonly<{ groups: MatchGroup[]; isTruncated: boolean }>;

function getMatchLimit({ phrase }: QueryVariant): number {
  const isShort = /^(.|[a-z]{2,3}|[\u1100-\u1112]{2})$/.test(phrase.text);
  return isShort ? MAX_SHORT_QUERY_MATCH_COUNT : MAX_MATCH_COUNT;
}

/** Finds the places that match `literalVariant`, and tries looser variants while there are few. */
export async function findMatches(
  database: SqlDatabase,
  literalVariant: QueryVariant,
  filter: PlaceFilter,
): Promise<Matches> {
  const matchLimit = getMatchLimit(literalVariant);
  const matchedNumbers = new Set<number>();
  const groups: MatchGroup[] = [];

  async function addMatches(
    variant: QueryVariant,
    condition: Sql = buildMatchCondition(variant),
  ): Promise<void> {
    // SQLite omits the LEFT JOIN when the filter reads no column. One JSON value crosses to JavaScript
    // faster than a row for each match.
    const [row] = await database.listRows<{ numbersJson: string }>(sql`
      SELECT json_group_array(place_number) AS numbersJson FROM (
        SELECT place_number FROM ${buildEntryTable(variant)} LEFT JOIN places USING (place_number)
        WHERE ${condition} AND ${buildFilterCondition(filter)}
        ORDER BY place_number LIMIT ${matchLimit}
      )`);
    const numbers: number[] = JSON.parse(row?.numbersJson ?? '[]');
    groups.push({ variant, placeNumbers: numbers.filter((number) => !matchedNumbers.has(number)) });
    for (const number of numbers) matchedNumbers.add(number);
  }

  await addMatches(literalVariant);
  if (matchedNumbers.size === matchLimit)
    await addMatches(literalVariant, buildExactCondition(literalVariant));

  const phoneticVariant = createPhoneticVariant(literalVariant);
  if (phoneticVariant && matchedNumbers.size < CONCLUSIVE_MATCH_COUNT) await addMatches(phoneticVariant);

  for (const variant of [createUntypedVariant(literalVariant), createTypoVariant(literalVariant)]) {
    if (variant && matchedNumbers.size === 0) await addMatches(variant);
  }

  return { groups, isTruncated: matchedNumbers.size >= matchLimit };
}
