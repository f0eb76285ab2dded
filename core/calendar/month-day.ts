import { addDays, type IsoDate } from './korea-date';

/** A day of any year as `MM-DD`. String order is calendar order. */
export type MonthDay = string;

const LEAP_YEAR = 2024;

export function createMonthDay(month: number, day: number): MonthDay {
  return [month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

export function parseMonthDay(monthDay: MonthDay): { month: number; day: number } {
  const [month, day] = monthDay.split('-');
  return { month: Number(month), day: Number(day) };
}

export function getMonthDay(date: IsoDate): MonthDay {
  return date.slice('YYYY-'.length);
}

/** Returns `monthDay` in a year that has all 366 days, for arithmetic and formatting. */
export function getLeapYearDate(monthDay: MonthDay): IsoDate {
  return `${LEAP_YEAR}-${monthDay}`;
}

/** Returns the adjacent day. It includes 29 February and wraps at the end of the year. */
export function stepMonthDay(monthDay: MonthDay, direction: -1 | 1): MonthDay {
  return getMonthDay(addDays(getLeapYearDate(monthDay), direction));
}
