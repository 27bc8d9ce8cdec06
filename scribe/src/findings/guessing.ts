// A pass of the decoder is spent mostly on fetching its weights, so checking
// a few guessed tokens costs little more than writing one. Guesses change how
// fast an answer comes; each token is still the model's choice.

import { lazy, readTable } from '../tables';
import { kindOf, lineOf, markOf, type Choice } from './format';
import type { Stretch } from './writer';

/** A further token adds about this share to the cost of a pass. */
const WORTHWHILE = 0.25;
const MAX_GUESSES = 7;
/** How often copying goes on after one, two and more copied tokens. */
const COPYING = [0.35, 0.55, 0.7];
const COPYING_IN_WORD = 0.9;

const phrases = lazy(
  () =>
    new Map(
      readTable('writer/phrases.tsv', ['before', 'piece', 'chance']).map(
        ({ before, piece, chance }) => [
          before,
          { piece, chance: Number(chance) },
        ],
      ),
    ),
);

/** The keys under which the table of phrases lists what follows these pieces. */
export function phraseKeys(pieces: string[]): string[] {
  return [2, 1].map((length) => pieces.slice(-length).join('|'));
}

function fromPhrases(pieces: string[]): Choice | undefined {
  return phraseKeys(pieces)
    .map((key) => phrases().get(key))
    .find(Boolean);
}

function fromTalk(pieces: string[], talk: string[]): Choice | undefined {
  const recent = pieces.slice(-COPYING.length).reverse();
  let best: Choice | undefined;
  talk.forEach((piece, index) => {
    const differs = recent.findIndex(
      (own, back) =>
        own.toLowerCase() !== talk[index - 1 - back]?.toLowerCase(),
    );
    if (differs === 0) return;
    const copying = COPYING.at(differs < 0 ? -1 : differs - 1) ?? 0;
    const inWord = /^\w/.test(piece) && (differs !== 1 || recent[0] !== ' ');
    const chance = inWord ? COPYING_IN_WORD + copying / 10 : copying;
    if (chance > (best?.chance ?? 0)) best = { piece, chance };
  });
  return best;
}

function guessOne(
  pieces: string[],
  source: string[],
  { lines, start }: Stretch,
): Choice | undefined {
  const head = pieces.findLastIndex(
    (piece, i) => kindOf(piece) && lineOf(pieces[i - 1]) !== undefined,
  );
  const line = lineOf(pieces.at(-1));
  if (line !== undefined) {
    if (lineOf(pieces.at(-2)) !== undefined) {
      return { piece: pieces[head] ?? ' story', chance: 0.6 };
    }
    const asks = lines[line]?.text.endsWith('?');
    return {
      piece: markOf(Math.max(start, asks ? line + 1 : line)),
      chance: 0.75,
    };
  }
  const first = lineOf(pieces[head - 2]) ?? start;
  const next = (lineOf(pieces[head - 1]) ?? start - 1) + 1;
  if (head < 0 || /^\)?\.$/.test(pieces.at(-1) ?? '')) {
    return next < lines.length
      ? { piece: markOf(next), chance: 0.4 }
      : undefined;
  }
  const cited = source.slice(
    source.indexOf(markOf(first)),
    source.lastIndexOf(markOf(next)),
  );
  const [copied, usual] = [fromTalk(pieces, cited), fromPhrases(pieces)];
  return (copied?.chance ?? 0) > (usual?.chance ?? 0) ? copied : usual;
}

/** The pieces likely to follow those written, from the talk and usual phrases. */
export function guessAhead(
  written: string[],
  source: string[],
  stretch: Stretch,
): string[] {
  const pieces = [...written];
  for (let chance = 1; pieces.length - written.length < MAX_GUESSES;) {
    const guess = guessOne(pieces, source, stretch);
    chance *= guess?.chance ?? 0;
    if (!guess || chance < WORTHWHILE) break;
    pieces.push(guess.piece === '?' ? '.' : guess.piece);
  }
  return pieces.slice(written.length);
}
