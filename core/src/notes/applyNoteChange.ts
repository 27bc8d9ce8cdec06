import { ChartwrenError } from '../errors';
import { LIMITS } from '../limits';
import { assessmentPlanOf, kindsHeld } from './assessmentPlan';
import { emptyBody } from './layout';
import { editedLists, mergeListEdits } from './listEdits';
import type { Note, NoteSection, SectionText } from './note';
import type { NoteChange } from './noteChange';
import { withFact, withoutSentence } from './sectionEdits';
import { locateSentences, withBody, type LocatedSentence } from './sentences';

type SectionChange = Extract<NoteChange, { sectionKey: string }>;

function requireSection(note: Note, key: string): NoteSection {
  const section = note.sections.find((candidate) => candidate.key === key);
  if (section) return section;
  throw new ChartwrenError('not_found', 'The note has no such section');
}

function requireSentence(section: NoteSection, at: number): LocatedSentence {
  const located = locateSentences(section).find(({ index }) => index === at);
  if (located) return located;
  throw new ChartwrenError('not_found', 'The section has no such sentence');
}

function requireOffered({ offered }: NoteSection): SectionText {
  if (offered) return offered;
  throw new ChartwrenError('wrong_state', 'No new text is on offer');
}

function changedSection(note: Note, change: SectionChange): NoteSection {
  const section = requireSection(note, change.sectionKey);
  if (section.revision !== change.baseRevision) {
    throw new ChartwrenError(
      'stale_revision',
      `${section.title} was changed on another device`,
    );
  }
  const edited = { ...section, edited: true };
  switch (change.type) {
    case 'editSection':
      return { ...edited, ...withBody(section.sentences, change.body) };
    case 'keepSentence': {
      const { sentence } = requireSentence(section, change.index);
      const sentences = [...section.sentences];
      sentences[change.index] = {
        ...sentence,
        supported: true,
        doubt: null,
        origin: sentence.supported ? sentence.origin : 'confirmed',
      };
      return { ...section, sentences };
    }
    case 'removeSentence': {
      const sentence = requireSentence(section, change.index);
      const { body, sentences } = withoutSentence(section, sentence);
      const empty = emptyBody(kindsHeld(note.template, section.key));
      return { ...edited, sentences, body: body || empty };
    }
    case 'takeOffered':
      return {
        ...section,
        ...requireOffered(section),
        offered: null,
        edited: false,
      };
    case 'dropOffered':
      return { ...section, offered: null };
  }
}

function withSection(note: Note, changed: NoteSection): Note {
  if (changed.body.length > LIMITS.textCharacters) {
    const limit = LIMITS.textCharacters.toLocaleString('en-US');
    throw new ChartwrenError(
      'invalid_input',
      `A section is limited to ${limit} characters`,
    );
  }
  const sections = note.sections.map((section) =>
    section.key === changed.key
      ? { ...changed, revision: section.revision + 1 }
      : section,
  );
  const next = { ...note, sections };
  return { ...next, assessmentPlan: assessmentPlanOf(next) };
}

function changed(note: Note, change: NoteChange): Note {
  switch (change.type) {
    case 'addOmission':
    case 'dismissOmission': {
      const omission = note.omissions.find(({ id }) => id === change.id);
      // A second tap, or a replay of the first, finds it gone.
      if (!omission) return note;
      const omissions = note.omissions.filter((other) => other !== omission);
      if (change.type === 'dismissOmission') return { ...note, omissions };
      const section = requireSection(note, omission.sectionKey);
      return withSection(
        { ...note, omissions },
        { ...section, ...withFact(section, omission.fact), edited: true },
      );
    }
    case 'editLists':
      return {
        ...note,
        ...editedLists(note, change.edits),
        listEdits: mergeListEdits([...note.listEdits, ...change.edits]),
      };
    default:
      return withSection(note, changedSection(note, change));
  }
}

/**
 * The one way that a draft changes. It is pure, so the app replays pending
 * changes offline; the server then reads the lists again from the new text.
 */
export function applyNoteChange(
  note: Note,
  change: NoteChange,
  now = new Date(),
): Note {
  const next = changed(note, change);
  if (next === note) return note;
  return { ...next, revision: note.revision + 1, editedAt: now.toISOString() };
}
