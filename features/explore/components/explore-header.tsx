import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryChips } from '@/components/places/category-chips';
import { Chip, ChipRow } from '@/components/primitives/chip';
import { Icon } from '@/components/primitives/icon';
import { SwitchControl } from '@/components/primitives/switch-control';
import { Touchable } from '@/components/primitives/touchable';
import { Typography } from '@/components/primitives/typography';
import { SIZE, SPACING } from '@/core/theme/tokens';
import { useFontScale } from '@/core/theme/use-font-scale';

import { LocationNotice } from './location-notice';
import type { ExploreState } from '../hooks/use-explore';

const MIN_ORIGIN_WIDTH = 100;

/** The filters, the origin and the result count. It scrolls away with the list. */
export function ExploreHeader({ explore }: Readonly<{ explore: ExploreState }>): ReactNode {
  const { t } = useTranslation();
  const { criteria, isSearching, origin, results, updateCriteria, openOriginSheet } = explore;
  const fontScale = useFontScale();
  const countText = results.isTruncated
    ? t('explore.minimumCount', { placeCount: results.totalCount })
    : t('common.placeCount', { count: results.totalCount });

  return (
    <View>
      <ChipRow>
        <CategoryChips
          selectedCategories={criteria.categories}
          onChange={(categories) => updateCriteria({ categories })}
        />
      </ChipRow>
      <ChipRow>
        <Chip
          icon="star"
          label={t('explore.mustSee')}
          isSelected={criteria.isMustSee}
          onPress={() => updateCriteria({ isMustSee: !criteria.isMustSee })}
        />
        <Chip
          icon="earth"
          label={t('explore.worldHeritage')}
          isSelected={criteria.isWorldHeritage}
          onPress={() => updateCriteria({ isWorldHeritage: !criteria.isWorldHeritage })}
        />
      </ChipRow>

      <View style={styles.summary}>
        <View style={[styles.origin, { flexBasis: MIN_ORIGIN_WIDTH * fontScale }]}>
          <Touchable aria-label={origin.name} onPress={openOriginSheet} style={styles.originButton}>
            <Typography variant="label" color="accent" style={styles.label}>
              {origin.name}
            </Typography>
            <Icon name="chevron-down" size="sm" color="accent" />
          </Touchable>
          <Typography
            testID="explore-count"
            accessibilityLiveRegion="polite"
            variant="caption"
            color="secondaryText"
            style={styles.count}
          >
            {results.status === 'success' && countText}
          </Typography>
        </View>
        <View style={styles.petFilter}>
          <Typography aria-hidden variant="label" style={styles.label}>
            {t('common.petFriendly')}
          </Typography>
          <SwitchControl
            label={t('common.petFriendly')}
            isOn={criteria.isPetFriendly}
            onChange={(isPetFriendly) => updateCriteria({ isPetFriendly })}
          />
        </View>
      </View>
      {!origin.coordinates && !isSearching && (
        <View style={styles.notice}>
          <LocationNotice origin={origin} onSearchCity={openOriginSheet} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xxs,
    paddingBottom: SPACING.xs,
  },
  origin: { flexGrow: 1, alignItems: 'flex-start' },
  // The touch target extends over the count below the label.
  originButton: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingBottom: SPACING.lg,
    marginBottom: -SPACING.lg,
  },
  count: { pointerEvents: 'none' },
  petFilter: {
    flexShrink: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
  notice: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
