import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCardStyle } from '@/components/primitives/card';
import { Icon, type IconName } from '@/components/primitives/icon';
import { Touchable, type TouchableProps } from '@/components/primitives/touchable';
import { Typography } from '@/components/primitives/typography';
import { SIZE, SPACING } from '@/core/theme/tokens';
import { useFontScale } from '@/core/theme/use-font-scale';

/** Two tiles share a row on a phone. The width grows with the text size, so large text gets a row each. */
const BASE_WIDTH = 136;

type ActionTileProps = TouchableProps & Readonly<{ icon: IconName; label: string }>;

export function ActionTile({ icon, label, ...touchableProps }: ActionTileProps): ReactNode {
  const flexBasis = BASE_WIDTH * useFontScale();
  return (
    <Touchable aria-label={label} style={[useCardStyle(), styles.tile, { flexBasis }]} {...touchableProps}>
      <Icon name={icon} color="accent" />
      <Typography variant="label" style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1 },
});
