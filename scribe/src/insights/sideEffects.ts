import { termsIn } from '../checks/terms';
import { isAmong } from '../drugs/drugTable';
import { drugKey } from '../note/reading/currentDrugs';
import { capitalised } from '../text/words';
import { names, passagesOn } from './discussed';
import { withSource, type Flag } from './insight';
import { drugRules } from './insightRules';
import { findStated, type Patient, type Statement } from './patient';

const BLAMED =
  /\b(?:side effects?|caus\w+|from (?:the|your)|due to|culprit|blame|related|contribut\w+)\b/i;

function isDiagnosed({ reading }: Patient, symptom: RegExp): boolean {
  return reading.problems.some(
    ({ name, status }) =>
      (status === 'established' || status === 'suspected') &&
      !symptom.test(name) &&
      (termsIn(name, 'condition').length > 0 || /heart failure/i.test(name)),
  );
}

/** A clinician who asks after the symptom already has the drug in mind. */
function wasAsked(
  patient: Patient,
  answer: Statement,
  symptom: RegExp,
): boolean {
  return patient.utterances
    .slice(0, answer.evidence.at(-1) ?? 0)
    .some(
      ({ role, text }) =>
        role === 'clinician' &&
        (symptom.test(text) || /side effect/i.test(text)),
    );
}

/** A drug that may explain the complaint, while no diagnosis does. */
export function sideEffects(patient: Patient): Flag[] {
  const reported = patient.reading.facts.filter(
    // A drug seldom acts on one side only.
    ({ kind, text }) =>
      (kind === 'reason' || kind === 'story') &&
      !/\b(?:left|right)\b/i.test(text),
  );
  return drugRules().sideEffects.flatMap((rule): Flag | [] => {
    const { drugs, symptom, words } = rule;
    const taken = patient.drugs.find(
      ({ drug, isNew, isLocal }) => !isNew && !isLocal && isAmong(drug, drugs),
    );
    const found = taken && findStated(reported, words, { mustBeCurrent: true });
    if (!taken || !found) return [];
    const isKnown =
      isDiagnosed(patient, words) ||
      wasAsked(patient, found, words) ||
      names(found.text, taken) ||
      passagesOn(patient, taken).some((text) => BLAMED.test(text));
    if (isKnown) return [];
    return {
      kind: 'sideEffect',
      severity: 'info',
      subject: `${drugKey(taken.drug)} ${symptom}`,
      text: `${capitalised(withSource(taken.name, taken))} can cause ${symptom}, which was reported; consider whether the drug explains it.`,
      sources: [taken, found],
    };
  });
}
