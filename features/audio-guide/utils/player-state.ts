import type { Language } from '@/core/i18n/languages';

import { isSameTrack, type AudioTrack } from './audio-track';
import type { Sentence } from './split-sentences';

export type SpeechError = Readonly<{
  reason: 'missingVoice' | 'engineFailure';
  language: Language;
  /** Repeats the request that failed. */
  retry: () => void;
}>;

export type PlayerState = Readonly<{
  /** The track in the mini player. */
  track: AudioTrack | null;
  sentences: readonly Sentence[];
  sentenceIndex: number;
  /** The spoken fraction of the current sentence. */
  sentenceFraction: number;
  isPlaying: boolean;
  /** The track that waits for a voice or for the engine to start. */
  loadingTrack: AudioTrack | null;
  error: SpeechError | null;
}>;

export const IDLE_PLAYER_STATE: PlayerState = {
  track: null,
  sentences: [],
  sentenceIndex: 0,
  sentenceFraction: 0,
  isPlaying: false,
  loadingTrack: null,
  error: null,
};

export function getTrackStatus(state: PlayerState, track: AudioTrack): 'loading' | 'playing' | 'paused' {
  if (isSameTrack(track, state.loadingTrack)) return 'loading';
  return state.isPlaying && isSameTrack(track, state.track) ? 'playing' : 'paused';
}

/** Returns the sentence at which `track` is playing or paused, or null when it is not in the player. */
export function getCurrentSentence(state: PlayerState, track: AudioTrack): Sentence | null {
  return isSameTrack(track, state.track) ? (state.sentences[state.sentenceIndex] ?? null) : null;
}

/** Returns the spoken fraction of the track's text, from 0 to 1. */
export function getProgress({ track, sentences, sentenceIndex, sentenceFraction }: PlayerState): number {
  const sentence = sentences[sentenceIndex];
  if (!track || !sentence) return 0;
  return (
    (sentence.start + sentenceFraction * (sentence.end - sentence.start)) / track.description.text.length
  );
}
