import { screen, waitFor } from '@testing-library/react-native';

import { SEOUL_PALACE_IDS } from '@/core/catalog/collections';
import { createPlace, fillLanguages } from '@/dev/testing/catalog-fixture';
import { listPlaceNames, pressControl } from '@/dev/testing/render-app';
import { renderSavedTab } from '@/dev/testing/render-saved-tab';
import { createVisit } from '@/dev/testing/user-data-fixture';

const catalog = {
  worldHeritageProperties: [
    { id: 1, names: fillLanguages('Royal Tombs') },
    { id: 2, names: fillLanguages('Stone Fortress') },
  ],
  places: [
    createPlace({ id: SEOUL_PALACE_IDS.changdeokgung, name: 'East Palace', isTop100: true }),
    createPlace({ id: SEOUL_PALACE_IDS.gyeongbokgung, name: 'North Palace' }),
    createPlace({ id: 'tour-1', name: 'First Tomb', worldHeritageId: 1 }),
    createPlace({ id: 'tour-2', name: 'Second Tomb', worldHeritageId: 1 }),
    createPlace({ id: 'tour-3', name: 'Stone Fortress', worldHeritageId: 2 }),
  ],
};

async function openCollections(...visitedIds) {
  await renderSavedTab({ visits: visitedIds.map((placeId) => createVisit(placeId)) }, { catalog });
  await pressControl('tab', 'Collections');
}

async function expectCardText(title, expectedText) {
  await waitFor(() => expect(screen.getByRole('button', { name: title })).toHaveTextContent(expectedText));
}

it.each([[['tour-1']], [['tour-1', 'tour-2']]])(
  'counts visits to %j as one World Heritage property',
  async (visitedIds) => {
    await openCollections(...visitedIds);

    await expectCardText(/World Heritage/, /1 of 2 visited/);
  },
);

it('marks a collection as complete when every item is visited', async () => {
  await openCollections(SEOUL_PALACE_IDS.changdeokgung);

  await expectCardText(/Top 100/, /Complete/);
});

it('lists what is left to see before what is visited', async () => {
  await openCollections('tour-2');

  await pressControl('button', /World Heritage/);

  expect(await screen.findByRole('heading', { name: 'Royal Tombs' })).toBeOnTheScreen();
  expect(listPlaceNames()).toEqual(['Stone Fortress', 'First Tomb', 'Second Tomb']);
});

it('advances when a palace is marked as visited', async () => {
  await openCollections();
  await pressControl('button', /five palaces/);
  await pressControl('button', /North Palace/);

  await pressControl('button', 'Mark as visited');
  await pressControl('button', 'Back');

  expect(await screen.findByText('1 of 2 visited')).toBeVisible();
});
