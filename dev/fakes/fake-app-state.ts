import { createStore } from 'zustand/vanilla';

import type { AppStateService } from '@/services/app-state/app-state-service';

export type FakeAppState = AppStateService & { setActive(isActive: boolean): void };

export function createFakeAppState(): FakeAppState {
  const store = createStore(() => ({ isActive: true }));
  return {
    isActive: () => store.getState().isActive,
    subscribe: store.subscribe,
    setActive: (isActive) => store.setState({ isActive }),
  };
}
