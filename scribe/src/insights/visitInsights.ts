import { createHash } from 'node:crypto';
import { LIMITS, type Insight } from '@chartwren/core';
import type { NoteReading } from '../codes/noteReading';
import type { Terminology } from '../codes/terminology';
import { evidenceOf } from '../note/reading/problems';
import { allergyCautions } from './allergyCautions';
import { conditionCautions } from './conditionCautions';
import { contradictions } from './contradictions';
import { doseCautions } from './doseCautions';
import { drugPairCautions } from './drugPairCautions';
import { familyScreening } from './familyScreening';
import type { Flag } from './insight';
import { missingMonitoring, unplannedResults } from './monitoring';
import { patientOf, type Patient, type PatientSource } from './patient';
import { redFlags } from './redFlags';
import { sideEffects } from './sideEffects';
import { skippedOverCost } from './skippedOverCost';
import { unansweredQuestions } from './unansweredQuestions';
import { identifyDrug, unlistedDrugs } from './unlistedDrugs';

/** In order of importance. */
const RULES = [
  allergyCautions,
  redFlags,
  doseCautions,
  conditionCautions,
  drugPairCautions,
  contradictions,
  unplannedResults,
  skippedOverCost,
  missingMonitoring,
  sideEffects,
  unansweredQuestions,
  familyScreening,
];

/** A drug's danger must be seen before its mark is cleared, while the patient may still be there. */
const RULES_FOR_MARKED = [
  allergyCautions,
  doseCautions,
  conditionCautions,
  drugPairCautions,
];

interface VisitSource extends PatientSource {
  terminology: Terminology;
  /** The note read with its marked sentences, when it has some. */
  ifMarksHold?: NoteReading;
}

/** Cautions first, and of each severity what this visit touched before the rest. */
function rankOf({ severity, sources }: Flag): number {
  const isOnlyRecord = sources.every(({ item }) => item);
  return (severity === 'caution' ? 0 : 2) + Number(isOnlyRecord);
}

function idOf({ kind, subject }: Flag): string {
  const digest = createHash('sha256').update(subject).digest('hex');
  return `${kind}-${digest.slice(0, 12)}`;
}

function cautionsIfMarksHold(patient: Patient): Flag[] {
  return RULES_FOR_MARKED.flatMap((rule) => rule(patient))
    .filter(({ severity }) => severity === 'caution')
    .map((flag) => ({
      ...flag,
      text: `If the marked text is right: ${flag.text}`,
    }));
}

export function visitInsights(
  { terminology, ifMarksHold, ...source }: VisitSource,
  previous: Insight[],
): Insight[] {
  const identify = (name: string) => identifyDrug(name, terminology);
  const patient = patientOf(source, identify);
  const markedPatient =
    ifMarksHold &&
    patientOf({ ...source, reading: ifMarksHold }, identify, patient.lines);
  const flags = [
    ...RULES.flatMap((rule) => rule(patient)),
    ...unlistedDrugs(source.reading.drugs, terminology),
    ...(markedPatient ? cautionsIfMarksHold(markedPatient) : []),
  ].sort((a, b) => rankOf(a) - rankOf(b));

  const insights = new Map<string, Insight>();
  for (const flag of flags) {
    const { text, severity, sources } = flag;
    const id = idOf(flag);
    if (insights.has(id)) continue;
    const state = previous.find((old) => old.id === id)?.state ?? 'open';
    insights.set(id, {
      id,
      text,
      severity,
      state,
      evidence: evidenceOf(sources),
    });
  }
  return [...insights.values()].slice(0, LIMITS.insights);
}
