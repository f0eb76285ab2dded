import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, RADIUS, SPACING, type ColorName } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { Icon, type IconName } from './icon';
import { Typography } from './typography';

type BadgeProps = Readonly<{ label: string; color?: ColorName; icon?: IconName }>;

export function Badge({ label, color = 'secondaryText', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { borderColor: applyOpacity(colors[color], 0.45) }]}>
      {icon && <Icon name={icon} size="sm" color={color} />}
      <Typography variant="label" color={color} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs / 2,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
});
