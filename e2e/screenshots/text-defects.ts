import { expect, type Page } from '@playwright/test';

/** Runs in the page. Lists the visible texts that overflow, are truncated or break inside a word. */
function listTextDefects() {
  const TOLERANCE_PX = 1.5;
  /** These repeat a name that Place detail shows in full. */
  const TRUNCATABLE_SELECTOR = '[data-testid="mini-player"], [data-testid="toolbar-title"]';
  /** Markers and labels extend past the screen by design. */
  const IGNORED_SELECTOR = '[data-testid="map-marker"], [data-testid="map-label"], [style*="ionicons" i]';
  const segmenter = new Intl.Segmenter('th', { granularity: 'word' });

  function getLineTop(node: Text, index: number) {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + 1);
    // After a break at a soft hyphen, the first rectangle is that of the hyphen.
    return [...range.getClientRects()].findLast((rect) => rect.width > 0)?.top;
  }

  /** Chinese, Japanese and Korean may break between any two characters, and so may a path. */
  function findBrokenWord(node: Text) {
    // A break at a soft hyphen is intended, so each part of such a word is checked by itself.
    const text = node.data.replaceAll('\u00AD', ' ');
    return [...segmenter.segment(text)].find(({ segment, index }) => {
      if (!/^[\p{sc=Latin}\p{sc=Thai}\d]+$/u.test(segment) || node.data[index - 1] === '/') return false;
      return getLineTop(node, index + segment.length - 1) > getLineTop(node, index);
    })?.segment;
  }

  /** Compares each axis with every ancestor, up to the first that scrolls along that axis. */
  function isOverflowing(element: HTMLElement) {
    const box = element.getBoundingClientRect();
    let [scrollsX, scrollsY] = [false, false];
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      const { left, right, top, bottom, width, height } = parent.getBoundingClientRect();
      scrollsX ||= /auto|scroll/.test(overflowX);
      scrollsY ||= /auto|scroll/.test(overflowY);
      if (width === 0 && height === 0) continue;
      if (!scrollsX && Math.max(left - box.left, box.right - right) > TOLERANCE_PX) return true;
      if (!scrollsY && Math.max(top - box.top, box.bottom - bottom) > TOLERANCE_PX) return true;
    }
    return false;
  }

  function isTruncated(element: HTMLElement) {
    const { overflow, fontSize } = getComputedStyle(element);
    const hasHiddenLine = element.scrollHeight - element.clientHeight > parseFloat(fontSize) / 2;
    // `scrollWidth` is rounded, and a fraction of a pixel is enough to cause an ellipsis.
    const range = new Range();
    range.selectNodeContents(element);
    const hiddenWidth = range.getBoundingClientRect().width - element.getBoundingClientRect().width;
    return overflow !== 'visible' && (hasHiddenLine || hiddenWidth > 0.01);
  }

  function isPlaceholderTruncated(input: HTMLInputElement) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = Object.assign(new OffscreenCanvas(1, 1).getContext('2d'), { font });
    const availableWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return context.measureText(input.placeholder).width > availableWidth;
  }

  const defects = new Set<string>();
  for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]:not(:empty)')) {
    if (!element.checkVisibility() || element.closest(IGNORED_SELECTOR)) continue;
    const text = element.textContent.slice(0, 60);
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    const brokenWord = textNodes.map(findBrokenWord).find(Boolean);
    if (brokenWord) defects.add(`line break inside "${brokenWord}": ${text}`);
    if (isOverflowing(element)) defects.add(`overflow: ${text}`);
    if (isTruncated(element) && !element.closest(TRUNCATABLE_SELECTOR)) defects.add(`truncation: ${text}`);
  }
  for (const input of document.querySelectorAll<HTMLInputElement>('input:placeholder-shown')) {
    if (input.checkVisibility() && isPlaceholderTruncated(input))
      defects.add(`truncation: ${input.placeholder}`);
  }
  return [...defects];
}

export async function expectTextToFit(page: Page, stateName: string) {
  expect.soft(await page.evaluate(listTextDefects), `text defects in ${stateName}`).toEqual([]);
}
