import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorScreen } from '@/components/navigation/status-screen';
import { TabScreen } from '@/components/navigation/tab-screen';
import { SegmentedControl } from '@/components/primitives/segmented-control';
import { LoadingState } from '@/components/primitives/status-views';
import { SPACING } from '@/core/theme/tokens';
import { useFavoriteEntries, useVisitEntries } from '@/features/saved/hooks/use-saved-entries';

import { CollectionList } from './collection-list';
import { FavoriteList } from './favorite-list';
import { StatusLine } from './status-line';
import { VisitList } from './visit-list';

const SEGMENTS = ['favorites', 'visits', 'collections'] as const;

type Segment = (typeof SEGMENTS)[number];

function SegmentContent({ segment }: Readonly<{ segment: Segment }>): ReactNode {
  const { t } = useTranslation();
  const favoritesQuery = useFavoriteEntries();
  const visitsQuery = useVisitEntries();

  function reloadEntries(): void {
    void favoritesQuery.refetch();
    void visitsQuery.refetch();
  }

  if (favoritesQuery.isError || visitsQuery.isError) return <ErrorScreen onRetry={reloadEntries} />;
  if (favoritesQuery.isPending || visitsQuery.isPending) return <LoadingState />;
  if (segment === 'collections') return <CollectionList />;

  const hiddenCount = favoritesQuery.data.hiddenCount + visitsQuery.data.hiddenCount;
  const header = hiddenCount > 0 && (
    <StatusLine icon="eye-off-outline" message={t('saved.hidden', { count: hiddenCount })} />
  );
  if (segment === 'visits') return <VisitList entries={visitsQuery.data.entries} header={header} />;
  return <FavoriteList entries={favoritesQuery.data.entries} header={header} />;
}

export function SavedScreen(): ReactNode {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<Segment>('favorites');

  return (
    <TabScreen title={t('common.tabs.Saved')}>
      <View style={styles.segments}>
        <SegmentedControl
          segments={SEGMENTS.map((value) => ({ value, label: t(`saved.segments.${value}`) }))}
          selectedValue={segment}
          onSelect={setSegment}
        />
      </View>
      <SegmentContent segment={segment} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
