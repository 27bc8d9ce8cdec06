import type { Utterance } from '@chartwren/core';
import { evidenceOf, type Problem } from '../../note/reading/problems';
import { assertedTokens, citedSentences, SOFTENER } from './asserted';
import { isQualifier, tokensOf, wordsOf } from './vocabulary';

export const ONLY_SOFTENED =
  'The note hedges this because you said "I think". If it is your diagnosis, remove the hedge before you accept the code; if not, code the symptom.';

const AWAITS_PROOF =
  /\b(?:confirm\w*|rule out|pending|versus|differential|(?:could|may|might) (?:also )?be)\b/i;

/**
 * "I think you have a sprain" is how clinicians tell a diagnosis. It is a doubt
 * only if they hedge it in another way too, await proof, or do nothing about it.
 */
function isOnlySoftened(problem: Problem, utterances: Utterance[]): boolean {
  const { name, facts } = problem;
  const isInDoubt = facts.some(
    ({ kind, text, evidence }) =>
      AWAITS_PROOF.test(text) || (kind === 'suspected' && !evidence.length),
  );
  if (isInDoubt || !facts.some(({ kind }) => kind === 'plan')) return false;
  const assessment = facts.filter(({ kind }) => kind === 'suspected');
  const talk = citedSentences(evidenceOf(assessment), utterances).join(' ');
  const from = talk.search(SOFTENER);
  if (from < 0) return false;

  const own = wordsOf(name).filter((word) => !isQualifier(word));
  const naming = tokensOf(talk).filter(({ word }) => own.includes(word));
  const asserted = assertedTokens(talk, naming);
  return (
    asserted.length === naming.length &&
    asserted.some(({ start }) => start > from)
  );
}

/** The problems, with each diagnosis that was only softened taken as made. */
export function withSoftenedDiagnoses(
  problems: Problem[],
  utterances: Utterance[],
): Problem[] {
  return problems.map((problem) =>
    problem.status === 'suspected' && isOnlySoftened(problem, utterances)
      ? { ...problem, status: 'established' }
      : problem,
  );
}
