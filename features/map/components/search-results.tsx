import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useBottomInset } from '@/components/navigation/bottom-dock';
import { PlaceRow } from '@/components/places/place-row';
import { EmptyState, ErrorState, LoadingState } from '@/components/primitives/status-views';
import { searchPlaces } from '@/core/catalog/search-places';
import { SPACING } from '@/core/theme/tokens';
import { useKoreaToday } from '@/services/clock/use-korea-today';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

const RESULT_LIMIT = 12;

type SearchResultsProps = Readonly<{ query: string; onSelect: (placeId: string) => void }>;

export function SearchResults({ query, onSelect }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const today = useKoreaToday();
  const bottomInset = useBottomInset();
  const { data, isPending, isError, refetch } = useCatalogQuery(
    ['map-search', query, today],
    (database, language) => searchPlaces(database, { query, language, today, limit: RESULT_LIMIT }),
    { keepsPreviousData: true },
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.results, { paddingBottom: bottomInset + SPACING.md }]}
    >
      {isPending && <LoadingState />}
      {isError && <ErrorState onRetry={() => void refetch()} />}
      {data?.places.length === 0 && (
        <EmptyState icon="search" title={t('map.noResults')} message={t('map.noResultsHint')} />
      )}
      {data?.places.map((place) => (
        <PlaceRow key={place.id} place={place} onPress={onSelect} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  results: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingHorizontal: SPACING.md },
});
