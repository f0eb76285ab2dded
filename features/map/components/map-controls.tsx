import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FloatingSurface } from '@/components/primitives/floating-surface';
import { IconButton } from '@/components/primitives/icon-button';
import { SPACING } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';

import type { CatalogMapState } from '../hooks/use-catalog-map';
import type { RendererChoice } from '../hooks/use-renderer-choice';

type MapControlsProps = Readonly<{ map: CatalogMapState; rendererChoice: RendererChoice }>;

export function MapControls({
  map,
  rendererChoice: { usesTiles, switchRenderer },
}: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  // Above a card or below large text, a column would reach the chips on a small phone.
  const direction = (useIsLargeText() || map.selection) && styles.row;

  return (
    <View style={[styles.controls, direction]}>
      {switchRenderer && (
        <FloatingSurface>
          <IconButton
            icon="layers-outline"
            label={usesTiles ? t('map.useOfflineMap') : t('map.useTileMap')}
            hasHaptics
            onPress={switchRenderer}
          />
        </FloatingSurface>
      )}
      <FloatingSurface style={direction}>
        <IconButton icon="add" label={t('map.zoomIn')} onPress={() => map.controller.changeZoom(1)} />
        <IconButton icon="remove" label={t('map.zoomOut')} onPress={() => map.controller.changeZoom(-1)} />
      </FloatingSurface>
      <FloatingSurface>
        <IconButton
          icon="locate"
          color="accent"
          label={t('map.showMyLocation')}
          hasHaptics
          onPress={map.locateUser}
        />
      </FloatingSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignSelf: 'flex-end', gap: SPACING.xs, pointerEvents: 'box-none' },
  row: { flexDirection: 'row' },
});
