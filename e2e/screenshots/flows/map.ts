import { CATEGORIES } from '@/core/catalog/place-attributes';

import type { Flow } from '../run-flow';

export const MAP_FLOW: Flow = {
  name: 'map',
  async visitStates({ page, t, pressButtons, pressControl, enterQuery, openPlace, closeSheet, reportState }) {
    const firstResult = page.getByTestId('place-row').first();

    await reportState('markers', page.getByRole('img', { name: t('map.yourLocation') }));
    await enterQuery('qqqqqq');
    await reportState('search-empty', t('map.noResults'));
    await enterQuery('Seoul Lantern');
    await reportState('search-results', firstResult);
    await firstResult.click();
    await reportState('festival-card', t('map.viewDetails'));

    // The aquarium shares its coordinates with a cable car.
    await enterQuery('Aramaru Aquarium');
    await firstResult.click();
    await reportState('place-card', page.getByTestId('selection-card').filter({ hasNotText: '2027' }));
    const pin = await page.getByTestId('selected-pin').boundingBox();
    await pressButtons(t('common.close'));
    await page.mouse.click(pin.x + pin.width / 2, pin.y + pin.height / 2);
    await reportState('place-chooser', t('map.chooserTitle'));
    await closeSheet();

    for (const category of CATEGORIES) await pressControl('checkbox', t(`common.category.${category}`));
    await reportState('without-layers', t('map.noLayers'));
    await pressButtons(t('map.showAllLayers'));
    await openPlace('tour-0');
    await reportState('unknown-link', t('place.notAvailable.title'));
  },
};
