import fc from 'fast-check';

import { getDistanceM, type Coordinates } from '@/core/geo/coordinates';
import { REGION_CENTERS } from '@/core/geo/regions';
import { createPlace, offsetNorth, openTestCatalog } from '@/dev/testing/catalog-fixture';
import type { CatalogPlace } from '@/pipeline/catalog-content';

import { listNearbyPlaces } from './nearby-places';

function generateCoordinates(south: number, north: number, west: number, east: number) {
  const generateDegrees = (min: number, max: number) =>
    fc.noBias(fc.integer({ min: min * 1e5, max: max * 1e5 })).map((value) => value / 1e5);
  return fc.record({ lat: generateDegrees(south, north), lng: generateDegrees(west, east) });
}

const inKorea = generateCoordinates(33, 38, 125, 130);
const onEarth = generateCoordinates(-90, 90, -180, 180);

const PLACES = fc.sample(inKorea, { seed: 1, numRuns: 1200 }).map((coordinates, index) =>
  createPlace({
    id: `tour-${index}`,
    ...coordinates,
    petPolicy: index % 100 === 0 ? 'allowed' : 'unknown',
  }),
);
const database = openTestCatalog({ places: PLACES });
const FIRST_PAGE = { origin: REGION_CENTERS.seoul, language: 'en', limit: 30 } as const;

function listIds(places: readonly { id: string }[]) {
  return places.map((place) => place.id);
}

function sortIdsByDistance(places: CatalogPlace[], origin: Coordinates) {
  return listIds([...places].sort((a, b) => getDistanceM(origin, a) - getDistanceM(origin, b)));
}

it.each([
  ['in Korea', inKorea],
  ['anywhere on Earth', onEarth],
  ['at the antipode of Korea', generateCoordinates(-38, -33, -55, -50)],
])('returns each page in haversine order from an origin %s', async (_title, origins) => {
  const property = fc.asyncProperty(origins, fc.constantFrom(0, 0, 30, 600, 1190), async (origin, offset) => {
    const { places } = await listNearbyPlaces(database, { ...FIRST_PAGE, origin, offset });

    expect(listIds(places)).toEqual(sortIdsByDistance(PLACES, origin).slice(offset, offset + 30));
  });

  await fc.assert(property, { seed: 2, numRuns: 25 });
});

it('finds every place of a filter that matches less than a page', async () => {
  const petFriendlyPlaces = PLACES.filter((place) => place.petPolicy === 'allowed');

  const page = await listNearbyPlaces(database, { ...FIRST_PAGE, filter: { isPetFriendly: true } });

  expect(listIds(page.places)).toEqual(sortIdsByDistance(petFriendlyPlaces, FIRST_PAGE.origin));
  expect(page.totalCount).toBe(12);
});

it('returns an empty page when nothing matches', async () => {
  const page = await listNearbyPlaces(database, { ...FIRST_PAGE, filter: { isMustSee: true } });

  expect(page).toEqual({ places: [], totalCount: 0 });
});

it('pages through places on one coordinate by popularity, each once', async () => {
  const places = Array.from({ length: 150 }, (_, index) =>
    createPlace({ id: `tour-${index}`, popularity: -index }),
  );
  const stackedCatalog = openTestCatalog({ places });

  const pages = await Promise.all(
    [0, 50, 100].map((offset) => listNearbyPlaces(stackedCatalog, { ...FIRST_PAGE, limit: 50, offset })),
  );

  expect(listIds(pages.flatMap((page) => page.places))).toEqual(listIds(places));
});

it('neither lists nor counts nested items', async () => {
  const temple = createPlace({ id: 'tour-1', ...offsetNorth(REGION_CENTERS.seoul, 500) });
  const catalog = openTestCatalog({ places: [temple, createPlace({ id: 'khs-1', parentId: temple.id })] });

  expect(await listNearbyPlaces(catalog, FIRST_PAGE)).toMatchObject({
    places: [{ id: 'tour-1' }],
    totalCount: 1,
  });
});
