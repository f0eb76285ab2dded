import { expect, test, type Locator, type Page } from '@playwright/test';

import { openTab, pressButtons } from './support/controls';
import { openApp } from './support/open-app';

async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function showSearchResult(page: Page, query: string) {
  await page.getByRole('searchbox', { name: 'Search places' }).fill(query);
  await page.getByTestId('place-row').first().click();
}

test('an offline first launch shows markers and more than 15,000 places', async ({ page }) => {
  await openApp(page, {
    catalog: 'full',
    connectionType: 'offline',
    locationStatus: 'undetermined',
    settings: { isOnboardingComplete: false },
  });

  await pressButtons(page, 'Continue');
  await pressButtons(page, 'Enable location');

  await expect(page.getByRole('button', { name: /including Gyeongbokgung/ })).toBeInViewport({
    timeout: 90_000,
  });
  await openTab(page, 'Explore');
  const countText = await page.getByText(/^[\d,]+ places$/).innerText();
  expect(Number(countText.replace(/\D/g, ''))).toBeGreaterThan(15_000);
});

test('a search result moves the camera, and its card opens Place detail', async ({ page }) => {
  await openApp(page);

  await showSearchResult(page, 'Bulguksa');

  await expect(page.getByTestId('selected-pin')).toBeInViewport();
  await expect(page.getByTestId('selection-card')).toContainText(/Bulguksa.*History.*km/);
  await pressButtons(page, 'View details');
  await expect(page.getByTestId('place-detail')).toContainText('Bulguksa');
});

test('a tap on a pin opens its card, and a tap on the map closes it', async ({ page }) => {
  await openApp(page);
  await showSearchResult(page, 'Haeinsa');
  await expect(page.getByTestId('selected-pin')).toBeInViewport();

  await page.mouse.click(30, 200);
  await expect(page.getByTestId('selection-card')).toBeHidden();
  await page.getByRole('button', { name: /^Haeinsa Temple, History/ }).click();

  await expect(page.getByTestId('selection-card')).toContainText('Haeinsa');
});

test('a tap on a cluster zooms in until its places separate', async ({ page }) => {
  await openApp(page);

  await page.getByRole('button', { name: /including Gyeongbokgung/ }).click();

  await expect(page.getByRole('button', { name: 'Gyeongbokgung Palace, History' })).toBeInViewport();
});

test('a drag moves the map', async ({ page }) => {
  await openApp(page);
  const userLocation = page.getByRole('img', { name: 'Your location' });
  const start = await getCenter(userLocation);

  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(100, 500, { steps: 20 });

  await expect.poll(async () => (await getCenter(userLocation)).y - start.y).toBeGreaterThan(170);
});

test('a double tap zooms in, and markers keep their size', async ({ page }) => {
  await openApp(page);
  const scaleBar = page.getByTestId('scale-bar').filter({ hasText: '200 m' }).locator('div').first();
  const getScaleBarWidth = async () => (await scaleBar.boundingBox())!.width;
  const initialWidth = await getScaleBarWidth();

  await page.mouse.dblclick(230, 520);

  await expect.poll(getScaleBarWidth).toBeCloseTo(2 * initialWidth, 0);
  await expect
    .poll(async () => (await page.getByTestId('map-marker').last().boundingBox())?.width)
    .toBeCloseTo(44, 0);
});

test('without permission the map starts on Seoul under a banner', async ({ page }) => {
  await openApp(page, { locationStatus: 'denied', position: { lat: 35.18, lng: 129.07 } });

  await expect(page.getByRole('button', { name: /Enable location/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Deoksugung/ })).toBeInViewport();
});
