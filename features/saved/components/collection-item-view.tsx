import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { PlaceCard, useCarouselCardWidth } from '@/components/places/place-card';
import { PlaceFacts, PlaceRow } from '@/components/places/place-row';
import { Badge } from '@/components/primitives/badge';
import { Typography } from '@/components/primitives/typography';
import type { CollectionItem } from '@/core/catalog/collections';
import { useOpenPlace } from '@/core/navigation/use-stack-navigation';
import { SPACING } from '@/core/theme/tokens';

const INITIAL_CARD_COUNT = 3;

type CollectionItemViewProps = Readonly<{ item: CollectionItem; visitedPlaceIds: ReadonlySet<string> }>;

/** A row for an item of one place, and a titled carousel for an item of several. */
export function CollectionItemView({ item, visitedPlaceIds }: CollectionItemViewProps): ReactNode {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const cardWidth = useCarouselCardWidth();
  const [firstPlace] = item.places;
  const visitedBadge = <Badge icon="checkmark" color="accent" label={t('saved.collection.visited')} />;

  if (firstPlace && item.places.length === 1) {
    return (
      <View style={[styles.item, styles.inset]}>
        <PlaceRow place={firstPlace} onPress={openPlace}>
          <PlaceFacts place={firstPlace} />
          {visitedPlaceIds.has(firstPlace.id) && visitedBadge}
        </PlaceRow>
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
          <PlaceCard place={place} onPress={openPlace} style={[styles.card, { width: cardWidth }]}>
            {visitedPlaceIds.has(place.id) && visitedBadge}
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
  card: { flexGrow: 1 },
});
