import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/primitives/card';
import { SectionError } from '@/components/primitives/section-error';
import { Typography } from '@/components/primitives/typography';
import type { MonthDay } from '@/core/calendar/month-day';
import { listFollowingEvents } from '@/core/catalog/history-events';
import { useLanguage } from '@/core/i18n/use-language';
import { formatMonthDay } from '@/features/history/utils/format-history-date';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

import { EventRow } from './event-row';

const DAY_COUNT = 3;

type FollowingDaysProps = Readonly<{ monthDay: MonthDay; onSelect: (monthDay: MonthDay) => void }>;

/** Previews the days after `monthDay`, with one event each. */
export function FollowingDays({ monthDay, onSelect }: FollowingDaysProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const {
    data: events = [],
    isError,
    refetch,
  } = useCatalogQuery(['following-events', monthDay], (database) =>
    listFollowingEvents(database, { monthDay, language, limit: DAY_COUNT }),
  );

  if (isError) return <SectionError title={t('history.followingDays')} onRetry={() => void refetch()} />;
  if (events.length === 0) return null;

  return (
    <Card>
      <Typography role="heading" variant="label" color="secondaryText">
        {t('history.followingDays')}
      </Typography>
      {events.map((event) => (
        <EventRow
          key={event.id}
          event={event}
          dateLabel={formatMonthDay(event.monthDay, language)}
          onPress={onSelect}
        />
      ))}
    </Card>
  );
}
