import {
  byteRangeSchema,
  ROUTES,
  type RouteInput,
  type RouteName,
} from '@chartwren/core';
import { z } from 'zod';

export const routeNameSchema = z.enum(Object.keys(ROUTES) as RouteName[]);

const part = z.record(z.string(), z.unknown()).optional();

/** All that is needed to send a write, even with no screen's code loaded. */
export const storedOperationSchema = z.object({
  /** Also its idempotency key. */
  id: z.string(),
  /** The record that it changes. A lane is sent in order. */
  lane: z.string(),
  route: routeNameSchema,
  input: z.object({ params: part, query: part, body: part }),
  /** Once the server may have seen it, nothing is merged into it. */
  attempted: z.boolean(),
  refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
  creates: z.boolean().optional(),
  deletes: z.boolean().optional(),
  topic: z.string().optional(),
  needsAllEarlier: z.boolean().optional(),
  /** Audio to upload first. The bytes stay in their chunk files. */
  audio: z
    .object({ route: routeNameSchema, ranges: z.array(byteRangeSchema) })
    .optional(),
});
export type StoredOperation = z.infer<typeof storedOperationSchema>;

export type NewOperation = Omit<
  StoredOperation,
  'id' | 'attempted' | 'refusal'
>;

export type Refusal = NonNullable<StoredOperation['refusal']>;

/** A queued write as screens see it. `route` tells the type of `input`. */
export type Operation<N extends RouteName = RouteName> = {
  [Name in N]: {
    id: string;
    lane: string;
    route: Name;
    input: RouteInput<Name>;
    refusal: Refusal | null;
  };
}[N];

export type RefusedOperation = Operation & { refusal: Refusal };

export function isRefused(operation: Operation): operation is RefusedOperation {
  return operation.refusal !== null;
}

export function isUpload({ route, audio }: NewOperation): boolean {
  return audio?.route === route;
}
