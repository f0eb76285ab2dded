import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sql from 'sql-template-tag';

import type { Category } from '@/core/catalog/place-attributes';
import type { SqlDatabase } from '@/core/database/sql-database';
import type { Language } from '@/core/i18n/languages';

/**
 * The part of a catalog that landing pages show. The server reads this file and never opens SQLite, whose
 * Node driver needs a writable directory and leaves its lock behind after a crash.
 */
export const PLACE_INDEX_FILE = 'place-index.json';

export type IndexedTexts = Partial<Record<Language, string>>;

export type IndexedPlace = Readonly<{
  id: string;
  /** The ids that redirect to this place. */
  mergedIds: string[];
  category: Category;
  imageUrl: string | null;
  names: IndexedTexts;
  addresses: IndexedTexts;
}>;

export async function buildPlaceIndex(database: SqlDatabase): Promise<IndexedPlace[]> {
  const rows = await database.listRows<{ placeJson: string }>(sql`
    SELECT json_object(
      'id', id,
      'mergedIds', json(COALESCE(merged_ids, '[]')),
      'category', category,
      'imageUrl', image_url,
      'names', json((SELECT json_group_object(language, name) FROM place_texts
        WHERE place_id = places.id AND name IS NOT NULL)),
      'addresses', json((SELECT json_group_object(language, address) FROM place_texts
        WHERE place_id = places.id AND address IS NOT NULL))
    ) AS placeJson
    FROM places
    LEFT JOIN (
      SELECT place_id, json_group_array(merged_place_id) AS merged_ids FROM place_redirects GROUP BY place_id
    ) AS redirects ON redirects.place_id = places.id`);
  return rows.map((row) => JSON.parse(row.placeJson));
}

export async function readPlaceIndex(releasePath: string): Promise<IndexedPlace[]> {
  return JSON.parse(await readFile(path.join(releasePath, PLACE_INDEX_FILE), 'utf8'));
}

/** Maps every id that a link may hold, merged ids included, to its place. */
export function mapPlacesById(places: readonly IndexedPlace[]): Map<string, IndexedPlace> {
  return new Map(places.flatMap((place) => [place.id, ...place.mergedIds].map((id) => [id, place])));
}
