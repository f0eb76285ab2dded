import { DAY_MS, MINUTE_MS } from '@/core/calendar/korea-date';
import type { AlertCandidate } from '@/core/catalog/alert-candidates';
import { getDistanceM, type Coordinates } from '@/core/geo/coordinates';
import type { AlertLogEntry } from '@/core/user-data/alert-log';
import type { PlaceMarks } from '@/core/user-data/place-marks';

const SAME_PLACE_INTERVAL_MS = DAY_MS;

type AlertContext = PlaceMarks &
  Readonly<{ origin: Coordinates; radiusM: number; now: number; alertLog: readonly AlertLogEntry[] }>;

export type AlertPlace = AlertCandidate &
  Readonly<{ distanceM: number; isSaved: boolean; isVisited: boolean }>;

/** Whether no alert was sent within the last `frequencyMin`. */
export function isAlertDue(alertLog: readonly AlertLogEntry[], frequencyMin: number, now: number): boolean {
  return alertLog.every((entry) => now - entry.sentAt >= frequencyMin * MINUTE_MS);
}

function compareByPriority(a: AlertPlace, b: AlertPlace): number {
  return (
    Number(a.isUpcomingFestival) - Number(b.isUpcomingFestival) ||
    Number(b.isSaved) - Number(a.isSaved) ||
    Number(a.isVisited) - Number(b.isVisited) ||
    b.importance - a.importance ||
    a.distanceM - b.distanceM
  );
}

/** Returns the candidate of highest priority within `radiusM` that had no alert in the last 24 hours. */
export function selectAlertPlace(
  candidates: readonly AlertCandidate[],
  { origin, radiusM, now, alertLog, savedIds, visitedIds }: AlertContext,
): AlertPlace | null {
  const alertedIds = new Set(
    alertLog.filter((entry) => now - entry.sentAt < SAME_PLACE_INTERVAL_MS).map((entry) => entry.placeId),
  );
  const places = candidates
    .filter((candidate) => !candidate.storedIds.some((id) => alertedIds.has(id)))
    .map((candidate) => ({
      ...candidate,
      distanceM: getDistanceM(origin, candidate),
      isSaved: candidate.storedIds.some((id) => savedIds.has(id)),
      isVisited: candidate.storedIds.some((id) => visitedIds.has(id)),
    }))
    .filter((place) => place.distanceM <= radiusM);
  return places.sort(compareByPriority)[0] ?? null;
}
