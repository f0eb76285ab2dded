import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useServices } from '@/services/runtime/runtime-context';
import { useSetting } from '@/services/runtime/use-settings';

import { AudioPlayerContext } from '../hooks/use-audio-player';
import { createAudioPlayer } from '../utils/audio-player';

export function AudioGuideProvider({ children }: Readonly<PropsWithChildren>): ReactNode {
  const { speech } = useServices();
  const playbackRate = useSetting('playbackRate');
  const [player] = useState(() => createAudioPlayer(speech));

  useEffect(() => player.setRate(playbackRate), [player, playbackRate]);
  useEffect(() => () => player.stopTrack(), [player]);

  return <AudioPlayerContext value={player}>{children}</AudioPlayerContext>;
}
