import { useMemo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Typography } from '@/components/primitives/typography';
import { applyOpacity, SPACING } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';

import { usePlayerState } from '../hooks/use-audio-player';
import type { AudioTrack } from '../utils/audio-track';
import { getCurrentSentence } from '../utils/player-state';
import { listParagraphRanges, type TextRange } from '../utils/text-ranges';

const HIGHLIGHT_OPACITY = 0.22;

function Paragraph({ track, start, end }: TextRange & Readonly<{ track: AudioTrack }>): ReactNode {
  const { colors } = useTheme();
  const { text, language } = track.description;
  const highlight = usePlayerState((state) => {
    const sentence = getCurrentSentence(state, track);
    return sentence && sentence.start >= start && sentence.end <= end ? sentence : null;
  });

  return (
    <Typography selectable language={language}>
      {text.slice(start, highlight?.start ?? end)}
      {highlight && (
        <>
          <Text
            testID="highlighted-sentence"
            style={{ backgroundColor: applyOpacity(colors.accent, HIGHLIGHT_OPACITY) }}
          >
            {text.slice(highlight.start, highlight.end)}
          </Text>
          {text.slice(highlight.end, end)}
        </>
      )}
    </Typography>
  );
}

/** Shows the description of `track` in paragraphs and highlights the sentence being read. */
export function NarratedText({ track }: Readonly<{ track: AudioTrack }>): ReactNode {
  const { text } = track.description;
  const paragraphRanges = useMemo(() => listParagraphRanges(text), [text]);
  return (
    <View style={styles.paragraphs}>
      {paragraphRanges.map((range) => (
        <Paragraph key={range.start} track={track} {...range} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: SPACING.sm },
});
