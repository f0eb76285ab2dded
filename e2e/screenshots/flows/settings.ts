import type { Route } from '@playwright/test';

import type { Flow } from '../run-flow';

export const SETTINGS_FLOWS: Flow[] = [
  {
    name: 'settings',
    async visitStates({ page, t, pressButtons, pressControl, closeSheet, reportState, reportSection }) {
      const sheet = page.getByRole('dialog');
      const sheetButtons = {
        language: t('settings.language'),
        theme: t('settings.theme'),
        frequency: t('alerts.frequency.title'),
        'clear-data': t('settings.clear.title'),
      };

      await pressButtons(t('common.settings'));
      await reportSection('general', t('settings.general'));
      await reportSection('alerts', t('alerts.title'));
      await reportSection('personal-data', t('settings.data.title'));
      for (const [sheetName, buttonName] of Object.entries(sheetButtons)) {
        await pressButtons(buttonName);
        await reportState(`${sheetName}-sheet`, sheet);
        await closeSheet();
      }

      await pressControl('switch', t('alerts.features.alerts.title'));
      await reportState('permission-sheet', sheet);
      await page.evaluate(() => window.simulatedDevice.location.store.setState({ acceptsPrompts: false }));
      await pressButtons(t('common.continue'));
      await reportState('permission-refused', t('alerts.features.alerts.missing.background'));
    },
  },
  {
    name: 'about',
    async visitStates({ page, t, pressButtons, reportState, reportSection }) {
      await pressButtons(t('common.settings'), t('settings.about.title'));
      await reportState('introduction', t('settings.about.introduction'));
      await reportSection('credits', t('settings.creditTopics.places'));
      await pressButtons(t('common.back'), t('settings.privacy.title'));
      await reportSection('privacy', t('settings.privacy.sections.stored'));
      await pressButtons(t('common.back'), t('settings.licenses.title'));
      await reportSection('licenses', t('settings.licenses.groups.fonts'));
      await pressButtons(/lexend/i);
      await reportState('license-sheet', page.getByRole('dialog'));
    },
  },
  {
    name: 'updates',
    async visitStates({ page, t, pressButtons, reportState, reportSection }) {
      const pendingCheck = new Promise<Route>((resolve) => void page.route('**/content/latest?*', resolve));

      await pressButtons(t('common.settings'));
      await reportSection('status', t('updates.title'));
      await page.evaluate(() => window.simulatedDevice.network.setConnectionType('wifi'));
      await reportState('progress', t('updates.phases.checking'));
      await (await pendingCheck).fulfill({ status: 500 });
      await reportState('failure', t('updates.failed'));
      await page.evaluate(() => window.simulatedDevice.network.setConnectionType('metered'));
      await pressButtons(t('updates.updateNow'));
      await reportState('wifi-required', t('updates.results.wifi-required'));
    },
  },
];
