import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SIZE, SPACING, type ColorName } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { useCardStyle } from './card';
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
        <Typography variant="label" color={textColor} style={styles.label}>
          {label}
        </Typography>
        {role === 'button' && <Icon name="chevron-down" size="sm" color={textColor} />}
      </View>
    </Touchable>
  );
}

/** A full-width row of chips that scrolls sideways. A chevron at the edge shows that more chips follow. */
export function ChipRow({ children }: Readonly<PropsWithChildren>): ReactNode {
  const cardStyle = useCardStyle();
  const [rowWidth, setRowWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const hasHiddenChips = contentWidth - SPACING.md > rowWidth + SIZE.touchTarget;

  return (
    <View onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.x > 0)}
        contentContainerStyle={styles.rowContent}
      >
        {children}
      </ScrollView>
      {hasHiddenChips && !isScrolled && (
        <View style={[cardStyle, styles.overflowHint]}>
          <Icon name="chevron-forward" size="sm" />
        </View>
      )}
    </View>
  );
}

/** Chips that wrap, so that all of them are in view. */
export function ChipGroup(viewProps: Readonly<ViewProps>): ReactNode {
  return <View style={styles.group} {...viewProps} />;
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center', paddingVertical: SPACING.xxs },
  pill: {
    minHeight: SIZE.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs / 2,
    borderWidth: 1,
    borderRadius: RADIUS.xl,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  overflowHint: {
    position: 'absolute',
    top: SPACING.xxs,
    bottom: SPACING.xxs,
    right: 0,
    justifyContent: 'center',
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
    pointerEvents: 'none',
  },
  rowContent: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
});
