import { findDrugs } from '../drugs/lexicon';
import { isSameDrug } from '../note/reading/currentDrugs';
import { readDrugActions, type DrugAction } from '../note/reading/drugActions';
import type { Claim } from './claim';
import { findQuantities } from './talk/quantities';
import { capitalised } from './words';

const UNNAMED_ORDER = /^(?:Start|Stop|Hold|Increase|Decrease) the medication\b/;

const strength = ({ dose }: DrugAction) => findQuantities(dose ?? '')[0]?.value;

/** A drug that is already taken is continued or changed, not started. */
function restated(claim: Claim, order: DrugAction, taken: DrugAction): Claim {
  if (order.dose && taken.dose && strength(order) !== strength(taken)) {
    const text = claim.text.replace(/^Start (\S+) (?=\d)/, 'Change $1 to ');
    return { ...claim, text };
  }
  const verb = /\brefills?\b/.test(claim.text) ? 'Refill' : 'Continue';
  const isUnchanged =
    (!order.dose || taken.dose) &&
    (!order.frequency || order.frequency === taken.frequency);
  return isUnchanged
    ? { ...claim, text: claim.text.replace(/^Start/, verb) }
    : claim;
}

/** Makes what the note says of each drug agree with the rest of it. */
export function reconcileDrugs(claims: Claim[]): Claim[] {
  const actions = new Map(
    claims.map((claim) => [
      claim,
      claim.doubt ? [] : readDrugActions([{ ...claim, evidence: [0] }]),
    ]),
  );
  const all = [...actions.values()].flat().filter(({ drug }) => drug);
  const taken = all.filter(
    ({ action, fact }) => action === 'takes' && fact.kind === 'medication',
  );
  return claims.flatMap((claim) => {
    if (claim.text === 'Takes no medications.' && taken.length > 0) return [];
    const [order, another] = actions.get(claim) ?? [];
    if (UNNAMED_ORDER.test(claim.text)) {
      const isNamedToo = claims.some(
        (other) =>
          other.last === claim.last &&
          actions
            .get(other)
            ?.some(
              ({ action, drug }) =>
                drug && claim.text.toLowerCase().startsWith(action),
            ),
      );
      return isNamedToo
        ? []
        : {
            ...claim,
            doubt: claim.doubt ?? 'Name the drug that this is about.',
          };
    }
    if (!order?.drug || another) return claim;
    const same = all.filter(
      (other) => other !== order && isSameDrug(other, order),
    );
    const isStopped = same.some(({ fact }) =>
      fact.text.startsWith('No longer takes'),
    );
    if (isStopped && /^(?:Takes|Continue)\b/.test(claim.text)) {
      return {
        ...claim,
        doubt: `${capitalised(order.name)} was also heard as stopped.`,
      };
    }
    if (claim.kind !== 'plan') return claim;
    const isEcho =
      findDrugs(claim.text)[0]?.start === 'Order '.length &&
      /^Order (?!.*\b(?:injection|infusion|shot|test))/.test(claim.text) &&
      same.some(
        ({ fact, action }) => fact.kind === 'plan' && action !== 'mentioned',
      );
    const isRefilled =
      order.action === 'continue' &&
      same.some(
        ({ action, directions }) =>
          action === 'refill' && directions.startsWith(order.directions),
      );
    if (isEcho || isRefilled) return [];
    const before =
      order.action === 'start' &&
      same.find((other) => taken.includes(other) && other.name === order.name);
    const isRestart = same.some(({ action }) =>
      ['past', 'stop', 'hold'].includes(action),
    );
    return before && !isRestart ? restated(claim, order, before) : claim;
  });
}
