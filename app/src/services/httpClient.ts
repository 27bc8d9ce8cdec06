import {
  bytesBody,
  errorReplySchema,
  IDEMPOTENCY_HEADER,
  LIMITS,
  ROUTES,
  type ErrorCode,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteReply,
  type SignedIn,
} from '@chartwren/core';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { t } from 'i18next';
import type { ApiClient, CallOptions } from './apiClient';
import { ApiError, hasCode } from './apiError';
import { changeCredentials, readCredentials } from './credentials';

interface Parts {
  params?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

interface Link {
  address(): string;
  /** Told after each call whether our server answered it. */
  reached(online: boolean): void;
}

function toRequest(route: Route, parts: Parts): AxiosRequestConfig {
  const request = {
    method: route.method,
    url: route.path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(parts.params?.[name] ?? ''),
    ),
    params: parts.query,
    data: parts.body,
  };
  if (route.body !== bytesBody) return request;
  return {
    ...request,
    // Given a view, axios would send the whole buffer that lies behind it.
    data: new Uint8Array(parts.body as Uint8Array).buffer,
    headers: { 'Content-Type': 'application/octet-stream' },
  };
}

export class HttpClient implements ApiClient {
  private readonly http = axios.create({
    timeout: LIMITS.requestSeconds * 1000,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  constructor(private readonly link: Link) {}

  async call<N extends RouteName>(
    name: N,
    input: RouteInput<N>,
    options: CallOptions = {},
  ): Promise<RouteReply<N>> {
    const route: Route = ROUTES[name];
    if (route.open) return this.send(name, input, options);

    const used = ownedBy(await readCredentials(), options.userId);
    try {
      return await this.send(name, input, options, used.accessToken);
    } catch (error) {
      if (!hasCode(error, 'unauthorized')) throw error;
      const fresh = ownedBy(await this.refresh(used), used.user.id);
      return this.send(name, input, options, fresh.accessToken);
    }
  }

  /** Whoever comes second, in this tab or another, finds the work done. */
  private refresh(used: SignedIn): Promise<SignedIn | null> {
    return changeCredentials(async (stored) => {
      if (stored?.accessToken !== used.accessToken) return stored;
      try {
        const { refreshToken } = stored;
        return await this.send('refresh', { body: { refreshToken } }, {});
      } catch (error) {
        if (hasCode(error, 'unauthorized')) return null;
        throw error;
      }
    });
  }

  private async send<N extends RouteName>(
    name: N,
    input: RouteInput<N>,
    { signal, idempotencyKey }: CallOptions,
    token?: string,
  ): Promise<RouteReply<N>> {
    const route: Route = ROUTES[name];
    const request = toRequest(route, input);
    const { status, data } = await this.exchange({
      ...request,
      baseURL: this.link.address(),
      signal,
      headers: {
        ...request.headers,
        Authorization: token && `Bearer ${token}`,
        [IDEMPOTENCY_HEADER]: idempotencyKey,
      },
    });

    const reply = status < 300 ? route.reply.safeParse(data) : undefined;
    const refusal = errorReplySchema.safeParse(data).data?.error;
    // Anything else came from a proxy or a Wi-Fi sign-in page.
    this.link.reached(Boolean(reply?.success ?? refusal));
    if (reply?.success) return reply.data as RouteReply<N>;
    throw refusal
      ? new ApiError(refusal.code as ErrorCode, refusal.message, status)
      : new ApiError('bad_reply', t('device.badReply', { status }));
  }

  private async exchange(
    request: AxiosRequestConfig,
  ): Promise<AxiosResponse<unknown>> {
    try {
      return await this.http.request(request);
    } catch (error) {
      if (!axios.isAxiosError(error) || request.signal?.aborted) throw error;
      this.link.reached(false);
      throw error.code === 'ETIMEDOUT'
        ? new ApiError('timeout', t('device.timeout'))
        : new ApiError('offline', t('device.offline'));
    }
  }
}

function ownedBy(credentials: SignedIn | null, userId?: string): SignedIn {
  if (!credentials || (userId && credentials.user.id !== userId)) {
    throw new ApiError('unauthorized', t('device.signInAgain'), 401);
  }
  return credentials;
}
