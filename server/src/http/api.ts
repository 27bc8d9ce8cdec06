import {
  IDEMPOTENCY_HEADER,
  idParams,
  ROUTES,
  visitDetailSchema,
  type Route,
  type RouteName,
  type VisitDetail,
} from '@chartwren/core';
import { Router, type Request, type Response } from 'express';
import type { Caller, Handlers, Stranger } from './handler';
import { Idempotency } from './idempotency';
import { readBody, validInput, type Input } from './input';

export interface Api {
  handlers: Handlers;
  /** Throws unless the token is good. */
  authenticate(accessToken: string): Caller;
  /** Answers a repeated write to a visit, which is too large to store. */
  currentVisit(caller: Caller, id: string): VisitDetail;
}

type AnyHandler = (input: Input, caller: Caller | Stranger) => unknown;

/** Serves each entry of ROUTES that has a handler. */
export function apiRouter(api: Api): Router {
  const idempotency = new Idempotency();

  async function answer(
    route: Route,
    handler: AnyHandler,
    request: Request,
    response: Response,
  ): Promise<unknown> {
    // A stranger is turned away before the body is read.
    const caller = route.open ? undefined : api.authenticate(tokenOf(request));
    await readBody(route, request, response);
    const input = validInput(route, request);
    if (!caller) return handler(input, { address: request.ip ?? '' });
    if (route.method === 'get') return handler(input, caller);

    const key = route.repeatable ? undefined : request.get(IDEMPOTENCY_HEADER);
    const recordId = idIn(input.params) ?? idIn(input.body);
    return idempotency.once(caller, {
      key: key && `${route.method} ${request.path} ${key}`,
      recordId,
      perform: () => handler(input, caller),
      answerAgain:
        recordId && route.reply === visitDetailSchema
          ? () => api.currentVisit(caller, recordId)
          : undefined,
    });
  }

  const router = Router();
  for (const [name, route] of literalPathsFirst()) {
    const handler = api.handlers[name] as AnyHandler | undefined;
    if (!handler) continue;
    router[route.method](route.path, async (request, response) => {
      response.locals.route = name;
      response.set('Cache-Control', 'no-store');
      response.json(await answer(route, handler, request, response));
    });
  }
  return router;
}

/** So that "/dictations/:id" never takes "/dictations/transcribe". */
function literalPathsFirst(): [RouteName, Route][] {
  const parameters = ({ path }: Route): number => path.split(':').length;
  return (Object.entries(ROUTES) as [RouteName, Route][]).sort(
    ([, a], [, b]) => parameters(a) - parameters(b),
  );
}

export function tokenOf(request: Request): string {
  const header = request.get('Authorization') ?? '';
  return /^Bearer +(\S+)$/i.exec(header)?.[1] ?? '';
}

const idIn = (part: unknown): string | undefined =>
  idParams.safeParse(part).data?.id;
