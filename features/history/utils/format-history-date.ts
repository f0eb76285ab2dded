import type { TFunction } from 'i18next';

import { getLeapYearDate, parseMonthDay, type MonthDay } from '@/core/calendar/month-day';
import type { HistoryEvent } from '@/core/catalog/history-events';
import { formatDate } from '@/core/i18n/format-date';
import type { Language } from '@/core/i18n/languages';

export function formatMonthDay(monthDay: MonthDay, language: Language): string {
  return formatDate(getLeapYearDate(monthDay), language, 'monthDay');
}

/** Lunar months are given by number, because they do not coincide with the Gregorian months. */
export function formatHistoryDate(t: TFunction, event: HistoryEvent, language: Language): string {
  if (event.calendar === 'lunar') {
    const { month, day } = parseMonthDay(event.monthDay);
    return t('history.lunarDate', { year: event.year, month, day });
  }

  const gregorianDate = formatMonthDay(event.monthDay, language);
  if (!event.lunarDate) return gregorianDate;
  const { isLeapMonth, ...dateParts } = event.lunarDate;
  const lunarDate = isLeapMonth ? t('history.lunarLeapDate', dateParts) : t('history.lunarDate', dateParts);
  return `${gregorianDate} · ${lunarDate}`;
}
