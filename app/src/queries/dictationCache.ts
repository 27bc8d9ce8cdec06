import type { Dictation, RouteReply } from '@chartwren/core';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from './queryClient';
import { invalidateRoute, routeKey } from './routeQuery';

type Pages = InfiniteData<RouteReply<'listDictations'>>;

export const dictationsKey = (q: string) =>
  routeKey('listDictations', { query: { q } });

export const dictationKey = (id: string) =>
  routeKey('getDictation', { params: { id }, query: {} });

/** Replies can overtake each other. */
export function newer(
  known: Dictation | undefined,
  next: Dictation,
): Dictation {
  return known && known.revision > next.revision ? known : next;
}

function changeLists(change: (dictations: Dictation[]) => Dictation[]): void {
  queryClient.setQueriesData<Pages>(
    { queryKey: routeKey('listDictations') },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          dictations: change(page.dictations),
        })),
      },
  );
}

function recentDictations(): Dictation[] {
  const data = queryClient.getQueryData<Pages>(dictationsKey(''));
  return data?.pages.flatMap((page) => page.dictations) ?? [];
}

function addToRecent(dictation: Dictation): void {
  if (recentDictations().some(({ id }) => id === dictation.id)) return;
  const data = queryClient.getQueryData<Pages>(dictationsKey(''));
  const [first, ...rest] = data?.pages ?? [];
  if (data && first) {
    queryClient.setQueryData<Pages>(dictationsKey(''), {
      ...data,
      pages: [
        { ...first, dictations: [dictation, ...first.dictations] },
        ...rest,
      ],
    });
  }
  invalidateRoute('listDictations');
}

/** Returns the newest that is known of it. */
export function storeDictation(reply: Dictation): Dictation {
  const key = dictationKey(reply.id);
  const dictation = newer(queryClient.getQueryData(key), reply);
  queryClient.setQueryData(key, dictation);
  changeLists((all) =>
    all.map((each) => (each.id === reply.id ? newer(each, dictation) : each)),
  );
  addToRecent(dictation);
  return dictation;
}

/** The newest copy here of the dictation that a take belongs to. */
export function dictationOfTake(takeId: string): Dictation | undefined {
  const opened = queryClient
    .getQueriesData<Dictation>({ queryKey: routeKey('getDictation') })
    .flatMap(([, dictation]) => dictation ?? []);
  return [...opened, ...recentDictations()]
    .filter(({ takes }) => takes.some(({ id }) => id === takeId))
    .reduce<Dictation | undefined>(newer, undefined);
}

export function forgetDictation(id: string): void {
  queryClient.removeQueries({ queryKey: dictationKey(id) });
  changeLists((all) => all.filter((each) => each.id !== id));
}
