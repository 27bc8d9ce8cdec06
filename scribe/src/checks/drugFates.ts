import type { Line } from '../findings/finding';
import { isSameDrug } from '../note/reading/currentDrugs';
import type { DrugAction } from '../note/reading/drugActions';
import { capitalised } from '../text/words';
import { drugActionsOf, type Claim } from './claim';
import { blameOn, lastWordOn } from './talk/lastWord';

export const MAY_BE_STOPPED = 'This may be the drug that was stopped.';
const IN_USE = ['takes', 'continue', 'refill'];
const SETTLED = [
  'stop',
  'hold',
  'past',
  'avoid',
  'increase',
  'decrease',
  'start',
  'conditional',
];

function followed(
  claim: Claim,
  { drug, name }: DrugAction,
  same: DrugAction[],
  lines: Line[],
): Claim[] {
  if (!drug) return [claim];
  const word = lastWordOn(drug, lines);
  const isPlanned = same.some(({ fact }) => fact.kind === 'plan');
  if (word?.fate !== 'ended') {
    const blame = blameOn(drug, lines);
    const isOpen =
      blame?.byClinician &&
      !isPlanned &&
      blame.index > (word?.remark.index ?? -1);
    const doubt = `${capitalised(name)} was blamed, and it was not heard whether it goes on.`;
    return [isOpen ? { ...claim, doubt } : claim];
  }
  const { index, byClinician, distance, about } = word.remark;
  const isOrderedLater = same.some(
    ({ fact }) => fact.kind === 'plan' && (fact.evidence[0] ?? 0) > index,
  );
  if (isOrderedLater) return [claim];
  // "The night one" may be one dose of it, or another drug.
  if (about.some(({ described }) => described))
    return [{ ...claim, doubt: MAY_BE_STOPPED }];
  const ending = {
    ...claim,
    first: index - distance,
    last: index,
    doubt: null,
    verdicts: undefined,
  };
  if (
    !byClinician ||
    (!isPlanned && same.some(({ action }) => action === 'past'))
  ) {
    return [
      claim.kind === 'medication'
        ? { ...ending, text: `No longer takes ${name}.` }
        : claim,
    ];
  }
  const stop: Claim = { ...ending, kind: 'plan', text: `Stop ${name}.` };
  if (claim.kind === 'plan') return [stop];
  const isReplaced = same.some(
    ({ fact, action }) =>
      fact.kind === 'plan' &&
      (IN_USE.includes(action) || fact.text.startsWith('Do not start')),
  );
  return isReplaced ? [claim] : [claim, stop];
}

/** "Do not start" cannot be said of a drug that is being taken. */
function unstarted(
  claim: Claim,
  { drug, name }: DrugAction,
  lines: Line[],
): Claim {
  const word = drug && lastWordOn(drug, lines);
  if (!word?.remark.byClinician) {
    return {
      ...claim,
      doubt: `${capitalised(name)} was heard as already taken.`,
    };
  }
  const verb = word.fate === 'ended' ? 'Stop' : 'Continue';
  return { ...claim, text: `${verb} ${name}.`, corrects: false, doubt: null };
}

/** An order that the clinician took back further on. */
function withdrawn(
  claim: Claim,
  { drug, name }: DrugAction,
  lines: Line[],
): Claim {
  const word = drug && lastWordOn(drug, lines);
  if (word?.fate !== 'ended') return claim;
  const { index, byClinician, distance, text } = word.remark;
  if (!byClinician || distance > 0 || index < claim.last) return claim;
  return {
    ...claim,
    last: index,
    doubt: `${capitalised(name)} may have been withdrawn: "${text}"`,
  };
}

/** Each drug in use is followed through the visit to the last word on it. */
export function withDrugFates(claims: Claim[], lines: Line[]): Claim[] {
  const all = claims
    .flatMap((claim) => (claim.doubt ? [] : drugActionsOf(claim)))
    .filter(({ action }) => action !== 'mentioned');
  return claims.flatMap((claim) => {
    const [own, another] = drugActionsOf(claim);
    if (!own || another) return claim;
    const same = all.filter((other) => isSameDrug(other, own));
    const has = (actions: string[]) =>
      same.some(
        ({ action, fact }) =>
          actions.includes(action) &&
          !(action === 'past' && fact.kind === 'story'),
      );
    if (own.action === 'start' && same.length === 1)
      return withdrawn(claim, own, lines);
    if (has(SETTLED)) return claim;
    if (claim.text === `Do not start ${own.name}.` && has(['takes']))
      return unstarted(claim, own, lines);
    return IN_USE.includes(own.action)
      ? followed(claim, own, same, lines)
      : claim;
  });
}
