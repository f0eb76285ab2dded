import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useBottomInset } from '@/components/navigation/bottom-dock';
import { ErrorScreen } from '@/components/navigation/status-screen';
import { TabScreen } from '@/components/navigation/tab-screen';
import { Button } from '@/components/primitives/button';
import { IconButton } from '@/components/primitives/icon-button';
import { EmptyState, LoadingState } from '@/components/primitives/status-views';
import { listDayEvents } from '@/core/catalog/history-events';
import { SPACING } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-font-scale';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

import { DateStepper } from './date-stepper';
import { FollowingDays } from './following-days';
import { HistoryCard } from './history-card';
import { useHistoryDay, type HistoryDay } from '../hooks/use-history-day';

function DayEvents({ day: { monthDay, selectDay } }: Readonly<{ day: HistoryDay }>): ReactNode {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const {
    data: events,
    isError,
    refetch,
  } = useCatalogQuery(
    ['day-events', monthDay],
    (database, language) => listDayEvents(database, monthDay, language),
    { keepsPreviousData: true },
  );

  if (isError) return <ErrorScreen onRetry={() => void refetch()} />;
  if (!events) return <LoadingState />;
  return (
    // The key resets the scroll position when the events of another day arrive.
    <ScrollView
      key={events[0]?.id}
      contentContainerStyle={[styles.events, { paddingBottom: bottomInset + SPACING.md }]}
    >
      {events.length === 0 && (
        <EmptyState
          icon="hourglass-outline"
          color="history"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      )}
      {events.map((event) => (
        <HistoryCard key={event.id} event={event} />
      ))}
      <FollowingDays monthDay={monthDay} onSelect={selectDay} />
    </ScrollView>
  );
}

function TodayButton({ onPress }: Readonly<{ onPress: () => void }>): ReactNode {
  const { t } = useTranslation();
  const label = t('history.backToToday');

  if (useIsLargeText())
    return <IconButton icon="today-outline" label={label} fill="surface" onPress={onPress} />;
  return (
    <Button variant="secondary" isCompact label={t('history.today')} aria-label={label} onPress={onPress} />
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const day = useHistoryDay();
  const todayButton = !day.isToday && <TodayButton onPress={day.selectToday} />;

  return (
    <TabScreen title={t('common.tabs.History')} headerAction={todayButton}>
      <DateStepper day={day} />
      <DayEvents day={day} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  events: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
