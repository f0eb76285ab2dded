import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { FestivalStatusBadge } from '@/components/places/festival-status-badge';
import { PlaceFacts } from '@/components/places/place-row';
import { PlaceThumbnail } from '@/components/places/place-thumbnail';
import { Button } from '@/components/primitives/button';
import { FloatingSurface } from '@/components/primitives/floating-surface';
import { IconButton } from '@/components/primitives/icon-button';
import { Typography } from '@/components/primitives/typography';
import { getFestivalStatus, type FestivalDates } from '@/core/calendar/festival-status';
import type { MapSelection } from '@/core/catalog/map-selection';
import { getDistanceM } from '@/core/geo/coordinates';
import { formatDateRange } from '@/core/i18n/format-date';
import { useLanguage } from '@/core/i18n/use-language';
import { useOpenPlace } from '@/core/navigation/use-stack-navigation';
import { SPACING } from '@/core/theme/tokens';
import { useKoreaToday } from '@/services/clock/use-korea-today';
import { useLocationState } from '@/services/location/use-location-state';

function FestivalSchedule({ dates }: Readonly<{ dates: FestivalDates }>): ReactNode {
  const language = useLanguage();
  const today = useKoreaToday();
  return (
    <View style={styles.schedule}>
      <FestivalStatusBadge status={getFestivalStatus(dates, today)} />
      <Typography variant="caption">{formatDateRange(dates, language)}</Typography>
    </View>
  );
}

type SelectionCardProps = Readonly<{ selection: MapSelection; onClose: () => void }>;

export function SelectionCard({ selection: { place, pinnedPlace }, onClose }: SelectionCardProps): ReactNode {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const fix = useLocationState((state) => state.fix);

  useEffect(() => AccessibilityInfo.announceForAccessibility(place.name), [place.name]);

  return (
    <FloatingSurface testID="selection-card" radius="sheet" style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <PlaceThumbnail place={place} />
          <View style={styles.text}>
            <Typography role="heading" variant="strong">
              {place.name}
            </Typography>
            {pinnedPlace.id !== place.id && (
              <Typography variant="caption" color="secondaryText">
                {pinnedPlace.name}
              </Typography>
            )}
            <PlaceFacts place={place} distanceM={fix ? getDistanceM(fix, pinnedPlace) : undefined} />
          </View>
          <IconButton icon="close" color="secondaryText" label={t('common.close')} onPress={onClose} />
        </View>
        {place.festivalDates && <FestivalSchedule dates={place.festivalDates} />}
      </ScrollView>
      <Button label={t('map.viewDetails')} isCompact onPress={() => openPlace(place.id)} />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: SPACING.sm, padding: SPACING.sm },
  content: { gap: SPACING.xs },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  text: { flex: 1, alignSelf: 'center', gap: SPACING.xxs, marginRight: -SPACING.sm },
  schedule: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    rowGap: SPACING.xxs,
  },
});
