import type { Language } from '@/core/i18n/languages';
import type { Utterance } from '@/services/speech/speech-service';

import type { FakeSpeech } from './fake-speech';

const TICK_INTERVAL_MS = 250;
const LETTER_DURATION_MS = 70;
const SYLLABLE_DURATION_MS = 180;
const SYLLABIC_LANGUAGES: readonly Language[] = ['ko', 'ja', 'zh-Hans', 'zh-Hant'];

function estimateDurationMs({ text, voice, rate }: Utterance): number {
  const characterDurationMs = SYLLABIC_LANGUAGES.includes(voice.language)
    ? SYLLABLE_DURATION_MS
    : LETTER_DURATION_MS;
  return (text.length * characterDurationMs) / rate;
}

/** Advances every utterance of `speech` in real time, at the pace of a real voice. */
export function startSpeechTimer(speech: FakeSpeech): void {
  let timer: ReturnType<typeof setInterval> | undefined;

  speech.store.subscribe(({ utterance }, previousState) => {
    if (utterance === previousState.utterance) return;
    clearInterval(timer);
    if (!utterance) return;

    const durationMs = estimateDurationMs(utterance);
    let elapsedMs = 0;
    timer = setInterval(() => {
      elapsedMs += TICK_INTERVAL_MS;
      if (elapsedMs < durationMs) speech.reportProgress(elapsedMs / durationMs);
      else speech.endUtterance('completed');
    }, TICK_INTERVAL_MS);
  });
}
