import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { CATEGORIES, type Category } from '@/core/catalog/place-attributes';
import type { MapPoint } from '@/core/map/map-point';
import { getClusterDiameter } from '@/core/map/marker-sizes';
import { PIN_COLORS } from '@/core/theme/tokens';

import { PlaceCount } from './place-count';

const RING_WIDTH_PX = 4.5;
const RING_INSET_PX = 1;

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
  const diameter = getClusterDiameter(point.placeCount);
  const radius = (diameter - RING_WIDTH_PX) / 2 - RING_INSET_PX;
  const circumference = 2 * Math.PI * radius;

  return (
    <PlaceCount count={point.placeCount} style={{ width: diameter, height: diameter }}>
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
    </PlaceCount>
  );
}
