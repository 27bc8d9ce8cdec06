// When the writer is unsure it reaches for a common chart word ("mild",
// "abdominal", a well-known drug). Decoding prefers words that the talk bears out.

import { stemmer } from 'stemmer';
import { items, lazy, readTable } from '../tables';
import { capitalised, uncapitalised } from '../text/words';

/** The cue of words that need none. */
export const ALWAYS = '*';

export type Split = (text: string) => string[];

const wordings = lazy(
  () =>
    new Map(
      readTable('writer/wordings.tsv', ['cue', 'words']).map(
        ({ cue, words }) => [cue, items(words, ' ')],
      ),
    ),
);

export function lettersOf(text: string): string[] {
  return text.match(/\p{L}+/gu) ?? [];
}

/** The stems of these words, and each as far as each of its tokens goes. */
function beginnings(words: string[], split: Split): Set<string> {
  const found = new Set<string>();
  for (const word of new Set(words)) {
    found.add(stemmer(word));
    const spellings = [uncapitalised(word), capitalised(word)];
    if (word.length <= 4) spellings.push(word.toUpperCase());
    let soFar = '';
    for (const piece of split(spellings.join(' ')).slice(0, -1)) {
      soFar = piece.startsWith(' ') ? piece.trim() : soFar + piece;
      found.add(soFar);
    }
  }
  return found;
}

/** Whether a word, which may be half written, is borne out by some talk. */
export type Grounds = (word: string) => boolean;

/** Returns a function that gives the grounds for a finding of some kind. */
export function createGrounding(split: Split) {
  const usual = beginnings(wordings().get(ALWAYS) ?? [], split);
  return (talk: string, kind: string): Grounds => {
    const said = lettersOf(talk);
    const implied = [`[${kind}]`, ...said.map((word) => stemmer(word))].flatMap(
      (cue) => wordings().get(cue) ?? [],
    );
    const own = beginnings([...said, ...implied], split);
    return (word) =>
      [word, stemmer(word)].some((form) => own.has(form) || usual.has(form));
  };
}

export type Grounding = ReturnType<typeof createGrounding>;
