import { expect, test, type Locator, type Page } from '@playwright/test';

import { SEOUL_PALACE_IDS } from '@/core/catalog/collections';
import { createI18n } from '@/core/i18n/create-i18n';
import { buildPlaceAppUrl } from '@/core/links/place-links';

import { getVisibleElements, openTab, pressButtons, receiveUrl } from './support/controls';
import { openApp } from './support/open-app';
import { importFile } from './support/personal-data';

const EMPTY_MESSAGE = 'Save places to see them here';

test.use({ hasTouch: true });

const getCards = (page: Page) => getVisibleElements(page, 'place-card');

/** Playwright has no touch drag, so this sends the touch events through the DevTools protocol. */
async function swipeLeft(row: Locator) {
  await row.click({ trial: true });
  const box = await row.boundingBox();
  const session = await row.page().context().newCDPSession(row.page());
  const sendTouch = (type: 'touchStart' | 'touchMove', widthFraction: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: box.x + widthFraction * box.width, y: box.y + box.height / 2 }],
    });

  // Sent together, because on a loaded machine the gap between them can become a long press.
  await Promise.all([sendTouch('touchStart', 0.9), sendTouch('touchMove', 0.8)]);
  for (const widthFraction of [0.7, 0.6, 0.5, 0.4, 0.3, 0.2]) await sendTouch('touchMove', widthFraction);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Saved');
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('a swipe removes a saved place, and Undo restores it', async ({ page }) => {
  await receiveUrl(page, buildPlaceAppUrl(SEOUL_PALACE_IDS.gyeongbokgung));
  await pressButtons(page, 'Save', 'Back');
  await openTab(page, 'Saved');
  await expect(getCards(page)).toContainText('Gyeongbokgung');

  await swipeLeft(getCards(page));
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();

  await pressButtons(page, 'Undo');
  await expect(getCards(page)).toBeInViewport({ ratio: 1 });
});

test('no recycled row keeps a swipe offset among 5,000 visits', async ({ page }) => {
  const placeIds = Object.values(SEOUL_PALACE_IDS);
  const visits = Array.from({ length: 5000 }, (_, index) => ({
    id: `visit-${index}`,
    placeId: placeIds[index % placeIds.length],
    visitedAt: Date.UTC(2026, 11, 31 - index),
    source: 'manual',
  }));
  await pressButtons(page, 'Settings');
  await importFile(
    page,
    createI18n('en').t,
    Buffer.from(JSON.stringify({ format: 'dapsa-user-data', version: 1, favorites: [], visits })),
  );
  await expect(page.getByRole('alert')).toContainText('Imported');
  await pressButtons(page, 'Back');
  await openTab(page, 'Visits');
  const rows = page.getByTestId('saved-list').getByTestId('place-row');
  const newestRow = rows.filter({ hasText: 'Dec 31, 2026' });

  await swipeLeft(newestRow);
  await expect(newestRow).toHaveCount(0);
  await page.mouse.wheel(0, 3000);

  await expect(rows.filter({ hasText: 'Nov 30, 2026' })).toBeVisible();
  const listLeftEdges = () =>
    rows.evaluateAll((elements) => [...new Set(elements.map((row) => row.getBoundingClientRect().left))]);
  await expect.poll(listLeftEdges).toHaveLength(1);
  expect(await rows.count()).toBeLessThan(50);
});
