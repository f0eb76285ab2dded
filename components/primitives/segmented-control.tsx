import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { Touchable } from './touchable';
import { Typography } from './typography';

/** Three segments share one row, so their labels cannot follow the system text size to 200%. */
const MAX_LABEL_FONT_SCALE = 1.3;

type SegmentedControlProps<Value extends string> = Readonly<{
  segments: readonly { value: Value; label: string; count?: number }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}>;

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {segments.map(({ value, label, count }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            hasHaptics
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              { borderColor: colors.surface },
              isSelected && { backgroundColor: colors.accent },
            ]}
          >
            <Typography
              variant="label"
              color={isSelected ? 'onAccent' : 'secondaryText'}
              isCentered
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {count === undefined ? label : `${label} ${count}`}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderWidth: StyleSheet.hairlineWidth, borderRadius: RADIUS.pill },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
