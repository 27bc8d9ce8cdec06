import type { Line } from '../findings/finding';
import { covers } from '../note/reading/currentDrugs';
import type { DrugAction } from '../note/reading/drugActions';
import type { Claim } from './claim';
import { scheduleIn } from './rules/frequency';
import { movesDose } from './rules/heldDrug';
import { textIn } from './talk/passage';
import { COUNTED, findQuantities, type Quantity } from './talk/quantities';
import { OWNS_A_SLIP, SECOND_THOUGHT } from './talk/retractions';

export interface OfDrugs {
  claim: Claim;
  drugs: DrugAction[];
}

const BEGINS = ['start', 'increase', 'decrease', 'continue', 'refill'];
const ENDS = ['stop', 'declined', 'avoid'];
const ROUTE = /\b(?:IV\b|intravenous|inject|infus|topical|inhaled|nasal)/;

/** "Declined statin", "No longer takes the water pill". */
function endsItsClass(old: DrugAction, { fact }: DrugAction): boolean {
  if (old.action === 'takes')
    return fact.text.startsWith('No longer takes the ');
  // To refuse steroid injections is not to refuse prednisone.
  const route = ROUTE.exec(fact.text.split(';')[0] ?? '')?.[0];
  if (route && !old.fact.text.includes(route)) return false;
  return old.action === 'start' && /^(?:Declined|Do not start)/.test(fact.text);
}

/** True when the later action undoes the earlier one, whatever their doses. */
function reverses(
  old: DrugAction,
  next: DrugAction,
  isCorrection: boolean,
): boolean {
  const isOutright = !/\d|\b(?:after|before|when|until|if|while)\b/.test(
    next.directions,
  );
  if (next.fact.kind === 'medication') {
    return (
      old.action !== next.action &&
      (next.action === 'takes' ? isCorrection : isOutright)
    );
  }
  if (ENDS.includes(next.action)) {
    return (
      isOutright &&
      (old.action === 'start' ||
        (next.action === 'stop' && BEGINS.includes(old.action)))
    );
  }
  if (ENDS.includes(old.action))
    return (
      BEGINS.includes(next.action) && isCorrection && old.name === next.name
    );
  return (
    old.action === 'continue' && movesDose(next.action) && old.dose !== null
  );
}

function isRedosed(old: DrugAction, next: DrugAction): boolean {
  const [before, after] = [old, next].map(
    ({ dose }) => findQuantities(dose ?? '')[0],
  );
  if (!before || !after || before.value === after.value) return false;
  // "1 tablet" says nothing against "50 mg".
  const isCount = ({ dose }: DrugAction, { end }: Quantity) =>
    COUNTED.test(dose?.slice(end) ?? '');
  if (isCount(old, before) !== isCount(next, after)) return false;
  return !before.unit || !after.unit || before.unit === after.unit;
}

/** One order with two schedules: a correction settles which, or a person does. */
function rescheduled(
  claim: Claim,
  old: DrugAction,
  next: DrugAction,
  isCorrection: boolean,
): Claim[] | undefined {
  const [before, after] = [old, next].map(({ directions }) =>
    scheduleIn(directions),
  );
  const isSameOrder = old.action === next.action && old.name === next.name;
  if (!isSameOrder || !old.frequency || !before || !after || before === after)
    return undefined;
  if (isCorrection && (after !== 'daily' || !before.endsWith('daily')))
    return [
      {
        ...claim,
        text: claim.text.replace(old.frequency, after),
        last: Math.max(claim.last, ...next.fact.evidence),
      },
    ];
  // "Every day" is also said of what is taken twice a day.
  if (after === 'daily' && before.endsWith('daily')) return undefined;
  return [{ ...claim, doubt: `"${after}" was also heard for ${old.name}.` }];
}

/** What a later word on its drug leaves of a claim; undefined if it has no bearing. */
export function laterDrug(
  { claim, drugs }: OfDrugs,
  later: OfDrugs,
  lines: Line[],
): Claim[] | undefined {
  const [old, another] = drugs;
  const next = later.drugs.find(
    ({ drug }) => drug && old?.drug && covers(drug, old.drug),
  );
  if (!old || !next || another || claim.kind !== later.claim.kind)
    return undefined;
  if (next.drug?.kind === 'class' && old.drug?.kind !== 'class')
    return endsItsClass(old, next) ? [] : undefined;
  const between = textIn(lines, { first: claim.last, last: later.claim.last });
  const isCorrection = later.claim.corrects || SECOND_THOUGHT.test(between);
  if (reverses(old, next, isCorrection)) return [];
  if (!isRedosed(old, next))
    return rescheduled(claim, old, next, OWNS_A_SLIP.test(between));
  const isSameAction = old.action === next.action;
  if (isCorrection)
    return isSameAction ||
      [old, next].every(({ action }) => BEGINS.includes(action))
      ? []
      : undefined;
  if (!isSameAction || old.frequency !== next.frequency) return undefined;
  return [{ ...claim, doubt: `${next.dose} was also heard for ${old.name}.` }];
}
