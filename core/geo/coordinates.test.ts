import fc from 'fast-check';

import { getBoundsAround, getDistanceM, isInBounds, isInKorea } from './coordinates';

it('measures one degree of latitude as 111.2 km', () => {
  expect(getDistanceM({ lat: 37, lng: 127 }, { lat: 38, lng: 127 })).toBeCloseTo(111_195, 0);
});

it('returns bounds that contain every point within radiusM', () => {
  const coordinates = fc.record({
    lat: fc.double({ min: 33, max: 39, noNaN: true }),
    lng: fc.double({ min: 124, max: 132, noNaN: true }),
  });

  fc.assert(
    fc.property(coordinates, coordinates, (center, point) => {
      const bounds = getBoundsAround(center, getDistanceM(center, point) + 0.001);

      expect(isInBounds(point, bounds)).toBe(true);
    }),
    { seed: 1 },
  );
});

it.each([
  ['Busan', { lat: 35.05, lng: 129.09 }, true],
  ['Marado', { lat: 33.12, lng: 126.27 }, true],
  ['Ulleungdo', { lat: 37.5, lng: 130.87 }, true],
  ['Fukuoka', { lat: 33.59, lng: 130.4 }, false],
  ['Bangkok', { lat: 13.76, lng: 100.5 }, false],
])('reports whether %s is in Korea', (_name, coordinates, expected) => {
  expect(isInKorea(coordinates)).toBe(expected);
});
