import { Linking, Platform } from 'react-native';

import { PLAYBACK_RATES } from '@/core/settings/settings';
import { engine } from '@/dev/testing/speech-engine-mock';

import { createExpoSpeechService } from './expo-speech-service';

jest.mock('expo', () => jest.requireActual('@/dev/testing/speech-engine-mock').expoMock);
jest.mock('expo-speech', () => jest.requireActual('@/dev/testing/speech-engine-mock').expoSpeechMock);
jest.useFakeTimers();

const UTTERANCE = { text: '경복궁으로 가세요.', voice: { id: 'korean-voice', language: 'ko' }, rate: 1 };

let speech;

function speakUtterance(overrides = {}) {
  const listener = { onProgress: jest.fn(), onEnd: jest.fn() };
  speech.speak({ ...UTTERANCE, ...overrides }, listener);
  return listener;
}

beforeEach(() => {
  engine.reset();
  speech = createExpoSpeechService();
});
afterEach(() => speech.stop());

it('passes a listed voice id and a language without a hyphen', async () => {
  speakUtterance({ voice: await speech.findVoice('ko') });

  expect(engine.queue[0].options).toMatchObject({ voice: 'korean-voice', language: 'ko' });
});

it('finds no voice for a language that is not installed', async () => {
  expect(await speech.findVoice('th')).toBeNull();
});

it('gives speech its own audio session', () => {
  speakUtterance();

  expect(engine.queue[0].options.useApplicationAudioSession).toBe(false);
});

it('maps the five rates to the scale of the platform', () => {
  const expectedRates = Platform.select({
    ios: [0.75, 1, 1.083, 1.167, 1.333],
    android: [0.75, 1, 1.25, 1.5, 2],
  });

  const engineRates = PLAYBACK_RATES.map((rate) => {
    speakUtterance({ rate });
    return engine.queue[0].options.rate;
  });

  expect(engineRates).toEqual(expectedRates.map((rate) => expect.closeTo(rate)));
});

it('reports the start and each word as progress', () => {
  const { onProgress } = speakUtterance();

  engine.reportStart();
  engine.queue[0].options.onBoundary({ charIndex: 6, charLength: 3 });

  expect(onProgress.mock.calls).toEqual([[0], [0.6]]);
});

it.each([
  ['onDone', 'completed'],
  ['onStopped', 'interrupted'],
  ['onError', 'failed'],
])('reports %s as %s, once', (callbackName, expectedOutcome) => {
  const { onEnd } = speakUtterance();
  engine.reportStart();

  engine.queue[0].options[callbackName]();
  engine.reportStops();
  jest.runAllTimers();

  expect(onEnd.mock.calls).toEqual([[expectedOutcome]]);
});

it('fails an utterance that the native module rejects without a callback', () => {
  const { onEnd } = speakUtterance(
    Platform.select({
      ios: { voice: { id: 'deleted-voice', language: 'ko' } },
      android: { text: '가'.repeat(4001) },
    }),
  );

  jest.runAllTimers();

  expect(onEnd.mock.calls).toEqual([['failed']]);
});

it('cancels an utterance that does not start, so that it cannot play later', () => {
  speakUtterance();

  jest.runAllTimers();

  expect(engine.queue).toEqual([]);
});

it('does not time out while words keep arriving', () => {
  const { onEnd } = speakUtterance();
  engine.reportStart();

  for (let charIndex = 0; charIndex < UTTERANCE.text.length; charIndex += 1) {
    jest.advanceTimersByTime(3000);
    engine.queue[0].options.onBoundary({ charIndex, charLength: 1 });
  }

  expect(onEnd).not.toHaveBeenCalled();
});

it('waits for a long utterance on an engine that reports no words', () => {
  const { onEnd } = speakUtterance({ text: '가'.repeat(300), rate: 0.75 });
  engine.reportStart();

  jest.advanceTimersByTime(100_000);
  engine.reportDone();

  expect(onEnd.mock.calls).toEqual([['completed']]);
});

it('replaces the current utterance and ignores its late callbacks', () => {
  const firstListener = speakUtterance({ text: '하나' });
  const secondListener = speakUtterance({ text: '둘' });

  engine.stoppedUtterances[0].options.onStart();
  engine.reportStops();

  expect(engine.listQueuedTexts()).toEqual(['둘']);
  expect(firstListener.onProgress).not.toHaveBeenCalled();
  expect(firstListener.onEnd).not.toHaveBeenCalled();
  expect(secondListener.onEnd).not.toHaveBeenCalled();
});

it('calls no listener after stop', () => {
  const { onEnd } = speakUtterance();

  speech.stop();
  engine.reportStops();
  jest.runAllTimers();

  expect(engine.queue).toEqual([]);
  expect(onEnd).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  it('requests a reload with the activity only after the engine has been started', async () => {
    expect(engine.reloadsWithActivity).toBe(false);

    await speech.findVoice('th');

    expect(engine.reloadsWithActivity).toBe(true);
  });

  it('keeps the audio focus from one sentence to the next', () => {
    speech.speak(UTTERANCE, { onEnd: () => speakUtterance() });

    engine.reportDone();

    expect(engine).toMatchObject({ hasAudioFocus: true, focusRequestCount: 1 });
  });

  it.each([
    ['completion', () => engine.reportDone()],
    ['stop', () => speech.stop()],
    ['an interruption', () => engine.startCall()],
  ])('abandons the audio focus after %s', (_description, endSpeech) => {
    speakUtterance();

    endSpeech();

    expect(engine).toMatchObject({ hasAudioFocus: false, focusRequestCount: 1, queue: [] });
  });

  it('fails without speaking during a call', () => {
    engine.startCall();

    const { onEnd } = speakUtterance();

    expect(engine.queue).toEqual([]);
    expect(onEnd.mock.calls).toEqual([['failed']]);
  });

  it('opens the text-to-speech settings', async () => {
    await speech.openVoiceSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith('com.android.settings.TTS_SETTINGS');
  });
}
