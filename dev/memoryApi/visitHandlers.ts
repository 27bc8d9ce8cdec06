import {
  applyDecision,
  applyNoteChange,
  ChartwrenError,
  chosenPatient,
  LIMITS,
  markedSentences,
  statusAfter,
  TOO_SHORT_MESSAGE,
  toTranscript,
  type Note,
  type VisitDetail,
  type VisitEvent,
} from '@chartwren/core';
import { NO_VISITS, withChanges } from '../../app/src/queries/visitList';
import { OK, type Handlers, type Records } from './records';
import { sampleDraft } from './sampleDraft';

export function visitHandlers(
  records: Records,
  draftDelayMs: number,
): Handlers {
  function move(id: string, event: VisitEvent, fields?: Partial<VisitDetail>) {
    const visit = records.requireVisit(id);
    const status = statusAfter(visit.status, event);
    const cleared = { errorCode: null, errorMessage: null };
    return status
      ? records.changeVisit(id, { status, ...cleared, ...fields })
      : visit;
  }

  function requireDraft(id: string): Note {
    const { status, note } = records.requireVisit(id);
    if (status === 'draft' && note) return note;
    throw new ChartwrenError('wrong_state', 'Only a draft can be changed');
  }

  function finish(id: string, durationSec?: number): VisitDetail {
    const visit = records.requireVisit(id);
    const processing = move(
      id,
      visit.status === 'failed' ? 'retry' : 'finish',
      {
        durationSec: durationSec ?? visit.durationSec,
      },
    );
    if ((durationSec ?? Infinity) < LIMITS.minSpeechSeconds) {
      const reason = {
        errorCode: 'too_short',
        errorMessage: TOO_SHORT_MESSAGE,
      };
      return move(id, 'tooShort', reason);
    }
    setTimeout(() => {
      if (records.visits.has(id)) move(id, 'drafted', sampleDraft());
    }, draftDelayMs);
    return processing;
  }

  return {
    createVisit({ body }) {
      const patient = chosenPatient(body);
      if (records.visits.has(body.id) || records.deleted.has(body.id)) {
        const visit = records.requireVisit(body.id);
        if (visit.patient.key === patient.key) return visit;
        throw new ChartwrenError('conflict', 'That id is already in use');
      }
      return records.addVisit({
        id: body.id,
        patient,
        appointmentId: body.appointmentId ?? null,
        templateId: body.templateId ?? records.user.defaultTemplateId,
        consentAt: body.consentAt,
        startedAt: body.startedAt,
      });
    },
    listVisits({ query }) {
      const all = [...records.visits].map(([id, after]) => ({ id, after }));
      const { visits, counts } = withChanges(NO_VISITS, query, all);
      const start = Number(query.cursor ?? 0);
      const end = start + query.limit;
      const nextCursor = end < visits.length ? String(end) : null;
      return { visits: visits.slice(start, end), counts, nextCursor };
    },
    getVisit: ({ params }) => records.requireVisit(params.id),
    deleteVisit({ params }) {
      records.deleteVisit(params.id);
      return OK;
    },
    listDeletedVisits: () => ({ ids: [...records.deleted] }),
    uploadVisitAudio({ params, query, body }) {
      records.requireVisit(params.id);
      records.addAudio(params.id, { ...query, bytes: body });
      return OK;
    },
    parkVisit: ({ params, body: { durationSec = 0 } }) =>
      move(params.id, 'park', { durationSec }),
    resumeVisit: ({ params }) => move(params.id, 'resume'),
    processVisit({ params: { id }, body }) {
      const { segments = [], lost = [], durationSec } = body;
      const missing = records.missingAudio(id, segments, lost);
      const visit = missing.length
        ? records.requireVisit(id)
        : finish(id, durationSec);
      return { ...visit, missing };
    },
    getLiveTranscript: ({ params, query: { from } }) => ({
      from,
      utterances:
        records.requireVisit(params.id).transcript?.utterances.slice(from) ??
        [],
    }),
    changePatient({ params, body }) {
      move(params.id, 'edit');
      const patient = chosenPatient(body);
      return records.changeVisit(params.id, {
        patient,
        patientKey: patient.key,
      });
    },
    changeNote({ params, body }) {
      const note = applyNoteChange(requireDraft(params.id), body);
      const toCheck = markedSentences(note).length;
      return records.changeVisit(params.id, { note, toCheck });
    },
    correctUtterance({ params: { id, index }, body }) {
      const heard = records.requireVisit(id).transcript?.utterances ?? [];
      const utterances = heard.map((utterance, at) =>
        at === index ? { ...utterance, ...body } : utterance,
      );
      return records.changeVisit(id, { transcript: toTranscript(utterances) });
    },
    decideSuggestion: ({ params: { id }, body }) =>
      records.changeVisit(id, applyDecision(records.requireVisit(id), body)),
    regenerateNote: ({ params }) =>
      records.changeVisit(params.id, { canUndoRegenerate: true }),
    undoRegenerate: ({ params }) =>
      records.changeVisit(params.id, { canUndoRegenerate: false }),
    finaliseVisit({ params, body }) {
      if (requireDraft(params.id).revision !== body.revision) {
        throw new ChartwrenError('stale_revision', 'The note has changed');
      }
      return move(params.id, 'finalise', {
        finalisedAt: new Date().toISOString(),
      });
    },
    reopenVisit: ({ params }) => move(params.id, 'edit', { finalisedAt: null }),
    syncVisit: ({ params }) =>
      move(params.id, 'sync', { syncedAt: new Date().toISOString() }),
    recordExport: () => OK,
  };
}
