import path from 'node:path';

import { test, type Page } from '@playwright/test';

import type { Language } from '@/core/i18n/languages';

import { COLOR_SCHEMES, LARGE_VIEWPORT, SMALL_VIEWPORT, waitForIdleDocument } from './display';
import { FLOWS } from './flows/flows';
import { runFlow } from './run-flow';
import { expectTextToFit } from './text-defects';
import { expectReachableControls } from './unreachable-controls';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');

const TEXT_SIZES = [
  { fontScale: 1, viewports: [SMALL_VIEWPORT, LARGE_VIEWPORT], colorSchemes: COLOR_SCHEMES },
  { fontScale: 2, viewports: [SMALL_VIEWPORT], colorSchemes: ['light'] },
] as const;

async function captureState(page: Page, stateName: string, textSize: (typeof TEXT_SIZES)[number]) {
  for (const viewport of textSize.viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of textSize.colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await waitForIdleDocument(page);
      const variantName = `${viewport.width}-${colorScheme}-${textSize.fontScale * 100}`;
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, test.info().project.name, variantName, `${stateName}.png`),
      });
    }
    await expectTextToFit(page, `${stateName} at ${viewport.width} wide`);
    await expectReachableControls(page, `${stateName} at ${viewport.width} wide`);
  }
  await page.setViewportSize(SMALL_VIEWPORT);
  await waitForIdleDocument(page);
}

for (const textSize of TEXT_SIZES) {
  for (const flow of FLOWS) {
    test(`${flow.name} at ${textSize.fontScale * 100}% text`, ({ page }, { project }) =>
      runFlow(page, flow, {
        language: project.name as Language,
        fontScale: textSize.fontScale,
        onState: (stateName) => captureState(page, stateName, textSize),
      }));
  }
}
