import { covers } from '../../note/reading/currentDrugs';
import { spliced } from '../../text/words';
import { around, linesIn, textIn, widened } from '../talk/passage';
import { findQuantities, firstValue } from '../talk/quantities';
import { isPrice, SECOND_THOUGHT } from '../talk/retractions';
import { spokenDrugs, type SpokenDrug } from '../talk/spokenDrugs';
import { termsIn } from '../terms';
import type { Fault } from './fault';
import { followedBy, forEachDrug, movesDose, type Held } from './heldDrug';

const LATER_LINES = 6;
const SCHEDULE =
  /^,? (?:once|twice|\d times|a day|daily|every|in the morning|at (?:night|bed))/i;
const ANOTHER_OCCASION =
  /\b(?:if|then|up|down|max\w*|than|total|later|after|was|used to|increas\w+|decreas\w+|level|sugar|could|might)\b|\?$/i;
/** A smaller bare number is a count of pills. */
const MOST_PILLS = 4;
const OPENS_LINE =
  /(?:^|\n)(?:(?:so|okay|no|just|only|it's|make (?:it|that)|let's (?:do|say|go with)),? )*$/i;
/** Said bare, these are not taken for drugs, yet a dose after one is its own. */
const SUPPLEMENT = /\b(?:calcium|iron|magnesium|zinc|fiber)\b/i;
/** The talk is cut at the next drug's name, and its dose may come before that. */
const LEADS_TO_NEXT_DRUG =
  /\b\d[\d.]{0,6}(?: \w+){0,4}\s+of(?: the| your)?\s$|\b\d[\d.]{0,6} mc?g $/;
const GIVES_NEW_DOSE = /(?:\b(?:to|now|is|not|take|better,)|'s) $/i;

/** No dose was said for this drug, and the written one was said for another. */
function borrowedFault(
  { finding, lines, written }: Held,
  value: number,
): Fault | undefined {
  if (finding.corrects || SECOND_THOUGHT.test(textIn(lines, finding)))
    return undefined;
  const times = findQuantities(textIn(lines, around(finding, 2, 2))).filter(
    (it) => it.value === value,
  );
  const owner = spokenDrugs(lines, finding).find(
    ({ drug, dose }) =>
      drug.kind !== 'class' &&
      !(written.drug && covers(written.drug, drug)) &&
      firstValue(dose) === value,
  );
  if (!owner || times.length > 1) return undefined;
  return { doubt: `${written.dose} was heard for ${owner.drug.spoken}.` };
}

/** Another dose was said for this drug, and was not then changed to the written one. */
function differentFault(
  held: Held,
  value: number,
  spoken: SpokenDrug,
): Fault | undefined {
  const { finding, lines, written, said } = held;
  const cited = spokenDrugs(lines, finding);
  const rest = textIn(lines, {
    first: spoken.index,
    last: finding.last + LATER_LINES,
  }).slice(spoken.drug.end);
  const again = findQuantities(rest).find((it) => it.value === value);
  const lead = rest.slice(0, again?.start ?? 0);
  const isOnlyDrug = cited.length === said.length;
  if (
    SECOND_THOUGHT.test(lead) ||
    GIVES_NEW_DOSE.test(lead) ||
    (lead.includes('\n') && isOnlyDrug)
  )
    return undefined;

  const doubt = `The dose heard for ${written.name} was ${spoken.dose}.`;
  const isAccountedFor = cited.some(({ directions }) =>
    findQuantities(directions).some((it) => it.value === value),
  );
  const isOldDose =
    movesDose(written.action) && spoken.intent !== written.action;
  const isPlain =
    spoken.index === finding.last &&
    !SECOND_THOUGHT.test(textIn(lines, finding));
  if (isOldDose || !isPlain || (again && !isAccountedFor)) return { doubt };
  const order = finding.text.slice(0, written.drug?.end);
  const text = `${order}${movesDose(written.action) ? ' to' : ''} ${spoken.directions}.`;
  return { doubt, mend: [{ ...finding, text }] };
}

/** Another dose for the same drug comes later, and nobody goes back to this one. */
function supersededFault(held: Held): Fault | undefined {
  const { written, said, finding, lines } = held;
  const [dose] = findQuantities(written.dose ?? '');
  const last = said.at(-1);
  if (!dose || !last) return undefined;
  const isPlan = finding.kind === 'plan';
  const isPrescriber = (at: number) =>
    lines[last.index + at]?.role === lines[last.index]?.role;
  const talk = followedBy(held, last, isPlan ? 2 * LATER_LINES : LATER_LINES)
    .replace(LEADS_TO_NEXT_DRUG, '')
    .split('\n')
    .filter(
      (text, at) =>
        (!isPlan || isPrescriber(at)) && !ANOTHER_OCCASION.test(text),
    )
    .join('\n');
  if (!isPlan && !SECOND_THOUGHT.test(talk)) return undefined;
  const final = findQuantities(talk).findLast(
    ({ value, unit, end }) =>
      value === dose.value ||
      (unit
        ? unit === dose.unit
        : value > MOST_PILLS && SCHEDULE.test(talk.slice(end))),
  );
  if (
    !final ||
    findQuantities(finding.text).some(({ value }) => value === final.value)
  )
    return undefined;
  const doubt = `${talk.slice(final.start, final.unitEnd)} was heard later for ${written.name}.`;
  const [, ...between] = talk.slice(0, final.start).split('\n');
  const lead = between.pop() ?? '';
  if (
    between.length > 0 &&
    (termsIn(lead, 'test', 'vital').length > 0 || SUPPLEMENT.test(lead))
  )
    return undefined;
  // A dose said afresh, after a word of explanation, is no step of a taper.
  const isRestated =
    OPENS_LINE.test(lead) &&
    between.some(
      (text) =>
        /^\D{8}/.test(text) && !findQuantities(text).some(({ unit }) => unit),
    );
  if (!isRestated) return { doubt };
  const [source] =
    linesIn(lines, around(finding, 0, 2 * LATER_LINES)).findLast(
      ([, { text }]) =>
        findQuantities(text).some(({ value }) => value === final.value),
    ) ?? [];
  const slip = findQuantities(finding.text).find(
    ({ value }) => value === dose.value,
  );
  if (!slip || source === undefined) return { doubt };
  const text = spliced(finding.text, slip, String(final.value));
  return { doubt, mend: [widened({ ...finding, text }, source)] };
}

/** The number was only said as what the drug costs. */
function priceFault(
  { finding, lines }: Held,
  value: number,
): Fault | undefined {
  const prices = linesIn(lines, finding).flatMap(([at, { text }]) =>
    findQuantities(text)
      .filter((it) => it.value === value)
      .map((it) => isPrice(it, lines, at)),
  );
  return prices.length === 0 || prices.includes(false)
    ? undefined
    : { doubt: `${value} was heard as a price.` };
}

/** Each drug has the dose that was spoken for it, not its neighbour's. */
export const checkDosage = forEachDrug((held) => {
  const value = firstValue(held.written.dose);
  if (!held.written.drug || value === undefined) return undefined;
  const priced = priceFault(held, value);
  if (priced) return priced;
  const dosed = held.said.filter(({ dose }) => dose);
  const last = dosed.at(-1);
  if (dosed.some(({ dose }) => firstValue(dose) === value))
    return supersededFault(held);
  return (
    (last ? differentFault(held, value, last) : borrowedFault(held, value)) ??
    supersededFault(held)
  );
});
