import sql, { raw, type Sql } from 'sql-template-tag';

import { joinWithAnd, joinWithOr } from '@/core/database/sql-conditions';
import type { QueryVariant } from '@/core/search/query-variants';
import { buildKeyPattern, listPrefixPatterns, type KeyForm } from '@/core/search/search-keys';
import type { SearchTerm } from '@/core/search/split-terms';

/** One or two Latin letters occur inside most names, so they match only at the start of a word. */
const MIN_LATIN_INFIX_LENGTH = 3;

/** Where a name contains a term. In a script without capitals, every character counts as a word. */
type NameConditions = Readonly<
  Record<'wholeName' | 'nameStart' | 'wholeWords' | 'wordStart' | 'anywhere', Sql>
>;

export function getKeyTableName(form: KeyForm): string {
  return `search_keys_${form}`;
}

/** The table that the conditions of `variant` read, under the alias `entry`. */
export function buildEntryTable(variant: QueryVariant): Sql {
  return raw(`${getKeyTableName(variant.phrase.form)} AS entry`);
}

/** Conditions over `keys`, an expression whose value comes from `formatSearchKeys`. */
export function buildKeyConditions({ text, form }: SearchTerm, keys: Sql): NameConditions {
  const matchPattern = (pattern: string): Sql => sql`${keys} GLOB ${`*${pattern}*`}`;
  const prefixPatterns = listPrefixPatterns(text);
  const wordStart = joinWithOr(prefixPatterns.map(matchPattern));
  const allowsInfix = form === 'latin' && text.length >= MIN_LATIN_INFIX_LENGTH;

  return {
    wholeName: matchPattern(`|${buildKeyPattern(text)}|`),
    nameStart: joinWithOr(prefixPatterns.map((pattern) => matchPattern(`|${pattern}`))),
    wholeWords: matchPattern(`${buildKeyPattern(text)}[^a-z]`),
    wordStart,
    anywhere: allowsInfix ? sql`${keys} LIKE ${`%${text.replace(/[%_]/g, '!$&')}%`} ESCAPE '!'` : wordStart,
  };
}

/** Conditions over `entry`. A term in another script than the phrase is looked up in its own table. */
export function buildNameConditions(term: SearchTerm, variant: QueryVariant): NameConditions {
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
