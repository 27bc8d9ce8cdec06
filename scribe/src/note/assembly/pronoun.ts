import type { Utterance } from '@chartwren/core';
import { FEMALE, isWho, MALE } from './opening';
import type { CheckedFact } from './pieces';
import type { Pronoun } from './voice';

/** A visit's greetings and introduction lie within this many utterances. */
const OPENING = 6;
/** Whoever speaks for the patient has shown it within this many. */
const EARLY = 40;

const TITLE = '(mr|mister|mrs|ms|miss)';
const GREETED = new RegExp(
  String.raw`\b(?:hi|hello|hey|morning|afternoon|evening|how are you)[ ,]+${TITLE}\b`,
  'gi',
);
const INTRODUCED = new RegExp(
  String.raw`\b(?:${TITLE}\.? (?:\w+ )?\w+|(s?he))(?:(?:'s| is) (?:an? \d+[- ]year|here (?:today |for |with ))| presents\b)`,
  'gi',
);
const SPOKEN_FOR =
  /\b(?:(?:my|your|our) (?:son|daughter|child|baby|kid|little \w+)|s?he(?:'s| has) been)\b/i;

function onlyOne(isMale: boolean, isFemale: boolean): Pronoun {
  if (isMale === isFemale) return null;
  return isMale ? 'He' : 'She';
}

/** A title in a greeting may be a parent's, so it counts only with nobody else about. */
function cliniciansPronoun(utterances: Utterance[]): Pronoun {
  const opening = utterances
    .slice(0, OPENING)
    .filter(({ role }) => role === 'clinician' || role === 'unknown')
    .map(({ text }) => text)
    .join('\n');
  const isAlone = utterances
    .slice(0, EARLY)
    .every(({ role, text }) => role !== 'other' && !SPOKEN_FOR.test(text));
  const words = [INTRODUCED, ...(isAlone ? [GREETED] : [])]
    .flatMap((pattern) => [...opening.matchAll(pattern)])
    .map(([, title, pronoun = '']) => title ?? pronoun);
  const isMale = (word: string) => /^(?:mr|mister|he)$/i.test(word);
  return onlyOne(words.some(isMale), !words.every(isMale));
}

/** "He" or "she" from the patient's stated sex, or from what the clinician calls them. */
export function pronounOf(
  facts: CheckedFact[],
  utterances: Utterance[],
): Pronoun {
  const who = facts.filter(isWho).map(({ text }) => text);
  const says = (sex: string) =>
    new RegExp(`\\b${sex}\\b`, 'i').test(who.join());
  return onlyOne(says(MALE), says(FEMALE)) ?? cliniciansPronoun(utterances);
}
