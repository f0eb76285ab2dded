import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { FestivalStatusBadge } from '@/components/places/festival-status-badge';
import { PlaceCard, useCarouselCardWidth } from '@/components/places/place-card';
import { Section } from '@/components/primitives/section';
import { SectionError } from '@/components/primitives/section-error';
import { Typography } from '@/components/primitives/typography';
import { getFestivalStatus } from '@/core/calendar/festival-status';
import { excludeEndedFestivals, type PlaceFilter } from '@/core/catalog/place-filter';
import type { PlaceSummary } from '@/core/catalog/place-summary';
import { getDistanceM } from '@/core/geo/coordinates';
import { formatDateRange } from '@/core/i18n/format-date';
import { useLanguage } from '@/core/i18n/use-language';
import { useOpenPlace } from '@/core/navigation/use-stack-navigation';
import { SPACING } from '@/core/theme/tokens';
import { useKoreaToday } from '@/services/clock/use-korea-today';

import { usePlacesAround } from '../hooks/use-places-around';

const SIGHT_RADIUS_M = 10_000;
const FESTIVAL_RADIUS_M = 20_000;

const SIGHT_FILTER: PlaceFilter = { categories: ['nature', 'history', 'culture'] };

type NearbyCarouselProps = Readonly<{
  title: string;
  origin: PlaceSummary;
  filter: PlaceFilter;
  radiusM: number;
}>;

function NearbyCarousel({ title, origin, filter, radiusM }: NearbyCarouselProps): ReactNode {
  const language = useLanguage();
  const today = useKoreaToday();
  const openPlace = useOpenPlace();
  const cardWidth = useCarouselCardWidth();
  const { places, isError, reload } = usePlacesAround(origin, filter, radiusM);

  if (isError) return <SectionError title={title} onRetry={reload} />;
  if (places.length === 0) return null;
  return (
    <Section title={title}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + SPACING.sm}
        decelerationRate="fast"
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {places.map((place) => (
          <PlaceCard
            key={place.id}
            place={place}
            distanceM={getDistanceM(origin, place)}
            onPress={openPlace}
            style={{ width: cardWidth }}
          >
            {place.festivalDates && (
              <>
                <Typography variant="caption">{formatDateRange(place.festivalDates, language)}</Typography>
                <FestivalStatusBadge status={getFestivalStatus(place.festivalDates, today)} />
              </>
            )}
          </PlaceCard>
        ))}
      </ScrollView>
    </Section>
  );
}

/** Sights, and festivals that have not ended, with their distances from `origin`. */
export function NearbySections({ origin }: Readonly<{ origin: PlaceSummary }>): ReactNode {
  const { t } = useTranslation();
  const festivalFilter: PlaceFilter = {
    categories: ['festival'],
    festivals: excludeEndedFestivals(useKoreaToday()),
  };
  return (
    <>
      <NearbyCarousel
        title={t('place.nearby.places')}
        origin={origin}
        filter={SIGHT_FILTER}
        radiusM={SIGHT_RADIUS_M}
      />
      <NearbyCarousel
        title={t('place.nearby.festivals')}
        origin={origin}
        filter={festivalFilter}
        radiusM={FESTIVAL_RADIUS_M}
      />
    </>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SPACING.md },
  cards: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
