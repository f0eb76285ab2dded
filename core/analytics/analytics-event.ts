import { z } from 'zod';

import type { Coordinates } from '@/core/geo/coordinates';

/** A step of 0.1° is about 11 km. */
const STEPS_PER_DEGREE = 10;

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}

/** The body of `POST /events`. Parsing rounds the location, whatever precision the sender used. */
export const analyticsEventSchema = z
  .strictObject({
    installId: z.uuid(),
    lat: z.number().min(-90).max(90).transform(roundCoordinate).optional(),
    lng: z.number().min(-180).max(180).transform(roundCoordinate).optional(),
  })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'expected both lat and lng, or neither',
  );

export type AnalyticsEvent = z.infer<typeof analyticsEventSchema>;

/** Returns the event to send, with `location` rounded to 0.1°. */
export function createAnalyticsEvent(installId: string, location: Coordinates | null): AnalyticsEvent {
  if (location === null) return { installId };
  return { installId, lat: roundCoordinate(location.lat), lng: roundCoordinate(location.lng) };
}
