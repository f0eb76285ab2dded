import { range } from 'es-toolkit';

import { REGION_CENTERS } from '@/core/geo/regions';
import { createMapPoint, scatterCoordinates } from '@/dev/testing/map-point-fixture';

import { layOutLabels } from './label-layout';
import { projectCoordinates } from './projection';

const ZOOM = 14;

function createCandidate(text, overrides = {}) {
  return { ...REGION_CENTERS.seoul, key: text, kind: 'district', text, ...overrides };
}

it('centres the name of an area when nothing is in the way', () => {
  expect(layOutLabels([createCandidate('Jung-gu')], [], ZOOM)).toMatchObject([{ box: { x: 0, y: 0 } }]);
});

it('moves the name of an area clear of a marker', () => {
  const [{ box }] = layOutLabels(
    [createCandidate('Jung-gu')],
    [createMapPoint('a', { importance: 3 })],
    ZOOM,
  );

  expect(box.y - box.height / 2).toBeGreaterThanOrEqual(18);
});

it('drops later labels rather than overlap', () => {
  const candidates = range(50).map((index) =>
    createCandidate(`District ${index}`, scatterCoordinates(index, 0.01)),
  );

  const labels = layOutLabels(candidates, [], ZOOM);

  const boxes = labels.map(({ box, ...label }) => {
    const { x, y } = projectCoordinates(label, ZOOM);
    return { ...box, x: x + box.x, y: y + box.y };
  });
  const overlappingBoxes = boxes.filter((a) =>
    boxes.some(
      (b) => a !== b && Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < a.height,
    ),
  );
  expect(labels[0].text).toBe('District 0');
  expect(labels.length).toBeLessThan(50);
  expect(overlappingBoxes).toEqual([]);
});

it('reserves a full em for each Hangul syllable', () => {
  const [{ box }] = layOutLabels([createCandidate('동대문구')], [], ZOOM);

  expect(box.width).toBeGreaterThanOrEqual(4 * 12);
});
