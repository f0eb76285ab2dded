import { Image } from 'expo-image';

import { createExpoPhotoCacheService } from './expo-photo-cache-service';

jest.mock('expo-image', () => ({ Image: { getCachePathAsync: jest.fn(), prefetch: jest.fn() } }));

const PHOTO_URL = 'https://photos.example/1.jpg';

const { isPhotoCached, prefetchPhoto } = createExpoPhotoCacheService();

it.each([
  ['/cache/1.jpg', true],
  [null, false],
])('maps the cache path %s to %s', async (cachePath, expected) => {
  Image.getCachePathAsync.mockResolvedValue(cachePath);

  expect(await isPhotoCached(PHOTO_URL)).toBe(expected);
});

it('prefetches to the disk cache', async () => {
  await prefetchPhoto(PHOTO_URL);

  expect(Image.prefetch).toHaveBeenCalledWith(PHOTO_URL, 'disk');
});
