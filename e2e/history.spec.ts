import { expect, test } from '@playwright/test';

import { openTab, pressButtons } from './support/controls';
import { openApp } from './support/open-app';

test('steps to 29 February in a common year and back to today', async ({ page }) => {
  await openApp(page, { now: '2027-02-28T03:00:00Z' });
  await openTab(page, 'History');

  await pressButtons(page, 'Next day');
  await expect(page.getByTestId('history-card').first()).toContainText('Feb 29');

  await pressButtons(page, 'Back to today');
  await expect(page.getByTestId('history-date')).toHaveText('Today · Feb 28');
});

test('opens the place of an event, which links back to the event', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'History');
  const card = page.getByTestId('history-card').first();
  const title = await card.getByRole('heading').innerText();

  await card.getByTestId('place-row').first().click();
  await page.getByTestId('place-detail').getByRole('button', { name: title }).click();

  await expect(page.getByTestId('place-detail')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});

test('opens History on the event that the widget shows after Korean midnight', async ({ page }) => {
  await page.setViewportSize({ width: 900, height: 900 });
  await openApp(page, { now: '2027-01-07T14:59:59Z' });
  const widget = page.getByRole('group', { name: 'Home-screen widget' }).getByRole('button');

  await page.evaluate(() => window.simulatedDevice.clock.advanceBy(1000));
  await widget.click();

  await expect(page.getByTestId('history-date')).toHaveText('Today · Jan 8');
  await expect(widget).toContainText(await page.getByTestId('event-title').first().innerText());
});
