import { auditView } from '../audit/views';
import { OK, type Handlers } from '../http/handler';
import { countUtterances } from '../recordings/utterances';
import { deletedIds, markDeleted, wasDeleted } from '../storage/deletions';
import type { VisitDependencies } from './dependencies';
import { findDrafting } from './draftingRows';
import { listVisits } from './visitList';
import { requireVisit } from './visitRows';

export function visitHandlers(dependencies: VisitDependencies): Handlers {
  const { visits, recordings, changes } = dependencies;
  return {
    listVisits: ({ query }, caller) => {
      visits.search.prepare(caller);
      return listVisits(caller, visits.search, query);
    },

    getVisit: async ({ params: { id }, query }, caller) => {
      const isSettled = (): boolean =>
        requireVisit(caller, id).status !== 'processing' &&
        !findDrafting(caller, id)?.regenerateTemplateId;
      await changes.until(caller, id, query.wait * 1000, isSettled);
      const visit = visits.detail(caller, id);
      auditView(caller, id);
      return visit;
    },

    getLiveTranscript: async ({ params: { id }, query }, caller) => {
      const { from, wait } = query;
      const hasNews = (): boolean =>
        !['recording', 'processing'].includes(
          requireVisit(caller, id).status,
        ) || countUtterances(caller, id) > from;
      await changes.until(caller, id, wait * 1000, hasNews);
      requireVisit(caller, id);
      auditView(caller, id);
      return { from, utterances: recordings.utterances(caller, id, from) };
    },

    listDeletedVisits: (_request, caller) => ({ ids: deletedIds(caller) }),

    changePatient: ({ params, body }, caller) =>
      visits.changePatient(caller, params.id, body),

    deleteVisit: ({ params: { id } }, caller) => {
      if (wasDeleted(caller, id)) return OK;
      requireVisit(caller, id);
      visits.search.update(caller, id, null);
      caller.run('DELETE FROM visits WHERE user_id = @user AND id = @id', {
        id,
      });
      recordings.remove(caller, id);
      caller.audit('delete', id);
      markDeleted(caller, id);
      return OK;
    },
  };
}
