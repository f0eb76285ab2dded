import { writeFileSync } from 'node:fs';
import path from 'node:path';

import glyphCodes from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { Resvg } from '@resvg/resvg-js';

import { CATEGORY_ICONS } from '@/components/places/place-glyphs';
import { CATEGORIES, type Category } from '@/core/catalog/place-attributes';
import { PIN_DIAMETERS_PX, PIN_MARGIN_PX, SELECTED_PIN_SIZE } from '@/core/map/marker-sizes';
import type { Size } from '@/core/map/projection';
import { DARK_COLORS, LIGHT_COLORS, PIN_COLORS } from '@/core/theme/tokens';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/pins');
const ICON_FONT_PATH =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
const PIXEL_RATIOS = [1, 2, 3];
const OUTLINE_WIDTH_PX = 2;
const GLYPH_RATIO = 0.52;

/** A drop that fills `SELECTED_PIN_SIZE`, with a head 40 px wide. */
const DROP = { pathData: 'M24 55C19 46 4 38 4 24A20 20 0 0 1 44 24C44 38 29 46 24 55Z', headDiameter: 40 };

type PinShape = Size & Readonly<{ element: string; headDiameter: number }>;

function drawPin(category: Category, { width, height, element, headDiameter }: PinShape): string {
  const glyphSize = headDiameter * GLYPH_RATIO;
  // An Ionicons glyph is centred 3/8 em above its baseline.
  const baseline = width / 2 + glyphSize * 0.375;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
        <feDropShadow dx="0" dy="0.6" stdDeviation="0.9" flood-opacity="0.45" />
      </filter>
      <g fill="${PIN_COLORS[category]}" stroke="${LIGHT_COLORS.surface}" stroke-width="${OUTLINE_WIDTH_PX}"
        stroke-linejoin="round" filter="url(#shadow)">${element}</g>
      <text x="${width / 2}" y="${baseline}" font-family="Ionicons" font-size="${glyphSize}" text-anchor="middle"
        fill="${DARK_COLORS.onAccent}">&#${glyphCodes[CATEGORY_ICONS[category]]};</text>
    </svg>`;
}

function writePin(category: Category, variant: string, shape: PinShape): void {
  for (const pixelRatio of PIXEL_RATIOS) {
    const renderer = new Resvg(drawPin(category, shape), {
      fitTo: { mode: 'zoom', value: pixelRatio },
      font: { fontFiles: [ICON_FONT_PATH], loadSystemFonts: false },
    });
    const suffix = pixelRatio === 1 ? '' : `@${pixelRatio}x`;
    writeFileSync(
      path.join(OUTPUT_DIRECTORY, `${category}-${variant}${suffix}.png`),
      renderer.render().asPng(),
    );
  }
}

for (const category of CATEGORIES) {
  for (const [importance, headDiameter] of Object.entries(PIN_DIAMETERS_PX)) {
    const width = headDiameter + 2 * PIN_MARGIN_PX;
    const element = `<circle cx="50%" cy="50%" r="${(headDiameter - OUTLINE_WIDTH_PX) / 2}" />`;
    writePin(category, importance, { width, height: width, element, headDiameter });
  }
  const element = `<path d="${DROP.pathData}" />`;
  writePin(category, 'selected', { ...SELECTED_PIN_SIZE, element, headDiameter: DROP.headDiameter });
}
