import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { BRAND_MARK_PATH } from '@/core/theme/brand-mark-path';
import { DARK_COLORS, LIGHT_COLORS } from '@/core/theme/tokens';

type IconSpecification = Readonly<{ sizePx: number; markScale: number; color: string; background?: string }>;

/** Android masks an adaptive icon to its middle 61%. */
const ADAPTIVE_MARK_SCALE = 0.62;

const ICONS: Record<string, IconSpecification> = {
  app: { sizePx: 1024, markScale: 0.92, color: DARK_COLORS.accent, background: DARK_COLORS.surface },
  adaptive: { sizePx: 1024, markScale: ADAPTIVE_MARK_SCALE, color: DARK_COLORS.accent },
  monochrome: { sizePx: 1024, markScale: ADAPTIVE_MARK_SCALE, color: 'white' },
  notification: { sizePx: 96, markScale: 1.2, color: 'white' },
  'splash-light': { sizePx: 1024, markScale: 1, color: LIGHT_COLORS.accent },
  'splash-dark': { sizePx: 1024, markScale: 1, color: DARK_COLORS.accent },
};

for (const [name, { sizePx, markScale, color, background }] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="-50 -50 100 100">
    <path d="${BRAND_MARK_PATH}" fill="${color}" fill-rule="evenodd" transform="scale(${markScale}) translate(-50 -51)"/>
  </svg>`;
  writeFileSync(`assets/icons/${name}.png`, new Resvg(svg, { background }).render().asPng());
}
