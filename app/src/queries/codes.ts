import { applyDecision, type CodeSystem, type Decision } from '@chartwren/core';
import { useDebounce } from 'use-debounce';
import { useRouteQuery } from './routeQuery';
import { defineVisitOperation } from './visitOperation';

const SEARCH_AFTER_MS = 150;

const queueDecision = defineVisitOperation('decideSuggestion', {
  replay: (visit, { body }) =>
    applyDecision(
      visit,
      body.type === 'addCode' ? { label: '', ...body } : body,
    ),
});

export async function decide(id: string, decision: Decision): Promise<void> {
  await queueDecision({ params: { id }, body: decision });
}

export function useCodeTables(date: string) {
  const input = { query: { date } };
  const { data } = useRouteQuery('listCodeTables', input, { persist: true });
  return data?.tables ?? [];
}

export function useCodeSearch(text: string, system: CodeSystem, date: string) {
  const [q] = useDebounce(text.trim(), SEARCH_AFTER_MS);
  return useRouteQuery(
    'searchCodes',
    { query: { q, system, date } },
    { enabled: q !== '', placeholderData: (earlier) => earlier },
  );
}
