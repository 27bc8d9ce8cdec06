import { splitSentences, type Utterance } from '@chartwren/core';
import { contextAt, isStated } from '../../checks/context';
import { findSides } from '../../checks/sides';
import { tokensOf, type Token } from './vocabulary';

/** "Pregnancy test" and "Lyme titer" state no condition. */
const TESTED_FOR =
  /^ (?:test(?:ing)?|swab|culture|panel|titer|antibod\w+|work-?up|precaution|vaccine|vaccination|booster)s?\b/i;
/** "Once you're pregnant" and "trying to get pregnant" tell of no pregnancy. */
const NOT_YET =
  /\b(?:(?:once|when|until|before)(?: (?:you|she|the patient)(?:['’](?:re|s))?)?(?: (?:are|is|gets?|getting|becomes?|becoming))?|to (?:get|become)) pregnant$/i;

/** The words of a text that are stated of the patient, as fact. */
export function assertedTokens(text: string, tokens = tokensOf(text)): Token[] {
  // In "dog bite" and "cat allergy" the animal is the cause, not the sufferer.
  // A doubt reaches past "due to", though it opens a new clause.
  const plain = text
    .replace(/\b(?:dog|cat)\b/gi, 'pet')
    .replace(/\b(?:due to|secondary to|because of)\b/gi, (link) =>
      'from'.padEnd(link.length),
    );
  const sides = findSides(text).map(({ start }) => start);
  return tokens.filter(({ word, start, end }) => {
    if (
      word === 'right' &&
      !sides.includes(start) &&
      end - start === word.length
    )
      return false;
    if (
      TESTED_FOR.test(text.slice(end, end + 24)) &&
      !/\bpositive\b/i.test(text)
    )
      return false;
    if (NOT_YET.test(text.slice(Math.max(0, start - 32), end))) return false;
    return isStated(contextAt(plain, start, end), 'past');
  });
}

export function isClinician({ role }: Utterance): boolean {
  return role === 'clinician' || role === 'unknown';
}

/** The clinician's sentences in the cited utterances. */
export function citedSentences(
  evidence: number[],
  utterances: Utterance[],
): string[] {
  return evidence
    .flatMap((index) => utterances[index] ?? [])
    .filter(isClinician)
    .flatMap(({ text }) => splitSentences(text));
}
