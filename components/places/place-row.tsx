import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { useCardStyle } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Touchable } from '@/components/primitives/touchable';
import { Typography } from '@/components/primitives/typography';
import type { PlaceSummary } from '@/core/catalog/place-summary';
import { formatDistance } from '@/core/i18n/format-distance';
import { SPACING } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';

import { PlaceThumbnail } from './place-thumbnail';

const MIN_TEXT_WIDTH = 176;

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
      <View style={styles.area}>
        <Typography variant="caption" color="secondaryText" style={styles.areaName}>
          {place.districtName ?? t(`common.region.${place.region}`)}
        </Typography>
        {place.isPetFriendly && (
          <View role="img" aria-label={t('common.petFriendly')}>
            <Icon name="paw" size="sm" color="accent" />
          </View>
        )}
      </View>
    </View>
  );
}

type PlaceRowProps = PlaceFactsProps &
  Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> &
  Readonly<{
    onPress: (placeId: string) => void;
    /** A date column: before the thumbnail, above it in a narrow row, and omitted at a large text size. */
    leading?: ReactNode;
    /** Replaces `PlaceFacts` under the name. */
    children?: ReactNode;
  }>;

export const PlaceRow = memo(function PlaceRow({
  place,
  distanceM,
  onPress,
  leading,
  children,
  ...accessibilityProps
}: PlaceRowProps): ReactNode {
  const hasLeading = !useIsLargeText() && leading !== undefined;

  return (
    <Touchable
      testID="place-row"
      onPress={() => onPress(place.id)}
      style={[useCardStyle(), styles.row]}
      {...accessibilityProps}
    >
      {hasLeading ? (
        <View style={styles.leading}>
          {leading}
          <PlaceThumbnail place={place} />
        </View>
      ) : (
        <PlaceThumbnail place={place} />
      )}
      <View style={[styles.text, hasLeading ? styles.textBesideLeading : styles.fill]}>
        <Typography testID="place-name" variant="strong">
          {place.name}
        </Typography>
        {children ?? <PlaceFacts place={place} distanceM={distanceM} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  leading: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  text: { gap: SPACING.xxs },
  fill: { flex: 1 },
  textBesideLeading: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH },
  area: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  areaName: { flexShrink: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
});
