import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/primitives/sheet';
import { Touchable, type TouchableProps } from '@/components/primitives/touchable';
import { Typography } from '@/components/primitives/typography';
import { parseIsoDate, type IsoDate } from '@/core/calendar/korea-date';
import { createMonthDay, getLeapYearDate, parseMonthDay, type MonthDay } from '@/core/calendar/month-day';
import { formatDate } from '@/core/i18n/format-date';
import { useLanguage } from '@/core/i18n/use-language';
import { RADIUS, SIZE, SPACING } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';
import { useTheme } from '@/core/theme/use-theme';

import { formatMonthDay } from '../utils/format-history-date';

const MONTH_COUNT = 12;

function listOrdinals(length: number): number[] {
  return Array.from({ length }, (_, index) => index + 1);
}

function getMonthStart(month: number): IsoDate {
  return getLeapYearDate(createMonthDay(month, 1));
}

type GridOptionProps = TouchableProps & Readonly<{ label: string; isSelected: boolean }>;

function GridOption({ label, isSelected, style, ...touchableProps }: GridOptionProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      hasHaptics
      style={[styles.option, isSelected && { backgroundColor: colors.accent }, style]}
      {...touchableProps}
    >
      <Typography variant="label" color={isSelected ? 'onAccent' : 'text'} isCentered>
        {label}
      </Typography>
    </Touchable>
  );
}

type DaySheetProps = Readonly<{
  monthDay: MonthDay;
  onSelect: (monthDay: MonthDay) => void;
  onClose: () => void;
}>;

/** Reaches any of the 366 days in two presses. The days belong to no year, so they have no weekdays. */
export function DaySheet({ monthDay, onSelect, onClose }: DaySheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const [selectedMonth, setSelectedMonth] = useState(parseMonthDay(monthDay).month);
  const dayCount = parseIsoDate(getMonthStart(selectedMonth)).daysInMonth();

  function selectDay(day: number): void {
    onSelect(createMonthDay(selectedMonth, day));
    onClose();
  }

  return (
    <Sheet title={t('history.chooseDay')} onClose={onClose}>
      <View
        role="radiogroup"
        aria-label={t('history.month')}
        style={[styles.grid, { backgroundColor: colors.background }]}
      >
        {listOrdinals(MONTH_COUNT).map((month) => (
          <GridOption
            key={month}
            label={formatDate(getMonthStart(month), language, 'month')}
            isSelected={month === selectedMonth}
            onPress={() => setSelectedMonth(month)}
            style={isLargeText && styles.wideOption}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label={t('history.day')} style={[styles.grid, styles.days]}>
        {listOrdinals(dayCount).map((day) => (
          <GridOption
            key={day}
            label={String(day)}
            aria-label={formatMonthDay(createMonthDay(selectedMonth, day), language)}
            isSelected={createMonthDay(selectedMonth, day) === monthDay}
            onPress={() => selectDay(day)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    marginHorizontal: -SPACING.xxs,
    borderRadius: RADIUS.md,
  },
  // The height of 31 days, so that the sheet does not move when the month changes.
  days: { minHeight: 6 * SIZE.touchTarget },
  option: { width: '16.66%', justifyContent: 'center', borderRadius: RADIUS.md },
  wideOption: { width: '33.33%' },
});
