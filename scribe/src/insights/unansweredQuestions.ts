import { splitSentences } from '@chartwren/core';
import { ideasOf } from '../checks/terms';
import { clinicianTalk, patientTalk } from './discussed';
import type { Flag } from './insight';
import { findingRules } from './insightRules';
import type { Patient } from './patient';

const LONGEST_QUOTE = 120;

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
