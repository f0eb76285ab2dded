import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FestivalStatusBadge } from '@/components/places/festival-status-badge';
import { Badge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { Typography } from '@/components/primitives/typography';
import { getFestivalStatus, type FestivalDates } from '@/core/calendar/festival-status';
import { getWeekday, type IsoDate } from '@/core/calendar/korea-date';
import type { PlaceDetail } from '@/core/catalog/place-detail';
import { formatDateRange } from '@/core/i18n/format-date';
import { formatCountdown } from '@/features/festivals/utils/format-countdown';
import { useKoreaToday } from '@/services/clock/use-korea-today';

import { useTranslator } from '../hooks/use-translator';

function FestivalDatesCard({ dates, today }: Readonly<{ dates: FestivalDates; today: IsoDate }>): ReactNode {
  const { t, language } = useTranslator();
  const countdown = formatCountdown(t, dates, today);
  return (
    <Card style={styles.festival}>
      <View style={styles.dates}>
        <Typography variant="strong">{formatDateRange(dates, language)}</Typography>
        {countdown !== null && (
          <Typography variant="caption" color="secondaryText">
            {countdown}
          </Typography>
        )}
      </View>
      <FestivalStatusBadge status={getFestivalStatus(dates, today)} />
    </Card>
  );
}

/** What today's date in Korea means for a visit: the status of a festival, or a weekly closing day. */
export function ScheduleNotices({ place }: Readonly<{ place: PlaceDetail }>): ReactNode {
  const { t } = useTranslator();
  const today = useKoreaToday();
  const isClosingDay = place.visitorFacts.closedWeekdays.includes(getWeekday(today));

  return (
    <>
      {place.festivalDates && <FestivalDatesCard dates={place.festivalDates} today={today} />}
      {isClosingDay && <Badge icon="alert-circle" color="danger" label={t('place.closing.today')} />}
    </>
  );
}

const styles = StyleSheet.create({
  festival: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  dates: { flexShrink: 1 },
});
