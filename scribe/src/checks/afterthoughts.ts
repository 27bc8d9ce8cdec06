import { findDrugs } from '../drugs/lexicon';
import type { Line } from '../findings/finding';
import { covers } from '../note/reading/currentDrugs';
import { spliced } from '../text/words';
import { drugActionsOf, type Claim } from './claim';
import { isQuestion } from './context';
import { linesIn, textIn, turnOf } from './talk/passage';
import { findQuantities, type Quantity } from './talk/quantities';
import { termsIn } from './terms';

const REACH = 12;
/** A slip is seldom further out than this many times. */
const WIDEST_SLIP = 10;
const OWNS_A_SLIP =
  /\b(?:i (?:lied|misspoke|misread|meant|was wrong|(?:said|had|got) (?:that|it) wrong|told you wrong)|good catch|my (?:mistake|bad)|(?:scratch|strike) that|correction)\b/i;
const SAID_ALONE = /^(?:[,.]|$| (?:a day|daily|once|twice|every|not)\b)/;
const DENIED = /\b(?:not|than|of) $/i;

function couldReplace(dose: Quantity, said: Quantity, text: string): boolean {
  const ratio = said.value / dose.value;
  return (
    ratio !== 1 &&
    Math.max(ratio, 1 / ratio) <= WIDEST_SLIP &&
    !DENIED.test(text.slice(0, said.start)) &&
    (said.unit
      ? said.unit === (dose.unit ?? 'mg')
      : SAID_ALONE.test(text.slice(said.end)))
  );
}

function rethought(claim: Claim, claims: Claim[], lines: Line[]): Claim {
  const [order, another] = drugActionsOf(claim);
  const drug = order?.dose && !another && order.drug;
  if (!drug) return claim;
  const written = findQuantities(claim.text).filter(
    ({ start }) => start >= drug.end,
  );
  const [dose] = written;
  const after = { first: claim.first + 1, last: claim.last + REACH };
  for (const [at, { role, text }] of dose ? linesIn(lines, after) : []) {
    if (findDrugs(text).some((said) => !covers(drug, said))) break;
    const turn = textIn(lines, turnOf(lines, at));
    const isCorrection =
      role === lines[claim.last]?.role &&
      OWNS_A_SLIP.test(turn) &&
      !isQuestion(text) &&
      termsIn(turn, 'test', 'vital').length === 0 &&
      findDrugs(turn).every((said) => covers(drug, said)) &&
      findQuantities(turn).every(({ value }) => value !== dose?.value);
    const meant = findQuantities(text).find(
      (said) => dose && couldReplace(dose, said, text),
    );
    if (!dose || !isCorrection || !meant) continue;

    const holdsIt = (words: string) =>
      findQuantities(words).some(({ value }) => value === meant.value);
    const last = Math.max(claim.last, at);
    if (holdsIt(claim.text)) {
      const doubt = `The dose may have been corrected to ${meant.value}.`;
      return { ...claim, last, doubt };
    }
    if (
      claims.some((it) => it.first <= at && at <= it.last && holdsIt(it.text))
    )
      break;
    return {
      ...claim,
      last,
      text: spliced(claim.text, dose, `${meant.value}`),
    };
  }
  return claim;
}

/**
 * "My mistake, it says 25." A number that comes with an admitted slip, and that
 * no finding accounts for, corrects the dose that the speaker last gave.
 */
export function withAfterthoughts(claims: Claim[], lines: Line[]): Claim[] {
  return claims.map((claim) => rethought(claim, claims, lines));
}
