import type { Fact, ListName, Note } from '@chartwren/core';
import dayjs from 'dayjs';
import { termsIn } from '../checks/terms';
import { isAmong } from '../drugs/drugTable';
import { NO_HISTORY, type HistoryItem, type PatientHistory } from '../history';
import { covers, drugKey } from '../note/reading/currentDrugs';
import { readDrugActions } from '../note/reading/drugActions';
import { readProblems } from '../note/reading/problems';
import { standingFacts } from '../note/standingFacts';
import { spokenResults } from './results';
import { productNamed } from './takenDrugs';

interface DatedNote {
  note: Note;
  date: string;
}

const COURSE = /\bfor (\d+) (?:more )?(day|week|month)s?\b/i;
const ALWAYS_A_COURSE = [
  'antibiotic',
  'fluconazole',
  'oseltamivir',
  'nirmatrelvir',
  'benzonatate',
];
const DAYS_IN: Record<string, number> = { day: 1, week: 7, month: 30 };
const DAYS = { course: 30, passingProblem: 90, pregnancy: 280 };

function drugIdentity(text: string): string {
  const drug = productNamed(text);
  return drug ? drugKey(drug) : itemName(text);
}

function itemName(text: string): string {
  return text.toLowerCase().replace(/ (?:\(|\d).*/, '');
}

/** The last day on which an entry still holds, or null if it lasts. */
function lastDay(list: ListName, { text, date }: HistoryItem) {
  const after = (days: number) => dayjs(date).add(days, 'day');
  if (list === 'medications') {
    const [, count, unit] = COURSE.exec(text) ?? [];
    if (unit) return after(Number(count) * (DAYS_IN[unit.toLowerCase()] ?? 1));
    const drug = productNamed(text);
    return drug && isAmong(drug, ALWAYS_A_COURSE) ? after(DAYS.course) : null;
  }
  if (list !== 'problems') return null;
  if (/pregnan/i.test(text)) return after(DAYS.pregnancy);
  const isLasting = termsIn(text, 'chronic condition', 'condition').length > 0;
  return isLasting ? null : after(DAYS.passingProblem);
}

/** What a later note takes off each list. Absence alone removes nothing. */
function endsEntry(note: Note, facts: Fact[]) {
  const ended = readDrugActions(facts).filter(
    ({ action, fact }) =>
      ['stop', 'avoid', 'past'].includes(action) && fact.kind !== 'story',
  );
  const resolved = readProblems(facts).filter(
    ({ status, facts }) =>
      status === 'resolved' && facts[0]?.kind !== 'history',
  );
  return (list: ListName, text: string): boolean => {
    const drug = list === 'medications' ? productNamed(text) : undefined;
    const names = [
      ...note.listEdits
        .filter((edit) => edit.list === list && edit.action === 'remove')
        .map(({ item }) => item),
      ...(list === 'medications' ? ended : []).map(({ name }) => name),
      ...(list === 'problems' ? resolved : []).map(({ name }) => name),
    ];
    return (
      names.some((name) => itemName(name) === itemName(text)) ||
      ended.some((ending) => drug && ending.drug && covers(ending.drug, drug))
    );
  };
}

/**
 * What a patient's earlier final notes, newest first, say of them. With
 * `today`, courses and pregnancies that have run their time are left out.
 */
export function historyFromNotes(
  notes: DatedNote[],
  today = notes[0]?.date,
): PatientHistory {
  const oldestFirst = notes.toReversed().map(({ note, date }) => {
    const facts = standingFacts(note);
    return { note, date, facts, ends: endsEntry(note, facts) };
  });

  function listOf(list: ListName, identity: (text: string) => string) {
    const entries = new Map<string, HistoryItem>();
    for (const { note, date, ends } of oldestFirst) {
      for (const [key, { text }] of entries) {
        if (ends(list, text)) entries.delete(key);
      }
      for (const text of note[list]) {
        entries.set(identity(text), { text, date, source: 'note' });
      }
    }
    return [...entries.values()].filter(
      (item) => !lastDay(list, item)?.isBefore(today),
    );
  }

  const results = oldestFirst
    .flatMap(({ facts, date }) =>
      spokenResults(
        facts.filter(({ kind }) => kind === 'result' || kind === 'exam'),
        date,
      ),
    )
    .map(({ result: { text, date, values } }) => ({
      text,
      date,
      source: 'note' as const,
      loinc: null,
      value: values[0] ?? null,
      unit: null,
    }));
  const whole = (text: string) => text.toLowerCase();
  return {
    ...NO_HISTORY,
    problems: listOf('problems', whole),
    allergies: listOf('allergies', itemName),
    medications: listOf('medications', drugIdentity),
    familyHistory: listOf('familyHistory', whole),
    results: results.reverse(),
  };
}
