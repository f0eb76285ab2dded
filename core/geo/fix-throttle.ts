import { getDistanceM } from './coordinates';
import type { LocationFix } from './location-fix';

const MIN_INTERVAL_MS = 30_000;
const MIN_DISTANCE_M = 50;

/** Returns a filter that rejects a fix close to the last accepted one in both time and position. */
export function createFixThrottle(): (fix: LocationFix) => boolean {
  let acceptedFix: LocationFix | null = null;

  return (fix) => {
    const isRedundant =
      acceptedFix !== null &&
      Math.abs(fix.timestamp - acceptedFix.timestamp) < MIN_INTERVAL_MS &&
      getDistanceM(acceptedFix, fix) < MIN_DISTANCE_M;
    if (!isRedundant) acceptedFix = fix;
    return !isRedundant;
  };
}
