import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@/core/geo/coordinates';
import { PIN_OUTLINE_COLOR } from '@/core/theme/map-colors';
import { applyOpacity, RADIUS } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { PlaneAnchor } from './plane-view';

const DOT_DIAMETER = 18;

export function LocationDot({ coordinates }: Readonly<{ coordinates: Coordinates }>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <PlaneAnchor
      coordinates={coordinates}
      accessible
      role="img"
      aria-label={t('map.yourLocation')}
      style={[styles.halo, { backgroundColor: applyOpacity(colors.accent, 0.18) }]}
    >
      <View style={[styles.dot, { backgroundColor: colors.accent }]} />
    </PlaneAnchor>
  );
}

const styles = StyleSheet.create({
  halo: { borderRadius: RADIUS.pill },
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: PIN_OUTLINE_COLOR,
  },
});
