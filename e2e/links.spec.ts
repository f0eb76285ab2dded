import { expect, test } from '@playwright/test';

import { openTab, pressButtons, receiveUrl } from './support/controls';
import { openApp } from './support/open-app';

const PALACE_APP_URL = 'dapsa://place/tour-126508';
const PALACE_HEADING = { name: 'Gyeongbokgung Palace', exact: true };

test('acceptance check 10: a shared link opens that place on another device', async ({ page, browser }) => {
  await openApp(page, { launchUrl: PALACE_APP_URL });
  await pressButtons(page, 'Share');
  const linkHandle = await page.waitForFunction(
    () => window.simulatedDevice.sharing.store.getState().lastSharedLink,
  );
  const sharedLink = await linkHandle.jsonValue();
  const recipientPage = await browser.newPage();

  await openApp(recipientPage, { launchUrl: sharedLink.url });

  expect(sharedLink).toEqual({
    title: 'Gyeongbokgung Palace',
    url: 'https://dapsa.example/place/tour-126508',
  });
  await expect(recipientPage.getByRole('heading', PALACE_HEADING)).toBeVisible();
  await recipientPage.close();
});

test('a link opens over another tab, and Back leads to Map', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Saved');

  await receiveUrl(page, PALACE_APP_URL);
  await expect(page.getByRole('heading', PALACE_HEADING)).toBeVisible();
  await pressButtons(page, 'Back');

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('a link opened before onboarding opens the place after it', async ({ page }) => {
  await openApp(page, {
    launchUrl: PALACE_APP_URL,
    locationStatus: 'undetermined',
    settings: { isOnboardingComplete: false },
  });

  await pressButtons(page, 'Continue');
  await pressButtons(page, 'Not now');

  await expect(page.getByRole('heading', PALACE_HEADING)).toBeVisible();
});

test('an unknown id shows the message and goes to Map', async ({ page }) => {
  await openApp(page, { launchUrl: PALACE_APP_URL });
  await expect(page.getByRole('heading', PALACE_HEADING)).toBeVisible();

  await receiveUrl(page, 'https://dapsa.example/place/tour-0');

  await expect(page.getByRole('alert')).toHaveText('This place is not available');
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});
