import {
  ChartwrenError,
  idSchema,
  ROUTES,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteReply,
} from '@chartwren/core';
import { DeviceError } from '../services/deviceError';
import { requireWorkspace } from '../services/workspace';
import type { Operation, StoredOperation } from './operation';
import type { Outcome } from './outbox';

export interface OperationRules<N extends RouteName> {
  /** The id of the record. It names a file, so it is never patient data. */
  lane: (input: RouteInput<N>) => string;
  /** One input that does the work of two in a row, if there is one. */
  merge?: (
    earlier: RouteInput<N>,
    later: RouteInput<N>,
  ) => RouteInput<N> | undefined;
  /** Routes whose operations in this lane are withdrawn by this one. */
  cancels?: readonly RouteName[];
  /** It makes the record, so its refusal holds up the whole lane. */
  creates?: true;
  /** It withdraws the rest of its lane, and succeeds if the record is gone. */
  deletes?: true;
  /** Operations with one topic build on each other and are refused together. */
  topic?: (input: RouteInput<N>) => string | undefined;
  /** It is refused if anything before it in the lane was. */
  needsAllEarlier?: true;
  /** Where to upload the audio that its reply names as `missing`. */
  audioRoute?: RouteName;
  onSent?: (reply: RouteReply<N>, input: RouteInput<N>) => unknown;
  /** The server refused it, or no longer has the record. */
  onRefused?: (input: RouteInput<N>) => unknown;
}

/** Resolves once the write is on disk. `replaces` withdraws earlier ones. */
export type Queue<N extends RouteName> = (
  input: RouteInput<N>,
  replaces?: (earlier: Operation) => boolean,
) => Promise<void>;

type StoredInput = StoredOperation['input'];

const listeners = new Map<RouteName, (outcome: Outcome) => void>();

export function tellDefinition(outcome: Outcome): void {
  listeners.get(outcome.operation.route)?.(outcome);
}

/** Bad input is refused while the user is looking, not hours later. */
function validate(route: Route, { body }: StoredInput): void {
  const [issue] = route.body?.safeParse(body).error?.issues ?? [];
  if (issue) throw new ChartwrenError('invalid_input', issue.message);
}

/** Makes a route a write that is queued, so that it also works offline. */
export function defineOperation<N extends RouteName>(
  route: N,
  rules: OperationRules<N>,
): Queue<N> {
  listeners.set(route, (outcome) => {
    const input = outcome.operation.input as RouteInput<N>;
    if (outcome.type === 'sent') {
      rules.onSent?.(outcome.reply as RouteReply<N>, input);
    } else {
      rules.onRefused?.(input);
    }
  });

  return async (input, replaces) => {
    const { creates, deletes, needsAllEarlier, audioRoute } = rules;
    const operation = {
      lane: idSchema.parse(rules.lane(input)),
      route,
      input: input as StoredInput,
      creates,
      deletes,
      needsAllEarlier,
      topic: rules.topic?.(input),
      audio: audioRoute && { route: audioRoute, ranges: [] },
    };
    validate(ROUTES[route], operation.input);
    await requireWorkspace()
      .outbox.add(operation, {
        cancels: (earlier) =>
          Boolean(rules.cancels?.includes(earlier.route)) ||
          Boolean(replaces?.(earlier as Operation)),
        merge(last) {
          const merged = rules.merge?.(last.input as RouteInput<N>, input);
          return merged && { ...last, input: merged };
        },
      })
      .catch((error: unknown) => {
        throw new DeviceError('storageFull', error);
      });
  };
}
