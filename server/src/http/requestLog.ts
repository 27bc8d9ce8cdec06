import type { RequestHandler } from 'express';
import { randomUUID } from 'node:crypto';
import { requestIds, type Log } from '../log';

/** Logs the route's name and never the URL, whose query may name a patient. */
export function logRequests(log: Log): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const began = performance.now();
    response.set('X-Request-Id', requestId);
    response.on('finish', () => {
      const { route } = response.locals as { route?: string };
      const { statusCode: status } = response;
      const ms = Math.round(performance.now() - began);
      log[route ? 'info' : 'debug'](
        { requestId, method: request.method, route, status, ms },
        'Request',
      );
    });
    requestIds.run(requestId, next);
  };
}
