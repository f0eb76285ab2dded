import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Requires the Settings screen. */
export async function exportFile(page: Page, t: TFunction): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: t('settings.data.export') }).click();
  return readFile(await (await download).path());
}

/** Requires the Settings screen. */
export async function importFile(page: Page, t: TFunction, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('settings.import.title') }).click();
  await (await fileChooser).setFiles({ name: 'export.json', mimeType: 'application/json', buffer });
}
