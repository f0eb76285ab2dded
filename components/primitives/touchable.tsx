import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED_SCALE, SIZE } from '@/core/theme/tokens';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> &
  Readonly<{ onPress: () => void; style?: StyleProp<ViewStyle>; hasHaptics?: boolean }>;

/** The base of every control: a button role, a 44 pt target and pressed feedback. */
export function Touchable({
  onPress,
  style,
  hasHaptics = false,
  ...pressableProps
}: TouchableProps): ReactNode {
  function handlePress(): void {
    if (hasHaptics) void selectionAsync();
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget },
  pressed: { opacity: 0.8, transform: [{ scale: PRESSED_SCALE }] },
  disabled: { opacity: 0.5 },
});
