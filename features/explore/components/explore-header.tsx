import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryChips } from '@/components/places/category-chips';
import { Chip, ChipRow } from '@/components/primitives/chip';
import { Icon } from '@/components/primitives/icon';
import { SwitchControl } from '@/components/primitives/switch-control';
import { Typography } from '@/components/primitives/typography';
import { SIZE, SPACING } from '@/core/theme/tokens';

import { LocationNotice } from './location-notice';
import type { ExploreState } from '../hooks/use-explore';

/** The origin, the filters and the result count. It scrolls away with the list. */
export function ExploreHeader({ explore }: Readonly<{ explore: ExploreState }>): ReactNode {
  const { t } = useTranslation();
  const { criteria, isSearching, origin, results, updateCriteria, openOriginSheet } = explore;
  const countText = results.isTruncated
    ? t('explore.minimumCount', { placeCount: results.totalCount })
    : t('common.placeCount', { count: results.totalCount });

  return (
    <View>
      <ChipRow>
        <Chip
          role="button"
          icon="navigate"
          label={origin.name}
          isSelected={false}
          onPress={openOriginSheet}
        />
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
      <ChipRow>
        <CategoryChips
          selectedCategories={criteria.categories}
          onChange={(categories) => updateCriteria({ categories })}
        />
      </ChipRow>
      <View style={styles.summary}>
        <Typography testID="explore-count" aria-live="polite" variant="label" color="secondaryText">
          {results.status === 'success' && countText}
        </Typography>
        <View style={styles.petFilter}>
          <Icon name="paw" size="sm" color="accent" />
          <Typography aria-hidden variant="label" style={styles.petLabel}>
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
  },
  petFilter: {
    flexShrink: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  petLabel: { flexShrink: 1 },
  notice: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
