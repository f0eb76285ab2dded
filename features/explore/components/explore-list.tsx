import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBottomInset } from '@/components/navigation/bottom-dock';
import { EmptyState, ErrorState, LoadingState } from '@/components/primitives/status-views';
import { useOpenPlace } from '@/core/navigation/use-stack-navigation';
import { SIZE, SPACING } from '@/core/theme/tokens';
import { useKoreaToday } from '@/services/clock/use-korea-today';

import { ExploreHeader } from './explore-header';
import { ExploreRow } from './explore-row';
import type { ExploreState } from '../hooks/use-explore';
import type { ExplorePlace } from '../utils/read-explore-page';

/** Anchoring would follow a row to its index in the results of a new request. */
const WITHOUT_SCROLL_ANCHORING = { disabled: true };

type ExploreListProps = Readonly<{ explore: ExploreState }>;

function ResultsStatus({ explore: { results, isSearching, resetCriteria } }: ExploreListProps): ReactNode {
  const { t } = useTranslation();

  if (results.status === 'pending') return <LoadingState />;
  if (results.status === 'error') return <ErrorState onRetry={results.retry} />;
  if (results.totalCount > 0) return null;
  return (
    <EmptyState
      icon="search"
      title={t('explore.empty.title')}
      message={isSearching ? t('explore.empty.searchHint') : t('explore.empty.filterHint')}
      action={{ label: t('explore.empty.reset'), onPress: resetCriteria }}
    />
  );
}

export function ExploreList({ explore }: ExploreListProps): ReactNode {
  const { origin, results } = explore;
  const listRef = useRef<FlashListRef<ExplorePlace>>(null);
  const today = useKoreaToday();
  const openPlace = useOpenPlace();
  const paddingBottom = useBottomInset() + SPACING.xs + (origin.isStale ? SIZE.touchTarget : 0);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results.requestKey]);

  const renderRow = useCallback<ListRenderItem<ExplorePlace>>(
    ({ item }) => <ExploreRow place={item} origin={origin.coordinates} today={today} onPress={openPlace} />,
    [origin.coordinates, today, openPlace],
  );

  return (
    <FlashList
      ref={listRef}
      testID="explore-list"
      data={results.places}
      keyExtractor={(place) => place.id}
      renderItem={renderRow}
      ListHeaderComponent={<ExploreHeader explore={explore} />}
      ListFooterComponent={<ResultsStatus explore={explore} />}
      onEndReached={results.loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={WITHOUT_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
