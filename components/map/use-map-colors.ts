import { MAP_COLORS, type MapColors } from '@/core/theme/map-colors';
import { useTheme } from '@/core/theme/use-theme';

export function useMapColors(): MapColors {
  return MAP_COLORS[useTheme().scheme];
}
