import type { SqlDatabase } from '@/core/database/sql-database';
import type { Language } from '@/core/i18n/languages';

import { resolvePlaceId } from './place-redirects';
import { listPlacesByIds, type PlaceSummary } from './place-summary';

/** A nested item has no marker, so its `pinnedPlace` is its parent. Any other place pins itself. */
export type MapSelection = Readonly<{ place: PlaceSummary; pinnedPlace: PlaceSummary }>;

/** Returns null when the catalog does not hold `placeId`. */
export async function findMapSelection(
  database: SqlDatabase,
  placeId: string,
  language: Language,
): Promise<MapSelection | null> {
  const currentId = await resolvePlaceId(database, placeId);
  const [place] = await listPlacesByIds(database, [currentId ?? placeId], language);
  if (!place) return null;
  const [parent] = place.parentId ? await listPlacesByIds(database, [place.parentId], language) : [];
  return { place, pinnedPlace: parent ?? place };
}
