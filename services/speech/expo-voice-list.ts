import { getAvailableVoicesAsync, type Voice } from 'expo-speech';

const VOICE_LIST_TIMEOUT_MS = 6000;
const RETRY_DELAY_MS = 500;
const MAX_RETRY_COUNT = 4;

async function pollVoices(remainingRetryCount: number): Promise<Voice[]> {
  const voices = await getAvailableVoicesAsync().catch(() => []);
  if (voices.length > 0 || remainingRetryCount === 0) return voices;
  await new Promise<void>((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  return pollVoices(remainingRetryCount - 1);
}

/**
 * Resolves to the installed voices, or to none after `VOICE_LIST_TIMEOUT_MS`. While the engine starts, its
 * list can be late, empty or rejected. Nothing is cached, because the user can install a voice at any time.
 */
export function listInstalledVoices(): Promise<Voice[]> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS);
    void pollVoices(MAX_RETRY_COUNT).then((voices) => {
      clearTimeout(timer);
      resolve(voices);
    });
  });
}
