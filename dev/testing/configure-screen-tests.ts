import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

// React Native's preset reports the largest text size.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// Screens install a catalog and run real SQL, which is slow on a loaded machine.
configure({ asyncUtilTimeout: 20_000 });

// Query results arrive on a timer, which can fire between two awaits of a test.
notifyManager.setNotifyFunction((notify) => act(notify));

// The timers that drop unused query results must not keep a Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

/** Library components that set state from their own timers, which a test cannot wrap in `act`. */
const SELF_UPDATING_COMPONENTS = ['BottomTabView', 'ForwardRef(FlashList)', 'ViewHolderCollection'];

const logError = console.error;
console.error = (message, ...details) => {
  const isLibraryActWarning =
    String(message).includes('not wrapped in act') && SELF_UPDATING_COMPONENTS.includes(details[0]);
  if (!isLibraryActWarning) logError(message, ...details);
};
