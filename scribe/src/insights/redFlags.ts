import { splitSentences } from '@chartwren/core';
import { isQuestion } from '../checks/context';
import { clinicianTalk, decisions } from './discussed';
import type { Flag } from './insight';
import { findingRules } from './insightRules';
import { findStated, type Patient, type Statement } from './patient';

/** What is said in passing is just what a note is most likely to lack. */
export function patientSentences({ utterances }: Patient): Statement[] {
  return utterances.flatMap(({ role, text }, index) =>
    role === 'clinician'
      ? []
      : splitSentences(text).map((it) => ({ text: it, evidence: [index] })),
  );
}

/** Whether the plan, or the clinician's talk from then on, has the words. */
export function wasAddressed(
  patient: Patient,
  { evidence: [from = Infinity] }: { evidence: number[] },
  words: RegExp,
): boolean {
  return (
    words.test(decisions(patient)) || words.test(clinicianTalk(patient, from))
  );
}

/** "Go to the ER if it gets worse" deals with nothing that was reported. */
const SAFETY_NET = /[^.?!]*\b(?:if|unless|in case)\b[^.?!]*/gi;
const LONGEST_ADVICE = 200;

function wasTakenUp(patient: Patient, { evidence }: Statement, words: RegExp) {
  const talk = clinicianTalk(patient, evidence[0] ?? Infinity);
  return [decisions(patient), talk]
    .flatMap(splitSentences)
    .map((it) => (it.length < LONGEST_ADVICE ? it.replace(SAFETY_NET, '') : it))
    .some((sentence) => words.test(sentence));
}

export function redFlags(patient: Patient): Flag[] {
  const { facts } = patient.reading;
  // With no plan at all, nothing can be said to have been passed over.
  if (!facts.some(({ kind }) => kind === 'plan')) return [];
  const spoken = patientSentences(patient).filter(
    ({ text }) => !isQuestion(text),
  );
  const reported = [
    ...facts.filter(({ kind }) => kind === 'story' || kind === 'reason'),
    ...spoken,
  ];
  const seen = new Set<Statement['evidence'][number] | undefined>();
  return findingRules().redFlags.flatMap((rule): Flag | [] => {
    const found = findStated(reported, rule.words, { mustBeCurrent: true });
    if (!found || seen.has(found.evidence.at(-1))) return [];
    const context = [...patient.statements, ...spoken];
    if (rule.alongside && !findStated(context, rule.alongside)) return [];
    seen.add(found.evidence.at(-1));
    if (wasTakenUp(patient, found, rule.addressed)) return [];
    const isPlain = found.said.toLowerCase() === rule.name.toLowerCase();
    const quote = isPlain ? '' : ` ("${found.said}")`;
    return {
      kind: 'redFlag',
      severity: 'caution',
      subject: rule.name,
      text: `${rule.name}${quote} came up and the plan does not address it; ${rule.step}.`,
      sources: [found],
    };
  });
}
