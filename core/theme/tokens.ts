import type { Category } from '@/core/catalog/place-attributes';

export const DARK_COLORS = {
  background: '#111114',
  surface: '#191B1E',
  raised: '#2A2D33',
  border: '#34373D',
  text: '#F0F0F0',
  secondaryText: '#A3A6AD',
  accent: '#2DD4BF',
  /** Text on an accent, danger or category fill. */
  onAccent: '#111114',
  danger: '#F87171',
  nature: '#4ADE80',
  history: '#F2C94C',
  culture: '#A78BFA',
  festival: '#FB923C',
} as const;

export type ColorName = keyof typeof DARK_COLORS;

export type Palette = Readonly<Record<ColorName, `#${string}`>>;

export const LIGHT_COLORS: Palette = {
  background: '#F0F0F0',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  border: '#DCDDE1',
  text: '#111114',
  secondaryText: '#5B5E66',
  accent: '#0F766E',
  onAccent: '#FFFFFF',
  danger: '#B91C1C',
  nature: '#147638',
  history: '#8A6508',
  culture: '#6D28D9',
  festival: '#C2410C',
};

/** Pins and artwork use the bright category colours in both modes. */
export const PIN_COLORS: Readonly<Record<Category, string>> = {
  nature: DARK_COLORS.nature,
  history: DARK_COLORS.history,
  culture: DARK_COLORS.culture,
  festival: DARK_COLORS.festival,
};

export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const RADIUS = { sm: 10, md: 14, lg: 18, row: 20, sheet: 22, xl: 24, pill: 999 } as const;

export const SIZE = {
  touchTarget: 44,
  button: 52,
  searchField: 52,
  chip: 34,
  tabBar: 78,
  thumbnail: 66,
  iconDisc: 36,
} as const;

export const ICON_SIZE = { sm: 16, md: 20, lg: 24, xl: 36 } as const;

export const DURATION_MS = { fast: 120, normal: 220, slow: 320 } as const;

export const PRESSED_SCALE = 0.97;

export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.18)';

export const TEXT_STYLES = {
  title: { fontSize: 30, lineHeight: 36, fontWeight: '800' },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Appends an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
