import { expect, type Page } from '@playwright/test';

import type { Language } from '@/core/i18n/languages';

export const COLOR_SCHEMES = ['light', 'dark'] as const;
export const SMALL_VIEWPORT = { width: 320, height: 640 };
export const LARGE_VIEWPORT = { width: 430, height: 932 };

const IDLE_DURATION_MS = 120;

/** Resolves once the document has not changed for `IDLE_DURATION_MS`. */
export function waitForIdleDocument(page: Page) {
  return page.evaluate(async (idleDurationMs) => {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
    while (hasChanged) {
      hasChanged = false;
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => setTimeout(resolve, idleDurationMs));
    }
    observer.disconnect();
  }, IDLE_DURATION_MS);
}

/** Applies Yoga's defaults to texts. With those of CSS, a long word widens its box where a phone breaks it. */
export async function emulateNativeTextLayout(page: Page, language: Language) {
  // Selects the regional forms of Han characters.
  await page.evaluate((tag) => (document.documentElement.lang = tag), language);
  await page.addStyleTag({
    content: ':where([dir="auto"]) { min-width: 0; flex-shrink: 0; max-width: 100% }',
  });
}

/** Runs in the page. react-native-web drops the scaling props of a text, so they are read from its fibers. */
function installTextScaling(fontScale: number) {
  const TEXT_SELECTOR = '[dir="auto"][style*="font-size"]';

  function getTextScale(element: HTMLElement) {
    const [hostFiber, hostProps] = ['__reactFiber', '__reactProps'].map(
      (prefix) => element[Object.keys(element).find((key) => key.startsWith(prefix))],
    );
    const currentFiber = hostFiber.alternate?.memoizedProps === hostProps ? hostFiber.alternate : hostFiber;
    for (let fiber = currentFiber.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function scaleTexts() {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      const scale = getTextScale(element);
      for (const property of ['fontSize', 'lineHeight'].filter((name) => element.style[name])) {
        const value = String(parseFloat(element.style[property]) * scale);
        if (element.dataset[property] !== value) element.dataset[property] = value;
      }
    }
  }

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    [data-font-size] { font-size: attr(data-font-size px) !important }
    [data-line-height] { line-height: attr(data-line-height px) !important }`);
  document.adoptedStyleSheets.push(styleSheet);
  new MutationObserver(scaleTexts).observe(document, { subtree: true, childList: true, characterData: true });
}

/** Emulates the system text size of a phone. Call it before the page loads. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(installTextScaling, fontScale);
  // Layouts read `fontScale` from the window dimensions, where react-native-web hard-codes 1.
  await page.route(/\/index[^/]*\.(js|bundle)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(/fontScale: ?1,/g, `fontScale:${fontScale},`);
    expect(body.includes(`fontScale:${fontScale},`), 'the bundle defines fontScale').toBe(true);
    await route.fulfill({ response, body });
  });
}
