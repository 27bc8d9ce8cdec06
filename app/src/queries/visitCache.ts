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

const loadedAt = (queryKey: QueryKey) =>
  queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;

/** The latest copy of every visit that a list or a screen has loaded. */
export function knownVisits(): Map<string, Visit> {
  const visits = queryClient
    .getQueryCache()
    .findAll({
      predicate: ({ queryKey: [route] }) =>
        route === 'getVisit' || route === 'listVisits',
    })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(({ state }) => {
      const data = (state.data ?? { pages: [] }) as VisitPages | VisitDetail;
      return 'pages' in data ? data.pages.flatMap((page) => page.visits) : data;
    });
  return new Map(visits.map((visit) => [visit.id, visit]));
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
    queryClient.setQueryData(
      queryKey,
      { ...list, pages },
      { updatedAt: loadedAt(queryKey) },
    );
  }
  // A load under way would undo the change. And a visit that was not known may
  // or may not have been counted.
  const lists = { queryKey: routeKey('listVisits') };
  if (queryClient.isFetching(lists) || !change.before) {
    void queryClient.cancelQueries(lists);
    invalidateRoute('listVisits');
  }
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
