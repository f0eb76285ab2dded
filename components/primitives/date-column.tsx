import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseIsoDate, type IsoDate } from '@/core/calendar/korea-date';
import { formatDate } from '@/core/i18n/format-date';
import { useLanguage } from '@/core/i18n/use-language';
import { SIZE } from '@/core/theme/tokens';

import { Typography } from './typography';

/** The day and month that lead a festival or visit row. */
export function DateColumn({ date }: Readonly<{ date: IsoDate }>): ReactNode {
  const language = useLanguage();
  return (
    <View style={styles.column}>
      <Typography variant="caption" color="secondaryText">
        {formatDate(date, language, 'month')}
      </Typography>
      <Typography variant="heading" language="en">
        {parseIsoDate(date).date()}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: SIZE.iconDisc, alignItems: 'center' },
});
