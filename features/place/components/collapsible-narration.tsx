import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/primitives/button';
import type { Language, TextWithLanguage } from '@/core/i18n/languages';
import { TEXT_STYLES } from '@/core/theme/tokens';
import { useFontScale } from '@/core/theme/use-font-scale';
import { NarratedText } from '@/features/audio-guide/components/narrated-text';
import { usePlayerState } from '@/features/audio-guide/hooks/use-audio-player';
import { isSameTrack, type AudioTrack } from '@/features/audio-guide/utils/audio-track';

import { BackgroundFade } from './background-fade';

/** In Latin characters. An editorial text is shorter, so it shows in full. */
const MAX_UNCOLLAPSED_LENGTH = 700;
const FULL_WIDTH_LANGUAGES: readonly Language[] = ['ko', 'ja', 'zh-Hans', 'zh-Hant'];
const COLLAPSED_HEIGHT = 9 * TEXT_STYLES.body.lineHeight;
const FADE_HEIGHT = 3 * TEXT_STYLES.body.lineHeight;

function isLongText({ text, language }: TextWithLanguage): boolean {
  const characterWidth = FULL_WIDTH_LANGUAGES.includes(language) ? 2 : 1;
  return text.length * characterWidth > MAX_UNCOLLAPSED_LENGTH;
}

/** Collapses a long text. It opens while it is read aloud, so that the highlight is never hidden. */
export function CollapsibleNarration({ track }: Readonly<{ track: AudioTrack }>): ReactNode {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const [isExpanded, setIsExpanded] = useState(false);
  const isInPlayer = usePlayerState((state) => isSameTrack(track, state.track));

  if (isInPlayer || !isLongText(track.description)) return <NarratedText track={track} />;
  return (
    <View>
      <View style={!isExpanded && [styles.collapsed, { maxHeight: COLLAPSED_HEIGHT * fontScale }]}>
        <NarratedText track={track} />
        {!isExpanded && <BackgroundFade edge="bottom" height={FADE_HEIGHT} />}
      </View>
      <Button
        variant="text"
        isCompact
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={t(isExpanded ? 'place.about.readLess' : 'place.about.readMore')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: { overflow: 'hidden' },
});
