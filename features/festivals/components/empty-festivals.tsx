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
    const otherStatus = period === 'upcoming' ? 'ongoing' : 'upcoming';
    return {
      label: t(`festivals.showStatus.${otherStatus}`),
      onPress: () => state.selectPeriod(otherStatus),
    };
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
