import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { PlaceSummary } from '@/core/catalog/place-summary';
import { DURATION_MS } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { PlaceArtwork } from './place-artwork';

type PlacePhotoProps = Readonly<{
  place: Pick<PlaceSummary, 'category' | 'placeType' | 'imageUrl'>;
  style: StyleProp<ViewStyle>;
}>;

/** The artwork lies under the photo, so it shows whenever the photo is missing, loading or not cached. */
export function PlacePhoto({ place, style }: PlacePhotoProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surface }, style]}>
      <PlaceArtwork category={place.category} placeType={place.placeType} />
      {place.imageUrl !== null && (
        <Image
          source={place.imageUrl}
          recyclingKey={place.imageUrl}
          cachePolicy="disk"
          contentFit="cover"
          transition={DURATION_MS.fast}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
