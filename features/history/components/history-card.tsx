import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceFacts, PlaceRow } from '@/components/places/place-row';
import { Card } from '@/components/primitives/card';
import { Typography } from '@/components/primitives/typography';
import type { HistoryEventWithPlaces } from '@/core/catalog/history-events';
import type { PlaceSummary } from '@/core/catalog/place-summary';
import { useLanguage } from '@/core/i18n/use-language';
import { useOpenPlace } from '@/core/navigation/use-stack-navigation';
import { SPACING } from '@/core/theme/tokens';
import { useDistanceLabel } from '@/services/location/use-distance-label';

import { EventSource } from './event-source';
import { formatHistoryDate } from '../utils/format-history-date';

/** A component of its own, so that a fix does not re-render the card. */
function PlaceDistance({ place }: Readonly<{ place: PlaceSummary }>): ReactNode {
  const distance = useDistanceLabel(place);
  return distance !== null && <Typography variant="label">{distance}</Typography>;
}

export function HistoryCard({ event }: Readonly<{ event: HistoryEventWithPlaces }>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openPlace = useOpenPlace();

  return (
    <Card testID="history-card">
      <View>
        <Typography variant="title" color="history" language="en" accessibilityLanguage={language}>
          {event.year}
        </Typography>
        <Typography variant="caption" color="secondaryText">
          {formatHistoryDate(t, event, language)}
        </Typography>
      </View>
      <Typography testID="event-title" role="heading" variant="heading">
        {event.title}
      </Typography>
      <Typography>{event.summary}</Typography>
      <View style={styles.places}>
        <Typography variant="label" color="secondaryText">
          {t('history.places')}
        </Typography>
        {event.places.map((place) => (
          <PlaceRow key={place.id} place={place} onPress={openPlace}>
            <PlaceFacts place={place} />
            <PlaceDistance place={place} />
          </PlaceRow>
        ))}
      </View>
      <EventSource event={event} />
    </Card>
  );
}

const styles = StyleSheet.create({
  places: { gap: SPACING.xs, marginTop: SPACING.xxs },
});
