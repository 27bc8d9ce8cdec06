import { ChartwrenError, type Role, type Utterance } from '@chartwren/core';
import { toDigits } from '@chartwren/scribe/text/numbers';
import { readUtterances, saveUtterance } from '../recordings/utterances';
import type { Owner } from '../storage/owner';

export function correctUtterance(
  owner: Owner,
  id: string,
  index: number,
  { role, text }: Partial<Pick<Utterance, 'role' | 'text'>>,
): void {
  const all = readUtterances(owner, id);
  let utterance = all[index];
  if (!utterance) throw new ChartwrenError('not_found', 'No such utterance');
  if (text !== undefined && text !== utterance.text) {
    // These described what the recogniser heard, and the words are new.
    const { gap, mended, unsure, ...kept } = utterance;
    utterance = { ...kept, text: toDigits(text.trim()) };
  }
  if (role && role !== utterance.role) {
    utterance = { ...utterance, role, speaker: speakerWith(role, all) };
  }
  saveUtterance(owner, id, index, utterance);
}

/** The voice that already has this role, or a new one. */
function speakerWith(role: Role, all: Utterance[]): number {
  return (
    all.find((other) => other.role === role && !other.gap)?.speaker ??
    Math.max(...all.map(({ speaker }) => speaker)) + 1
  );
}
