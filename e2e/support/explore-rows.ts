import { expect, type Page } from '@playwright/test';

type RowContent = Readonly<{ text: string; iconLabels: string[] }>;

/** Lists the mounted rows of Explore from the top. FlashList recycles rows, so the document order differs. */
export function listRows(page: Page): Promise<RowContent[]> {
  return page
    .getByTestId('explore-list')
    .getByTestId('place-row')
    .evaluateAll((rows: HTMLElement[]) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => ({
          text: row.innerText,
          iconLabels: [...row.querySelectorAll('[role="img"]')].map((icon) => icon.ariaLabel),
        })),
    );
}

/** Waits until a whole line of the first row, such as its name or its district, is `expectedLine`. */
export function expectFirstRow(page: Page, expectedLine: string): Promise<void> {
  return expect.poll(async () => (await listRows(page))[0]?.text.split('\n') ?? []).toContain(expectedLine);
}
