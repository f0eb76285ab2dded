import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/primitives/button';
import { Sheet } from '@/components/primitives/sheet';
import { Typography } from '@/components/primitives/typography';
import type { DateRange } from '@/core/calendar/date-range';
import type { IsoDate } from '@/core/calendar/korea-date';
import { formatDateRange } from '@/core/i18n/format-date';
import { useLanguage } from '@/core/i18n/use-language';

import { RangeCalendar } from './range-calendar';
import { extendSelection, type RangeSelection } from '../utils/range-selection';

type TripDatesSheetProps = Readonly<{
  today: IsoDate;
  tripDates: DateRange | null;
  onSave: (tripDates: DateRange | null) => void;
  onClose: () => void;
}>;

export function TripDatesSheet({ today, tripDates, onSave, onClose }: TripDatesSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selection, setSelection] = useState<RangeSelection | null>(tripDates);

  function selectDate(date: IsoDate): void {
    const nextSelection = extendSelection(selection, date);
    setSelection(nextSelection);
    // The picker's day buttons expose no selected state.
    AccessibilityInfo.announceForAccessibility(formatDateRange(nextSelection, language));
  }

  function saveSelection(dates: RangeSelection | null): void {
    onSave(dates && { startDate: dates.startDate, endDate: dates.endDate ?? dates.startDate });
    onClose();
  }

  return (
    <Sheet title={t('festivals.trip.title')} onClose={onClose}>
      <Typography variant={selection ? 'strong' : 'body'} color={selection ? 'accent' : 'secondaryText'}>
        {selection ? formatDateRange(selection, language) : t('festivals.trip.hint')}
      </Typography>
      <RangeCalendar today={today} selection={selection} onPressDate={selectDate} />
      <Button
        label={t('festivals.trip.apply')}
        disabled={!selection}
        onPress={() => saveSelection(selection)}
      />
      {tripDates && (
        <Button
          variant="text"
          isCompact
          label={t('festivals.trip.clear')}
          onPress={() => saveSelection(null)}
        />
      )}
    </Sheet>
  );
}
