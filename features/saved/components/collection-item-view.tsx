import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { PlaceCard } from '@/components/places/place-card';
import { PlaceRow } from '@/components/places/place-row';
import { Badge } from '@/components/primitives/badge';
import { Icon } from '@/components/primitives/icon';
import { Typography } from '@/components/primitives/typography';
import type { CollectionItem } from '@/core/catalog/collections';
import { useOpenPlace } from '@/core/navigation/use-stack-navigation';
import { SPACING } from '@/core/theme/tokens';

const CARD_WIDTH = 200;
const INITIAL_CARD_COUNT = 3;

type CollectionItemViewProps = Readonly<{ item: CollectionItem; visitedPlaceIds: ReadonlySet<string> }>;

/** A row for an item of one place, and a titled carousel for an item of several. */
export function CollectionItemView({ item, visitedPlaceIds }: CollectionItemViewProps): ReactNode {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const [firstPlace] = item.places;

  if (firstPlace && item.places.length === 1) {
    const checkmark = visitedPlaceIds.has(firstPlace.id) && (
      <Icon name="checkmark-circle" size="lg" color="accent" />
    );
    return (
      <View style={[styles.item, styles.inset]}>
        <PlaceRow place={firstPlace} onPress={openPlace} trailing={checkmark} />
      </View>
    );
  }

  return (
    <View style={styles.item}>
      <View style={[styles.inset, styles.carouselHeader]}>
        <Typography role="heading" variant="strong">
          {item.name}
        </Typography>
        <Typography variant="caption" color="secondaryText">
          {t('common.placeCount', { count: item.places.length })}
        </Typography>
      </View>
      <FlatList
        // A recycled carousel would keep the scroll offset of its previous item.
        key={item.id}
        horizontal
        showsHorizontalScrollIndicator={false}
        initialNumToRender={INITIAL_CARD_COUNT}
        data={item.places}
        renderItem={({ item: place }) => (
          <PlaceCard place={place} onPress={openPlace} style={styles.card}>
            {visitedPlaceIds.has(place.id) && (
              <Badge icon="checkmark" color="accent" label={t('saved.collection.visited')} />
            )}
          </PlaceCard>
        )}
        contentContainerStyle={[styles.inset, styles.carousel]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.sm },
  inset: { paddingHorizontal: SPACING.md },
  carouselHeader: { paddingVertical: SPACING.xs },
  carousel: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  card: { width: CARD_WIDTH, flexGrow: 1 },
});
