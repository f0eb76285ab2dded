import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS } from '@/components/places/place-glyphs';
import type { MapPlace } from '@/core/map/map-point';
import { PIN_DIAMETERS_PX, PIN_GLYPH_RATIO, PIN_OUTLINE_WIDTH_PX } from '@/core/map/marker-sizes';
import { MARKER_SHADOW, PIN_GLYPH_COLOR, PIN_OUTLINE_COLOR } from '@/core/theme/map-colors';
import { PIN_COLORS } from '@/core/theme/tokens';

type PlacePinProps = Readonly<{ place: MapPlace; isSelected?: boolean }>;

/** A view, unlike an image, shows in the frame that mounts it. A selected pin is a drop with its tip on the place. */
export function PlacePin({ place: { category, importance }, isSelected = false }: PlacePinProps): ReactNode {
  const diameter = PIN_DIAMETERS_PX[isSelected ? 'selected' : importance];
  const disc = { width: diameter, height: diameter, backgroundColor: PIN_COLORS[category] };
  return (
    <View aria-hidden style={[styles.pin, disc, isSelected && styles.drop]}>
      <Ionicons
        name={CATEGORY_ICONS[category]}
        size={Math.round(diameter * PIN_GLYPH_RATIO)}
        color={PIN_GLYPH_COLOR}
        style={isSelected && styles.uprightGlyph}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PIN_DIAMETERS_PX.selected / 2,
    borderWidth: PIN_OUTLINE_WIDTH_PX,
    borderColor: PIN_OUTLINE_COLOR,
    boxShadow: MARKER_SHADOW,
  },
  drop: {
    borderBottomRightRadius: PIN_OUTLINE_WIDTH_PX,
    transform: [{ translateY: -PIN_DIAMETERS_PX.selected * Math.SQRT1_2 }, { rotate: '45deg' }],
  },
  uprightGlyph: { transform: [{ rotate: '-45deg' }] },
});
