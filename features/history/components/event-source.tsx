import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/primitives/icon';
import { Touchable } from '@/components/primitives/touchable';
import { Typography } from '@/components/primitives/typography';
import type { HistoryEvent } from '@/core/catalog/history-events';
import { SIZE, SPACING } from '@/core/theme/tokens';
import { useOpenUrl } from '@/features/place/hooks/use-open-url';

import { describeSource } from '../utils/describe-source';

export function EventSource({ event }: Readonly<{ event: HistoryEvent }>): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl(t('common.actionFailed'));
  const { label, url } = describeSource(t, event.sourceDataset, event.sourceReference);
  const caption = (
    <Typography variant="caption" color="secondaryText" style={styles.caption}>
      {t('history.dateSource', { source: label })}
    </Typography>
  );

  if (url === null) return <View style={styles.row}>{caption}</View>;
  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.row}>
      {caption}
      <Icon name="open-outline" size="sm" color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    marginVertical: -SPACING.xs,
  },
  caption: { flexShrink: 1 },
});
