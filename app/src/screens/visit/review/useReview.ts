import {
  locateSentences,
  type Note,
  type NoteChange,
  type NoteSection,
  type Sentence,
} from '@chartwren/core';
import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAction } from '../../../components/useAction';
import { changeNote, saveSectionDrafts } from '../../../queries/notes';
import type { VisitView } from '../../../queries/visits';
import type { Evidence } from './evidence';
import { useNoteExport } from './useNoteExport';

export interface SentencePlace {
  sectionKey: string;
  index: number;
}

export interface Span {
  start: number;
  end: number;
}

/** What the clinician is looking into. */
export interface Selection extends Evidence {
  /** Set where it is a sentence of the note. */
  place?: SentencePlace;
  sentence?: Sentence;
}

type Settlement = 'keepSentence' | 'removeSentence';

/** A selected sentence that has since changed or moved is let go. */
function current(note: Note, selection?: Selection): Selection | undefined {
  if (!selection?.place) return selection;
  const { sectionKey, index } = selection.place;
  const sentence = sectionOf(note, sectionKey)?.sentences[index];
  return sentence?.text === selection.title
    ? { ...selection, sentence }
    : undefined;
}

export function sectionOf(note: Note, key: string): NoteSection | undefined {
  return note.sections.find((section) => section.key === key);
}

/** What the parts of Note review share: selection, the open editor, actions. */
export function useReview(visit: VisitView, note: Note) {
  const [selection, select] = useState<Selection>();
  const [editor, setEditor] = useState<{ sectionKey: string; span?: Span }>();
  const [checkingAll, setCheckingAll] = useState(false);
  const { exporter, error: exportError } = useNoteExport(visit.id);
  const editable = visit.status === 'draft' && !visit.regenerating;

  // Typing is saved first. If it cannot be, its editor stays open and says so.
  const afterTyping = useAction(async (work: () => unknown) => {
    if (await saveSectionDrafts()) await work();
  });
  const change = useLatestCallback((made: NoteChange) =>
    afterTyping.run(() => changeNote(visit.id, made)),
  );
  /** `then` runs once what was typed is saved. */
  const closeEditor = useLatestCallback((then?: () => unknown) =>
    afterTyping.run(() => {
      setEditor(undefined);
      return then?.();
    }),
  );

  function deselect() {
    select(undefined);
    setCheckingAll(false);
  }

  const edit = useLatestCallback((sectionKey: string, index?: number) => {
    const section = sectionOf(note, sectionKey);
    const span =
      section && locateSentences(section).find((at) => at.index === index);
    deselect();
    // A frame later, since a closing sheet hands the focus back to its opener.
    afterTyping.run(() =>
      requestAnimationFrame(() => setEditor({ sectionKey, span })),
    );
  });

  const selectSentence = useLatestCallback((place: SentencePlace) => {
    const sentence = sectionOf(note, place.sectionKey)?.sentences[place.index];
    select(
      sentence && { place, title: sentence.text, evidence: sentence.evidence },
    );
  });

  const settle = useLatestCallback(
    ({ sectionKey, index }: SentencePlace, type: Settlement) => {
      const section = sectionOf(note, sectionKey);
      select(undefined);
      if (section)
        change({ type, sectionKey, index, baseRevision: section.revision });
    },
  );

  const controls = useMemo(
    () => ({
      visitId: visit.id,
      editable,
      exporter,
      select,
      selectSentence,
      edit,
      closeEditor,
      change,
      settle,
    }),
    [
      visit.id,
      editable,
      exporter,
      selectSentence,
      edit,
      closeEditor,
      change,
      settle,
    ],
  );

  return {
    ...controls,
    /** Outlasts each autosave, so a part that takes only this is not redrawn. */
    controls,
    visit,
    note,
    error: afterTyping.error ?? exportError,
    selection: current(note, selection),
    deselect,
    /** The marked sentences are being gone through, one after another. */
    checkingAll,
    setCheckingAll,
    editor: editable ? editor : undefined,
  };
}

export type Review = ReturnType<typeof useReview>;
export type ReviewControls = Review['controls'];
