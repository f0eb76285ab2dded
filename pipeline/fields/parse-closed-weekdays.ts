import { range } from 'es-toolkit';

import { WEEKDAYS, type Weekday } from '@/core/calendar/korea-date';

/** In the order of `WEEKDAYS`. */
const DAY_LETTERS = '일월화수목금토';
const DAY = `([${DAY_LETTERS}])(?:요일)?`;
const WEEKLY_CLAUSE_PATTERN = new RegExp(`^(?:매주)?${DAY}(?:[~-]${DAY})?(?:정기)?(?:휴[관무장원]일?)?$`);

/** The rule depends on the season, the week of the month or the part of the site. */
const CONDITIONAL_PATTERN =
  /[[:]|절기|계절|[성비]수기|상이|매월|매달|째|격주|마지막|무휴|방학|\d월?\s*~\s*\d+월/;
const HOLIDAY_EXCEPTION_PATTERN = /\([^()]*(?:휴일|연휴|국경일|추석)[^()]*\)|(?:※|단,).*휴일.*/g;

function parseClause(clause: string): number[] {
  const [, firstDay, lastDay = firstDay] = WEEKLY_CLAUSE_PATTERN.exec(clause) ?? [];
  if (!firstDay || !lastDay) return [];
  const firstIndex = DAY_LETTERS.indexOf(firstDay);
  const dayCount = ((DAY_LETTERS.indexOf(lastDay) - firstIndex + WEEKDAYS.length) % WEEKDAYS.length) + 1;
  return range(dayCount).map((offset) => (firstIndex + offset) % WEEKDAYS.length);
}

/** Returns the days on which the whole site closes every week, or none when `closingDays` is unclear. */
export function parseClosedWeekdays(closingDays: string | undefined = ''): Weekday[] {
  const rule = closingDays.replace(HOLIDAY_EXCEPTION_PATTERN, '');
  if (CONDITIONAL_PATTERN.test(rule)) return [];
  const dayIndexes = rule
    .replace(/※.*/g, '')
    // Any other remark stays attached to its clause and keeps that clause from matching.
    .replace(/\([^()]*\)/g, '()')
    .replaceAll('주말', '토~일')
    .replaceAll(' ', '')
    .split(/[/+,·\n]|및/)
    .flatMap(parseClause);
  const weekdays = WEEKDAYS.filter((_, index) => dayIndexes.includes(index));
  return weekdays.length < WEEKDAYS.length ? weekdays : [];
}
