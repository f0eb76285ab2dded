import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING, type ColorName } from '@/core/theme/tokens';

import { Icon, type IconName } from './icon';
import { IconDisc } from './icon-disc';
import { SwitchControl } from './switch-control';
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
  return (
    <IconRow {...rowProps}>
      <SwitchControl label={rowProps.title} isOn={isOn} onChange={onChange} />
    </IconRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, paddingVertical: SPACING.xxs },
});
