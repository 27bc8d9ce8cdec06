import './webSocketShim';
import {
  forbidden,
  getStatus,
  normalizeOperationOutcome,
  unauthorized,
  validateResource,
} from '@medplum/core';
import {
  FhirRouter,
  makeSimpleRequest,
  type FhirResponse,
  type HttpMethod,
} from '@medplum/fhir-router';
import type { Bundle, Resource } from '@medplum/fhirtypes';
import express, { type Request, type Router } from 'express';
import type { ChartRepository } from './repository';

const FHIR_JSON = 'application/fhir+json';
const PAGE = { usual: 20, largest: 1000 };

interface FhirApiOptions {
  baseUrl: string;
  repository: ChartRepository;
  /** The scopes of a live access token. */
  scopesOf: (request: Request) => Promise<string[] | undefined>;
}

/** Medplum takes any write letter as leave to write in every way. */
function isAllowed(scopes: string[], type: string, writes: boolean): boolean {
  return scopes.some((scope) => {
    const [subject, letters = ''] = scope.split('.');
    const wanted = writes ? /[cud]/ : /[rs]/;
    return subject === `user/${type}` && wanted.test(letters);
  });
}

/** Medplum's FHIR router and validator, served as its server serves them. */
export function fhirApi({
  baseUrl,
  repository,
  scopesOf,
}: FhirApiOptions): Router {
  const router = new FhirRouter();

  async function search(
    type: string,
    query: URLSearchParams,
  ): Promise<FhirResponse> {
    const asked = Number(query.get('_count') ?? PAGE.usual);
    const count = Math.min(asked, PAGE.largest);
    query.set('_count', String(count));
    const [outcome, found] = await router.handleRequest(
      makeSimpleRequest('GET', `/${type}?${query.toString()}`),
      repository,
    );
    if (!found) return [outcome];
    const { total = 0, ...page } = found as Bundle;
    const end = Number(query.get('_offset') ?? 0) + count;
    if (end >= total) return [outcome, page];
    query.set('_offset', String(end));
    const url = `${baseUrl}${type}?${query.toString()}`;
    return [outcome, { ...page, link: [{ relation: 'next', url }] }];
  }

  async function answer(request: Request): Promise<FhirResponse> {
    const { method, url, headers } = request;
    const [, type = '', id] = request.path.split('/');
    const reads = method === 'GET' || id === '_search';
    const scopes = await scopesOf(request);
    if (!scopes) return [unauthorized];
    if (!isAllowed(scopes, type, !reads)) return [forbidden];

    if (id === '_search') {
      return search(type, new URLSearchParams(request.body as string));
    }
    if (reads && !id) return search(type, new URL(url, baseUrl).searchParams);

    const posted = request.body as Resource | undefined;
    const body = posted && { ...posted, id };
    if (body) validateResource(body);
    return router.handleRequest(
      { ...makeSimpleRequest(method as HttpMethod, url, body), headers },
      repository,
    );
  }

  return express
    .Router()
    .use(express.json({ type: FHIR_JSON, limit: '1mb' }))
    .use(express.text({ type: 'application/x-www-form-urlencoded' }))
    .use(async (request, response) => {
      const [outcome, resource] = await answer(request).catch(
        (error: unknown): FhirResponse => [normalizeOperationOutcome(error)],
      );
      response
        .status(getStatus(outcome))
        .type(FHIR_JSON)
        .json(resource ?? outcome);
    });
}
