import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE, SPACING, type ColorName } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';
import { Typography } from './typography';

export type LabeledAction = Readonly<{ label: string; onPress: () => void }>;

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorName; border?: ColorName; content: ColorName }> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'raised', border: 'border', content: 'text' },
  danger: { fill: 'danger', content: 'onAccent' },
  text: { content: 'accent' },
};

type ButtonProps = TouchableProps &
  Readonly<{ label: string; icon?: IconName; variant?: ButtonVariant; isCompact?: boolean }>;

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={content} size={isCompact ? 'sm' : 'md'} />}
      <Typography variant={isCompact ? 'label' : 'strong'} color={content} isCentered style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    // A pill for one line. A larger radius would cut into a label of several lines.
    borderRadius: SIZE.button / 2,
  },
  regular: { minHeight: SIZE.button, paddingHorizontal: SPACING.lg },
  compact: { paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
