import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/core/theme/tokens';
import { useFontScale } from '@/core/theme/use-font-scale';
import { useTheme } from '@/core/theme/use-theme';

import { TAB_LIST_ROLE } from './tab-list-role';
import { Touchable } from './touchable';
import { Typography } from './typography';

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
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const flexWrap = fontScale > 1 ? 'wrap' : 'nowrap';
  return (
    <View
      {...TAB_LIST_ROLE}
      style={[styles.track, { flexWrap, backgroundColor: colors.surface, borderColor: colors.border }]}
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
              { borderColor: colors.surface, paddingHorizontal: SPACING.xxs * fontScale },
              isSelected && { backgroundColor: colors.accent },
            ]}
          >
            <Typography variant="label" color={isSelected ? 'onAccent' : 'secondaryText'} isCentered>
              {count === undefined ? label : `${label} ${t('common.number', { value: count })}`}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderWidth: StyleSheet.hairlineWidth, borderRadius: RADIUS.xl },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
