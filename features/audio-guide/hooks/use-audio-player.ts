import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AudioPlayer } from '../utils/audio-player';
import type { PlayerState } from '../utils/player-state';

export const AudioPlayerContext = createContext<AudioPlayer | null>(null);

/** Returns the player's stable actions. Playback does not re-render the caller. */
export function useAudioPlayer(): AudioPlayer {
  const player = use(AudioPlayerContext);
  if (!player) throw new Error('useAudioPlayer requires an AudioGuideProvider ancestor');
  return player;
}

export function usePlayerState<Value>(selector: (state: PlayerState) => Value): Value {
  return useStore(useAudioPlayer().store, selector);
}
