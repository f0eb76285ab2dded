import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PlacePhoto } from '@/components/places/place-photo';
import { SETTINGS_STORAGE_KEY } from '@/core/settings/settings-store';
import { createPlace } from '@/dev/testing/catalog-fixture';
import { launchApp, pressControl } from '@/dev/testing/render-app';
import { createTestServices } from '@/dev/testing/test-runtime';

const FIRST_SENTENCE = 'The gate (光化門) is 6.5 m high.';
const SECOND_SENTENCE = 'Kings passed through it.';
const LAST_PARAGRAPH = 'The pond lies behind.';
const MISSING_VOICE_MESSAGE = 'Audio not available in this language';

const PLACES = [
  createPlace({
    id: 'tour-1',
    texts: {
      en: { name: 'North Palace', description: `${FIRST_SENTENCE} ${SECOND_SENTENCE}\n\n${LAST_PARAGRAPH}` },
      ko: { name: '북궐', address: '서울특별시 종로구 궁궐로 1' },
    },
  }),
  createPlace({
    id: 'khs-2',
    parentId: 'tour-1',
    texts: { en: { name: 'Stone Pagoda' }, ko: { name: '석탑', description: '고려의 탑이다.' } },
  }),
];

let services;

function openPalace(settings = {}) {
  services = createTestServices({ catalog: { places: PLACES }, launchUrl: 'dapsa://place/tour-1', settings });
  launchApp(services);
}

function getUtterance() {
  return services.speech.store.getState().utterance;
}

async function pressAndWaitForSpeech(buttonName) {
  await pressControl('button', buttonName);
  await waitFor(() => {
    expect(getUtterance()).not.toBeNull();
    expect(within(screen.getByTestId('mini-player')).UNSAFE_queryByType(PlacePhoto)).not.toBeNull();
  });
}

async function playPalace(settings = {}) {
  openPalace(settings);
  await pressAndWaitForSpeech('Play audio guide');
}

function completeSentence() {
  act(() => services.speech.endUtterance('completed'));
}

async function selectRate(rate) {
  await pressControl('button', /^Playback speed/);
  await pressControl('radio', `${rate}×`);
  await screen.findByRole('button', { name: `Playback speed, ${rate}×` });
}

afterEach(() => jest.restoreAllMocks());

it('keeps speaking at 1.5× above the tab bar after a tab switch', async () => {
  await playPalace();
  await selectRate(1.5);

  await pressControl('button', 'Back');
  await pressControl('tab', 'Saved');
  await screen.findByText('Save places to see them here');
  completeSentence();

  const dockRows = within(screen.getByTestId('bottom-dock')).getAllByTestId(/^(mini-player|tab-bar)$/);
  expect(dockRows.map((row) => row.props.testID)).toEqual(['mini-player', 'tab-bar']);
  expect(getUtterance()).toMatchObject({ text: SECOND_SENTENCE, rate: 1.5 });
});

it('stores the selected rate', async () => {
  await playPalace();

  await selectRate(0.75);

  expect(JSON.parse(await services.keyValueStorage.getItem(SETTINGS_STORAGE_KEY)).playbackRate).toBe(0.75);
});

it('starts at the stored rate', async () => {
  await playPalace({ playbackRate: 2 });

  expect(getUtterance().rate).toBe(2);
});

it('shows bracketed Hanja without speaking it', async () => {
  await playPalace();

  expect(screen.getByTestId('highlighted-sentence')).toHaveTextContent(FIRST_SENTENCE);
  expect(getUtterance().text).toBe('The gate is 6.5 m high.');
});

it('moves the highlight into the next paragraph', async () => {
  await playPalace();

  completeSentence();
  completeSentence();

  expect(screen.getByTestId('highlighted-sentence')).toHaveTextContent(LAST_PARAGRAPH);
  expect(screen.getByText(`${FIRST_SENTENCE} ${SECOND_SENTENCE}`)).toBeOnTheScreen();
});

it('resumes from the mini player at the sentence that Place detail paused', async () => {
  await playPalace();
  completeSentence();
  await pressControl('button', 'Pause audio guide');
  expect(getUtterance()).toBeNull();

  await pressAndWaitForSpeech('Play');

  expect(getUtterance().text).toBe(SECOND_SENTENCE);
});

it('removes the mini player and the highlight on stop', async () => {
  await playPalace();

  await pressControl('button', 'Stop');

  expect(screen.queryAllByTestId(/mini-player|highlighted-sentence/)).toEqual([]);
  expect(getUtterance()).toBeNull();
});

it('opens the place from the mini player', async () => {
  await playPalace();
  await pressControl('button', 'Back');

  await pressControl('button', 'Open North Palace');

  expect(await screen.findByRole('button', { name: 'Pause audio guide' })).toBeOnTheScreen();
});

it('plays a row of "What to see here" in the language of its text', async () => {
  openPalace();

  await pressAndWaitForSpeech('Listen to Stone Pagoda');

  expect(getUtterance()).toMatchObject({ text: '고려의 탑이다.', voice: { language: 'ko' } });
});

it('reads English-only text with an English voice in the Thai interface', async () => {
  openPalace({ language: 'th' });

  await pressAndWaitForSpeech('เล่นเสียงบรรยาย');

  expect(getUtterance().voice.language).toBe('en');
});

it('pauses the guide while the driver card speaks Korean', async () => {
  await playPalace();
  await pressControl('button', 'Show to a driver');

  await pressAndWaitForSpeech('Say it in Korean');

  expect(getUtterance()).toMatchObject({ text: expect.stringContaining('북궐'), voice: { language: 'ko' } });
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

describe('without a voice', () => {
  async function playWithoutVoice() {
    openPalace();
    services.speech.store.setState({ voiceLanguages: [] });
    jest.spyOn(services.speech, 'openVoiceSettings').mockResolvedValue();
    await pressControl('button', 'Play audio guide');
    await screen.findByText(MISSING_VOICE_MESSAGE);
  }

  it('explains how to install one on iOS', async () => {
    await playWithoutVoice();

    expect(screen.getByText('Choose English and download a voice.')).toBeOnTheScreen();
    expect(screen.queryByTestId('mini-player')).toBeNull();
  });

  it('opens the voice settings on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await playWithoutVoice();

    await pressControl('button', 'Open voice settings');

    await waitFor(() => expect(services.speech.openVoiceSettings).toHaveBeenCalled());
  });

  it('plays on retry once one is installed', async () => {
    await playWithoutVoice();
    services.speech.store.setState({ voiceLanguages: ['en'] });

    await pressAndWaitForSpeech('Try again');

    expect(screen.queryByText(MISSING_VOICE_MESSAGE)).toBeNull();
  });
});

it('shows a message and a play button when the engine fails', async () => {
  await playPalace();

  act(() => services.speech.endUtterance('failed'));

  expect(await screen.findByText('Audio could not be played')).toBeOnTheScreen();
  await pressControl('button', 'Close');
  expect(screen.getByRole('button', { name: 'Play audio guide' })).not.toBeBusy();
});
