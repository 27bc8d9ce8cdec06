import {
  ROUTES,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteReply,
} from '@chartwren/core';

type Headers = Record<string, string>;
type Fields = Record<string, unknown>;

export interface Answer<N extends RouteName> {
  status: number;
  headers: Response['headers'];
  body: RouteReply<N> & { error?: { code: string; message: string } };
}

export class ApiFailure extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(`${status} ${code}: ${message}`);
  }
}

/** Calls a server over HTTP, by the names in ROUTES. */
export class ApiClient {
  constructor(
    readonly url: string,
    public accessToken?: string,
  ) {}

  /** Resolves whatever the status. */
  async send<N extends RouteName>(
    name: N,
    input?: RouteInput<N>,
    headers: Headers = {},
  ): Promise<Answer<N>> {
    const route: Route = ROUTES[name];
    const {
      params = {},
      query = {},
      body,
    } = (input ?? {}) as {
      params?: Fields;
      query?: Fields;
      body?: unknown;
    };
    const path = route.path.replace(/:(\w+)/g, (_, key: string) =>
      encodeURIComponent(String(params[key])),
    );
    const url = new URL(this.url + path);
    for (const [key, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(key, String(value));
    }
    const isBytes = body instanceof Uint8Array;
    const response = await fetch(url, {
      method: route.method.toUpperCase(),
      headers: {
        'Content-Type': `application/${isBytes ? 'octet-stream' : 'json'}`,
        ...(this.accessToken && {
          Authorization: `Bearer ${this.accessToken}`,
        }),
        ...headers,
      },
      body: isBytes ? body : JSON.stringify(body),
    });
    const reply = (await response.json()) as Answer<N>['body'];
    return { status: response.status, headers: response.headers, body: reply };
  }

  /** Throws ApiFailure on a refusal, and holds the reply to its schema. */
  async call<N extends RouteName>(
    name: N,
    input?: RouteInput<N>,
    headers?: Headers,
  ): Promise<RouteReply<N>> {
    const { status, body } = await this.send(name, input, headers);
    if (status !== 200) {
      throw new ApiFailure(status, body.error!.code, body.error!.message);
    }
    ROUTES[name].reply.parse(body);
    return body;
  }
}
