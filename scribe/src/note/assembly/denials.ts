import type { Sentence } from '@chartwren/core';
import { findTerms, ideasOf, SYMPTOMS, termsIn } from '../../checks/terms';
import { lazy, readTable } from '../../tables';
import { listed, withoutStop } from '../../text/words';
import { partition, sentence, type CheckedFact } from './pieces';
import { prose } from './prose';
import { inEvenParts, series } from './series';
import { PATIENT, said, type Pronoun } from './voice';

/** Past this, a reader loses hold of the "denies" that a list began with. */
const LONGEST_LIST = 160;
const PLAIN_DENIAL =
  /^Denies ((?:(?!\b(?:but|though|except|other than|apart)\b)[^;:(])+)$/;

const FACULTY =
  /^(?:appetite|weight|sleep|energy|mood|memory|vision|hearing|smell|taste)$/;

const systems = lazy(() =>
  readTable('note/systems.tsv', ['name', 'symptoms']).map(
    ({ symptoms }) => new RegExp(symptoms, 'i'),
  ),
);

/** Head to toe. "Other symptoms" and lists of their own come last. */
function placeOf(item: string): number {
  const last = systems().length;
  const system = systems().findLastIndex((symptoms) => symptoms.test(item));
  const isOther = /^other\b/.test(item);
  return (system < 0 ? last : system) + (isOther ? 0.5 : 0);
}

/** "Fever or chills" is two things; "numbness or tingling in the arms" one. */
function deniedItems(text: string): string[] {
  const list = PLAIN_DENIAL.exec(withoutStop(text))?.[1]?.replace(/^any /, '');
  if (!list) return [];
  const items = list.split(/,? (?:or|and) |, /);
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
  return /,|^other | (?:or|and|from|with|at|on|when|while|after|since|during|over|around|in|down|outside) /.test(
    item,
  );
}

/** Denials merged into as few sentences as stay easy to read. */
export function denialSentences(
  facts: CheckedFact[],
  pronoun: Pronoun,
): Sentence[] {
  const [plain, others] = partition(
    facts,
    ({ text, doubt }) => !doubt && deniedItems(text).length > 0,
  );
  const byIdea = new Map<string, { item: string; facts: CheckedFact[] }>();
  for (const fact of plain) {
    for (const item of deniedItems(fact.text)) {
      const key =
        [...ideasOf(item.replace(/^skin (?=rash)/, ''))].sort().join() ||
        item.replace(/^other /, '');
      const known = byIdea.get(key) ?? { item, facts: [] };
      byIdea.set(key, { ...known, facts: [...known.facts, fact] });
    }
  }

  const entries = [...byIdea.values()].sort(
    (a, b) => placeOf(a.item) - placeOf(b.item),
  );
  const [phrases, names] = partition(entries, ({ item }) => isPhrase(item));
  const [lists, short] = partition(phrases, ({ item }) => item.includes(','));
  const merged = [names, short, ...lists.map((list) => [list])]
    .flatMap((group) => inEvenParts(group, ({ item }) => item, LONGEST_LIST))
    .map((part, at) => {
      const items = part.map(({ item }) => item);
      const list = items.some(isPhrase) ? series(items) : listed(items, 'or');
      const denies =
        at % 2 ? said(pronoun, 'also denies') : `${PATIENT} denies`;
      return sentence(`${denies} ${list}.`, [
        ...new Set(part.flatMap((it) => it.facts)),
      ]);
    });
  return [
    ...merged,
    ...prose(others, pronoun, { introduced: merged.length > 0 }),
  ];
}
