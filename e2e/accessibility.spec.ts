import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { SIZE } from '@/core/theme/tokens';

import { COLOR_SCHEMES, waitForIdleDocument } from './screenshots/display';
import { FLOWS } from './screenshots/flows/flows';
import { runFlow } from './screenshots/run-flow';
import { expectTextToFit } from './screenshots/text-defects';
import { expectReachableControls } from './screenshots/unreachable-controls';
import { openApp } from './support/open-app';

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'searchbox', 'slider', 'switch', 'tab'];

/** react-native-web draws a switch at 40 by 20. On a phone it is the system's control, with a hit slop. */
const MEASURED_ROLES = CONTROL_ROLES.filter((role) => role !== 'switch');

const AXE_OPTIONS = {
  // react-native-web renders a ScrollView as a div without a tab stop. A native one needs none.
  light: { rules: { 'scrollable-region-focusable': { enabled: false } } },
  // The schemes differ only in their colours.
  dark: { runOnly: ['color-contrast'] },
};

test.describe.configure({ mode: 'parallel' });

async function listAxeViolations(page: Page, colorScheme: keyof typeof AXE_OPTIONS) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], ...AXE_OPTIONS[colorScheme] })
    // The default mode opens a second page for each analysis, to support frames, which the app has none of.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function listUnnamedControls(page: Page) {
  const unnamedControl = new RegExp(`^ *- (${CONTROL_ROLES.join('|')})\\b(?! ").*`, 'gm');
  return (await page.getByRole('main').ariaSnapshot()).match(unnamedControl) ?? [];
}

function listSmallTargets(page: Page) {
  return page
    .locator(MEASURED_ROLES.map((role) => `[role="${role}"]:visible`).join())
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            (control) =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}x${control.offsetHeight}`,
          ),
      SIZE.touchTarget,
    );
}

async function expectValidLayout(page: Page, stateName: string) {
  await expectTextToFit(page, stateName);
  await expectReachableControls(page, stateName);
}

async function expectAccessibleState(page: Page, stateName: string) {
  expect.soft(await listUnnamedControls(page), `unnamed controls in ${stateName}`).toEqual([]);
  expect.soft(await listSmallTargets(page), `small targets in ${stateName}`).toEqual([]);
  await expectValidLayout(page, stateName);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitForIdleDocument(page);
    expect
      .soft(await listAxeViolations(page, colorScheme), `axe violations in ${stateName}, ${colorScheme}`)
      .toEqual([]);
  }
}

/** Counts the distinct positions at which `selector` is drawn in view after a press on the button `name`. */
async function countPositionsAfterPress(page: Page, name: string, selector: string) {
  await waitForIdleDocument(page);
  const positions = await page.evaluateHandle((elementSelector) => {
    const topEdges = new Set<number>();
    requestAnimationFrame(function recordPosition() {
      const top = document.querySelector(elementSelector)?.getBoundingClientRect().top;
      if (top < innerHeight) topEdges.add(top);
      requestAnimationFrame(recordPosition);
    });
    return topEdges;
  }, selector);
  await waitForIdleDocument(page);
  const initialCount = await positions.evaluate(({ size }) => size);
  await page.getByRole('button', { name }).click();
  await expect.poll(() => positions.evaluate(({ size }) => size)).toBeGreaterThan(initialCount);
  await waitForIdleDocument(page);
  return (await positions.evaluate(({ size }) => size)) - initialCount;
}

test('with reduced motion, the map zooms and a sheet opens in one step', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  await page.getByTestId('scale-bar').waitFor();

  expect(await countPositionsAfterPress(page, 'Zoom in', '[aria-label^="Sungnyemun"]')).toBe(1);
  await page.getByRole('button', { name: 'Settings' }).click();
  expect(await countPositionsAfterPress(page, 'Theme', '[role="dialog"] [role="heading"]')).toBe(1);
});

for (const flow of FLOWS) {
  test(`${flow.name} is accessible in light and dark`, ({ page }) =>
    runFlow(page, flow, {
      language: 'en',
      fontScale: 1,
      onState: (name) => expectAccessibleState(page, name),
    }));

  // Spanish has the longest labels. `npm run screenshots` makes the same check in every language.
  test(`${flow.name} fits its text in Spanish at 200%`, ({ page }) =>
    runFlow(page, flow, { language: 'es', fontScale: 2, onState: (name) => expectValidLayout(page, name) }));
}
