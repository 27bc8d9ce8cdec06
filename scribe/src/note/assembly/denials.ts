import type { Sentence } from '@chartwren/core';
import { findTerms, ideasOf, SYMPTOMS, termsIn } from '../../checks/terms';
import { lazy, readTable } from '../../tables';
import { listed, withoutStop } from '../../text/words';
import {
  groupedBy,
  joined,
  paragraph,
  partition,
  prefixed,
  sentence,
  type CheckedFact,
  type Pieces,
} from './pieces';
import { prose } from './prose';
import { inEvenParts } from './series';
import { PATIENT, type Pronoun } from './voice';

/** Past this, a reader loses hold of the "denies" that a list began with. */
const LONGEST_LIST = 160;
const FEWEST_BY_SYSTEM = 5;
const OTHER = 'Other';
const ITEM_END = /,? (?:or|and) |, /;
const QUALIFIER = / (?=(?:with|in|on|of|at|when|down|from) )(.*)/;
const PLAIN_DENIAL =
  /^Denies ((?:(?!\b(?:but|though|except|other than|apart)\b)[^;:(])+)$/;

const UNDERSTOOD = /^(?:skin (?=rash)|muscle (?=weakness$))/;
const FACULTY =
  /^(?:appetite|weight|sleep|energy|mood|memory|vision|hearing|smell|taste)$/;

const systems = lazy(() =>
  readTable('note/systems.tsv', ['name', 'symptoms']).map(
    ({ name, symptoms }) => ({
      name,
      symptoms: new RegExp(symptoms, 'i'),
    }),
  ),
);

/** Head to toe. "Other symptoms" and lists of their own come last. */
function placeOf(item: string): number {
  const last = systems().length;
  const system = systems().findLastIndex(({ symptoms }) => symptoms.test(item));
  const isOther = /^other\b/.test(item);
  return (system < 0 ? last : system) + (isOther ? 0.5 : 0);
}

/** "Fever or chills" is two things; "numbness or tingling in the arms" one. */
function deniedItems(text: string): string[] {
  const list = PLAIN_DENIAL.exec(withoutStop(text))?.[1]?.replace(
    /^(?:any|an?(?= \w+$)) /,
    '',
  );
  if (!list) return [];
  const items = list.split(ITEM_END);
  const standsAlone = (item: string) => {
    if (items.every((each) => !each.includes(' '))) return true;
    if (/^\w+ (?:problems|changes|symptoms)$/.test(item)) return true;
    const terms = findTerms(item);
    const last = terms.at(-1);
    if (
      !last ||
      last.end < item.length ||
      ['site', 'word'].includes(last.term.group)
    )
      return false;
    // A word in front may belong to the items that follow: "leg pain or swelling".
    return (
      last.start === 0 ||
      (item === items.at(-1) &&
        !/\b(?:in|of|with|on)\b/.test(item.slice(0, last.start)))
    );
  };
  // In "appetite or weight changes", the appetite is not denied.
  const sharesNoun =
    / (?:problems|changes?|symptoms|loss|gain)$/.test(list) &&
    items.some(
      (item) =>
        !item.includes(' ') &&
        (FACULTY.test(item) || termsIn(item, ...SYMPTOMS).length === 0),
    );
  return !sharesNoun && items.every(standsAlone) ? items : [list];
}

/** In a list joined by "or", its "or" or its "at night" would reach the others. */
function isPhrase(item: string): boolean {
  const [term] = findTerms(item);
  if (term?.start === 0 && term.end === item.length) return false;
  if (item === 'other symptoms') return false;
  return /,|^other | (?:or|and|from|with|at|on|when|while|after|since|during|over|around|in|down|outside) /.test(
    item,
  );
}

interface Denied {
  item: string;
  facts: CheckedFact[];
}

/** "Burning with urination" is one of the things that "burning or pain with urination" denies. */
function isListedIn(item: string, list: string): boolean {
  const [head = '', tail = ''] = item.split(QUALIFIER);
  const [heads = '', shared = ''] = list.split(QUALIFIER);
  const named = heads.split(ITEM_END);
  return (
    named.length > head.split(ITEM_END).length &&
    tail === shared &&
    head.split(ITEM_END).every((it) => named.includes(it))
  );
}

/** Each thing once, head to toe. */
function deniedIn(facts: CheckedFact[]): Denied[] {
  const byIdea = new Map<string, Denied>();
  const told = facts.flatMap((fact) =>
    deniedItems(fact.text).map((item) => ({ item, fact })),
  );
  const lists = [...new Set(told.map(({ item }) => item))].filter(
    (item) => QUALIFIER.test(item) && ITEM_END.test(item),
  );
  for (const { item: own, fact } of told) {
    const item = lists.find((list) => isListedIn(own, list)) ?? own;
    const key =
      [...ideasOf(item.replace(UNDERSTOOD, ''))].sort().join() ||
      item.replace(/^other /, '');
    const known = byIdea.get(key) ?? { item, facts: [] };
    byIdea.set(key, { ...known, facts: [...known.facts, fact] });
  }
  return [...byIdea.values()].sort((a, b) => placeOf(a.item) - placeOf(b.item));
}

/** The names in one list, then each phrase on its own. Only the first has a subject. */
function inSentences(denied: Denied[], opening: string): Sentence[] {
  const [phrases, names] = partition(denied, ({ item }) => isPhrase(item));
  return [
    ...inEvenParts(names, ({ item }) => item, LONGEST_LIST),
    ...phrases.map((phrase) => [phrase]),
  ].map((part, at) => {
    const items = part.map(({ item }) => item);
    return sentence(
      `${at === 0 ? opening : 'Denies'} ${listed(items, 'or')}.`,
      [...new Set(part.flatMap(({ facts }) => facts))],
    );
  });
}

/** Denials in a sentence or two, or a line for each system when several were reviewed. */
export function denialPieces(
  facts: CheckedFact[],
  pronoun: Pronoun,
  label: string,
): Pieces {
  const [plain, others] = partition(
    facts,
    ({ text, doubt }) => !doubt && deniedItems(text).length > 0,
  );
  const denied = deniedIn(plain);
  const rest = prose(others, pronoun, { introduced: denied.length > 0 });
  const bySystem = groupedBy(
    denied,
    ({ item }) => systems()[Math.floor(placeOf(item))]?.name ?? OTHER,
  );
  const named = [...bySystem.keys()].filter((name) => name !== OTHER);
  if (denied.length < FEWEST_BY_SYSTEM || named.length < 2) {
    const merged = inSentences(denied, `${PATIENT} denies`);
    return prefixed(label && `${label} `, paragraph([...merged, ...rest]));
  }
  const lines = [...bySystem].map(([name, own]) =>
    prefixed(`${name}: `, paragraph(inSentences(own, 'Denies'))),
  );
  return prefixed(
    label && `${label}\n`,
    joined([...lines, paragraph(rest)], '\n'),
  );
}
