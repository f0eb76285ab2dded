import { listFallbackLanguages, type Language, type TextWithLanguage } from '@/core/i18n/languages';
import { buildPlaceAppUrl } from '@/core/links/place-links';
import type { IndexedPlace, IndexedTexts } from '@/server/releases/place-index';
import type { ServerConfig } from '@/server/server-config';

import { html, type Html } from './html';
import { renderArtwork } from './landing-page-artwork';
import { STYLESHEET_PATH } from './landing-page-styles';
import { LANDING_PAGE_TEXTS } from './landing-page-texts';

type LandingPage = Readonly<{
  language: Language;
  /** Null for a malformed id. An unknown id keeps its button, since the app may have a newer catalog. */
  placeId: string | null;
  place: IndexedPlace | null;
  config: Pick<ServerConfig, 'publicBaseUrl' | 'appLinks'>;
}>;

function selectText(texts: IndexedTexts | undefined, interfaceLanguage: Language): TextWithLanguage | null {
  for (const language of listFallbackLanguages(interfaceLanguage)) {
    const text = texts?.[language];
    if (text) return { text, language };
  }
  return null;
}

function renderStoreLinks({ language, config }: LandingPage): Html | null {
  const { appStoreUrl, playStoreUrl } = config.appLinks;
  if (!appStoreUrl && !playStoreUrl) return null;
  return html`<footer>
    <p>${LANDING_PAGE_TEXTS[language].installPrompt}</p>
    ${appStoreUrl && html`<a class="button secondary" href="${appStoreUrl}">App Store</a>`}
    ${playStoreUrl && html`<a class="button secondary" href="${playStoreUrl}">Google Play</a>`}
  </footer>`;
}

export function renderLandingPage(page: LandingPage): string {
  const { language, placeId, place, config } = page;
  const texts = LANDING_PAGE_TEXTS[language];
  const title = selectText(place?.names, language) ?? { text: texts.unavailable, language };
  const address = selectText(place?.addresses, language);
  const koreanName = place?.names.ko !== title.text && place?.names.ko;
  const description = address ? `${address.text} · ${texts.tagline}` : texts.tagline;

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title.text} · Dapsa</title>
        <meta name="description" content="${description}" />
        <meta property="og:type" content="website" />
        <meta property="og:site_name" content="Dapsa" />
        <meta property="og:title" content="${title.text}" />
        <meta property="og:description" content="${description}" />
        ${place && html`<meta property="og:url" content="${config.publicBaseUrl}/place/${place.id}" />`}
        ${place?.imageUrl && html`<meta property="og:image" content="${place.imageUrl}" />`}
        <meta name="twitter:card" content="${place?.imageUrl ? 'summary_large_image' : 'summary'}" />
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="${STYLESHEET_PATH}" />
      </head>
      <body>
        <header>
          <strong>Dapsa</strong>
          <p>${texts.tagline}</p>
        </header>
        <main>
          ${renderArtwork(place?.category)}
          <div class="details">
            <h1 lang="${title.language}">${title.text}</h1>
            ${koreanName && html`<p class="korean-name" lang="ko">${koreanName}</p>`}
            ${address && html`<p lang="${address.language}">${address.text}</p>`}
            ${placeId && html`<a class="button" href="${buildPlaceAppUrl(placeId)}">${texts.openInApp}</a>`}
          </div>
        </main>
        ${renderStoreLinks(page)}
      </body>
    </html>`.markup;
}
