import type { TFunction } from 'i18next';

import { getFestivalStatus, type FestivalDates } from '@/core/calendar/festival-status';
import { countDaysBetween, type IsoDate } from '@/core/calendar/korea-date';

const MAX_END_COUNTDOWN_DAYS = 30;

/** Counts down to the start of an upcoming festival, or to the end of one that closes soon. Otherwise null. */
export function formatCountdown(t: TFunction, dates: FestivalDates, today: IsoDate): string | null {
  const status = getFestivalStatus(dates, today);
  if (status === 'ended') return null;

  if (status === 'upcoming') {
    const daysToStart = countDaysBetween(today, dates.startDate);
    return daysToStart === 1
      ? t('festivals.startsTomorrow')
      : t('festivals.startsIn', { count: daysToStart });
  }

  const daysToEnd = countDaysBetween(today, dates.endDate ?? dates.startDate);
  if (daysToEnd === 0) return t('festivals.endsToday');
  if (daysToEnd === 1) return t('festivals.endsTomorrow');
  return daysToEnd <= MAX_END_COUNTDOWN_DAYS ? t('festivals.endsIn', { count: daysToEnd }) : null;
}
