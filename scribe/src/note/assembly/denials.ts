import type { Sentence } from '@chartwren/core';
import { findTerms, ideasOf, SYMPTOMS, termsIn } from '../../checks/terms';
import { lazy, readTable } from '../../tables';
import { listed, withoutStop } from '../../text/words';
import { said, type Pronoun } from './grammar';
import { asWritten, partition, sentence, type CheckedFact } from './pieces';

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
  if (item.includes(',')) return last + 2;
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

function denialList(items: string[]): string {
  const last = items.at(-1) ?? '';
  // After "or", a last item's "from ibuprofen" would be said of them all.
  const isCompound =
    items.some((item) => / (?:or|and) /.test(item)) ||
    / (?:from|with|at|on|when|while|after|since|during) /.test(last);
  if (!isCompound || items.length === 1) return listed(items, 'or');
  return `${items.slice(0, -1).join(', ')}, and ${items.length === 2 ? 'denies ' : ''}${last}`;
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
    // "Denies normal bowel movements" is the writer's slip for no complaint.
    for (const item of deniedItems(
      fact.text.replace(/(?<=Denies |, |or )normal /, 'abnormal '),
    )) {
      const key =
        [...ideasOf(item.replace(/^skin (?=rash)/, ''))].sort().join() ||
        item.replace(/^other /, '');
      const known = byIdea.get(key) ?? { item, facts: [] };
      byIdea.set(key, { ...known, facts: [...known.facts, fact] });
    }
  }

  const groups: { items: string[]; facts: Set<CheckedFact> }[] = [];
  const entries = [...byIdea.values()].sort(
    (a, b) => placeOf(a.item) - placeOf(b.item),
  );
  // Sentences of like length, so that the last is not one stray item.
  const length = entries.map(({ item }) => item).join(', ').length;
  const share = length / Math.ceil(length / LONGEST_LIST);
  for (const { item, facts: sources } of entries) {
    const last = groups.at(-1)?.items ?? [];
    const fits = last.join(', ').length < share;
    const isOwnList = [...last, item].some((each) => each.includes(','));
    if (last.length === 0 || !fits || isOwnList)
      groups.push({ items: [], facts: new Set() });
    groups.at(-1)?.items.push(item);
    for (const fact of sources) groups.at(-1)?.facts.add(fact);
  }
  const merged = groups.map(({ items, facts: sources }, at) => {
    const list = denialList(items);
    const text =
      [
        said(pronoun, `denies ${list}.`),
        `${pronoun ?? 'Patient'} also denies ${list}.`,
      ][at] ?? `Denies ${list}.`;
    return sentence(text, [...sources]);
  });
  return [...merged, ...others.map(asWritten)];
}
