import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/navigation/bottom-dock';
import { TabScreen } from '@/components/navigation/tab-screen';
import { Button } from '@/components/primitives/button';
import { SearchField } from '@/components/primitives/search-field';
import { Sheet } from '@/components/primitives/sheet';
import { FLOATING_SHADOW, SPACING } from '@/core/theme/tokens';

import { ExploreList } from './explore-list';
import { OriginPicker } from './origin-picker';
import { useExplore } from '../hooks/use-explore';

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const explore = useExplore();
  const { criteria, origin, isOriginSheetOpen, updateCriteria, closeOriginSheet } = explore;

  function selectOrigin(originId: string): void {
    origin.select(originId);
    closeOriginSheet();
  }

  return (
    <TabScreen title={t('common.tabs.Explore')}>
      <View style={styles.search}>
        <SearchField
          value={criteria.query}
          placeholder={t('explore.searchPlaceholder')}
          onChangeText={(query) => updateCriteria({ query })}
        />
      </View>
      <ExploreList explore={explore} />
      {origin.isStale && (
        <Button
          isCompact
          icon="refresh"
          label={t('explore.refresh')}
          onPress={origin.refresh}
          style={[styles.refreshButton, { bottom: bottomInset + SPACING.xs }]}
        />
      )}
      {isOriginSheetOpen && (
        <Sheet isFullHeight title={t('explore.origin.title')} onClose={closeOriginSheet}>
          <OriginPicker selectedId={origin.id} onSelect={selectOrigin} />
        </Sheet>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  refreshButton: { position: 'absolute', alignSelf: 'center', maxWidth: '90%', boxShadow: FLOATING_SHADOW },
});
