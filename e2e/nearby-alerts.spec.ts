import { expect, test, type Page } from '@playwright/test';

import type { Coordinates } from '@/core/geo/coordinates';

import { getVisibleElements, openTab, pressButtons } from './support/controls';
import { openApp } from './support/open-app';

/** Each position is 300 m north of a place in the editorial catalog. */
const NEAR_BULGUKSA = { lat: 35.795, lng: 129.331725 };
const NEAR_POSEOKJEONG = { lat: 35.80994, lng: 129.21293 };
const NEAR_TROUT_FESTIVAL = { lat: 37.63588, lng: 128.556991 };

/** 1.5 km north of Bulguksa, with no heritage site within 1 km. */
const BEYOND_BULGUKSA = { lat: 35.8058, lng: 129.331725 };

const TROUT_FESTIVAL_END_DATE = '2027-02-09';
const WALK_TIMEOUT_MS = 60_000;

test.use({ viewport: { width: 900, height: 900 } });

function getNotifications(page: Page) {
  return page.getByRole('group', { name: 'Delivered notifications' }).getByRole('button');
}

async function enableAlerts(page: Page) {
  await pressButtons(page, 'Settings');
  await page.getByRole('switch', { name: 'Nearby alerts' }).click();
  await pressButtons(page, 'Continue');
  await expect(page.getByText('Background tracking: on')).toBeVisible();
  await pressButtons(page, 'Back');
}

/** Resolves once the task has processed the fix: runs are queued, and the empty batch is the last. */
function moveDevice(page: Page, position: Coordinates) {
  return page.evaluate((target) => {
    window.simulatedDevice.location.moveTo(target);
    return window.simulatedDevice.tracking.deliverFixes([]);
  }, position);
}

test('a festival 300 m away alerts on its last day and not after it', async ({ page }) => {
  await openApp(page, { now: `${TROUT_FESTIVAL_END_DATE}T03:00:00Z`, position: BEYOND_BULGUKSA });
  await enableAlerts(page);

  await pressButtons(page, '+1 day');
  await moveDevice(page, NEAR_TROUT_FESTIVAL);
  await expect(getNotifications(page)).toHaveCount(0);

  await pressButtons(page, '-1 day');
  await expect(getNotifications(page)).toHaveText(['Pyeongchang Trout Festival: Festival · 300 m away']);
});

test('a second site alerts only after the 1 h interval', async ({ page }) => {
  await openApp(page, { position: BEYOND_BULGUKSA });
  await enableAlerts(page);
  await pressButtons(page, 'Background');

  await moveDevice(page, NEAR_BULGUKSA);
  await pressButtons(page, '+10 min');
  await moveDevice(page, NEAR_POSEOKJEONG);
  await expect(getNotifications(page)).toHaveText([/^Bulguksa/]);

  await pressButtons(page, '+1 hour');
  await expect(getNotifications(page)).toHaveText([/^Bulguksa/, /^Poseokjeong/]);
});

test('panning the map over a site does not alert, and moving there does', async ({ page }) => {
  await openApp(page, { position: BEYOND_BULGUKSA });
  await enableAlerts(page);

  const { x, y, width, height } = await page.getByTestId('catalog-map').boundingBox();
  await page.mouse.move(x + width / 3, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 3, y + height / 2 - 150, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByTestId('map-marker').and(page.getByLabel(/Bulguksa/))).toBeInViewport();
  await moveDevice(page, BEYOND_BULGUKSA);
  await expect(getNotifications(page)).toHaveCount(0);

  await moveDevice(page, NEAR_BULGUKSA);
  await expect(getNotifications(page)).toHaveText([/^Bulguksa/]);
});

test('tapping a notification opens its place', async ({ page }) => {
  await openApp(page, { position: NEAR_BULGUKSA });
  await enableAlerts(page);

  await getNotifications(page).click();

  await expect(
    page.getByTestId('place-detail').getByRole('heading', { name: 'Bulguksa Temple' }),
  ).toBeVisible();
});

test('a walk through Gyeongju records the two stops and none of the places passed', async ({ page }) => {
  await openApp(page, { position: BEYOND_BULGUKSA });
  await enableAlerts(page);
  await openTab(page, 'Saved');
  await openTab(page, /^Visits/);

  await pressButtons(page, 'Walk through Gyeongju');
  await expect(page.getByText('Stop walking')).toBeHidden({ timeout: WALK_TIMEOUT_MS });

  // The list recycles its rows, so their DOM order is not the order on screen.
  const visitNames = getVisibleElements(page, 'place-name');
  await expect
    .poll(async () => (await visitNames.allTextContents()).sort())
    .toEqual(['Cheomseongdae Observatory', 'Donggung Palace and Wolji Pond']);
  await expect(getNotifications(page)).toHaveCount(2);
});
