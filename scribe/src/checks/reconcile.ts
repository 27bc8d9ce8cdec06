import type { Line } from '../findings/finding';
import { covers, isSameDrug } from '../note/reading/currentDrugs';
import type { DrugAction } from '../note/reading/drugActions';
import { capitalised } from '../text/words';
import { settled } from './checkFindings';
import { drugActionsOf, type Claim } from './claim';
import { movesDose } from './rules/heldDrug';
import { around, isClinician, only } from './talk/passage';
import { findQuantities, firstValue } from './talk/quantities';
import { retractionOf } from './talk/retractions';
import { spokenDrugs } from './talk/spokenDrugs';

const UNNAMED_ORDER =
  /^(?:Start|Stop|Hold|Increase|Decrease) (?:the medication\b|[\d.]+ (?:mg|mcg|units)(?:\.|,? (?:\d|daily|once|twice|every|at|for|as)\b))/;
const NEW_DOSE = /^(?:Change|Increase|Decrease) (\S+) to (?=\d)/;
const FOR_A_TIME = /^for (?:about )?[\d-]+ (?:day|week|month)s?$/;
const ONLY_ITS_KIND =
  /^Start (?:an? )?(?:\w+\.|antibiotics? (?:for|to) (?!.*\bif\b)\D+)$/;
/** Nobody is told to go on with a drug at once. */
const AT_ONCE = /\b(?:immediately|(?:right|straight) away|as soon as)\b/;
const REACH = 10;

const soundActions = (claim: Claim) =>
  claim.doubt ? [] : drugActionsOf(claim).filter(({ drug }) => drug);

/** A drug that is already taken is continued or changed, not started. */
function restated(claim: Claim, order: DrugAction, taken: DrugAction): Claim {
  if (
    order.dose &&
    taken.dose &&
    firstValue(order.dose) !== firstValue(taken.dose)
  ) {
    return {
      ...claim,
      text: claim.text.replace(/^Start (\S+) (?=\d)/, 'Change $1 to '),
    };
  }
  const verb = /\brefills?\b/.test(claim.text) ? 'Refill' : 'Continue';
  const isUnchanged =
    (!order.dose || taken.dose) &&
    (!order.frequency || order.frequency === taken.frequency);
  return isUnchanged
    ? { ...claim, text: claim.text.replace(/^Start/, verb) }
    : claim;
}

/** An order that was said again for its schedule keeps the dose it was first given. */
function withFirstDose(
  claim: Claim,
  { drug, dose }: DrugAction,
  lines: Line[],
): Claim {
  if (!drug || dose) return claim;
  const [spoken, another] = spokenDrugs(lines, around(claim, REACH, 0)).filter(
    (said) =>
      said.dose && covers(drug, said.drug) && isClinician(lines, said.index),
  );
  const [value] = findQuantities(spoken?.dose ?? '');
  if (
    !spoken ||
    !value ||
    another ||
    retractionOf(value, lines, only(spoken.index))
  )
    return claim;
  const text = `${claim.text.slice(0, drug.end)} ${spoken.dose}${claim.text.slice(drug.end)}`;
  return { ...claim, text, first: Math.min(claim.first, spoken.index) };
}

/** A patient who takes nothing has no dose to change, unless the talk shows one. */
function asNewDrug(claim: Claim, lines: Line[]): Claim[] {
  const drug = drugActionsOf(claim)[0]?.drug;
  const isNew = spokenDrugs(lines, { first: 0, last: claim.last })
    .filter((said) => drug && covers(drug, said.drug))
    .every(
      ({ index, intent, asked }) =>
        isClinician(lines, index) && !asked && (!intent || intent === 'start'),
    );
  return drug && isNew
    ? settled(
        { ...claim, text: claim.text.replace(NEW_DOSE, 'Start $1 ') },
        lines,
      )
    : [claim];
}

function isPrescription({ name, fact: { text } }: DrugAction): boolean {
  return (
    text.startsWith(`Order ${name}`) &&
    !/\b(?:injection|infusion|shot|test|level|monitor)/.test(text)
  );
}

/** True when another line of the plan already says this of the drug. */
function isRedundant(
  { text }: Claim,
  order: DrugAction,
  same: DrugAction[],
): boolean {
  const plans = same.filter(({ fact }) => fact.kind === 'plan');
  if (order.action === 'continue') {
    return plans.some(
      ({ action, directions }) =>
        (action === 'refill' ||
          (action === 'start' && plans.length === same.length)) &&
        directions.startsWith(order.directions),
    );
  }
  // The prescription for a dose that was just changed.
  if (order.action === 'start' && order.dose) {
    return plans.some(
      ({ action, name, directions }) =>
        movesDose(action) &&
        name === order.name &&
        directions === order.directions,
    );
  }
  if (order.action === 'declined') {
    return (
      !text.includes(';') &&
      plans.some(
        ({ action, fact }) => action === 'declined' && fact.text.includes(';'),
      )
    );
  }
  return (
    isPrescription(order) && plans.some(({ action }) => action !== 'mentioned')
  );
}

/** "Start antibiotics" adds nothing to "Start amoxicillin". */
function isNamedElsewhere(
  { text, problem }: Claim,
  { drug: kind }: DrugAction,
  all: DrugAction[],
): boolean {
  if (kind?.kind !== 'class' || !ONLY_ITS_KIND.test(text)) return false;
  return all.some(
    ({ action, drug, fact }) =>
      action === 'start' &&
      fact.problem === problem &&
      drug &&
      drug.kind !== 'class' &&
      covers(kind, drug),
  );
}

function reconciled(claim: Claim, all: DrugAction[], lines: Line[]): Claim[] {
  const [order, another] = soundActions(claim);
  if (!order || another) return [claim];
  const same = all.filter(
    (other) => other !== order && isSameDrug(other, order),
  );
  const isStopped = same.some(({ fact }) =>
    fact.text.startsWith('No longer takes'),
  );
  if (isStopped && /^(?:Takes|Continue)\b/.test(claim.text)) {
    return [
      {
        ...claim,
        doubt: `${capitalised(order.name)} was also heard as stopped.`,
      },
    ];
  }
  // The prescription may be the only line that gives the dose.
  const plans = same.filter(({ fact }) => fact.kind === 'plan');
  const verb = /^(?:Start|Continue|Refill)\b/.exec(plans[0]?.fact.text ?? '');
  if (
    verb &&
    order.dose &&
    isPrescription(order) &&
    plans.every(({ dose }) => !dose)
  )
    return [{ ...claim, text: claim.text.replace(/^Order/, verb[0]) }];
  if (claim.kind === 'plan' && isRedundant(claim, order, same)) return [];
  // "Keep it up for 3 weeks", of a drug that starts today, is part of that order.
  const isNew =
    same.length > 0 && same.every(({ action }) => action === 'start');
  if (order.action === 'continue' && isNew && FOR_A_TIME.test(order.directions))
    return [{ ...claim, text: claim.text.replace(/^Continue/, 'Start') }];
  if (order.action !== 'start') return [claim];
  if (isNamedElsewhere(claim, order, all)) return [];
  const taken = same.find(
    ({ action, name, fact }) =>
      action === 'takes' && name === order.name && fact.kind === 'medication',
  );
  const isRestart = same.some(({ action }) =>
    ['past', 'stop', 'hold'].includes(action),
  );
  if (taken && !isRestart && !AT_ONCE.test(claim.text))
    return [restated(claim, order, taken)];
  return [claim.corrects ? withFirstDose(claim, order, lines) : claim];
}

/** Makes what the note says of each drug agree with the rest of it. */
export function reconcileDrugs(claims: Claim[], lines: Line[]): Claim[] {
  const all = claims.flatMap(soundActions);
  const takesNothing =
    claims.some(({ text }) =>
      /^Takes no (?:other )?medications\.$/.test(text),
    ) && all.every(({ fact }) => fact.kind === 'plan');
  return claims.flatMap((claim) => {
    const { text, last, doubt } = claim;
    if (takesNothing && NEW_DOSE.test(text)) return asNewDrug(claim, lines);
    if (
      text === 'Takes no medications.' &&
      all.some(({ action }) => action === 'takes')
    )
      return [];
    if (!UNNAMED_ORDER.test(text)) return reconciled(claim, all, lines);
    const isNamedToo = claims
      .filter((other) => other.last === last)
      .flatMap(soundActions)
      .some(({ action }) => text.toLowerCase().startsWith(action));
    return isNamedToo
      ? []
      : { ...claim, doubt: doubt ?? 'Name the drug that this is about.' };
  });
}
