import type { SpeechOptions, Voice } from 'expo-speech';
import { Platform } from 'react-native';

import { createEmitter } from '@/core/emitter';

type QueuedUtterance = { text: string; options: SpeechOptions };

const ANDROID_MAX_INPUT_LENGTH = 4000;
const interruptions = createEmitter();

export function createEngineVoice(identifier: string, language: string, quality = 'Default'): Voice {
  return { identifier, name: identifier, language, quality: quality as Voice['quality'] };
}

function createEngineState() {
  return {
    voices: [createEngineVoice('english-voice', 'en-US'), createEngineVoice('korean-voice', 'ko-KR')],
    queue: [] as QueuedUtterance[],
    /** Stopped utterances whose callback has not been delivered yet. */
    stoppedUtterances: [] as QueuedUtterance[],
    isInCall: false,
    hasAudioFocus: false,
    focusRequestCount: 0,
    reloadsWithActivity: false,
  };
}

/** The native side of speech. A test delivers each event itself, so it controls their order. */
export const engine = {
  ...createEngineState(),
  reset() {
    Object.assign(engine, createEngineState());
    expoSpeechMock.getAvailableVoicesAsync.mockReset().mockImplementation(async () => engine.voices);
  },
  listQueuedTexts: (): string[] => engine.queue.map(({ text }) => text),
  reportStart: (): unknown => engine.queue[0]?.options.onStart?.(),
  reportDone: (): unknown => engine.queue.shift()?.options.onDone?.(),
  /** iOS can report a stop as done. */
  reportStops() {
    for (const { options } of engine.stoppedUtterances.splice(0)) {
      if (Platform.OS === 'ios') options.onDone?.();
      else options.onStopped?.();
    }
  },
  /** iOS pauses the synthesizer without an event. Android takes the audio focus. */
  startCall() {
    engine.isInCall = true;
    interruptions.emit();
  },
};

/** Has no `pause` or `resume`, which reject on Android. */
export const expoSpeechMock = {
  getAvailableVoicesAsync: jest.fn(),
  speak(text: string, options: SpeechOptions) {
    const isRejected =
      Platform.OS === 'ios'
        ? !engine.voices.some(({ identifier }) => identifier === options.voice)
        : text.length > ANDROID_MAX_INPUT_LENGTH;
    if (!isRejected) engine.queue.push({ text, options });
  },
  async stop() {
    engine.stoppedUtterances.push(...engine.queue.splice(0));
  },
};

const audioFocusModule = {
  requestFocus() {
    engine.focusRequestCount += 1;
    engine.hasAudioFocus = !engine.isInCall;
    return engine.hasAudioFocus;
  },
  abandonFocus() {
    engine.hasAudioFocus = false;
  },
  addListener: (_eventName: string, listener: () => void) => ({ remove: interruptions.subscribe(listener) }),
};

const androidModules = {
  AudioFocus: audioFocusModule,
  SpeechRestart: {
    markEngineStarted() {
      engine.reloadsWithActivity = true;
    },
  },
};

export const expoMock = {
  requireNativeModule(name: string) {
    if (!(name in androidModules) || Platform.OS !== 'android')
      throw new Error(`Cannot find native module '${name}'`);
    return androidModules[name];
  },
};
