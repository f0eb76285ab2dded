import type { CatalogPlace } from '@/pipeline/catalog-content';

import { createFestival } from './catalog-fixture';

/** `name` is also the id, and `interval` is `YYYY-MM-DD/YYYY-MM-DD`. */
export function createDatedFestival(
  name: string,
  interval: string,
  overrides: Partial<CatalogPlace> = {},
): CatalogPlace {
  const [startDate, endDate] = interval.split('/');
  return createFestival({ id: name, festivalDates: { startDate, endDate }, ...overrides });
}
