import {
  dictationMatches,
  emptyDictation,
  isBeingHeard,
  type Dictation,
} from '@chartwren/core';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Operation } from '../outbox/operation';
import { api } from '../services/api';
import { useOutboxStore } from '../store/outboxStore';
import {
  dictationKey,
  dictationsKey,
  newer,
  storeDictation,
} from './dictationCache';
import { pagingOf } from './paging';
import { PERSISTED, queryClient } from './queryClient';
import { upsert } from './upsert';

const WAIT_SECONDS = 20;
const RETRY_MS = 2_000;

/** A refused edit is laid on too, so that its text stays in view. */
function withQueued(all: Dictation[], operation: Operation): Dictation[] {
  const known = (id: string) => all.find((each) => each.id === id);
  switch (operation.route) {
    case 'saveDictation': {
      const { params, body } = operation.input;
      const { text, version, heard } = body;
      const blank = emptyDictation(params.id, body);
      const { takes, revision } = known(params.id) ?? blank;
      return upsert(all, { ...blank, takes, revision, text, version, heard });
    }
    case 'openTake': {
      const { params, body } = operation.input;
      const dictation =
        known(body.dictationId) ?? emptyDictation(body.dictationId, body);
      const take = {
        id: params.id,
        state: 'open',
        errorMessage: null,
      } as const;
      return upsert(all, {
        ...dictation,
        takes: upsert(dictation.takes, take),
      });
    }
    case 'deleteDictation':
      return all.filter(({ id }) => id !== operation.lane);
    default:
      return all;
  }
}

function usePages(q: string) {
  return useInfiniteQuery({
    queryKey: dictationsKey(q),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.call('listDictations', { query: { q, cursor } }, { signal }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    ...(q ? undefined : PERSISTED),
  });
}

/** Until the server answers a search, the recent ones are searched here. */
export function useDictations(search: string) {
  const q = search.trim();
  const recent = usePages('');
  const found = usePages(q);
  const pages = (found.data ?? recent.data)?.pages;
  const operations = useOutboxStore((state) => state.operations);
  const dictations = useMemo(
    () =>
      operations
        .reduce(withQueued, pages?.flatMap((page) => page.dictations) ?? [])
        .filter((dictation) => dictationMatches(dictation, q))
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    [operations, pages, q],
  );
  const known = pages !== undefined || dictations.length > 0;
  return {
    ...pagingOf(found, dictations),
    data: known ? dictations : undefined,
  };
}

/** Follows one dictation. While it is being heard, each word comes at once. */
export function useDictation(opened: Dictation) {
  const { id } = opened;
  const queryKey = dictationKey(id);
  const { data } = useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      const known = queryClient.getQueryData<Dictation>(queryKey);
      const query = known?.takes.some(isBeingHeard)
        ? { after: known.revision, wait: WAIT_SECONDS }
        : {};
      return storeDictation(
        await api.call('getDictation', { params: { id }, query }, { signal }),
      );
    },
    enabled: ({ state }) => newer(state.data, opened).revision > 0,
    refetchInterval: ({ state }) => {
      if (!newer(state.data, opened).takes.some(isBeingHeard)) return false;
      return state.status === 'error' ? RETRY_MS : 50;
    },
  });
  const operations = useOutboxStore((state) => state.operations);
  return useMemo(() => {
    const stored = newer(data, opened);
    const all = operations.reduce(withQueued, [stored]);
    return { stored, shown: all.find((each) => each.id === id) ?? stored };
  }, [data, id, opened, operations]);
}
