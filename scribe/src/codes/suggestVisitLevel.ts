import { suggestCode, type CodeSuggestion } from '@chartwren/core';
import { evidenceOf } from '../note/reading/problems';
import { decisionMaking } from './decisionMaking';
import type { NoteReading } from './noteReading';
import type { Terminology } from './terminology';

export interface LevelSource {
  reading: NoteReading;
  diagnoses: CodeSuggestion[];
  age: number | undefined;
  /** The patient has an earlier final note. */
  isReturning: boolean;
  date: string;
  terminology: Terminology;
}

/** The first age of each band of check-up codes. */
const AGE_BANDS = [0, 1, 5, 12, 18, 40, 65];
const NEW_PATIENT = /\b(?:new patient|establish(?:ing)? care)\b/i;

function visitCodes({ reading, diagnoses, age }: LevelSource) {
  const isCheckUp = /^Z0(?:0|1\.4)/.test(diagnoses[0]?.code ?? '');
  if (isCheckUp && age !== undefined) {
    const band = AGE_BANDS.findLastIndex((from) => age >= from) + 1;
    const basis = `A routine check-up at age ${age}.`;
    return { newCode: `9938${band}`, returningCode: `9939${band}`, basis };
  }
  const { level, why: basis } = decisionMaking(reading);
  return { newCode: `9920${level}`, returningCode: `9921${level}`, basis };
}

/** An E/M level from the note's decisions, never from the recording's length. */
export function suggestVisitLevel(source: LevelSource): CodeSuggestion[] {
  const { reading, isReturning, date, terminology } = source;
  const plans = reading.facts.filter(({ kind }) => kind === 'plan');
  const { newCode, returningCode, basis } = visitCodes(source);
  const asNew = terminology.entry('CPT', newCode, date);
  const asReturning = terminology.entry('CPT', returningCode, date);
  if (plans.length === 0 || !asNew || !asReturning) return [];

  const isNew =
    !isReturning && reading.facts.some(({ text }) => NEW_PATIENT.test(text));
  const choices = [
    { answer: 'New', code: asNew.code, label: asNew.label },
    { answer: 'Established', code: returningCode, label: asReturning.label },
  ];
  const question =
    isNew || isReturning
      ? undefined
      : { text: 'New or established patient?', choices };
  const entry = isNew ? asNew : asReturning;
  return [{ ...suggestCode(entry, evidenceOf(plans)), basis, question }];
}
