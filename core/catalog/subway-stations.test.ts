import { REGION_CENTERS } from '@/core/geo/regions';
import { createBaseMap, createStation } from '@/dev/testing/base-map-fixture';
import { offsetNorth, openTestCatalog } from '@/dev/testing/catalog-fixture';

import { findNearestStation } from './subway-stations';

const { seoul } = REGION_CENTERS;
const northStation = createStation({
  ...offsetNorth(seoul, 800),
  names: { ko: '북역', en: 'North', ja: '北' },
});
const database = openTestCatalog({ baseMap: createBaseMap({ stations: [createStation(), northStation] }) });

it('returns the nearest station with its lines and distance', async () => {
  expect(await findNearestStation(database, offsetNorth(seoul, 500), 'ja')).toMatchObject({
    name: '北',
    koreanName: '북역',
    lines: [{ name: 'Line 2', color: '#00A23F' }],
    distanceM: expect.closeTo(300, 0),
  });
});

it('falls back to the English name', async () => {
  expect(await findNearestStation(database, seoul, 'th')).toMatchObject({ name: 'City Hall' });
});

it('returns null beyond walking distance', async () => {
  expect(await findNearestStation(database, offsetNorth(seoul, -1010), 'en')).toBeNull();
});
