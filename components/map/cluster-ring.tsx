import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { CATEGORIES, type Category } from '@/core/catalog/place-attributes';
import type { MapPoint } from '@/core/map/map-point';
import { getMarkerDiameter } from '@/core/map/marker-sizes';
import { getTextStyle } from '@/core/theme/fonts';
import { PIN_COLORS, RADIUS, TEXT_STYLES } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

const RING_WIDTH_PX = 3.5;
const RING_INSET_PX = 1.5;

/** Keeps one festival among a thousand places visible. */
const MIN_ARC_LENGTH_PX = 3;

type Arc = Readonly<{ category: Category; offset: number; length: number }>;

function listArcs({ categoryCounts, placeCount }: MapPoint, circumference: number): Arc[] {
  const categories = CATEGORIES.filter((category) => categoryCounts[category] > 0);
  const sharedLength = circumference - categories.length * MIN_ARC_LENGTH_PX;
  const arcs: Arc[] = [];
  let offset = 0;
  for (const category of categories) {
    const length = MIN_ARC_LENGTH_PX + (sharedLength * categoryCounts[category]) / placeCount;
    arcs.push({ category, offset, length });
    offset += length;
  }
  return arcs;
}

/** The place count of a cluster, inside a ring that is divided by category. */
export function ClusterRing({ point }: Readonly<{ point: MapPoint }>): ReactNode {
  const { colors } = useTheme();
  const diameter = getMarkerDiameter(point);
  const radius = (diameter - RING_WIDTH_PX) / 2 - RING_INSET_PX;
  const circumference = 2 * Math.PI * radius;

  return (
    <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor: colors.surface }]}>
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        {listArcs(point, circumference).map(({ category, offset, length }) => (
          <Circle
            key={category}
            cx={diameter / 2}
            cy={diameter / 2}
            r={radius}
            fill="none"
            stroke={PIN_COLORS[category]}
            strokeWidth={RING_WIDTH_PX}
            strokeDasharray={[length, circumference - length]}
            strokeDashoffset={circumference - offset}
          />
        ))}
      </Svg>
      <Text allowFontScaling={false} style={[styles.count, { color: colors.text }]}>
        {point.placeCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.3)',
  },
  count: { ...getTextStyle('label', 'en'), fontSize: TEXT_STYLES.micro.fontSize },
});
