import { STATUS_CODES } from 'node:http';

import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';

/** Sends `{ error }`, replacing the caching headers that a failed file transfer may have set. */
export function sendError(response: Response, status: number, message = STATUS_CODES[status]): void {
  response.removeHeader('ETag');
  response.status(status).set('Cache-Control', 'no-store').type('json').json({ error: message });
}

/** Express middleware reports a bad request as an error with a 4xx `status`. Any other error is a fault. */
export function handleErrors(logger: Logger): ErrorRequestHandler {
  return (error: Error & { status?: number }, _request, response, _next) => {
    const status = error.status ?? 500;
    if (status >= 500) logger.error({ error }, 'request failed');

    if (response.headersSent) response.destroy();
    else sendError(response, status);
  };
}
