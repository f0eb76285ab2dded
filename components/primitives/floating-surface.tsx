import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { applyOpacity, FLOATING_SHADOW, RADIUS } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

/** Keeps text legible over any part of the map. */
const GLASS_TINT_OPACITY = 0.75;

function GlassBackground({ borderRadius }: Readonly<{ borderRadius: number }>): ReactNode {
  const { scheme, colors } = useTheme();
  const tintColor = applyOpacity(colors.surface, GLASS_TINT_OPACITY);
  const style = [StyleSheet.absoluteFill, styles.glass, { borderRadius }];

  if (isLiquidGlassAvailable()) return <GlassView colorScheme={scheme} tintColor={tintColor} style={style} />;
  return <BlurView tint={scheme} style={[style, { backgroundColor: tintColor }]} />;
}

type FloatingSurfaceProps = ViewProps & Readonly<{ radius?: keyof typeof RADIUS }>;

/** A container that floats over content: glass on iOS, a solid surface on Android. */
export function FloatingSurface({
  radius = 'pill',
  style,
  children,
  ...viewProps
}: FloatingSurfaceProps): ReactNode {
  const { colors } = useTheme();
  const borderRadius = RADIUS[radius];
  const isGlass = Platform.OS === 'ios';

  return (
    <View
      style={[
        styles.surface,
        { borderRadius, borderColor: colors.border },
        !isGlass && { backgroundColor: colors.surface },
        style,
      ]}
      {...viewProps}
    >
      {isGlass && <GlassBackground borderRadius={borderRadius} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderWidth: StyleSheet.hairlineWidth, boxShadow: FLOATING_SHADOW },
  glass: { overflow: 'hidden', pointerEvents: 'none' },
});
