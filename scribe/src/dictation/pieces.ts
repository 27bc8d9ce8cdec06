import { isPlain } from '../checks/plainWords';
import { termsIn } from '../checks/terms';
import { findDrugs } from '../drugs/lexicon';
import { stemsOf } from '../text/words';
import { commandAt } from './commands';
import type { SpokenTriggers } from './spokenTriggers';
import type { SpokenWord } from './spokenWords';

export type Piece =
  | { type: 'word'; text: string; guessed: string }
  | { type: 'phrase'; text: string; trigger: string }
  | { type: 'mark' | 'opening' | 'break'; text: string };

/** A speaker who pauses after one of these is looking for the next word. */
const UNFINISHED =
  /^(?:a|an|[Tt]he|of|and|or|but|with|without|for|from|to|at|by|than|because|if|is|was|are|were|has|have|been|not|his|my|your|their|our|denies|takes|including)$/;
const CARRIES_ON = /^(?:And|Or|Which|Of|Than)$/;

/** The recogniser starts anew after each pause, with a capital. Names keep it. */
function midSentence(word: string): string {
  if (!/^(?:\p{Lu}\p{Ll}+|A)$/u.test(word)) return word;
  const isCommon =
    stemsOf(word).every(isPlain) ||
    termsIn(word, 'symptom', 'sign', 'site', 'vital', 'treatment').length > 0 ||
    findDrugs(word).some(({ kind }) => kind !== 'brand');
  return isCommon ? word.toLowerCase() : word;
}

function pausesWithin(word?: SpokenWord, next?: SpokenWord): boolean {
  if (!word?.closes || !next || word.guessed === '?') return false;
  return (
    !word.guessed.includes('.') ||
    UNFINISHED.test(word.text) ||
    CARRIES_ON.test(next.text)
  );
}

const endsSentence = (piece?: Piece) =>
  !piece ||
  piece.type === 'phrase' ||
  (piece.type !== 'word' && /^[.?!:\n]/.test(piece.text));

/** Carries out the commands and triggers among the words. */
export function toPieces(
  words: SpokenWord[],
  triggers: SpokenTriggers,
): Piece[] {
  // "Scratch that" takes back the last of these: a sentence, or what was said
  // since the last pause.
  const stretches: Piece[][] = [];
  let scratched = false;
  function add(piece: Piece, begins: boolean): void {
    const last = stretches.at(-1);
    if (last && !begins && !scratched) last.push(piece);
    else stretches.push([piece]);
    scratched = false;
  }

  for (let at = 0, word; (word = words[at]);) {
    const previous = stretches.at(-1)?.at(-1);
    const afterWord = previous?.type === 'word' && !scratched;
    const resumes = afterWord
      ? pausesWithin(words[at - 1], word)
      : !endsSentence(previous) && previous?.type !== 'word';
    const unfinished = afterWord ? UNFINISHED.test(previous.text) : resumes;
    const begins = word.opens || endsSentence(previous);
    const command = commandAt(words, at);
    const called = !command && triggers.at(words, at, begins && !unfinished);

    if (command) {
      const { type, text, length } = command;
      if (type === 'scratch') stretches.pop();
      else add({ type, text }, type !== 'mark' && word.opens);
      scratched = type === 'scratch';
      at += length;
    } else if (called) {
      const { body: text, trigger } = called.phrase;
      add({ type: 'phrase', text, trigger }, true);
      at += called.length;
    } else {
      const text = resumes ? midSentence(word.text) : word.text;
      const guessed = pausesWithin(word, words[at + 1])
        ? word.guessed.replace(/\./g, '')
        : word.guessed;
      add({ type: 'word', text, guessed }, begins);
      at++;
    }
  }
  return stretches.flat();
}
