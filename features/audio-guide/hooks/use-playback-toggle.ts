import type { IconName } from '@/components/primitives/icon';

import { useAudioPlayer, usePlayerState } from './use-audio-player';
import type { AudioTrack } from '../utils/audio-track';
import { getTrackStatus } from '../utils/player-state';

const STATUS_ICONS = { loading: 'ellipsis-horizontal', playing: 'pause', paused: 'play' } as const;

type PlaybackToggle = Readonly<{
  /** What a press does. */
  action: 'play' | 'pause';
  buttonProps: Readonly<{ icon: IconName; 'aria-busy': boolean; hasHaptics: boolean; onPress: () => void }>;
}>;

/** The state of a button that plays or pauses `track`. */
export function usePlaybackToggle(track: AudioTrack): PlaybackToggle {
  const { playTrack, pauseTrack } = useAudioPlayer();
  const status = usePlayerState((state) => getTrackStatus(state, track));
  const isPaused = status === 'paused';

  return {
    action: isPaused ? 'play' : 'pause',
    buttonProps: {
      icon: STATUS_ICONS[status],
      'aria-busy': status === 'loading',
      hasHaptics: true,
      onPress: () => (isPaused ? void playTrack(track) : pauseTrack()),
    },
  };
}
