import { splitSentences } from '@chartwren/core';
import { CONDITIONS, ideasOf, termsIn } from '../checks/terms';
import { capitalised } from '../checks/words';
import { isAmong } from '../drugs/drugTable';
import { findDrugs } from '../drugs/lexicon';
import { drugKey } from '../note/reading/currentDrugs';
import {
  clinicianTalk,
  names,
  passagesOn,
  patientTalk,
  wasAddressed,
} from './discussed';
import { withSource, type Flag } from './insight';
import { drugRules, findingRules } from './insightRules';
import { findStated, type Patient } from './patient';

const BLAMED =
  /\b(?:side effects?|caus\w+|from (?:the|your)|due to|culprit|blame|related|contribut\w+)\b/i;
const CLOSE_RELATIVE =
  /\b(?:mother|father|mom|dad|parents?|brothers?|sisters?|siblings?|son|daughter)\b/i;
const LONGEST_QUOTE = 120;

/** A drug that may explain the complaint, while no diagnosis does. */
export function sideEffects(patient: Patient): Flag[] {
  const { facts, problems } = patient.reading;
  const reasons = facts.filter(({ kind }) => kind === 'reason');
  const story = facts.filter(({ kind }) => kind === 'story');
  return drugRules().sideEffects.flatMap(
    ({ drugs, symptom, words }): Flag | [] => {
      const taken = patient.drugs.find(
        ({ drug, isNew, isLocal }) =>
          !isNew && !isLocal && isAmong(drug, drugs),
      );
      const found =
        taken &&
        findStated([...reasons, ...story], words, { mustBeCurrent: true });
      if (!taken || !found || /\b(?:left|right)\b/i.test(found.text)) return [];
      const isExplained = problems.some(
        ({ name, status }) =>
          (status === 'established' || status === 'suspected') &&
          !words.test(name) &&
          (termsIn(name, ...CONDITIONS).some(
            ({ term }) => term.group === 'condition',
          ) ||
            /heart failure/i.test(name)),
      );
      const isBlamed = passagesOn(patient, taken).some((it) => BLAMED.test(it));
      // A clinician who asks after the symptom already has the drug in mind.
      const wasAsked = patient.utterances.some(
        ({ role, text }, at) =>
          role === 'clinician' &&
          at < (found.evidence.at(-1) ?? 0) &&
          (words.test(text) || /side effect/i.test(text)),
      );
      if (isExplained || isBlamed || wasAsked || names(found.text, taken))
        return [];
      return {
        kind: 'sideEffect',
        severity: 'info',
        subject: `${drugKey(taken.drug)} ${symptom}`,
        text: `${capitalised(withSource(taken.name, taken))} can cause ${symptom}, which was reported; consider whether the drug explains it.`,
        sources: [taken, found],
      };
    },
  );
}

export function skippedOverCost(patient: Patient): Flag[] {
  const { words, skipping, addressed } = findingRules().cost;
  const found = [...patient.reading.facts, ...patientTalk(patient)].find(
    ({ text }) =>
      words.test(text) &&
      skipping.test(text) &&
      (findDrugs(text).length > 0 || /pill|dose|medic|inhaler|tak/i.test(text)),
  );
  if (!found || wasAddressed(patient, found, addressed)) return [];
  const name = findDrugs(found.text)[0]?.name ?? 'medication';
  return [
    {
      kind: 'cost',
      severity: 'info',
      subject: '',
      text: `Doses of ${name} are being skipped because of cost; consider a cheaper drug or an assistance program.`,
      sources: [found],
    },
  ];
}

export function unansweredQuestions(patient: Patient): Flag[] {
  const { words, answers } = findingRules().questions;
  const sentences = patientTalk(patient).flatMap(({ text, evidence }) =>
    splitSentences(text).map((sentence) => ({ text: sentence, evidence })),
  );
  return sentences.flatMap((asked): Flag | [] => {
    const {
      text,
      evidence: [index = 0],
    } = asked;
    const isQuestion = text.endsWith('?') && text.length <= LONGEST_QUOTE;
    if (!isQuestion || !words.test(text)) return [];
    const reply = patient.utterances
      .slice(index + 1)
      .find(({ role }) => role === 'clinician');
    if (!reply || answers.test(reply.text.slice(0, LONGEST_QUOTE / 2)))
      return [];
    const later = ideasOf(clinicianTalk(patient, index));
    const subjects = [...ideasOf(text.replace(words, ''))];
    if (!subjects.length || subjects.some((idea) => later.has(idea))) return [];
    return {
      kind: 'question',
      severity: 'info',
      subject: text,
      text: `"${text}" was asked and no answer was heard; follow up with the patient.`,
      sources: [asked],
    };
  });
}

export function familyScreening(patient: Patient): Flag[] {
  const { family, facts } = patient.reading;
  const written = facts.map(({ text }) => text).join(' ');
  return findingRules().familyScreening.flatMap((rule): Flag | [] => {
    const found = family.find(
      ({ relative, condition, age }) =>
        rule.words.test(condition) &&
        (rule.anyRelative || CLOSE_RELATIVE.test(relative)) &&
        (age ?? Number.MAX_VALUE) <= (rule.byAge ?? Infinity),
    );
    if (!found) return [];
    if (rule.addressed.test(`${written} ${clinicianTalk(patient)}`)) return [];
    const { relative, condition, age, fact } = found;
    const who = `${relative.toLowerCase()}${age ? `, at age ${age}` : ''}`;
    const what = rule.words.exec(condition)?.[0] ?? condition;
    return {
      kind: 'screening',
      severity: 'info',
      subject: rule.step,
      text: `Family history of ${what} (${who}) may change screening; ${rule.step}.`,
      sources: [fact],
    };
  });
}
