import type { Page } from '@playwright/test';

import type { Flow } from '../run-flow';

/** Intercepts the databases opened from now on. The returned function sets the outcome of matching reads. */
async function interceptReads(page: Page) {
  await page.waitForFunction(() => window.simulatedDevice);
  const interception = await page.evaluateHandle(() => {
    const { sqlite } = window.simulatedDevice;
    const { openDatabase } = sqlite;
    const state = { outcome: null, sqlPattern: null };
    const outcomes = {
      pending: () => new Promise(() => undefined),
      error: () => Promise.reject(new Error('Simulated listRows failure')),
      empty: async () => [],
    };
    sqlite.openDatabase = async (path) => {
      const database = await openDatabase(path);
      const listRows = (query) =>
        state.sqlPattern?.test(query.sql) ? outcomes[state.outcome]() : database.listRows(query);
      return { ...database, listRows };
    };
    return state;
  });
  return (outcome: 'pending' | 'error' | 'empty', sqlPattern: RegExp) =>
    interception.evaluate((state, changes) => void Object.assign(state, changes), { outcome, sqlPattern });
}

export const FAILURE_FLOW: Flow = {
  name: 'failures',
  appOptions: { settings: { isOnboardingComplete: false } },
  async visitStates({ page, t, pressButtons, openTab, reportState }) {
    const errorHeading = page.getByRole('heading', { name: t('common.loadFailed') });
    const rows = page.getByTestId('explore-list').getByTestId('place-row');
    const setReadOutcome = await interceptReads(page);
    await pressButtons(t('common.continue'), t('common.notNow'));

    await setReadOutcome('pending', /history_events/);
    await openTab('History');
    await reportState('history-loading', page.getByRole('progressbar'));
    await setReadOutcome('empty', /history_events/);
    await pressButtons(t('history.nextDay'));
    await reportState('history-empty', t('history.empty.title'));
    await setReadOutcome('error', /history_events/);
    await pressButtons(t('history.nextDay'));
    await reportState('history-error', errorHeading);

    await openTab('Explore');
    await rows.nth(0).click();
    await reportState('section-error', page.getByRole('button', { name: t('common.loadFailed') }));
    await pressButtons(t('common.back'));
    await setReadOutcome('error', /\bplaces\b/);
    await rows.nth(1).click();
    await reportState('place-error', errorHeading);
    await setReadOutcome('empty', /\bplaces\b/);
    await pressButtons(t('common.retry'));
    await reportState('place-removed', t('place.notAvailable.title'));

    await setReadOutcome('error', /\bplaces\b/);
    await pressButtons(t('place.notAvailable.action'));
    // A resize may already have failed a read, and the error replaces the zoom buttons.
    await page.getByTestId('offline-map').dblclick({ force: true });
    await reportState('map-error', errorHeading);
    await openTab('Festivals');
    await reportState('festivals-error', errorHeading);

    await page.evaluate(() => {
      Object.defineProperty(window.simulatedDevice.config, 'appVersion', {
        get() {
          throw new Error('Simulated render failure');
        },
      });
    });
    await pressButtons(t('common.settings'), t('settings.about.title'));
    await reportState('crash', t('common.crash.message'));
  },
};
