import { MINUTE_MS } from '@/core/calendar/korea-date';
import type { AppStateService } from '@/services/app-state/app-state-service';

import type { ClockService } from './clock-service';

/** Notifies at the start of every minute, which includes Korean midnight, and on resume. */
export function createExpoClockService(appState: AppStateService): ClockService {
  return {
    getNow: () => Date.now(),
    subscribe(listener) {
      let timer: ReturnType<typeof setTimeout>;

      function scheduleTick(): void {
        timer = setTimeout(
          () => {
            scheduleTick();
            listener();
          },
          MINUTE_MS - (Date.now() % MINUTE_MS),
        );
      }

      scheduleTick();
      const unsubscribeAppState = appState.subscribe(listener);
      return () => {
        clearTimeout(timer);
        unsubscribeAppState();
      };
    },
  };
}
