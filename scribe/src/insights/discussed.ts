import { splitSentences } from '@chartwren/core';
import { isQuestion } from '../checks/context';
import { isClinician } from '../codes/diagnoses/asserted';
import type { DrugName } from '../drugs/drugTable';
import { findDrugs } from '../drugs/lexicon';
import { covers } from '../note/reading/currentDrugs';
import type { Patient, Statement } from './patient';
import type { Taken } from './takenDrugs';

/** Talk that weighs a risk, as against talk that only names both things. */
const WEIGHING =
  /\b(?:interact\w*|risks?|risky|careful\w*|cautio\w+|despite|even (?:though|with)|aware|safer?|unsafe|dangerous|mix\w*|combin(?:e|ing)|(?:adjust|reduc|lower)\w* (?:\w+ )?dos\w+|dose[- ](?:adjust|reduc)\w+|hard on|benefits?|keep (?:a close|an) eye|monitor\w*|watch\w*|cross[- ]?react\w*|can (?:raise|worsen|affect|hurt|harm|trigger))\b/i;
const REACH_CHARACTERS = 220;

/** What the clinician stated, from an utterance on. Asking is not dealing with. */
export function clinicianTalk({ utterances }: Patient, from = 0): string {
  return utterances
    .slice(from)
    .filter(isClinician)
    .flatMap(({ text }) => splitSentences(text))
    .filter((sentence) => !(sentence.length < 200 && isQuestion(sentence)))
    .join(' ');
}

/** The note's assessment and plan, typed text included. */
export function decisions({ reading }: Patient): string {
  const kinds = ['diagnosis', 'suspected', 'reasoning', 'plan'];
  return reading.facts
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ problem, text }) => `${problem ?? ''}. ${text}`)
    .join(' ');
}

export function names(text: string, { drug }: Taken): boolean {
  return findDrugs(text).some((mention) => covers(mention, drug));
}

/** Many rules ask, and a long visit is slow to search. */
const passages = new WeakMap<Patient, { drug: DrugName; text: string }[]>();

function readPassages(patient: Patient) {
  const typed = patient.reading.facts
    .filter(({ evidence }) => evidence.length === 0)
    .map(({ text }) => text);
  return [clinicianTalk(patient), typed.join(' ')].flatMap((talk) =>
    findDrugs(talk).map((drug) => {
      const from = Math.max(0, drug.start - REACH_CHARACTERS);
      return { drug, text: talk.slice(from, drug.end + REACH_CHARACTERS) };
    }),
  );
}

/** What the clinician said or wrote around each mention of a drug. */
export function passagesOn(patient: Patient, taken: Taken): string[] {
  const all = passages.get(patient) ?? readPassages(patient);
  passages.set(patient, all);
  return all
    .filter(({ drug }) => covers(drug, taken.drug))
    .map(({ text }) => text);
}

/** Whether the clinician weighed a drug against whatever `namesOther` finds. */
export function wasWeighed(
  patient: Patient,
  taken: Taken,
  namesOther: (sentence: string) => boolean,
): boolean {
  return passagesOn(patient, taken)
    .flatMap(splitSentences)
    .some((sentence) => WEIGHING.test(sentence) && namesOther(sentence));
}

/** Whether the plan, or the clinician's talk from then on, has the words. */
export function wasAddressed(
  patient: Patient,
  { evidence: [from = Infinity] }: Statement,
  words: RegExp,
): boolean {
  return (
    words.test(decisions(patient)) || words.test(clinicianTalk(patient, from))
  );
}

/** What the patient, or a companion, said. */
export function patientTalk({ utterances }: Patient): Statement[] {
  return utterances.flatMap(({ role, text }, index) =>
    role === 'clinician' ? [] : { text, evidence: [index] },
  );
}
