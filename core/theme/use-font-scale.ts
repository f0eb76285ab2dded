import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
export const MAX_REGULAR_FONT_SCALE = 1.3;

/** The system text size as a multiple of the default. It is clamped to the range from 1 to `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  return Math.min(Math.max(1, useWindowDimensions().fontScale), MAX_FONT_SCALE);
}

/** At a large text size, rows omit their decoration so that whole words fit. */
export function useIsLargeText(): boolean {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}
