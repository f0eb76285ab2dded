import sql, { join } from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';
import type { Language } from '@/core/i18n/languages';
import { foldRomanization } from '@/core/search/fold-romanization';
import { foldHanVariants, listHanCharacters } from '@/core/search/han-variants';
import { createLiteralVariant, type QueryVariant } from '@/core/search/query-variants';
import type { SearchLabel } from '@/core/search/split-terms';
import { splitWords } from '@/core/search/split-words';

export const MAX_QUERY_LENGTH = 200;

async function normalizeQuery(database: SqlDatabase, query: string): Promise<string[]> {
  const words = splitWords(query);
  const hanCharacters = listHanCharacters(words.join(''));
  if (hanCharacters.length === 0) return words;

  const rows = await database.listRows<{ variant: string; standard: string }>(
    sql`SELECT variant, standard FROM search_han_variants WHERE variant IN (${join(hanCharacters)})`,
  );
  return foldHanVariants(words, new Map(rows.map(({ variant, standard }) => [variant, standard])));
}

/** Interprets `query` with the catalog's labels and Han variants. Returns null when it holds no word. */
export async function parseQuery(
  database: SqlDatabase,
  query: string,
  language: Language,
): Promise<QueryVariant | null> {
  if (query.length > MAX_QUERY_LENGTH)
    throw new RangeError(`query has ${query.length} characters; the maximum is ${MAX_QUERY_LENGTH}`);

  const words = await normalizeQuery(database, query);
  if (words.length === 0) return null;

  const labels = await database.listRows<SearchLabel>(sql`
    SELECT text, phonetic_text AS phoneticText, attribute, label_number AS labelNumber
    FROM search_labels
    WHERE (language IS NULL OR language = ${language})
      AND (instr(${words.join('')}, text) OR instr(${foldRomanization(words).join('')}, phonetic_text))`);
  return createLiteralVariant(words, labels);
}
