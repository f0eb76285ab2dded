import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabeledAction } from '@/components/primitives/button';
import { EmptyState } from '@/components/primitives/status-views';

import type { FestivalFilterState } from '../hooks/use-festival-filter';

export function EmptyFestivals({ state }: Readonly<{ state: FestivalFilterState }>): ReactNode {
  const { t } = useTranslation();
  const { period, region } = state.filter;
  const periodKey = typeof period === 'string' ? period : 'dates';

  function getSuggestedAction(): LabeledAction {
    if (region) return { label: t('festivals.showAllRegions'), onPress: () => state.selectRegion(null) };
    // The weekend also lists past editions, so it has results when no new dates are published.
    if (period === 'upcoming')
      return { label: t('festivals.weekend'), onPress: () => state.selectPeriod('weekend') };
    return { label: t('festivals.showUpcoming'), onPress: () => state.selectPeriod('upcoming') };
  }

  return (
    <EmptyState
      icon="sparkles-outline"
      color="festival"
      title={t(`festivals.empty.${periodKey}`)}
      message={t('festivals.emptyMessage')}
      action={getSuggestedAction()}
    />
  );
}
