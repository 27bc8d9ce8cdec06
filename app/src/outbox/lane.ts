import { newId } from '../services/ids';
import type { NewOperation, Refusal, StoredOperation } from './operation';

/** One record's queued operations, oldest first. */
export type Lane = readonly StoredOperation[];

export const HELD_BACK: Refusal = { code: 'held_back', message: '' };

export interface AddRules {
  cancels?: (earlier: StoredOperation) => boolean;
  /** The last operation with the new one folded in, if that can be done. */
  merge?: (last: StoredOperation) => StoredOperation | undefined;
}

/** An operation that was built on a refused one must not be sent either. */
function inheritRefusal(
  earlier: Lane,
  operation: StoredOperation,
): StoredOperation {
  const { topic, needsAllEarlier } = operation;
  const cause = earlier.find(
    (other) =>
      other.refusal && (needsAllEarlier ?? (topic && other.topic === topic)),
  );
  if (operation.refusal || !cause) return operation;
  return { ...operation, refusal: needsAllEarlier ? HELD_BACK : cause.refusal };
}

export function withAdded(
  lane: Lane,
  operation: StoredOperation,
  { cancels, merge }: AddRules,
): Lane {
  const kept = operation.deletes ? [] : lane.filter((each) => !cancels?.(each));
  const added = inheritRefusal(kept, operation);
  const last = kept.at(-1);
  const merged =
    last?.route === added.route &&
    !last.attempted &&
    !last.refusal === !added.refusal &&
    merge?.(last);
  return merged ? [...kept.slice(0, -1), merged] : [...kept, added];
}

export function withChanged(
  lane: Lane,
  id: string,
  change: Partial<StoredOperation>,
): Lane {
  return lane.map((each) => (each.id === id ? { ...each, ...change } : each));
}

export function withRefused(lane: Lane, id: string, refusal: Refusal): Lane {
  return withChanged(lane, id, { refusal }).map((operation, index, all) =>
    inheritRefusal(all.slice(0, index), operation),
  );
}

export function nextToSend(lane: Lane): StoredOperation | undefined {
  const next = lane.find(({ refusal, creates }) => !refusal || creates);
  return next?.refusal ? undefined : next;
}

/** Lifts refusals. A second try is a new request, so it gets a new id. */
export function withRetried(
  lane: Lane,
  isRetried: (operation: StoredOperation) => boolean,
): Lane {
  return lane.map((each) =>
    each.refusal && isRetried(each) ? unsent(each) : each,
  );
}

export function unsent(operation: NewOperation): StoredOperation {
  return { ...operation, id: newId(), attempted: false, refusal: null };
}
