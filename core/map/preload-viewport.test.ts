import fc from 'fast-check';

import { REGION_CENTERS } from '@/core/geo/regions';

import { MAX_ZOOM, MIN_ZOOM } from './camera';
import { getPreloadViewport, isPreloaded } from './preload-viewport';
import { projectCoordinates, unprojectPoint } from './projection';

const size = { width: 390, height: 844 };
const camera = { ...REGION_CENTERS.seoul, zoom: 14.2 };
const preloadViewport = getPreloadViewport(camera, size);

function panCamera(offsetX, offsetY) {
  const { x, y } = projectCoordinates(camera, camera.zoom);
  return { ...camera, ...unprojectPoint({ x: x + offsetX, y: y + offsetY }, camera.zoom) };
}

it('covers its own camera at any zoom and view size', () => {
  const length = fc.integer({ min: 1, max: 3000 });
  const zooms = fc.double({ min: MIN_ZOOM, max: MAX_ZOOM, noNaN: true });

  fc.assert(
    fc.property(zooms, fc.record({ width: length, height: length }), (zoom, viewSize) => {
      const viewport = getPreloadViewport({ ...camera, zoom }, viewSize);
      expect(isPreloaded(viewport, { ...camera, zoom }, viewSize)).toBe(true);
    }),
    { seed: 1 },
  );
});

it('covers a drag of one screen width', () => {
  expect(isPreloaded(preloadViewport, panCamera(390, -390), size)).toBe(true);
});

it.each([
  [600, 0],
  [-600, 0],
  [0, 600],
  [0, -600],
])('does not cover a drag of %d, %d px', (offsetX, offsetY) => {
  expect(isPreloaded(preloadViewport, panCamera(offsetX, offsetY), size)).toBe(false);
});

it('covers a pinch within its zoom level', () => {
  expect(isPreloaded(preloadViewport, { ...camera, zoom: 14.9 }, size)).toBe(true);
});

it.each([13.9, 15])('does not cover zoom %d', (zoom) => {
  expect(isPreloaded(preloadViewport, { ...camera, zoom }, size)).toBe(false);
});

it('covers a long drag at street zoom', () => {
  const streetCamera = { ...camera, zoom: 18 };

  expect(
    isPreloaded(getPreloadViewport(streetCamera, size), { ...streetCamera, lng: camera.lng + 0.02 }, size),
  ).toBe(true);
});

it('covers any view of Korea at country zoom', () => {
  const countryCamera = { ...camera, zoom: 6.9 };

  expect(isPreloaded(getPreloadViewport(countryCamera, size), { ...countryCamera, lat: 31 }, size)).toBe(
    true,
  );
});

it('reads single places at zoom 15 in a view of any size', () => {
  expect(getPreloadViewport({ ...camera, zoom: 15 }, { width: 1366, height: 1024 }).zoom).toBe(15);
});
