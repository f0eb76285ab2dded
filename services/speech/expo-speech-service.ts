import * as Speech from 'expo-speech';
import { Linking, Platform } from 'react-native';

import { createAudioFocus } from './expo-audio-focus';
import { markEngineStarted } from './expo-speech-restart';
import { listInstalledVoices } from './expo-voice-list';
import { selectVoiceId, VOICE_LOCALES } from './select-voice';
import type { SpeechService, Utterance, UtteranceListener, UtteranceOutcome } from './speech-service';

/** An utterance that the native module rejects fires no callback. */
const START_TIMEOUT_MS = 8000;
/** iOS pauses the synthesizer during a call and expo-speech does not forward that, so silence is timed. */
const STALL_TIMEOUT_MS = 5000;
const MAX_CHARACTER_DURATION_MS = 500;

/** On iOS, the expo-speech rate 2 is the engine's maximum: about this multiple of the normal rate. */
const IOS_MAX_RATE = 4;

function convertToEngineRate(rate: number): number {
  if (Platform.OS !== 'ios' || rate <= 1) return rate;
  return 1 + (rate - 1) / (IOS_MAX_RATE - 1);
}

function createSpeechOptions({ voice, rate }: Utterance): Speech.SpeechOptions {
  return {
    voice: voice.id,
    // Android replaces a hyphenated tag with the device language.
    language: VOICE_LOCALES[voice.language].languageCode,
    rate: convertToEngineRate(rate),
    // The app's default iOS audio session is muted by the silent switch and the screen lock.
    useApplicationAudioSession: false,
  };
}

export function createExpoSpeechService(): SpeechService {
  const audioFocus = createAudioFocus(() => endUtterance('interrupted'));
  let activeRequest: { listener: UtteranceListener } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function clearRequest(): void {
    activeRequest = null;
    clearTimeout(timer);
  }

  function cancelUtterance(): void {
    if (!activeRequest) return;
    clearRequest();
    void Speech.stop();
  }

  function endUtterance(outcome: UtteranceOutcome): void {
    const listener = activeRequest?.listener;
    if (outcome === 'completed') clearRequest();
    else cancelUtterance();
    listener?.onEnd(outcome);
    // If `onEnd` spoke again, the focus is kept: Android 15 refuses a new request from the background.
    if (!activeRequest) audioFocus.release();
  }

  function scheduleEnd(outcome: UtteranceOutcome, timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => endUtterance(outcome), timeoutMs);
  }

  function speak(utterance: Utterance, listener: UtteranceListener): void {
    cancelUtterance();
    const request = { listener };
    activeRequest = request;
    if (!audioFocus.acquire()) return endUtterance('failed');

    function handleRange({ charIndex, charLength }: { charIndex: number; charLength: number }): void {
      if (request !== activeRequest) return;
      scheduleEnd('interrupted', STALL_TIMEOUT_MS + charLength * MAX_CHARACTER_DURATION_MS);
      listener.onProgress?.(charIndex / utterance.text.length);
    }

    // iOS can report a stopped utterance as done, after its successor has started.
    function handleEnd(outcome: UtteranceOutcome): void {
      if (request === activeRequest) endUtterance(outcome);
    }

    scheduleEnd('failed', START_TIMEOUT_MS);
    Speech.speak(utterance.text, {
      ...createSpeechOptions(utterance),
      onStart: () => handleRange({ charIndex: 0, charLength: utterance.text.length }),
      onBoundary: handleRange,
      onDone: () => handleEnd('completed'),
      onStopped: () => handleEnd('interrupted'),
      onError: () => handleEnd('failed'),
    });
  }

  return {
    async findVoice(language) {
      markEngineStarted();
      const id = selectVoiceId(await listInstalledVoices(), language);
      return id === null ? null : { id, language };
    },
    speak,
    stop() {
      cancelUtterance();
      audioFocus.release();
    },
    openVoiceSettings: () => Linking.sendIntent('com.android.settings.TTS_SETTINGS'),
  };
}
