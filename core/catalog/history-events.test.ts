import { createPlace, openTestCatalog } from '@/dev/testing/catalog-fixture';
import { createHistoryEvent } from '@/dev/testing/history-fixture';

import { listDayEvents, listFirstEvents, listPlaceEvents } from './history-events';

const database = openTestCatalog({
  places: [
    createPlace({ id: 'tour-1' }),
    createPlace({ id: 'tour-2' }),
    createPlace({ id: 'khs-1', parentId: 'tour-2' }),
  ],
  historyEvents: [
    createHistoryEvent({ title: 'notable', year: 1900, placeIds: ['tour-2', 'khs-1', 'tour-1'] }),
    createHistoryEvent({ title: 'minor', year: 1500 }),
    createHistoryEvent({ title: 'nested', year: 1400, month: 8, day: 1, placeIds: ['khs-1'] }),
  ],
});

const listIds = (rows) => rows.map((row) => row.id);

it('lists the events of a day, the most notable first', async () => {
  expect(listIds(await listDayEvents(database, '01-08', 'en'))).toEqual(['notable', 'minor']);
});

it('keeps the editorial order of linked places', async () => {
  const [event] = await listDayEvents(database, '01-08', 'en');

  expect(listIds(event.places)).toEqual(['tour-2', 'khs-1', 'tour-1']);
});

it('lists the events of a place and its nested items once each, the oldest first', async () => {
  expect(listIds(await listPlaceEvents(database, 'tour-2', 'en'))).toEqual(['nested', 'notable']);
});

it('lists the first event of each day', async () => {
  expect(listIds(await listFirstEvents(database, 'en')).sort()).toEqual(['nested', 'notable']);
});
