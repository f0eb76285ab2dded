import { screen } from '@testing-library/react-native';

import { buildPlaceAppUrl } from '@/core/links/place-links';
import type { CatalogPlace } from '@/pipeline/catalog-content';

import { createPlace } from './catalog-fixture';
import { launchApp } from './render-app';
import { createTestServices, type TestDeviceOptions } from './test-runtime';

/** Starts the app on the detail screen of a place, `tour-1` by default, which joins `options.catalog`. */
export async function renderPlaceDetail(
  overrides: Partial<CatalogPlace> = {},
  options: TestDeviceOptions = {},
): Promise<ReturnType<typeof launchApp>> {
  const place = createPlace({ id: 'tour-1', name: 'North Palace', ...overrides });
  const catalog = { ...options.catalog, places: [place, ...(options.catalog?.places ?? [])] };
  const app = launchApp(createTestServices({ ...options, catalog, launchUrl: buildPlaceAppUrl(place.id) }));
  await screen.findByTestId('place-detail');
  return app;
}
