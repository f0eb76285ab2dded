import { createFakeNetwork } from '@/dev/fakes/fake-network';
import { createFakePhotoCache } from '@/dev/fakes/fake-photo-cache';

import { prefetchPhotos } from './favorite-photos';

const URLS = ['https://photos.example/1.jpg', 'https://photos.example/2.jpg'];

let services;
let controller;
let prefetchPhoto;

beforeEach(() => {
  services = { network: createFakeNetwork('wifi'), photoCache: createFakePhotoCache() };
  controller = new AbortController();
  prefetchPhoto = jest.spyOn(services.photoCache, 'prefetchPhoto');
});

async function listRequestedUrls() {
  await prefetchPhotos(services, URLS, controller.signal);
  return prefetchPhoto.mock.calls.flat();
}

it('skips a cached photo', async () => {
  services.photoCache.cachedUrls.add(URLS[0]);

  expect(await listRequestedUrls()).toEqual([URLS[1]]);
});

it('continues after a failed download', async () => {
  prefetchPhoto.mockResolvedValueOnce(false);

  expect(await listRequestedUrls()).toEqual(URLS);
});

it('stops when Wi-Fi drops to cellular', async () => {
  prefetchPhoto.mockImplementationOnce(async () => services.network.setConnectionType('metered'));

  expect(await listRequestedUrls()).toEqual([URLS[0]]);
});

it('stops when the signal aborts', async () => {
  prefetchPhoto.mockImplementationOnce(async () => controller.abort());

  expect(await listRequestedUrls()).toEqual([URLS[0]]);
});
