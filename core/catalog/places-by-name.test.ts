import { createPlace, openTestCatalog } from '@/dev/testing/catalog-fixture';

import type { PlacePageRequest } from './place-page';
import { listPlacesByName } from './places-by-name';

const database = openTestCatalog({
  places: [
    createPlace({
      id: 'tour-1',
      texts: { ko: { name: '나무' }, en: { name: 'Tree' }, es: { name: 'Árbol' } },
    }),
    createPlace({ id: 'tour-2', texts: { ko: { name: '절' }, en: { name: 'temple' }, th: { name: 'วัด' } } }),
    createPlace({ id: 'tour-3', texts: { ko: { name: '가마터' } } }),
    createPlace({ id: 'tour-4', texts: { ko: { name: '해변' }, en: { name: 'Beach' } }, category: 'nature' }),
    createPlace({ id: 'tour-5', texts: { ko: { name: '달' }, en: { name: '“Moon” Gate' } } }),
  ],
});

async function listNames(request: Partial<PlacePageRequest>) {
  const { places } = await listPlacesByName(database, { language: 'en', limit: 10, ...request });
  return places.map((place) => place.name);
}

it('ignores case and leading punctuation', async () => {
  expect(await listNames({})).toEqual(['Beach', '“Moon” Gate', 'temple', 'Tree', '가마터']);
});

it('orders by the names of the interface language', async () => {
  expect(await listNames({ language: 'ko' })).toEqual(['가마터', '나무', '달', '절', '해변']);
});

it('merges fallback names that share the script of the language', async () => {
  expect(await listNames({ language: 'es', limit: 2 })).toEqual(['Árbol', 'Beach']);
});

it('lists names in the script of the language before fallback names', async () => {
  expect(await listNames({ language: 'th' })).toEqual(['วัด', 'Beach', '“Moon” Gate', 'Tree', '가마터']);
});

it('applies the filter before the offset', async () => {
  expect(await listNames({ filter: { categories: ['history'] }, offset: 1, limit: 2 })).toEqual([
    'temple',
    'Tree',
  ]);
});
