import { getKoreaDate } from '@/core/calendar/korea-date';
import { getVisitIdentity, resolveVisitedPlaceIds } from '@/core/catalog/place-identity';
import { listVisitPoints } from '@/core/catalog/visit-points';
import type { SqlDatabase } from '@/core/database/sql-database';
import type { LocationFix } from '@/core/geo/location-fix';
import {
  EMPTY_DWELL_STATE,
  getDwellState,
  setDwellState,
  type DwellState,
} from '@/core/user-data/dwell-state';
import { insertVisits } from '@/core/user-data/visits';

import { detectVisits, EXIT_RADIUS_M, type Observation } from './detect-visits';
import type { TaskContext } from './task-context';

async function createObservation(catalogDatabase: SqlDatabase, fix: LocationFix): Promise<Observation> {
  const today = getKoreaDate(fix.timestamp);
  return {
    fix,
    points: await listVisitPoints(catalogDatabase, { origin: fix, radiusM: EXIT_RADIUS_M, today }),
  };
}

/** Follows the merges of a content update that was installed during a stay, and drops removed places. */
async function resolveDwellIds(
  catalogDatabase: SqlDatabase,
  state: DwellState,
  observations: readonly Observation[],
): Promise<DwellState> {
  const observedIds = new Set(observations.flatMap(({ points }) => points.map((point) => point.placeId)));
  if (state.dwells.every((dwell) => observedIds.has(dwell.placeId))) return state;

  const currentIds = await resolveVisitedPlaceIds(
    catalogDatabase,
    state.dwells.map((dwell) => dwell.placeId),
  );
  const dwells = state.dwells.flatMap((dwell) => {
    const placeId = currentIds.get(dwell.placeId);
    return placeId === undefined ? [] : { ...dwell, placeId };
  });
  return { ...state, dwells };
}

/**
 * Advances the stored dwell state by `fixes`, which are in time order, and stores the visits that they complete.
 * Returns the number of new visits.
 */
export async function recordVisits(
  { catalogDatabase, transaction, services }: TaskContext,
  fixes: readonly LocationFix[],
): Promise<number> {
  const observations = await Promise.all(fixes.map((fix) => createObservation(catalogDatabase, fix)));
  const storedState = await resolveDwellIds(catalogDatabase, await getDwellState(transaction), observations);
  const wasClockSetBack =
    storedState.lastFixAt > Math.max(services.clock.getNow(), fixes.at(-1)?.timestamp ?? 0);
  const { state, visits } = detectVisits(wasClockSetBack ? EMPTY_DWELL_STATE : storedState, observations);
  await setDwellState(transaction, state);

  let insertedCount = 0;
  for (const visit of visits) {
    const { storedIds } = await getVisitIdentity(catalogDatabase, visit.placeId);
    const currentIds = new Map(storedIds.map((storedId) => [storedId, visit.placeId]));
    insertedCount += await insertVisits(
      transaction,
      [{ ...visit, id: services.createUuid(), source: 'auto' }],
      currentIds,
    );
  }
  return insertedCount;
}
