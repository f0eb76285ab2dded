import { expect, test, type Page } from '@playwright/test';

import { RELEASE_PLACE_THRESHOLD } from '@/core/catalog/catalog-release';
import type { Settings } from '@/core/settings/settings';
import { SETTINGS_STORAGE_KEY } from '@/core/settings/settings-store';
import { CONTENT_SERVER_PORT, type DeviceOptions } from '@/dev/fakes/fake-services';

type AppOptions = DeviceOptions & {
  settings?: Partial<Settings>;
  /** `full` skips the test when the catalog was built without the source directory. */
  catalog?: 'editorial' | 'full';
};

/**
 * Opens the preview, by default past onboarding and with location granted, at noon in Korea on 2027-01-08.
 * The page exposes its fake services as `window.simulatedDevice`.
 */
export async function openApp(
  page: Page,
  { settings, catalog = 'editorial', ...deviceOptions }: AppOptions = {},
): Promise<void> {
  if (catalog === 'full') {
    const manifest = await (await page.request.get('/catalog/manifest.json')).json();
    test.skip(manifest.placeCount <= RELEASE_PLACE_THRESHOLD, 'Needs the source directory');
  }

  // Under PREVIEW_URL, an edit would otherwise reload the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  // A running `npm run dev` would otherwise offer its own catalog as an update.
  await page.route(`http://127.0.0.1:${CONTENT_SERVER_PORT}/**`, (route) => route.fulfill({ status: 204 }));

  const storedSettings = { isOnboardingComplete: true, ...settings };
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
    [SETTINGS_STORAGE_KEY, JSON.stringify(storedSettings)],
  );
  const device = JSON.stringify({
    now: '2027-01-08T03:00:00Z',
    locationStatus: 'while-using',
    ...deviceOptions,
  });
  await page.goto(
    `/?${new URLSearchParams({ device, catalog: catalog === 'full' ? 'catalog' : 'editorial-catalog' })}`,
  );
  if (storedSettings.isOnboardingComplete)
    await expect(page.getByTestId('tab-bar')).toBeAttached({ timeout: 90_000 });
}
