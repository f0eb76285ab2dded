import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FestivalStatusBadge } from '@/components/places/festival-status-badge';
import { Badge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { Typography } from '@/components/primitives/typography';
import { getFestivalStatus } from '@/core/calendar/festival-status';
import { getWeekday } from '@/core/calendar/korea-date';
import type { PlaceDetail } from '@/core/catalog/place-detail';
import { formatDateRange } from '@/core/i18n/format-date';
import { useKoreaToday } from '@/services/clock/use-korea-today';

import { useTranslator } from '../hooks/use-translator';

/** What today's date in Korea means for a visit: the status of a festival, or a weekly closing day. */
export function ScheduleNotices({
  place: { festivalDates, visitorFacts },
}: Readonly<{ place: PlaceDetail }>): ReactNode {
  const { t, language } = useTranslator();
  const today = useKoreaToday();

  return (
    <>
      {festivalDates && (
        <Card style={styles.festival}>
          <Typography variant="strong" style={styles.dates}>
            {formatDateRange(festivalDates, language)}
          </Typography>
          <FestivalStatusBadge status={getFestivalStatus(festivalDates, today)} />
        </Card>
      )}
      {visitorFacts.closedWeekdays.includes(getWeekday(today)) && (
        <Badge icon="alert-circle" color="danger" label={t('place.closing.today')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  festival: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  dates: { flexShrink: 1 },
});
