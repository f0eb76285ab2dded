import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { wrapInAct } from './wrap-in-act';

// React Native's preset reports the largest text size.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// Screens install a catalog and run real SQL, which is slow on a loaded machine.
configure({ asyncUtilTimeout: 20_000 });

// React Query, React Navigation and FlashList set state from timers, which fire between two awaits of a test.
globalThis.setTimeout = new Proxy(setTimeout, {
  apply: (startTimer, _thisValue, [callback, ...rest]) => startTimer(wrapInAct(callback), ...rest),
});

// A worklet calls back in a microtask after its animation frame.
jest.mock('react-native-worklets', () => {
  const worklets = jest.requireActual('react-native-worklets');
  return {
    ...worklets,
    scheduleOnRN: (callback: () => void, ...rest: unknown[]) =>
      worklets.scheduleOnRN(jest.requireActual('./wrap-in-act').wrapInAct(callback), ...rest),
  };
});

// The timers that drop unused query results must not keep a Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});
