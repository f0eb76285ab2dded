import fc from 'fast-check';

import { getFestivalStatus } from '@/core/calendar/festival-status';
import { DAY_MS, getKoreaDate, MINUTE_MS } from '@/core/calendar/korea-date';
import { getDistanceM } from '@/core/geo/coordinates';
import { REGION_CENTERS } from '@/core/geo/regions';
import { ALERT_FREQUENCIES_MIN } from '@/core/settings/settings';
import { listVisits } from '@/core/user-data/visits';
import { createFestival, createPlace } from '@/dev/testing/catalog-fixture';
import { createTrackedDevice } from '@/dev/testing/tracked-device';

/** About 110 m north and 90 m east. */
const GRID_STEP_DEGREES = 0.001;
const RUN_COUNT = 25;

/** Each run installs a catalog and commits to disk many times. */
const TIMEOUT_MS = 300_000;

function getGridPosition(row, column) {
  const { lat, lng } = REGION_CENTERS.seoul;
  return { lat: lat + row * GRID_STEP_DEGREES, lng: lng + column * GRID_STEP_DEGREES };
}

/** Every second place is a one-day festival. Some have ended, and others start or end during a walk. */
const PLACES = Array.from({ length: 25 }, (_, index) => {
  const attributes = {
    id: `tour-${index}`,
    ...getGridPosition(2 * Math.floor(index / 5) - 4, 2 * (index % 5) - 4),
  };
  const festivalDates = { startDate: `2027-01-0${7 + (index % 3)}`, endDate: null };
  return index % 2
    ? createPlace(attributes)
    : createFestival({ ...attributes, importance: 3, festivalDates });
});

const deltaArbitrary = fc.constantFrom(-2, -1, 0, 0, 0, 0, 1, 2);

const stepArbitrary = fc.record({
  rowDelta: deltaArbitrary,
  columnDelta: deltaArbitrary,
  delayMin: fc.constantFrom(1, 2, 6, 12, 12, 45, 300),
  accuracyM: fc.constantFrom(5, 30, 65, 800),
});

const walkArbitrary = fc.record({
  radiusM: fc.constantFrom(200, 300, 500, 5000),
  frequencyMin: fc.constantFrom(...ALERT_FREQUENCIES_MIN),
  batches: fc.array(
    fc.record({
      steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 4 }),
      isReversed: fc.boolean(),
      isRestarted: fc.boolean(),
    }),
    { minLength: 15, maxLength: 30 },
  ),
});

async function simulateWalk({ batches, ...settings }) {
  const device = await createTrackedDevice({ catalog: { places: PLACES }, settings });
  const { clock, tracking } = device.services;
  const alerts = [];
  let row = 0;
  let column = 0;

  for (const { steps, isReversed, isRestarted } of batches) {
    const fixes = steps.map(({ rowDelta, columnDelta, delayMin, accuracyM }) => {
      row += rowDelta;
      column += columnDelta;
      clock.advanceBy(delayMin * MINUTE_MS);
      return { ...getGridPosition(row, column), accuracyM, timestamp: clock.getNow() };
    });
    const fix = fixes.findLast(({ accuracyM }) => accuracyM <= 100);
    if (isRestarted) device.restartProcess();
    await tracking.deliverFixes(isReversed ? fixes.reverse() : fixes);

    for (const placeId of device.listAlertedIds().slice(alerts.length)) {
      alerts.push({ place: PLACES.find(({ id }) => id === placeId), fix, sentAt: clock.getNow() });
    }
  }
  return { alerts, visits: await device.runtime.userDatabase.read(listVisits) };
}

it(
  'keeps the alert and visit rules over random walks, batches and restarts',
  async () => {
    let alertCount = 0;
    let visitCount = 0;

    const property = fc.asyncProperty(walkArbitrary, async (walk) => {
      const { alerts, visits } = await simulateWalk(walk);

      for (const [index, { place, fix, sentAt }] of alerts.entries()) {
        expect(getDistanceM(fix, place)).toBeLessThanOrEqual(walk.radiusM);
        expect(place.festivalDates && getFestivalStatus(place.festivalDates, getKoreaDate(sentAt))).not.toBe(
          'ended',
        );
        for (const earlierAlert of alerts.slice(0, index)) {
          const minIntervalMs = earlierAlert.place === place ? DAY_MS : walk.frequencyMin * MINUTE_MS;
          expect(sentAt - earlierAlert.sentAt).toBeGreaterThanOrEqual(minIntervalMs);
        }
      }
      const placeDays = new Set(
        visits.map(({ placeId, visitedAt }) => `${placeId} ${getKoreaDate(visitedAt)}`),
      );
      expect(placeDays.size).toBe(visits.length);
      alertCount += alerts.length;
      visitCount += visits.length;
    });
    await fc.assert(property, { seed: 20270108, numRuns: RUN_COUNT });

    // A task that does nothing would satisfy the property.
    expect(alertCount).toBeGreaterThan(RUN_COUNT);
    expect(visitCount).toBeGreaterThan(RUN_COUNT);
  },
  TIMEOUT_MS,
);
