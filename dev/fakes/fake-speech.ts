import { createStore, type StoreApi } from 'zustand/vanilla';

import { LANGUAGES, type Language } from '@/core/i18n/languages';
import type {
  SpeechService,
  Utterance,
  UtteranceListener,
  UtteranceOutcome,
} from '@/services/speech/speech-service';

type FakeSpeechState = Readonly<{
  voiceLanguages: readonly Language[];
  /** Makes every new utterance fail. */
  isEngineFailing: boolean;
  /** The utterance being spoken. */
  utterance: Utterance | null;
}>;

/** A silent speech engine that advances only when it is told to. It has no timers. */
export type FakeSpeech = SpeechService & {
  store: StoreApi<FakeSpeechState>;
  reportProgress(fraction: number): void;
  endUtterance(outcome: UtteranceOutcome): void;
};

export function createFakeSpeech(): FakeSpeech {
  const store = createStore<FakeSpeechState>(() => ({
    voiceLanguages: LANGUAGES,
    isEngineFailing: false,
    utterance: null,
  }));
  let activeListener: UtteranceListener | null = null;

  function stop(): void {
    activeListener = null;
    store.setState({ utterance: null });
  }

  function reportProgress(fraction: number): void {
    activeListener?.onProgress?.(fraction);
  }

  function endUtterance(outcome: UtteranceOutcome): void {
    const listener = activeListener;
    stop();
    listener?.onEnd(outcome);
  }

  return {
    store,
    findVoice: async (language) =>
      store.getState().voiceLanguages.includes(language) ? { id: `fake-${language}`, language } : null,
    speak(utterance, listener) {
      activeListener = listener;
      store.setState({ utterance });
      if (store.getState().isEngineFailing) endUtterance('failed');
      else reportProgress(0);
    },
    stop,
    openVoiceSettings: async () => console.info('Opened the text-to-speech settings'),
    reportProgress,
    endUtterance,
  };
}
