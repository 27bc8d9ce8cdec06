import {
  factKindSchema,
  type Fact,
  type Note,
  type NoteTemplate,
  type RouteReply,
  type Utterance,
} from '@chartwren/core';
import { toLines } from '../findings/lines';
import { draftNote } from '../note/draftNote';
import { lazy, readTable } from '../tables';

type Stated = Omit<Fact, 'evidence'>;

const sampleFacts = lazy(() =>
  readTable('documents/sampleVisit.tsv', ['kind', 'problem', 'text']).map(
    ({ kind, problem, text }): Stated => ({
      kind: factKindSchema.parse(kind),
      text,
      problem: problem || null,
    }),
  ),
);

/** The note of a visit in which the clinician says these facts aloud. */
export function noteOfFacts(facts: Stated[], template: NoteTemplate): Note {
  const utterances = facts.map(({ kind, problem, text }): Utterance => ({
    speaker: 0,
    role: 'clinician',
    start: 0,
    end: 0,
    text: kind === 'diagnosis' ? `This is ${problem}. ${text}`.trim() : text,
  }));
  const spokenIn = toLines(utterances).map(({ utterance }) => utterance);
  const findings = facts.map((fact, index) => ({
    ...fact,
    first: spokenIn.indexOf(index),
    last: spokenIn.lastIndexOf(index),
    corrects: false,
    confidence: 1,
  }));
  return draftNote({ utterances, findings, template });
}

/** What some sections would hold after an invented visit. */
export function previewTemplate({
  sections,
}: Pick<NoteTemplate, 'sections'>): RouteReply<'previewTemplate'> {
  const note = noteOfFacts(sampleFacts(), { name: 'Preview', sections });
  return {
    sections: note.sections.map(({ key, title, body }) => ({
      key,
      title,
      body,
    })),
    leftOut: note.omissions.map(({ fact }) => fact.text),
  };
}
