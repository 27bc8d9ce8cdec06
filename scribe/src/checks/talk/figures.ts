import { findDrugs } from '../../drugs/lexicon';
import { CONDITIONS, SYMPTOMS, termsIn } from '../terms';

const CALAMITY = '(?:stroke|heart attack|coronary|aneurysm|cardiac arrest)';
const NEARLY = '(?:about|nearly|almost|practically)';
const FEELING =
  '(?:embarrassment|shame|boredom|fright|envy|curiosity|laughter)';
/** Nobody means these as they are said. */
const IDIOM = new RegExp(
  [
    `(?:(?:wanted to|could|could have|could've|${NEARLY}) (?:just )?)?(?<!want to )(?:die|died|dying) (?:(?:of|from) (?:the )?${FEELING}|laughing)`,
    `paraly[sz]ed (?:with|by) (?:fear|${FEELING})`,
    `${CALAMITY} on a (?:plate|bun|stick)|food coma`,
  ]
    .map((words) => `\\b(?:${words})\\b`)
    .join('|'),
  'gi',
);
/** These are meant in earnest when an illness, drug or effort is given as the cause. */
const OVERSTATEMENT = new RegExp(
  `\\b(?:(?:(?:going to|gonna|enough to|trying to|'ll|will) give|(?:${NEARLY}|price|bill|cost) (?:gave|gives?)) (?:me|us|him|her|you|anyone|(?:my|his|her|the) \\w+) an? ${CALAMITY}|(?:${NEARLY} had|(?:'d|would|'ll) have) an? ${CALAMITY}(?=,? (?:when|over|if|at the (?!hosp|ER)|right there|(?!during)\\w+ing)\\b))`,
  'gi',
);
const IN_EARNEST =
  /\b(?:i(?:'m| am)? (?:\w+ )?(?:worr|afraid|scared|fear)|climb|shovel|mow|running|walk|lift|exercis|upstairs|hospital(?! bill)|doctor|they (?:said|told)|pressure|years? ago|pregnan|surgery)/i;

/** The sentence with its figures of speech blanked, every other word in its place. */
export function literally(sentence: string): string {
  const blank = (words: string) => ' '.repeat(words.length);
  const plain = sentence.replace(IDIOM, blank);
  const rest = plain.replace(OVERSTATEMENT, blank);
  if (rest === plain) return plain;
  const isMeant =
    IN_EARNEST.test(rest) ||
    termsIn(rest, ...CONDITIONS, ...SYMPTOMS).length + findDrugs(rest).length >
      0;
  return isMeant ? plain : rest;
}
