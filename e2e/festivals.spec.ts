import { expect, test, type Page } from '@playwright/test';

import { openTab, pressButtons } from './support/controls';
import { openApp } from './support/open-app';

async function openFestivals(page: Page, options: Parameters<typeof openApp>[1] = {}) {
  await openApp(page, options);
  await openTab(page, 'Festivals');
}

function getRows(page: Page) {
  return page.getByTestId('festival-list').getByTestId('place-row');
}

async function selectUpcomingInGangwon(page: Page) {
  await openTab(page, /^Upcoming/);
  await pressButtons(page, 'All regions');
  await page.getByRole('radio', { name: 'Gangwon' }).click();
}

test.describe('on a device in Bangkok with a Buddhist calendar', () => {
  test.use({ locale: 'th-TH', timezoneId: 'Asia/Bangkok' });

  test('lists a festival as ongoing between its dates', async ({ page }) => {
    await openFestivals(page, { now: '2027-01-30T03:00:00Z' });

    expect(await page.evaluate(() => new Intl.DateTimeFormat().resolvedOptions().calendar)).toBe('buddhist');
    await expect(page.getByRole('tab', { name: /^Ongoing/, selected: true })).toBeVisible();
    await expect(getRows(page).filter({ hasText: 'Sancheoneo' })).toContainText(
      /Jan 9 – Jan 31, 2027.*Ongoing/,
    );
  });
});

test('lists only the upcoming festivals of one region', async ({ page }) => {
  await openFestivals(page);

  await selectUpcomingInGangwon(page);

  await expect(getRows(page).filter({ hasText: 'Sancheoneo' })).toContainText('Starts tomorrow');
  await expect(getRows(page).filter({ hasNotText: /Gangwon.*Upcoming/ })).toHaveCount(0);
});

test('applies the filter of the list to the map', async ({ page }) => {
  await openFestivals(page);
  await selectUpcomingInGangwon(page);
  const marker = page.getByTestId('map-marker').and(page.getByRole('button', { name: /Sancheoneo/ }));

  await pressButtons(page, 'Map view');
  await expect(marker).toBeVisible();

  await openTab(page, /^Ongoing/);
  await expect(marker).toHaveCount(0);
});

test.describe('on a device in São Paulo', () => {
  test.use({ timezoneId: 'America/Sao_Paulo' });

  test('starts a festival at Korean midnight while the list is open', async ({ page }) => {
    await openFestivals(page, { now: '2027-01-08T14:59:59Z' });
    await selectUpcomingInGangwon(page);
    await openTab(page, /^Ongoing/);
    await expect(getRows(page).first()).toContainText('Ongoing');
    const row = getRows(page).filter({ hasText: 'Sancheoneo' });
    await expect(row).toHaveCount(0);

    await page.evaluate(() => window.simulatedDevice.clock.advanceBy(1000));

    await expect(row).toContainText('Ongoing');
  });

  test('remembers trip dates and lists the festivals usually held then', async ({ page }) => {
    await openFestivals(page, { now: '2027-12-01T03:00:00Z' });
    await pressButtons(page, 'Trip dates', 'Next month', '15', '21', 'Show festivals');
    await expect(page.getByRole('button', { name: 'Jan 15 – Jan 21' })).toBeVisible();

    await page.reload();
    await openTab(page, 'Festivals');
    await page.getByRole('checkbox', { name: 'Jan 15 – Jan 21' }).click();

    await expect(page.getByRole('heading', { name: 'Usually at this time' })).toBeVisible();
    await expect(getRows(page).first()).toContainText('Ended');
  });
});
