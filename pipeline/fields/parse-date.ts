import { getKoreaDayStart, parseIsoDate, type IsoDate } from '@/core/calendar/korea-date';
import type { CellFormat } from '@/pipeline/input/read-csv-table';

const SEPARATED_DATE_PATTERN = /^(\d{4})\s*[-./년]\s*(\d{1,2})\s*[-./월]\s*(\d{1,2})(?!\d)/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})(?:\d{6})?$/;

/** Text such as 미정 (undecided) passes and is read as no date. */
export const DATE_FORMAT: CellFormat = {
  pattern: /^(?:\d{4}\D|\d{8}|\D+$)/,
  description: 'a year-first date such as 2027-01-09',
};

export type DateRange = Readonly<{ startDate: IsoDate; endDate: IsoDate }>;

/** Reads year-first dates such as `2027-01-09`, `2027.1.9` and `20270109`. Other orders are ambiguous. */
export function parseDate(text: string | undefined = ''): IsoDate | undefined {
  const [, year, month, day] = SEPARATED_DATE_PATTERN.exec(text) ?? COMPACT_DATE_PATTERN.exec(text) ?? [];
  if (!year || !month || !day) return undefined;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return parseIsoDate(date).format('YYYY-MM-DD') === date ? date : undefined;
}

/** Returns `undefined` when a date is unreadable or the range ends before it starts. */
export function parseDateRange(
  startText: string | undefined,
  endText: string | undefined,
): DateRange | undefined {
  const startDate = parseDate(startText);
  const endDate = endText ? parseDate(endText) : startDate;
  return startDate && endDate && startDate <= endDate ? { startDate, endDate } : undefined;
}

export function parseTimestamp(text: string | undefined): number | undefined {
  const date = parseDate(text);
  return date === undefined ? undefined : getKoreaDayStart(date);
}
