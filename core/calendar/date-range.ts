import { addDays, parseIsoDate, WEEKDAYS, type IsoDate } from './korea-date';

/** Includes both dates. */
export type DateRange = Readonly<{ startDate: IsoDate; endDate: IsoDate }>;

const DAYS_IN_52_WEEKS = 364;

/** A day that the target month lacks becomes its last day. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return parseIsoDate(date).add(monthCount, 'month').format('YYYY-MM-DD');
}

/** Returns the coming Saturday and Sunday, or what remains of them on `today`. */
export function getWeekend(today: IsoDate): DateRange {
  const weekdayIndex = parseIsoDate(today).day();
  if (WEEKDAYS[weekdayIndex] === 'sunday') return { startDate: today, endDate: today };
  const saturday = addDays(today, WEEKDAYS.indexOf('saturday') - weekdayIndex);
  return { startDate: saturday, endDate: addDays(saturday, 1) };
}

/** Returns the part of `range` from `today` on, or null when `range` has passed. */
export function getRemainingRange(range: DateRange, today: IsoDate): DateRange | null {
  if (range.endDate < today) return null;
  return range.startDate < today ? { ...range, startDate: today } : range;
}

/**
 * Returns the same time of year, `yearCount` years before `range`. An annual event keeps either its date or
 * its weekday, so the result spans both alignments.
 */
export function getPastYearRange(range: DateRange, yearCount: number): DateRange {
  return {
    startDate: addMonths(range.startDate, -12 * yearCount),
    endDate: addDays(range.endDate, -DAYS_IN_52_WEEKS * yearCount),
  };
}
