import type { RouteInput, RouteName, RouteReply } from '@chartwren/core';

export interface CallOptions {
  signal?: AbortSignal;
  /** A write repeated with the same key takes effect once. */
  idempotencyKey?: string;
  /** Refuses to call with any other account's token. */
  userId?: string;
}

/** Everything that the app asks of the server. Failures are `ApiError`s. */
export interface ApiClient {
  call<N extends RouteName>(
    name: N,
    input: RouteInput<N>,
    options?: CallOptions,
  ): Promise<RouteReply<N>>;
}
