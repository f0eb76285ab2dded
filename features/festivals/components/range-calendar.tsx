import dayjs, { extend } from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DateTimePicker, { type CalendarWeek, type DateType } from 'react-native-ui-datepicker';
import useLatestCallback from 'use-latest-callback';

import { IconButton } from '@/components/primitives/icon-button';
import { MIN_SHEET_WIDTH } from '@/components/primitives/sheet';
import { Typography } from '@/components/primitives/typography';
import { addMonths } from '@/core/calendar/date-range';
import { parseIsoDate, WEEKDAYS, type IsoDate } from '@/core/calendar/korea-date';
import { formatDate, getDayjsLocale } from '@/core/i18n/format-date';
import type { Language } from '@/core/i18n/languages';
import { useLanguage } from '@/core/i18n/use-language';
import { SIZE, SPACING } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';

import { CalendarDay } from './calendar-day';
import { keepDeviceTimeZone } from '../utils/keep-device-time-zone';
import type { RangeSelection } from '../utils/range-selection';

extend(keepDeviceTimeZone);

const MAX_WEEK_COUNT = 6;
const ROW_HEIGHTS = {
  regularText: { weekday: SPACING.xxl, week: SIZE.touchTarget },
  largeText: { weekday: SIZE.touchTarget, week: SIZE.button },
};
const MONDAY_FIRST_LANGUAGES: readonly Language[] = ['zh-Hans', 'es', 'vi', 'id'];

/** The picker reports days in the device's time zone. */
function getLocalDate(date: DateType): IsoDate {
  return dayjs(date).format('YYYY-MM-DD');
}

function renderWeekday({ name }: CalendarWeek): ReactNode {
  return (
    <Typography variant="micro" color="secondaryText">
      {name.min}
    </Typography>
  );
}

type RangeCalendarProps = Readonly<{
  today: IsoDate;
  selection: RangeSelection | null;
  onPressDate: (date: IsoDate) => void;
}>;

/**
 * The picker's `range` mode passes its dates through dayjs's timezone plugin, which is unreliable on Hermes,
 * and its header has English-only labels. So the picker only lays out a month and reports `datePressed`, which
 * bypasses that plugin, while the selection and the header are drawn from ISO dates.
 */
export function RangeCalendar({ today, selection, onPressDate }: RangeCalendarProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const rowHeights = ROW_HEIGHTS[useIsLargeText() ? 'largeText' : 'regularText'];
  const [monthStart, setMonthStart] = useState(() =>
    parseIsoDate(selection?.startDate ?? today).format('YYYY-MM-01'),
  );
  // The picker keeps the `onChange` of its first render.
  const handlePress = useLatestCallback(onPressDate);

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={t('festivals.trip.previousMonth')}
          disabled={monthStart <= today}
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <Typography accessibilityLiveRegion="polite" variant="strong" isCentered style={styles.month}>
          {formatDate(monthStart, language, 'yearMonth')}
        </Typography>
        <IconButton
          icon="chevron-forward"
          label={t('festivals.trip.nextMonth')}
          onPress={() => setMonthStart(addMonths(monthStart, 1))}
        />
      </View>
      <DateTimePicker
        key={monthStart}
        mode="multiple"
        // Selects the month to show. Unlike midnight, noon exists on every day in every time zone.
        dates={[`${monthStart}T12:00`]}
        disabledDates={(date) => getLocalDate(date) < today}
        onChange={({ datePressed }) => datePressed && handlePress(getLocalDate(datePressed))}
        locale={getDayjsLocale(language)}
        firstDayOfWeek={WEEKDAYS.indexOf(MONDAY_FIRST_LANGUAGES.includes(language) ? 'monday' : 'sunday')}
        hideHeader
        weekdaysHeight={rowHeights.weekday}
        containerHeight={rowHeights.weekday + MAX_WEEK_COUNT * rowHeights.week}
        components={{
          Day: (day) => <CalendarDay date={getLocalDate(day.date)} today={today} selection={selection} />,
          Weekday: renderWeekday,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the padding of the sheet, to widen the days on a narrow phone.
  calendar: { alignSelf: 'center', width: '100%', minWidth: MIN_SHEET_WIDTH },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xxs },
  month: { flex: 1 },
});
