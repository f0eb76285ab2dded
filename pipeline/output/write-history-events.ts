import type { Database } from 'node-sqlite3-wasm';

import { LANGUAGES } from '@/core/i18n/languages';
import type { CatalogHistoryEvent } from '@/pipeline/catalog-content';

import { insertRows } from './insert-rows';

export function writeHistoryEvents(database: Database, events: readonly CatalogHistoryEvent[]): void {
  const eventRows = events.map((event, index) => ({
    id: event.id,
    month: event.month,
    day: event.day,
    year: event.year,
    sort_index: index,
    calendar: event.calendar,
    lunar_date: event.lunarDate && JSON.stringify(event.lunarDate),
    source_dataset: event.source.dataset,
    source_reference: event.source.reference,
  }));
  const textRows = events.flatMap((event) =>
    LANGUAGES.map((language) => ({ event_id: event.id, language, ...event.texts[language] })),
  );
  const placeRows = events.flatMap((event) =>
    event.placeIds.map((placeId) => ({ event_id: event.id, place_id: placeId })),
  );

  insertRows(database, 'history_events', eventRows);
  insertRows(database, 'history_event_texts', textRows);
  insertRows(database, 'history_event_places', placeRows);
}
