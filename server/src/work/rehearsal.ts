import { SOAP_TEMPLATE, type FactKind, type Utterance } from '@chartwren/core';
import { NO_HISTORY } from '@chartwren/scribe/history';
import { draftNote } from '@chartwren/scribe/note/draftNote';
import { todayIn } from '../timeZones';

const SAID: [FactKind, string][] = [
  ['medication', 'Takes lisinopril 20 mg daily.'],
  ['diagnosis', 'Hypertension is not controlled.'],
  ['plan', 'Start amlodipine 5 mg daily.'],
];

/**
 * A throwaway note, with all that is needed to review it. Rule tables load on
 * first use, which should not be while a clinician waits for a draft.
 */
export function rehearsal() {
  const utterances = SAID.map(([, text]): Utterance => ({
    speaker: 0,
    role: 'clinician',
    start: 0,
    end: 0,
    text,
  }));
  const findings = SAID.map(([kind, text], line) => ({
    kind,
    text,
    problem: kind === 'medication' ? null : 'Hypertension',
    first: line,
    last: line,
    corrects: false,
    confidence: 1,
  }));
  const note = draftNote({ utterances, findings, template: SOAP_TEMPLATE });
  return {
    note,
    utterances,
    history: NO_HISTORY,
    date: todayIn(),
  };
}
