import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/primitives/icon';
import { Touchable } from '@/components/primitives/touchable';
import { Typography } from '@/components/primitives/typography';
import type { MonthDay } from '@/core/calendar/month-day';
import type { HistoryEvent } from '@/core/catalog/history-events';
import { SIZE, SPACING } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';

type EventRowProps = Readonly<{
  event: HistoryEvent;
  dateLabel: string;
  onPress: (monthDay: MonthDay) => void;
}>;

export function EventRow({ event, dateLabel, onPress }: EventRowProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <Touchable onPress={() => onPress(event.monthDay)} style={[styles.event, !isLargeText && styles.row]}>
      <Typography variant="strong" color="history" style={styles.year}>
        {event.year}
      </Typography>
      <View style={!isLargeText && styles.text}>
        <Typography testID="event-row-title" variant="strong">
          {event.title}
        </Typography>
        <Typography variant="caption" color="secondaryText">
          {dateLabel}
        </Typography>
      </View>
      {!isLargeText && <Icon name="chevron-forward" color="secondaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  event: { paddingVertical: SPACING.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  year: { minWidth: SIZE.touchTarget, alignSelf: 'flex-start' },
  text: { flex: 1 },
});
