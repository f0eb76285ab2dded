import { AppState } from 'react-native';

import type { AppStateService } from './app-state-service';

export function createExpoAppStateService(): AppStateService {
  return {
    isActive: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
  };
}
