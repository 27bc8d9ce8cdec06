import type { ErrorCode } from '@chartwren/core';

/** The server's codes, and the ways in which a call can get no answer. */
export type ApiErrorCode = ErrorCode | 'offline' | 'timeout' | 'bad_reply';

export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** 0 when our server did not answer. */
    readonly status = 0,
  ) {
    super(message);
  }
}

export function hasCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
