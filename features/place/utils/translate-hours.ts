import { WEEKDAYS } from '@/core/calendar/korea-date';
import { formatDate } from '@/core/i18n/format-date';

import {
  joinPhrases,
  readPhrases,
  splitRemarks,
  translateLeadingSegments,
  type PhraseRule,
  type TranslatedFact,
  type Translator,
} from './phrase-rules';

/** In the order of `WEEKDAYS`. */
const WEEKDAY_LETTERS = '일월화수목금토';
export const WEEKDAY = `([${WEEKDAY_LETTERS}])(?:요일)?`;
const MONTH = '(1[0-2]|0?[1-9])';
const TIME = '((?:[01]?\\d|2[0-4]):[0-5]\\d)';
const TIME_RANGE = `${TIME}[~-]${TIME}`;

function formatRange(...endpoints: string[]): string {
  return endpoints.join('–');
}

function formatWeekdays({ t }: Translator, ...letters: string[]): string {
  const weekdays = letters.flatMap((letter) => WEEKDAYS[WEEKDAY_LETTERS.indexOf(letter)] ?? []);
  return formatRange(...weekdays.map((weekday) => t(`place.weekday.${weekday}`)));
}

function formatMonths({ language }: Translator, ...months: string[]): string {
  return formatRange(
    ...months.map((month) => formatDate(`2000-${month.padStart(2, '0')}-01`, language, 'month')),
  );
}

/** The days, months or season in which the times apply. */
const PERIOD_RULES: readonly PhraseRule[] = [
  [/^매일/, 'place.hours.daily'],
  [/^평일/, 'place.hours.weekdays'],
  [/^주말/, 'place.hours.weekends'],
  [/^공휴일/, 'place.hours.holidays'],
  [/^(?:하절기|하계)/, 'place.hours.summer'],
  [/^(?:동절기|동계)/, 'place.hours.winter'],
  [new RegExp(`^${MONTH}월?~${MONTH}월`), formatMonths],
  [new RegExp(`^${MONTH}월`), formatMonths],
  [new RegExp(`^${WEEKDAY}[~-]${WEEKDAY}`), formatWeekdays],
  [new RegExp(`^(?!일출)${WEEKDAY}`), formatWeekdays],
];

const TIME_RULES: readonly PhraseRule[] = [
  [/^상시(?:개방)?\n?$/, 'place.hours.alwaysOpen'],
  [/^(?:00:00~24:00|24시간(?:개방)?)/, 'place.hours.allDay'],
  [/^일출~일몰/, 'place.hours.daylight'],
  [new RegExp(`^${TIME_RANGE}`), (_, start, end) => formatRange(start, end)],
];

const NOTE_RULES: readonly PhraseRule[] = [
  [new RegExp(`^입장마감${TIME}`), ({ t }, time) => t('place.hours.lastEntry', { time })],
  [new RegExp(`^매표마감${TIME}`), ({ t }, time) => t('place.hours.lastTicket', { time })],
  [
    new RegExp(`^(?:휴게|점심)시간${TIME_RANGE}`),
    ({ t }, start, end) => t('place.hours.break', { times: formatRange(start, end) }),
  ],
];

/** Reads entries of the form `periods, times, notes`, in which only the times are required. */
function translateSchedule(translator: Translator, text: string): string[] | null {
  if (text === '') return [];
  const periods = readPhrases(translator, PERIOD_RULES, text);
  const times = readPhrases(translator, TIME_RULES, periods.remainder);
  if (times.phrases.length === 0) return null;
  const notes = readPhrases(translator, NOTE_RULES, times.remainder);

  const { t } = translator;
  let entry = joinPhrases(translator, times.phrases);
  if (periods.phrases.length > 0)
    entry = t('place.hours.withPeriod', { entry, period: joinPhrases(translator, periods.phrases) });
  if (notes.phrases.length > 0)
    entry = t('place.hours.withNote', { entry, note: joinPhrases(translator, notes.phrases) });

  const laterEntries = translateSchedule(translator, notes.remainder);
  return laterEntries && [entry, ...laterEntries];
}

export function translateHours(translator: Translator, hours: string): TranslatedFact {
  return translateLeadingSegments(translator, splitRemarks(hours), (segment) =>
    translateSchedule(translator, segment),
  );
}
