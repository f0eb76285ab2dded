import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/primitives/typography';
import type { MapViewport } from '@/core/map/camera';
import { measureScaleBar } from '@/core/map/scale-bar';
import { applyOpacity, RADIUS, SPACING } from '@/core/theme/tokens';

import { useMapColors } from '../use-map-colors';

const CREDIT_FONT_SIZE = 9;
const BAR_LINE_WIDTH = 1.5;

type MapLegendProps = Readonly<{ viewport: MapViewport; bottomInset: number }>;

/** The scale bar and the credit for the map data. */
export function MapLegend({ viewport: { bounds, zoom }, bottomInset }: MapLegendProps): ReactNode {
  const { t } = useTranslation();
  const colors = useMapColors();
  const { distanceM, widthPx } = measureScaleBar((bounds.south + bounds.north) / 2, zoom);
  const backing = [styles.backing, { backgroundColor: applyOpacity(colors.land, 0.85) }];

  return (
    <View style={[styles.legend, { bottom: bottomInset + SPACING.xxs }]}>
      <View testID="scale-bar" style={backing}>
        <View style={[styles.bar, { width: widthPx, borderColor: colors.secondaryLabel }]} />
        <Typography variant="micro" color="secondaryText" allowFontScaling={false}>
          {distanceM < 1000
            ? t('common.distance.meters', { value: distanceM })
            : t('common.distance.kilometers', { value: distanceM / 1000 })}
        </Typography>
      </View>
      <View style={[backing, styles.creditBacking]}>
        <Typography variant="micro" color="secondaryText" allowFontScaling={false} style={styles.credit}>
          {t('map.credit')}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.xxs,
    pointerEvents: 'none',
  },
  backing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.sm,
  },
  bar: { height: SPACING.xxs + BAR_LINE_WIDTH, borderWidth: BAR_LINE_WIDTH, borderTopWidth: 0 },
  creditBacking: { flexShrink: 1 },
  credit: { flexShrink: 1, fontSize: CREDIT_FONT_SIZE, textAlign: 'right' },
});
