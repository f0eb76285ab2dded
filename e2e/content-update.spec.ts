import { mkdirSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';

import { SEOUL_PALACE_IDS } from '@/core/catalog/collections';
import { buildPlaceAppUrl } from '@/core/links/place-links';
import { startContentServer } from '@/dev/start-content-server';
import { createCatalogContent, createFestival, createPlace } from '@/dev/testing/content-fixture';
import { writeCatalogFiles } from '@/pipeline/output/write-catalog-files';
import { publishRelease } from '@/server/releases/publish-release';

import { getVisibleElements, openTab, pressButtons, receiveUrl } from './support/controls';
import { openApp } from './support/open-app';

const { gyeongbokgung: KEPT_PLACE_ID, deoksugung: REMOVED_PLACE_ID } = SEOUL_PALACE_IDS;
const NEW_FESTIVAL_NAME = 'Test Kite Festival';

let server: Awaited<ReturnType<typeof startContentServer>>;
let bundledVersion: number;

const getReleaseDirectory = () => test.info().outputPath('releases');

async function publishNextVersion() {
  const places = [
    createPlace({ id: KEPT_PLACE_ID, name: 'Gyeongbokgung Palace' }),
    createFestival({
      id: 'tour-1',
      name: NEW_FESTIVAL_NAME,
      festivalDates: { startDate: '2027-01-01', endDate: '2027-01-31' },
    }),
  ];
  const catalogDirectory = test.info().outputPath('catalog');
  mkdirSync(catalogDirectory);
  writeCatalogFiles(createCatalogContent({ contentVersion: bundledVersion + 1, places }), catalogDirectory);
  await publishRelease({ catalogDirectory, releaseDirectory: getReleaseDirectory() });
}

/** Matches "Version 2" and "Jan 8, 2027 edition (1799378323)". */
function expectContentVersion(page: Page, version: number) {
  return expect(page.getByText(new RegExp(`^Version ${version}$|edition \\(${version}\\)$`))).toBeVisible();
}

test.beforeEach(async ({ request }) => {
  bundledVersion = (await (await request.get('/editorial-catalog/manifest.json')).json()).version;
  mkdirSync(getReleaseDirectory());
  server = await startContentServer({ port: 0, releaseDirectory: getReleaseDirectory() });
});

test.afterEach(() => server.close());

test('"Update now" on cellular asks for Wi-Fi, sends nothing and keeps the version', async ({ page }) => {
  await publishNextVersion();
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await openApp(page, { connectionType: 'metered', config: { apiBaseUrl: server.url } });
  await pressButtons(page, 'Settings');

  await pressButtons(page, 'Update now');

  await expect(page.getByRole('alert')).toContainText('Wi-Fi is needed');
  await expectContentVersion(page, bundledVersion);
  expect(requestUrls.filter((url) => url.startsWith(server.url))).toEqual([]);
});

test('an update shows a new festival, keeps a favourite and counts a removed one', async ({ page }) => {
  const launchCheck = page.waitForResponse(/\/content\/latest/, { timeout: 0 });
  await openApp(page, { connectionType: 'wifi', config: { apiBaseUrl: server.url } });
  expect((await launchCheck).status()).toBe(204);
  for (const placeId of [KEPT_PLACE_ID, REMOVED_PLACE_ID]) {
    await receiveUrl(page, buildPlaceAppUrl(placeId));
    await pressButtons(page, 'Save');
    await pressButtons(page, 'Back');
  }
  await openTab(page, 'Festivals');
  await publishNextVersion();

  await pressButtons(page, 'Settings');
  await pressButtons(page, 'Update now');

  await expectContentVersion(page, bundledVersion + 1);
  await pressButtons(page, 'Back');
  await expect(getVisibleElements(page, 'place-name')).toHaveText([NEW_FESTIVAL_NAME]);
  await openTab(page, 'Saved');
  await expect(page.getByRole('button', { name: /Gyeongbokgung Palace/ })).toBeVisible();
  await expect(page.getByText('1 entry is hidden')).toBeVisible();

  await page.reload();
  await pressButtons(page, 'Settings');
  await expectContentVersion(page, bundledVersion + 1);
});
