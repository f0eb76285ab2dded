import { LANGUAGES } from '@/core/i18n/languages';
import { APP_ID } from '@/core/links/place-links';
import { createPlace } from '@/dev/testing/catalog-fixture';
import { createTestServer } from '@/dev/testing/server-fixture';

import { LANDING_PAGE_TEXTS } from './landing-page-texts';

describe('association files', () => {
  const { client } = createTestServer({
    appLinks: { appleTeamId: 'ABCDE12345', androidFingerprints: ['AB:CD'] },
  });

  it('associate place links with the iOS app', async () => {
    const response = await client.get('/.well-known/apple-app-site-association');

    expect(response.type).toBe('application/json');
    expect(response.body.applinks.details).toEqual([
      { appIDs: [`ABCDE12345.${APP_ID}`], components: [{ '/': '/place/*' }] },
    ]);
  });

  it('associate the host with the Android app', async () => {
    const response = await client.get('/.well-known/assetlinks.json');

    expect(response.body).toMatchObject([
      { target: { package_name: APP_ID, sha256_cert_fingerprints: ['AB:CD'] } },
    ]);
  });

  it.each([
    ['apple-app-site-association', { applinks: { details: [] } }],
    ['assetlinks.json', []],
  ])('name no app in %s without configuration', async (fileName, expectedBody) => {
    expect((await createTestServer().client.get(`/.well-known/${fileName}`)).body).toEqual(expectedBody);
  });
});

describe('GET /place/:id', () => {
  const { client, publishCatalog } = createTestServer({
    appLinks: { androidFingerprints: [], playStoreUrl: 'https://store.example/dapsa' },
  });

  beforeAll(() =>
    publishCatalog({
      places: [
        createPlace({
          id: 'tour-1',
          mergedIds: ['khs-1'],
          imageUrl: 'https://images.example/palace.jpg',
          texts: {
            ko: { name: '시험궁', address: '서울 시험로 1' },
            en: { name: 'Test Palace' },
            'zh-Hant': { name: '試驗宮' },
          },
        }),
        createPlace({ id: 'tour-2', texts: { en: { name: '<b>"A" & B</b>', address: '<i>Road</i>' } } }),
      ],
    }),
  );

  it('offers the app in the browser of KakaoTalk, with no script or redirect', async () => {
    const response = await client.get('/place/tour-1').set('User-Agent', 'Mozilla/5.0 KAKAOTALK 10.8.0');

    expect(response.status).toBe(200);
    expect(response.text).toContain('href="dapsa://place/tour-1">Open in Dapsa</a>');
    expect(response.text).not.toContain('<script');
  });

  it('has preview tags', async () => {
    const { text } = await client.get('/place/tour-1');

    expect(text).toContain('property="og:title" content="Test Palace"');
    expect(text).toContain('property="og:url" content="https://dapsa.example/place/tour-1"');
    expect(text).toContain('property="og:image" content="https://images.example/palace.jpg"');
  });

  it.each(LANGUAGES)('is localized for %s', async (language) => {
    const response = await client.get('/place/tour-1').set('Accept-Language', language);

    expect(response.text).toContain(`<html lang="${language}">`);
    expect(response.text).toContain(LANDING_PAGE_TEXTS[language].openInApp);
    expect(response.headers.vary).toBe('Accept-Language');
  });

  it('selects the supported language with the highest weight', async () => {
    const { text } = await client.get('/place/tour-1').set('Accept-Language', 'en;q=0.5, fr, zh-HK;q=0.8');

    expect(text).toContain('<h1 lang="zh-Hant">試驗宮</h1>');
  });

  it('falls back to English and then Korean for each text', async () => {
    const { text } = await client.get('/place/tour-1').set('Accept-Language', 'th');

    expect(text).toContain('<h1 lang="en">Test Palace</h1>');
    expect(text).toContain('<p lang="ko">서울 시험로 1</p>');
  });

  it('follows a merged id', async () => {
    expect((await client.get('/place/khs-1')).text).toContain('Test Palace');
  });

  it('escapes catalog text', async () => {
    const { text } = await client.get('/place/tour-2');

    expect(text).toContain('content="&lt;b&gt;&quot;A&quot; &amp; B&lt;/b&gt;"');
    expect(text).not.toMatch(/<[bi]>/);
  });

  it('links only the configured stores', async () => {
    const { text } = await client.get('/place/tour-1');

    expect(text).toContain('href="https://store.example/dapsa">Google Play');
    expect(text).not.toContain('App Store');
  });

  it('returns a localized 404 page that still offers the app for an unknown id', async () => {
    const response = await client.get('/place/tour-404').set('Accept-Language', 'es');

    expect(response.status).toBe(404);
    expect(response.text).toContain('Este lugar no está disponible');
    expect(response.text).toContain('dapsa://place/tour-404');
  });

  it('does not repeat a malformed id', async () => {
    const response = await client.get(`/place/${encodeURIComponent('"><malformed>')}`);

    expect(response.status).toBe(404);
    expect(response.text).not.toContain('malformed');
  });

  it('serves the fonts of its stylesheet from its own origin', async () => {
    const stylesheet = await client.get('/assets/landing-page.css');
    const fontPaths = stylesheet.text.match(/(?<=url\()[^)]+/g) ?? [];

    expect(fontPaths).toHaveLength(2);
    for (const fontPath of fontPaths) expect((await client.head(fontPath)).type).toBe('font/ttf');
  });
});

it('shows the name from a release published while the server runs', async () => {
  const { client, publishCatalog } = createTestServer();
  await publishCatalog();
  await client.get('/place/tour-1');

  await publishCatalog({ contentVersion: 2, places: [createPlace({ id: 'tour-1', name: 'Renamed Site' })] });

  expect((await client.get('/place/tour-1')).text).toContain('Renamed Site');
});
