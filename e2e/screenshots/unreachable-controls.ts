import { expect, type Page } from '@playwright/test';

/** Runs in the page. Lists the controls of the topmost layer whose centre no scroll position uncovers. */
function listUnreachableControls() {
  const CONTROL_SELECTOR = '[role="button"], [role="checkbox"], [role="link"], [role="radio"], [role="tab"]';
  /** Markers extend past the screen by design. */
  const IGNORED_SELECTOR = '[data-testid="map-marker"], [aria-hidden="true"], [aria-disabled="true"]';
  const SCROLL_POSITIONS = ['center', 'start', 'end'] as const;

  function isToast(element: Element) {
    return element.closest('[role="alert"]') !== null;
  }

  function isOpaqueScreen(element: Element) {
    return (
      element.clientHeight === innerHeight && getComputedStyle(element).backgroundColor.startsWith('rgb(')
    );
  }

  function isReachable(control: HTMLElement) {
    return SCROLL_POSITIONS.some((block) => {
      control.scrollIntoView({ block, inline: 'center' });
      const { x, y, width, height } = control.getBoundingClientRect();
      const layers = document.elementsFromPoint(x + width / 2, y + height / 2);
      const controlIndex = layers.findIndex((layer) => control.contains(layer));
      if (controlIndex < 0) return false;
      const coveringLayers = layers.slice(0, controlIndex);
      return coveringLayers.every(isToast) || coveringLayers.some(isOpaqueScreen);
    });
  }

  const scrollOffsets = [...document.querySelectorAll('*')].map(
    (element) => [element, element.scrollLeft, element.scrollTop] as const,
  );
  const topmostLayer = document.querySelector('[role="dialog"]') ?? document;
  const labels = [...topmostLayer.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)]
    .filter((control) => control.checkVisibility() && !control.closest(IGNORED_SELECTOR))
    .filter((control) => !isReachable(control))
    .map((control) => control.ariaLabel ?? control.textContent);
  for (const [element, left, top] of scrollOffsets) {
    if (element.scrollLeft !== left || element.scrollTop !== top)
      Object.assign(element, { scrollLeft: left, scrollTop: top });
  }
  return labels;
}

export async function expectReachableControls(page: Page, stateName: string) {
  expect
    .soft(await page.evaluate(listUnreachableControls), `unreachable controls in ${stateName}`)
    .toEqual([]);
}
