import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/navigation/bottom-dock';
import { PlacePhoto } from '@/components/places/place-photo';
import { useCardStyle } from '@/components/primitives/card';
import { Icon, type IconName } from '@/components/primitives/icon';
import { IconRow } from '@/components/primitives/icon-row';
import { Touchable } from '@/components/primitives/touchable';
import { COLLECTION_IDS, type CollectionId } from '@/core/catalog/collections';
import { useStackNavigation } from '@/core/navigation/use-stack-navigation';
import { RADIUS, SIZE, SPACING } from '@/core/theme/tokens';
import { useCollectionProgress } from '@/features/saved/hooks/use-collection-progress';
import type { CollectionProgress } from '@/features/saved/utils/collection-progress';

import { CollectionProgressBar } from './collection-progress-bar';

const COLLECTION_ICONS: Record<CollectionId, IconName> = {
  'world-heritage': 'earth',
  palaces: 'ribbon',
  'top-100': 'star',
};

const PREVIEW_PHOTO_COUNT = 4;

function PreviewPhotos({ progress }: Readonly<{ progress: CollectionProgress }>): ReactNode {
  const places = [...progress.remainingItems, ...progress.visitedItems]
    .slice(0, PREVIEW_PHOTO_COUNT)
    .flatMap((item) => item.places.slice(0, 1));
  return (
    <View style={styles.photos}>
      {places.map((place) => (
        <PlacePhoto key={place.id} place={place} style={styles.photo} />
      ))}
    </View>
  );
}

function CollectionCard({ collectionId }: Readonly<{ collectionId: CollectionId }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { progress, isError } = useCollectionProgress(collectionId);

  return (
    <Touchable
      onPress={() => navigation.navigate('Collection', { collectionId })}
      style={[useCardStyle(), styles.card]}
    >
      <IconRow
        icon={COLLECTION_ICONS[collectionId]}
        title={t(`saved.collection.titles.${collectionId}`)}
        subtitle={isError ? t('common.loadFailed') : undefined}
      >
        <Icon name="chevron-forward" color="secondaryText" />
      </IconRow>
      {progress && (
        <>
          <PreviewPhotos progress={progress} />
          <CollectionProgressBar progress={progress} />
        </>
      )}
    </Touchable>
  );
}

export function CollectionList(): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <ScrollView contentContainerStyle={[styles.list, { paddingBottom: bottomInset + SPACING.sm }]}>
      {COLLECTION_IDS.map((collectionId) => (
        <CollectionCard key={collectionId} collectionId={collectionId} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  card: { gap: SPACING.sm, padding: SPACING.md },
  photos: { flexDirection: 'row', gap: SPACING.xs },
  photo: { flex: 1, height: SIZE.thumbnail, borderRadius: RADIUS.md },
});
