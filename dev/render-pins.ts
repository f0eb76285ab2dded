import { writeFileSync } from 'node:fs';
import path from 'node:path';

import glyphCodes from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { Resvg } from '@resvg/resvg-js';

import { CATEGORY_ICONS } from '@/components/places/place-glyphs';
import { CATEGORIES, type Category } from '@/core/catalog/place-attributes';
import { PIN_DIAMETERS_PX, PIN_GLYPH_RATIO, PIN_OUTLINE_WIDTH_PX } from '@/core/map/marker-sizes';
import { PIN_GLYPH_COLOR, PIN_OUTLINE_COLOR } from '@/core/theme/map-colors';
import { PIN_COLORS } from '@/core/theme/tokens';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/pins');
const ICON_FONT_PATH =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
const PIXEL_RATIOS = [1, 2, 3];
const SHADOW_MARGIN_PX = 3;

/** An Ionicons glyph is centred this far above its baseline. */
const GLYPH_CENTER_EM = 0.375;

/** A disc, or a drop whose tip is at the middle of the bottom edge, where Google anchors a marker. */
function drawPin(category: Category, diameter: number, isDrop: boolean): string {
  const center = diameter / 2 + SHADOW_MARGIN_PX;
  const height = isDrop ? Math.ceil(center + diameter * Math.SQRT1_2) : 2 * center;
  const radius = (diameter - PIN_OUTLINE_WIDTH_PX) / 2;
  const glyphSize = diameter * PIN_GLYPH_RATIO;
  const shape = isDrop
    ? `<path transform="rotate(45)" d="M0 ${radius}A${radius} ${radius} 0 1 1 ${radius} 0V${radius}Z" />`
    : `<circle r="${radius}" />`;

  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${-center} ${-center} ${2 * center} ${height}">
      <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
        <feDropShadow dx="0" dy="0.6" stdDeviation="0.9" flood-opacity="0.45" />
      </filter>
      <g fill="${PIN_COLORS[category]}" stroke="${PIN_OUTLINE_COLOR}" stroke-width="${PIN_OUTLINE_WIDTH_PX}"
        stroke-linejoin="round" filter="url(#shadow)">${shape}</g>
      <text y="${glyphSize * GLYPH_CENTER_EM}" font-family="Ionicons" font-size="${glyphSize}" text-anchor="middle"
        fill="${PIN_GLYPH_COLOR}">&#${glyphCodes[CATEGORY_ICONS[category]]};</text>
    </svg>`;
}

function writeImages(baseName: string, svg: string): void {
  for (const pixelRatio of PIXEL_RATIOS) {
    const renderer = new Resvg(svg, {
      fitTo: { mode: 'zoom', value: pixelRatio },
      font: { fontFiles: [ICON_FONT_PATH], loadSystemFonts: false },
    });
    const suffix = pixelRatio === 1 ? '' : `@${pixelRatio}x`;
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${baseName}${suffix}.png`), renderer.render().asPng());
  }
}

for (const category of CATEGORIES) {
  for (const [variant, diameter] of Object.entries(PIN_DIAMETERS_PX)) {
    writeImages(`${category}-${variant}`, drawPin(category, diameter, variant === 'selected'));
  }
}
