import { KOREA_BOUNDS } from '@/core/geo/coordinates';
import { REGION_CENTERS } from '@/core/geo/regions';

import { centerAboveInset, clampCamera, fitCamera, getViewport, MAX_ZOOM } from './camera';
import { projectCoordinates } from './projection';

const size = { width: 390, height: 844 };
const camera = { ...REGION_CENTERS.seoul, zoom: 12.5 };

it('fits the bounds of a viewport with the camera that shows them', () => {
  const { bounds } = getViewport(camera, size);

  expect(fitCamera(bounds, size)).toEqual({
    lat: expect.closeTo(camera.lat, 8),
    lng: expect.closeTo(camera.lng, 8),
    zoom: 12.5,
  });
});

it('fits a single point at the highest zoom', () => {
  expect(fitCamera({ south: 37, north: 37, west: 127, east: 127 }, size).zoom).toBe(MAX_ZOOM);
});

it('clamps a camera abroad to the bounds of Korea', () => {
  expect(clampCamera({ lat: 13, lng: 100, zoom: 21 })).toEqual({
    lat: KOREA_BOUNDS.south,
    lng: KOREA_BOUNDS.west,
    zoom: MAX_ZOOM,
  });
});

it('raises the target by half of the bottom inset', () => {
  const shiftedCamera = centerAboveInset(camera, 200);

  expect(projectCoordinates(shiftedCamera, 12.5).y - projectCoordinates(camera, 12.5).y).toBeCloseTo(100);
});
