import type { Fact } from '@chartwren/core';
import { contextAt } from '../../checks/context';
import { findSides, type Side } from '../../checks/sides';
import { isTelling, regionOf, tokensOf } from './vocabulary';

const WORDS_AFTER = 3;

interface Place {
  /** The part's region, and the condition's own words. */
  words: Set<string>;
  /** A side that is said of no other part is this one's. */
  isSubject: boolean;
}

function sidesIn(text: string, { words, isSubject }: Place): Side[] {
  return findSides(text)
    .filter(({ site, start, end }) => {
      if (contextAt(text, start, end).negated) return false;
      const [phrase = ''] = text.slice(end, end + 60).split(/[,;.]/);
      const beside = [
        ...tokensOf(site ?? ''),
        ...tokensOf(phrase).slice(0, WORDS_AFTER),
      ];
      return beside.some(({ word }) => words.has(word)) || (isSubject && !site);
    })
    .map(({ side }) => side);
}

/**
 * The side of a condition: from its name, else from the sentences about it,
 * else from the rest of the note. Where those disagree, there is none.
 */
export function statedSide(
  words: string[],
  { name, about, facts }: { name: string; about: string[]; facts: Fact[] },
): Side | undefined {
  const own = new Set([...regionOf(words), ...words.filter(isTelling)]);
  const named = new Set(sidesIn(name, { words: own, isSubject: true }));
  if (named.size > 0) return named.size > 1 ? 'bilateral' : [...named][0];

  const textsOf = (...kinds: Fact['kind'][]) =>
    facts.filter(({ kind }) => kinds.includes(kind)).map(({ text }) => text);
  const circles = [
    about,
    textsOf('reason'),
    textsOf('story', 'exam', 'result', 'plan'),
  ];
  for (const texts of circles) {
    const place = { words: own, isSubject: texts === about };
    const sides = new Set(texts.flatMap((text) => sidesIn(text, place)));
    // An examination finds much to be normal on both sides.
    if (texts === circles.at(-1)) sides.delete('bilateral');
    if (sides.size > 0) return sides.size === 1 ? [...sides][0] : undefined;
  }
  return undefined;
}
