import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { ICON_SIZE, type ColorName } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';
import { useTheme } from '@/core/theme/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = Readonly<{ name: IconName; size?: keyof typeof ICON_SIZE; color?: ColorName }>;

/** Decorative: the control around an icon carries the label. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  // Beside large text, a small icon grows to the size of a button's icon.
  const minSize = useIsLargeText() ? ICON_SIZE.lg : 0;
  return <Ionicons aria-hidden name={name} size={Math.max(ICON_SIZE[size], minSize)} color={colors[color]} />;
}
