import type { TextWithLanguage } from '@/core/i18n/languages';

/** The audio guide of one place. Tracks are compared by value, so a caller need not memoize one. */
export type AudioTrack = Readonly<{ placeId: string; name: string; description: TextWithLanguage }>;

export function isSameTrack(track: AudioTrack, otherTrack: AudioTrack | null | undefined): boolean {
  return (
    track.placeId === otherTrack?.placeId &&
    track.description.language === otherTrack.description.language &&
    track.description.text === otherTrack.description.text
  );
}
