import sql from 'sql-template-tag';

import { DAY_MS, MINUTE_MS } from '@/core/calendar/korea-date';
import { createFestival, createPlace } from '@/dev/testing/catalog-fixture';
import { installTestCatalog } from '@/dev/testing/test-runtime';
import { createTrackedDevice, getPositionAt } from '@/dev/testing/tracked-device';

const MERGED_CATALOG = { contentVersion: 2, places: [createPlace({ id: 'tour-2', mergedIds: ['tour-1'] })] };

async function deliverStay(device, distanceM = 0) {
  await device.deliverFix(distanceM);
  await device.deliverFix(distanceM, { delayMin: 10 });
}

function listDwellRows({ runtime }) {
  return runtime.userDatabase.read((database) => database.listRows(sql`SELECT state_json FROM dwell_state`));
}

it.each([
  [12, ['tour-1']],
  [2, []],
])('after a restart and %d silent minutes, a fix 150 m away records %j', async (delayMin, expectedIds) => {
  const device = await createTrackedDevice();
  await device.deliverFix(0);

  device.restartProcess();
  await device.deliverFix(150, { delayMin });

  expect(await device.listVisitedIds()).toEqual(expectedIds);
});

it('records a walk past the nested items of a palace as one visit to the palace', async () => {
  const halls = [250, 500].map((distanceM) =>
    createPlace({ id: `khs-${distanceM}`, parentId: 'tour-1', ...getPositionAt(distanceM) }),
  );
  const device = await createTrackedDevice({
    catalog: { places: [createPlace({ id: 'tour-1' }), ...halls] },
  });

  for (const distanceM of [0, 80, 200, 300, 450, 500]) await device.deliverFix(distanceM, { delayMin: 2 });

  expect(await device.listVisitedIds()).toEqual(['tour-1']);
});

it('records a festival only while it is ongoing', async () => {
  const places = ['07', '08', '09'].map((day) =>
    createFestival({ id: `tour-${day}`, festivalDates: { startDate: `2027-01-${day}`, endDate: null } }),
  );
  const device = await createTrackedDevice({ catalog: { places } });

  await deliverStay(device);

  expect(await device.listVisitedIds()).toEqual(['tour-08']);
});

it.each([
  ['2027-01-08T14:40:00Z', 1],
  ['2027-01-08T15:00:00Z', 2],
])('a second stay from %s brings the visit count to %d', async (startTime, expectedCount) => {
  const device = await createTrackedDevice();
  await deliverStay(device);

  device.services.clock.setNow(Date.parse(startTime));
  await deliverStay(device);

  expect(await device.listVisitedIds()).toHaveLength(expectedCount);
});

it('sorts a late batch', async () => {
  const device = await createTrackedDevice();
  const now = device.services.clock.getNow();

  await device.services.tracking.deliverFixes(
    [30, 40, 35].map((ageMin) => device.createFix(0, { timestamp: now - ageMin * MINUTE_MS })),
  );

  expect(await device.listVisitedIds()).toEqual(['tour-1']);
});

it.each([
  ['inaccurate fixes', (now) => [{ accuracyM: 500 }, { accuracyM: 500, timestamp: now + 1 }]],
  ['fixes from before the stay', (now) => [{ timestamp: now - DAY_MS }, { timestamp: now - DAY_MS + 1 }]],
  ['one stray fix that is delivered twice', () => [{}, {}]],
])('keeps a stay across %s', async (_name, listOverrides) => {
  const device = await createTrackedDevice();
  const { clock, tracking } = device.services;
  await device.deliverFix(0);

  await tracking.deliverFixes(
    listOverrides(clock.getNow()).map((overrides) => device.createFix(900, overrides)),
  );
  await device.deliverFix(0, { delayMin: 10 });

  expect(await device.listVisitedIds()).toEqual(['tour-1']);
});

it('does not restore a visit that the user deleted during the stay', async () => {
  const device = await createTrackedDevice();
  await deliverStay(device);

  await device.runtime.userDatabase.write((database) => database.runScript('DELETE FROM visits'));
  await deliverStay(device);

  expect(await device.listVisitedIds()).toEqual([]);
});

it('records visits after the clock was set back', async () => {
  const device = await createTrackedDevice();
  await device.deliverFix(0);

  device.services.clock.advanceBy(-30 * DAY_MS);
  await deliverStay(device);

  expect(await device.listVisitedIds()).toEqual(['tour-1']);
});

it('continues a stay at a place that a content update merges', async () => {
  const device = await createTrackedDevice();
  await device.deliverFix(0);

  await installTestCatalog(device.runtime, MERGED_CATALOG);
  await device.deliverFix(0, { delayMin: 10 });

  expect(await device.listVisitedIds()).toEqual(['tour-2']);
});

it('records no second visit on one day under the new id of a merged place', async () => {
  const device = await createTrackedDevice();
  await deliverStay(device);

  await installTestCatalog(device.runtime, MERGED_CATALOG);
  device.services.clock.advanceBy(120 * MINUTE_MS);
  await deliverStay(device);

  expect(await device.listVisitedIds()).toEqual(['tour-1']);
});

it.each(['{"dwells":', '{"lastFixAt":1,"dwells":[{"placeId":7}]}'])(
  'replaces the invalid dwell state %s',
  async (stateJson) => {
    const device = await createTrackedDevice();
    await device.runtime.userDatabase.write((database) =>
      database.runStatement(sql`INSERT INTO dwell_state VALUES (${stateJson})`),
    );

    await deliverStay(device);

    expect(await device.listVisitedIds()).toEqual(['tour-1']);
  },
);

it('stores no coordinates during a stay', async () => {
  const device = await createTrackedDevice();

  await device.deliverFix(30);

  expect(await listDwellRows(device)).toEqual([{ state_json: expect.not.stringMatching(/\d\.\d/) }]);
});

it('deletes the dwell state once the user has left', async () => {
  const device = await createTrackedDevice();

  for (const distanceM of [0, 300, 600]) await device.deliverFix(distanceM, { delayMin: 2 });

  expect(await listDwellRows(device)).toEqual([]);
});

it('reloads the screens only for the fix that records a visit', async () => {
  const device = await createTrackedDevice();
  const listener = jest.fn();
  device.runtime.userDatabase.subscribe(listener);

  await deliverStay(device);
  await deliverStay(device);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('stores nothing while autoVisitOn is false', async () => {
  const device = await createTrackedDevice({ settings: { autoVisitOn: false } });

  await deliverStay(device);

  expect(await device.listVisitedIds()).toEqual([]);
  expect(await listDwellRows(device)).toEqual([]);
});
