import { topicsOf, type Sentence, type Topic } from '@chartwren/core';
import { capitalised, withoutStop } from '../../text/words';
import { groupedBy, ranked, sentence, type CheckedFact } from './pieces';
import { prose } from './prose';
import { toActions } from './sameAction';
import { series } from './series';
import type { Pronoun } from './voice';

const ABSENT =
  /^(?:no\b(?! longer)|not |denies |never |does not |takes no |has (?:not|never) )/i;

/** "History of asthma.", with no detail that would trip up a list. */
export function isPlainHistory({ kind, text, doubt }: CheckedFact): boolean {
  return kind === 'history' && !doubt && /^History of [^,;(]{1,45}$/.test(text);
}

/** Conditions, then operations and other events, what has ended, and what is absent. */
function placeOf(fact: CheckedFact): number {
  if (ABSENT.test(fact.text)) return 4;
  if (fact.text.startsWith('No longer ')) return 3;
  if (fact.kind !== 'history' || fact.text.startsWith('History of ')) return 0;
  return topicsOf(fact).includes('surgeries') ? 1 : 2;
}

/** Openings that several short sentences can share, each with its own item. */
const SHARED_OPENING =
  /^(?:History of|Takes(?! no)|Receive[sd]|No family history of|No history of|No(?! longer| known| other| family)|[A-Z][a-z ]+:(?! no)) (?=(?:(?!\b(?:and|or|but|no|not)\b)[^,;(]){1,50}$)/;

const QUALIFIED =
  / (?:at|in|for|since|as|ago|every|when|with|to|sometimes|\w+ly)\b/;

/** At the end of a list, "twice daily" or "10 mg" would be said of every item. */
function reach(item: string): number {
  return QUALIFIED.test(item) ? 2 : Number(/ \d/.test(item));
}

/** What is present comes first, and sentences that open alike become one. */
export function backgroundSentences(facts: CheckedFact[]): Sentence[] {
  const groups = groupedBy(
    toActions(facts.toSorted((a, b) => placeOf(a) - placeOf(b))),
    (it) => (!it.facts[0]?.doubt && SHARED_OPENING.exec(it.text)?.[0]) || it,
  );
  return [...groups].map(([opening, alike]) => {
    if (typeof opening !== 'string')
      return sentence(opening.text, opening.facts);
    const items = alike
      .map(({ text }) => withoutStop(text).slice(opening.length))
      .sort((a, b) => reach(b) - reach(a));
    return sentence(
      `${opening}${series(items, opening.startsWith('No ') ? 'or' : 'and')}.`,
      alike.flatMap((it) => it.facts),
    );
  });
}

const SAID_BY_LABEL =
  /^(?:History of|Takes|Uses|Receives|Allergic to|Family history of|Family:|Reports(?: being)?) (?!no\b|it\b|the\b|.* but )(?:an? (?!little|bit|lot|few|couple))?/;

/** Under "Allergies:", "Allergic to" goes without saying. */
export function underLabel(sentences: Sentence[]): Sentence[] {
  const takesSome = sentences.some(({ text }) =>
    /^(?:Takes|Uses) (?!no\b)/.test(text),
  );
  return sentences.map((it) => ({
    ...it,
    text: capitalised(
      it.text
        .replace(SAID_BY_LABEL, '')
        .replace(
          /^Takes no medications\.$/,
          takesSome ? 'No other medications.' : 'None.',
        )
        .replace(/^Takes no /, 'No '),
    ),
  }));
}

const SUBSTANCES: Topic[] = ['tobacco', 'alcohol', 'drugUse'];
/** A social history goes from work and home, through daily life, to substances. */
const SOCIAL_ORDER: Topic[][] = [
  ['work', 'home'],
  ['diet', 'exercise'],
  SUBSTANCES,
  ['sexual'],
];

function socialPlace(fact: CheckedFact): number | undefined {
  return topicsOf(fact)
    .map((topic) => SOCIAL_ORDER.findIndex((topics) => topics.includes(topic)))
    .find((place) => place >= 0);
}

/** Work goes with home, but tobacco does not go with alcohol. */
function socialSubject(fact: CheckedFact): Topic | number | undefined {
  return (
    topicsOf(fact).find((topic) => SUBSTANCES.includes(topic)) ??
    socialPlace(fact)
  );
}

export function socialSentences(
  facts: CheckedFact[],
  pronoun: Pronoun,
): Sentence[] {
  return prose(ranked(facts, socialPlace), pronoun, {
    introduced: true,
    related: (first, second) => socialSubject(first) === socialSubject(second),
  });
}
