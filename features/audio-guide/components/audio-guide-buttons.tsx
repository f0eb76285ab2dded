import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/primitives/button';
import { IconButton } from '@/components/primitives/icon-button';

import { usePlaybackToggle } from '../hooks/use-playback-toggle';
import type { AudioTrack } from '../utils/audio-track';

type AudioGuideButtonProps = Readonly<{ track: AudioTrack }>;

export function AudioGuideButton({ track }: AudioGuideButtonProps): ReactNode {
  const { t } = useTranslation();
  const { action, buttonProps } = usePlaybackToggle(track);
  return <Button label={t(`audio.guide.${action}`)} {...buttonProps} />;
}

/** For a list row. Its label names the track, which distinguishes it from the other rows' buttons. */
export function AudioGuideIconButton({ track }: AudioGuideButtonProps): ReactNode {
  const { t } = useTranslation();
  const { action, buttonProps } = usePlaybackToggle(track);
  return (
    <IconButton
      label={t(`audio.namedGuide.${action}`, { name: track.name })}
      color="accent"
      {...buttonProps}
    />
  );
}
