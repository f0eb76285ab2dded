import { REGION_CENTERS } from '@/core/geo/regions';
import { offsetNorth } from '@/dev/testing/catalog-fixture';

import { selectAlertPlace } from './select-alert-place';

const CONTEXT = {
  origin: REGION_CENTERS.seoul,
  radiusM: 1000,
  now: 0,
  alertLog: [],
  savedIds: new Set(['saved']),
  visitedIds: new Set(['visited']),
};

function createCandidate(id, distanceM, overrides) {
  return {
    id,
    ...offsetNorth(CONTEXT.origin, distanceM),
    importance: 1,
    isUpcomingFestival: false,
    storedIds: [id],
    ...overrides,
  };
}

it.each([
  ['a saved, visited place to a more important one', { storedIds: ['saved', 'visited'] }, { importance: 3 }],
  ['an unvisited place to a more important, visited one', {}, { storedIds: ['visited'], importance: 3 }],
  ['a more important place to a nearer one', { importance: 2 }, {}],
  [
    'a visited place to a saved, upcoming festival',
    { storedIds: ['visited'] },
    { storedIds: ['saved'], isUpcomingFestival: true },
  ],
])('prefers %s', (_name, fartherOverrides, nearerOverrides) => {
  const candidates = [
    createCandidate('nearer', 100, nearerOverrides),
    createCandidate('farther', 900, fartherOverrides),
  ];

  expect(selectAlertPlace(candidates, CONTEXT).id).toBe('farther');
});

it('prefers the nearer of two equal places', () => {
  const candidates = [createCandidate('farther', 900), createCandidate('nearer', 100)];

  expect(selectAlertPlace(candidates, CONTEXT).id).toBe('nearer');
});

it.each([
  [999, 'site'],
  [1001, undefined],
])('at %d m selects %s', (distanceM, expectedId) => {
  expect(selectAlertPlace([createCandidate('site', distanceM)], CONTEXT)?.id).toBe(expectedId);
});
