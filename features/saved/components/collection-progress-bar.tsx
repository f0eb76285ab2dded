import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/primitives/badge';
import { ProgressBar } from '@/components/primitives/progress-bar';
import { Typography } from '@/components/primitives/typography';
import { SPACING } from '@/core/theme/tokens';
import type { CollectionProgress } from '@/features/saved/utils/collection-progress';

export function CollectionProgressBar({ progress }: Readonly<{ progress: CollectionProgress }>): ReactNode {
  const { t } = useTranslation();
  const visitedCount = progress.visitedItems.length;
  const totalCount = visitedCount + progress.remainingItems.length;
  const fraction = totalCount === 0 ? 0 : visitedCount / totalCount;
  const label = t('saved.collection.progress', { visitedCount, totalCount });

  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Typography variant="label">{label}</Typography>
        {fraction === 1 && <Badge icon="trophy" color="accent" label={t('saved.collection.complete')} />}
      </View>
      <ProgressBar fraction={fraction} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
