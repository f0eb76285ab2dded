import sql, { raw, type Sql } from 'sql-template-tag';

import { joinWithAnd, joinWithOr } from '@/core/database/sql-conditions';
import type { SqlDatabase } from '@/core/database/sql-database';
import type { Language } from '@/core/i18n/languages';
import { createPhoneticVariant, type QueryVariant } from '@/core/search/query-variants';
import type { SearchTerm } from '@/core/search/split-terms';

import { buildKeyConditions } from './search/key-conditions';
import { buildLabelCondition } from './search/match-conditions';
import { parseQuery } from './search/parse-query';

function buildKeyColumn({ form }: SearchTerm): Sql {
  return raw(`keys_${form}`);
}

async function listMatchingIds(database: SqlDatabase, { phrase, terms }: QueryVariant): Promise<string[]> {
  const { anywhere, wholeName, nameStart } = buildKeyConditions(phrase, buildKeyColumn(phrase));
  const termConditions = terms.map((term) =>
    joinWithOr([buildLabelCondition(term), buildKeyConditions(term, buildKeyColumn(term)).anywhere]),
  );
  const rows = await database.listRows<{ id: string }>(sql`
    SELECT id FROM search_areas AS entry
    WHERE ${anywhere} OR ${joinWithAnd(termConditions)}
    ORDER BY ${wholeName} DESC, ${nameStart} DESC, district IS NULL DESC, total_importance DESC, id`);
  return rows.map(({ id }) => id);
}

/** Returns the ids of the areas that match `query`, best first. A region's name also finds its districts. */
export async function searchAreaIds(
  database: SqlDatabase,
  query: string,
  language: Language,
): Promise<string[]> {
  const literalVariant = await parseQuery(database, query, language);
  if (!literalVariant) return [];

  const areaIds = await listMatchingIds(database, literalVariant);
  const phoneticVariant = createPhoneticVariant(literalVariant);
  return areaIds.length === 0 && phoneticVariant ? listMatchingIds(database, phoneticVariant) : areaIds;
}
