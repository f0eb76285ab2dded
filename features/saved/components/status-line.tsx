import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/icon';
import { Typography } from '@/components/primitives/typography';
import { SPACING, type ColorName } from '@/core/theme/tokens';

type StatusLineProps = Readonly<{ icon: IconName; message: string; color?: ColorName }>;

/** One line of secondary information above a list. */
export function StatusLine({ icon, message, color = 'secondaryText' }: StatusLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} size="sm" color={color} />
      <Typography variant="caption" color={color} style={styles.message}>
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    paddingBottom: SPACING.sm,
  },
  message: { flex: 1 },
});
