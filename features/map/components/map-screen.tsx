import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SettingsButton } from '@/components/navigation/settings-button';
import { FloatingSurface } from '@/components/primitives/floating-surface';
import { SearchField } from '@/components/primitives/search-field';
import { useHardwareBack } from '@/components/primitives/use-hardware-back';
import { SIZE, SPACING } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { HeaderScrim } from './header-scrim';
import { MapFilters } from './map-filters';
import { MapFrame } from './map-frame';
import { SearchResults } from './search-results';
import { useMapScreen } from '../hooks/use-map-screen';
import { useMeasuredSize } from '../hooks/use-measured-size';

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const screen = useMapScreen();
  const [size, handleLayout] = useMeasuredSize();
  const [searchBarSize, handleSearchBarLayout] = useMeasuredSize();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const belowSearchBar = { paddingTop: searchBarSize?.height };
  const isFocused = useIsFocused();

  useHardwareBack(
    isSearching ? () => setQuery('') : screen.map.clearSelection,
    isFocused && (isSearching || screen.map.selection !== null),
  );

  function showResult(placeId: string): void {
    Keyboard.dismiss();
    setQuery('');
    screen.map.showPlace(placeId);
  }

  return (
    <View testID="catalog-map" onLayout={handleLayout} style={styles.fill}>
      <View onLayout={handleSearchBarLayout} style={[styles.searchBar, { paddingTop: top + SPACING.sm }]}>
        <View style={styles.fill}>
          <SearchField
            isFloating
            value={query}
            placeholder={t('map.searchPlaceholder')}
            onChangeText={setQuery}
          />
        </View>
        <FloatingSurface style={styles.settings}>
          <SettingsButton />
        </FloatingSurface>
      </View>
      <View aria-hidden={isSearching} onTouchStart={Keyboard.dismiss} style={styles.fill}>
        <MapFrame
          map={screen.map}
          size={size}
          showsControls={!isSearching}
          onCameraRest={screen.saveMapCenter}
          header={
            <View style={[styles.filters, belowSearchBar]}>
              <HeaderScrim />
              <MapFilters screen={screen} />
            </View>
          }
        />
      </View>
      {isSearching && (
        <View style={[StyleSheet.absoluteFill, belowSearchBar, { backgroundColor: colors.background }]}>
          <SearchResults query={query} onSelect={showResult} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  searchBar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xxs,
    pointerEvents: 'box-none',
  },
  settings: { padding: (SIZE.searchField - SIZE.touchTarget) / 2 },
  filters: { pointerEvents: 'box-none' },
});
