import { expect, test, type Page } from '@playwright/test';

import { SIZE } from '@/core/theme/tokens';

import { getVisibleElements, openTab, pressButtons } from './support/controls';
import { openApp } from './support/open-app';

const PALACE_URL = 'dapsa://place/tour-126508';
const VIEWPORT_HEIGHT = 700;
const TAB_NAMES = ['Explore', 'Festivals', 'History', 'Saved', 'Map'];

function measureElement(page: Page, testId: string): Promise<DOMRect> {
  return getVisibleElements(page, testId).evaluate((element) => element.getBoundingClientRect().toJSON());
}

function getUtterance(page: Page) {
  return page.evaluate(() => window.simulatedDevice.speech.store.getState().utterance);
}

for (const width of [320, 430]) {
  test.describe(`at ${width} wide`, () => {
    test.use({ viewport: { width, height: VIEWPORT_HEIGHT } });

    test.beforeEach(async ({ page }) => {
      await openApp(page, { launchUrl: PALACE_URL });
      // The guide must not reach its end on a slow machine.
      await page.evaluate(() => (window.simulatedDevice.speech.endUtterance = () => undefined));
      await pressButtons(page, 'Play audio guide');
    });

    test('speech continues at 1.5× and the mini player stays above the tab bar on every tab', async ({
      page,
    }) => {
      await pressButtons(page, 'Playback speed, 1×');
      await page.getByRole('radio', { name: '1.5×' }).click();
      await pressButtons(page, 'Back');

      for (const name of TAB_NAMES) {
        await openTab(page, name);

        const playerBox = await measureElement(page, 'mini-player');
        const tabBarBox = await measureElement(page, 'tab-bar');
        expect(playerBox.bottom).toBeLessThanOrEqual(tabBarBox.top);
        expect(tabBarBox.bottom).toBeLessThanOrEqual(VIEWPORT_HEIGHT);
        expect(await getUtterance(page)).toMatchObject({ rate: 1.5 });
      }
    });

    test('the mini player fits four full-size touch targets side by side', async ({ page }) => {
      const buttons = getVisibleElements(page, 'mini-player').getByRole('button');
      await expect(buttons).toHaveCount(4);

      let previousRight = 0;
      for (const button of await buttons.all()) {
        const box = await button.boundingBox();
        expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(SIZE.touchTarget);
        expect(box.x).toBeGreaterThanOrEqual(previousRight);
        previousRight = box.x + box.width;
      }
      expect(previousRight).toBeLessThanOrEqual(width);
    });
  });
}

test('the highlight advances by itself in the preview', async ({ page }) => {
  await openApp(page, { launchUrl: PALACE_URL, settings: { playbackRate: 2 } });

  await pressButtons(page, 'Play audio guide');

  const highlight = getVisibleElements(page, 'highlighted-sentence');
  await expect(highlight).not.toHaveText(await highlight.innerText());
});

test('a voice removed in the simulator gives the message, and plays once it is installed', async ({
  page,
}) => {
  await page.setViewportSize({ width: 900, height: 900 });
  await openApp(page, { launchUrl: PALACE_URL });
  const voiceToggle = page
    .getByRole('group', { name: 'Installed voices' })
    .getByRole('button', { name: 'en' });
  await voiceToggle.click();

  await pressButtons(page, 'Play audio guide');
  await expect(page.getByRole('dialog', { name: 'Audio not available in this language' })).toBeVisible();
  await voiceToggle.click();
  await pressButtons(page, 'Try again');

  await expect(page.getByRole('button', { name: 'Pause audio guide' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
