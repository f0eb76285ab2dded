import { createPlace, openTestCatalog } from '@/dev/testing/catalog-fixture';

import { listNestedItems } from './nested-items';

const database = openTestCatalog({
  places: [
    createPlace({ id: 'tour-1' }),
    createPlace({ id: 'tour-2' }),
    createPlace({ id: 'khs-undesignated', parentId: 'tour-1', popularity: 9 }),
    createPlace({ id: 'khs-local', parentId: 'tour-1', designation: 'local-heritage' }),
    createPlace({ id: 'khs-treasure', parentId: 'tour-1', designation: 'treasure' }),
    createPlace({ id: 'khs-national', parentId: 'tour-1', designation: 'national-treasure' }),
    createPlace({ id: 'khs-other', parentId: 'tour-2', designation: 'national-treasure' }),
  ],
});

afterAll(() => database.close());

it('orders the items of one parent from national treasure to no designation', async () => {
  const { places } = await listNestedItems(database, { parentId: 'tour-1', language: 'en', limit: 10 });

  expect(places.map(({ id }) => id)).toEqual([
    'khs-national',
    'khs-treasure',
    'khs-local',
    'khs-undesignated',
  ]);
});

it('returns one page and the count of all pages', async () => {
  const page = await listNestedItems(database, { parentId: 'tour-1', language: 'en', limit: 1, offset: 1 });

  expect(page).toMatchObject({ places: [{ id: 'khs-treasure' }], totalCount: 4 });
});
