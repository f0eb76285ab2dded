import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceCard } from '@/components/places/place-card';
import { EmptyState } from '@/components/primitives/status-views';
import type { PlaceSummary } from '@/core/catalog/place-summary';
import { useStackNavigation } from '@/core/navigation/use-stack-navigation';
import { useFavoritePhotoCounts } from '@/features/saved/hooks/use-photo-prefetch';
import { useRemoveFavorite } from '@/features/saved/hooks/use-remove-favorite';
import type { SavedEntry } from '@/features/saved/utils/saved-entries';

import { RemovableRow } from './removable-row';
import { SavedList } from './saved-list';
import { StatusLine } from './status-line';

function OfflinePhotoStatus(): ReactNode {
  const { t } = useTranslation();
  const counts = useFavoritePhotoCounts();
  if (!counts || counts.totalCount === 0) return null;
  if (counts.cachedCount < counts.totalCount) {
    return <StatusLine icon="cloud-download-outline" message={t('saved.photos.incomplete', counts)} />;
  }
  return <StatusLine icon="cloud-done-outline" color="accent" message={t('saved.photos.complete', counts)} />;
}

type FavoriteCardProps = Readonly<{ place: PlaceSummary; onRemove: ReturnType<typeof useRemoveFavorite> }>;

const FavoriteCard = memo(function FavoriteCard({ place, onRemove }: FavoriteCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RemovableRow
      entryKey={place.id}
      label={t('saved.favorites.remove')}
      onRemove={(callbacks) => onRemove(place.id, callbacks)}
    >
      {(controlProps) => <PlaceCard place={place} {...controlProps} />}
    </RemovableRow>
  );
});

type FavoriteListProps = Readonly<{ entries: readonly SavedEntry[]; header: ReactNode }>;

export function FavoriteList({ entries, header }: FavoriteListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const removeFavorite = useRemoveFavorite();

  return (
    <SavedList
      entries={entries}
      header={
        <>
          {header}
          <OfflinePhotoStatus />
        </>
      }
      emptyState={
        <EmptyState
          icon="bookmark-outline"
          title={t('saved.favorites.emptyTitle')}
          message={t('saved.favorites.emptyMessage')}
          action={{
            label: t('saved.favorites.explore'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Explore' }),
          }}
        />
      }
      renderRow={({ place }) => <FavoriteCard place={place} onRemove={removeFavorite} />}
    />
  );
}
