import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusScreen } from '@/components/navigation/status-screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/primitives/status-views';
import { findPlaceDetail, type PlaceDetail } from '@/core/catalog/place-detail';
import { useStackNavigation } from '@/core/navigation/use-stack-navigation';
import { useCatalogQuery } from '@/services/runtime/use-catalog-query';

import { FloatingToolbar } from './floating-toolbar';

function NotAvailableState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="map-outline"
      title={t('place.notAvailable.title')}
      message={t('place.notAvailable.message')}
      action={{
        label: t('place.notAvailable.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
      }}
    />
  );
}

type PlaceLoaderProps = Readonly<{ placeId: string; children: (place: PlaceDetail) => ReactNode }>;

/** Renders `children` with the place, or else its loading, error or not-available state. */
export function PlaceLoader({ placeId, children }: PlaceLoaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const query = useCatalogQuery(
    ['place-detail', placeId],
    (database, language) => findPlaceDetail(database, placeId, language),
    { keepsPreviousData: true },
  );

  if (query.data) return children(query.data);
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <FloatingToolbar />
      <StatusScreen>
        {query.isPending && <LoadingState />}
        {query.isError && <ErrorState onRetry={() => void query.refetch()} />}
        {query.isSuccess && <NotAvailableState />}
      </StatusScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
