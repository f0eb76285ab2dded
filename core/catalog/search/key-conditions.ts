import sql, { type Sql } from 'sql-template-tag';

import { joinWithAnd, joinWithOr } from '@/core/database/sql-conditions';
import { buildKeyPattern, listPrefixPatterns, listTypoPatterns } from '@/core/search/key-patterns';
import type { SearchTerm } from '@/core/search/split-terms';

/** One or two Latin letters occur inside most names, so they match only at the start of a word. */
const MIN_LATIN_INFIX_LENGTH = 3;

/** Where a name contains a term. In a script without capitals, every character counts as a word. */
export type KeyConditions = Readonly<{
  wholeName: Sql;
  /** False for an alias. */
  nameStart: Sql;
  wholeWords: Sql;
  wordStart: Sql;
  anywhere: Sql;
}>;

function matchPatterns(keys: Sql, patterns: readonly string[]): Sql {
  return joinWithOr(patterns.map((pattern) => sql`${keys} GLOB ${`*${pattern}*`}`));
}

function matchSubstring(keys: Sql, text: string): Sql {
  return sql`${keys} LIKE ${`%${text.replace(/[%_]/g, '!$&')}%`} ESCAPE '!'`;
}

/** Where a term has several patterns, one cheaper test that they all imply rejects most rows first. */
function matchAnywhere(keys: Sql, { text, form, allowsTypo }: SearchTerm): Sql {
  if (allowsTypo) {
    const middleIndex = Math.floor(text.length / 2);
    const halves = [text.slice(0, middleIndex), text.slice(middleIndex)];
    const containsHalf = joinWithOr(halves.map((half) => matchSubstring(keys, half)));
    return joinWithAnd([containsHalf, matchPatterns(keys, listTypoPatterns(text))]);
  }
  if (form === 'latin' && text.length >= MIN_LATIN_INFIX_LENGTH) return matchSubstring(keys, text);

  const startsWord = matchPatterns(keys, listPrefixPatterns(text));
  if (!/^[가-힣]{2,}$/.test(text)) return startsWord;
  return joinWithAnd([matchSubstring(keys, text.slice(0, -1)), startsWord]);
}

/** Conditions over `keys`, an expression whose value comes from `joinKeys`. */
export function buildKeyConditions(term: SearchTerm, keys: Sql): KeyConditions {
  const pattern = buildKeyPattern(term.text);
  const prefixPatterns = listPrefixPatterns(term.text);
  const nameStartPatterns = prefixPatterns.map((prefixPattern) => `|${prefixPattern}*~`);
  return {
    wholeName: matchPatterns(keys, [`|${pattern}|`]),
    nameStart: matchPatterns(keys, nameStartPatterns),
    wholeWords: matchPatterns(keys, [`${pattern}[^a-z]`]),
    wordStart: matchPatterns(keys, prefixPatterns),
    anywhere: matchAnywhere(keys, term),
  };
}
