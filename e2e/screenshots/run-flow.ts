import { test, type Locator, type Page } from '@playwright/test';

import type { Language } from '@/core/i18n/languages';
import { openApp } from '@/e2e/support/open-app';

import { createAppDriver, type AppDriver } from './app-driver';
import { emulateFontScale, emulateNativeTextLayout, SMALL_VIEWPORT, waitForIdleDocument } from './display';

/** Clears the floating toolbar above and the dock below. */
const SCROLL_MARGIN = '72px 0 160px';

type FlowContext = AppDriver & {
  /** Waits for `expectedContent`, a text or a locator, and passes the state to the test. */
  reportState: (stateName: string, expectedContent: string | Locator) => Promise<void>;
  /** Scrolls the section with `title` to the top of the screen and reports that state. */
  reportSection: (stateName: string, title: string) => Promise<void>;
};

/** A sequence of states that one launch of the app reaches. */
export type Flow = Readonly<{
  name: string;
  appOptions?: Parameters<typeof openApp>[1];
  visitStates: (context: FlowContext) => Promise<void>;
}>;

type FlowOptions = Readonly<{
  language: Language;
  fontScale: number;
  onState: (stateName: string) => Promise<void>;
}>;

function scrollToElement(locator: Locator, block: ScrollLogicalPosition) {
  return locator.evaluate(
    (element, { scrollMargin, ...options }) => {
      element.style.scrollMargin = scrollMargin;
      element.scrollIntoView(options);
    },
    { block, scrollMargin: SCROLL_MARGIN },
  );
}

export async function runFlow(page: Page, flow: Flow, { language, fontScale, onState }: FlowOptions) {
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  if (fontScale !== 1) await emulateFontScale(page, fontScale);
  await openApp(page, { ...flow.appOptions, settings: { language, ...flow.appOptions?.settings } });
  await emulateNativeTextLayout(page, language);

  function reportState(stateName: string, expectedContent: string | Locator) {
    const matches =
      typeof expectedContent === 'string'
        ? page.getByText(expectedContent, { exact: true })
        : expectedContent;
    const content = matches.filter({ visible: true }).last();
    return test.step(stateName, async () => {
      await scrollToElement(content, 'nearest');
      await waitForIdleDocument(page);
      await onState(`${flow.name}-${stateName}`);
    });
  }

  async function reportSection(stateName: string, title: string) {
    const heading = page.getByRole('heading', { name: title, exact: true });
    await scrollToElement(heading, 'start');
    await reportState(stateName, heading);
  }

  await flow.visitStates({ ...createAppDriver(page, language), reportState, reportSection });
}
