import {
  firstOfEach,
  type Chart,
  type Encounter,
  type Medication,
} from './chart';
import { drugLabel } from './drugNames';
import { stepsOf, type PlanStep } from './lastPlan';
import { weighProblems, type WeighedProblem } from './problems';
import { findConcerns, type Concern } from './results';
import { elapsed } from './wording';

/** A dentist does not take up a discharge or a result. */
const DENTAL = /\b(?:dental|gingiv|tooth|teeth|molar|caries)/i;

export const SETTING_NAMES: Record<Encounter['setting'], string> = {
  office: 'Visit',
  urgent: 'Urgent care',
  emergency: 'ED visit',
  inpatient: 'Hospital stay',
};

/** A chart as it stands on one day. The summary and checklist both read it. */
export interface Picture {
  chart: Chart;
  today: string;
  age: number | null;
  problems: WeighedProblem[];
  medications: Medication[];
  concerns: Concern[];
  lastSeen: Encounter | undefined;
  /** Hospital, ED and urgent care since the patient was last seen. */
  acuteCare: Encounter[];
  planSteps: PlanStep[];
}

/** A renewed prescription, or one also reported as taken, is one drug. */
export function distinctMedications({ medications }: Chart): Medication[] {
  return firstOfEach(medications, ({ text }) => drugLabel(text).withDose);
}

export function pictureOf(chart: Chart, today: string): Picture {
  const born = chart.patient?.birthDate;
  const age = born ? elapsed(born, today, 'year') : null;
  const problems = weighProblems(chart.problems, today);
  const encounters = chart.encounters.filter(
    ({ setting, text }) => setting !== 'office' || !DENTAL.test(text),
  );
  const seenAt = encounters.findIndex(({ setting }) => setting === 'office');
  return {
    chart,
    today,
    age,
    problems,
    medications: distinctMedications(chart),
    concerns: findConcerns(chart.results, problems, age),
    lastSeen: encounters[seenAt],
    acuteCare: seenAt < 0 ? encounters : encounters.slice(0, seenAt),
    planSteps: stepsOf(chart.plans[0]),
  };
}
