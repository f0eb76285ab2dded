import { createFakeSpeech } from './fake-speech';
import { startSpeechTimer } from './fake-speech-timer';

jest.useFakeTimers();

function speakWithTimer(characterCount, rate) {
  const speech = createFakeSpeech();
  const onEnd = jest.fn();
  startSpeechTimer(speech);
  speech.speak(
    { text: 'a'.repeat(characterCount), voice: { id: 'fake-en', language: 'en' }, rate },
    { onEnd },
  );
  return { speech, onEnd };
}

it.each([
  [100, 1, 7000],
  [200, 1, 14_000],
  [100, 2, 3500],
])('completes %i characters at rate %d after %i ms', (characterCount, rate, expectedDurationMs) => {
  const startedAt = Date.now();
  const { onEnd } = speakWithTimer(characterCount, rate);

  jest.runAllTimers();

  expect(onEnd.mock.calls).toEqual([['completed']]);
  expect(Date.now() - startedAt).toBe(expectedDurationMs);
});

it('leaves no timer after stop', () => {
  const { speech } = speakWithTimer(100, 1);

  speech.stop();

  expect(jest.getTimerCount()).toBe(0);
});
