import { createStore } from 'zustand/vanilla';

import type { ClockService } from '@/services/clock/clock-service';

/** A clock that moves only when it is set or advanced. */
export type FakeClock = ClockService & {
  setNow(timestamp: number): void;
  advanceBy(durationMs: number): void;
};

export function createFakeClock(initialTimestamp: number): FakeClock {
  const store = createStore(() => ({ now: initialTimestamp }));
  return {
    getNow: () => store.getState().now,
    subscribe: store.subscribe,
    setNow: (now) => store.setState({ now }),
    advanceBy: (durationMs) => store.setState(({ now }) => ({ now: now + durationMs })),
  };
}
