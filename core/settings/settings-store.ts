import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language } from '@/core/i18n/languages';

import { parseSettings, type Settings } from './settings';

export const SETTINGS_STORAGE_KEY = 'settings';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type SettingsStore = Readonly<{
  store: StoreApi<Settings>;
  /** Reads the stored settings into `store` and returns them. */
  load(): Promise<Settings>;
  /** Applies `changes` to the stored settings. When the write fails, it restores `store` and rejects. */
  update(changes: Partial<Settings>): Promise<void>;
}>;

export function createSettingsStore(storage: KeyValueStorage, defaultLanguage: Language): SettingsStore {
  const store = createStore<Settings>(() => parseSettings('{}', defaultLanguage));
  const mutex = new Mutex();
  let isLoaded = false;

  // Every write goes through this store, so one read per process is enough.
  async function readSettings(): Promise<Settings> {
    if (!isLoaded) {
      const storedJson = await storage.getItem(SETTINGS_STORAGE_KEY);
      store.setState(parseSettings(storedJson ?? '{}', defaultLanguage));
      isLoaded = true;
    }
    return store.getState();
  }

  async function writeSettings(changes: Partial<Settings>): Promise<void> {
    const previousSettings = await readSettings();
    store.setState(changes);
    try {
      await storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(store.getState()));
    } catch (error) {
      store.setState(previousSettings);
      throw error;
    }
  }

  return {
    store,
    load: () => mutex.runExclusive(readSettings),
    update: (changes) => mutex.runExclusive(() => writeSettings(changes)),
  };
}
