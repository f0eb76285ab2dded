import { createMemoryStorage } from '@/dev/fakes/memory-storage';

import { createSettingsStore, SETTINGS_STORAGE_KEY } from './settings-store';

function loadStoredSettings(storedJson) {
  return createSettingsStore(createMemoryStorage({ [SETTINGS_STORAGE_KEY]: storedJson }), 'ja').load();
}

it('starts with the defaults and the device language', async () => {
  const settings = await createSettingsStore(createMemoryStorage(), 'ja').load();

  expect(settings).toMatchObject({ language: 'ja', alertsOn: false, radiusM: 1000, frequencyMin: 60 });
});

it('resets only the invalid value', async () => {
  const settings = await loadStoredSettings('{"language":"th","radiusM":7,"frequencyMin":15}');

  expect(settings).toMatchObject({ language: 'th', radiusM: 1000, frequencyMin: 15 });
});

it.each(['{"language":', 'null', '[]'])('reads %s as the defaults', async (storedJson) => {
  expect(await loadStoredSettings(storedJson)).toEqual(await loadStoredSettings('{}'));
});

it('keeps stored values when update runs before load', async () => {
  const storage = createMemoryStorage({ [SETTINGS_STORAGE_KEY]: '{"radiusM":500}' });

  await createSettingsStore(storage, 'en').update({ playbackRate: 2 });

  expect(await createSettingsStore(storage, 'en').load()).toMatchObject({ radiusM: 500, playbackRate: 2 });
});

it('restores the previous value when the write fails', async () => {
  const storage = { ...createMemoryStorage(), setItem: () => Promise.reject(new Error('disk full')) };
  const settings = createSettingsStore(storage, 'en');

  await expect(settings.update({ radiusM: 500 })).rejects.toThrow('disk full');

  expect(settings.store.getState().radiusM).toBe(1000);
});
