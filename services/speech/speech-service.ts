import type { Language } from '@/core/i18n/languages';

/** Far below Android's `maxSpeechInputLength` of 4,000, so that resuming repeats little. */
export const MAX_UTTERANCE_LENGTH = 300;

export type Voice = Readonly<{ id: string; language: Language }>;

export type Utterance = Readonly<{
  /** At most `MAX_UTTERANCE_LENGTH` UTF-16 code units. */
  text: string;
  voice: Voice;
  /** A multiple of the normal speaking rate. */
  rate: number;
}>;

export type UtteranceOutcome = 'completed' | 'interrupted' | 'failed';

export type UtteranceListener = Readonly<{
  /** Called with 0 when speech starts, then with the spoken fraction of the text if the engine reports words. */
  onProgress?: (fraction: number) => void;
  /** Called exactly once, even if the engine stops responding. */
  onEnd: (outcome: UtteranceOutcome) => void;
}>;

export interface SpeechService {
  /** Resolves to the best installed voice for `language`, or null. Never rejects and never stays pending. */
  findVoice(language: Language): Promise<Voice | null>;
  /** Stops the current utterance, as `stop` does, and speaks `utterance`. */
  speak(utterance: Utterance, listener: UtteranceListener): void;
  /** Stops the current utterance. Its listener is not called again. */
  stop(): void;
  /** Opens the system's text-to-speech settings. Android only: iOS has no public link to them. */
  openVoiceSettings(): Promise<void>;
}
