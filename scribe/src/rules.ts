import { readFileSync } from 'node:fs';
import { load } from 'js-yaml';
import { z } from 'zod';
import { dataFile } from './dataFile';
import { lazy } from './tables';

/** A regular expression that matches whole words, in any case. */
export const wordsSchema = z
  .string()
  .transform((source) => new RegExp(`\\b(?:${source})\\b`, 'i'));

/** A YAML data file, read and checked on first use. */
export function ruleFile<T extends object>(
  path: string,
  schema: z.ZodType<T>,
): () => T {
  return lazy(() => schema.parse(load(readFileSync(dataFile(path), 'utf8'))));
}
