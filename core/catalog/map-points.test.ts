import { range, sumBy } from 'es-toolkit';

import { isInBounds, KOREA_BOUNDS } from '@/core/geo/coordinates';
import { REGION_CENTERS } from '@/core/geo/regions';
import { getViewport } from '@/core/map/camera';
import { getCellGrid, getCellZoom, getGridBounds, MAX_MARKER_COUNT } from '@/core/map/cell-grid';
import { listVisiblePoints } from '@/core/map/map-point';
import { createFestival, createPlace, openTestCatalog } from '@/dev/testing/catalog-fixture';
import { scatterCoordinates } from '@/dev/testing/map-point-fixture';

import { listMapPoints } from './map-points';
import { excludeEndedFestivals } from './place-filter';

function getSeoulViewport(zoom, size = { width: 390, height: 844 }) {
  return getViewport({ ...REGION_CENTERS.seoul, zoom }, size);
}

function countPlaces(points) {
  return sumBy(points, (point) => point.placeCount);
}

describe('on a dense catalog', () => {
  const places = range(3000).map((index) =>
    createPlace({
      id: `tour-${index}`,
      importance: index % 50 === 0 ? 3 : 1,
      ...scatterCoordinates(index, [2, 0.2, 0.015][index % 3]),
    }),
  );
  const database = openTestCatalog({ places });

  it.each(range(5, 15).flatMap((zoom) => [zoom, zoom + 0.9]))(
    'counts each place of the cells in view once at zoom %d',
    async (zoom) => {
      const viewport = getSeoulViewport(zoom);
      const gridBounds = getGridBounds(getCellGrid(viewport));

      const points = await listMapPoints(database, viewport, {}, 'en');

      expect(countPlaces(points)).toBe(
        places.filter((place) => isInBounds(place, gridBounds) || isInBounds(place, viewport.bounds)).length,
      );
    },
  );

  it.each([17, 18])('returns exactly the places in view at zoom %d', async (zoom) => {
    const viewport = getSeoulViewport(zoom);
    const expectedIds = places.filter((place) => isInBounds(place, viewport.bounds)).map(({ id }) => id);

    const points = await listMapPoints(database, viewport, {}, 'en');

    expect(points.map(({ topPlace }) => topPlace.id).sort()).toEqual(expectedIds.sort());
  });

  it('enlarges the cells of a large view rather than lose a count', async () => {
    const zoom = getCellZoom({ bounds: KOREA_BOUNDS, zoom: 14 });

    const points = await listMapPoints(database, { bounds: KOREA_BOUNDS, zoom }, {}, 'en');

    expect(points.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
    expect(countPlaces(points)).toBe(places.length);
  });

  it('leaves out the least important places past 400 markers', async () => {
    const viewport = getSeoulViewport(15);
    const mustSeePlaces = places.filter(
      (place) => place.importance === 3 && isInBounds(place, viewport.bounds),
    );

    const points = listVisiblePoints(await listMapPoints(database, viewport, {}, 'en'), viewport.bounds);

    expect(points).toHaveLength(400);
    expect(points.filter(({ topPlace }) => topPlace.importance === 3)).toHaveLength(mustSeePlaces.length);
  });
});

describe.each([6, 10, 13, 15])('at zoom %d', (zoom) => {
  const database = openTestCatalog({
    places: [
      createPlace({ id: 'tour-1', name: 'Palace', importance: 3 }),
      createPlace({ id: 'tour-2', worldHeritageId: 738 }),
      createPlace({ id: 'tour-3', category: 'nature', petPolicy: 'allowed' }),
      createPlace({ id: 'tour-4', category: 'nature', region: 'gyeonggi' }),
      createPlace({ id: 'khs-5', parentId: 'tour-1' }),
      createFestival({ id: 'tour-6', festivalDates: { startDate: '2027-01-01', endDate: '2027-01-07' } }),
      createFestival({ id: 'tour-7', festivalDates: { startDate: '2027-01-08', endDate: null } }),
    ],
  });

  it.each([
    ['every place but the nested one', {}, 6],
    ['no ended festival', { festivals: excludeEndedFestivals('2027-01-08') }, 5],
    ['one category', { categories: ['nature'] }, 2],
    ['nothing without a category', { categories: [] }, 0],
    ['pet-friendly places', { isPetFriendly: true }, 1],
    ['must-see places', { isMustSee: true }, 1],
    ['World Heritage', { isWorldHeritage: true }, 1],
    ['one region', { region: 'gyeonggi' }, 1],
  ])('counts %s', async (_description, filter, expectedCount) => {
    expect(countPlaces(await listMapPoints(database, getSeoulViewport(zoom), filter, 'en'))).toBe(
      expectedCount,
    );
  });

  it('counts each category', async () => {
    const points = await listMapPoints(database, getSeoulViewport(zoom), {}, 'en');

    expect(sumBy(points, (point) => point.categoryCounts.nature)).toBe(2);
  });

  it('names the best-known place first, falling back to English', async () => {
    const [point] = await listMapPoints(database, getSeoulViewport(zoom), {}, 'th');

    expect(point.topPlace.name).toBe('Palace');
  });
});
