import type { Fact } from '@chartwren/core';
import { contextAt } from '../checks/context';
import { termsIn } from '../checks/terms';
import type { Problem } from '../note/reading/problems';
import { isAmong } from '../drugs/drugTable';
import type { NoteReading } from './noteReading';

/** One of the three parts of medical decision making. */
export interface Element {
  /** 2 is minimal, 3 low, 4 moderate and 5 high, as in the visit codes. */
  level: number;
  why: string;
}

const NOT_AT_GOAL =
  /\b(?:uncontrolled|(?:not|poorly) (?:well[- ])?controlled|not at goal|above (?:goal|target)|elevated|worse\w*|exacerbation|flar\w+|progress\w+)\b/i;
const SYSTEMIC =
  /\b(?:pneumonia|pyelonephritis|colitis|diverticulitis|fracture|concussion)\b/i;
const SERIOUS =
  /\b(?:cancer|malignan\w+|mass|lump|angina|embol\w+|thromb\w+|DVT|TIA|stroke|heart failure|lymphoma|melanoma)\b/i;
const TO_HOSPITAL =
  /^(?:admit|send|transfer|refer to (?:the )?(?:emergency|ER|ED|hospital)|(?:advised to )?go(?:ing)? (?:straight |directly )?to (?:the )?(?:emergency|ER|ED|hospital) (?:\w+ )?(?:now|today))/i;
const SURGERY =
  /^schedule .*\b(?:surgery|repair|replacement|reconstruction|arthroscopy|\w+ectomy|\w+plasty)\b/i;
const OVER_THE_COUNTER = [
  'acetaminophen',
  'aspirin',
  'antacid',
  'antihistamine',
  'laxative',
  'multivitamin',
  'guaifenesin',
  'dextromethorphan',
  'melatonin',
];

function problemsElement(problems: Problem[]): Element {
  const assessed = problems.filter(
    ({ status }) => status === 'established' || status === 'suspected',
  );
  const chronic = assessed.filter(
    ({ name, status }) =>
      status === 'established' && termsIn(name, 'chronic condition').length,
  );
  const unstable = chronic.find(({ name, facts }) =>
    [name, ...facts.filter(isAssessment).map(({ text }) => text)].some((text) =>
      states(text, NOT_AT_GOAL),
    ),
  );
  const grave = assessed.find(
    (it) =>
      !chronic.includes(it) &&
      (SYSTEMIC.test(it.name) || SERIOUS.test(it.name)),
  );
  if (unstable) return { level: 4, why: `${unstable.name} is not at goal` };
  if (chronic.length > 1) {
    return { level: 4, why: `${chronic.length} chronic illnesses` };
  }
  if (grave) return { level: 4, why: `${grave.name} may be serious` };
  if (chronic.length > 0) return { level: 3, why: 'a stable chronic illness' };
  return assessed.length > 0
    ? { level: 3, why: 'an uncomplicated illness or injury' }
    : { level: 2, why: 'no diagnosis is stated' };
}

function isAssessment({ kind }: Fact): boolean {
  return kind !== 'plan';
}

function states(text: string, wording: RegExp): boolean {
  const match = wording.exec(text);
  const end = match ? match.index + match[0].length : 0;
  return match !== null && !contextAt(text, match.index, end).negated;
}

function dataElement(facts: Fact[]): Element {
  const tests = facts
    .filter(
      ({ kind, text }) =>
        kind === 'result' || (kind === 'plan' && /^order/i.test(text)),
    )
    .flatMap(({ text }) => termsIn(text, 'test').map(({ term }) => term.name));
  const count = new Set(tests).size;
  const why = `${count} ${count === 1 ? 'test' : 'tests'} ordered or reviewed`;
  return { level: Math.max(2, Math.min(4, count + 1)), why };
}

function riskElement({ facts, drugs }: NoteReading): Element {
  const plans = facts.filter(({ kind }) => kind === 'plan');
  const managed = drugs.filter(({ fact }) => fact.kind === 'plan');
  const prescribed = managed.some(
    ({ drug, dose }) =>
      drug &&
      !isAmong(drug, OVER_THE_COUNTER) &&
      !(
        isAmong(drug, ['ibuprofen', 'naproxen']) &&
        !(parseInt(dose ?? '') >= 500)
      ),
  );
  if (plans.some(({ text }) => TO_HOSPITAL.test(text))) {
    return { level: 5, why: 'a decision on hospital care' };
  }
  if (prescribed) return { level: 4, why: 'prescription drugs managed' };
  if (plans.some(({ text }) => SURGERY.test(text))) {
    return { level: 4, why: 'a decision for surgery' };
  }
  const isTreated = plans.some(({ text }) =>
    /^(?:start|refer|performed|administered)/i.test(text),
  );
  return managed.length > 0 || isTreated
    ? { level: 3, why: 'over-the-counter drugs, therapy or a minor procedure' }
    : { level: 2, why: 'advice only' };
}

const LEVEL_NAMES = ['', '', 'minimal', 'low', 'moderate', 'high'];

/** The level that two of the three elements reach, with the reasoning. */
export function decisionMaking(reading: NoteReading): Element {
  const elements = Object.entries({
    Problems: problemsElement(reading.problems),
    Data: dataElement(reading.facts),
    Risk: riskElement(reading),
  });
  const [, level = 2] = elements.map(([, it]) => it.level).sort();
  const why = elements
    .map(([name, it]) => `${name} ${LEVEL_NAMES[it.level]}: ${it.why}.`)
    .join(' ');
  return { level, why };
}
