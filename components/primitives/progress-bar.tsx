import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { applyOpacity, type ColorName } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

type ProgressBarProps = Readonly<{
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
  height?: number;
}>;

export function ProgressBar({ fraction, label, color = 'accent', height = 6 }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar
        progress={fraction}
        animated={false}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors[color]}
        unfilledColor={applyOpacity(colors[color], 0.2)}
      />
    </View>
  );
}
