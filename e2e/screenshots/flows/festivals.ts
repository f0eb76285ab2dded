import type { Flow } from '../run-flow';

export const FESTIVALS_FLOW: Flow = {
  name: 'festivals',
  async visitStates({ page, t, pressButtons, pressControl, openTab, reportState }) {
    const sheet = page.getByRole('dialog');

    await openTab('Festivals');
    for (const status of ['ongoing', 'ended', 'upcoming'] as const) {
      const label = t(`common.festivalStatus.${status}`);
      await pressControl('tab', new RegExp(`^${label}`));
      await reportState(status, page.getByRole('tab', { name: label, selected: true }));
    }
    await pressButtons(t('festivals.mapView'));
    await reportState(
      'map',
      page
        .getByTestId('catalog-map')
        .filter({ has: page.getByTestId('scale-bar') })
        .nth(1),
    );
    await pressButtons(t('festivals.listView'), t('festivals.allRegions'));
    await reportState('region-sheet', sheet);
    await pressControl('radio', t('common.region.daegu'));
    await reportState('empty', t('festivals.empty.upcoming'));

    await pressButtons(t('festivals.showAllRegions'), t('festivals.trip.title'));
    await reportState('trip-sheet', t('festivals.trip.hint'));
    await pressButtons(...Array(3).fill(t('festivals.trip.nextMonth')), '20', '28');
    await reportState('trip-selection', sheet);
    await pressButtons(t('festivals.trip.apply'));
    await reportState('trip-published', page.getByRole('heading', { name: t('festivals.group.published') }));
    await reportState('trip-usual', t('festivals.usualNotice'));
    await pressButtons(t('festivals.mapView'));
    await reportState('trip-map', t('festivals.mapNotice'));
  },
};
