import { sidesOf } from '../../checks/sides';
import { shareWithin, termsIn } from '../../checks/terms';
import { findDrugs } from '../../drugs/lexicon';
import { stemsOf, withoutStop } from '../../text/words';
import { areTwoOccasions } from './occasions';
import { pairsOtherwise } from './pairings';
import { groupedBy, type CheckedFact } from './pieces';

/** One sentence of a plan. */
export interface Action {
  text: string;
  facts: CheckedFact[];
}

/** Where an action turns from what is done to why, how long or how. */
const DETAIL =
  /(?<!^Refer),? (?:for|to(?! \d)|as (?:needed|an?)|with (?:food|meals)|at (?:night|bedtime)|quantity|today)\b/;
/** Two tellings that each hold one of these may be two actions. */
const SAID_ONCE = [
  /\bfor (?:about )?(?:\d|a )/,
  /daily|needed|morning|evening|night|bedtime|every|twice|times/,
  /\d (?:mg|mcg|g|mL|units?)\b/,
];
const SCHEDULE = /(?:(?:twice|\w+ times) )?(?:daily|a day)/;

/** "Start meloxicam", when that is how an action about one drug opens. */
function drugOpening(text: string): string | undefined {
  const [drug, another] = findDrugs(text);
  if (!drug || another) return undefined;
  return /^(?:Start|Continue|Refill|Takes) $/.test(text.slice(0, drug.start))
    ? text.slice(0, drug.end)
    : undefined;
}

function objectOf({ text, doubt }: CheckedFact): string | undefined {
  if (doubt || /;|\b(?:if|then|after|until|not)\b/.test(text)) return undefined;
  if (text.startsWith('Follow up in ')) return 'visit';
  if (!/^(?:Order|Schedule|Refer) /.test(text)) return drugOpening(text);
  return (
    termsIn(text, 'test', 'service', 'treatment')[0]?.term.name ??
    text.split(DETAIL)[0]
  );
}

function cut({ text }: CheckedFact) {
  const whole = withoutStop(text);
  const head = whole.slice(0, DETAIL.exec(whole)?.index);
  const sites = termsIn(text, 'site').map(({ term }) => term.name);
  return {
    head,
    schedule: SCHEDULE.exec(head)?.[0],
    detail: whole.slice(head.length),
    words: new Set(stemsOf(head.replace(/^\w+|\b(?:an?|the|about)\b/g, ''))),
    places: new Set([...sites, ...sidesOf(text)]),
  };
}

function asOne(first: CheckedFact, second: CheckedFact): string | undefined {
  const [a, b] = [cut(first), cut(second)];
  const [fuller, other] = a.words.size >= b.words.size ? [a, b] : [b, a];
  const isElsewhere =
    Math.min(a.places.size, b.places.size) > 0 &&
    shareWithin(other.places, fuller.places) < 1;
  if (
    shareWithin(other.words, fuller.words) < 1 ||
    isElsewhere ||
    pairsOtherwise(fuller.head, other.head) ||
    (other.schedule && other.schedule !== fuller.schedule) ||
    areTwoOccasions(first.text, second.text) ||
    SAID_ONCE.some(
      (it) => it.test(other.detail) && it.test(fuller.head + fuller.detail),
    )
  )
    return undefined;
  const arePurposes = [a, b].every(({ detail }) =>
    /^ (?:to|for) \D/.test(detail),
  );
  return `${fuller.head}${fuller.detail}${arePurposes ? ' and' : ''}${other.detail}.`;
}

/** An action told twice, as with its dose and then its purpose, is one sentence. */
export function toActions(facts: CheckedFact[]): Action[] {
  const merged = new Map<CheckedFact, Action[]>();
  for (const told of groupedBy(facts, (it) => objectOf(it) ?? it).values()) {
    // With a third, there is no telling which of the others a detail is of.
    const [first, second, third] = told;
    const text = second && !third && asOne(first, second);
    if (text) merged.set(first, [{ text, facts: told }]).set(second, []);
  }
  return facts.flatMap(
    (fact) => merged.get(fact) ?? { text: fact.text, facts: [fact] },
  );
}
