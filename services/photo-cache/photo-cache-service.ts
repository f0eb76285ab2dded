/** The disk cache that photos on screen are read from. The system can evict a photo at any time. */
export interface PhotoCacheService {
  isPhotoCached(url: string): Promise<boolean>;
  /** Resolves to false when the download fails. A download cannot be cancelled. */
  prefetchPhoto(url: string): Promise<boolean>;
}
