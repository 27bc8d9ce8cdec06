import type { Fact, Utterance } from '@chartwren/core';
import { contextAt, FIGURE_OF_SPEECH } from '../checks/context';
import { findTerms } from '../checks/terms';
import { ageOf, listItemFact, type NoteReading } from '../codes/noteReading';
import type { DrugName } from '../drugs/drugTable';
import type { Line } from '../findings/finding';
import { toLines } from '../findings/lines';
import type { HistoryItem, PatientHistory } from '../history';
import { readAllergies, type Allergy } from '../note/reading/allergies';
import type { Sourced } from './insight';
import { recordedResults, spokenResults, type KnownResult } from './results';
import { takenDrugs, type Taken } from './takenDrugs';

export interface Statement extends Sourced {
  text: string;
}

export interface PatientSource {
  reading: NoteReading;
  utterances: Utterance[];
  history: PatientHistory;
  date: string;
}

/** All that the rules know of a patient: this visit, then the record. */
export interface Patient extends PatientSource {
  lines: Line[];
  age: number | undefined;
  drugs: Taken[];
  allergies: (Allergy & Sourced)[];
  /** What may state a condition or symptom of the patient's own. */
  statements: Statement[];
  results: KnownResult[];
}

const NOT_OWN: Fact['kind'][] = [
  'family',
  'negative',
  'plan',
  'suspected',
  'reasoning',
];

/** "No seizure since May" is said by someone who has had seizures. */
const NOT_LATELY =
  /^(?: \w+)? (?:since|(?:in|for) (?:\w+ ){0,2}(?:years?|months|ages))\b/i;
const OF_LATE =
  /\b(?:now|lately|recently|again|th(?:is|e past) (?:week|month))\b/i;
const ACQUAINTANCE =
  /\bmy (\w+(?:er|or|ist|ian|man|lady)) (?:got|gets|had|has|developed|died)\b(?! been)(?!.*(?:\.|\b(?:I|me|my)\b))/i;

/** "My barber had a stroke": no list holds everyone whom a patient may know. */
function isOfAcquaintance(lead: string): boolean {
  const [, who] = ACQUAINTANCE.exec(lead) ?? [];
  return who !== undefined && findTerms(who).length === 0;
}

export function recordedAllergies(items: HistoryItem[]) {
  return items.flatMap((item) =>
    readAllergies([listItemFact('allergies', item.text)]).map((allergy) => ({
      ...allergy,
      evidence: [],
      item,
    })),
  );
}

export function recordedStatements(items: HistoryItem[]): Statement[] {
  return items.map((item) => ({ text: item.text, evidence: [], item }));
}

export function patientOf(
  source: PatientSource,
  identify: (name: string) => DrugName | undefined = () => undefined,
  lines = toLines(source.utterances),
): Patient {
  const { reading, history, date } = source;
  const { facts, problems } = reading;
  const stated = [
    ...problems
      .filter(({ status }) => status === 'established')
      .map(({ name, evidence }) => ({ text: name, evidence })),
    ...facts.filter(({ kind }) => !NOT_OWN.includes(kind)),
  ];
  return {
    ...source,
    lines,
    age: ageOf(facts, history.birthDate, date),
    drugs: takenDrugs(reading, history.medications, identify),
    allergies: [
      ...reading.allergies.map((it) => ({ ...it, evidence: it.fact.evidence })),
      ...recordedAllergies(history.allergies),
    ],
    statements: [
      ...stated.filter(({ text }) => !reading.isStruckOff(text)),
      ...recordedStatements(history.problems),
    ],
    results: [
      ...spokenResults(facts, date),
      ...recordedResults(history.results),
    ],
  };
}

/** The first statement that has the words, and holds them as the patient's. */
export function findStated<T extends Statement>(
  statements: T[],
  words: RegExp,
  { mustBeCurrent = false, ofAnyone = false, mustBeSure = false } = {},
): (T & { said: string }) | undefined {
  for (const statement of statements) {
    const match = words.exec(statement.text);
    if (!match) continue;
    const { 0: said, index } = match;
    const held = contextAt(statement.text, index, index + said.length);
    const wasOnceSo =
      !mustBeCurrent &&
      NOT_LATELY.test(statement.text.slice(index + said.length));
    const lead = statement.text.slice(0, index).split(' ').slice(-3).join(' ');
    const isAnothers =
      held.other || isOfAcquaintance(statement.text.slice(0, index));
    const isNotSo =
      FIGURE_OF_SPEECH.test(lead) ||
      (held.negated && !wasOnceSo) ||
      held.conditional ||
      (held.uncertain && mustBeSure) ||
      (isAnothers && !ofAnyone) ||
      (held.past && mustBeCurrent && !OF_LATE.test(statement.text));
    if (!isNotSo) return { ...statement, said };
  }
  return undefined;
}
