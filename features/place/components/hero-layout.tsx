import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/components/navigation/bottom-dock';
import { PlacePhoto } from '@/components/places/place-photo';
import type { PlaceSummary } from '@/core/catalog/place-summary';
import { RADIUS, SPACING } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import { useFavorite } from '@/features/saved/hooks/use-favorite';

import { BackgroundFade } from './background-fade';
import { FloatingToolbar, ToolbarButton } from './floating-toolbar';
import { useSharePlace } from '../hooks/use-share-place';

const HERO_HEIGHT = 272;
/** The scroll offset at which the hero has passed under the toolbar. */
const HERO_EXIT_OFFSET = 188;
const SCROLL_EVENT_INTERVAL_MS = 16;

/** Scrolls `children` under the photo of `place`, while Back, Share and Save stay in reach. */
export function HeroLayout({
  place,
  children,
}: Readonly<PropsWithChildren<{ place: PlaceSummary }>>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const sharePlace = useSharePlace(place);
  const { isFavorite, toggleFavorite } = useFavorite(place.id);
  const [isHeroVisible, setIsHeroVisible] = useState(true);

  return (
    <View testID="place-detail" style={styles.screen}>
      <FloatingToolbar title={isHeroVisible ? undefined : place.name}>
        <ToolbarButton icon="share-outline" label={t('place.share')} onPress={sharePlace} />
        <ToolbarButton
          icon={isFavorite ? 'bookmark' : 'bookmark-outline'}
          color={isFavorite ? 'accent' : 'text'}
          label={t(isFavorite ? 'place.unsave' : 'place.save')}
          hasHaptics
          onPress={toggleFavorite}
        />
      </FloatingToolbar>
      <ScrollView
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={(event) => setIsHeroVisible(event.nativeEvent.contentOffset.y < HERO_EXIT_OFFSET)}
      >
        <PlacePhoto place={place} style={{ height: top + HERO_HEIGHT }} />
        {/* Keeps the status bar legible over any photo. */}
        <BackgroundFade edge="top" height={2 * top} />
        <View
          style={[
            styles.content,
            { backgroundColor: colors.background, paddingBottom: bottomInset + SPACING.md },
          ]}
        >
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    marginTop: -RADIUS.xl,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    gap: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.md,
  },
});
