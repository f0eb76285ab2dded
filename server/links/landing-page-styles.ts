import {
  DARK_COLORS,
  DURATION_MS,
  LIGHT_COLORS,
  PRESSED_SCALE,
  RADIUS,
  SIZE,
  SPACING,
  type Palette,
} from '@/core/theme/tokens';

export const STYLESHEET_PATH = '/assets/landing-page.css';

export const FONT_FACES = [
  {
    weight: 400,
    urlPath: '/assets/lexend-400.ttf',
    filePath: require.resolve('@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf'),
  },
  {
    weight: 700,
    urlPath: '/assets/lexend-700.ttf',
    filePath: require.resolve('@expo-google-fonts/lexend/700Bold/Lexend_700Bold.ttf'),
  },
];

const FONT_FACE_RULES = FONT_FACES.map(
  ({ weight, urlPath }) =>
    `@font-face { font-family: Lexend; font-weight: ${weight}; font-display: swap; src: url(${urlPath}); }`,
);

function formatColorProperties(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

export const STYLESHEET = `${FONT_FACE_RULES.join('\n')}
:root { ${formatColorProperties(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${formatColorProperties(DARK_COLORS)} } }

* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; justify-content: center; gap: ${SPACING.xl}px;
  max-width: 440px; min-height: 100dvh; margin: auto; padding: ${SPACING.xl}px ${SPACING.md}px;
  background: var(--background); color: var(--text);
  font: 1rem/1.5 Lexend, system-ui, sans-serif; overflow-wrap: anywhere;
}
:lang(ko) { word-break: keep-all; }
:lang(th) { line-height: 1.6; }
p { color: var(--secondaryText); }
h1 { font-size: 1.875rem; line-height: 1.2; }

header, footer { padding: 0 ${SPACING.lg}px; font-size: 0.8125rem; }
header strong { color: var(--accent); font-size: 1.375rem; }
footer { display: flex; flex-wrap: wrap; gap: ${SPACING.xs}px; }
footer p { width: 100%; }

main { overflow: hidden; border-radius: ${RADIUS.xl}px; background: var(--surface); }
.details { display: grid; gap: ${SPACING.xs}px; padding: ${SPACING.lg}px; }
.korean-name { color: var(--text); font-weight: 700; }

.artwork { display: block; color: var(--accent); }
.nature { color: var(--nature); }
.history { color: var(--history); }
.culture { color: var(--culture); }
.festival { color: var(--festival); }
.glyph { fill: none; stroke: var(--onAccent); stroke-width: 1.5; stroke-linecap: round; stroke-linejoin: round; }

.button {
  display: grid; place-items: center; min-height: ${SIZE.button}px;
  margin-top: ${SPACING.sm}px; padding: ${SPACING.xs}px ${SPACING.md}px;
  border-radius: ${RADIUS.pill}px; background: var(--accent); color: var(--onAccent);
  font-weight: 700; text-align: center; text-decoration: none;
  transition: transform ${DURATION_MS.fast}ms;
}
.button:active { transform: scale(${PRESSED_SCALE}); }
.button:focus-visible { outline: 2px solid var(--text); outline-offset: 2px; }
.button.secondary {
  flex: 1; min-height: ${SIZE.touchTarget}px; margin: 0; background: var(--surface); color: var(--text);
}
`;
