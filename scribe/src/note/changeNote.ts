import {
  applyNoteChange,
  assessmentPlanOf,
  LIMITS,
  type Note,
  type NoteChange,
  type NoteSection,
} from '@chartwren/core';
import { withLists } from './lists';

/** Applies a clinician's change, and reads the lists again from the result. */
export function changeNote(note: Note, change: NoteChange): Note {
  return withLists(applyNoteChange(note, change));
}

function carriedOver(old: NoteSection, fresh: NoteSection): NoteSection {
  const { title, order, body } = fresh;
  if (old.edited) {
    const offered =
      body === old.body ? null : { body, sentences: fresh.sentences };
    // The text is unchanged, so an edit that is on its way still applies.
    return { ...old, title, order, offered };
  }
  const kept = old.sentences.filter(({ origin }) => origin === 'confirmed');
  const sentences = fresh.sentences.map(
    (sentence) => kept.find(({ text }) => text === sentence.text) ?? sentence,
  );
  return { ...fresh, sentences, revision: old.revision + 1 };
}

/**
 * The draft after Regenerate. An edited section keeps its text and is offered
 * the new one; it stays in the note even if the new template has no place for it.
 */
export function regeneratedNote(previous: Note, fresh: Note): Note {
  const earlier = new Map(previous.sections.map((it) => [it.key, it]));
  const carried = fresh.sections.map((section) => {
    const old = earlier.get(section.key);
    earlier.delete(section.key);
    return old
      ? carriedOver(old, section)
      : { ...section, revision: previous.revision + 1 };
  });
  const last = Math.max(...fresh.sections.map(({ order }) => order));
  const orphans = [...earlier.values()]
    .filter(({ edited }) => edited)
    .map((section, at) => ({
      ...section,
      order: last + 1 + at,
      offered: null,
    }));
  const theirWording = orphans.flatMap(({ key, order }) =>
    previous.template.sections
      .filter((section) => section.key === key)
      .map((section) => ({ ...section, order })),
  );
  const note = {
    ...fresh,
    sections: [...carried, ...orphans],
    template: {
      ...fresh.template,
      sections: [...fresh.template.sections, ...theirWording].slice(
        0,
        LIMITS.templateSections.max,
      ),
    },
    listEdits: previous.listEdits,
    revision: previous.revision + 1,
  };
  return withLists({ ...note, assessmentPlan: assessmentPlanOf(note) });
}
