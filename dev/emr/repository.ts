import './webSocketShim';
import {
  badRequest,
  evalFhirPathTyped,
  getReferenceString,
  getSearchParameter,
  gone,
  matchesSearchRequest,
  OperationOutcomeError,
  parseFhirPath,
  splitSearchOnComma,
  toTypedValue,
  type Filter,
  type SearchRequest,
  type SortRule,
  type WithId,
} from '@medplum/core';
import {
  getExtraEntries,
  MemoryRepository,
  type CreateResourceOptions,
} from '@medplum/fhir-router';
import type { Bundle, Reference, Resource } from '@medplum/fhirtypes';
import { indexDefinitions } from './definitions';

function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

function matches(resource: Resource, filter: Filter): boolean {
  const { code, value } = filter;
  // The server matches names by word prefixes, and identifiers exactly.
  if (resource.resourceType === 'Patient' && code === 'name') {
    const names = (resource.name ?? []).flatMap(({ given = [], family }) =>
      wordsOf([...given, family].join(' ')),
    );
    return splitSearchOnComma(value).some((name) =>
      wordsOf(name).every((word) => names.some((n) => n.startsWith(word))),
    );
  }
  if (resource.resourceType === 'Patient' && code === 'identifier') {
    return splitSearchOnComma(value).some((wanted) =>
      resource.identifier?.some((identifier) => identifier.value === wanted),
    );
  }
  // It has an index for this; evaluating it on every chart would be slow.
  if (code === 'patient' && value.startsWith('Patient/')) {
    const links = resource as { subject?: Reference; patient?: Reference };
    const owner = links.subject ?? links.patient;
    if (owner) return owner.reference === value;
  }
  const { resourceType } = resource;
  return matchesSearchRequest(resource, { resourceType, filters: [filter] });
}

function expressionOf(resourceType: string, code: string): string {
  const expression = getSearchParameter(resourceType, code)?.expression;
  if (expression) return expression;
  throw new OperationOutcomeError(
    badRequest(`Unknown search parameter: ${code}`),
  );
}

function sorted<T extends Resource>(all: T[], type: string, rule: SortRule) {
  const path = parseFhirPath(expressionOf(type, rule.code));
  const direction = rule.descending ? -1 : 1;
  return all
    .map((resource) => {
      const [first] = evalFhirPathTyped(path, [toTypedValue(resource)]);
      const value = first?.value as string | { start?: string } | undefined;
      const key = typeof value === 'string' ? value : (value?.start ?? '');
      return { resource, key };
    })
    .sort((a, b) => direction * a.key.localeCompare(b.key))
    .map(({ resource }) => resource);
}

/** Medplum's in-memory repository, corrected where its server differs. */
export class ChartRepository extends MemoryRepository {
  private readonly current = new Map<string, Resource | 'deleted'>();

  constructor() {
    super();
    indexDefinitions();
  }

  override async search<T extends Resource>(
    request: SearchRequest<T>,
  ): Promise<Bundle<WithId<T>>> {
    const { resourceType, filters = [], sortRules = [] } = request;
    for (const { code } of filters) expressionOf(resourceType, code);
    const found = [...this.current.values()].filter(
      (resource): resource is WithId<T> =>
        resource !== 'deleted' &&
        resource.resourceType === resourceType &&
        filters.every((filter) => matches(resource, filter)),
    );
    const page = sortRules
      .reduceRight((all, rule) => sorted(all, resourceType, rule), found)
      .slice(request.offset)
      .slice(0, request.count);
    const entry = page.map((resource) => ({ resource }));
    await getExtraEntries(this, request, page, entry);
    const total = found.length;
    return { resourceType: 'Bundle', type: 'searchset', entry, total };
  }

  override async createResource<T extends Resource>(
    resource: T,
    options?: CreateResourceOptions,
    update?: boolean,
  ): Promise<WithId<T>> {
    const created = await super.createResource(resource, options, update);
    this.current.set(getReferenceString(created), created);
    return created;
  }

  override async conditionalCreate<T extends Resource>(
    resource: T,
    search: SearchRequest<T>,
    options?: CreateResourceOptions,
  ) {
    const result = await super.conditionalCreate(resource, search, options);
    this.current.set(getReferenceString(result.resource), result.resource);
    return result;
  }

  override async readResource<T extends Resource>(type: string, id: string) {
    const wasDeleted = this.current.get(`${type}/${id}`) === 'deleted';
    if (wasDeleted) throw new OperationOutcomeError(gone);
    return super.readResource<T>(type, id);
  }

  override async deleteResource(type: string, id: string): Promise<void> {
    await super.deleteResource(type, id);
    this.current.set(`${type}/${id}`, 'deleted');
  }

  override clear(): void {
    super.clear();
    this.current.clear();
  }
}
