import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Settings } from '@/core/settings/settings';

import { useRuntime } from './runtime-context';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settings.store, (settings) => settings[key]);
}

/** Returns a function that stores changed settings. Like every mutation, it shows a toast when it fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useRuntime();
  return useMutation({ mutationFn: (changes: Partial<Settings>) => settings.update(changes) }).mutate;
}
