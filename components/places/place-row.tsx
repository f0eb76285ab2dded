import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { useCardStyle } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Touchable } from '@/components/primitives/touchable';
import { Typography } from '@/components/primitives/typography';
import type { PlaceSummary } from '@/core/catalog/place-summary';
import { formatDistance } from '@/core/i18n/format-distance';
import { RADIUS, SIZE, SPACING } from '@/core/theme/tokens';

import { PlacePhoto } from './place-photo';

type PlaceFactsProps = Readonly<{ place: PlaceSummary; distanceM?: number }>;

/** The category, district, distance and paw icon under the name of a place. */
export function PlaceFacts({ place, distanceM }: PlaceFactsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.facts}>
      <Typography variant="label" color={place.category}>
        {t(`common.category.${place.category}`)}
      </Typography>
      {distanceM !== undefined && <Typography variant="label">{formatDistance(t, distanceM)}</Typography>}
      <Typography variant="caption" color="secondaryText">
        {place.districtName ?? t(`common.region.${place.region}`)}
      </Typography>
      {place.isPetFriendly && (
        <View role="img" aria-label={t('common.petFriendly')}>
          <Icon name="paw" size="sm" color="accent" />
        </View>
      )}
    </View>
  );
}

type PlaceRowProps = PlaceFactsProps &
  Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> &
  Readonly<{
    onPress: (placeId: string) => void;
    /** Placed before the thumbnail, such as a date column. */
    leading?: ReactNode;
    trailing?: ReactNode;
    /** Replaces `PlaceFacts` under the name. */
    children?: ReactNode;
  }>;

export const PlaceRow = memo(function PlaceRow({
  place,
  distanceM,
  onPress,
  leading,
  trailing,
  children,
  ...accessibilityProps
}: PlaceRowProps): ReactNode {
  return (
    <Touchable
      testID="place-row"
      onPress={() => onPress(place.id)}
      style={[useCardStyle(), styles.row]}
      {...accessibilityProps}
    >
      {leading}
      <PlacePhoto place={place} style={styles.thumbnail} />
      <View style={styles.text}>
        <Typography testID="place-name" variant="strong" numberOfLines={3}>
          {place.name}
        </Typography>
        {children ?? <PlaceFacts place={place} distanceM={distanceM} />}
      </View>
      {trailing}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  thumbnail: { width: SIZE.thumbnail, height: SIZE.thumbnail, borderRadius: RADIUS.md },
  text: { flex: 1, gap: SPACING.xxs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
});
