import { topicsOf, type Fact, type Topic } from '@chartwren/core';
import { readDrugActions, type DrugVerb } from '../note/reading/drugActions';

/** One sentence of the plan, with what it is about. */
export interface PlanStep {
  fact: Fact;
  topics: Topic[];
  /** What it does with the drugs that it names. */
  drugVerbs: Set<DrugVerb>;
  /** It is decided, and does not hang on an "if". */
  firm: boolean;
}

const NOT_FIRM =
  /^(?:if|consider\w*|may|might|discussed|declined|no|not|do not|avoid)\b/i;

export function planSteps(facts: Fact[]): PlanStep[] {
  return facts
    .filter(({ kind }) => kind === 'plan')
    .map((fact) => ({
      fact,
      topics: topicsOf(fact),
      drugVerbs: new Set(readDrugActions([fact]).map(({ action }) => action)),
      firm: !NOT_FIRM.test(fact.text),
    }));
}

export function doesAny(
  { drugVerbs }: PlanStep,
  ...verbs: DrugVerb[]
): boolean {
  return verbs.some((verb) => drugVerbs.has(verb));
}

/** The clinician is to arrange it. "Advised to check the feet" is no order. */
export function isPromised(
  step: PlanStep,
  topic: 'orders' | 'referrals',
): boolean {
  const byPatient = step.topics.some((other) =>
    ['advice', 'prescriptions', 'precautions'].includes(other),
  );
  return (
    step.firm &&
    step.topics.includes(topic) &&
    (!byPatient || /^(?:order|refer)/i.test(step.fact.text))
  );
}
