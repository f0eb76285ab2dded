import { searchPlaces } from '@/core/catalog/search-places';
import { REGION_CENTERS } from '@/core/geo/regions';
import { createFestival, createPlace, openTestCatalog } from '@/dev/testing/catalog-fixture';
import type { CatalogPlace } from '@/pipeline/catalog-content';

const FAR_AWAY = REGION_CENTERS.busan;
const REQUEST = { language: 'en', today: '2027-01-08', limit: 10, origin: REGION_CENTERS.seoul } as const;

async function rankIds(query: string, places: CatalogPlace[]) {
  const page = await searchPlaces(openTestCatalog({ places }), { ...REQUEST, query });
  return page.places.map((place) => place.id);
}

function createHalls(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createPlace({ id: `hall-${index}`, name: `Art Hall ${index}`, popularity: 1 }),
  );
}

it('ranks an exact match above a nearer partial one', async () => {
  const ids = await rankIds('namsan', [
    createPlace({ id: 'near', name: 'Namsan Library', importance: 2 }),
    createPlace({ id: 'exact', name: 'Namsan', ...FAR_AWAY }),
  ]);

  expect(ids).toEqual(['exact', 'near']);
});

it('ranks an important match above a nearer one', async () => {
  const ids = await rankIds('hanok', [
    createPlace({ id: 'near', name: 'Hanok Library' }),
    createPlace({ id: 'important', name: 'Old Hanok Village', importance: 2, ...FAR_AWAY }),
  ]);

  expect(ids).toEqual(['important', 'near']);
});

it('ranks a whole word above the start of a word above the inside of one', async () => {
  const ids = await rankIds('den', [
    createPlace({ id: 'inside', name: 'Rose Garden' }),
    createPlace({ id: 'start', name: 'Old Dental Clinic' }),
    createPlace({ id: 'whole', name: 'Tiger Den' }),
  ]);

  expect(ids).toEqual(['whole', 'start', 'inside']);
});

it('orders equally good matches by distance', async () => {
  const ids = await rankIds('bomunsa', [
    createPlace({ id: 'far', name: 'Bomunsa', popularity: 9, ...FAR_AWAY }),
    createPlace({ id: 'near', name: 'Bomunsa' }),
  ]);

  expect(ids).toEqual(['near', 'far']);
});

it('ranks the literal spelling above another romanization', async () => {
  const ids = await rankIds('dongdosa', [
    createPlace({ id: 'phonetic', name: 'Tongdosa', importance: 2 }),
    createPlace({ id: 'literal', name: 'Dongdosa Temple', ...FAR_AWAY }),
  ]);

  expect(ids).toEqual(['literal', 'phonetic']);
});

it('finds an ended festival below a current one', async () => {
  const ids = await rankIds('lantern', [
    createFestival({
      id: 'ended',
      name: 'Lantern Days',
      festivalDates: { startDate: '2027-01-07', endDate: null },
    }),
    createFestival({
      id: 'current',
      name: 'Lantern Night',
      festivalDates: { startDate: '2027-01-08', endDate: null },
      ...FAR_AWAY,
    }),
  ]);

  expect(ids).toEqual(['current', 'ended']);
});

it('keeps a little-known exact match when it truncates a broad query', async () => {
  const database = openTestCatalog({
    places: [...createHalls(250), createPlace({ id: 'exact', name: 'Art' })],
  });

  const page = await searchPlaces(database, { ...REQUEST, query: 'art', limit: 1 });

  expect(page).toMatchObject({ places: [{ id: 'exact' }], isTruncated: true });
});

it('returns each match on exactly one page', async () => {
  const database = openTestCatalog({ places: createHalls(25) });

  const pages = await Promise.all(
    [0, 10, 20].map((offset) => searchPlaces(database, { ...REQUEST, query: 'hall', offset })),
  );

  const ids = pages.flatMap((page) => page.places.map((place) => place.id));
  expect([ids.length, new Set(ids).size]).toEqual([25, 25]);
});
