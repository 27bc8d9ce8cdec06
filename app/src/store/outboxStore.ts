import type { RouteName } from '@chartwren/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  isRefused,
  isUpload,
  type Operation,
  type RefusedOperation,
  type StoredOperation,
} from '../outbox/operation';
import { requireWorkspace } from '../services/workspace';

interface OutboxState {
  operations: Operation[];
  /** By lane, why the server could not take it yet. It is tried again. */
  delays: Record<string, string>;
  hasUnsent: boolean;
}

export const useOutboxStore = create<OutboxState>(() => ({
  operations: [],
  delays: {},
  hasUnsent: false,
}));

/** Audio passes through every two seconds, and must not redraw the screens. */
export function showOutbox(
  stored: StoredOperation[],
  delays: OutboxState['delays'],
): void {
  const operations = stored
    .filter(
      (operation) =>
        !isUpload(operation) || (operation.refusal && operation.attempted),
    )
    .map(({ id, lane, route, input, refusal }) => {
      return { id, lane, route, input, refusal } as Operation;
    });
  const hasUnsent = stored.some(({ route }) => route !== 'updateAccount');
  useOutboxStore.setState((shown) =>
    replaceEqualDeep(shown, { operations, delays, hasUnsent }),
  );
}

/** The writes on these routes that are still on their way, in order. */
export function usePending<N extends RouteName>(
  ...routes: N[]
): Operation<N>[] {
  return useOutboxStore(
    useShallow(({ operations }) =>
      operations.filter(
        ({ route, refusal }) => !refusal && routes.includes(route as N),
      ),
    ),
  ) as Operation<N>[];
}

export function useRefused(lane?: string): RefusedOperation[] {
  return useOutboxStore(
    useShallow(({ operations }) =>
      operations
        .filter(isRefused)
        .filter((operation) => !lane || operation.lane === lane),
    ),
  );
}

export function useHasUnsent(): boolean {
  return useOutboxStore(({ hasUnsent }) => hasUnsent);
}

type Queued = Pick<Operation, 'lane' | 'id'>;

export function retryOperation({ lane, id }: Queued): Promise<void> {
  return requireWorkspace().outbox.retry(lane, id);
}

export function dropOperation({ lane, id }: Queued): Promise<void> {
  return requireWorkspace().outbox.drop(lane, [id]);
}
