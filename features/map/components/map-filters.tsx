import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryChips } from '@/components/places/category-chips';
import { Banner } from '@/components/primitives/banner';
import { Chip, ChipRow } from '@/components/primitives/chip';
import { CATEGORIES } from '@/core/catalog/place-attributes';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/core/theme/tokens';

import type { MapScreenState } from '../hooks/use-map-screen';

/** The layer and pet chips, and the banner under them. */
export function MapFilters({ screen }: Readonly<{ screen: MapScreenState }>): ReactNode {
  const { t } = useTranslation();
  const { map, filter, needsLocationPermission, setCategories, togglePetFriendly } = screen;
  const hasLayers = filter.categories.length > 0;

  return (
    <>
      <ChipRow>
        <CategoryChips selectedCategories={filter.categories} onChange={setCategories} />
        <Chip
          icon="paw"
          label={t('common.petFriendly')}
          isSelected={filter.isPetFriendly}
          onPress={togglePetFriendly}
        />
      </ChipRow>
      {!map.selection && (!hasLayers || needsLocationPermission) && (
        <View style={styles.banner}>
          {hasLayers ? (
            <Banner
              icon="location-outline"
              message={t('map.locationBanner')}
              action={{ label: t('common.enableLocation'), onPress: map.locateUser }}
            />
          ) : (
            <Banner
              icon="eye-off-outline"
              message={t('map.noLayers')}
              action={{ label: t('map.showAllLayers'), onPress: () => setCategories(CATEGORIES) }}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginTop: SPACING.xxs,
    marginHorizontal: SPACING.md,
    borderRadius: RADIUS.row,
    boxShadow: FLOATING_SHADOW,
  },
});
