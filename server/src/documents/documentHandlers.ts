import {
  ChartwrenError,
  requireFreshEdit,
  type VisitDetail,
  type VisitDocument,
} from '@chartwren/core';
import { todosOf } from '@chartwren/scribe/documents/todos';
import { writeDocument } from '@chartwren/scribe/documents/writeDocument';
import { randomUUID } from 'node:crypto';
import type { Sessions } from '../accounts/sessions';
import { auditView } from '../audit/views';
import { OK, type Caller, type Handlers } from '../http/handler';
import type { Visits } from '../visits/visits';
import {
  listDocuments,
  saveDocument,
  setTick,
  tickedIds,
} from './documentRows';

/**
 * It follows from the words, so a tick outlives Regenerate and a changed dose
 * is to be done anew. It is keyed, so that a URL gives no hint of them.
 */
function todoId(caller: Caller, visitId: string, text: string): string {
  return caller.match(`${visitId} ${text}`).toString('hex').slice(0, 24);
}

export function documentsAndTodos(caller: Caller, { id, note }: VisitDetail) {
  const ticked = tickedIds(caller, id);
  const todos = (note ? todosOf(note) : [])
    .map((todo) => ({ ...todo, id: todoId(caller, id, todo.text) }))
    .map((todo) => ({ ...todo, done: ticked.has(todo.id) }));
  return { documents: listDocuments(caller, id), todos };
}

function keep(
  caller: Caller,
  visitId: string,
  document: VisitDocument,
): VisitDocument {
  saveDocument(caller, visitId, document);
  caller.audit('edit', visitId);
  return document;
}

export function documentHandlers({
  visits,
  sessions,
}: {
  visits: Visits;
  sessions: Sessions;
}): Handlers {
  return {
    listDocuments({ params: { id } }, caller) {
      const visit = visits.detail(caller, id);
      auditView(caller, id);
      return documentsAndTodos(caller, visit);
    },

    writeDocument({ params: { id, kind }, body }, caller) {
      const { note, localDate: date } = visits.detail(caller, id);
      if (!note)
        throw new ChartwrenError('wrong_state', 'This visit has no note yet');
      const clinician = sessions.user(caller).displayName;
      return keep(caller, id, {
        ...body,
        kind,
        text: writeDocument(kind, note, { ...body, clinician, date }),
        version: randomUUID(),
        edited: false,
        noteRevision: note.revision,
      });
    },

    editDocument({ params: { id, kind }, body }, caller) {
      visits.summary(caller, id);
      const stored = listDocuments(caller, id).find(
        (each) => each.kind === kind,
      );
      if (!stored) throw new ChartwrenError('not_found', 'No such document');
      requireFreshEdit(body, stored.version);
      const { text, version } = body;
      return keep(caller, id, { ...stored, text, version, edited: true });
    },

    tickTodo({ params, body }, caller) {
      visits.summary(caller, params.id);
      setTick(caller, params.id, params.todoId, body.done);
      return OK;
    },
  };
}
