import type { PhotoCacheService } from '@/services/photo-cache/photo-cache-service';

export type FakePhotoCache = PhotoCacheService & { cachedUrls: Set<string> };

/** Records a prefetched URL without requesting it. */
export function createFakePhotoCache(): FakePhotoCache {
  const cachedUrls = new Set<string>();
  return {
    cachedUrls,
    isPhotoCached: async (url) => cachedUrls.has(url),
    async prefetchPhoto(url) {
      cachedUrls.add(url);
      return true;
    },
  };
}
