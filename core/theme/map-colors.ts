const LIGHT_MAP_COLORS = {
  water: '#B4D8DC',
  land: '#F7F5EF',
  foreignLand: '#E1E5E0',
  park: '#DDEBD5',
  road: '#FFFFFF',
  /** Subway colours are mixed with this, so that they recede behind the markers. */
  subwayTint: '#F7F5EF',
  districtBorder: '#DCD7C9',
  regionBorder: '#B5AE9C',
  label: '#2A2D33',
  secondaryLabel: '#5B5E66',
};

export type MapColors = Readonly<typeof LIGHT_MAP_COLORS>;

/** Celadon water around paper-white land, and the same hues in graphite. */
export const MAP_COLORS: Record<'light' | 'dark', MapColors> = {
  light: LIGHT_MAP_COLORS,
  dark: {
    water: '#08191F',
    land: '#2A2D33',
    foreignLand: '#1B1F24',
    park: '#20302A',
    road: '#3C4048',
    subwayTint: '#3C4048',
    districtBorder: '#3F434C',
    regionBorder: '#626874',
    label: '#E2E3E6',
    secondaryLabel: '#A3A6AD',
  },
};

export const PIN_OUTLINE_COLOR = '#FFFFFF';
export const PIN_GLYPH_COLOR = '#111114';
export const MARKER_SHADOW = '0 1px 2px rgba(0, 0, 0, 0.3)';
