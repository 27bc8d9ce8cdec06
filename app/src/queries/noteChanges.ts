import {
  applyNoteChange,
  markedSentences,
  type Note,
  type NoteChange,
  type NoteSection,
} from '@chartwren/core';
import type { Operation } from '../outbox/operation';
import { CANCELLED_BY_EDIT, defineVisitOperation } from './visitOperation';
import { shownVisit } from './visits';

export type SectionEdit = Extract<NoteChange, { type: 'editSection' }>;

const applied = new WeakMap<NoteChange, { before: Note; after: Note }>();

/** The open note and each list of visits all replay the same queued change. */
function appliedOnce(before: Note, change: NoteChange): Note {
  const known = applied.get(change);
  if (known?.before === before) return known.after;
  const after = applyNoteChange(before, change);
  applied.set(change, { before, after });
  return after;
}

export const queueNoteChange = defineVisitOperation('changeNote', {
  cancels: CANCELLED_BY_EDIT,
  topic: ({ body }) => sectionOf(body),
  merge: ({ params, body: earlier }, { body: later }) =>
    earlier.type === 'editSection' &&
    later.type === 'editSection' &&
    earlier.sectionKey === later.sectionKey
      ? { params, body: { ...earlier, body: later.body } }
      : undefined,
  replay(visit, { body }) {
    if (!visit.note) return visit;
    const note = appliedOnce(visit.note, body);
    return { ...visit, note, toCheck: markedSentences(note).length };
  },
});

function sectionOf(change: NoteChange): string | undefined {
  return 'sectionKey' in change ? change.sectionKey : undefined;
}

/** The typed text that an operation carries, if it carries any. */
export function editOf({ route, input }: Operation): SectionEdit | undefined {
  return route === 'changeNote' && input.body.type === 'editSection'
    ? input.body
    : undefined;
}

export function isRefusedIn(
  operation: Operation,
  sectionKey?: string,
): boolean {
  return (
    operation.route === 'changeNote' &&
    operation.refusal !== null &&
    sectionOf(operation.input.body) === sectionKey
  );
}

export function shownSection(id: string, key: string): NoteSection | undefined {
  return shownVisit(id)?.note?.sections.find((section) => section.key === key);
}

export function changeNote(id: string, change: NoteChange): Promise<void> {
  const key = sectionOf(change);
  // A refused Keep or Remove holds no text, and would only hold this one up.
  return queueNoteChange(
    { params: { id }, body: change },
    (earlier) => Boolean(key) && isRefusedIn(earlier, key) && !editOf(earlier),
  );
}
