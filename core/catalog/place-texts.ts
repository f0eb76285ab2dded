import sql, { join } from 'sql-template-tag';

import type { SqlDatabase } from '@/core/database/sql-database';
import { listFallbackLanguages, type Language, type TextWithLanguage } from '@/core/i18n/languages';

import type { PlaceSummary } from './place-summary';

/** Each text falls back on its own: the interface language, then English, then Korean. */
export type PlaceWithTexts = PlaceSummary &
  Readonly<{
    nameLanguage: Language;
    address: TextWithLanguage | null;
    description: TextWithLanguage | null;
    /** A publisher's longer text, for a place whose `description` is editorial. */
    publisherDescription: TextWithLanguage | null;
    koreanName: string | null;
    koreanAddress: string | null;
  }>;

type TextField = 'name' | 'address' | 'description' | 'publisherDescription';
type TextRow = Record<TextField, string | null> & { language: Language };

export async function attachPlaceTexts(
  database: SqlDatabase,
  place: PlaceSummary,
  language: Language,
): Promise<PlaceWithTexts> {
  const languages = listFallbackLanguages(language);
  const rows = await database.listRows<TextRow>(sql`
    SELECT language, name, address, description, publisher_description AS publisherDescription
    FROM place_texts WHERE place_id = ${place.id} AND language IN (${join(languages)})`);
  const rowsByLanguage = new Map(rows.map((row) => [row.language, row]));

  function selectText(field: TextField): TextWithLanguage | null {
    for (const candidate of languages) {
      const text = rowsByLanguage.get(candidate)?.[field];
      if (text) return { text, language: candidate };
    }
    return null;
  }

  return {
    ...place,
    nameLanguage: selectText('name')?.language ?? language,
    address: selectText('address'),
    description: selectText('description'),
    publisherDescription: selectText('publisherDescription'),
    koreanName: rowsByLanguage.get('ko')?.name ?? null,
    koreanAddress: rowsByLanguage.get('ko')?.address ?? null,
  };
}
