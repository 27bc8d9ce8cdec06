import { emptyDictation, requireFreshEdit } from '@chartwren/core';
import { auditView } from '../audit/views';
import { OK, type Handlers } from '../http/handler';
import { markDeleted, missingRecord, wasDeleted } from '../storage/deletions';
import {
  findDictation,
  pageOfDictations,
  removeDictation,
  requireDictation,
  takeIds,
} from './dictationRows';
import { composeDictation } from './dictationText';
import { removeTake, type DictationDeps } from './takeHandlers';

export function dictationHandlers({
  changes,
  recordings,
}: DictationDeps): Handlers {
  return {
    listDictations: ({ query }, caller) =>
      pageOfDictations(caller, query.q, query.cursor),

    async getDictation({ params: { id }, query }, caller) {
      const current = () => requireDictation(caller, id).dictation;
      await changes.until(
        caller,
        id,
        query.wait * 1000,
        () => current().revision > query.after,
      );
      const dictation = current();
      auditView(caller, id);
      return dictation;
    },

    saveDictation({ params: { id }, body }, caller) {
      if (wasDeleted(caller, id)) throw missingRecord(caller, id, 'dictation');
      const chosen = emptyDictation(id, body);
      const { version, revision, createdAt } =
        findDictation(caller, id)?.dictation ?? chosen;
      requireFreshEdit(body, version);
      caller.audit('edit', id);
      return composeDictation(caller, changes, {
        dictation: { ...chosen, revision, createdAt, version: body.version },
        written: { text: body.text, heard: body.heard },
      });
    },

    deleteDictation({ params: { id } }, caller) {
      requireDictation(caller, id);
      for (const takeId of takeIds(caller, id))
        removeTake(caller, recordings, takeId);
      removeDictation(caller, id);
      markDeleted(caller, id);
      caller.audit('delete', id);
      changes.announce(caller, id);
      return OK;
    },

    recordDictationExport({ params: { id } }, caller) {
      requireDictation(caller, id);
      caller.audit('export', id);
      return OK;
    },
  };
}
