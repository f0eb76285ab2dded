import { MINUTE_MS } from '@/core/calendar/korea-date';
import { REGION_CENTERS } from '@/core/geo/regions';
import { EMPTY_DWELL_STATE } from '@/core/user-data/dwell-state';
import { offsetNorth } from '@/dev/testing/catalog-fixture';

import { detectVisits } from './detect-visits';

const KOREA_NOON = Date.parse('2027-01-08T03:00:00Z');
const PALACE = { placeId: 'tour-1', ...REGION_CENTERS.seoul };

/** `track` maps minutes after noon to metres from the palace. */
function listVisitMinutes(track, points = [PALACE]) {
  const observations = Object.entries(track).map(([minute, distanceM]) => ({
    fix: {
      ...offsetNorth(PALACE, distanceM),
      accuracyM: 10,
      timestamp: KOREA_NOON + Number(minute) * MINUTE_MS,
    },
    points,
  }));
  return detectVisits(EMPTY_DWELL_STATE, observations).visits.map(
    (visit) => (visit.visitedAt - KOREA_NOON) / MINUTE_MS,
  );
}

it.each([
  ['10 minutes within 100 m', { 0: 99, 5: 0, 10: 99 }, [10]],
  ['a long stay, once', { 0: 0, 10: 0, 20: 0, 70: 0 }, [10]],
  ['a stay with one stray fix', { 0: 0, 4: 0, 6: 900, 8: 0, 10: 0 }, [10]],
  ['a stay with two separate stray fixes', { 0: 0, 2: 900, 4: 0, 6: 900, 8: 0, 10: 0 }, [10]],
  ['a silent gap of 59 minutes', { 0: 0, 59: 0 }, [59]],
  ['a silent gap that ends 199 m away', { 0: 0, 12: 199 }, [12]],
  ['a stay that begins after a gap of an hour', { 0: 0, 60: 0, 70: 0 }, [70]],
  ['a stay that ends just after Korean midnight, once', { 700: 0, 710: 0, 725: 0 }, [710]],
  ['a stay of 10 minutes on each side of Korean midnight, twice', { 700: 0, 710: 0, 730: 0 }, [710, 730]],
])('records %s', (_name, track, expectedMinutes) => {
  expect(listVisitMinutes(track)).toEqual(expectedMinutes);
});

it.each([
  ['a stay of 9 minutes', { 0: 0, 9: 0, 10: 150, 11: 220 }],
  ['a stay 101 m away', { 0: 101, 10: 101, 20: 101 }],
  ['driving past', { 0: -900, 1: 0, 2: 900, 12: 9000 }],
  ['passing by and then staying 150 m away', { 0: 0, 2: 150, 12: 150, 22: 150 }],
  ['passing at noon and again in the evening', { 0: 0, 420: 0 }],
  ['two consecutive fixes outside', { 0: 0, 2: 500, 4: 500, 6: 0, 10: 0 }],
  ['leaving and returning with one fix between', { 0: 0, 20: 3000, 40: 0 }],
  ['a silent gap of an hour', { 0: 0, 60: 0 }],
  ['a silent gap that ends 201 m away', { 0: 0, 12: 201 }],
])('records nothing for %s', (_name, track) => {
  expect(listVisitMinutes(track)).toEqual([]);
});

it('records both of two adjacent places although the nearer one alternates', () => {
  const museum = { placeId: 'tour-2', ...offsetNorth(PALACE, 60) };

  expect(listVisitMinutes({ 0: 10, 4: 50, 8: 10, 10: 50 }, [PALACE, museum])).toEqual([10, 10]);
});
