import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

/** Implemented in modules/speech-restart. */
type SpeechRestartModule = Readonly<{ markEngineStarted(): void }>;

/** Makes Android reload JavaScript when the activity is destroyed, because expo-speech then loses its engine. */
export function markEngineStarted(): void {
  if (Platform.OS === 'android')
    requireNativeModule<SpeechRestartModule>('SpeechRestart').markEngineStarted();
}
