import {
  suggestCode,
  type CodeQuestion,
  type CodeSuggestion,
  type FactKind,
} from '@chartwren/core';
import { termsIn } from '../../checks/terms';
import type { Problem } from '../../note/reading/problems';
import type { DiagnosisTable } from '../tables/diagnosisTable';
import type { Coded, Visit } from './coded';
import { codingRules, isStatus, isSymptom, isUnder } from './codingRules';
import { combine } from './combine';
import { factCodes, takenUpCodes, unassessedCodes } from './mentionCodes';
import {
  establishedCodes,
  headingCodes,
  nameCodes,
  plansFor,
  resolvedCodes,
} from './problemCodes';
import { statusCodes } from './statusCodes';
import { spokenPart } from './titles';
import { isTelling, wordsOf } from './vocabulary';

const FOLLOW_UP = /^(?:follow[- ]?up|recheck|management) (?:of|for|on) /i;

function codesOfKind(kind: FactKind, visit: Visit): Coded[] {
  return visit.reading.facts
    .filter((fact) => fact.kind === kind)
    .flatMap((fact) => factCodes(fact, visit));
}

function firstSymptoms(visit: Visit): Coded[] {
  for (const fact of visit.reading.facts) {
    const told = fact.kind === 'story' ? factCodes(fact, visit) : [];
    if (told.some(isSymptom)) return told.filter(isSymptom);
  }
  return [];
}

/** The complaint is coded for as long as no diagnosis accounts for it. */
function reasonCodes(visit: Visit): Coded[] {
  const { problems } = visit.reading;
  const isOpen =
    problems.some(({ status }) => status === 'suspected') ||
    problems.every(
      ({ status, name }) =>
        status !== 'established' || termsIn(name, 'chronic condition').length,
    );
  const stated = codesOfKind('reason', visit).filter(
    (coded) =>
      isUnder(coded, codingRules().encounters) ||
      (isOpen && isSymptom(coded)) ||
      (FOLLOW_UP.test(coded.basis) && !problems.some(isAssessed)),
  );
  const needsSymptom =
    stated.every(isStatus) &&
    (problems[0]?.status === 'suspected' ||
      (stated.length === 0 && !problems.some(isAssessed)));
  return needsSymptom ? [...stated, ...firstSymptoms(visit)] : stated;
}

function isAssessed({ status }: Problem): boolean {
  return status === 'established' || status === 'suspected';
}

function addressedCodes(problem: Problem, visit: Visit): Coded[] {
  if (problem.status === 'established') return establishedCodes(problem, visit);
  if (problem.status === 'suspected') return [];
  const affectsCare =
    problem.facts.some(({ kind }) => kind === 'diagnosis') ||
    plansFor(problem, visit.reading.facts).length > 0;
  if (!affectsCare) return [];
  return problem.status === 'history'
    ? nameCodes(problem, visit)
    : resolvedCodes(problem, visit);
}

/** A heading has the last word on its category, and so has a doubt about it. */
function unheadedCodes(visit: Visit, headed: Coded[]): Coded[] {
  const { problems } = visit.reading;
  if (!problems.some(isAssessed)) return unassessedCodes(visit);
  const doubted = problems
    .filter(({ status }) => status === 'suspected')
    .flatMap((problem) => nameCodes(problem, visit));
  const spokenFor = [...headed, ...doubted];
  return takenUpCodes(visit).filter(
    (coded) => !spokenFor.some((other) => isSameCondition(coded, other)),
  );
}

function isSameCondition(a: Coded, b: Coded): boolean {
  const telling = wordsOf(spokenPart(a.label)).filter(isTelling);
  return (
    a.code.slice(0, 3) === b.code.slice(0, 3) ||
    wordsOf(`${spokenPart(b.label)} ${b.basis}`).some((word) =>
      telling.includes(word),
    )
  );
}

function listedQuestion(
  code: string,
  table: DiagnosisTable,
): CodeQuestion | undefined {
  const { text, choices = {} } = codingRules().questions[code] ?? {};
  const valid = Object.entries(choices).flatMap(([answer, choice]) => {
    const row = table.row(choice);
    return row ? { answer, code: row.code, label: row.label } : [];
  });
  return text && valid.length > 0 ? { text, choices: valid } : undefined;
}

/** What was addressed or affected care, the main reason first. */
export function suggestDiagnoses(visit: Visit): CodeSuggestion[] {
  const { reading, table } = visit;
  const { problems } = reading;
  const addressed = problems.flatMap((it) => addressedCodes(it, visit));
  const reasons = reasonCodes(visit);
  const isReasonFirst =
    problems[0]?.status !== 'established' || !reasons.every(isSymptom);
  const ordered = isReasonFirst ? [reasons, addressed] : [addressed, reasons];
  const known = problems
    .filter(({ status }) => status === 'history')
    .flatMap((problem) => nameCodes(problem, visit));
  const headed = [...ordered.flat(), ...headingCodes(visit)];
  const codes = combine(
    [...headed, ...unheadedCodes(visit, headed)],
    known,
    table,
  );

  return combine([...codes, ...statusCodes(visit, codes)], [], table).map(
    ({ code, label, evidence, basis, question, warning }) => ({
      ...suggestCode({ system: 'ICD-10-CM', code, label }, evidence),
      basis,
      question: question ?? listedQuestion(code, table),
      warning,
    }),
  );
}
