import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceThumbnail } from '@/components/places/place-thumbnail';
import { Button } from '@/components/primitives/button';
import { useCardStyle } from '@/components/primitives/card';
import { Section } from '@/components/primitives/section';
import { SectionError } from '@/components/primitives/section-error';
import { Touchable } from '@/components/primitives/touchable';
import { Typography } from '@/components/primitives/typography';
import type { PlaceWithTexts } from '@/core/catalog/place-texts';
import { useOpenPlace } from '@/core/navigation/use-stack-navigation';
import { SPACING } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';
import { AudioGuideIconButton } from '@/features/audio-guide/components/audio-guide-buttons';

import { useNestedItems } from '../hooks/use-nested-items';
import { useTranslator } from '../hooks/use-translator';
import { createAudioTrack } from '../utils/create-audio-track';

const NestedItemRow = memo(function NestedItemRow({ item }: Readonly<{ item: PlaceWithTexts }>): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const openPlace = useOpenPlace();
  const isLargeText = useIsLargeText();

  return (
    <View style={[useCardStyle(), styles.row]}>
      <Touchable
        testID="nested-item"
        onPress={() => openPlace(item.id)}
        style={[styles.link, isLargeText && styles.fullWidth]}
      >
        <PlaceThumbnail place={item} />
        <View style={styles.text}>
          <Typography variant="strong" language={item.nameLanguage}>
            {item.name}
          </Typography>
          <Typography variant="label" color={item.designation ? item.category : 'secondaryText'}>
            {item.designation
              ? t(`common.designation.${item.designation}`)
              : t(`common.placeType.${item.placeType}`)}
          </Typography>
        </View>
      </Touchable>
      <AudioGuideIconButton track={createAudioTrack(translator, item)} />
    </View>
  );
});

export function NestedItemsSection({ parentId }: Readonly<{ parentId: string }>): ReactNode {
  const { t } = useTranslation();
  const { items, remainingCount, loadNextPage, isError, reload } = useNestedItems(parentId);

  if (isError) return <SectionError title={t('place.nested.title')} onRetry={reload} />;
  if (items.length === 0) return null;
  return (
    <Section title={t('place.nested.title')}>
      {items.map((item) => (
        <NestedItemRow key={item.id} item={item} />
      ))}
      {remainingCount > 0 && (
        <Button
          variant="secondary"
          isCompact
          label={t('place.nested.showMore', { remainingCount })}
          onPress={loadNextPage}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingRight: SPACING.xxs,
  },
  link: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingRight: 0,
  },
  fullWidth: { flexBasis: '100%' },
  text: { flex: 1, gap: SPACING.xxs },
});
