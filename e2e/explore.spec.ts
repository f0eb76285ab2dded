import { expect, test, type Page } from '@playwright/test';

import { openTab, pressButtons } from './support/controls';
import { expectFirstRow, listRows } from './support/explore-rows';
import { openApp } from './support/open-app';

const EMPTY_MESSAGE = 'No places match these filters';

async function openExplore(page: Page, options: Parameters<typeof openApp>[1]) {
  await openApp(page, options);
  await openTab(page, 'Explore');
  await expect(page.getByTestId('place-row').first()).toBeVisible();
}

function parseDistanceM(rowText: string) {
  const [, value, unit] = /^([\d,.]+) (m|km)$/m.exec(rowText);
  return Number(value.replaceAll(',', '')) * (unit === 'km' ? 1000 : 1);
}

async function getPlaceCount(page: Page) {
  return Number((await page.getByTestId('explore-count').innerText()).replace(/\D/g, ''));
}

test('lists only pet-friendly nature places by ascending distance', async ({ page }) => {
  await openExplore(page, { catalog: 'full' });

  await page.getByRole('switch', { name: 'Pet-friendly' }).click();
  await page.getByRole('checkbox', { name: 'Nature' }).click();

  await expect(async () => {
    const rows = await listRows(page);
    const distancesM = rows.map((row) => parseDistanceM(row.text));
    expect(rows.length).toBeGreaterThan(4);
    expect(
      rows.filter((row) => !row.iconLabels.includes('Pet-friendly') || !/^Nature$/m.test(row.text)),
    ).toEqual([]);
    expect(distancesM).toEqual([...distancesM].sort((a, b) => a - b));
  }).toPass();
});

test('restores the full list on Reset', async ({ page }) => {
  await openExplore(page, { catalog: 'full' });
  const fullCount = await getPlaceCount(page);
  await page.getByRole('switch', { name: 'Pet-friendly' }).click();
  await page.getByRole('checkbox', { name: 'Festival' }).click();
  await page.getByRole('checkbox', { name: 'World Heritage' }).click();
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();

  await pressButtons(page, 'Reset');

  await expect(page.getByText(EMPTY_MESSAGE)).toBeHidden();
  await expect(page.getByTestId('place-row').first()).toBeVisible();
  expect(await getPlaceCount(page)).toBe(fullCount);
  expect(fullCount).toBeGreaterThan(15_000);
});

test('ranks the best-known place first in every script', async ({ page }) => {
  await openExplore(page, { catalog: 'full', locationStatus: 'denied' });

  for (const [query, expectedName] of [
    ['gyeongbok gung', 'Gyeongbokgung Palace'],
    ['仏国寺', 'Bulguksa Temple'],
    ['Kyongbokkung', 'Gyeongbokgung Palace'],
    ['경주 박물관', 'Gyeongju National Museum'],
    ['ㄱㅂㄱ', 'Gyeongbokgung Palace'],
  ]) {
    await page.getByRole('searchbox', { name: 'Search by name or city' }).fill(query);

    await expectFirstRow(page, expectedName);
  }
});

test('keeps the rows in view when a distant fix arrives, and starts again on refresh', async ({ page }) => {
  await openExplore(page, {});
  const list = page.getByTestId('explore-list');
  await list.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await list.evaluate((element) => element.scrollTop)).toBeGreaterThan(5000);
  }).toPass();

  await page.evaluate(() => window.simulatedDevice.location.moveTo({ lat: 35.8347, lng: 129.219 }));

  await expect(page.getByRole('button', { name: 'Refresh from here' })).toBeVisible();
  expect(await list.evaluate((element) => element.scrollTop)).toBeGreaterThan(5000);
  await pressButtons(page, 'Refresh from here');
  await expectFirstRow(page, 'Cheomseongdae Observatory');
  await expect(page.getByTestId('explore-count')).toBeInViewport();
});

test('lets a user abroad explore from a city', async ({ page }) => {
  await openExplore(page, { position: { lat: 13.75, lng: 100.5 } });

  await pressButtons(page, 'Another city');
  await page.getByRole('searchbox', { name: 'City or district' }).pressSequentially('kyongju');
  await page.getByRole('dialog').getByRole('radio', { name: 'Gyeongju' }).click();

  await expect(page.getByRole('button', { name: 'Gyeongju', exact: true })).toBeVisible();
  await expectFirstRow(page, 'Gyeongju');
});
