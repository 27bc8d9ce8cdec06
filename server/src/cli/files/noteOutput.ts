import { basename } from 'node:path';
import {
  locateSentences,
  markedSentences,
  pageText,
  toTranscript,
  type CodeSuggestion,
  type Insight,
  type Note,
  type NoteSection,
  type Utterance,
} from '@chartwren/core';

const MARK = '[CHECK]';

export interface WrittenNote {
  file: string;
  utterances: Utterance[];
  note: Note;
  codes: CodeSuggestion[];
  insights: Insight[];
  timings: { audioSeconds: number; transcriptMs: number; totalMs: number };
}

/** The section's text, with a mark after each sentence that is in doubt. */
export function withMarks(
  section: NoteSection,
  markFor: (sentence: NoteSection['sentences'][number]) => string,
): string {
  return locateSentences(section).reduceRight(
    (body, { sentence, end }) =>
      sentence.supported
        ? body
        : `${body.slice(0, end)} ${markFor(sentence)}${body.slice(end)}`,
    section.body,
  );
}

export function noteAsText({ file, note, codes, insights }: WrittenNote) {
  const afterwords = {
    'To check': markedSentences(note).map(
      ({ sentence }) => `"${sentence.text}" ${sentence.doubt ?? ''}`,
    ),
    'Heard, not in the note': note.omissions.map(
      ({ fact }) => fact.text || fact.problem,
    ),
    Problems: note.problems,
    Allergies: note.allergies,
    Medications: note.medications,
    'Family history': note.familyHistory,
    'Suggested codes': codes.map(
      ({ system, code, label }) => `${system} ${code}: ${label}`,
    ),
    Insights: insights.map(({ severity, text }) =>
      severity === 'caution' ? `Caution: ${text}` : text,
    ),
  };
  return pageText({
    title: basename(file),
    draft: true,
    details: note.notices,
    blocks: [
      ...note.sections.map((section) => ({
        heading: section.title,
        text: withMarks(section, () => MARK),
      })),
      ...Object.entries(afterwords)
        .filter(([, lines]) => lines.length)
        .map(([heading, lines]) => ({
          heading,
          text: lines.map((line) => `• ${line}`).join('\n'),
        })),
    ],
  });
}

/** The note without what only an editor needs, such as revisions. */
export function noteAsJson({ note, ...written }: WrittenNote) {
  const { utterances, codes, insights, timings } = written;
  return {
    transcript: toTranscript(utterances),
    note: {
      sections: note.sections.map(({ key, title, body, order, sentences }) => ({
        key,
        title,
        body,
        order,
        sentences: sentences.map(({ text, evidence, supported, doubt }) => ({
          text,
          evidence,
          supported,
          doubt: doubt ?? undefined,
        })),
      })),
      problems: note.problems,
      allergies: note.allergies,
      medications: note.medications,
      familyHistory: note.familyHistory,
      assessmentPlan: note.assessmentPlan,
      omissions: note.omissions.map(({ fact }) => fact),
      notices: note.notices,
      editedAt: note.editedAt,
    },
    codes,
    insights,
    timings,
  };
}
