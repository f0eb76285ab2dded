import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { IconButton } from '@/components/primitives/icon-button';
import { Touchable } from '@/components/primitives/touchable';
import { Typography } from '@/components/primitives/typography';
import { stepMonthDay } from '@/core/calendar/month-day';
import { useLanguage } from '@/core/i18n/use-language';
import { RADIUS, SPACING } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';

import { DaySheet } from './day-sheet';
import type { HistoryDay } from '../hooks/use-history-day';
import { formatMonthDay } from '../utils/format-history-date';

const NO_BREAK_SPACE = '\u00A0';

export function DateStepper({ day }: Readonly<{ day: HistoryDay }>): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { monthDay, isToday, selectDay } = day;
  const date = formatMonthDay(monthDay, useLanguage()).replaceAll(' ', NO_BREAK_SPACE);
  const label = isToday ? `${t('history.today')} · ${date}` : date;

  return (
    <View style={styles.row}>
      <View style={[useCardStyle(), styles.stepper]}>
        <IconButton
          icon="chevron-back"
          label={t('history.previousDay')}
          hasHaptics
          onPress={() => selectDay(stepMonthDay(monthDay, -1))}
        />
        <Touchable
          aria-label={`${label}, ${t('history.chooseDay')}`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.date}
        >
          {!isLargeText && <Icon name="calendar-outline" size="sm" color="accent" />}
          <Typography
            testID="history-date"
            accessibilityLiveRegion="polite"
            variant="strong"
            isCentered
            style={styles.label}
          >
            {label}
          </Typography>
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label={t('history.nextDay')}
          hasHaptics
          onPress={() => selectDay(stepMonthDay(monthDay, 1))}
        />
      </View>
      {isSheetOpen && (
        <DaySheet monthDay={monthDay} onSelect={selectDay} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  stepper: { flexDirection: 'row', paddingHorizontal: SPACING.xxs, borderRadius: RADIUS.pill },
  date: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
