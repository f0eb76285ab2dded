import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, RADIUS, SIZE, type ColorName } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';
import { useTheme } from '@/core/theme/use-theme';

import { Icon, type IconName } from './icon';

type IconDiscProps = Readonly<{ icon: IconName; color?: ColorName; isLarge?: boolean }>;

/** The small disc leads a row, and renders nothing at a large text size. */
export function IconDisc({ icon, color = 'accent', isLarge = false }: IconDiscProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  if (isLargeText && !isLarge) return null;

  const diameter = isLarge ? 2 * SIZE.iconDisc : SIZE.iconDisc;
  return (
    <View
      style={[
        styles.disc,
        { width: diameter, height: diameter, backgroundColor: applyOpacity(colors[color], 0.14) },
      ]}
    >
      <Icon name={icon} color={color} size={isLarge ? 'xl' : 'md'} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
