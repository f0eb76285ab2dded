import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FestivalStatusBadge } from '@/components/places/festival-status-badge';
import { PlaceFacts, PlaceRow } from '@/components/places/place-row';
import { Typography } from '@/components/primitives/typography';
import { getFestivalStatus } from '@/core/calendar/festival-status';
import type { IsoDate } from '@/core/calendar/korea-date';
import { getDistanceM, type Coordinates } from '@/core/geo/coordinates';
import { SPACING } from '@/core/theme/tokens';

import type { ExplorePlace } from '../utils/read-explore-page';

type ExploreRowProps = Readonly<{
  place: ExplorePlace;
  origin: Coordinates | null;
  today: IsoDate;
  onPress: (placeId: string) => void;
}>;

export const ExploreRow = memo(function ExploreRow({
  place,
  origin,
  today,
  onPress,
}: ExploreRowProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <PlaceRow place={place} onPress={onPress}>
        {place.parentName && (
          <Typography variant="caption" color="secondaryText">
            {t('explore.inside', { name: place.parentName })}
          </Typography>
        )}
        <PlaceFacts place={place} distanceM={origin ? getDistanceM(origin, place) : undefined} />
        {place.festivalDates && (
          <FestivalStatusBadge status={getFestivalStatus(place.festivalDates, today)} />
        )}
      </PlaceRow>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
