import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/primitives/typography';
import { parseIsoDate, type IsoDate } from '@/core/calendar/korea-date';
import { applyOpacity, RADIUS, SIZE } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';
import { useTheme } from '@/core/theme/use-theme';

import type { RangeSelection } from '../utils/range-selection';

type CalendarDayProps = Readonly<{ date: IsoDate; today: IsoDate; selection: RangeSelection | null }>;

export function CalendarDay({ date, today, selection }: CalendarDayProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isStart = date === selection?.startDate;
  const isEnd = date === selection?.endDate;
  const isInRange = selection?.endDate ? date >= selection.startDate && date <= selection.endDate : false;

  return (
    <View style={[styles.cell, date < today && styles.disabled]}>
      {isInRange && (
        <View
          style={[
            styles.band,
            isStart && styles.startBand,
            isEnd && styles.endBand,
            { backgroundColor: applyOpacity(colors.accent, 0.18) },
          ]}
        />
      )}
      <View
        style={[
          styles.disc,
          isLargeText && styles.largeDisc,
          date === today && { borderWidth: 1, borderColor: colors.accent },
          (isStart || isEnd) && { backgroundColor: colors.accent },
        ]}
      >
        <Typography
          language="en"
          color={isStart || isEnd ? 'onAccent' : 'text'}
          style={isLargeText && styles.condensed}
        >
          {parseIsoDate(date).date()}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center' },
  disabled: { opacity: 0.35 },
  band: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0 },
  startBand: { left: '50%' },
  endBand: { right: '50%' },
  disc: {
    width: SIZE.iconDisc,
    minHeight: SIZE.iconDisc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  largeDisc: { width: '100%', borderRadius: RADIUS.sm },
  // Keeps a gap between the two-digit days of adjacent columns.
  condensed: { letterSpacing: -1 },
});
