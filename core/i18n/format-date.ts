import 'dayjs/locale/es';
import 'dayjs/locale/id';
import 'dayjs/locale/ja';
import 'dayjs/locale/ko';
import 'dayjs/locale/pt-br';
import 'dayjs/locale/th';
import 'dayjs/locale/vi';
import 'dayjs/locale/zh-cn';
import 'dayjs/locale/zh-tw';

import type { FestivalDates } from '@/core/calendar/festival-status';
import { parseIsoDate, type IsoDate } from '@/core/calendar/korea-date';

import type { Language } from './languages';

type DatePattern = 'date' | 'monthDay' | 'month' | 'yearMonth';

/** dayjs patterns. `Intl` is not used, because it follows the device calendar and prints 2025 as 2568 in Thai. */
const DATE_FORMATS: Record<Language, Record<DatePattern | 'locale', string>> = {
  ko: { locale: 'ko', date: 'YYYY년 M월 D일', monthDay: 'M월 D일', month: 'M월', yearMonth: 'YYYY년 M월' },
  en: { locale: 'en', date: 'MMM D, YYYY', monthDay: 'MMM D', month: 'MMM', yearMonth: 'MMMM YYYY' },
  ja: { locale: 'ja', date: 'YYYY年M月D日', monthDay: 'M月D日', month: 'M月', yearMonth: 'YYYY年M月' },
  'zh-Hans': {
    locale: 'zh-cn',
    date: 'YYYY年M月D日',
    monthDay: 'M月D日',
    month: 'M月',
    yearMonth: 'YYYY年M月',
  },
  'zh-Hant': {
    locale: 'zh-tw',
    date: 'YYYY年M月D日',
    monthDay: 'M月D日',
    month: 'M月',
    yearMonth: 'YYYY年M月',
  },
  es: { locale: 'es', date: 'D MMM YYYY', monthDay: 'D MMM', month: 'MMM', yearMonth: 'MMMM [de] YYYY' },
  pt: { locale: 'pt-br', date: 'D MMM YYYY', monthDay: 'D MMM', month: 'MMM', yearMonth: 'MMMM [de] YYYY' },
  vi: {
    locale: 'vi',
    date: 'D [thg] M, YYYY',
    monthDay: 'D [thg] M',
    month: '[Thg] M',
    yearMonth: '[Tháng] M, YYYY',
  },
  th: { locale: 'th', date: 'D MMM YYYY', monthDay: 'D MMM', month: 'MMM', yearMonth: 'MMMM YYYY' },
  id: { locale: 'id', date: 'D MMM YYYY', monthDay: 'D MMM', month: 'MMM', yearMonth: 'MMMM YYYY' },
};

export function getDayjsLocale(language: Language): string {
  return DATE_FORMATS[language].locale;
}

export function formatDate(date: IsoDate, language: Language, pattern: DatePattern = 'date'): string {
  return parseIsoDate(date).locale(getDayjsLocale(language)).format(DATE_FORMATS[language][pattern]);
}

/** States the year once when both dates share it. */
export function formatDateRange({ startDate, endDate }: FestivalDates, language: Language): string {
  if (endDate === null || endDate === startDate) return formatDate(startDate, language);

  const isSameYear = parseIsoDate(startDate).year() === parseIsoDate(endDate).year();
  const isYearFirst = DATE_FORMATS[language].date.startsWith('YYYY');
  const start = formatDate(startDate, language, isSameYear && !isYearFirst ? 'monthDay' : 'date');
  const end = formatDate(endDate, language, isSameYear && isYearFirst ? 'monthDay' : 'date');
  return `${start} – ${end}`;
}
