import { measureScaleBar } from './scale-bar';

it.each([
  [7, 50_000],
  [12, 1000],
  [15, 200],
  [18, 20],
])('at zoom %d spans %d m', (zoom, expectedDistanceM) => {
  const metersPerPixel = (156_368 * Math.cos((37.5 * Math.PI) / 180)) / 2 ** zoom;

  expect(measureScaleBar(37.5, zoom)).toEqual({
    distanceM: expectedDistanceM,
    widthPx: expect.closeTo(expectedDistanceM / metersPerPixel, 1),
  });
});
