import { engine, expoSpeechMock } from '@/dev/testing/speech-engine-mock';

import { listInstalledVoices } from './expo-voice-list';

jest.mock('expo-speech', () => jest.requireActual('@/dev/testing/speech-engine-mock').expoSpeechMock);
jest.useFakeTimers();

const { getAvailableVoicesAsync } = expoSpeechMock;

async function listVoicesAfterTimers() {
  const voices = listInstalledVoices();
  await jest.runAllTimersAsync();
  return voices;
}

beforeEach(engine.reset);

it('retries a list that is empty at first', async () => {
  getAvailableVoicesAsync.mockResolvedValueOnce([]).mockResolvedValueOnce([]);

  expect(await listVoicesAfterTimers()).toEqual(engine.voices);
});

it('retries a list that is rejected at first', async () => {
  getAvailableVoicesAsync.mockRejectedValueOnce(new Error('Unable to get voices'));

  expect(await listVoicesAfterTimers()).toEqual(engine.voices);
});

it('waits for a slow list', async () => {
  getAvailableVoicesAsync.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 5000, engine.voices)));

  expect(await listVoicesAfterTimers()).toEqual(engine.voices);
});

it('resolves to no voices when the list never arrives', async () => {
  getAvailableVoicesAsync.mockReturnValue(new Promise(() => undefined));

  expect(await listVoicesAfterTimers()).toEqual([]);
});

it('does not cache an empty list', async () => {
  getAvailableVoicesAsync.mockResolvedValue([]);
  await listVoicesAfterTimers();

  getAvailableVoicesAsync.mockResolvedValue(engine.voices);

  expect(await listVoicesAfterTimers()).toEqual(engine.voices);
});
