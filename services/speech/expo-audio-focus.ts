import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

type Subscription = Readonly<{ remove(): void }>;

/** Implemented in modules/audio-focus. */
type AudioFocusModule = Readonly<{
  requestFocus(): boolean;
  abandonFocus(): void;
  addListener(eventName: 'onInterruption', listener: () => void): Subscription;
}>;

type AudioFocus = Readonly<{
  /** Returns false when the system refuses the focus, as it does during a call. */
  acquire(): boolean;
  release(): void;
}>;

function getNativeModule(): AudioFocusModule {
  return requireNativeModule<AudioFocusModule>('AudioFocus');
}

/**
 * expo-speech requests no audio focus on Android, so it would speak over calls and music. While the focus is
 * held, a call, another player or disconnected headphones call `onInterruption`. On iOS the synthesizer's own
 * audio session manages interruptions.
 */
export function createAudioFocus(onInterruption: () => void): AudioFocus {
  let subscription: Subscription | null = null;

  return {
    acquire() {
      if (Platform.OS !== 'android' || subscription) return true;
      if (!getNativeModule().requestFocus()) return false;
      subscription = getNativeModule().addListener('onInterruption', onInterruption);
      return true;
    },
    release() {
      if (!subscription) return;
      subscription.remove();
      subscription = null;
      getNativeModule().abandonFocus();
    },
  };
}
