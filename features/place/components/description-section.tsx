import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/primitives/banner';
import { Button } from '@/components/primitives/button';
import { Icon } from '@/components/primitives/icon';
import { Section } from '@/components/primitives/section';
import { Typography } from '@/components/primitives/typography';
import type { PlaceDetail } from '@/core/catalog/place-detail';
import { SPACING } from '@/core/theme/tokens';
import { AudioGuideIconButton } from '@/features/audio-guide/components/audio-guide-buttons';
import { NarratedText } from '@/features/audio-guide/components/narrated-text';
import type { AudioTrack } from '@/features/audio-guide/utils/audio-track';

import { CollapsibleNarration } from './collapsible-narration';
import { useTranslator } from '../hooks/use-translator';
import { createAudioTrack } from '../utils/create-audio-track';
import { composeOpeningLine } from '../utils/opening-line';

type TrackProps = Readonly<{ track: AudioTrack }>;

function FallbackLanguageNotice({ track: { description } }: TrackProps): ReactNode {
  const { t, language } = useTranslator();
  if (description.language === language) return null;
  return (
    <View style={styles.row}>
      <Icon name="language" size="sm" color="secondaryText" />
      <Typography variant="caption" color="secondaryText" style={styles.fill}>
        {t(description.language === 'ko' ? 'place.about.onlyKorean' : 'place.about.onlyEnglish')}
      </Typography>
    </View>
  );
}

function PublisherDescription({ track }: TrackProps): ReactNode {
  const { t } = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <View style={styles.row}>
        <Button
          variant="secondary"
          isCompact
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t('place.about.official')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.fill}
        />
        {isExpanded && <AudioGuideIconButton track={track} />}
      </View>
      {isExpanded && (
        <>
          <FallbackLanguageNotice track={track} />
          <NarratedText track={track} />
        </>
      )}
    </>
  );
}

export function DescriptionSection({ place }: Readonly<{ place: PlaceDetail }>): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const track = createAudioTrack(translator, place);

  return (
    <Section title={t('place.about.title')}>
      {/* Without a description, the track itself holds the opening line. */}
      {place.description && <Typography variant="strong">{composeOpeningLine(t, place)}</Typography>}
      <FallbackLanguageNotice track={track} />
      <CollapsibleNarration track={track} />
      {place.publisherDescription && (
        <PublisherDescription track={{ ...track, description: place.publisherDescription }} />
      )}
      {place.worldHeritageName !== null && (
        <Banner icon="earth" message={t('place.worldHeritageProperty', { name: place.worldHeritageName })} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  fill: { flex: 1 },
});
