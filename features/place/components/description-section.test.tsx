import { act, screen } from '@testing-library/react-native';

import { pressControl } from '@/dev/testing/render-app';
import { renderPlaceDetail } from '@/dev/testing/render-place-detail';

const LONG_TEXT = 'The wall runs along the ridge. '.repeat(40).trim();

function renderWithEnglishText(text) {
  return renderPlaceDetail({ placeType: 'palace', texts: { en: { name: 'North Palace', ...text } } });
}

async function playAudioGuide() {
  await pressControl('button', 'Play audio guide');
  return screen.findByTestId('highlighted-sentence');
}

it('shows the opening line and a short description in full', async () => {
  await renderWithEnglishText({ description: 'Kings lived here.' });

  expect(screen.getByText('A palace in Seoul.')).toBeVisible();
  expect(screen.getByText('Kings lived here.')).toBeVisible();
  expect(screen.queryByText(/Read more|is shown in/)).toBeNull();
});

it('expands a long description on request', async () => {
  await renderWithEnglishText({ description: LONG_TEXT });

  await pressControl('button', 'Read more');

  expect(screen.getByRole('button', { name: 'Show less' })).toBeExpanded();
});

it('expands a long description while it is read', async () => {
  await renderWithEnglishText({ description: LONG_TEXT });

  await playAudioGuide();

  expect(screen.queryByText('Read more')).toBeNull();
});

it('labels a fallback description and reads it with a voice of its language', async () => {
  const texts = { en: { name: 'North Palace' }, ko: { description: '왕이 살던 곳이다.' } };
  const { services } = await renderPlaceDetail({ texts });

  await playAudioGuide();

  expect(screen.getByText(/is shown in Korean/)).toBeVisible();
  expect(services.speech.store.getState().utterance).toMatchObject({
    text: '왕이 살던 곳이다.',
    voice: { language: 'ko' },
  });
});

it('reads the name and the opening line of a place without a description', async () => {
  const { speech } = (await renderWithEnglishText({})).services;

  await playAudioGuide();
  const firstSentence = speech.store.getState().utterance.text;
  await act(async () => speech.endUtterance('completed'));

  expect([firstSentence, speech.store.getState().utterance.text]).toEqual([
    'North Palace.',
    'A palace in Seoul.',
  ]);
});

it('shows the longer text of a publisher only on request', async () => {
  await renderWithEnglishText({ description: 'Kings lived here.', publisherDescription: LONG_TEXT });
  expect(screen.queryByText(LONG_TEXT)).toBeNull();

  await pressControl('button', 'Official description');

  expect(screen.getByText(LONG_TEXT)).toBeVisible();
});
