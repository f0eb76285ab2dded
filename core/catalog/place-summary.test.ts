import { createPlace, openTestCatalog } from '@/dev/testing/catalog-fixture';

import { listPlacesByIds } from './place-summary';

const database = openTestCatalog({
  places: [
    createPlace({ id: 'tour-1', texts: { ko: { name: '궁' }, en: { name: 'Palace' }, th: { name: 'วัง' } } }),
    createPlace({ id: 'tour-2', texts: { ko: { name: '절' }, en: { name: 'Temple' } } }),
    createPlace({ id: 'tour-3', texts: { ko: { name: '탑' } } }),
  ],
});

it('falls back to English, then Korean', async () => {
  const places = await listPlacesByIds(database, ['tour-1', 'tour-2', 'tour-3'], 'th');

  expect(places.map((place) => place.name)).toEqual(['วัง', 'Temple', '탑']);
});

it('keeps the order of placeIds', async () => {
  const places = await listPlacesByIds(database, ['tour-3', 'tour-1'], 'en');

  expect(places.map((place) => place.id)).toEqual(['tour-3', 'tour-1']);
});

it('omits an unknown id', async () => {
  expect(await listPlacesByIds(database, ["tour-9' OR 1=1"], 'en')).toEqual([]);
});
