import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TextWithLanguage } from '@/core/i18n/languages';
import type { SpeechService, UtteranceOutcome, Voice } from '@/services/speech/speech-service';

import { isSameTrack, type AudioTrack } from './audio-track';
import { removeGlosses } from './brackets';
import { IDLE_PLAYER_STATE, type PlayerState, type SpeechError } from './player-state';
import { splitSentences } from './split-sentences';

export type AudioPlayer = Readonly<{
  store: StoreApi<PlayerState>;
  /** Resumes `track` at its current sentence if it is in the player, and starts it otherwise. */
  playTrack(track: AudioTrack): Promise<void>;
  pauseTrack(): void;
  stopTrack(): void;
  /** Restarts the sentence being spoken, because engines fix the rate per utterance. */
  setRate(rate: number): void;
  /** Pauses the track and speaks `phrase` at the normal rate. */
  speakPhrase(phrase: TextWithLanguage): Promise<void>;
  dismissError(): void;
}>;

type SpeechRequest = Omit<SpeechError, 'reason'>;

const NORMAL_RATE = 1;

/** Speaks one sentence at a time and keeps the index, because Android's engine cannot pause. */
export function createAudioPlayer(speech: SpeechService): AudioPlayer {
  const store = createStore(() => IDLE_PLAYER_STATE);
  let rate = NORMAL_RATE;
  let activeRequest: SpeechRequest | null = null;
  let trackVoice: Voice | null = null;

  function pauseTrack(): void {
    activeRequest = null;
    speech.stop();
    store.setState({ isPlaying: false, loadingTrack: null });
  }

  function stopTrack(): void {
    pauseTrack();
    store.setState(IDLE_PLAYER_STATE);
  }

  function failRequest(reason: SpeechError['reason']): void {
    if (activeRequest) store.setState({ error: { ...activeRequest, reason } });
    pauseTrack();
  }

  /** Calls `onVoice` unless the voice is missing or another action supersedes `request` during the lookup. */
  async function startRequest(request: SpeechRequest, onVoice: (voice: Voice) => void): Promise<void> {
    activeRequest = request;
    store.setState({ error: null });
    const voice = await speech.findVoice(request.language);
    if (request !== activeRequest) return;
    if (voice) onVoice(voice);
    else failRequest('missingVoice');
  }

  // Runs without a timer, because Android suspends JavaScript timers while the screen is locked.
  function handleSentenceEnd(outcome: UtteranceOutcome): void {
    if (outcome === 'completed') speakSentence(store.getState().sentenceIndex + 1);
    else if (outcome === 'interrupted') pauseTrack();
    else failRequest('engineFailure');
  }

  function speakSentence(sentenceIndex: number): void {
    const sentence = store.getState().sentences[sentenceIndex];
    if (!sentence || !trackVoice) return stopTrack();

    store.setState({ sentenceIndex, sentenceFraction: 0, isPlaying: true });
    speech.speak(
      { text: sentence.spokenText, voice: trackVoice, rate },
      {
        onProgress: (sentenceFraction) => store.setState({ sentenceFraction, loadingTrack: null }),
        onEnd: handleSentenceEnd,
      },
    );
  }

  function playTrack(track: AudioTrack): Promise<void> {
    pauseTrack();
    store.setState({ loadingTrack: track });
    return startRequest(
      { language: track.description.language, retry: () => void playTrack(track) },
      (voice) => {
        trackVoice = voice;
        if (!isSameTrack(track, store.getState().track)) {
          store.setState({ track, sentences: splitSentences(track.description), sentenceIndex: 0 });
        }
        speakSentence(store.getState().sentenceIndex);
      },
    );
  }

  function handlePhraseEnd(outcome: UtteranceOutcome): void {
    if (outcome === 'failed') failRequest('engineFailure');
  }

  function speakPhrase(phrase: TextWithLanguage): Promise<void> {
    pauseTrack();
    const text = removeGlosses(phrase.text, phrase.language);
    return startRequest({ language: phrase.language, retry: () => void speakPhrase(phrase) }, (voice) =>
      speech.speak({ text, voice, rate: NORMAL_RATE }, { onEnd: handlePhraseEnd }),
    );
  }

  function setRate(newRate: number): void {
    if (newRate === rate) return;
    rate = newRate;
    const { isPlaying, sentenceIndex } = store.getState();
    if (isPlaying) speakSentence(sentenceIndex);
  }

  return {
    store,
    playTrack,
    pauseTrack,
    stopTrack,
    setRate,
    speakPhrase,
    dismissError: () => store.setState({ error: null }),
  };
}
