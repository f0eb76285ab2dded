const LIGHT_MAP_COLORS = {
  water: '#BFDDE0',
  shallowWater: '#A9CFD3',
  land: '#F7F5EF',
  foreignLand: '#DFE4E0',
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
    water: '#0B181D',
    shallowWater: '#14333A',
    land: '#24272C',
    foreignLand: '#181B1F',
    park: '#20302A',
    road: '#3C4048',
    subwayTint: '#3C4048',
    districtBorder: '#383C44',
    regionBorder: '#5A606B',
    label: '#E2E3E6',
    secondaryLabel: '#A3A6AD',
  },
};
