import {
  ChartwrenError,
  markedSentences,
  type Note,
  type Visit,
} from '@chartwren/core';
import { changeNote } from '@chartwren/scribe/note/changeNote';
import { auditView } from '../audit/views';
import { OK, type Caller, type Handlers } from '../http/handler';
import { correctUtterance } from './corrections';
import type { VisitDependencies } from './dependencies';
import { beginRegenerate, endDrafting, findDrafting } from './draftingRows';
import { requestHistory } from './historyWork';
import {
  addVersion,
  findNote,
  findUndo,
  forgetUndo,
  readVersions,
  type NoteContent,
} from './noteRows';
import { saveReviewed } from './reviewed';
import {
  moveVisit,
  requireVisit,
  saveTemplateId,
  saveVisitError,
  wrongState,
} from './visitRows';

export function noteHandlers(dependencies: VisitDependencies): Handlers {
  const { visits, changes, links } = dependencies;

  function edited(caller: Caller, id: string) {
    caller.audit('edit', id);
    changes.announce(caller, id);
    return visits.detail(caller, id);
  }

  return {
    changeNote: ({ params: { id }, body }, caller) => {
      const { visit, content } = requireDraft(caller, id);
      const note = changeNote(content.note, body);
      // Undo would now destroy this change.
      forgetUndo(caller, id);
      saveReviewed(links, caller, visit, note, content);
      return edited(caller, id);
    },

    correctUtterance: ({ params: { id, index }, body }, caller) => {
      requireDraft(caller, id);
      correctUtterance(caller, id, index, body);
      const underWay = findDrafting(caller, id)?.regenerateTemplateId;
      if (underWay) beginRegenerate(caller, id, underWay);
      return edited(caller, id);
    },

    regenerateNote: ({ params: { id }, body }, caller) => {
      const { visit } = requireDraft(caller, id);
      const { templateId = visit.templateId } = body;
      const known = [visit.templateId, links.template(caller, templateId).id];
      if (!known.includes(templateId)) {
        throw new ChartwrenError('not_found', 'No such template');
      }
      beginRegenerate(caller, id, templateId);
      requestHistory(caller, id);
      saveVisitError(caller, id, null);
      return edited(caller, id);
    },

    undoRegenerate: ({ params: { id } }, caller) => {
      const { visit, content } = requireDraft(caller, id);
      const before = findUndo(caller, id);
      if (!before) {
        throw new ChartwrenError('wrong_state', 'There is nothing to undo');
      }
      endDrafting(caller, id);
      forgetUndo(caller, id);
      saveTemplateId(caller, id, before.templateId);
      saveReviewed(links, caller, visit, restored(before.note, content.note), {
        codes: withLatest(before.codes, content.codes),
        insights: withLatest(before.insights, content.insights),
      });
      return edited(caller, id);
    },

    finaliseVisit: ({ params: { id }, body: { revision } }, caller) => {
      const isRepeat =
        requireVisit(caller, id).finalisedAt !== null &&
        findNote(caller, id)?.note.revision === revision;
      if (isRepeat) return visits.detail(caller, id);

      const { visit, content } = requireDraft(caller, id);
      requireFitToSign(content.note, revision);
      links.requireValidCodes(content.codes, visit.localDate);
      moveVisit(caller, visit, 'finalise');
      endDrafting(caller, id);
      forgetUndo(caller, id);
      addVersion(caller, id, 'finalised');
      caller.audit('finalise', id);
      changes.announce(caller, id);
      return visits.detail(caller, id);
    },

    reopenVisit: ({ params: { id } }, caller) => {
      const visit = requireVisit(caller, id);
      if (visit.status === 'draft') return visits.detail(caller, id);
      visits.reopen(caller, visit);
      return edited(caller, id);
    },

    listNoteVersions: ({ params: { id } }, caller) => {
      requireVisit(caller, id);
      auditView(caller, id);
      return { versions: readVersions(caller, id) };
    },

    recordExport: ({ params: { id } }, caller) => {
      requireVisit(caller, id);
      caller.audit('export', id);
      return OK;
    },
  };
}

function requireDraft(
  caller: Caller,
  id: string,
): { visit: Visit; content: NoteContent } {
  const visit = requireVisit(caller, id);
  const content = visit.status === 'draft' && findNote(caller, id);
  if (!content) throw wrongState(visit);
  return { visit, content };
}

function requireFitToSign(note: Note, seenRevision: number): void {
  if (note.revision !== seenRevision) {
    throw new ChartwrenError(
      'stale_revision',
      'The note has changed since you saw it. Read it again, then finalise.',
    );
  }
  if (markedSentences(note).length > 0) {
    throw new ChartwrenError(
      'wrong_state',
      'Edit, remove or keep each marked sentence before finalising',
    );
  }
}

/** The earlier text under new revisions, so that a stale write is still caught. */
function restored(earlier: Note, current: Note): Note {
  const revisionOf = (key: string): number =>
    current.sections.find((section) => section.key === key)?.revision ?? 0;
  return {
    ...earlier,
    sections: earlier.sections.map((section) => ({
      ...section,
      revision: Math.max(section.revision, revisionOf(section.key)) + 1,
    })),
    revision: current.revision + 1,
    editedAt: new Date().toISOString(),
  };
}

/** Decisions made since Regenerate outlive its undoing. */
function withLatest<T extends { id: string }>(earlier: T[], latest: T[]): T[] {
  const all = [...earlier, ...latest];
  return [...new Map(all.map((item) => [item.id, item])).values()];
}
