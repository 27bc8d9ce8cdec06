import type {
  AuditAction,
  RouteName,
  RouteReply,
  RouteRequest,
  ROUTES,
} from '@chartwren/core';
import type { Owner } from '../storage/owner';

/** The signed-in clinician behind a request, with their own data layer. */
export interface Caller extends Owner {
  deviceId: string;
  audit(action: AuditAction, recordId?: string): void;
}

/** Whoever calls a route that needs no token. */
export interface Stranger {
  address: string;
}

/**
 * Serves one entry of ROUTES. For a write, all that it does before its first
 * `await` is one transaction.
 */
export type Handler<N extends RouteName> = (
  request: RouteRequest<N>,
  caller: (typeof ROUTES)[N] extends { open: true } ? Stranger : Caller,
) => RouteReply<N> | Promise<RouteReply<N>>;

export type Handlers = { [N in RouteName]?: Handler<N> };

export const OK = { ok: true } as const;
