import type { Utterance } from '@chartwren/core';

/** A word as the recogniser wrote it, apart from the punctuation it guessed. */
export interface SpokenWord {
  text: string;
  guessed: string;
  /** A pause, or the end of a sentence, comes before or after it. */
  opens: boolean;
  closes: boolean;
}

export type Spoken = Pick<Utterance, 'text' | 'gap'>;

const ABBREVIATION = /^(?:Dr|Mr|Mrs|Ms|St|Prof|vs|(?:[a-z]\.)+[a-z])\.$/i;

/** Mends how the recogniser spells the opening and the close of a letter. */
function asWritten(text: string): string {
  return text
    .replace(
      /(?<!\b(?:a|the|her|his|my|your|family) )\b[Dd]octor (?=\p{Lu}\p{L})/gu,
      'Dr. ',
    )
    .replace(/\bcome a(?= new (?:line|paragraph)\b(?! of))/gi, 'comma')
    .replace(
      /(?<=\b(?:sincerely|regards|dear(?: \S+){1,3}),? )coma\b/gi,
      'comma',
    );
}

export function spokenWords(utterances: Spoken[]): SpokenWord[] {
  return utterances.flatMap(({ text, gap }) => {
    const written = (gap === 'call' ? '' : asWritten(text))
      .split(/\s+/)
      .filter(Boolean);
    return written.map((word, at) => {
      const bare = ABBREVIATION.test(word)
        ? word
        : word.replace(/(?<=[^.,;:?!])[.,;:?!]+$/, '');
      return {
        text: bare,
        guessed: word.slice(bare.length),
        opens: at === 0,
        closes: at === written.length - 1,
      };
    });
  });
}

const runsOn = (word: SpokenWord | undefined): word is SpokenWord =>
  word !== undefined && !word.guessed && !word.closes;

const CONTEXT_WORDS = 8;

/** The words that run into `words[at]` with no pause or punctuation. */
export function wordsBefore(words: SpokenWord[], at: number): string {
  let from = at;
  while (at - from < CONTEXT_WORDS && runsOn(words[from - 1])) from--;
  return words
    .slice(from, at)
    .map(({ text }) => text)
    .join(' ');
}

/** The word that `words[at]` runs into, if it does. */
export function wordAfter(words: SpokenWord[], at: number): string {
  return runsOn(words[at]) ? (words[at + 1]?.text ?? '') : '';
}
