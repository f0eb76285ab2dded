import dayjs, { extend, type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

extend(utc);

/** A Gregorian date as `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Korea has no daylight saving, so a fixed offset avoids `Intl` and the device's calendar settings. */
const KOREA_OFFSET_MS = 9 * HOUR_MS;
const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** In the order of `Date.getDay`. */
export const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

export type Weekday = (typeof WEEKDAYS)[number];

export function parseIsoDate(date: IsoDate): Dayjs {
  return dayjs.utc(date);
}

export function getKoreaDate(timestamp: number): IsoDate {
  return dayjs.utc(timestamp + KOREA_OFFSET_MS).format(ISO_DATE_FORMAT);
}

/** Returns the timestamp of 00:00 in Korea on `date`. */
export function getKoreaDayStart(date: IsoDate): number {
  return parseIsoDate(date).valueOf() - KOREA_OFFSET_MS;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return parseIsoDate(date).add(dayCount, 'day').format(ISO_DATE_FORMAT);
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return parseIsoDate(endDate).diff(parseIsoDate(startDate), 'day');
}

export function getWeekday(date: IsoDate): Weekday {
  return WEEKDAYS[parseIsoDate(date).day()];
}
