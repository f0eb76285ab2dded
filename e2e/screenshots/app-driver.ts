import type { Page } from '@playwright/test';

import { createI18n } from '@/core/i18n/create-i18n';
import type { Language } from '@/core/i18n/languages';
import { buildPlaceAppUrl } from '@/core/links/place-links';
import type { TabParamList } from '@/core/navigation/routes';
import { receiveUrl } from '@/e2e/support/controls';

type ControlRole = 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Operates the app by its labels in `language`. */
export function createAppDriver(page: Page, language: Language) {
  const { t } = createI18n(language);

  /** Matches the whole label, or one text inside the control. The last match is on the topmost layer. */
  function pressControl(role: ControlRole, name: string | RegExp) {
    const byText = page.getByRole(role).filter({ has: page.getByText(name, { exact: true }) });
    return page.getByRole(role, { name, exact: true }).or(byText).last().click();
  }

  return {
    page,
    t,
    pressControl,
    async pressButtons(...names: (string | RegExp)[]) {
      for (const name of names) await pressControl('button', name);
    },
    openTab: (tab: keyof TabParamList) => pressControl('tab', t(`common.tabs.${tab}`)),
    openPlace: (placeId: string) => receiveUrl(page, buildPlaceAppUrl(placeId)),
    enterQuery: (query: string) => page.getByRole('searchbox').last().fill(query),
    closeSheet: () => pressControl('button', t('common.close')),
  };
}
