import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** The system text size as a multiple of the default. Smaller sizes count as 1. */
export function useFontScale(): number {
  return Math.max(1, useWindowDimensions().fontScale);
}

/** At a large text size, rows omit their decoration so that whole words fit. */
export function useIsLargeText(): boolean {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}
