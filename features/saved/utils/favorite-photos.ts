import { listPhotoUrls } from '@/core/catalog/photo-urls';
import type { Runtime } from '@/services/runtime/runtime';
import type { Services } from '@/services/services';

import { loadFavoriteEntries } from './saved-favorites';

export async function loadFavoritePhotoUrls(runtime: Runtime): Promise<string[]> {
  const { entries } = await loadFavoriteEntries(runtime);
  const placeIds = entries.map((entry) => entry.placeId);
  return runtime.catalog.read((database) => listPhotoUrls(database, placeIds));
}

export async function countCachedPhotos({ photoCache }: Services, urls: readonly string[]): Promise<number> {
  const cacheHits = await Promise.all(urls.map((url) => photoCache.isPhotoCached(url)));
  return cacheHits.filter(Boolean).length;
}

/**
 * Downloads the uncached `urls` while the device is on Wi-Fi. A download cannot be cancelled, so they run one at
 * a time, and only the one in flight can continue on cellular.
 */
export async function prefetchPhotos(
  { photoCache, network }: Services,
  urls: readonly string[],
  signal: AbortSignal,
): Promise<void> {
  for (const url of urls) {
    if (signal.aborted) return;
    if (await photoCache.isPhotoCached(url)) continue;
    if ((await network.getConnectionType()) !== 'wifi') return;
    await photoCache.prefetchPhoto(url);
  }
}
