import { createPlace, openTestCatalog } from '@/dev/testing/catalog-fixture';

import { resolvePlaceId } from './place-redirects';

const database = openTestCatalog({ places: [createPlace({ id: 'tour-1', mergedIds: ['khs-7'] })] });

it('keeps a current id', async () => {
  expect(await resolvePlaceId(database, 'tour-1')).toBe('tour-1');
});

it('follows a merged id', async () => {
  expect(await resolvePlaceId(database, 'khs-7')).toBe('tour-1');
});

it('returns null for an unknown id', async () => {
  expect(await resolvePlaceId(database, 'tour-2')).toBeNull();
});
