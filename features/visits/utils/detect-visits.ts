import { getKoreaDate, getKoreaDayStart, HOUR_MS, MINUTE_MS } from '@/core/calendar/korea-date';
import type { VisitPoint } from '@/core/catalog/visit-points';
import { getDistanceM } from '@/core/geo/coordinates';
import type { LocationFix } from '@/core/geo/location-fix';
import type { Dwell, DwellState } from '@/core/user-data/dwell-state';
import type { Visit } from '@/core/user-data/visits';

const VISIT_RADIUS_M = 100;
const MIN_DWELL_MS = 10 * MINUTE_MS;

/** A silent gap counts as time at a place when the next fix is within this distance of it. */
export const EXIT_RADIUS_M = 200;

/** Longer than the interval between background fixes. */
const MIN_SILENT_GAP_MS = 3 * MINUTE_MS;
const MAX_SILENT_GAP_MS = HOUR_MS;

/** A fix outside the radius is a stray only when the fixes before and after it are at most this far apart. */
const MAX_STRAY_GAP_MS = 10 * MINUTE_MS;

/** A fix with at least every point within `EXIT_RADIUS_M` of it. */
export type Observation = Readonly<{ fix: LocationFix; points: readonly VisitPoint[] }>;

type DetectedVisit = Pick<Visit, 'placeId' | 'visitedAt'>;

/** Maps each place id to the distance of its nearest point. */
function measureDistances({ fix, points }: Observation): Map<string, number> {
  const distancesM = new Map<string, number>();
  for (const point of points) {
    distancesM.set(
      point.placeId,
      Math.min(getDistanceM(fix, point), distancesM.get(point.placeId) ?? Infinity),
    );
  }
  return distancesM;
}

/** Applies a fix at `distanceM` from the place of `dwell`. Returns null when the stay has ended. */
function continueDwell(dwell: Dwell, distanceM: number, timestamp: number): Dwell | null {
  const gapMs = timestamp - dwell.confirmedAt;
  if (gapMs >= MAX_SILENT_GAP_MS) return null;

  if (distanceM <= VISIT_RADIUS_M) {
    const hasLeft = dwell.strayFixAt !== null && gapMs > MAX_STRAY_GAP_MS;
    return hasLeft ? null : { ...dwell, confirmedAt: timestamp, strayFixAt: null };
  }

  // A second fix outside ends the stay, unless it is the same fix delivered twice.
  if (dwell.strayFixAt !== null) return dwell.strayFixAt === timestamp ? dwell : null;

  const isGapCounted = gapMs >= MIN_SILENT_GAP_MS && distanceM <= EXIT_RADIUS_M;
  return { ...dwell, confirmedAt: isGapCounted ? timestamp : dwell.confirmedAt, strayFixAt: timestamp };
}

/** Each place has its own dwell, so a fix that is nearer to a neighbouring place resets nothing. */
function updateDwells(dwells: readonly Dwell[], observation: Observation): Dwell[] {
  const { timestamp } = observation.fix;
  const distancesM = measureDistances(observation);
  const nextDwells = dwells.flatMap(
    (dwell) => continueDwell(dwell, distancesM.get(dwell.placeId) ?? Infinity, timestamp) ?? [],
  );

  for (const [placeId, distanceM] of distancesM) {
    if (distanceM > VISIT_RADIUS_M || nextDwells.some((dwell) => dwell.placeId === placeId)) continue;
    nextDwells.push({
      placeId,
      enteredAt: timestamp,
      confirmedAt: timestamp,
      strayFixAt: null,
      recordedDate: null,
    });
  }
  return nextDwells;
}

/** A stay that has produced a visit needs another `MIN_DWELL_MS` after Korean midnight for the next one. */
function isVisitDue({ enteredAt, confirmedAt, recordedDate }: Dwell): boolean {
  if (recordedDate === null) return confirmedAt - enteredAt >= MIN_DWELL_MS;
  const date = getKoreaDate(confirmedAt);
  return date !== recordedDate && confirmedAt - getKoreaDayStart(date) >= MIN_DWELL_MS;
}

/** Applies `observations`, which are in time order. One that is older than `state.lastFixAt` is ignored. */
export function detectVisits(
  state: DwellState,
  observations: readonly Observation[],
): { state: DwellState; visits: DetectedVisit[] } {
  let { lastFixAt, dwells } = state;
  const visits: DetectedVisit[] = [];

  for (const observation of observations) {
    if (observation.fix.timestamp < lastFixAt) continue;
    lastFixAt = observation.fix.timestamp;
    dwells = updateDwells(dwells, observation).map((dwell) => {
      if (!isVisitDue(dwell)) return dwell;
      visits.push({ placeId: dwell.placeId, visitedAt: dwell.confirmedAt });
      return { ...dwell, recordedDate: getKoreaDate(dwell.confirmedAt) };
    });
  }
  return { state: { lastFixAt, dwells }, visits };
}
