import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the matched route pattern, never the URL, headers or socket, which hold the InstallId and address. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const { method, route } = request;
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        { method, route: route?.path, status: response.statusCode, durationMs },
        response.writableFinished ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
}
