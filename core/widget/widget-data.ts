import { z } from 'zod';

import { getKoreaDate } from '@/core/calendar/korea-date';
import { getMonthDay } from '@/core/calendar/month-day';

/** targets/widget/WidgetData.swift reads the same key and fields. */
export const WIDGET_DATA_KEY = 'widget-data';

const widgetEventSchema = z.object({
  dateLabel: z.string(),
  year: z.int(),
  title: z.string(),
  summary: z.string(),
});

const widgetDataSchema = z.object({
  heading: z.string(),
  /** Shown on a day without an event. */
  emptyMessage: z.string(),
  /** Keyed by `MM-DD`. */
  events: z.record(z.string(), widgetEventSchema),
});

export type WidgetEvent = z.infer<typeof widgetEventSchema>;

export type WidgetData = z.infer<typeof widgetDataSchema>;

/** Returns null when `storedJson` is missing, damaged or in another format. */
export function parseWidgetData(storedJson: string | null): WidgetData | null {
  try {
    return widgetDataSchema.parse(JSON.parse(storedJson ?? ''));
  } catch {
    return null;
  }
}

/** Returns the event of the day that it is in Korea at `timestamp`. */
export function selectWidgetEvent(data: WidgetData, timestamp: number): WidgetEvent | undefined {
  return data.events[getMonthDay(getKoreaDate(timestamp))];
}
