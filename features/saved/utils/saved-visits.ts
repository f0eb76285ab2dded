import { getKoreaDate, type IsoDate } from '@/core/calendar/korea-date';
import { getVisitIdentity, resolveVisitedPlaceIds } from '@/core/catalog/place-identity';
import { insertVisit, listPlaceVisits, listVisits, type Visit } from '@/core/user-data/visits';
import type { Runtime } from '@/services/runtime/runtime';

import type { SavedEntries, SavedEntry } from './saved-entries';

export type VisitEntry = SavedEntry & Readonly<{ visit: Visit }>;

export function hasVisitOnDate(visits: readonly Visit[], date: IsoDate): boolean {
  return visits.some((visit) => getKoreaDate(visit.visitedAt) === date);
}

export async function loadVisitEntries({
  catalog,
  userDatabase,
}: Runtime): Promise<SavedEntries<VisitEntry>> {
  const visits = await userDatabase.read(listVisits);
  const storedIds = visits.map((visit) => visit.placeId);
  const resolvedIds = await catalog.read((database) => resolveVisitedPlaceIds(database, storedIds));
  const entries = visits.flatMap((visit) => {
    const placeId = resolvedIds.get(visit.placeId);
    return placeId === undefined ? [] : { key: visit.id, placeId, visit };
  });
  return { entries, hiddenCount: visits.length - entries.length };
}

export async function loadPlaceVisits({ catalog, userDatabase }: Runtime, placeId: string): Promise<Visit[]> {
  const { storedIds } = await catalog.read((database) => getVisitIdentity(database, placeId));
  return userDatabase.read((database) => listPlaceVisits(database, storedIds));
}

/** Records a manual visit, unless the place already has a visit today. */
export async function markPlaceVisited(
  { catalog, userDatabase, services }: Runtime,
  placeId: string,
): Promise<void> {
  const { currentId, storedIds } = await catalog.read((database) => getVisitIdentity(database, placeId));
  const visitedAt = services.clock.getNow();
  await userDatabase.write(async (database) => {
    if (hasVisitOnDate(await listPlaceVisits(database, storedIds), getKoreaDate(visitedAt))) return;
    await insertVisit(database, {
      id: services.createUuid(),
      placeId: currentId,
      visitedAt,
      source: 'manual',
    });
  });
  userDatabase.notifyChange();
}
