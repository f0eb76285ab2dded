import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/core/theme/use-theme';

type BackgroundFadeProps = Readonly<{ edge: 'top' | 'bottom'; height: number }>;

/** Fades the content of its parent into the screen background towards `edge`. */
export function BackgroundFade({ edge, height }: BackgroundFadeProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const topOpacity = edge === 'top' ? 1 : 0;

  return (
    <View aria-hidden style={[styles.fade, { [edge]: 0, height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={topOpacity} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={1 - topOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
