import type { VisitDetail } from '@chartwren/core';
import { t } from 'i18next';
import { HELD_BACK } from '../outbox/lane';
import type { Operation, RefusedOperation } from '../outbox/operation';
import { requireWorkspace } from '../services/workspace';
import {
  dropOperation,
  retryOperation,
  useRefused,
} from '../store/outboxStore';
import { editOf, isRefusedIn, queueNoteChange } from './noteChanges';

/** A section that was changed both here and on another device. */
export interface NoteConflict {
  sectionKey: string;
  title: string;
  mine: string;
  theirs: string;
  keepMine: () => Promise<void>;
  keepTheirs: () => Promise<void>;
}

export interface VisitRefusal {
  id: string;
  message: string;
  /** What was typed, so that it can be copied before it is dropped. */
  text?: string;
  /** Absent where the note must be read again first. */
  retry?: () => Promise<void>;
  /** Absent where dropping it would strand the recording. */
  drop?: () => Promise<void>;
}

function conflictsOf(
  { id, note, status }: VisitDetail,
  refused: RefusedOperation[],
): NoteConflict[] {
  if (!note || status !== 'draft') return [];
  return note.sections.flatMap(({ key, title, body, revision }) => {
    const inSection = (operation: Operation) => isRefusedIn(operation, key);
    const operations = refused.filter(inSection);
    const edit = operations.map(editOf).findLast(Boolean);
    if (!edit) return [];
    const again = { ...edit, baseRevision: revision };
    const ids = operations.map((operation) => operation.id);
    return {
      sectionKey: key,
      title,
      mine: edit.body,
      theirs: body,
      keepMine: () =>
        queueNoteChange({ params: { id }, body: again }, inSection),
      keepTheirs: () => requireWorkspace().outbox.drop(id, ids),
    };
  });
}

export function useNoteConflicts(visit: VisitDetail): NoteConflict[] {
  return conflictsOf(visit, useRefused(visit.id));
}

function describe(operation: RefusedOperation): VisitRefusal {
  const { id, route, refusal } = operation;
  const heldBack = refusal.code === HELD_BACK.code;
  // Its revision number may by now stand for text that was never seen here.
  const byRevision = route === 'changeNote' || route === 'finaliseVisit';
  return {
    id,
    message: heldBack ? t('device.earlierChangeRefused') : refusal.message,
    text: editOf(operation)?.body,
    retry: heldBack || byRevision ? undefined : () => retryOperation(operation),
    drop: route === 'createVisit' ? undefined : () => dropOperation(operation),
  };
}

/** The visit's refused writes, but for those that are shown as conflicts. */
export function useVisitRefusals(visit: VisitDetail): VisitRefusal[] {
  const refused = useRefused(visit.id);
  const conflicts = conflictsOf(visit, refused);
  return refused
    .filter((operation) =>
      conflicts.every(({ sectionKey }) => !isRefusedIn(operation, sectionKey)),
    )
    .map(describe);
}
