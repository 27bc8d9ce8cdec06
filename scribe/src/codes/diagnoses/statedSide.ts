import type { Fact } from '@chartwren/core';
import { contextAt } from '../../checks/context';
import { findSides, type Side } from '../../checks/sides';
import { isTelling, regionOf, tokensOf } from './vocabulary';

const WORDS_AFTER = 3;
/** The other side is examined for comparison. */
const NORMAL =
  /\b(?:normal|clear|fine|unremarkable|intact|non-?tender|for comparison)\b/i;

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
 * else from the examination, the complaint, what is suspected or the rest, if
 * that names only one.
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
  const sidesOf = (texts: string[], isSubject = false) =>
    new Set(texts.flatMap((text) => sidesIn(text, { words: own, isSubject })));
  const said = sidesOf(about, true);
  if (said.size === 1) return [...said][0];

  const abnormal = textsOf('exam', 'result')
    .flatMap((text) => text.split(/;|, (?=(?:the )?(?:left|right))/i))
    .filter((text) => !NORMAL.test(text));
  const suspected = facts.flatMap(({ kind, problem }) =>
    kind === 'suspected' ? (problem ?? []) : [],
  );
  const rest = textsOf('story', 'plan');
  for (const texts of [abnormal, textsOf('reason'), suspected, rest]) {
    const sides = sidesOf(texts);
    if (texts === abnormal) sides.delete('bilateral');
    if (sides.size === 1) return [...sides][0];
  }
  return undefined;
}
