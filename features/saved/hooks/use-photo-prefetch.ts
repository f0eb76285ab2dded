import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  countCachedPhotos,
  loadFavoritePhotoUrls,
  prefetchPhotos,
} from '@/features/saved/utils/favorite-photos';
import { useIsAppActive } from '@/services/app-state/use-is-app-active';
import { useConnectionType } from '@/services/network/use-connection-type';
import { useServices } from '@/services/runtime/runtime-context';

import { useSavedQuery } from './use-saved-query';

type PhotoCounts = Readonly<{ cachedCount: number; totalCount: number }>;

const PHOTO_COUNTS_QUERY_KEY = 'photo-counts';
const NO_URLS: readonly string[] = [];

function useFavoritePhotoUrls(): readonly string[] {
  return useSavedQuery(['favorite-photo-urls'], loadFavoritePhotoUrls).data ?? NO_URLS;
}

/** Caches the photos of favourites on Wi-Fi. A failed or evicted photo is fetched again on the next resume. */
export function usePhotoPrefetch(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const urls = useFavoritePhotoUrls();
  const isOnWifi = useConnectionType() === 'wifi';
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isOnWifi || !isAppActive) return;
    const controller = new AbortController();
    void prefetchPhotos(services, urls, controller.signal).finally(() =>
      queryClient.invalidateQueries({ queryKey: [PHOTO_COUNTS_QUERY_KEY] }),
    );
    return () => controller.abort();
  }, [services, queryClient, urls, isOnWifi, isAppActive]);
}

/** Counts again when the screen gains focus, because viewing a photo also caches it. */
export function useFavoritePhotoCounts(): PhotoCounts | undefined {
  const services = useServices();
  const urls = useFavoritePhotoUrls();
  return useQuery({
    queryKey: [PHOTO_COUNTS_QUERY_KEY, urls],
    queryFn: async () => ({ cachedCount: await countCachedPhotos(services, urls), totalCount: urls.length }),
    enabled: useIsFocused(),
    staleTime: 0,
    placeholderData: keepPreviousData,
  }).data;
}
