import {
  suggestCode,
  type CodeQuestion,
  type CodeSuggestion,
} from '@chartwren/core';
import type { Problem } from '../../note/reading/problems';
import type { DiagnosisTable } from '../tables/diagnosisTable';
import { agendaCodes } from './agendaCodes';
import type { Coded, Visit } from './coded';
import { codingRules, isSymptom } from './codingRules';
import { combine } from './combine';
import { takenUpCodes, unassessedCodes } from './mentionCodes';
import {
  establishedCodes,
  headingCodes,
  nameCodes,
  plansFor,
  resolvedCodes,
} from './problemCodes';
import { followedCodes, isAssessed, reasonCodes } from './reasonCodes';
import { statusCodes } from './statusCodes';
import { spokenPart } from './titles';
import { isTelling, wordsOf } from './vocabulary';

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

/** A heading has the last word on its category, even one that doubts or closes it. */
function unheadedCodes(visit: Visit, headed: Coded[]): Coded[] {
  const { problems } = visit.reading;
  if (!problems.some(isAssessed)) {
    return [...followedCodes(visit), ...unassessedCodes(visit)];
  }
  const doubted = problems
    .filter(({ status }) => status === 'suspected' || status === 'resolved')
    .flatMap((problem) => nameCodes(problem, visit));
  const spokenFor = [...headed, ...doubted];
  return [followedCodes, takenUpCodes, agendaCodes]
    .flatMap((find) => find(visit))
    .filter(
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
