import {
  markedSentences,
  type Note,
  type Suggestions,
  type Utterance,
} from '@chartwren/core';
import { suggestDiagnoses } from './codes/diagnoses/suggestDiagnoses';
import { keepCodeDecisions } from './codes/keepDecisions';
import { ageOf, readNote } from './codes/noteReading';
import { suggestMedications } from './codes/suggestMedications';
import { suggestProcedures } from './codes/suggestProcedures';
import { suggestVisitLevel } from './codes/suggestVisitLevel';
import type { Terminology } from './codes/terminology';
import { withConflicts } from './codes/validity';
import type { PatientHistory } from './history';
import { visitInsights } from './insights/visitInsights';
import { standingFacts } from './note/standingFacts';

export interface ReviewSource {
  note: Note;
  utterances: Utterance[];
  history: PatientHistory;
  /** The visit's local date, YYYY-MM-DD. */
  date: string;
  terminology: Terminology;
  /** The suggestions as they stood, with the clinician's decisions. */
  previous?: Suggestions;
}

/** Once the clinician edits the note, it alone speaks; a mark holds its talk back. */
function unsettledTalk({ note, utterances }: ReviewSource): number[] {
  if (note.sections.some(({ edited }) => edited)) return [];
  const doubted = markedSentences(note).flatMap(
    ({ sentence }) => sentence.evidence,
  );
  return [...utterances.keys()].filter((index) => !doubted.includes(index));
}

/** The codes and insights for a note as it stands. */
export function reviewNote(source: ReviewSource): Suggestions {
  const { note, utterances, history, date, terminology, previous } = source;
  const facts = standingFacts(note);
  const reading = readNote(facts, note.listEdits);
  const table = terminology.diagnosesOn(date);
  const diagnoses = suggestDiagnoses({
    reading,
    utterances,
    table,
    unsettled: unsettledTalk(source),
  });
  const isReturning = [...history.problems, ...history.medications].some(
    (item) => item.source === 'note',
  );
  const age = ageOf(facts, history.birthDate, date);
  const fresh = [
    ...diagnoses,
    ...suggestVisitLevel({
      reading,
      diagnoses,
      age,
      isReturning,
      date,
      terminology,
    }),
    ...suggestProcedures(facts, date, terminology),
    ...suggestMedications(reading.drugs, terminology),
  ];
  const codes = keepCodeDecisions(fresh, previous?.codes ?? []);

  // A danger is no smaller for having been left out of the note.
  const heard = [...facts, ...note.omissions.map(({ fact }) => fact)];
  const marked = markedSentences(note).flatMap(
    ({ sentence }) => sentence.facts,
  );
  return {
    codes: withConflicts(codes, date, terminology),
    insights: visitInsights(
      {
        reading: readNote(heard, note.listEdits),
        ifMarksHold:
          marked.length > 0
            ? readNote([...heard, ...marked], note.listEdits)
            : undefined,
        utterances,
        history,
        date,
        terminology,
      },
      previous?.insights ?? [],
    ),
  };
}
