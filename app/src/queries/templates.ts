import type { Template } from '@chartwren/core';
import { useMemo } from 'react';
import { defineOperation } from '../outbox/defineOperation';
import type { Operation } from '../outbox/operation';
import { usePending } from '../store/outboxStore';
import { invalidateRoute, setRouteData, useRouteQuery } from './routeQuery';
import { upsert } from './upsert';

/** One lane for all, since which is the default depends on their order. */
export const TEMPLATES_LANE = 'templates';

type Change = Operation<'saveTemplate' | 'deleteTemplate'>['input'];

function withChange(templates: Template[], change: Change): Template[] {
  const { id } = change.params;
  if (!('body' in change)) return templates.filter((each) => each.id !== id);
  const defaultId = change.body.isDefault
    ? id
    : templates.find(({ isDefault }) => isDefault)?.id;
  return upsert(templates, { ...change.body, id, isDefault: false }).map(
    (each) => ({ ...each, isDefault: each.id === defaultId }),
  );
}

const rules = {
  lane: () => TEMPLATES_LANE,
  onSent(_reply: unknown, change: Change) {
    setRouteData(
      'listTemplates',
      {},
      (known) => known && { templates: withChange(known.templates, change) },
    );
    invalidateRoute('listTemplates');
    invalidateRoute('getAccount');
  },
};

export const saveTemplate = defineOperation('saveTemplate', rules);
export const deleteTemplate = defineOperation('deleteTemplate', rules);

export function useTemplates() {
  const { data, error, refetch } = useRouteQuery(
    'listTemplates',
    {},
    { persist: true },
  );
  const pending = usePending('saveTemplate', 'deleteTemplate');
  const templates = useMemo(
    () =>
      data &&
      pending.map(({ input }) => input).reduce(withChange, data.templates),
    [data, pending],
  );
  return { data: templates, error, refetch };
}
