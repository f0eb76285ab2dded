import type { CatalogHistoryEvent } from '@/pipeline/catalog-content';

import { fillLanguages } from './catalog-fixture';

/** Creates an event of 8 January 1950 at the default test place. `title` is its id and its title in every language. */
export function createHistoryEvent({
  title,
  ...overrides
}: Partial<CatalogHistoryEvent> & { title: string }): CatalogHistoryEvent {
  return {
    id: title,
    year: 1950,
    month: 1,
    day: 8,
    calendar: 'gregorian',
    placeIds: ['tour-1'],
    source: { dataset: 'wikidata', reference: 'Q1' },
    texts: fillLanguages({ title, summary: `Summary of ${title}.` }),
    ...overrides,
  };
}
