import type { Locator, Page } from '@playwright/test';

/** Presses the buttons of `names` in order. A string must match the whole name. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

/** Selects a tab of the tab bar or of a segmented control. */
export function openTab(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Leaves out the matches on screens that are mounted under the current one. */
export function getVisibleElements(page: Page, testId: string): Locator {
  return page.getByTestId(testId).filter({ visible: true });
}

export function receiveUrl(page: Page, url: string): Promise<void> {
  return page.evaluate((receivedUrl) => window.simulatedDevice.links.receiveUrl(receivedUrl), url);
}
