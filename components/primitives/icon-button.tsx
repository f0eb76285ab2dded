import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, type ColorName } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { Icon, type IconName } from './icon';
import { getLargeContentViewerProps } from './large-content-viewer';
import { Touchable, type TouchableProps } from './touchable';

type IconButtonProps = TouchableProps &
  Readonly<{ icon: IconName; label: string; color?: ColorName; fill?: ColorName }>;

export function IconButton({
  icon,
  label,
  color,
  fill,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      {...getLargeContentViewerProps(label)}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} size="lg" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
