import { isEmptyBody, type Fact, type Note } from '@chartwren/core';
import type { HistoryItem } from '../history';
import { spokenResults } from '../insights/results';
import { historyFromNotes } from '../insights/noteHistory';
import { standingFacts } from '../note/standingFacts';
import { EMPTY_CHART, type Chart, type Entry } from './chart';

export interface EarlierNote {
  visitId: string;
  date: string;
  note: Note;
}

function entryOf({ visitId, date }: EarlierNote, text: string): Entry {
  return { text, date, source: `Visit/${visitId}` };
}

function measuredIn(note: Note): Fact[] {
  return standingFacts(note).filter(
    ({ kind }) => kind === 'exam' || kind === 'result',
  );
}

/** A patient with no EMR chart has the clinician's final notes, newest first. */
export function chartFromNotes(notes: EarlierNote[], today: string): Chart {
  const [last] = notes;
  if (!last) return { ...EMPTY_CHART, origin: 'notes' };

  const history = historyFromNotes(notes, today);
  const entry = ({ text, date }: HistoryItem): Entry => {
    const ofDay = notes.filter((one) => one.date === date);
    const saying = ofDay.find(({ note }) =>
      [note.problems, note.allergies, note.medications, note.familyHistory]
        .flat()
        .includes(text),
    );
    return entryOf(saying ?? ofDay[0] ?? last, text);
  };
  const reason = standingFacts(last.note).find(({ kind }) => kind === 'reason');
  const plan = last.note.assessmentPlan;
  return {
    ...EMPTY_CHART,
    origin: 'notes',
    encounters: [{ ...entryOf(last, reason?.text ?? ''), setting: 'office' }],
    plans: isEmptyBody(plan) ? [] : [entryOf(last, plan)],
    familyHistory: history.familyHistory.map(entry),
    problems: history.problems.map((item) => ({
      ...entry(item),
      icd10: [],
      ongoing: true,
    })),
    allergies: history.allergies.map((item) => ({
      ...entry(item),
      reactions: [],
      severe: false,
      intolerance: false,
    })),
    medications: history.medications.map((item) => ({
      ...entry(item),
      rxnorm: [],
      treats: [],
      validUntil: null,
    })),
    results: notes.flatMap((one) =>
      spokenResults(measuredIn(one.note), one.date)
        .map(({ result }) => ({ ...result, ...entryOf(one, result.text) }))
        .reverse(),
    ),
  };
}
