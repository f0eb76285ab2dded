import { useAudioPlayer } from './use-audio-player';

/** Returns a function that pauses the audio guide and speaks one Korean phrase at the normal rate. */
export function useSpeakKorean(): (text: string) => void {
  const { speakPhrase } = useAudioPlayer();
  return (text) => void speakPhrase({ text, language: 'ko' });
}
