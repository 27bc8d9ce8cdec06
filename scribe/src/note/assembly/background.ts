import { topicsOf, type Sentence, type Topic } from '@chartwren/core';
import { capitalised, listed, withoutStop } from '../../text/words';
import type { Pronoun } from './grammar';
import {
  asWritten,
  groupedBy,
  partition,
  ranked,
  sentence,
  type CheckedFact,
} from './pieces';
import { prose } from './prose';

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

const QUALIFIED =
  / (?:\d|(?:at|in|for|since|as|ago|daily|nightly|weekly|regularly)\b)/;

/** What is present comes first, and sentences that open alike become one. */
export function backgroundSentences(facts: CheckedFact[]): Sentence[] {
  const groups = groupedBy(
    presentFirst(facts),
    (fact) => (!fact.doubt && SHARED_OPENING.exec(fact.text)?.[0]) || fact,
  );
  return [...groups].map(([opening, alike]) => {
    if (typeof opening !== 'string') return asWritten(opening);
    // At the end of a list, "twice daily" would be said of every item.
    const items = alike.map(({ text }) =>
      withoutStop(text).slice(opening.length),
    );
    const inOrder = partition(items, (item) => QUALIFIED.test(item)).flat();
    return sentence(
      `${opening}${listed(inOrder, opening.startsWith('No ') ? 'or' : 'and')}.`,
      alike,
    );
  });
}

const SAID_BY_LABEL =
  /^(?:History of|Takes|Uses|Allergic to|Family history of|Family:) (?!no\b|it\b|the\b|.* but )/;

/** Under "Allergies:", "Allergic to" goes without saying. */
export function underLabel(sentences: Sentence[]): Sentence[] {
  return sentences.map((it) => ({
    ...it,
    text: capitalised(
      it.text
        .replace(SAID_BY_LABEL, '')
        .replace(/^Takes no medications\.$/, 'None.')
        .replace(/^Takes no /, 'No '),
    ),
  }));
}

/** A social history goes from work and home, through daily life, to substances. */
const SOCIAL_ORDER: Topic[][] = [
  ['work', 'home'],
  ['diet', 'exercise'],
  ['tobacco', 'alcohol', 'drugUse'],
  ['sexual'],
];

function socialPlace(fact: CheckedFact): number | undefined {
  return topicsOf(fact)
    .map((topic) => SOCIAL_ORDER.findIndex((topics) => topics.includes(topic)))
    .find((place) => place >= 0);
}

export function socialSentences(
  facts: CheckedFact[],
  pronoun: Pronoun,
): Sentence[] {
  return prose(
    ranked(facts, socialPlace),
    pronoun,
    (first, second) => socialPlace(first) === socialPlace(second),
  );
}
