import { ChartwrenError } from '@chartwren/core';
import type { z } from 'zod';

/** Takes up to `size + 1` rows: the extra one shows that more follow. */
export function toPage<Row>(
  rows: Row[],
  size: number,
  placeOf: (row: Row) => unknown,
): { items: Row[]; nextCursor: string | null } {
  const items = rows.slice(0, size);
  const last = items.at(-1);
  if (rows.length <= size || !last) return { items, nextCursor: null };
  const place = Buffer.from(JSON.stringify(placeOf(last)));
  return { items, nextCursor: place.toString('base64url') };
}

/** The place that a `nextCursor` stands for. */
export function readCursor<Place>(
  schema: z.ZodType<Place>,
  cursor: string | undefined,
): Place | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new ChartwrenError(
      'invalid_input',
      'Use the nextCursor of an earlier page (cursor)',
    );
  }
}
