import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconRow } from '@/components/primitives/icon-row';
import { getKoreaDate } from '@/core/calendar/korea-date';
import { formatDate } from '@/core/i18n/format-date';
import { usePlaceVisits } from '@/features/saved/hooks/use-place-visits';
import { useRemoveVisit } from '@/features/saved/hooks/use-remove-visit';

import { ActionTile } from './action-tile';
import { useTranslator } from '../hooks/use-translator';

/** Saved lists every visit. */
const MAX_DATE_COUNT = 3;

/** The tile that records or deletes today's visit, and the dates of the latest visits. */
export function VisitAction({ placeId }: Readonly<{ placeId: string }>): ReactNode {
  const { t, language } = useTranslator();
  const { visits, isVisitedToday, markVisited } = usePlaceVisits(placeId);
  const removeVisit = useRemoveVisit();
  const [latestVisit] = visits;
  const dates = visits
    .slice(0, MAX_DATE_COUNT)
    .map(({ visitedAt }) => formatDate(getKoreaDate(visitedAt), language));

  return (
    <>
      {isVisitedToday && latestVisit ? (
        <ActionTile
          icon="checkmark-circle"
          label={t('place.visit.today')}
          accessibilityHint={t('place.visit.removeHint')}
          onPress={() => removeVisit(latestVisit)}
        />
      ) : (
        <ActionTile
          icon="checkmark-circle-outline"
          label={t('place.visit.mark')}
          hasHaptics
          onPress={markVisited}
        />
      )}
      {latestVisit && (
        <View style={styles.status}>
          <IconRow
            icon="footsteps"
            title={t('place.visit.count', { count: visits.length })}
            subtitle={dates.join(' · ')}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { width: '100%' },
});
