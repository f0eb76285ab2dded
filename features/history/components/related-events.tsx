import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { Section } from '@/components/primitives/section';
import { SectionError } from '@/components/primitives/section-error';
import { listPlaceEvents } from '@/core/catalog/history-events';
import { useLanguage } from '@/core/i18n/use-language';
import { useStackNavigation } from '@/core/navigation/use-stack-navigation';
import { formatHistoryDate } from '@/features/history/utils/format-history-date';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

import { EventRow } from './event-row';

const COLLAPSED_EVENT_COUNT = 4;

/** The history section of Place detail. It renders nothing for a place without events. */
export function RelatedEvents({ placeId }: Readonly<{ placeId: string }>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const {
    data: events = [],
    isError,
    refetch,
  } = useCatalogQuery(['place-events', placeId], (database) => listPlaceEvents(database, placeId, language));
  if (isError) return <SectionError title={t('history.related.title')} onRetry={() => void refetch()} />;
  if (events.length === 0) return null;

  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);
  return (
    <Section title={t('history.related.title')}>
      <Card>
        {visibleEvents.map((event) => (
          <EventRow
            key={event.id}
            event={event}
            dateLabel={formatHistoryDate(t, event, language)}
            onPress={(monthDay) => navigation.popTo('Tabs', { screen: 'History', params: { monthDay } })}
          />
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
