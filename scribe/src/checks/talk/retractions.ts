import { findDrugs, type DrugMention } from '../../drugs/lexicon';
import type { Line } from '../../findings/finding';
import { covers } from '../../note/reading/currentDrugs';
import { termsIn } from '../terms';
import { around, linesIn, only, textIn, type Span } from './passage';
import {
  areComparable,
  COUNTED,
  findQuantities,
  type Quantity,
} from './quantities';

export const SECOND_THOUGHT =
  /\b(?:sorry|i meant?|(?<!(?:\b(?:can|could|may|might|will|would|to)|'ll|'t) )(?:wait|hang on|hold on)|scratch that|strike that|take (?:that|it) back|good catch|correction|misspoke|misread|my (?:mistake|bad)|i lied|wrong (?:line|one|chart|dose|number)|make (?:that|it)|second thought|(?:did i say|i said|i told you)|actually|rather|instead|oops|excuse me|let me redo|forget)\b|(?<=[,.?\n] ?)no\b(?=[,.]| wait| no\b| \d)/i;

/** Surer than a second thought: "actually" and "sorry" are mostly just talk. */
export const OWNS_A_SLIP =
  /\b(?:i (?:lied|misspoke|misread|meant(?! to)|was wrong|(?:said|had|got) (?:that|it) wrong|told you wrong|(?:swapped|flipped|reversed) (?:them|those)|mixed (?:them|those|that) up|(?:said|had|got|have) (?:that|it|them|those) backwards?)|good catch|my (?:mistake|bad)|(?:scratch|strike) that|correction)\b/i;

/** All that may stand between "sorry" and the value that was meant. */
const LEADS_TO_VALUE =
  /^(?:\W|\b(?:no|not|sorry|oh|wait|actually|i|meant?|it|it's|that|that's|is|was|make|let's|let|me|do|go|with|say|says|said|be|should|just|only|more|like|about|start|at|to|we'll|the|so|well|yeah|okay|closer|use|want|you|on|bottle|label|here|look|check|see|gentle|safe|lower|i'm|looking|wrong|line|one|my|mistake|bad|misspoke|rather|this|one's|today's)\b)*$/i;
const REACH = 5;
const QUOTED_REACH = 40;

export interface Retraction {
  meant: Quantity;
  /** As it was said, with any unit. */
  text: string;
  index: number;
}

const MONEY = /^ (?:dollars|bucks)\b/i;
const OF_COST = /\b(?:cost|pay|price|afford|expensive|copay|coupon|steep)/i;

/** "It's 35 a month", of a number in this line. */
export function isPrice(
  { unit, start, end }: Quantity,
  lines: Line[],
  index: number,
): boolean {
  const text = lines[index]?.text ?? '';
  const rest = text.slice(end);
  return (
    text[start - 1] === '$' ||
    MONEY.test(rest) ||
    (!unit &&
      rest.startsWith(' a month') &&
      OF_COST.test(textIn(lines, around(only(index), 1, 1))))
  );
}

/** "I told you 150", "not 150": however much later, it is that value again. */
function quotesSlip(text: string, { value }: Quantity): boolean {
  return findQuantities(text).some(
    (said) =>
      said.value === value &&
      /\b(?:i (?:said|say|told you|wrote)|not|forget(?: the)?|instead of)(?: \w+)? $/i.test(
        text.slice(0, said.start),
      ),
  );
}

/** True when the words between two values replace the first with the second. */
function replaces(gap: string): boolean {
  const [, ...afterthoughts] = gap.split(SECOND_THOUGHT);
  const lead = afterthoughts.at(-1);
  const changesSubject =
    findDrugs(gap).length + termsIn(gap, 'test', 'vital').length > 0;
  // "My mistake, I'm 63" gives an age.
  if (lead === undefined || /\bi'm $/i.test(lead)) return false;
  return LEADS_TO_VALUE.test(lead) && !changesSubject;
}

function meantIn(talk: string, slip: Quantity): Quantity | undefined {
  const values = findQuantities(talk).filter(
    (said) =>
      !(slip.unit && COUNTED.test(talk.slice(said.end))) &&
      (areComparable(said, slip) ||
        (said.unit === null && said.value <= 4 * slip.value)),
  );
  const isDenied = ({ start }: Quantity) =>
    /\b(?:not|forget|instead of)(?: the)? $/i.test(talk.slice(0, start));
  // "The 100 is the losartan" explains a slip, and does not stand by it.
  const at = values.findLastIndex(
    ({ value, unitEnd }, place) =>
      value === slip.value &&
      (place === 0 ||
        !/^(?: is| was|'s) (?:the|my|for|what)\b/.test(talk.slice(unitEnd))),
  );
  const [before, last, after] = [values[at - 1], values[at], values[at + 1]];
  if (!last) return undefined;
  if (isDenied(last))
    return [before, after].find(
      (it) => it && it.value !== slip.value && !isDenied(it),
    );
  return after &&
    !isDenied(after) &&
    replaces(talk.slice(last.unitEnd, after.start))
    ? after
    : undefined;
}

/** The value that a speaker put in place of one that they had just said. */
export function retractionOf(
  slip: Quantity,
  lines: Line[],
  span: Span,
): Retraction | undefined {
  const [origin, line] =
    linesIn(lines, span).find(([, { text }]) =>
      findQuantities(text).some(({ value }) => value === slip.value),
    ) ?? [];
  if (origin === undefined) return undefined;
  const drugs = findDrugs(textIn(lines, span));
  const isOwnDrug = (said: DrugMention) =>
    drugs.length === 0 ||
    drugs.some((drug) => covers(drug, said) || covers(said, drug));
  const own = linesIn(lines, {
    first: origin,
    last: origin + QUOTED_REACH,
  }).filter(
    ([at, { role, text }]) =>
      role === line?.role &&
      findDrugs(text).every(isOwnDrug) &&
      (at === origin ||
        !findQuantities(text).some((it) => isPrice(it, lines, at))) &&
      (at <= origin + REACH ||
        quotesSlip(text, slip) ||
        quotesSlip(lines[at - 1]?.text ?? '', slip)),
  );
  const talk = own.map(([, { text }]) => text).join('\n');
  const meant = meantIn(talk, slip);
  if (!meant) return undefined;
  const lineAt = talk.slice(0, meant.start).split('\n').length - 1;
  return {
    meant,
    text: talk.slice(meant.start, meant.unitEnd),
    index: own[lineAt]?.[0] ?? origin,
  };
}
