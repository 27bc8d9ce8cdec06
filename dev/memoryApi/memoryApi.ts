import {
  ChartwrenError,
  ERROR_STATUS,
  ROUTES,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteReply,
  type RouteRequest,
} from '@chartwren/core';
import type { ApiClient, CallOptions } from '../../app/src/services/apiClient';
import { ApiError, type ApiErrorCode } from '../../app/src/services/apiError';
import { Accounts } from './accountHandlers';
import type { Handler, Handlers, Records } from './records';
import { visitHandlers } from './visitHandlers';
import { writingHandlers } from './writingHandlers';

/** `lost_reply` does the work, and then fails as a dropped link does. */
type Fault = ApiErrorCode | 'lost_reply';

function failure(code: ApiErrorCode, message = `Failed: ${code}`): ApiError {
  const statuses: Partial<Record<ApiErrorCode, number>> = ERROR_STATUS;
  return new ApiError(code, message, statuses[code]);
}

/** An ApiClient that keeps its records in memory, and can be set to fail. */
export class MemoryApi implements ApiClient {
  accounts = new Accounts();
  /** The calls that arrived, oldest first. */
  calls: { name: RouteName; input: unknown }[] = [];
  offline = false;
  draftDelayMs = 200;
  private overrides: Handlers = {};
  private faults: { name: RouteName; fault: Fault; message?: string }[] = [];
  private replies = new Map<string, unknown>();

  /** The records of whoever signed in last. */
  get records(): Records {
    return this.accounts.current;
  }

  reset(): void {
    Object.assign(this, new MemoryApi());
  }

  /** Adds routes, or replaces how they are answered. */
  handle(handlers: Handlers): void {
    Object.assign(this.overrides, handlers);
  }

  failNext(name: RouteName, fault: Fault, message?: string): void {
    this.faults.push({ name, fault, message });
  }

  callsTo<N extends RouteName>(name: N): RouteInput<N>[] {
    return this.calls
      .filter((call) => call.name === name)
      .map(({ input }) => input as RouteInput<N>);
  }

  async call<N extends RouteName>(
    name: N,
    input: RouteInput<N>,
    { idempotencyKey, userId }: CallOptions = {},
  ): Promise<RouteReply<N>> {
    if (this.offline) throw failure('offline');
    if (userId && userId !== this.records.user.id)
      throw failure('unauthorized');
    const planned = this.faults.find((each) => each.name === name);
    this.faults = this.faults.filter((each) => each !== planned);
    if (planned && planned.fault !== 'lost_reply') {
      throw failure(planned.fault, planned.message);
    }

    this.calls.push({ name, input });
    const key = idempotencyKey ?? `call-${this.calls.length}`;
    const reply = this.replies.get(key) ?? (await this.answer(name, input));
    this.replies.set(key, reply);
    if (planned) throw failure('offline');
    return ROUTES[name].reply.parse(reply) as RouteReply<N>;
  }

  private async answer<N extends RouteName>(
    name: N,
    input: RouteInput<N>,
  ): Promise<RouteReply<N>> {
    const handlers: Handlers = {
      ...this.accounts.handlers(),
      ...visitHandlers(this.records, this.draftDelayMs),
      ...writingHandlers(this.records),
      ...this.overrides,
    };
    const handler: Handler<N> | undefined = handlers[name];
    if (!handler) throw failure('not_found', `Nothing answers ${name}`);

    const route: Route = ROUTES[name];
    const {
      params = {},
      query = {},
      body = {},
    } = input as Record<string, unknown>;
    try {
      return await handler({
        params: route.params?.parse(params),
        query: route.query?.parse(query),
        body: route.body?.parse(body),
      } as RouteRequest<N>);
    } catch (error) {
      throw error instanceof ChartwrenError
        ? failure(error.code, error.message)
        : error;
    }
  }
}
