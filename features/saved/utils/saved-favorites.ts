import { getFavoriteIdentity } from '@/core/catalog/place-identity';
import { resolvePlaceIds } from '@/core/catalog/place-redirects';
import {
  deleteFavorites,
  hasFavorite,
  insertFavorites,
  listFavorites,
  type Favorite,
} from '@/core/user-data/favorites';
import type { Runtime } from '@/services/runtime/runtime';

import type { SavedEntries, SavedEntry } from './saved-entries';

/** Returns one entry per saved place, also when several stored ids were merged into it. */
export async function loadFavoriteEntries({
  catalog,
  userDatabase,
}: Runtime): Promise<SavedEntries<SavedEntry>> {
  const storedIds = (await userDatabase.read(listFavorites)).map((favorite) => favorite.placeId);
  const resolvedIds = await catalog.read((database) => resolvePlaceIds(database, storedIds));
  const placeIds = new Set(storedIds.flatMap((storedId) => resolvedIds.get(storedId) ?? []));
  return {
    entries: [...placeIds].map((placeId) => ({ key: placeId, placeId })),
    hiddenCount: storedIds.length - resolvedIds.size,
  };
}

export async function isFavoritePlace({ catalog, userDatabase }: Runtime, placeId: string): Promise<boolean> {
  const { storedIds } = await catalog.read((database) => getFavoriteIdentity(database, placeId));
  return userDatabase.read((database) => hasFavorite(database, storedIds));
}

export async function toggleFavoritePlace(
  { catalog, userDatabase, services }: Runtime,
  placeId: string,
): Promise<void> {
  const { currentId, storedIds } = await catalog.read((database) => getFavoriteIdentity(database, placeId));
  await userDatabase.write(async (database) => {
    const deletedRows = await deleteFavorites(database, storedIds);
    if (deletedRows.length === 0) {
      await insertFavorites(database, [{ placeId: currentId, createdAt: services.clock.getNow() }]);
    }
  });
  userDatabase.notifyChange();
}

/** Returns the deleted rows. */
export async function removeFavoritePlace(
  { catalog, userDatabase }: Runtime,
  placeId: string,
): Promise<Favorite[]> {
  const { storedIds } = await catalog.read((database) => getFavoriteIdentity(database, placeId));
  const deletedRows = await userDatabase.write((database) => deleteFavorites(database, storedIds));
  userDatabase.notifyChange();
  return deletedRows;
}
