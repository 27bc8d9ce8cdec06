import type { Utterance } from '@chartwren/core';
import { readUtterances, saveUtterance } from '../recordings/utterances';
import type { Owner } from '../storage/owner';
import { findDrafting, rewindReadings, setDueStep } from './draftingRows';
import { chartedDrugs } from './historyWork';
import type { VisitLinks } from './links';
import type { Spellings } from './respelledNote';

function asHeard({ text, mended = [] }: Utterance): string {
  return mended.reduce(
    (result, { heard, written }) => result.replace(written, heard),
    text,
  );
}

/**
 * A misheard drug name is mended towards the patient's chart, so a visit that
 * has moved must be mended again. Returns the spellings that are gone from it.
 */
export function mendAgain(
  links: VisitLinks,
  owner: Owner,
  id: string,
): Spellings {
  const knownDrugs = chartedDrugs(owner, id);
  const gone = new Map<string, string>();
  const texts = readUtterances(owner, id).map((before, index) => {
    if (!before.mended) return before.text;
    const { text, mended } = links.mend(asHeard(before), knownDrugs);
    if (text === before.text) return text;
    saveUtterance(owner, id, index, { ...before, text, mended });
    rewindReadings(owner, id, index);
    for (const { heard, written } of before.mended) {
      const now = mended.find((mend) => mend.heard === heard);
      gone.set(written.toLowerCase(), now?.written ?? heard);
    }
    return text;
  });
  if (gone.size > 0 && findDrafting(owner, id)?.due) {
    setDueStep(owner, id, 'findings');
  }
  const words = texts
    .join(' ')
    .toLowerCase()
    .split(/\P{L}+/u);
  for (const word of words) gone.delete(word);
  return gone;
}
