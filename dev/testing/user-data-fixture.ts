import { openNodeDatabase } from '@/core/database/node-sql-database';
import { insertFavorites, listFavorites, type Favorite } from '@/core/user-data/favorites';
import { createUserDatabase, type UserDatabase } from '@/core/user-data/user-database';
import { insertVisits, listVisits, type Visit } from '@/core/user-data/visits';

type UserData = { favorites: Favorite[]; visits: Visit[] };

/** Noon in Korea on 2027-01-07, the day before the test device's today. */
const DEFAULT_TIMESTAMP = Date.parse('2027-01-07T03:00:00Z');

export function createFavorite(placeId: string, createdAt = DEFAULT_TIMESTAMP): Favorite {
  return { placeId, createdAt };
}

export function createVisit(placeId: string, overrides: Partial<Visit> = {}): Visit {
  return { id: `visit-${placeId}`, placeId, visitedAt: DEFAULT_TIMESTAMP, source: 'manual', ...overrides };
}

export function createTestUserDatabase(): UserDatabase {
  return createUserDatabase(async () => openNodeDatabase(':memory:'));
}

/** Stores rows and reloads the open screens. With a mounted app, call it inside `act`. */
export async function storeUserData(
  userDatabase: UserDatabase,
  { favorites = [], visits = [] }: Partial<UserData>,
): Promise<void> {
  await userDatabase.write(async (database) => {
    await insertFavorites(database, favorites);
    await insertVisits(database, visits);
  });
  userDatabase.notifyChange();
}

export function readUserData(userDatabase: UserDatabase): Promise<UserData> {
  return userDatabase.read(async (database) => ({
    favorites: await listFavorites(database),
    visits: await listVisits(database),
  }));
}
