import { createPlace, openTestCatalog } from '@/dev/testing/catalog-fixture';
import { createDatedFestival } from '@/dev/testing/festival-fixture';

import { countFestivalsByRegion, countFestivalsByStatus, listFestivals } from './festivals';

const TODAY = '2027-01-08';

async function listIds(database, filter, page = {}) {
  const festivals = await listFestivals(database, {
    filter: { region: null, today: TODAY, ...filter },
    language: 'en',
    limit: 50,
    offset: 0,
    ...page,
  });
  return festivals.map(({ id, group }) => (group ? `${group}: ${id}` : id));
}

describe('by status', () => {
  const database = openTestCatalog({
    places: [
      createPlace({ id: 'palace' }),
      createDatedFestival('ends-later', '2026-12-01/2027-02-01'),
      createDatedFestival('ends-today', '2027-01-05/2027-01-08'),
      createDatedFestival('starts-later', '2027-02-01/2027-02-02', { region: 'busan' }),
      createDatedFestival('starts-tomorrow', '2027-01-09/2027-03-01'),
      createDatedFestival('ended-earlier', '2026-10-01/2026-10-02'),
      createDatedFestival('ended-yesterday', '2026-09-01/2027-01-07'),
    ],
  });

  it.each([
    ['ongoing', 'by end date', ['ends-today', 'ends-later']],
    ['upcoming', 'by start date', ['starts-tomorrow', 'starts-later']],
    ['ended', 'newest first', ['ended-yesterday', 'ended-earlier']],
  ])('sorts %s festivals %s', async (period, _order, expectedIds) => {
    expect(await listIds(database, { period })).toEqual(expectedIds);
  });

  it('combines the status with the region', async () => {
    expect(await listIds(database, { period: 'upcoming', region: 'busan' })).toEqual(['starts-later']);
  });

  it('returns the page at offset', async () => {
    expect(await listIds(database, { period: 'ended' }, { limit: 1, offset: 1 })).toEqual(['ended-earlier']);
  });

  it('counts each status within the region', async () => {
    const counts = await countFestivalsByStatus(database, 'seoul', TODAY);

    expect(Object.fromEntries(counts)).toEqual({ ongoing: 2, upcoming: 1, ended: 2 });
  });

  it('counts every region, whichever is selected', async () => {
    const counts = await countFestivalsByRegion(database, {
      period: 'upcoming',
      region: 'busan',
      today: TODAY,
    });

    expect(Object.fromEntries(counts)).toEqual({ seoul: 1, busan: 1 });
  });
});

describe('by date range', () => {
  const aprilWeek = { startDate: '2027-04-03', endDate: '2027-04-09' };

  function listRangeIds(period, ...places) {
    return listIds(openTestCatalog({ places }), { period });
  }

  it('lists published dates before the usual group', async () => {
    const ids = await listRangeIds(
      aprilWeek,
      createDatedFestival('last-april', '2026-04-01/2026-04-05'),
      createDatedFestival('last-may', '2026-05-01/2026-05-05'),
      createDatedFestival('on-last-day', '2027-04-09/2027-04-12'),
    );

    expect(ids).toEqual(['published: on-last-day', 'usual: last-april']);
  });

  it('lists a published year-round programme after the seasonal festivals', async () => {
    const ids = await listRangeIds(
      aprilWeek,
      createDatedFestival('all-year', '2027-01-01/2027-12-31'),
      createDatedFestival('seasonal', '2027-04-05/2027-04-06'),
    );

    expect(ids).toEqual(['published: seasonal', 'published: all-year']);
  });

  it.each([
    ['an ended year-round programme', '2026-01-01/2026-12-31'],
    ['a festival last held four years earlier', '2023-04-03/2023-04-09'],
    ['a festival published for the day after the range', '2027-04-10/2027-04-11'],
  ])('omits %s', async (_description, interval) => {
    expect(await listRangeIds(aprilWeek, createDatedFestival('festival', interval))).toEqual([]);
  });

  it('lists the most important festivals of the usual group first', async () => {
    const ids = await listRangeIds(
      aprilWeek,
      createDatedFestival('local', '2026-04-01/2026-04-05'),
      createDatedFestival('national', '2026-04-08/2026-04-09', { importance: 3 }),
    );

    expect(ids).toEqual(['usual: national', 'usual: local']);
  });

  it('orders editions of different years across the turn of the year', async () => {
    const ids = await listRangeIds(
      { startDate: '2027-12-29', endDate: '2028-01-03' },
      createDatedFestival('january-2', '2026-01-02/2026-01-02'),
      createDatedFestival('january-1', '2027-01-01/2027-01-01'),
      createDatedFestival('december-30', '2026-12-30/2026-12-31'),
      createDatedFestival('july', '2026-07-01/2026-07-02'),
    );

    expect(ids).toEqual(['usual: december-30', 'usual: january-1', 'usual: january-2']);
  });

  it('matches an edition of 29 February in a common year', async () => {
    const ids = await listRangeIds(
      { startDate: '2027-02-28', endDate: '2027-02-28' },
      createDatedFestival('leap-day', '2024-02-29/2024-02-29'),
    );

    expect(ids).toEqual(['usual: leap-day']);
  });

  it('lists a festival once in a range longer than a year', async () => {
    const ids = await listRangeIds(
      { startDate: '2027-02-01', endDate: '2029-02-01' },
      createDatedFestival('annual', '2026-06-01/2026-06-02'),
    );

    expect(ids).toEqual(['usual: annual']);
  });
});
