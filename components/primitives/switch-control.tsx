import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { applyOpacity, LIGHT_COLORS, SPACING } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

type SwitchControlProps = Readonly<{ label: string; isOn: boolean; onChange: (isOn: boolean) => void }>;

/** The platform switch in the app's colours. `label` is read by screen readers and not drawn. */
export function SwitchControl({ label, isOn, onChange }: SwitchControlProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Switch
      // Switch does not map `aria-label` to its native view.
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      hitSlop={SPACING.sm}
      thumbColor={LIGHT_COLORS.surface}
      trackColor={{ true: colors.accent, false: applyOpacity(colors.secondaryText, 0.6) }}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  // The default on iOS is `flex-start`.
  control: { alignSelf: 'center' },
});
