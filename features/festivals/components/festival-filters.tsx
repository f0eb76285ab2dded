import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup, ChipRow } from '@/components/primitives/chip';
import { SegmentedControl } from '@/components/primitives/segmented-control';
import type { DateRange } from '@/core/calendar/date-range';
import { FESTIVAL_STATUSES } from '@/core/calendar/festival-status';
import { countFestivalsByStatus } from '@/core/catalog/festivals';
import { formatDate } from '@/core/i18n/format-date';
import type { Language } from '@/core/i18n/languages';
import { useLanguage } from '@/core/i18n/use-language';
import { SPACING } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

import { RegionSheet } from './region-sheet';
import { TripDatesSheet } from './trip-dates-sheet';
import { DEFAULT_PERIOD, type FestivalFilterState } from '../hooks/use-festival-filter';

function formatWithoutYear({ startDate, endDate }: DateRange, language: Language): string {
  return [...new Set([startDate, endDate])].map((date) => formatDate(date, language, 'monthDay')).join(' – ');
}

/** At a large text size, wrapped filters would leave no room for the map, so they scroll sideways. */
function FilterRow({ children }: Readonly<PropsWithChildren>): ReactNode {
  return useIsLargeText() ? <ChipRow>{children}</ChipRow> : <View style={styles.row}>{children}</View>;
}

export function FestivalFilters({ state }: Readonly<{ state: FestivalFilterState }>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [openSheet, setOpenSheet] = useState<'region' | 'trip' | null>(null);
  const { filter, periodOption, tripDates, selectPeriod } = state;
  const { region, today } = filter;
  const { data: counts } = useCatalogQuery(
    ['festival-status-counts', region, today],
    (database) => countFestivalsByStatus(database, region, today),
    { keepsPreviousData: true },
  );

  const segments = FESTIVAL_STATUSES.map((status) => ({
    value: status,
    label: t(`common.festivalStatus.${status}`),
    count: counts && (counts.get(status) ?? 0),
  }));
  // One press applies a stored trip, and the next opens it for editing.
  const canApplyTrip = tripDates !== null && periodOption !== 'trip';

  return (
    <View style={styles.filters}>
      <FilterRow>
        <SegmentedControl segments={segments} selectedValue={periodOption} onSelect={selectPeriod} />
      </FilterRow>
      <FilterRow>
        <ChipGroup>
          <Chip
            role="button"
            label={region ? t(`common.region.${region}`) : t('festivals.allRegions')}
            isSelected={region !== null}
            onPress={() => setOpenSheet('region')}
          />
          <Chip
            role={canApplyTrip ? 'checkbox' : 'button'}
            label={tripDates ? formatWithoutYear(tripDates, language) : t('festivals.trip.title')}
            isSelected={periodOption === 'trip'}
            onPress={() => (canApplyTrip ? selectPeriod('trip') : setOpenSheet('trip'))}
          />
          <Chip
            label={t('festivals.weekend')}
            isSelected={periodOption === 'weekend'}
            onPress={() => selectPeriod(periodOption === 'weekend' ? DEFAULT_PERIOD : 'weekend')}
          />
        </ChipGroup>
      </FilterRow>
      {openSheet === 'region' && (
        <RegionSheet filter={filter} onSelect={state.selectRegion} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'trip' && (
        <TripDatesSheet
          today={today}
          tripDates={tripDates}
          onSave={state.saveTripDates}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  row: { paddingHorizontal: SPACING.md },
});
