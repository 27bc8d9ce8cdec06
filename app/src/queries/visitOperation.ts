import {
  ChartwrenError,
  ROUTES,
  visitDetailSchema,
  type RouteInput,
  type RouteName,
  type VisitDetail,
} from '@chartwren/core';
import {
  defineOperation,
  type OperationRules,
  type Queue,
} from '../outbox/defineOperation';
import type { Operation } from '../outbox/operation';
import { newVisit } from './newVisit';
import { invalidateRoute } from './routeQuery';
import { storeVisit } from './visitCache';

interface VisitRules<N extends RouteName> extends Omit<
  OperationRules<N>,
  'lane'
> {
  /** The visit as it will be once the server has taken the write. */
  replay?: (visit: VisitDetail, input: RouteInput<N>) => VisitDetail;
  /** It acts on the note as it stands, so a later edit withdraws it. */
  cancelledByEdit?: true;
}

type Replay = (visit: VisitDetail, input: never) => VisitDetail;

const replays = new Map<RouteName, Replay>();

/** Grows as operations are defined. Edits name it as what they cancel. */
export const CANCELLED_BY_EDIT: RouteName[] = [];

/** The client has checked the reply, and hours of transcript are slow to check. */
function visitIn(route: RouteName, reply: unknown): VisitDetail | undefined {
  return ROUTES[route].reply === visitDetailSchema
    ? (reply as VisitDetail)
    : visitDetailSchema.safeParse(reply).data;
}

/** A queued write to a visit, which every screen shows as if it were done. */
export function defineVisitOperation<N extends RouteName>(
  route: N,
  { replay, cancelledByEdit, ...rules }: VisitRules<N>,
): Queue<N> {
  if (replay) replays.set(route, replay);
  if (cancelledByEdit) CANCELLED_BY_EDIT.push(route);
  const lane = (input: unknown) => (input as RouteInput<'getVisit'>).params.id;

  return defineOperation(route, {
    ...(cancelledByEdit && { needsAllEarlier: true, cancels: [route] }),
    ...rules,
    lane,
    onSent(reply, input) {
      const visit = visitIn(route, reply);
      if (visit) storeVisit(visit);
      rules.onSent?.(reply, input);
    },
    onRefused(input) {
      invalidateRoute('getVisit', { params: { id: lane(input) } });
      invalidateRoute('listVisits');
      rules.onRefused?.(input);
    },
  });
}

function replayOne(
  visit: VisitDetail | undefined,
  { route, input }: Operation,
): VisitDetail | undefined {
  if (route === 'deleteVisit') return undefined;
  if (route === 'createVisit') return visit ?? newVisit(input.body);
  try {
    return visit && (replays.get(route)?.(visit, input as never) ?? visit);
  } catch (error) {
    // The server already has this change, or is about to refuse it.
    if (error instanceof ChartwrenError) return visit;
    throw error;
  }
}

/** Lays a lane's writes over the server's visit. */
export function replayed(
  visit: VisitDetail | undefined,
  lane: Operation[],
): VisitDetail | undefined {
  // A visit that the server would not take still exists on this device.
  return lane
    .filter(({ refusal, route }) => !refusal || route === 'createVisit')
    .reduce(replayOne, visit);
}
