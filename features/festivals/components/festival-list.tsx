import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/navigation/bottom-dock';
import { ErrorState, LoadingState } from '@/components/primitives/status-views';
import { Typography } from '@/components/primitives/typography';
import type { FestivalFilter, FestivalGroup } from '@/core/catalog/festivals';
import { SPACING } from '@/core/theme/tokens';

import { FestivalRow } from './festival-row';
import { useFestivalList } from '../hooks/use-festival-list';
import type { FestivalListItem } from '../utils/list-items';

/** Anchoring would scroll to a row that a new filter has moved. */
const WITHOUT_SCROLL_ANCHORING = { disabled: true };

function GroupHeading({ group }: Readonly<{ group: FestivalGroup }>): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Typography role="heading" variant="heading">
        {t(`festivals.group.${group}`)}
      </Typography>
      {group === 'usual' && (
        <Typography variant="caption" color="secondaryText">
          {t('festivals.usualNotice')}
        </Typography>
      )}
    </View>
  );
}

type FestivalListProps = Readonly<{ filter: FestivalFilter; header: ReactElement; emptyState: ReactElement }>;

export function FestivalList({ filter, header, emptyState }: FestivalListProps): ReactNode {
  const { items, status, loadNextPage, retryLoad } = useFestivalList(filter);
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<FestivalListItem>>(null);
  useScrollToTop(listRef);

  const placeholders = { pending: <LoadingState />, error: null, success: emptyState };

  return (
    <FlashList
      ref={listRef}
      testID="festival-list"
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          <GroupHeading group={item.id} />
        ) : (
          <FestivalRow festival={item.festival} today={filter.today} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={placeholders[status]}
      ListFooterComponent={status === 'error' ? <ErrorState onRetry={retryLoad} /> : null}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={WITHOUT_SCROLL_ANCHORING}
      contentContainerStyle={{ paddingBottom: bottomInset + SPACING.xs }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xxs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
