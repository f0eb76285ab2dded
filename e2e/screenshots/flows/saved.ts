import { COLLECTION_IDS, SEOUL_PALACE_IDS } from '@/core/catalog/collections';
import { importFile } from '@/e2e/support/personal-data';

import type { Flow } from '../run-flow';

const SAVED_AT = Date.UTC(2026, 11, 28);
/** No catalog holds the last id, so Saved reports hidden entries. */
const PLACE_IDS = [SEOUL_PALACE_IDS.gyeongbokgung, SEOUL_PALACE_IDS.changgyeonggung, 'tour-0'];

const EXPORT_FILE = {
  format: 'dapsa-user-data',
  version: 1,
  favorites: PLACE_IDS.map((placeId) => ({ placeId, createdAt: SAVED_AT })),
  visits: PLACE_IDS.map((placeId, index) => ({
    id: `visit-${index}`,
    placeId,
    visitedAt: SAVED_AT,
    source: index === 0 ? 'auto' : 'manual',
  })),
};

export const SAVED_FLOW: Flow = {
  name: 'saved',
  async visitStates({ page, t, pressButtons, pressControl, openTab, openPlace, closeSheet, reportState }) {
    const importJson = (content: object) => importFile(page, t, Buffer.from(JSON.stringify(content)));

    await openTab('Saved');
    await reportState('favorites-empty', t('saved.favorites.emptyTitle'));
    await pressControl('tab', t('saved.segments.visits'));
    await reportState('visits-empty', t('saved.visits.emptyTitle'));

    await pressButtons(t('common.settings'));
    await importJson({});
    await reportState('import-failure', t('settings.import.nothingChanged'));
    await closeSheet();
    await importJson(EXPORT_FILE);
    await reportState('import-success', page.getByRole('alert'));
    await pressButtons(t('common.back'));

    await page.getByRole('alert').waitFor({ state: 'hidden' });
    await reportState('visits', page.getByTestId('place-row').first());
    await pressControl('tab', t('saved.segments.favorites'));
    await reportState('favorites', page.getByTestId('place-card').first());
    await pressControl('tab', t('saved.segments.collections'));
    await reportState(
      'collections',
      page
        .getByRole('button', { name: t('saved.collection.titles.world-heritage') })
        .getByRole('progressbar'),
    );
    for (const collectionId of COLLECTION_IDS) {
      await pressButtons(t(`saved.collection.titles.${collectionId}`));
      await reportState(`collection-${collectionId}`, t(`saved.collection.descriptions.${collectionId}`));
      await pressButtons(t('common.back'));
    }

    await openPlace(SEOUL_PALACE_IDS.gyeongbokgung);
    await pressButtons(t('place.visit.mark'), t('place.visit.today'));
    await reportState('undo', t('saved.visits.removed'));
  },
};
