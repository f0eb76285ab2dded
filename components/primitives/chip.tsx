import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACING, type ColorName } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { Typography } from './typography';

type ChipProps = Readonly<{
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  /** A `button` chip opens a sheet and shows a chevron. */
  role?: 'checkbox' | 'radio' | 'button';
}>;

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  color = 'accent',
  role = 'checkbox',
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const textColor = isSelected ? 'onAccent' : 'text';
  const pillColors = isSelected
    ? { backgroundColor: colors[color], borderColor: colors[color] }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hasHaptics
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size="sm" color={isSelected ? 'onAccent' : color} />}
        <Typography variant="label" color={textColor}>
          {label}
        </Typography>
        {role === 'button' && <Icon name="chevron-down" size="sm" color={textColor} />}
      </View>
    </Touchable>
  );
}

/** A full-width row of chips that scrolls sideways. */
export function ChipRow({ children }: Readonly<PropsWithChildren>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    minHeight: SIZE.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
});
