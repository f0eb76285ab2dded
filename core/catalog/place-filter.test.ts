import sql from 'sql-template-tag';

import { FESTIVAL_STATUSES, getFestivalStatus } from '@/core/calendar/festival-status';
import { createFestival, createPlace, openTestCatalog } from '@/dev/testing/catalog-fixture';

import { buildFilterCondition, excludeEndedFestivals, type PlaceFilter } from './place-filter';

const FESTIVALS = [
  { id: 'five-days', festivalDates: { startDate: '2025-05-01', endDate: '2025-05-05' } },
  { id: 'one-day', festivalDates: { startDate: '2025-05-03', endDate: null } },
];

const database = openTestCatalog({
  places: [
    createPlace({ id: 'beach', category: 'nature', region: 'busan', petPolicy: 'allowed' }),
    createPlace({ id: 'forest', category: 'nature' }),
    createPlace({ id: 'gallery', category: 'culture', petPolicy: 'partial', importance: 2 }),
    createPlace({ id: 'palace', importance: 3 }),
    createPlace({ id: 'tomb', worldHeritageId: 1 }),
    ...FESTIVALS.map(createFestival),
  ],
});

async function listMatchingIds(filter: PlaceFilter) {
  const rows = await database.listRows<{ id: string }>(
    sql`SELECT id FROM places WHERE ${buildFilterCondition(filter)} ORDER BY id`,
  );
  return rows.map((row) => row.id);
}

it('matches everything when no field restricts', async () => {
  expect(await listMatchingIds({ isPetFriendly: false, region: null })).toHaveLength(7);
});

it.each<[string, PlaceFilter, string[]]>([
  ['combines categories with OR', { categories: ['nature', 'culture'] }, ['beach', 'forest', 'gallery']],
  ['matches nothing for an empty category list', { categories: [] }, []],
  ['combines fields with AND', { categories: ['nature'], isPetFriendly: true }, ['beach']],
  ['selects importance 3 as must-see', { isMustSee: true }, ['palace']],
  ['selects World Heritage', { isWorldHeritage: true }, ['tomb']],
  ['selects a region', { region: 'busan' }, ['beach']],
])('%s', async (_title, filter, expectedIds) => {
  expect(await listMatchingIds(filter)).toEqual(expectedIds);
});

it('keeps other places when it excludes ended festivals', async () => {
  const ids = await listMatchingIds({ festivals: excludeEndedFestivals('2025-05-04') });

  expect(ids).toEqual(['beach', 'five-days', 'forest', 'gallery', 'palace', 'tomb']);
});

describe.each(FESTIVAL_STATUSES)('status %s', (status) => {
  it.each(['2025-04-30', '2025-05-01', '2025-05-03', '2025-05-04', '2025-05-05', '2025-05-06'])(
    'agrees with getFestivalStatus on %s',
    async (today) => {
      const expected = FESTIVALS.filter(
        ({ festivalDates }) => getFestivalStatus(festivalDates, today) === status,
      );

      const ids = await listMatchingIds({
        categories: ['festival'],
        festivals: { statuses: [status], today },
      });

      expect(ids).toEqual(expected.map((festival) => festival.id));
    },
  );
});

it.each([
  ['2025-04-20', '2025-04-30', []],
  ['2025-04-20', '2025-05-01', ['five-days']],
  ['2025-05-02', '2025-05-04', ['five-days', 'one-day']],
  ['2025-05-05', '2025-05-09', ['five-days']],
])('selects the festivals that overlap %s to %s', async (startDate, endDate, expectedIds) => {
  const ids = await listMatchingIds({ categories: ['festival'], festivals: { startDate, endDate } });

  expect(ids).toEqual(expectedIds);
});
