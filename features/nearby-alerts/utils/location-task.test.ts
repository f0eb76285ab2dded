import { DAY_MS, MINUTE_MS } from '@/core/calendar/korea-date';
import { listAlertLog } from '@/core/user-data/alert-log';
import { insertFavorites } from '@/core/user-data/favorites';
import { insertVisit } from '@/core/user-data/visits';
import { createFestival, createPlace } from '@/dev/testing/catalog-fixture';
import { installTestCatalog } from '@/dev/testing/test-runtime';
import { createTrackedDevice, getPositionAt } from '@/dev/testing/tracked-device';

const NOW = '2027-01-08T03:00:00Z';
const FAR_SITE_M = 20_000;
const NEAR_SITE = createPlace({ id: 'tour-1' });
const FAR_SITE = createPlace({ id: 'tour-2', ...getPositionAt(FAR_SITE_M) });
const ADJACENT_SITE = createPlace({ id: 'tour-3', mergedIds: ['khs-3'], ...getPositionAt(50) });

function createDevice(places = [NEAR_SITE], settings = {}) {
  return createTrackedDevice({ now: NOW, catalog: { places: [...places, FAR_SITE] }, settings });
}

describe('candidates', () => {
  it.each([
    ['ended', '2027-01-07', []],
    ['ongoing', '2027-01-08', ['Festival · 300 m away']],
    ['upcoming', '2027-01-09', ['Upcoming festival · 300 m away']],
  ])('300 m from an %s festival on %s, the alerts are %j', async (_status, startDate, expectedBodies) => {
    const device = await createDevice([
      createFestival({ id: 'tour-1', festivalDates: { startDate, endDate: null } }),
    ]);

    await device.deliverFix(300);

    expect(device.services.notifications.store.getState().delivered.map(({ body }) => body)).toEqual(
      expectedBodies,
    );
  });

  it('excludes an attraction and the heritage item nested in it', async () => {
    const device = await createDevice([
      createPlace({ id: 'tour-1', kind: 'attraction' }),
      createPlace({ id: 'khs-1', parentId: 'tour-1' }),
    ]);

    await device.deliverFix(0);
    await device.deliverFix(FAR_SITE_M);

    expect(device.listAlertedIds()).toEqual([FAR_SITE.id]);
  });

  it('follows the fix and not the map', async () => {
    const device = await createDevice();
    device.runtime.mapCenterStore.setState(getPositionAt(FAR_SITE_M));

    await device.deliverFix(FAR_SITE_M / 2);
    await device.deliverFix(300);

    expect(device.listAlertedIds()).toEqual([NEAR_SITE.id]);
  });

  it('applies a changed radius to the next fix', async () => {
    const device = await createDevice();
    await device.deliverFix(3000);
    expect(device.listAlertedIds()).toEqual([]);

    await device.runtime.settings.update({ radiusM: 5000 });
    await device.deliverFix(3000);

    expect(device.listAlertedIds()).toEqual([NEAR_SITE.id]);
  });

  it.each([
    [
      'it was saved under a merged id',
      (database) => insertFavorites(database, [{ placeId: 'khs-3', createdAt: 0 }]),
    ],
    [
      'the nearer one was visited',
      (database) =>
        insertVisit(database, { id: 'visit-1', placeId: NEAR_SITE.id, visitedAt: 0, source: 'manual' }),
    ],
  ])('prefers the farther site when %s', async (_name, writeUserData) => {
    const device = await createDevice([NEAR_SITE, ADJACENT_SITE]);
    await device.runtime.userDatabase.write(writeUserData);

    await device.deliverFix(0);

    expect(device.listAlertedIds()).toEqual([ADJACENT_SITE.id]);
  });
});

describe('frequency', () => {
  it.each([
    [60, 10, 1],
    [60, 59, 1],
    [60, 60, 2],
    [15, 15, 2],
    [1440, 1439, 1],
    [1440, 1440, 2],
  ])(
    'with frequencyMin %d, another site after %d min brings the count to %d',
    async (frequencyMin, delayMin, expectedCount) => {
      const device = await createDevice();
      await device.deliverFix(300);

      await device.runtime.settings.update({ frequencyMin });
      device.restartProcess();
      await device.deliverFix(FAR_SITE_M, { delayMin });

      expect(device.listAlertedIds()).toHaveLength(expectedCount);
    },
  );

  it.each([
    [1439, 1],
    [1440, 2],
  ])(
    'the same site after %d min brings the count to %d, with one log row',
    async (delayMin, expectedCount) => {
      const device = await createDevice();

      await device.deliverFix(300);
      await device.deliverFix(300, { delayMin });

      expect(device.listAlertedIds()).toHaveLength(expectedCount);
      expect(await device.runtime.userDatabase.read(listAlertLog)).toHaveLength(1);
    },
  );

  it('applies the 24 h rule to a site that a content update has merged', async () => {
    const device = await createDevice();
    await device.deliverFix(0);

    const places = [createPlace({ id: 'tour-9', mergedIds: [NEAR_SITE.id] }), ADJACENT_SITE];
    await installTestCatalog(device.runtime, { contentVersion: 2, places });
    await device.deliverFix(0, { delayMin: 60 });

    expect(device.listAlertedIds()).toEqual([NEAR_SITE.id, ADJACENT_SITE.id]);
  });

  it('posts one notification and writes one log row for 60 overlapping runs beside two sites', async () => {
    const device = await createDevice([NEAR_SITE, ADJACENT_SITE]);

    await Promise.all(Array.from({ length: 60 }, () => device.deliverFix(0)));

    expect(device.listAlertedIds()).toEqual([NEAR_SITE.id]);
    expect(await device.runtime.userDatabase.read(listAlertLog)).toHaveLength(1);
  });

  it('alerts again one interval after the clock was set back', async () => {
    const device = await createDevice();
    await device.deliverFix(300);
    device.services.clock.advanceBy(-365 * DAY_MS);
    await device.deliverFix(FAR_SITE_M);
    expect(device.listAlertedIds()).toEqual([NEAR_SITE.id]);

    await device.deliverFix(FAR_SITE_M, { delayMin: 60 });

    expect(device.listAlertedIds()).toEqual([NEAR_SITE.id, FAR_SITE.id]);
  });

  it('loses neither the interval nor the stay when a notification fails to post', async () => {
    const device = await createDevice();
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest
      .spyOn(device.services.notifications, 'postNotification')
      .mockRejectedValueOnce(new Error('Unavailable'));

    await device.deliverFix(0);
    await device.deliverFix(0, { delayMin: 10 });

    expect(warn).toHaveBeenCalledTimes(1);
    expect(device.listAlertedIds()).toEqual([NEAR_SITE.id]);
    expect(await device.listVisitedIds()).toEqual([NEAR_SITE.id]);
  });
});

describe('preconditions', () => {
  it.each([
    ['inaccurate', { accuracyM: 101 }],
    ['of unknown accuracy', { accuracyM: null }],
    ['marked invalid', { accuracyM: -1 }],
    ['not finite', { lat: NaN }],
    ['stale', { timestamp: Date.parse(NOW) - 3 * MINUTE_MS }],
  ])('ignores a fix that is %s', async (_name, overrides) => {
    const device = await createDevice();

    await device.services.tracking.deliverFixes([device.createFix(0, overrides)]);
    await device.deliverFix(FAR_SITE_M);

    expect(device.listAlertedIds()).toEqual([FAR_SITE.id]);
  });

  it('alerts on the newest fix of an unordered batch', async () => {
    const device = await createDevice();

    await device.services.tracking.deliverFixes([
      device.createFix(FAR_SITE_M),
      device.createFix(0, { timestamp: Date.parse(NOW) - MINUTE_MS }),
    ]);

    expect(device.listAlertedIds()).toEqual([FAR_SITE.id]);
  });

  it('posts nothing until alertsOn is true', async () => {
    const device = await createDevice([NEAR_SITE], { alertsOn: false });

    await device.deliverFix(0);
    await device.runtime.settings.update({ alertsOn: true });
    await device.deliverFix(FAR_SITE_M);

    expect(device.listAlertedIds()).toEqual([FAR_SITE.id]);
  });

  it('does not use up the interval while notifications are revoked', async () => {
    const device = await createDevice();

    for (const status of ['denied', 'granted']) {
      device.services.notifications.store.setState({ status });
      await device.deliverFix(0);
    }

    expect(device.listAlertedIds()).toEqual([NEAR_SITE.id]);
  });

  it('stops tracking when a revoked permission leaves no feature that needs it', async () => {
    const device = await createDevice([NEAR_SITE], { autoVisitOn: false });

    device.services.notifications.store.setState({ status: 'denied' });
    await device.deliverFix(0);

    expect(device.services.tracking.store.getState().notice).toBeNull();
  });
});
