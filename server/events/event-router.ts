import { json, Router } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { Logger } from 'pino';
import { z } from 'zod';

import { analyticsEventSchema } from '@/core/analytics/analytics-event';
import { MINUTE_MS } from '@/core/calendar/korea-date';
import { sendError } from '@/server/http/error-responses';

import type { EventStore } from './event-store';

const MAX_BODY_BYTES = 1_000;

export function createEventRouter(
  eventStore: EventStore,
  maxEventsPerMinute: number,
  logger: Logger,
): Router {
  const limitRate = rateLimit({
    windowMs: MINUTE_MS,
    limit: maxEventsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, response) => sendError(response, 429),
    // This check prints a malformed client address to the console.
    validate: { ip: false },
  });
  const parseBody = json({ limit: MAX_BODY_BYTES, inflate: false });

  return Router().post('/events', limitRate, parseBody, async (request, response) => {
    if (!request.is('json')) return sendError(response, 415, 'expected a body of type application/json');

    const event = analyticsEventSchema.safeParse(request.body);
    if (!event.success) return sendError(response, 400, z.prettifyError(event.error));

    try {
      await eventStore.insertEvent(event.data);
      response.status(204).end();
    } catch (error) {
      logger.error({ error }, 'event store unavailable');
      sendError(response, 503);
    }
  });
}
