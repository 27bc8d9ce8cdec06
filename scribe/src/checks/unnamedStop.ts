import type { Line } from '../findings/finding';
import { covers, isSameDrug } from '../note/reading/currentDrugs';
import { settled } from './checkFindings';
import { drugActionsOf, type Claim } from './claim';
import { around, widened } from './talk/passage';
import { spokenDrugs } from './talk/spokenDrugs';

const UNNAMED_STOP =
  /^Stop (?:taking )?(?:it|the (?:medication|medicine|pills?|tablets?))\.$/;
const REACH = 10;

/**
 * "Stop the medication" is of a drug in use that the plan leaves open. It takes
 * the name of the only such drug, if that was the last one spoken of. Otherwise
 * each that it may mean is marked.
 */
export function withStopNamed(claims: Claim[], lines: Line[]): Claim[] {
  const stop = claims.find(({ text }) => UNNAMED_STOP.test(text));
  if (!stop) return claims;
  const said = spokenDrugs(lines, around(stop, REACH, 0));
  const plans = claims.filter(({ kind }) => kind === 'plan');
  const planned = plans.flatMap(drugActionsOf);
  const isNamedToo = planned.some(
    ({ action, drug }) =>
      action === 'stop' && said.some((it) => drug && covers(drug, it.drug)),
  );
  if (isNamedToo) return claims;
  const open = claims.filter((claim) =>
    drugActionsOf(claim).some(
      (taken) =>
        taken.action === 'takes' &&
        said.some(({ drug }) => taken.drug && covers(taken.drug, drug)) &&
        !planned.some((order) => isSameDrug(order, taken)),
    ),
  );
  const last = said.at(-1);
  const isCertain =
    last &&
    open.length > 0 &&
    open
      .flatMap(drugActionsOf)
      .every(({ drug }) => drug && covers(drug, last.drug));
  const [named] = isCertain
    ? settled(
        widened({ ...stop, text: `Stop ${last.drug.spoken}.` }, last.index),
        lines,
      )
    : [];
  if (named && !named.doubt)
    return claims.map((claim) => (claim === stop ? named : claim));
  const doubt = 'This may be the drug that was stopped.';
  return claims.map((claim) =>
    open.includes(claim) ? { ...claim, doubt } : claim,
  );
}
