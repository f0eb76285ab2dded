import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Section } from '@/components/primitives/section';
import { Touchable } from '@/components/primitives/touchable';
import { Typography } from '@/components/primitives/typography';
import { listPlaceEvents, type HistoryEvent } from '@/core/catalog/history-events';
import { useLanguage } from '@/core/i18n/use-language';
import { useStackNavigation } from '@/core/navigation/use-stack-navigation';
import { SIZE, SPACING } from '@/core/theme/tokens';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

import { formatHistoryDate } from '../utils/format-history-date';

const COLLAPSED_EVENT_COUNT = 4;

function RelatedEventRow({ event }: Readonly<{ event: HistoryEvent }>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  return (
    <Touchable
      onPress={() => navigation.popTo('Tabs', { screen: 'History', params: { monthDay: event.monthDay } })}
      style={styles.row}
    >
      <Typography variant="strong" color="history" style={styles.year}>
        {event.year}
      </Typography>
      <View style={styles.text}>
        <Typography testID="event-title" variant="strong">
          {event.title}
        </Typography>
        <Typography variant="caption" color="secondaryText">
          {formatHistoryDate(t, event, language)}
        </Typography>
      </View>
      <Icon name="chevron-forward" color="secondaryText" />
    </Touchable>
  );
}

/** The history section of Place detail. It renders nothing for a place without events. */
export function RelatedEvents({ placeId }: Readonly<{ placeId: string }>): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: events = [] } = useCatalogQuery(['place-events', placeId], (database, language) =>
    listPlaceEvents(database, placeId, language),
  );
  if (events.length === 0) return null;

  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);
  return (
    <Section title={t('history.related.title')}>
      <Card>
        {visibleEvents.map((event) => (
          <RelatedEventRow key={event.id} event={event} />
        ))}
        {visibleEvents.length < events.length && (
          <Button
            variant="text"
            isCompact
            label={t('history.related.showAll', { eventCount: events.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  year: { minWidth: SIZE.touchTarget, alignSelf: 'flex-start' },
  text: { flex: 1 },
});
