import { DAY_MS, getKoreaDate, type IsoDate } from '@/core/calendar/korea-date';

const SECOND_MS = 1000;
const EARLIEST_BUILD_TIME = Date.UTC(2020, 0, 1);

/**
 * Reads `version` as the Unix time of the catalog build, which is its default. Returns null for a version
 * that was numbered another way, such as 7 or 2027010801.
 */
export function getBuildDate(version: number, installedAt: number): IsoDate | null {
  const builtAt = version * SECOND_MS;
  return builtAt >= EARLIEST_BUILD_TIME && builtAt <= installedAt + DAY_MS ? getKoreaDate(builtAt) : null;
}
