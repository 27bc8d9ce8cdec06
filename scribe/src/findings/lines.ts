import type { Utterance } from '@chartwren/core';
import type { Line } from './finding';

const MAX_WORDS = 28;
const MIN_WORDS = 8;

const TRANSCRIBER_TAG = /<\/?[a-z_]+\/?>|\[ ?inaudible[^\]]{0,20}\]/gi;
const FILLER = /(?<![\w-])(?:[Uu]+[hm]+|[Ee]rm)(?![\w-]),?/g;
const SAYS_NOTHING = /^(?:and|so|[^\p{L}\d]*)$/iu;
const SENTENCE_END =
  /(?<=[.?!])(?<!\b(?:[DdMm]r|[Mm]rs|[Mm]s|St|vs|e\.g|i\.e)\.)(?<!\b[a-z]\.[a-z]\.(?= [a-z\d]))(?<!\b[A-Z]\.(?= [a-z])) (?!pylori|coli\b|diff\b)/;

/** Words that open a clause, the surest first. */
const CLAUSE_OPENERS = [
  /^(?:okay|alright|all right|so|but|now|and then|and (?:i|we|you|if|for|your|it|there))\b/i,
  /^(?:(?:do|did|have|are|can) you|how|what about|let's|let me|i'm|i'll|i'd|we'll|we're|i want)\b/i,
  /^(?:and|because|which|if|when|i|we|there's|it's|you're)\b/i,
];
/** A word that leads into the next, so that no clause ends on it. */
const LEADS_ON =
  /^(?:and|but|so|or|then|if|when|that|because|what|how|no|not|a|an|the|your|my|of|to|left|right|[\d./]+)$/i;

function tidy(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(TRANSCRIBER_TAG, ' ')
    .replaceAll('’', "'")
    .replace(/\b(gon|wan) na\b/g, '$1na')
    .replace(/\bgot ta\b/g, 'gotta')
    .replace(FILLER, ' ')
    .replace(/ +/g, ' ')
    .replace(/ (?=[,.?!](?!\d))/g, '')
    .replace(/^[ ,]+|,? ?$/g, '');
}

function clauseStrength(words: string[], at: number): number {
  const before = words[at - 1] ?? '';
  if (LEADS_ON.test(before)) return -2;
  const ahead = words.slice(at, at + 2).join(' ');
  const rank = CLAUSE_OPENERS.findIndex((opener) => opener.test(ahead));
  const opening = rank < 0 ? 0 : CLAUSE_OPENERS.length - rank;
  return opening + (/[,;:]$/.test(before) ? 2 : 0);
}

function toClauses(sentence: string): string[] {
  const words = sentence.split(' ');
  const clauses: string[] = [];
  let from = 0;
  while (words.length - from > MAX_WORDS) {
    const latest = Math.min(from + MAX_WORDS, words.length - MIN_WORDS);
    let cut = latest;
    for (let at = latest - 1; at >= from + MIN_WORDS; at--) {
      if (clauseStrength(words, at) > clauseStrength(words, cut)) cut = at;
    }
    clauses.push(words.slice(from, cut).join(' '));
    from = cut;
  }
  return [...clauses, words.slice(from).join(' ')];
}

/** Cuts talk into sentences without fillers, and long sentences into clauses. */
export function toLines(utterances: Utterance[]): Line[] {
  return utterances.flatMap(({ role, text, gap }, utterance) =>
    tidy(gap ? '' : text)
      .split(SENTENCE_END)
      .filter((sentence) => !SAYS_NOTHING.test(sentence))
      .flatMap(toClauses)
      .map((clause) => ({ role, text: clause, utterance })),
  );
}
