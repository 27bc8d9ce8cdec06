import {
  ChartwrenError,
  chosenPatient,
  toTranscript,
  type Note,
  type Patient,
  type PatientChoice,
  type Suggestions,
  type Visit,
  type VisitDetail,
} from '@chartwren/core';
import { isDeepStrictEqual } from 'node:util';
import type { Caller } from '../http/handler';
import type { Failure } from '../recordings/recordingRows';
import { readUtterances } from '../recordings/utterances';
import type { Owner } from '../storage/owner';
import { findDrafting } from './draftingRows';
import { fetchHistory, saveHistory } from './historyWork';
import type { VisitLinks } from './links';
import { mendAgain } from './mendAgain';
import { findNote, findUndo, forgetUndo, saveNote } from './noteRows';
import { PatientSearch } from './patientSearch';
import { respelledNote } from './respelledNote';
import { saveReviewed } from './reviewed';
import {
  moveVisit,
  patientMatch,
  requireVisit,
  saveSubject,
  saveVisitError,
  toVisit,
  VISIT_COLUMNS,
  wrongState,
  type Subject,
  type VisitRow,
} from './visitRows';

export const chosenSubject = (choice: PatientChoice): Subject => ({
  patient: chosenPatient(choice),
  appointmentId: choice.appointmentId ?? null,
});

/** What the other subjects may read of a visit, and do to it. */
export class Visits {
  readonly summary = requireVisit;
  readonly search = new PatientSearch();

  constructor(private readonly links: VisitLinks) {}

  detail(owner: Owner, id: string): VisitDetail {
    const visit = requireVisit(owner, id);
    const content = findNote(owner, id);
    return {
      ...visit,
      ...(content ?? { note: null, codes: [], insights: [] }),
      transcript: content ? toTranscript(readUtterances(owner, id)) : null,
      regenerating: Boolean(findDrafting(owner, id)?.regenerateTemplateId),
      canUndoRegenerate: findUndo(owner, id) !== undefined,
      ...this.links.extras(owner, id),
    };
  }

  /** A patient's final and synced notes, newest first. */
  finalNotes(
    owner: Owner,
    patientKey: string,
    limit: number,
  ): { visit: Visit; note: Note }[] {
    const rows = owner.all<VisitRow>(
      `SELECT ${VISIT_COLUMNS} FROM visits
       WHERE user_id = @user AND patient_match = @match AND finalised_at IS NOT NULL
       ORDER BY started_ms DESC LIMIT @limit`,
      { match: patientMatch(owner, patientKey), limit },
    );
    return rows.flatMap((row) => {
      const note = findNote(owner, row.id)?.note;
      return note ? [{ visit: toVisit(owner, row), note }] : [];
    });
  }

  /** Codes are part of what is signed. Insights can change until the sync. */
  changeSuggestions(
    caller: Caller,
    id: string,
    change: (current: Suggestions, visit: VisitDetail) => Suggestions,
  ): VisitDetail {
    const visit = this.detail(caller, id);
    const { note, status } = visit;
    if (!note || status === 'synced') throw wrongState(visit);
    const { codes, insights } = change(
      { codes: visit.codes, insights: visit.insights },
      visit,
    );
    if (status !== 'draft' && !isDeepStrictEqual(codes, visit.codes)) {
      throw wrongState(visit);
    }
    caller.transaction(() => {
      saveNote(caller, id, { note, codes, insights });
      caller.audit('edit', id);
    });
    return { ...visit, codes, insights };
  }

  markSynced(owner: Owner, id: string): void {
    moveVisit(owner, requireVisit(owner, id), 'sync');
  }

  setError(owner: Owner, id: string, error: Failure | null): void {
    saveVisitError(owner, id, error);
  }

  /** Returns a final note to draft, unless some of it may be in the EMR. */
  reopen(owner: Owner, visit: Visit): void {
    if (visit.status === 'final' && this.links.syncBegun(owner, visit.id)) {
      throw new ChartwrenError(
        'wrong_state',
        'Part of this note may already be in the EMR. Finish the sync, then add an addendum.',
      );
    }
    moveVisit(owner, visit, 'edit');
  }

  async changePatient(
    caller: Caller,
    id: string,
    choice: PatientChoice,
  ): Promise<VisitDetail> {
    const subject = chosenSubject(choice);
    const moved = {
      ...requireVisit(caller, id),
      ...subject,
      patientKey: subject.patient.key,
    };
    const history = await fetchHistory(this.links, caller, moved);
    caller.transaction(() => {
      const visit = requireVisit(caller, id);
      if (visit.finalisedAt) this.reopen(caller, visit);
      this.#saveSubject(caller, id, subject);
      saveHistory(caller, id, history);
      // What Undo would bring back was checked against the other chart.
      forgetUndo(caller, id);
      const spellings = mendAgain(this.links, caller, id);
      const content = findNote(caller, id);
      if (content) {
        const note = respelledNote(content.note, spellings);
        saveReviewed(this.links, caller, visit, note, content);
      }
      caller.audit('edit', id);
    });
    return this.detail(caller, id);
  }

  /** Names the same person as the EMR knows them. The note stays final. */
  linkPatient(owner: Owner, id: string, patient: Patient): void {
    this.#saveSubject(owner, id, { ...requireVisit(owner, id), patient });
  }

  #saveSubject(owner: Owner, id: string, subject: Subject): void {
    saveSubject(owner, id, subject);
    this.search.update(owner, id, subject.patient);
  }
}
