import type { Page } from '@playwright/test';

import type { Flow } from '../run-flow';

const GYEONGJU = { lat: 35.835, lng: 129.219 };
const BANGKOK = { lat: 13.75, lng: 100.5 };

function moveDevice(page: Page, position: typeof GYEONGJU) {
  return page.evaluate((target) => window.simulatedDevice.location.moveTo(target), position);
}

export const EXPLORE_FLOW: Flow = {
  name: 'explore',
  appOptions: { position: null },
  async visitStates({ page, t, pressButtons, pressControl, openTab, enterQuery, closeSheet, reportState }) {
    const resultCount = page.getByTestId('explore-count');

    await openTab('Explore');
    await reportState('location-pending', t('explore.locationPending'));
    await moveDevice(page, BANGKOK);
    await reportState('abroad', t('explore.abroad.title'));
    await moveDevice(page, GYEONGJU);
    await reportState(
      'list',
      page.getByRole('button', { name: t('explore.origin.myLocation'), exact: true }),
    );

    await pressButtons(t('explore.origin.myLocation'));
    await reportState('origin-sheet', page.getByRole('dialog'));
    await enterQuery('Gang');
    await reportState(
      'origin-results',
      page
        .getByRole('dialog')
        .filter({ hasNotText: t('explore.origin.mapCenter') })
        .getByRole('radio')
        .first(),
    );
    await enterQuery('qqqqqq');
    await reportState('origin-empty', t('explore.origin.noResults'));
    await closeSheet();

    await enterQuery('qqqqqq');
    await reportState('empty', t('explore.empty.title'));
    await pressButtons(t('explore.empty.reset'));
    await pressControl('checkbox', t('common.category.nature'));
    await pressControl('switch', t('common.petFriendly'));
    await reportState('filtered', resultCount);
    await moveDevice(page, { ...GYEONGJU, lat: GYEONGJU.lat + 0.01 });
    await reportState('moved', t('explore.refresh'));
  },
};
