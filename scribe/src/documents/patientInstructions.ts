import type { Fact, Topic } from '@chartwren/core';
import { readProblems } from '../note/reading/problems';
import { asSentence } from '../text/words';
import { headedList, paragraphs } from './layout';
import { explainedOnce, inPlainTerms } from './plainTerms';
import { doesAny, isPromised, planSteps, type PlanStep } from './planSteps';
import { toPatient } from './toPatient';

/** In the order that they are printed. */
export const INSTRUCTION_HEADINGS = {
  start: 'Medicines to start',
  stop: 'Medicines to stop',
  change: 'Medicines to change',
  keep: 'Medicines to keep taking',
  done: 'What we did today',
  home: 'What to do',
  orders: 'Tests and care we ordered',
  referrals: 'Who else you will see',
  talk: 'What we talked about',
  later: 'What may come next',
  followUp: 'Your next visit',
  warnings: 'When to get help',
};
type Part = keyof typeof INSTRUCTION_HEADINGS;

const NO_PLAN = 'The note for this visit lists no next steps.';

function drugPart(step: PlanStep): Part | undefined {
  const starts = doesAny(step, 'start');
  const stops = doesAny(step, 'stop');
  const changes =
    doesAny(step, 'increase', 'decrease', 'hold') ||
    (doesAny(step, 'continue') && /^(?:change|switch)/i.test(step.fact.text));
  if (changes || (starts && stops)) return 'change';
  if (starts) return 'start';
  if (stops) return 'stop';
  return doesAny(step, 'continue', 'refill') ? 'keep' : undefined;
}

function otherPart(step: PlanStep): Part {
  const { text } = step.fact;
  const about = (topic: Topic) => step.topics.includes(topic);
  if (about('procedures')) return 'done';
  if (isPromised(step, 'referrals')) return 'referrals';
  if (/^(?:discussed|declined)/i.test(text)) return 'talk';
  if (
    about('followUp') &&
    /^(?!if)[^,]*\d/i.test(text.split(/\bif\b/)[0] ?? '')
  )
    return 'followUp';
  if (about('precautions')) return 'warnings';
  if (about('followUp')) return 'followUp';
  if (isPromised(step, 'orders')) return 'orders';
  if (/^(?:if|consider)/i.test(text) || doesAny(step, 'conditional'))
    return 'later';
  const isForHome =
    about('advice') || about('restrictions') || about('prescriptions');
  return isForHome ? 'home' : 'talk';
}

function findings(facts: Fact[]): string[] {
  const assessed = facts.filter(({ kind }) => kind !== 'history');
  return readProblems(assessed).map(({ name, status }) => {
    const remark = { suspected: ' (not yet certain)', resolved: ' (now gone)' };
    const isRemarked = status === 'suspected' || status === 'resolved';
    return asSentence(inPlainTerms(name) + (isRemarked ? remark[status] : ''));
  });
}

/** Every step of the plan, once, in plain words and under what it asks for. */
export function patientInstructions(facts: Fact[]): string {
  const steps = planSteps(facts).map((step) => {
    const forDrugs = drugPart(step);
    return {
      part: forDrugs ?? otherPart(step),
      line: toPatient(step.fact.text, forDrugs !== undefined),
    };
  });
  const lists = Object.entries(INSTRUCTION_HEADINGS).map(([name, heading]) =>
    headedList(
      heading,
      steps.filter(({ part }) => part === name).map(({ line }) => line),
    ),
  );
  const seenFor = headedList('What we saw you for', findings(facts));
  return explainedOnce(
    paragraphs(seenFor, ...(steps.length > 0 ? lists : [NO_PLAN])),
  );
}
