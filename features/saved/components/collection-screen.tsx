import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBottomInset } from '@/components/navigation/bottom-dock';
import { StackHeader } from '@/components/navigation/stack-screen';
import { ErrorScreen } from '@/components/navigation/status-screen';
import { Card } from '@/components/primitives/card';
import { LoadingState } from '@/components/primitives/status-views';
import { Typography } from '@/components/primitives/typography';
import type { CollectionId, CollectionItem } from '@/core/catalog/collections';
import type { StackParamList } from '@/core/navigation/routes';
import { SPACING } from '@/core/theme/tokens';
import { useCollectionProgress } from '@/features/saved/hooks/use-collection-progress';

import { CollectionItemView } from './collection-item-view';
import { CollectionProgressBar } from './collection-progress-bar';

/** A string is a section title. */
type CollectionRow = string | CollectionItem;

function listSectionRows(title: string, items: readonly CollectionItem[]): CollectionRow[] {
  return items.length === 0 ? [] : [title, ...items];
}

function CollectionContent({ collectionId }: Readonly<{ collectionId: CollectionId }>): ReactNode {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { progress, isError, reload } = useCollectionProgress(collectionId);

  if (isError) return <ErrorScreen onRetry={reload} />;
  if (!progress) return <LoadingState />;

  return (
    <FlashList
      data={[
        ...listSectionRows(t('saved.collection.remaining'), progress.remainingItems),
        ...listSectionRows(t('saved.collection.visited'), progress.visitedItems),
      ]}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <Typography role="heading" variant="heading" style={styles.sectionTitle}>
            {row}
          </Typography>
        ) : (
          <CollectionItemView item={row} visitedPlaceIds={progress.visitedPlaceIds} />
        )
      }
      // Anchoring would scroll after a row that a visit moves to the other section.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Card style={styles.summary}>
          <Typography color="secondaryText">{t(`saved.collection.descriptions.${collectionId}`)}</Typography>
          <CollectionProgressBar progress={progress} />
        </Card>
      }
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}

export function CollectionScreen({ route }: NativeStackScreenProps<StackParamList, 'Collection'>): ReactNode {
  const { t } = useTranslation();
  const { collectionId } = route.params;
  return (
    <>
      <StackHeader title={t(`saved.collection.titles.${collectionId}`)} />
      <CollectionContent collectionId={collectionId} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
  sectionTitle: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
