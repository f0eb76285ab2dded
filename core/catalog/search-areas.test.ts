import { createPlace, fillLanguages, openTestCatalog } from '@/dev/testing/catalog-fixture';
import { GYEONGJU } from '@/dev/testing/district-fixture';

import { searchAreaIds } from './search-areas';

const JUNG_GU = { lat: 36, lng: 128, names: { ...fillLanguages('Jung-gu'), ko: '중구' } };

const database = openTestCatalog({
  places: [createPlace({ id: 'tour-1', districtId: 'seoul-jung' })],
  districts: [
    GYEONGJU,
    { ...JUNG_GU, id: 'busan-jung', region: 'busan' },
    { ...JUNG_GU, id: 'seoul-jung', region: 'seoul' },
  ],
});

it.each(['gyeongj', 'Gyeongju-si', 'Kyŏngju', '경주', '경ㅈ', '慶州', '庆州', 'คยองจู'])(
  'finds a city for %s',
  async (query) => {
    expect(await searchAreaIds(database, query, 'en')).toEqual([GYEONGJU.id]);
  },
);

it('lists a region before its districts', async () => {
  expect(await searchAreaIds(database, 'busan', 'en')).toEqual(['busan', 'busan-jung']);
});

it('lists the namesake with more to see first', async () => {
  expect(await searchAreaIds(database, '중구', 'en')).toEqual(['seoul-jung', 'busan-jung']);
});

it('narrows namesakes by region', async () => {
  expect(await searchAreaIds(database, 'jung-gu busan', 'en')).toEqual(['busan-jung']);
});

it.each(['%', '...', 'bangkok'])('finds nothing for %s', async (query) => {
  expect(await searchAreaIds(database, query, 'en')).toEqual([]);
});
