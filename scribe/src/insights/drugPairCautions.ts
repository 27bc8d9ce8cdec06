import { isAmong } from '../drugs/drugTable';
import { findDrugs } from '../drugs/lexicon';
import { drugKey } from '../note/reading/currentDrugs';
import { capitalised } from '../text/words';
import { decisions, names, passagesOn, wasWeighed } from './discussed';
import { withSource, type Flag } from './insight';
import { drugRules, interactionRules } from './insightRules';
import type { Patient } from './patient';
import type { Taken } from './takenDrugs';

type Pair = [Taken, Taken];

const REPLACES =
  /\b(?:instead|in place of|replac\w+|switch\w*|rather than|stronger than|on top of|(?:don.?t|do n.t|do not|no more|stop|not with) (?:\w+ ){0,3}(?:other|both|together|any))\b/i;
const CHOICE = / (?:or|like|such as) /;
const CHOICE_REACH = 60;

function pairsOf(drugs: Taken[]): Pair[] {
  return drugs.flatMap((a, at) => drugs.slice(at + 1).map((b): Pair => [a, b]));
}

function wasDiscussed(patient: Patient, [a, b]: Pair, risk?: RegExp): boolean {
  const passages = [a, b].flatMap((taken) => passagesOn(patient, taken));
  return (
    [...passages, decisions(patient)].some((text) => risk?.test(text)) ||
    wasWeighed(patient, a.isNew ? a : b, (text) => names(text, a.isNew ? b : a))
  );
}

function flag(
  kind: Flag['kind'],
  pair: Pair,
  joint: string,
  rest: string,
): Flag {
  const both = pair.map((taken) => withSource(taken.name, taken)).join(joint);
  return {
    kind,
    severity: 'caution',
    subject: pair
      .map(({ drug }) => drugKey(drug))
      .sort()
      .join(' '),
    text: `${capitalised(both)} ${rest}.`,
    sources: pair,
  };
}

function interaction(patient: Patient, [x, y]: Pair): Flag | undefined {
  if (x.isLocal || y.isLocal) return undefined;
  const orders: Pair[] = [
    [x, y],
    [y, x],
  ];
  for (const rule of interactionRules()) {
    const { a, b, alongside, onlyNew, discussed, reason, step } = rule;
    const pair = orders.find(
      ([first, second]) => isAmong(first.drug, a) && isAmong(second.drug, b),
    );
    if (!pair || (onlyNew && !x.isNew && !y.isNew)) continue;
    const third = patient.drugs.find(({ drug }) =>
      isAmong(drug, alongside ?? []),
    );
    if (alongside && !third) continue;
    if (wasDiscussed(patient, pair, discussed)) return undefined;
    const also =
      third && !pair.includes(third)
        ? `and ${withSource(third.name, third)} `
        : '';
    return flag('interaction', pair, ' with ', `${also}${reason}; ${step}`);
  }
  return undefined;
}

function overlapOf([a, b]: Pair): string | undefined {
  const shared = Object.entries(drugRules().duplicateClasses).find(
    ([id]) => a.drug.classes.includes(id) && b.drug.classes.includes(id),
  );
  if (shared && a.isLocal === b.isLocal) return `are both ${shared[1]}`;
  // Naloxone in a buprenorphine film is not absorbed.
  const part = a.drug.ingredients.find(
    (it) => it !== 'naloxone' && b.drug.ingredients.includes(it),
  );
  return part && !a.isLocal && !b.isLocal ? `both contain ${part}` : undefined;
}

/** Whether a text has the two side by side, as in "ibuprofen or naproxen". */
function offersChoice(text: string, pair: Pair): boolean {
  const keys = pair.map(({ drug }) => drugKey(drug));
  const mentions = findDrugs(text).filter((it) => keys.includes(drugKey(it)));
  return mentions.some((first, at) => {
    const next = mentions[at + 1];
    if (!next || drugKey(next) === drugKey(first)) return false;
    // In "Advil, Aleve or aspirin" the "or" comes after both.
    const between = text.slice(first.end, next.end + ', or '.length);
    return next.start - first.end <= CHOICE_REACH && CHOICE.test(between);
  });
}

/** Only one of a choice is taken, and a shot is given once. */
function areAlternatives(
  { reading, utterances }: Patient,
  [a, b]: Pair,
): boolean {
  const isOnce = [a, b].some(({ fact }) =>
    /^(?:administered|performed)/i.test(fact?.text ?? ''),
  );
  const together = a.evidence
    .filter((index) => b.evidence.includes(index))
    .flatMap((index) => utterances[index] ?? []);
  // A choice that the patient made at home says nothing of a new prescription.
  const written = reading.facts.filter(
    ({ kind }) => kind === 'plan' || !(a.isNew || b.isNew),
  );
  return (
    isOnce ||
    [...written, ...together].some(({ text }) => offersChoice(text, [a, b]))
  );
}

function duplicate(patient: Patient, pair: Pair): Flag | undefined {
  const isNamed = pair.every(({ drug }) => drug.kind !== 'class');
  const overlap = isNamed && overlapOf(pair);
  if (
    !overlap ||
    areAlternatives(patient, pair) ||
    wasDiscussed(patient, pair, REPLACES)
  )
    return undefined;
  const rest = `${overlap}, which is duplicate therapy; stop one or confirm that both are meant`;
  return flag('duplicate', pair, ' and ', rest);
}

/** Interactions first, then duplicate therapy. */
export function drugPairCautions(patient: Patient): Flag[] {
  return pairsOf(patient.drugs)
    .filter(([a, b]) => drugKey(a.drug) !== drugKey(b.drug))
    .flatMap(
      (pair) => interaction(patient, pair) ?? duplicate(patient, pair) ?? [],
    )
    .sort(
      (a, b) => Number(a.kind === 'duplicate') - Number(b.kind === 'duplicate'),
    );
}
