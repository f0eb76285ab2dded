import { createPlace, fillLanguages, openTestCatalog } from '@/dev/testing/catalog-fixture';

import { findPlaceDetail } from './place-detail';

const database = openTestCatalog({
  worldHeritageProperties: [{ id: 7, names: { ...fillLanguages('Royal Sites'), ko: '왕실 유적' } }],
  places: [
    createPlace({
      id: 'tour-1',
      mergedIds: ['khs-9'],
      worldHeritageId: 7,
      website: 'https://palace.example/',
      visitorInformation: { hours: '09:00~18:00' },
      closedWeekdays: ['tuesday'],
      texts: {
        ko: { name: '북궐', address: '서울 궁궐로 1', description: '북쪽의 궁궐이다.' },
        en: { name: 'North Palace', address: '1 Gunggwol-ro, Seoul' },
        ja: { name: '北闕' },
      },
    }),
    createPlace({ id: 'khs-2', parentId: 'tour-1' }),
  ],
});

afterAll(() => database.close());

it('falls back to English, then Korean, for each text', async () => {
  expect(await findPlaceDetail(database, 'tour-1', 'ja')).toMatchObject({
    name: '北闕',
    nameLanguage: 'ja',
    address: { text: '1 Gunggwol-ro, Seoul', language: 'en' },
    description: { text: '북쪽의 궁궐이다.', language: 'ko' },
    publisherDescription: null,
  });
});

it('names the World Heritage property in the requested language', async () => {
  expect(await findPlaceDetail(database, 'tour-1', 'ko')).toMatchObject({ worldHeritageName: '왕실 유적' });
});

it('gives a nested item the practical facts of its parent', async () => {
  expect(await findPlaceDetail(database, 'khs-2', 'en')).toMatchObject({
    parent: { id: 'tour-1', name: 'North Palace' },
    website: 'https://palace.example/',
    visitorFacts: { hours: '09:00~18:00', closedWeekdays: ['tuesday'] },
  });
});

it('follows a merged id', async () => {
  expect(await findPlaceDetail(database, 'khs-9', 'en')).toMatchObject({ id: 'tour-1' });
});

it('returns null for an unknown id', async () => {
  expect(await findPlaceDetail(database, 'tour-404', 'en')).toBeNull();
});
