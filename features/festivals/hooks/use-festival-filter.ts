import { useMemo, useState } from 'react';

import { getRemainingRange, getWeekend, type DateRange } from '@/core/calendar/date-range';
import type { FestivalStatus } from '@/core/calendar/festival-status';
import type { IsoDate } from '@/core/calendar/korea-date';
import type { FestivalFilter } from '@/core/catalog/festivals';
import type { Region } from '@/core/geo/regions';
import { useKoreaToday } from '@/services/clock/use-korea-today';
import { useSetting, useUpdateSettings } from '@/services/runtime/use-settings';

type PeriodOption = FestivalStatus | 'weekend' | 'trip';

export const DEFAULT_PERIOD = 'ongoing';

export type FestivalFilterState = Readonly<{
  filter: FestivalFilter;
  periodOption: PeriodOption;
  /** The remaining days of the stored trip, or null when there are none. */
  tripDates: DateRange | null;
  selectPeriod: (option: PeriodOption) => void;
  selectRegion: (region: Region | null) => void;
  saveTripDates: (tripDates: DateRange | null) => void;
}>;

function resolvePeriod(
  option: PeriodOption,
  tripDates: DateRange | null,
  today: IsoDate,
): FestivalFilter['period'] {
  if (option === 'weekend') return getWeekend(today);
  if (option === 'trip') return tripDates ?? DEFAULT_PERIOD;
  return option;
}

/** The filter that the list and the map share. */
export function useFestivalFilter(): FestivalFilterState {
  const today = useKoreaToday();
  const storedTripDates = useSetting('tripDates');
  const updateSettings = useUpdateSettings();
  const [selectedOption, selectPeriod] = useState<PeriodOption>(DEFAULT_PERIOD);
  const [region, selectRegion] = useState<Region | null>(null);

  const tripDates = useMemo(
    () => storedTripDates && getRemainingRange(storedTripDates, today),
    [storedTripDates, today],
  );
  const filter = useMemo(
    () => ({ period: resolvePeriod(selectedOption, tripDates, today), region, today }),
    [selectedOption, tripDates, region, today],
  );

  function saveTripDates(nextTripDates: DateRange | null): void {
    updateSettings({ tripDates: nextTripDates });
    selectPeriod(nextTripDates ? 'trip' : DEFAULT_PERIOD);
  }

  const periodOption = typeof filter.period === 'string' ? filter.period : selectedOption;
  return { filter, periodOption, tripDates, selectPeriod, selectRegion, saveTripDates };
}
