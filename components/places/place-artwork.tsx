import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { Category, PlaceType } from '@/core/catalog/place-attributes';
import { PIN_COLORS } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { PLACE_TYPE_GLYPHS } from './place-glyphs';

/** The scene is 160 by 84 units around the 48-unit glyph. A square frame shows its middle. */
const VIEW_BOX = '-56 -22 160 84';
const FAR_RIDGE = 'M-56 26Q-44 8 -34 14T-14 22T8 20T34 24T60 18T80 17T104 12V62H-56Z';
const NEAR_RIDGE = 'M-56 36Q-36 26 -18 36T24 41T66 37T104 34V62H-56Z';

type PlaceArtworkProps = Readonly<{ category: Category; placeType: PlaceType }>;

/** Fills its parent with mountain ridges in the category colour and a drawing of the place type. */
export function PlaceArtwork({ category, placeType }: PlaceArtworkProps): ReactNode {
  const { colors, scheme } = useTheme();
  const layerProps = { fill: PIN_COLORS[category], fillOpacity: scheme === 'dark' ? 0.09 : 0.17 };

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={VIEW_BOX}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect x={-56} y={-22} width={160} height={84} {...layerProps} />
      <Circle cx={54} cy={2} r={7} {...layerProps} />
      <Path d={FAR_RIDGE} {...layerProps} />
      <Path d={NEAR_RIDGE} {...layerProps} />
      <Path
        d={PLACE_TYPE_GLYPHS[placeType]}
        fill="none"
        stroke={colors[category]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
