import type { IsoDate } from '@/core/calendar/korea-date';

/** `endDate` is null until a second day is pressed. */
export type RangeSelection = Readonly<{ startDate: IsoDate; endDate: IsoDate | null }>;

/** Completes an open `selection` with `date`. An earlier date, or a third press, starts a new selection. */
export function extendSelection(selection: RangeSelection | null, date: IsoDate): RangeSelection {
  const isEndDate = selection !== null && selection.endDate === null && date >= selection.startDate;
  return isEndDate ? { startDate: selection.startDate, endDate: date } : { startDate: date, endDate: null };
}
