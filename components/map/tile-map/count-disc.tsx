import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { CATEGORIES } from '@/core/catalog/place-attributes';
import type { MapPoint } from '@/core/map/map-point';
import { getClusterDiameter } from '@/core/map/marker-sizes';
import { PIN_COLORS } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { COUNT_TEXT_STYLE } from '../place-count';

const BORDER_WIDTH_PX = 4;

/**
 * The place count of a cluster, as one native view, since Google makes a bitmap of every cluster. Each category of
 * the cluster colours a quarter of the border, and the largest also takes the remaining quarters.
 */
export function CountDisc({
  point: { placeCount, categoryCounts },
}: Readonly<{ point: MapPoint }>): ReactNode {
  const { colors } = useTheme();
  const diameter = getClusterDiameter(placeCount);
  const [largest, second = largest, third = largest, fourth = largest] = CATEGORIES.filter(
    (category) => categoryCounts[category] > 0,
  )
    .sort((a, b) => categoryCounts[b] - categoryCounts[a])
    .map((category) => PIN_COLORS[category]);

  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.disc,
        {
          width: diameter,
          height: diameter,
          lineHeight: diameter - 2 * BORDER_WIDTH_PX,
          borderRadius: diameter / 2,
          color: colors.text,
          backgroundColor: colors.surface,
          borderTopColor: largest,
          borderRightColor: second,
          borderBottomColor: third,
          borderLeftColor: fourth,
        },
      ]}
    >
      {placeCount}
    </Text>
  );
}

const styles = StyleSheet.create({
  disc: { ...COUNT_TEXT_STYLE, textAlign: 'center', borderWidth: BORDER_WIDTH_PX },
});
