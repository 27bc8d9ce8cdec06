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

/** Openings that several short sentences can share, each with its own item. */
const SHARED_OPENING =
  /^(?:History of|Takes(?! no)|No family history of|No history of|No(?! longer| known| other| family)|[A-Z][a-z ]+:(?! no)) (?=(?:(?!\b(?:and|or|but|no|not)\b)[^,;(]){1,50}$)/;

/** What is present comes first, and sentences that open alike become one. */
export function backgroundSentences(facts: CheckedFact[]): Sentence[] {
  const groups = new Map<string | CheckedFact, CheckedFact[]>();
  for (const fact of presentFirst(facts)) {
    const key = (!fact.doubt && SHARED_OPENING.exec(fact.text)?.[0]) || fact;
    groups.set(key, [...(groups.get(key) ?? []), fact]);
  }
  return [...groups].map(([opening, alike]) => {
    if (typeof opening !== 'string') return asWritten(opening);
    const items = alike.map(({ text }) =>
      withoutStop(text).slice(opening.length),
    );
    return sentence(
      `${opening}${listed(items, opening.startsWith('No ') ? 'or' : 'and')}.`,
      alike,
    );
  });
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
