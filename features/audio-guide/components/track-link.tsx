import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlacePhoto } from '@/components/places/place-photo';
import { Touchable } from '@/components/primitives/touchable';
import { Typography } from '@/components/primitives/typography';
import { listPlacesByIds } from '@/core/catalog/place-summary';
import { useOpenPlace } from '@/core/navigation/use-stack-navigation';
import { RADIUS, SIZE, SPACING } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

import type { AudioTrack } from '../utils/audio-track';

/** The thumbnail and name of the place of `track`. A press opens Place detail. */
export function TrackLink({ track: { placeId, name } }: Readonly<{ track: AudioTrack }>): ReactNode {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const isLargeText = useIsLargeText();
  const placeQuery = useCatalogQuery(['audio-track-place', placeId], (database, language) =>
    listPlacesByIds(database, [placeId], language),
  );
  const place = placeQuery.data?.[0];

  return (
    <Touchable
      aria-label={t('audio.openPlace', { name })}
      onPress={() => openPlace(placeId)}
      style={styles.link}
    >
      {!isLargeText && (
        <View style={styles.thumbnail}>{place && <PlacePhoto place={place} style={styles.thumbnail} />}</View>
      )}
      <Typography
        variant="label"
        numberOfLines={isLargeText ? 1 : 2}
        style={[styles.name, isLargeText && styles.inset]}
      >
        {name}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  thumbnail: { width: SIZE.iconDisc, height: SIZE.iconDisc, borderRadius: RADIUS.sm },
  name: { flex: 1 },
  inset: { marginLeft: SPACING.xxs, marginRight: SPACING.sm },
});
