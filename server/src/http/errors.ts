import { ChartwrenError, ERROR_STATUS } from '@chartwren/core';
import type { ErrorRequestHandler } from 'express';
import type { Log } from '../log';
import { isDiskFull } from '../storage/diskFull';

export class RateLimited extends ChartwrenError {
  constructor(
    reason: string,
    readonly retryAfterSeconds: number,
  ) {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    super('rate_limited', `${reason}. Try again in ${minutes} min.`);
  }
}

export function tooLarge(limitBytes: number): ChartwrenError {
  const limit = `${limitBytes / 2 ** 20} MB`;
  return new ChartwrenError('too_large', `The body is limited to ${limit}`);
}

/** The fields by which Express's body parsers tell their failures apart. */
interface Failure {
  type?: string;
  status?: number;
  limit?: number;
}

function expected(error: unknown): ChartwrenError | undefined {
  if (error instanceof ChartwrenError) return error;
  const { type, status = 500, limit } = Object(error) as Failure;
  if (isDiskFull(error)) {
    return new ChartwrenError(
      'disk_full',
      "The server's disk is full, so this was not stored. Tell whoever runs the server.",
    );
  }
  if (type === 'entity.too.large' && limit) return tooLarge(limit);
  if (type === 'entity.parse.failed') {
    return new ChartwrenError('bad_request', 'The body is not valid JSON');
  }
  if (status < 500 && (type ?? error instanceof URIError)) {
    return new ChartwrenError('bad_request', 'The request could not be read');
  }
  return undefined;
}

/** The last handler: it logs the unexpected, and reveals nothing of it. */
export function replyWithError(log: Log): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const failure =
      expected(error) ??
      new ChartwrenError('internal', 'Something went wrong on the server');
    // Only a write needs to learn that it came too late.
    const isRead = request.method === 'GET';
    const code =
      failure.code === 'deleted' && isRead ? 'not_found' : failure.code;

    if (ERROR_STATUS[code] >= 500) log.error({ err: error }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (failure instanceof RateLimited) {
      response.set('Retry-After', String(failure.retryAfterSeconds));
    }
    response
      .status(ERROR_STATUS[code])
      .json({ error: { code, message: failure.message } });
  };
}
