import { emrIdSchema } from '@chartwren/core';
import type {
  ExtractResource,
  Resource,
  ResourceType,
} from '@medplum/fhirtypes';
import { stringify } from 'node:querystring';
import { emrError } from '../emrErrors';
import { FHIR_JSON, type FhirCall, type Transport } from './transport';

const MOST_PAGES = 10;
/** Paging by id, so that ties cannot shift between pages. */
const PAGING = { _count: '100', _sort: '_id' };

type Query = Record<string, string | string[]>;

function paged(query: Query): URLSearchParams {
  return new URLSearchParams(stringify({ ...PAGING, ...query }));
}

export interface Found<T> {
  matches: T[];
  /** What `_include` brought, by reference. */
  included: Map<string | undefined, Resource>;
  /** The EMR has more than was read. */
  cutOff: boolean;
}

export function referenceTo({ resourceType, id }: Resource): string {
  return `${resourceType}/${id}`;
}

/** Reads and creates as one clinician. It can neither update nor delete. */
export class FhirClient {
  readonly baseUrl: string;

  constructor(
    private readonly transport: Transport,
    /** Such as "Practitioner/<id>". */
    readonly practitioner: string,
  ) {
    this.baseUrl = transport.practice.baseUrl;
  }

  get mayHaveWritten(): boolean {
    return this.transport.mayHaveWritten;
  }

  async read<Type extends ResourceType>(type: Type, id: string) {
    if (!emrIdSchema.safeParse(id).success) throw emrError('emr_not_found');
    return this.#expect(type, {
      kind: 'read',
      url: this.#url(`${type}/${id}`),
    });
  }

  search<Type extends ResourceType>(
    type: Type,
    query: Query,
    pages = MOST_PAGES,
  ) {
    const url = this.#url(type);
    url.search = paged(query).toString();
    return this.#collect(type, { kind: 'read', url }, pages);
  }

  /** One page, asked for in the body so that no URL log holds the query. */
  searchDiscreetly<Type extends ResourceType>(type: Type, query: Query) {
    const url = this.#url(`${type}/_search`);
    const body = paged(query);
    return this.#collect(type, { kind: 'read', url, body }, 1);
  }

  /** Returns its reference, or that of the one that `unlessFound` finds. */
  async create(resource: Resource, unlessFound?: string): Promise<string> {
    const created = await this.#expect(resource.resourceType, {
      kind: unlessFound ? 'conditionalCreate' : 'create',
      url: this.#url(resource.resourceType),
      body: JSON.stringify(resource),
      headers: {
        'Content-Type': FHIR_JSON,
        ...(unlessFound && { 'If-None-Exist': unlessFound }),
      },
    });
    return referenceTo(created);
  }

  async #collect<Type extends ResourceType>(
    type: Type,
    first: FhirCall,
    pages: number,
  ): Promise<Found<ExtractResource<Type>>> {
    const matches: ExtractResource<Type>[] = [];
    const included = new Map<string | undefined, Resource>();
    for (let call = first, page = 1; ; page++) {
      const { entry = [], link = [] } = await this.#expect('Bundle', call);
      for (const { resource } of entry) {
        if (resource?.resourceType === type) {
          matches.push(resource as ExtractResource<Type>);
        } else if (resource) included.set(referenceTo(resource), resource);
      }
      const next = link.find(({ relation }) => relation === 'next')?.url;
      if (!next) return { matches, included, cutOff: false };
      // The token must never follow a link out of the EMR.
      const url = this.#url(next);
      if (page === pages || !url.href.startsWith(this.baseUrl)) {
        return { matches, included, cutOff: true };
      }
      call = { kind: 'read', url };
    }
  }

  async #expect<Type extends ResourceType>(type: Type, call: FhirCall) {
    const resource = await this.transport.send(call);
    if (resource.resourceType !== type) throw emrError('emr_unavailable');
    return resource as ExtractResource<Type>;
  }

  #url(path: string): URL {
    return new URL(path, this.baseUrl);
  }
}
