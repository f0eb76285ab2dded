import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceRow } from '@/components/places/place-row';
import { DateColumn } from '@/components/primitives/date-column';
import { EmptyState } from '@/components/primitives/status-views';
import { Typography } from '@/components/primitives/typography';
import { getKoreaDate } from '@/core/calendar/korea-date';
import type { PlaceSummary } from '@/core/catalog/place-summary';
import { formatDate } from '@/core/i18n/format-date';
import { useLanguage } from '@/core/i18n/use-language';
import type { Visit } from '@/core/user-data/visits';
import { useRemoveVisit } from '@/features/saved/hooks/use-remove-visit';
import type { VisitEntry } from '@/features/saved/utils/saved-visits';

import { RemovableRow } from './removable-row';
import { SavedList } from './saved-list';

type VisitRowProps = Readonly<{
  visit: Visit;
  place: PlaceSummary;
  onRemove: ReturnType<typeof useRemoveVisit>;
}>;

const VisitRow = memo(function VisitRow({ visit, place, onRemove }: VisitRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const date = getKoreaDate(visit.visitedAt);
  return (
    <RemovableRow
      entryKey={visit.id}
      label={t('saved.visits.remove')}
      onRemove={(callbacks) => onRemove(visit, callbacks)}
    >
      {(controlProps) => (
        <PlaceRow place={place} leading={<DateColumn date={date} />} {...controlProps}>
          <Typography variant="caption" color="secondaryText">
            {t(`saved.visits.source.${visit.source}`, { date: formatDate(date, language) })}
          </Typography>
        </PlaceRow>
      )}
    </RemovableRow>
  );
});

type VisitListProps = Readonly<{ entries: readonly VisitEntry[]; header: ReactNode }>;

export function VisitList({ entries, header }: VisitListProps): ReactNode {
  const { t } = useTranslation();
  const removeVisit = useRemoveVisit();
  return (
    <SavedList
      entries={entries}
      header={header}
      emptyState={
        <EmptyState
          icon="footsteps-outline"
          title={t('saved.visits.emptyTitle')}
          message={t('saved.visits.emptyMessage')}
        />
      }
      renderRow={({ visit, place }) => <VisitRow visit={visit} place={place} onRemove={removeVisit} />}
    />
  );
}
