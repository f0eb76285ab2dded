import { Router } from 'express';

import { isPlaceId } from '@/core/catalog/place-attributes';
import { matchLanguage } from '@/core/i18n/match-language';
import type { ReleaseStore } from '@/server/releases/release-store';
import type { ServerConfig } from '@/server/server-config';

import { buildAndroidAssetLinks, buildAppleAssociation } from './association-files';
import { renderLandingPage } from './landing-page';
import { FONT_FACES, STYLESHEET, STYLESHEET_PATH } from './landing-page-styles';

const PAGE_CACHE_CONTROL = 'public, max-age=300';

export function createLinkRouter(
  releaseStore: ReleaseStore,
  config: Pick<ServerConfig, 'publicBaseUrl' | 'appLinks'>,
): Router {
  const router = Router();

  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    response.json(buildAppleAssociation(config.appLinks.appleTeamId));
  });

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    response.json(buildAndroidAssetLinks(config.appLinks.androidFingerprints));
  });

  router.get('/place/:id', async (request, response) => {
    const placeId = isPlaceId(request.params.id) ? request.params.id : null;
    const place = placeId === null ? null : await releaseStore.findPlace(placeId);
    const language = matchLanguage(request.acceptsLanguages());
    response
      .status(place ? 200 : 404)
      .set('Cache-Control', place ? PAGE_CACHE_CONTROL : 'no-store')
      .set('Content-Language', language)
      .vary('Accept-Language')
      .send(renderLandingPage({ language, placeId, place, config }));
  });

  router.get(STYLESHEET_PATH, (_request, response) => {
    response.type('css').set('Cache-Control', PAGE_CACHE_CONTROL).send(STYLESHEET);
  });

  for (const { urlPath, filePath } of FONT_FACES) {
    router.get(urlPath, (_request, response) =>
      response.sendFile(filePath, { dotfiles: 'allow', maxAge: '30d' }),
    );
  }

  return router;
}
