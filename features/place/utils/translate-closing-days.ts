import type { VisitorFacts } from '@/core/catalog/place-detail';

import {
  joinPhrases,
  splitRemarks,
  translateLeadingSegments,
  translatePhrases,
  type PhraseRule,
  type TranslatedFact,
  type Translator,
} from './phrase-rules';
import { WEEKDAY } from './translate-hours';

const CLOSED = '(?:휴[관무])?';
const HOLIDAY_CONDITION =
  '^(?:단,)?(?:(?:.요일|정기휴일)이)?공휴일(?:[인일]|및대체공휴일과겹칠)경우(?:에는)?(?:개방하며,)?';

const CLOSING_RULES: readonly PhraseRule[] = [
  [/^연중(?:무휴|개방)\n?$/, 'place.closing.never'],
  [/^1월1일/, 'place.closing.newYear'],
  [/^(?:법정)?공휴일(?=$|[,/+\n])/, 'place.closing.publicHolidays'],
  [/^설날?(?:당일)?[·,/]추석당일/, 'place.closing.lunarHolidayDates'],
  [/^설날?(?:연휴)?[·,/]추석연휴/, 'place.closing.lunarHolidayPeriods'],
  [/^설날?[·,/]추석/, 'place.closing.lunarHolidays'],
  [new RegExp(`${HOLIDAY_CONDITION}그?(?:다음날|익일)${CLOSED}`), 'place.closing.movesToNextDay'],
  [
    new RegExp(`${HOLIDAY_CONDITION}그?다음의?(?:첫번째)?(?:평일에?${CLOSED}|비공휴일이정기휴일임)`),
    'place.closing.movesToNextWorkday',
  ],
];

/** Skips a clause that `closedWeekdays` already states. */
const WEEKLY_CLAUSE_RULE: PhraseRule = [
  new RegExp(`^(?:매주)?(?:주말|${WEEKDAY}(?:~${WEEKDAY})?)${CLOSED}(?=$|[,/+·(\n])`),
  () => '',
];

export function translateClosingDays(
  translator: Translator,
  { closingDays, closedWeekdays }: Pick<VisitorFacts, 'closingDays' | 'closedWeekdays'>,
): TranslatedFact {
  const { t } = translator;
  const closesWeekly = closedWeekdays.length > 0;
  const rules = closesWeekly ? [WEEKLY_CLAUSE_RULE, ...CLOSING_RULES] : CLOSING_RULES;
  const fact = translateLeadingSegments(translator, splitRemarks(closingDays ?? ''), (segment) =>
    translatePhrases(translator, rules, segment),
  );
  if (!closesWeekly) return fact;

  // Sunday comes last, so that a weekend reads "Saturday, Sunday".
  const weekdayNames = [...closedWeekdays]
    .sort((a, b) => Number(a === 'sunday') - Number(b === 'sunday'))
    .map((weekday) => t(`place.weekday.${weekday}`));
  const weeklyLine = t('place.closing.weekly', { weekdays: joinPhrases(translator, weekdayNames) });
  return { ...fact, lines: [weeklyLine, ...fact.lines.filter(Boolean)] };
}
