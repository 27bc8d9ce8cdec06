import { findDrugs } from '../drugs/lexicon';
import type { Line } from '../findings/finding';
import { covers } from '../note/reading/currentDrugs';
import { spliced } from '../text/words';
import { drugActionsOf, type Claim } from './claim';
import { isQuestion } from './context';
import { scheduleIn } from './rules/frequency';
import { spokenDirections } from './talk/directions';
import {
  around,
  isClinician,
  linesIn,
  only,
  textIn,
  turnOf,
} from './talk/passage';
import { findQuantities, firstValue, type Quantity } from './talk/quantities';
import { isPrice, OWNS_A_SLIP } from './talk/retractions';
import { spokenDrugs } from './talk/spokenDrugs';
import { termsIn } from './terms';

const REACH = 12;
const SAID_ALONE =
  /^(?:[,.]|$| (?:a day|daily|once|twice|every|not|now|instead)\b)/;
const LEADS_TO_IT =
  /(?:^|\b(?:it's|it is|says|reads|has|i meant|make (?:it|that)|write|(?:we'll|let's) (?:do|say|go with)) |, )$/i;
const READS_OUT =
  /\b(?:bottle|label|box|pharmacy)(?: \w+)? (?:says|reads|has) $/i;
const OF_SUPPLY = /\b(?:how many|refills?|left)\b/i;
const REJECTS_A_DOSE = /\btoo (?:much|high|strong|low)\b/i;
const ANOTHER_OCCASION = /\b(?:if|then|half|split|cut|double|but i)\b/i;

const IS_TAKEN =
  /^(?:'s| is| should be| has to be)(?: (?:the|just|only))* (.+)/;
const OPENS_ON_IT = /^(?:(?:no|sorry|so|and|but)\W+)*(?:the |your )?$/i;

function rivalIn(text: string, dose: Quantity): Quantity | undefined {
  return findQuantities(text).find(
    ({ unit, start, end }) =>
      LEADS_TO_IT.test(text.slice(0, start)) &&
      (unit ? unit === (dose.unit ?? 'mg') : SAID_ALONE.test(text.slice(end))),
  );
}

const valuesIn = (text: string) =>
  findQuantities(text).map(({ value }) => value);

function rethought(claim: Claim, lines: Line[]): Claim {
  const [order, another] = drugActionsOf(claim);
  const [dose] = findQuantities(order?.dose ?? '');
  const drug = order?.drug;
  if (!drug || !dose || another || claim.doubt) return claim;
  const isOfIt = (text: string) =>
    findDrugs(text).every((said) => covers(drug, said));
  const after = { first: claim.first + 1, last: claim.last + REACH };
  for (const [at, { role, text }] of linesIn(lines, after)) {
    if (!isOfIt(text)) break;
    const rival = !isQuestion(text) && rivalIn(text, dose);
    if (!rival || isPrice(rival, lines, at)) continue;
    const turn = turnOf(lines, at);
    const told = textIn(lines, {
      first: Math.max(turn.first, claim.last),
      last: at,
    });
    const isReadOut =
      claim.kind === 'medication' &&
      READS_OUT.test(text.slice(0, rival.start)) &&
      !OF_SUPPLY.test(textIn(lines, around(only(at), 1, 0)));
    const isRetracted =
      role === lines[claim.last]?.role &&
      (OWNS_A_SLIP.test(told) ||
        (claim.kind === 'plan' && REJECTS_A_DOSE.test(told)));
    const values = valuesIn(told).filter((value) => value !== dose.value);
    const isCorrection =
      (isReadOut || isRetracted) &&
      isOfIt(told) &&
      termsIn(told, 'test', 'vital').length === 0 &&
      !ANOTHER_OCCASION.test(textIn(lines, { first: at, last: turn.last })) &&
      // Any other number in the same breath is the one that slipped.
      values.every((value) => String(rival.value).includes(String(value))) &&
      rival.value !== dose.value;
    if (!isCorrection) continue;
    const heard = { ...claim, last: Math.max(claim.last, at) };
    const reply = textIn(lines, { first: turn.last + 1, last: turn.last + 2 });
    const isAgreed =
      (firstValue(reply) === rival.value ||
        /^(?:s?he's|you're) right\b/i.test(reply)) &&
      !valuesIn(reply).includes(dose.value);
    const slip = findQuantities(claim.text).find(
      ({ value }) => value === dose.value,
    );
    return slip && isAgreed
      ? {
          ...heard,
          text: spliced(claim.text, slip, String(rival.value)),
          verdicts: undefined,
        }
      : {
          ...heard,
          doubt: `The dose may have been corrected to ${rival.value}.`,
        };
  }
  return claim;
}

/** "The methotrexate is once a week", after an order for every day. */
function withScheduleDoubted(claim: Claim, lines: Line[]): Claim {
  const [order, another] = drugActionsOf(claim);
  const written = scheduleIn(order?.directions ?? '');
  const drug = order?.drug;
  if (!drug || !written || another || claim.doubt || claim.kind !== 'plan')
    return claim;
  const after = { first: claim.last + 1, last: claim.last + REACH };
  for (const { index, drug: said, asked } of spokenDrugs(lines, after)) {
    const { text = '' } = lines[index] ?? {};
    const [, words] = IS_TAKEN.exec(text.slice(said.end)) ?? [];
    const isOfOrder =
      covers(drug, said) &&
      !asked &&
      isClinician(lines, index) &&
      OPENS_ON_IT.test(text.slice(0, said.start));
    if (!words || !isOfOrder || /\b(?:if|when)\b/.test(words)) continue;
    const heard = scheduleIn(spokenDirections(words));
    // "Every day" is also said of what is taken twice a day.
    const onlyInsists =
      written.endsWith('daily') && heard === 'daily' && !words.includes('once');
    if (!heard || heard === written || onlyInsists) continue;
    const doubt = `"${heard}" was also heard for ${order.name}.`;
    return { ...claim, last: index, doubt };
  }
  return claim;
}

/**
 * "My mistake, it says 25." Some way on in the talk, that may correct the dose
 * or schedule last given. It is certain once the listener says it back.
 */
export function withAfterthoughts(claims: Claim[], lines: Line[]): Claim[] {
  return claims.map((claim) =>
    withScheduleDoubted(rethought(claim, lines), lines),
  );
}
