import { z } from 'zod';
import { idSchema } from '../fields';

/**
 * One HTTP call. The server's validation, its OpenAPI document and the app's
 * ApiClient all follow from these entries.
 */
export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  /** Needs no bearer token. */
  open?: true;
  /** Safe to repeat, so its reply is never replayed. */
  repeatable?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  reply: z.ZodType;
}

export type RouteTable = Record<string, Route>;

/** A write repeated with the same value in this header takes effect once. */
export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

/** A body with this schema travels as `application/octet-stream`. */
export const bytesBody = z.custom<Uint8Array>(
  (value) => value instanceof Uint8Array,
  'Send the bytes as application/octet-stream',
);

export const idParams = z.object({ id: idSchema });

export const okReply = z.object({ ok: z.literal(true) });
