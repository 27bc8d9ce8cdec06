import type { QuickPhrase } from '@chartwren/core';
import { useMemo } from 'react';
import { defineOperation } from '../outbox/defineOperation';
import type { Operation } from '../outbox/operation';
import { usePending } from '../store/outboxStore';
import { invalidateRoute, setRouteData, useRouteQuery } from './routeQuery';
import { upsert } from './upsert';

/** Each text field asks for the phrases as it opens. */
const FRESH_MS = 60_000;

type Change = Operation<'savePhrase' | 'deletePhrase'>['input'];

function withChange(phrases: QuickPhrase[], change: Change): QuickPhrase[] {
  const { id } = change.params;
  return 'body' in change
    ? upsert(phrases, { ...change.body, id })
    : phrases.filter((phrase) => phrase.id !== id);
}

const rules = {
  lane: ({ params }: Change) => params.id,
  onSent(_reply: unknown, change: Change) {
    setRouteData(
      'listPhrases',
      {},
      (known) => known && { phrases: withChange(known.phrases, change) },
    );
    invalidateRoute('listPhrases');
  },
  onRefused: () => invalidateRoute('listPhrases'),
};

export const savePhrase = defineOperation('savePhrase', {
  ...rules,
  cancels: ['savePhrase'],
});
export const deletePhrase = defineOperation('deletePhrase', {
  ...rules,
  deletes: true,
});

export function usePhrases() {
  const { data, error, refetch } = useRouteQuery(
    'listPhrases',
    {},
    { persist: true, staleTime: FRESH_MS },
  );
  const pending = usePending('savePhrase', 'deletePhrase');
  const phrases = useMemo(() => {
    if (!data && pending.length === 0) return undefined;
    return pending
      .map(({ input }) => input)
      .reduce(withChange, data?.phrases ?? []);
  }, [data, pending]);
  return { data: phrases, error, refetch };
}
