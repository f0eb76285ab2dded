import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/navigation/bottom-dock';
import type { Camera } from '@/core/map/camera';
import type { Size } from '@/core/map/projection';
import { SPACING } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';

import { MapCanvas } from './map-canvas';
import { MapControls } from './map-controls';
import { SelectionCard } from './selection-card';
import type { CatalogMapState } from '../hooks/use-catalog-map';
import { useRendererChoice } from '../hooks/use-renderer-choice';

/** Keeps Google's logo, or the scale bar and the data credit, uncovered. */
const CREDIT_STRIP_HEIGHT = SPACING.xxl;

type MapFrameProps = Readonly<{
  map: CatalogMapState;
  /** Null until the parent, which this fills, has been measured. */
  size: Size | null;
  /** Floats over the top of the map. */
  header?: ReactNode;
  showsControls?: boolean;
  onCameraRest?: (camera: Camera) => void;
}>;

/** A map under its floating controls and the card of the selected place. */
export function MapFrame({
  map,
  size,
  header,
  showsControls = true,
  onCameraRest,
}: MapFrameProps): ReactNode {
  const rendererChoice = useRendererChoice();
  const bottomInset = useBottomInset();
  const hasTallCard = useIsLargeText() && map.selection !== null;

  const overlay = (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        !showsControls && styles.hidden,
        { paddingBottom: bottomInset + CREDIT_STRIP_HEIGHT },
      ]}
    >
      {header}
      <View style={styles.footer}>
        {!hasTallCard && <MapControls map={map} rendererChoice={rendererChoice} />}
        {map.selection && <SelectionCard selection={map.selection} onClose={map.clearSelection} />}
      </View>
    </View>
  );

  if (!size) return overlay;
  return (
    <MapCanvas Renderer={rendererChoice.Renderer} map={map} size={size} onCameraRest={onCameraRest}>
      {overlay}
    </MapCanvas>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  footer: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
