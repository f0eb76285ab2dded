import type { AnalyticsEvent } from '@/core/analytics/analytics-event';

export interface EventStore {
  /** Resolves once the event is stored, and rejects while the store is unavailable. */
  insertEvent(event: AnalyticsEvent): Promise<void>;
  close(): Promise<void>;
}
