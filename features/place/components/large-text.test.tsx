import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressControl } from '@/dev/testing/render-app';
import { renderPlaceDetail } from '@/dev/testing/render-place-detail';

const NAME = 'Bukcheonggung Palace';
const HYPHENATED_NAME = 'Buk\u00ADcheong\u00ADgung Palace';
const ADDRESS = '1 Bukcheonggung-ro, Seoul';
const DESCRIPTION = 'Bukcheonggung has two gates.';
const texts = { en: { name: NAME, address: ADDRESS, description: DESCRIPTION } };

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

beforeEach(() => setFontScale(2));

it('keeps the name selectable and without soft hyphens at 130% text', async () => {
  setFontScale(1.3);

  await renderPlaceDetail({ texts });

  expect(screen.getByText(NAME)).toHaveProp('selectable', true);
});

it('scales the name to 200%', async () => {
  await renderPlaceDetail({ texts });

  expect(screen.getByText(HYPHENATED_NAME)).toHaveProp('maxFontSizeMultiplier', 2);
});

it('gives a screen reader the name without soft hyphens', async () => {
  await renderPlaceDetail({ texts });

  expect(screen.getByText(HYPHENATED_NAME)).toHaveAccessibleName(NAME);
});

it('does not offer hyphenated text for copying', async () => {
  await renderPlaceDetail({ texts });

  expect(screen.getByText(HYPHENATED_NAME)).toHaveProp('selectable', false);
});

it('keeps the address selectable and without soft hyphens', async () => {
  await renderPlaceDetail({ texts });

  expect(screen.getByText(ADDRESS)).toHaveProp('selectable', true);
});

it('speaks the description without soft hyphens', async () => {
  const { speech } = (await renderPlaceDetail({ texts })).services;

  await pressControl('button', 'Play audio guide');

  await waitFor(() => expect(speech.store.getState().utterance).toMatchObject({ text: DESCRIPTION }));
});

it('shares the name without soft hyphens', async () => {
  const { sharing } = (await renderPlaceDetail({ texts })).services;

  await pressControl('button', 'Share');

  await waitFor(() => expect(sharing.store.getState().lastSharedLink).toMatchObject({ title: NAME }));
});
