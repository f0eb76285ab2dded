import sql, { raw, type Sql } from 'sql-template-tag';

import { joinWithAnd, joinWithOr } from '@/core/database/sql-conditions';
import type { QueryVariant } from '@/core/search/query-variants';
import type { KeyForm } from '@/core/search/search-keys';
import type { SearchTerm } from '@/core/search/split-terms';

import { buildKeyConditions, type KeyConditions } from './key-conditions';

export function getKeyTableName(form: KeyForm): string {
  return `search_keys_${form}`;
}

/** The table that the conditions of `variant` read, under the alias `entry`. */
export function buildEntryTable(variant: QueryVariant): Sql {
  return raw(`${getKeyTableName(variant.phrase.form)} AS entry`);
}

/** Conditions over `entry`. A term in another script than the phrase is looked up in its own table. */
export function buildNameConditions(term: SearchTerm, variant: QueryVariant): KeyConditions {
  return buildKeyConditions(
    term,
    term.form === variant.phrase.form
      ? sql`entry.keys`
      : sql`(SELECT keys FROM ${raw(getKeyTableName(term.form))} WHERE place_number = entry.place_number)`,
  );
}

/** True when `entry` has a region, district or place type that `term` names. */
export function buildLabelCondition({ labels }: SearchTerm): Sql {
  return joinWithOr(
    labels.map(({ attribute, labelNumber }) => sql`entry.${raw(attribute)} = ${labelNumber}`),
  );
}

export function buildMatchCondition(variant: QueryVariant): Sql {
  const { phrase, terms } = variant;
  // SQLite stops at the first term that fails, and a term without labels rejects the most rows.
  const termsCondition = joinWithAnd(
    [...terms]
      .sort((a, b) => a.labels.length - b.labels.length)
      .map((term) => joinWithOr([buildLabelCondition(term), buildNameConditions(term, variant).anywhere])),
  );
  if (terms.every(({ text }) => text === phrase.text)) return termsCondition;
  return joinWithOr([buildNameConditions(phrase, variant).anywhere, termsCondition]);
}

/** Matches a whole name, reading only the places that have a name as short as the query. */
export function buildExactCondition(variant: QueryVariant): Sql {
  const { phrase } = variant;
  return sql`${buildNameConditions(phrase, variant).wholeName} AND place_number IN (
    SELECT place_number FROM ${buildEntryTable(variant)} WHERE min_key_length <= ${phrase.text.length})`;
}
