import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import type { Language } from '@/core/i18n/languages';
import {
  LABEL_FONT_SIZES,
  LABEL_LINE_HEIGHT_RATIO,
  type LabelKind,
  type MapLabel,
} from '@/core/map/label-layout';
import { getTextStyle } from '@/core/theme/fonts';
import type { MapColors } from '@/core/theme/map-colors';
import { SIZE, type TextVariant } from '@/core/theme/tokens';

import { useMapColors } from '../use-map-colors';
import { PlaneAnchor } from './plane-view';

const LABEL_STYLES: Record<LabelKind, { variant: TextVariant; color: keyof MapColors }> = {
  city: { variant: 'heading', color: 'label' },
  province: { variant: 'caption', color: 'secondaryLabel' },
  district: { variant: 'label', color: 'secondaryLabel' },
  place: { variant: 'caption', color: 'label' },
  station: { variant: 'body', color: 'secondaryLabel' },
};

/** The box is wider than the text, which hugs the side that faces the labelled point. */
function getTextAlign({ box }: MapLabel): TextStyle['textAlign'] {
  if (Math.abs(box.x) < box.width / 2) return 'center';
  return box.x > 0 ? 'left' : 'right';
}

type LabelTextProps = Readonly<{ label: MapLabel; language: Language }>;

export const LabelText = memo(function LabelText({ label, language }: LabelTextProps): ReactNode {
  const mapColors = useMapColors();
  const { variant, color } = LABEL_STYLES[label.kind];
  const fontSize = LABEL_FONT_SIZES[label.kind];
  const { x, y, width, height } = label.box;
  const textStyle: TextStyle = {
    ...getTextStyle(variant, language),
    fontSize,
    lineHeight: fontSize * LABEL_LINE_HEIGHT_RATIO,
    color: mapColors[color],
    textShadowColor: mapColors.land,
    textAlign: getTextAlign(label),
    minWidth: width,
    maxWidth: width,
    left: x + (SIZE.touchTarget - width) / 2,
    top: y + (SIZE.touchTarget - height) / 2,
  };

  return (
    <PlaneAnchor coordinates={label} aria-hidden>
      <Text
        testID="map-label"
        allowFontScaling={false}
        numberOfLines={label.lineCount}
        style={[styles.text, textStyle]}
      >
        {label.text}
      </Text>
    </PlaneAnchor>
  );
}, isEqual);

const styles = StyleSheet.create({
  text: { position: 'absolute', textShadowRadius: 3, textShadowOffset: { width: 0, height: 0 } },
});
