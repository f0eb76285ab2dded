import { screen, waitFor } from '@testing-library/react-native';

import { createPlace } from '@/dev/testing/catalog-fixture';
import { pressControl } from '@/dev/testing/render-app';
import { renderPlaceDetail } from '@/dev/testing/render-place-detail';

const CROWN = createPlace({
  id: 'khs-crown',
  parentId: 'tour-1',
  designation: 'national-treasure',
  texts: { en: { name: 'Gold Crown', description: 'A queen wore it.' } },
});

function renderParent(items = [CROWN]) {
  return renderPlaceDetail({ visitorInformation: { fee: '무료' } }, { catalog: { places: items } });
}

async function openCrown() {
  await pressControl('button', /^Gold Crown/);
  await screen.findByRole('heading', { name: 'Gold Crown' });
}

it('pages the items, national treasures first', async () => {
  const jars = Array.from({ length: 29 }, (_, index) =>
    createPlace({ id: `khs-${index}`, parentId: 'tour-1', designation: 'treasure' }),
  );
  await renderParent([...jars, CROWN]);
  const firstPage = await screen.findAllByTestId('nested-item');

  await pressControl('button', 'Show more (26)');
  await pressControl('button', 'Show more (6)');

  expect(firstPage).toHaveLength(4);
  expect(firstPage[0]).toHaveTextContent(/Gold Crown/);
  await waitFor(() => expect(screen.getAllByTestId('nested-item').length).toBe(30));
  expect(screen.queryByText(/Show more/)).toBeNull();
});

it('plays the audio of an item from its row', async () => {
  const { speech } = (await renderParent()).services;

  await pressControl('button', 'Listen to Gold Crown');

  await waitFor(() => expect(speech.store.getState().utterance?.text).toBe('A queen wore it.'));
});

it('opens an item with its own text and the practical facts of its parent', async () => {
  await renderParent();

  await openCrown();

  expect(screen.getByText('A queen wore it.')).toBeVisible();
  expect(screen.getByText('These details are for North Palace.')).toBeVisible();
  expect(screen.getByText('Free')).toBeVisible();
});

it('links an item to its parent', async () => {
  await renderPlaceDetail(CROWN, {
    catalog: { places: [createPlace({ id: 'tour-1', name: 'City Museum' })] },
  });

  await pressControl('button', /City Museum/);

  expect(await screen.findByRole('heading', { name: 'City Museum' })).toBeVisible();
});

it('sends a driver to the parent of an item', async () => {
  await renderParent();
  await openCrown();

  await pressControl('button', 'Show to a driver');

  expect(await screen.findByTestId('driver-card')).toHaveTextContent(/North Palace/);
});
