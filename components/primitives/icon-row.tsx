import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { applyOpacity, LIGHT_COLORS, SIZE, SPACING, type ColorName } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { Icon, type IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Touchable } from './touchable';
import { Typography } from './typography';

type IconRowProps = Readonly<{ icon: IconName; title: string; subtitle?: string; color?: ColorName }>;

/** A row that leads with an icon disc. `children` are placed at its end. */
export function IconRow({
  icon,
  title,
  subtitle,
  color,
  children,
}: PropsWithChildren<IconRowProps>): ReactNode {
  return (
    <View style={styles.row}>
      <IconDisc icon={icon} color={color} />
      <View style={styles.text}>
        <Typography variant="strong">{title}</Typography>
        {subtitle !== undefined && (
          <Typography variant="caption" color="secondaryText">
            {subtitle}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}

export function ActionRow({
  onPress,
  ...rowProps
}: IconRowProps & Readonly<{ onPress: () => void }>): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <IconRow {...rowProps}>
        <Icon name="chevron-forward" color="secondaryText" />
      </IconRow>
    </Touchable>
  );
}

type SwitchRowProps = IconRowProps & Readonly<{ isOn: boolean; onChange: (isOn: boolean) => void }>;

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <IconRow {...rowProps}>
      <Switch
        aria-label={rowProps.title}
        value={isOn}
        onValueChange={onChange}
        hitSlop={SPACING.sm}
        thumbColor={LIGHT_COLORS.surface}
        trackColor={{ true: colors.accent, false: applyOpacity(colors.secondaryText, 0.6) }}
      />
    </IconRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
