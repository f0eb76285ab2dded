import { createContext, use } from 'react';

import { DARK_COLORS, LIGHT_COLORS, type Palette } from './tokens';

type Theme = Readonly<{ scheme: 'light' | 'dark'; colors: Palette }>;

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
