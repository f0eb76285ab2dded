import { engine, expoSpeechMock } from '@/dev/testing/speech-engine-mock';
import { createAudioPlayer } from '@/features/audio-guide/utils/audio-player';

import { createExpoSpeechService } from './expo-speech-service';

jest.mock('expo', () => jest.requireActual('@/dev/testing/speech-engine-mock').expoMock);
jest.mock('expo-speech', () => jest.requireActual('@/dev/testing/speech-engine-mock').expoSpeechMock);
jest.useFakeTimers();

const TRACK = {
  placeId: 'tour-1',
  name: 'Palace',
  description: { text: 'First. Second. Third.', language: 'en' },
};

let player;

async function playToSecondSentence() {
  await player.playTrack(TRACK);
  engine.reportStart();
  engine.reportDone();
  engine.reportStart();
}

beforeEach(() => {
  engine.reset();
  player = createAudioPlayer(createExpoSpeechService());
});
afterEach(() => player.stopTrack());

it('advances while timers are suspended, as they are on a locked Android phone', async () => {
  await playToSecondSentence();

  expect(engine.listQueuedTexts()).toEqual(['Second.']);
});

it('replays sentence 2 after a rate change and skips none when the old utterance reports done', async () => {
  await playToSecondSentence();
  const [oldUtterance] = engine.queue;

  player.setRate(1.5);
  oldUtterance.options.onDone();

  expect(engine.listQueuedTexts()).toEqual(['Second.']);
  expect(engine.queue[0].options.rate).toBeGreaterThan(oldUtterance.options.rate);
  engine.reportDone();
  expect(engine.listQueuedTexts()).toEqual(['Third.']);
});

it('resumes at the paused sentence without the native pause', async () => {
  await playToSecondSentence();
  player.pauseTrack();
  engine.reportStops();

  await player.playTrack(TRACK);

  expect(engine.listQueuedTexts()).toEqual(['Second.']);
});

it('is paused at the same sentence after a phone call', async () => {
  await playToSecondSentence();

  engine.startCall();
  jest.runAllTimers();

  expect(player.store.getState()).toMatchObject({ isPlaying: false, sentenceIndex: 1, error: null });
  expect(engine.queue).toEqual([]);
});

it('plays when the voice list is empty at first', async () => {
  expoSpeechMock.getAvailableVoicesAsync.mockResolvedValueOnce([]);

  await Promise.all([player.playTrack(TRACK), jest.advanceTimersByTimeAsync(1000)]);

  expect(engine.listQueuedTexts()).toEqual(['First.']);
});

it('reports a missing voice when the voice list never arrives', async () => {
  expoSpeechMock.getAvailableVoicesAsync.mockReturnValue(new Promise(() => undefined));

  await Promise.all([player.playTrack(TRACK), jest.runAllTimersAsync()]);

  expect(player.store.getState()).toMatchObject({ loadingTrack: null, error: { reason: 'missingVoice' } });
});

it('reports an engine failure when speech never starts', async () => {
  await player.playTrack(TRACK);

  jest.runAllTimers();

  expect(player.store.getState()).toMatchObject({
    loadingTrack: null,
    isPlaying: false,
    error: { reason: 'engineFailure' },
  });
});
