import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/navigation/bottom-dock';
import { ErrorState, LoadingState } from '@/components/primitives/status-views';
import { SPACING } from '@/core/theme/tokens';
import { useSavedRows, type SavedRow } from '@/features/saved/hooks/use-saved-rows';
import type { SavedEntry } from '@/features/saved/utils/saved-entries';

/** With scroll anchoring, a row that Undo restores at the top would be out of view. */
const WITHOUT_SCROLL_ANCHORING = { disabled: true };

type SavedListProps<Entry extends SavedEntry> = Readonly<{
  entries: readonly Entry[];
  header: ReactNode;
  emptyState: ReactNode;
  renderRow: (row: SavedRow<Entry>) => ReactElement;
}>;

export function SavedList<Entry extends SavedEntry>({
  entries,
  header,
  emptyState,
  renderRow,
}: SavedListProps<Entry>): ReactNode {
  const { rows, isError, reload, loadMoreRows } = useSavedRows(entries);
  const contentStyle = { paddingHorizontal: SPACING.md, paddingBottom: useBottomInset() };
  const listRef = useRef<FlashListRef<SavedRow<Entry>>>(null);
  useScrollToTop(listRef);

  function renderStatus(): ReactNode {
    if (isError) return <ErrorState onRetry={reload} />;
    return entries.length === 0 ? emptyState : <LoadingState />;
  }

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={[contentStyle, styles.status]}>
        {header}
        {renderStatus()}
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="saved-list"
      data={rows}
      keyExtractor={(row) => row.key}
      renderItem={({ item }) => renderRow(item)}
      onEndReached={loadMoreRows}
      maintainVisibleContentPosition={WITHOUT_SCROLL_ANCHORING}
      ListHeaderComponent={<View>{header}</View>}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1 },
});
