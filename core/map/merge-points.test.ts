import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { createMapPoint } from '@/dev/testing/map-point-fixture';

import { getMarkerDiameter } from './marker-sizes';
import { mergeOverlappingPoints } from './merge-points';
import { getDistancePx, projectCoordinates } from './projection';

const zoomArbitrary = fc.double({ min: 5, max: 14.99, noNaN: true });
const pointsArbitrary = fc
  .array(fc.tuple(fc.nat(1000), fc.nat(1000), fc.constantFrom(1, 2, 3), fc.constantFrom(1, 2, 40, 900)), {
    maxLength: 40,
    size: 'max',
  })
  .map((rows) =>
    rows.map(([row, column, importance, placeCount], index) =>
      createMapPoint(
        `tour-${index}`,
        { lat: 37 + row / 5000, lng: 127 + column / 5000, importance },
        placeCount,
      ),
    ),
  );

it('leaves no two markers overlapping below zoom 15', () => {
  fc.assert(
    fc.property(pointsArbitrary, zoomArbitrary, (points, zoom) => {
      const markers = mergeOverlappingPoints(points, zoom);

      const gaps = markers.flatMap((a, index) =>
        markers
          .slice(index + 1)
          .map(
            (b) =>
              getDistancePx(projectCoordinates(a, zoom), projectCoordinates(b, zoom)) -
              (getMarkerDiameter(a, zoom) + getMarkerDiameter(b, zoom)) / 2,
          ),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(0);
    }),
  );
});

it('keeps the total count', () => {
  fc.assert(
    fc.property(pointsArbitrary, zoomArbitrary, (points, zoom) => {
      const markers = mergeOverlappingPoints(points, zoom);

      expect(sumBy(markers, (marker) => marker.placeCount)).toBe(sumBy(points, (point) => point.placeCount));
    }),
  );
});

it('positions a cluster at the centroid of its places and counts each category', () => {
  const points = [
    createMapPoint('a', { lat: 37 }, 3),
    createMapPoint('b', { lat: 37.04, category: 'nature' }),
  ];

  expect(mergeOverlappingPoints(points, 8)).toMatchObject([
    { lat: expect.closeTo(37.01, 6), categoryCounts: { history: 3, nature: 1 } },
  ]);
});

it('positions a cluster on its must-see place at city zoom', () => {
  const points = [createMapPoint('a', { lat: 37, importance: 3 }), createMapPoint('b', { lat: 37.001 }, 9)];

  expect(mergeOverlappingPoints(points, 13)).toMatchObject([{ lat: 37, placeCount: 10 }]);
});

it('merges nothing from zoom 15', () => {
  expect(mergeOverlappingPoints([createMapPoint('a'), createMapPoint('b')], 15)).toHaveLength(2);
});
