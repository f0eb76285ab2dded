import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FloatingSurface } from '@/components/primitives/floating-surface';
import { IconButton } from '@/components/primitives/icon-button';
import { ProgressBar } from '@/components/primitives/progress-bar';
import { SPACING } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';

import { SpeechErrorSheet } from './speech-error-sheet';
import { SpeedButton } from './speed-button';
import { TrackLink } from './track-link';
import { useAudioPlayer, usePlayerState } from '../hooks/use-audio-player';
import { usePlaybackToggle } from '../hooks/use-playback-toggle';
import type { AudioTrack } from '../utils/audio-track';
import { getProgress } from '../utils/player-state';

const PROGRESS_BAR_HEIGHT = 3;

/** A separate component, because it re-renders at every spoken word. */
function PlaybackProgress(): ReactNode {
  const { t } = useTranslation();
  const fraction = usePlayerState(getProgress);
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={fraction} label={t('audio.progress')} height={PROGRESS_BAR_HEIGHT} />
    </View>
  );
}

function PlayerBar({ track }: Readonly<{ track: AudioTrack }>): ReactNode {
  const { t } = useTranslation();
  const { stopTrack } = useAudioPlayer();
  const { action, buttonProps } = usePlaybackToggle(track);
  const isLargeText = useIsLargeText();
  const buttons = (
    <>
      <SpeedButton />
      <IconButton label={t(`audio.control.${action}`)} fill="accent" color="onAccent" {...buttonProps} />
      <IconButton label={t('audio.control.stop')} icon="stop" color="secondaryText" onPress={stopTrack} />
    </>
  );

  // At a large text size the name needs the whole first row.
  return (
    <FloatingSurface testID="mini-player" radius="row" style={[styles.player, isLargeText && styles.stacked]}>
      <View style={styles.row}>
        <TrackLink track={track} />
        {!isLargeText && buttons}
      </View>
      <View style={[styles.row, styles.progressRow]}>
        <PlaybackProgress />
        {isLargeText && buttons}
      </View>
    </FloatingSurface>
  );
}

/** Every screen's dock mounts one, so only the focused screen's instance presents errors. */
export function MiniPlayer(): ReactNode {
  const isFocused = useIsFocused();
  const track = usePlayerState((state) => state.track);
  return (
    <>
      {track && <PlayerBar track={track} />}
      {isFocused && <SpeechErrorSheet />}
    </>
  );
}

const styles = StyleSheet.create({
  player: { paddingVertical: SPACING.xs, gap: SPACING.xxs },
  stacked: { paddingTop: SPACING.xxs, paddingRight: SPACING.xxs, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs },
  progressRow: { gap: SPACING.xxs },
  progress: { flex: 1, paddingLeft: SPACING.xxs, paddingRight: SPACING.sm },
});
