import type { Sentence } from '@chartwren/core';
import { findTerms, ideasOf } from '../../checks/terms';
import { listed, withoutStop } from '../../checks/words';
import { said, type Pronoun } from './grammar';
import { asWritten, partition, sentence, type CheckedFact } from './pieces';

/** Past this, a reader loses hold of the "denies" that a list began with. */
const LONGEST_LIST = 140;
const PLAIN_DENIAL =
  /^Denies ((?:(?!\b(?:but|though|except|other than|apart)\b)[^;:(])+)$/;

/** "Fever or chills" is two things; "numbness or tingling in the arms" one. */
function deniedItems(text: string): string[] {
  const list = PLAIN_DENIAL.exec(withoutStop(text))?.[1]?.replace(/^any /, '');
  if (!list) return [];
  const items = list.split(/,? (?:or|and) |, /);
  const standsAlone = (item: string) => {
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
  return items.every(standsAlone) ? items : [list];
}

function denialList(items: string[]): string {
  const isCompound = items.some((item) => / (?:or|and) /.test(item));
  if (!isCompound) return listed(items, 'or');
  return items.length > 1
    ? `${items.slice(0, -1).join(', ')}, and ${items.at(-1)}`
    : items.join('');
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
        [...ideasOf(item.replace(/^skin (?=rash)/, ''))].sort().join() || item;
      const known = byIdea.get(key) ?? { item, facts: [] };
      byIdea.set(key, { ...known, facts: [...known.facts, fact] });
    }
  }

  const groups: { items: string[]; facts: Set<CheckedFact> }[] = [];
  // A qualified item goes last, where its qualifier cannot be taken for a list.
  const weight = (item: string) =>
    Number(/ (?:or|and) /.test(item)) + Number(item.includes(','));
  const entries = [...byIdea.values()].sort(
    (a, b) => weight(a.item) - weight(b.item),
  );
  for (const { item, facts: sources } of entries) {
    const last = groups.at(-1)?.items ?? [];
    const fits = [...last, item].join(', ').length <= LONGEST_LIST;
    const isOwnList = [...last, item].some((each) => each.includes(','));
    if (last.length === 0 || !fits || isOwnList)
      groups.push({ items: [], facts: new Set() });
    groups.at(-1)?.items.push(item);
    for (const fact of sources) groups.at(-1)?.facts.add(fact);
  }
  const merged = groups.map(({ items, facts: sources }, at) => {
    const verb = at === 1 ? 'also denies' : 'denies';
    const text = said(at < 2 ? pronoun : null, `${verb} ${denialList(items)}.`);
    return sentence(text, [...sources]);
  });
  return [...merged, ...others.map(asWritten)];
}
