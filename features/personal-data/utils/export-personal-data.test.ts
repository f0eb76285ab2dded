import { XMLParser } from 'fast-xml-parser';

import { createPlace } from '@/dev/testing/catalog-fixture';
import { createTestServices, launchRuntime } from '@/dev/testing/test-runtime';
import { createFavorite, storeUserData } from '@/dev/testing/user-data-fixture';

import { createExportDocument, createGpxDocument } from './export-personal-data';
import fixture from './fixtures/export-version-1.json';

const MARKUP_NAME = `Tea & <b>"Kim's"</b> ]]> &amp; 찻집`;
const PLACES = [
  createPlace({
    id: 'tour-1',
    mergedIds: ['khs-1'],
    lat: 37.5,
    lng: 127.25,
    texts: { ja: { name: '王宮' }, en: { name: 'Palace' } },
  }),
  createPlace({ id: 'tour-2', name: MARKUP_NAME }),
];

async function launchWithData(userData) {
  const runtime = await launchRuntime(
    createTestServices({ catalog: { places: PLACES }, settings: { language: 'ja' } }),
  );
  await storeUserData(runtime.userDatabase, userData);
  return runtime;
}

async function exportWaypoints(...storedIds) {
  const runtime = await launchWithData({ favorites: storedIds.map((placeId) => createFavorite(placeId)) });
  const { text } = await createGpxDocument(runtime);
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (name) => name === 'wpt',
  });
  return parser.parse(text, true).gpx.wpt;
}

describe('createExportDocument', () => {
  it('writes format version 1, with the entries of removed places', async () => {
    const document = await createExportDocument(await launchWithData(fixture));

    expect(JSON.parse(document.text)).toEqual(fixture);
  });

  it('returns null without favourites and visits', async () => {
    expect(await createExportDocument(await launchWithData({}))).toBeNull();
  });
});

describe('createGpxDocument', () => {
  it('writes one waypoint per available place, named in the interface language', async () => {
    expect(await exportWaypoints('tour-1', 'khs-1', 'tour-9')).toEqual([
      {
        lat: '37.5',
        lon: '127.25',
        name: '王宮',
        link: { href: 'https://dapsa.example/place/tour-1' },
        type: 'history',
      },
    ]);
  });

  it('keeps markup in a name as text', async () => {
    expect(await exportWaypoints('tour-2')).toMatchObject([{ name: MARKUP_NAME }]);
  });

  it('returns null when every favourite is hidden', async () => {
    expect(
      await createGpxDocument(await launchWithData({ favorites: [createFavorite('tour-9')] })),
    ).toBeNull();
  });
});
