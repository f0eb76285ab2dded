import { createTestUserDatabase, createVisit } from '@/dev/testing/user-data-fixture';

import { insertVisits } from './visits';

const createAutoVisit = (placeId, instant) =>
  createVisit(placeId, { id: `${placeId} ${instant}`, visitedAt: Date.parse(instant), source: 'auto' });

const FIRST_VISIT = createAutoVisit('tour-1', '2027-01-08T00:00:00+09:00');

let userDatabase;

const insert = (visits, resolvedIds) =>
  userDatabase.write((database) => insertVisits(database, visits, resolvedIds));

beforeEach(async () => {
  userDatabase = createTestUserDatabase();
  await insert([FIRST_VISIT]);
});

it('skips a second auto visit on the same Korea day', async () => {
  expect(await insert([createAutoVisit('tour-1', '2027-01-08T23:59:59.999+09:00')])).toBe(0);
});

it.each(['2027-01-07T23:59:59.999+09:00', '2027-01-09T00:00:00+09:00'])(
  'inserts an auto visit at %s, on an adjacent Korea day',
  async (instant) => {
    expect(await insert([createAutoVisit('tour-1', instant)])).toBe(1);
  },
);

it('inserts one of two auto visits of one place and day in a batch', async () => {
  const visits = [
    createAutoVisit('tour-2', '2027-01-08T09:00:00+09:00'),
    createAutoVisit('tour-2', '2027-01-08T18:00:00+09:00'),
  ];

  expect(await insert(visits)).toBe(1);
});

it('treats a merged id and its surviving id as one place', async () => {
  const visit = createAutoVisit('khs-1', '2027-01-08T09:00:00+09:00');

  expect(await insert([visit], new Map([['khs-1', 'tour-1']]))).toBe(0);
});

it('inserts a manual visit on the day of an auto visit', async () => {
  expect(await insert([{ ...FIRST_VISIT, id: 'manual', source: 'manual' }])).toBe(1);
});

it('skips a visit whose id is stored', async () => {
  expect(await insert([createVisit('tour-2', { id: FIRST_VISIT.id })])).toBe(0);
});

it('accepts an empty batch', async () => {
  expect(await insert([])).toBe(0);
});
