import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PlaceSummary } from '@/core/catalog/place-summary';
import { RADIUS, SIZE } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';

import { PlacePhoto } from './place-photo';

/** The photo that leads a row. It renders nothing at a large text size. */
export function PlaceThumbnail({ place }: Readonly<{ place: PlaceSummary }>): ReactNode {
  return !useIsLargeText() && <PlacePhoto place={place} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZE.thumbnail, height: SIZE.thumbnail, borderRadius: RADIUS.md },
});
