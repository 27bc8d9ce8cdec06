import type { Fact, Utterance } from '@chartwren/core';
import { withoutStop } from '../../checks/words';
import { evidenceOf, type Problem } from '../../note/reading/problems';
import type { NoteReading } from '../noteReading';
import type { DiagnosisTable } from '../tables/diagnosisTable';
import { citedSentences } from './asserted';
import { codedFrom, type Coded } from './coded';
import { codeName, codeSentence } from './codeName';
import { isStatus, isSymptom } from './codingRules';
import type { Match } from './matchTerms';
import { isQualifier, isTelling, wordsOf } from './vocabulary';

export interface Visit {
  reading: NoteReading;
  utterances: Utterance[];
  table: DiagnosisTable;
}

const isDisease = ({ rows: [row] }: Match) => !isSymptom(row) && !isStatus(row);

function partialWarning(name: string, matches: Match[]): string | undefined {
  const told = matches.flatMap(({ tokens }) => tokens.map(({ word }) => word));
  const telling = wordsOf(name).filter(isTelling);
  const untold = telling.filter((word) => !told.includes(word));
  return untold.length * 2 >= telling.length && untold.length > 0
    ? `This is the nearest match for "${name}". Search for a closer one.`
    : undefined;
}

/** A heading is often shorter than what was said, so its sources are read too. */
export function establishedCodes(problem: Problem, visit: Visit): Coded[] {
  const { name, evidence } = problem;
  const { table, reading } = visit;
  const assessment = problem.facts.filter(({ kind }) => kind !== 'plan');
  const isRewritten = assessment.some((fact) => fact.evidence.length === 0);
  const spoken = isRewritten ? [] : citedSentences(evidence, visit.utterances);
  const assessed = assessment
    .filter(({ kind, evidence }) => kind === 'diagnosis' || !evidence.length)
    .map(({ text }) => text)
    .filter(Boolean);
  const { facts } = reading;
  const named = codeName({ name, assessed, spoken, facts }, table);
  if (!named.some((match) => !isSymptom(match.rows[0]))) {
    const sentences = spoken.length === 1 ? [...assessed, ...spoken] : assessed;
    const stated = sentences
      .flatMap((text) => codeSentence(text, facts, table))
      .find(isDisease);
    if (stated) return codedFrom([stated], { basis: name, evidence });
  }
  const warning = partialWarning(name, named);
  return codedFrom(named, { basis: name, evidence, warning });
}

/** What is over takes a history code, or none. */
export function resolvedCodes(problem: Problem, { table }: Visit): Coded[] {
  const name = `Personal history of ${problem.name}`;
  const matches = codeName({ name }, table);
  const basis = `${problem.name}, resolved`;
  return codedFrom(matches, { basis, evidence: problem.evidence });
}

export function historyCodes(problem: Problem, { table }: Visit): Coded[] {
  const { name, evidence } = problem;
  return codedFrom(codeName({ name }, table), { basis: name, evidence });
}

function mentions(text: string, name: string): boolean {
  const words = wordsOf(text);
  const own = wordsOf(name).filter((word) => !isQualifier(word));
  const telling = own.filter(isTelling);
  return telling.length > 0
    ? telling.some((word) => words.includes(word))
    : own.length > 0 && own.every((word) => words.includes(word));
}

/** The parts of the plan that take up a condition from the history. */
export function plansFor({ name }: Problem, facts: Fact[]): Fact[] {
  return facts.filter(({ kind, problem, text }) => {
    const [, purpose = ''] = text.split(/\b(?:for|given|because of)\b/);
    return kind === 'plan' && mentions(`${problem ?? ''} ${purpose}`, name);
  });
}

/** A symptom that heads a part of the plan without any diagnosis. */
export function headingCodes({ reading, table }: Visit): Coded[] {
  const { facts, problems } = reading;
  const settled = problems.filter(({ status }) => status !== 'suspected');
  const headings = new Set(facts.flatMap(({ problem }) => problem ?? []));
  return [...headings]
    .filter((name) => !settled.some((problem) => problem.name === name))
    .filter((name) => !reading.isStruckOff(name))
    .flatMap((name) => {
      const own = facts.filter(({ problem }) => problem === name);
      const matches = codeName({ name, facts }, table);
      const isSuspected = own.some(({ kind }) => kind === 'suspected');
      if (isSuspected && partialWarning(name, matches)) return [];
      return codedFrom(matches, { basis: name, evidence: evidenceOf(own) });
    })
    .filter(isSymptom);
}

export function factCodes(fact: Fact, { reading, table }: Visit): Coded[] {
  if (reading.isStruckOff(fact.text)) return [];
  const matches = codeSentence(fact.text, reading.facts, table).sort(
    (a, b) => (a.tokens[0]?.start ?? 0) - (b.tokens[0]?.start ?? 0),
  );
  const basis = withoutStop(fact.text);
  return codedFrom(matches, { basis, evidence: fact.evidence });
}
