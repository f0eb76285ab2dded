import { createFakeSpeech } from '@/dev/fakes/fake-speech';

import { createAudioPlayer } from './audio-player';
import { getProgress, getTrackStatus, IDLE_PLAYER_STATE } from './player-state';

const PALACE = {
  placeId: 'tour-1',
  name: 'Palace',
  description: { text: 'The gate. The halls.', language: 'en' },
};
const TEMPLE = { placeId: 'tour-2', name: 'Temple', description: { text: '절이다. 크다.', language: 'ko' } };
const PHRASE = { text: '경복궁(景福宮)으로 가 주세요.', language: 'ko' };

let speech;
let player;

function getUtterance() {
  return speech.store.getState().utterance;
}

async function playToSecondSentence() {
  await player.playTrack(PALACE);
  speech.endUtterance('completed');
}

beforeEach(() => {
  speech = createFakeSpeech();
  player = createAudioPlayer(speech);
});

it('is loading until speech starts', async () => {
  const playback = player.playTrack(PALACE);
  expect(getTrackStatus(player.store.getState(), PALACE)).toBe('loading');

  await playback;

  expect(getTrackStatus(player.store.getState(), PALACE)).toBe('playing');
});

it('becomes idle after the last sentence', async () => {
  await playToSecondSentence();

  speech.endUtterance('completed');

  expect(player.store.getState()).toEqual(IDLE_PLAYER_STATE);
});

it('stays idle for a text with nothing to speak', async () => {
  await player.playTrack({ ...PALACE, description: { text: '…', language: 'en' } });

  expect(player.store.getState()).toEqual(IDLE_PLAYER_STATE);
});

it('measures progress over the whole text', async () => {
  await playToSecondSentence();

  speech.reportProgress(0.5);

  expect(getProgress(player.store.getState())).toBe(0.75);
});

it('starts from the first sentence after stop', async () => {
  await playToSecondSentence();
  player.stopTrack();

  await player.playTrack(PALACE);

  expect(getUtterance().text).toBe('The gate.');
});

it('starts the same place from the first sentence in another language', async () => {
  await playToSecondSentence();

  await player.playTrack({ ...PALACE, description: TEMPLE.description });

  expect(getUtterance()).toMatchObject({ text: '절이다.', voice: { language: 'ko' } });
});

it('applies a rate that was set while paused on resume', async () => {
  await playToSecondSentence();
  player.pauseTrack();

  player.setRate(2);
  expect(getUtterance()).toBeNull();
  await player.playTrack(PALACE);

  expect(getUtterance()).toMatchObject({ text: 'The halls.', rate: 2 });
});

it.each(['pauseTrack', 'stopTrack'])('does not speak after %s during the voice lookup', async (action) => {
  const playback = player.playTrack(PALACE);

  player[action]();
  await playback;

  expect(getUtterance()).toBeNull();
});

it('plays the latest track when an earlier voice lookup resolves after it', async () => {
  let resolveVoice;
  jest.spyOn(speech, 'findVoice').mockReturnValueOnce(new Promise((resolve) => (resolveVoice = resolve)));
  const earlierPlayback = player.playTrack(PALACE);
  await player.playTrack(TEMPLE);

  resolveVoice({ id: 'late-voice', language: 'en' });
  await earlierPlayback;

  expect(getUtterance().text).toBe('절이다.');
});

it('keeps the current track when the requested one has no voice', async () => {
  speech.store.setState({ voiceLanguages: ['en'] });
  await playToSecondSentence();

  await player.playTrack(TEMPLE);

  expect(player.store.getState()).toMatchObject({
    track: PALACE,
    sentenceIndex: 1,
    error: { reason: 'missingVoice', language: 'ko' },
  });
});

it('retries at the sentence that failed', async () => {
  await playToSecondSentence();
  speech.endUtterance('failed');

  player.store.getState().error.retry();
  await Promise.resolve();

  expect(getUtterance().text).toBe('The halls.');
  expect(player.store.getState().error).toBeNull();
});

describe('speakPhrase', () => {
  it('speaks at the normal rate, without Hanja', async () => {
    player.setRate(2);

    await player.speakPhrase(PHRASE);

    expect(getUtterance()).toMatchObject({
      text: '경복궁으로 가 주세요.',
      voice: { language: 'ko' },
      rate: 1,
    });
  });

  it('leaves the track paused at its sentence', async () => {
    await playToSecondSentence();

    await player.speakPhrase(PHRASE);
    speech.endUtterance('completed');

    expect(player.store.getState()).toMatchObject({ track: PALACE, sentenceIndex: 1, isPlaying: false });
    expect(getUtterance()).toBeNull();
  });

  it.each([
    ['missingVoice', { voiceLanguages: [] }],
    ['engineFailure', { isEngineFailing: true }],
  ])('reports %s', async (reason, speechState) => {
    speech.store.setState(speechState);

    await player.speakPhrase(PHRASE);

    expect(player.store.getState().error).toMatchObject({ reason, language: 'ko' });
  });
});
