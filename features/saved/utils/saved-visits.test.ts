import { HOUR_MS } from '@/core/calendar/korea-date';
import { createPlace } from '@/dev/testing/catalog-fixture';
import { createTestServices, launchRuntime } from '@/dev/testing/test-runtime';
import { createVisit, storeUserData } from '@/dev/testing/user-data-fixture';

import { loadPlaceVisits, loadVisitEntries, markPlaceVisited } from './saved-visits';

const TEMPLE = createPlace({ id: 'tour-1', mergedIds: ['khs-1'] });
const PAGODA = createPlace({ id: 'khs-2', parentId: TEMPLE.id, mergedIds: ['khs-3'] });

let runtime;

beforeEach(async () => {
  runtime = await launchRuntime(createTestServices({ catalog: { places: [TEMPLE, PAGODA] } }));
});

it('records a manual visit at the current time', async () => {
  await markPlaceVisited(runtime, TEMPLE.id);

  expect(await loadPlaceVisits(runtime, TEMPLE.id)).toMatchObject([
    { source: 'manual', visitedAt: runtime.services.clock.getNow() },
  ]);
});

it('records the visit of a nested item for its parent', async () => {
  await markPlaceVisited(runtime, PAGODA.id);

  expect(await loadPlaceVisits(runtime, PAGODA.id)).toMatchObject([{ placeId: TEMPLE.id }]);
});

it('records one visit for a double tap', async () => {
  await Promise.all([markPlaceVisited(runtime, TEMPLE.id), markPlaceVisited(runtime, TEMPLE.id)]);

  expect(await loadPlaceVisits(runtime, TEMPLE.id)).toHaveLength(1);
});

it('records another visit after Korean midnight', async () => {
  await markPlaceVisited(runtime, TEMPLE.id);

  runtime.services.clock.advanceBy(12 * HOUR_MS);
  await markPlaceVisited(runtime, TEMPLE.id);

  expect(await loadPlaceVisits(runtime, TEMPLE.id)).toHaveLength(2);
});

describe.each([
  ['a merged id', 'khs-1'],
  ['a place that is now nested', 'khs-2'],
  ['an id merged into a nested item', 'khs-3'],
])('a visit stored under %s', (_description, storedId) => {
  const visit = createVisit(storedId);

  beforeEach(() => storeUserData(runtime.userDatabase, { visits: [visit] }));

  it('is listed as the top-level place', async () => {
    expect((await loadVisitEntries(runtime)).entries).toMatchObject([{ placeId: TEMPLE.id, visit }]);
  });

  it('is a visit of the top-level place', async () => {
    expect(await loadPlaceVisits(runtime, TEMPLE.id)).toEqual([visit]);
  });
});

it('hides and counts each visit of a removed place', async () => {
  await storeUserData(runtime.userDatabase, {
    visits: [createVisit('tour-9', { id: 'first' }), createVisit('tour-9', { id: 'second' })],
  });

  expect(await loadVisitEntries(runtime)).toEqual({ entries: [], hiddenCount: 2 });
});
