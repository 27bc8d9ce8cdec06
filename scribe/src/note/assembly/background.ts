import type { Sentence } from '@chartwren/core';
import { capitalised, listed, withoutStop } from '../../checks/words';
import { asWritten, partition, sentence, type CheckedFact } from './pieces';

const ABSENT =
  /^(?:no\b(?! longer)|not |denies |never |does not |has (?:not|never) )/i;

/** "History of asthma.", with no detail that would trip up a list. */
export function isPlainHistory({ kind, text, doubt }: CheckedFact): boolean {
  return kind === 'history' && !doubt && /^History of [^,;(]{1,45}$/.test(text);
}

function presentFirst(facts: CheckedFact[]): CheckedFact[] {
  return partition(facts, ({ text }) => !ABSENT.test(text)).flat();
}

/** Sentences that open with the same words become one, in the first one's place. */
function sharing(
  opening: string,
  facts: CheckedFact[],
  isPlain: (fact: CheckedFact) => boolean,
): Sentence[] {
  const [shared, others] = partition(
    presentFirst(facts),
    (fact) => !fact.doubt && fact.text.startsWith(opening) && isPlain(fact),
  );
  const items = shared.map(({ text }) =>
    withoutStop(text).slice(opening.length),
  );
  const merged = sentence(`${capitalised(opening + listed(items))}.`, shared);
  return [...(shared.length > 0 ? [merged] : []), ...others.map(asWritten)];
}

export function historySentences(facts: CheckedFact[]): Sentence[] {
  return sharing('History of ', facts, isPlainHistory);
}

export function medicationSentences(facts: CheckedFact[]): Sentence[] {
  return sharing(
    'Takes ',
    facts,
    ({ text }) => !/[,;]|\b(?:no|and|but|or)\b/.test(text),
  );
}

export function plainSentences(facts: CheckedFact[]): Sentence[] {
  return presentFirst(facts).map(asWritten);
}

const SAID_BY_LABEL =
  /^(?:History of|Takes|Uses|Allergic to|Family history of) (?!no\b|it\b|the\b)/;

/** Under "Allergies:", "Allergic to" goes without saying. */
export function underLabel(sentences: Sentence[]): Sentence[] {
  return sentences.map((it) => ({
    ...it,
    text: capitalised(
      it.text
        .replace(SAID_BY_LABEL, '')
        .replace(/^Takes no medications\.$/, 'None.'),
    ),
  }));
}
