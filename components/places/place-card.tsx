import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyle } from '@/components/primitives/card';
import { Touchable, type TouchableProps } from '@/components/primitives/touchable';
import { Typography } from '@/components/primitives/typography';
import type { PlaceSummary } from '@/core/catalog/place-summary';
import { SPACING } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';

import { PlacePhoto } from './place-photo';
import { PlaceFacts } from './place-row';

const PHOTO_HEIGHT = 124;
const CAROUSEL_CARD_WIDTHS = { regularText: 220, largeText: 276 };

export function useCarouselCardWidth(): number {
  return CAROUSEL_CARD_WIDTHS[useIsLargeText() ? 'largeText' : 'regularText'];
}

type PlaceCardProps = Omit<TouchableProps, 'onPress' | 'children'> &
  Readonly<{
    place: PlaceSummary;
    distanceM?: number;
    onPress: (placeId: string) => void;
    /** Placed under the facts. */
    children?: ReactNode;
  }>;

/** A photo card, for favourites and carousels. */
export function PlaceCard({
  place,
  distanceM,
  onPress,
  style,
  children,
  ...touchableProps
}: PlaceCardProps): ReactNode {
  return (
    <Touchable
      testID="place-card"
      onPress={() => onPress(place.id)}
      style={[useCardStyle(), styles.card, style]}
      {...touchableProps}
    >
      <PlacePhoto place={place} style={styles.photo} />
      <View style={styles.text}>
        <Typography testID="place-name" variant="strong">
          {place.name}
        </Typography>
        <PlaceFacts place={place} distanceM={distanceM} />
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  photo: { height: PHOTO_HEIGHT },
  text: { gap: SPACING.xxs, padding: SPACING.sm },
});
