import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';

import { getMonthDay, type MonthDay } from '@/core/calendar/month-day';
import type { TabParamList } from '@/core/navigation/routes';
import { useKoreaToday } from '@/services/clock/use-korea-today';

export type HistoryDay = Readonly<{
  monthDay: MonthDay;
  isToday: boolean;
  selectDay: (monthDay: MonthDay) => void;
  selectToday: () => void;
}>;

/** The day that History shows. While that is today, it advances at Korean midnight. */
export function useHistoryDay(): HistoryDay {
  const { params } = useRoute<RouteProp<TabParamList, 'History'>>();
  const currentDay = getMonthDay(useKoreaToday());
  const [otherDay, setOtherDay] = useState<MonthDay | null>(null);
  const [appliedParams, setAppliedParams] = useState<typeof params>();

  function selectDay(monthDay: MonthDay): void {
    setOtherDay(monthDay === currentDay ? null : monthDay);
  }

  // Compared by identity, so that a second navigation to the same day applies too.
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) selectDay(params.monthDay);
  }

  const monthDay = otherDay ?? currentDay;
  return { monthDay, isToday: monthDay === currentDay, selectDay, selectToday: () => setOtherDay(null) };
}
