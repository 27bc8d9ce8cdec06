import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Bundle, Resource } from '@medplum/fhirtypes';

const WITH_OFFSET = /^\d{4}-\d\d-\d\dT[\d:.]+[+-]\d\d:\d\d$/;

/** The bundle in a `.json` or `.json.gz` file, or all those in a folder. */
export function readBundles(path: string): Bundle[] {
  if (statSync(path).isDirectory()) {
    return readdirSync(path)
      .filter((name) => /\.json(\.gz)?$/.test(name))
      .sort()
      .flatMap((name) => readBundles(join(path, name)));
  }
  const bytes = readFileSync(path);
  const json = path.endsWith('.gz') ? gunzipSync(bytes) : bytes;
  return [JSON.parse(new TextDecoder().decode(json)) as Bundle];
}

/**
 * A bundle's resources with their own ids, references between them resolved,
 * and times in UTC, since the in-memory repository compares them as text.
 */
export function resourcesOf({ entry = [] }: Bundle): Resource[] {
  const references = new Map<string | undefined, string>();
  const resources = entry.flatMap(({ fullUrl, resource }) => {
    if (!resource) return [];
    const id = resource.id ?? crypto.randomUUID();
    references.set(fullUrl, `${resource.resourceType}/${id}`);
    return { ...resource, id };
  });
  const resolved = JSON.stringify(resources, (key, value: unknown) => {
    if (typeof value !== 'string') return value;
    if (key === 'reference') return references.get(value) ?? value;
    return WITH_OFFSET.test(value) ? new Date(value).toISOString() : value;
  });
  return JSON.parse(resolved) as Resource[];
}
