import type { Flow } from '../run-flow';

export const HISTORY_FLOW: Flow = {
  name: 'history',
  async visitStates({ page, t, pressButtons, openTab, reportState, reportSection }) {
    await openTab('History');
    await reportState('today', page.getByTestId('event-title').first());
    await pressButtons(new RegExp(t('history.chooseDay')));
    await reportState('day-sheet', page.getByRole('dialog'));
    await page.getByRole('radio').last().click();
    await reportState('other-day', page.getByRole('button', { name: t('history.backToToday') }));
    await reportState('places', page.getByTestId('history-card').getByTestId('place-row'));
    await reportSection('following-days', t('history.followingDays'));
  },
};
