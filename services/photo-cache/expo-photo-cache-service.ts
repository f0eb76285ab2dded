import { Image } from 'expo-image';

import type { PhotoCacheService } from './photo-cache-service';

export function createExpoPhotoCacheService(): PhotoCacheService {
  return {
    isPhotoCached: async (url) => (await Image.getCachePathAsync(url)) !== null,
    prefetchPhoto: (url) => Image.prefetch(url, 'disk'),
  };
}
