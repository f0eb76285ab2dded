import type { Category } from '@/core/catalog/place-attributes';

import { html, type Html } from './html';

/** Outlines on a 24 by 24 grid: a leaf, a gate, a picture and a lantern. */
const CATEGORY_GLYPHS: Record<Category, string> = {
  nature: 'M7 17C3 9 10 4 20 4c0 10-5 17-13 13ZM4 20l10-10',
  history:
    'M2 9c3 0 5-2 6-4h8c1 2 3 4 6 4-1 2-3 3-5 3H7c-2 0-4-1-5-3ZM6 12v7M10 12v7M14 12v7M18 12v7M3 19h18',
  culture: 'M4 5h16v14H4ZM4 16l5-5 4 4 2-2 5 4M15 9h.5',
  festival: 'M9 5h6c6 3 6 9 0 12H9C3 14 3 8 9 5ZM11 5c-2 3-2 9 0 12M13 5c2 3 2 9 0 12M12 2v3M12 17v5',
};

const PIN_GLYPH = 'M12 21c-4-4-7-8-7-11a7 7 0 0 1 14 0c0 3-3 7-7 11ZM10 10a2 2 0 1 0 4 0 2 2 0 0 0-4 0';

/** Replaces the photo, which would disclose the visitor's address to its publisher. */
export function renderArtwork(category: Category | undefined): Html {
  return html`<svg class="artwork ${category}" viewBox="0 0 360 200" aria-hidden="true">
    <g fill="currentColor" fill-opacity=".14">
      <path d="M0 0h360v200H0Z" />
      <circle cx="292" cy="52" r="22" fill-opacity=".35" />
      <path d="M0 128c30-8 44-44 72-44s52 58 100 58 76-38 110-38 48 22 78 28v68H0Z" />
      <path d="M0 170c44-4 62-28 100-28s70 32 124 32 88-30 136-26v52H0Z" />
    </g>
    <circle cx="180" cy="100" r="42" fill="currentColor" />
    <path
      class="glyph"
      transform="translate(153 73) scale(2.25)"
      d="${category ? CATEGORY_GLYPHS[category] : PIN_GLYPH}"
    />
  </svg>`;
}
