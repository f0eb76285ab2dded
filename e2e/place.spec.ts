import { expect, test } from '@playwright/test';

import { openApp } from './support/open-app';

const launchUrl = 'dapsa://place/tour-126508';

test('Back, Share and Save stay in reach at the foot of a narrow screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { launchUrl });

  await page.getByText(/written by an AI model/).scrollIntoViewIfNeeded();

  for (const name of ['Back', 'Share', 'Save'])
    await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
});

test('a treasure inside a palace shares its closing day and its visits', async ({ page }) => {
  await openApp(page, { launchUrl, catalog: 'full', now: '2027-01-12T03:00:00Z' });

  await page.getByTestId('nested-item').filter({ hasText: 'Geunjeongjeon' }).first().click();
  const treasureScreen = page.getByTestId('place-detail').filter({ hasText: 'Where to find it' });
  await expect(treasureScreen.getByText('Usually closed today')).toBeVisible();
  await treasureScreen.getByRole('button', { name: 'Mark as visited' }).click();
  await treasureScreen.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'What to see here' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Visited today' })).toBeVisible();
});
