import type {
  DocumentKind,
  LetterDetails,
  RouteReply,
  VisitDocument,
} from '@chartwren/core';
import { useEffect, useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { defineOperation } from '../outbox/defineOperation';
import type { Operation } from '../outbox/operation';
import { api } from '../services/api';
import { useOutboxStore } from '../store/outboxStore';
import { invalidateRoute, setRouteData, useRouteQuery } from './routeQuery';
import { mergeEdits } from './textEdits';

type Paperwork = RouteReply<'listDocuments'>;

/** Longer than the time between two autosaves. */
const SETTLED_AFTER_MS = 1_000;

/** Apart from the visit's own lane, where a refusal would hold up Finalise. */
export const paperworkLane = (visitId: string) => `doc-${visitId.slice(-60)}`;

function withDocument(
  paperwork: Paperwork,
  document: VisitDocument,
): Paperwork {
  const others = paperwork.documents.filter(
    ({ kind }) => kind !== document.kind,
  );
  return { ...paperwork, documents: [...others, document] };
}

function withTick(
  paperwork: Paperwork,
  { params, body }: Operation<'tickTodo'>['input'],
): Paperwork {
  const todos = paperwork.todos.map((todo) =>
    todo.id === params.todoId ? { ...todo, ...body } : todo,
  );
  return { ...paperwork, todos };
}

/** A refused edit is laid on too, so that its text stays in view. */
function withQueued(
  paperwork: Paperwork,
  { route, input }: Operation,
): Paperwork {
  if (route === 'tickTodo') return withTick(paperwork, input);
  if (route !== 'editDocument') return paperwork;
  const { text, version } = input.body;
  const stored = paperwork.documents.find(
    ({ kind }) => kind === input.params.kind,
  );
  return stored
    ? withDocument(paperwork, { ...stored, text, version, edited: true })
    : paperwork;
}

function store(id: string, change: (paperwork: Paperwork) => Paperwork): void {
  setRouteData(
    'listDocuments',
    { params: { id } },
    (known) => known && change(known),
  );
}

export const editDocument = defineOperation('editDocument', {
  lane: ({ params }) => paperworkLane(params.id),
  topic: ({ params }) => params.kind,
  merge: mergeEdits,
  onSent: (document, { params }) =>
    store(params.id, (known) => withDocument(known, document)),
  onRefused: () => invalidateRoute('listDocuments'),
});

export const tickTodo = defineOperation('tickTodo', {
  lane: ({ params }) => paperworkLane(params.id),
  onSent: (_reply, input) =>
    store(input.params.id, (known) => withTick(known, input)),
});

export async function writeDocument(
  id: string,
  kind: DocumentKind,
  body: Partial<LetterDetails>,
): Promise<void> {
  const document = await api.call('writeDocument', {
    params: { id, kind },
    body,
  });
  store(id, (known) => withDocument(known, document));
}

/** A visit's documents and To do, read again each time that its note settles. */
export function usePaperwork(id: string, noteRevision?: number) {
  const operations = useOutboxStore((state) => state.operations);
  const noteUnsent = operations.some(
    ({ lane, refusal }) => lane === id && !refusal,
  );
  const {
    data: stored,
    error,
    refetch,
  } = useRouteQuery('listDocuments', { params: { id } }, { persist: true });
  const [settled] = useDebounce(
    useMemo(() => ({ noteRevision, noteUnsent }), [noteRevision, noteUnsent]),
    SETTLED_AFTER_MS,
  );
  useEffect(() => {
    if (!settled.noteUnsent) void refetch({ cancelRefetch: false });
  }, [settled, refetch]);
  const data = useMemo(
    () =>
      stored &&
      operations
        .filter(({ lane }) => lane === paperworkLane(id))
        .reduce(withQueued, stored),
    [id, operations, stored],
  );
  return { data, stored, error, refetch, noteUnsent };
}
