import { getBoundsAround } from '@/core/geo/coordinates';
import { REGION_CENTERS } from '@/core/geo/regions';
import { createMapPoint } from '@/dev/testing/map-point-fixture';

import { listLabelCandidates } from './label-candidates';

const { seoul } = REGION_CENTERS;
const districts = [
  { ...seoul, id: 'city', name: 'City', kind: 'city' },
  { ...seoul, id: 'borough', name: 'Borough', kind: 'borough' },
];
const stations = [{ ...seoul, id: 1, name: 'Station', lines: [] }];
const markers = [
  createMapPoint('Palace', { importance: 3 }),
  createMapPoint('Stele'),
  createMapPoint('Cluster', {}, 5),
];

it.each([
  [7, ['seoul']],
  [9, ['seoul', 'City', 'Palace']],
  [11, ['City', 'Palace', 'Borough']],
  [14, ['City', 'Palace', 'Borough', 'Station', 'Stele']],
])('at zoom %d labels %j', (zoom, expectedTexts) => {
  const baseMap = {
    viewport: { bounds: getBoundsAround(seoul, 5000), zoom },
    shapes: [],
    districts,
    stations,
  };

  const candidates = listLabelCandidates(baseMap, markers, (region) => region);

  expect(candidates.map(({ text }) => text)).toEqual(expectedTexts);
});
