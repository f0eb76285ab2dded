import type { AnalyticsEvent } from '@/core/analytics/analytics-event';
import type { EventStore } from '@/server/events/event-store';

type InMemoryEventStore = EventStore & Readonly<{ events: readonly AnalyticsEvent[] }>;

export function createInMemoryEventStore(): InMemoryEventStore {
  const events: AnalyticsEvent[] = [];
  return {
    events,
    insertEvent: async (event) => {
      events.push(event);
    },
    close: async () => undefined,
  };
}
