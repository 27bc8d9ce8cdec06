import { visitSchema, type Visit, type VisitDetail } from '@chartwren/core';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { PERSISTED, queryClient } from './queryClient';
import { invalidateRoute, routeKey, setRouteData } from './routeQuery';
import {
  joinPages,
  withChanges,
  type VisitChange,
  type VisitFilter,
  type VisitPage,
} from './visitList';

type VisitPages = InfiniteData<VisitPage>;

// A reply to a write is kept for offline use even if no screen has shown it.
queryClient.setQueryDefaults(routeKey('getVisit'), PERSISTED);

export function visitKey(id: string): QueryKey {
  return routeKey('getVisit', { params: { id } });
}

function cachedLists(): [QueryKey, VisitPages | undefined][] {
  return queryClient.getQueriesData({ queryKey: routeKey('listVisits') });
}

/** Every visit that a list or a screen has loaded, by id. */
export function knownVisits(): Map<string, Visit> {
  const rows = cachedLists().flatMap(([, list]) =>
    (list?.pages ?? []).flatMap(({ visits }) => visits),
  );
  const details = queryClient
    .getQueriesData<VisitDetail>({ queryKey: routeKey('getVisit') })
    .flatMap(([, detail]) => detail ?? []);
  return new Map([...details, ...rows].map((visit) => [visit.id, visit]));
}

function changeLists(change: VisitChange): void {
  for (const [queryKey, list] of cachedLists()) {
    if (!list) continue;
    const { query } = queryKey[1] as { query: VisitFilter };
    const all = withChanges(joinPages(list.pages), query, [change]);
    // A refetch loads as many pages as there were, so their number is kept.
    const pages = list.pages.map((_, index) =>
      index === 0 ? all : { ...all, visits: [] },
    );
    queryClient.setQueryData(queryKey, { ...list, pages });
  }
  // Invalidating alone would let a first load, begun earlier, run to its end.
  void queryClient.cancelQueries({ queryKey: routeKey('listVisits') });
  invalidateRoute('listVisits');
}

/** Moves the visit's row at once, so no list waits for its next load. */
export function showInLists(visit: VisitDetail): void {
  const { id } = visit;
  const before = visitSchema.optional().parse(knownVisits().get(id));
  const after = visitSchema.parse(visit);
  if (JSON.stringify(before) !== JSON.stringify(after)) {
    changeLists({ id, before, after });
  }
}

export function storeVisit(visit: VisitDetail): void {
  showInLists(visit);
  setRouteData('getVisit', { params: { id: visit.id } }, visit);
}

export function forgetVisit(id: string): void {
  const before = knownVisits().get(id);
  if (!before) return;
  queryClient.removeQueries({ queryKey: visitKey(id) });
  changeLists({ id, before });
}
