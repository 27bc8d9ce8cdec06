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
const COPYING = [0.3, 0.45, 0.55];
const COPYING_IN_WORD = 0.9;
const SPEAKER = /^ (?:doctor|patient)$/;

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
  const recent = pieces.map((piece) => piece.toLowerCase()).reverse();
  const wordSoFar = recent.findIndex((piece) => piece.startsWith(' ')) + 1;
  let best: Choice | undefined;
  talk.forEach((piece, index) => {
    const copied = recent.findIndex(
      (own, back) => own !== talk[index - 1 - back]?.toLowerCase(),
    );
    if (copied < Math.max(1, wordSoFar)) return;
    const copying = COPYING[Math.min(copied, COPYING.length) - 1] ?? 0;
    const inWord = /^[\w/-]/.test(piece) && recent[0] !== ' ';
    const chance = inWord ? COPYING_IN_WORD + copying / 10 : copying;
    const endsLine = piece === '?' || SPEAKER.test(talk[index + 1] ?? '');
    if (chance > (best?.chance ?? 0))
      best = { piece: endsLine ? '.' : piece, chance };
  });
  return best;
}

/** A finding that begins on a question most often ends on its answer. */
function lastMark(first: number, { lines, start }: Stretch): Choice {
  const [line, next] = lines.slice(first);
  const asks =
    line?.role === 'clinician' &&
    next?.role === 'patient' &&
    !line.text.endsWith('.');
  return {
    piece: markOf(Math.max(start, asks ? first + 1 : first)),
    chance: 0.7,
  };
}

function guessOne(
  pieces: string[],
  source: string[],
  stretch: Stretch,
): Choice | undefined {
  const isMark = (piece?: string) => lineOf(piece) !== undefined;
  const head = pieces.findLastIndex(
    (piece, i) => kindOf(piece) && isMark(pieces[i - 1]),
  );
  const line = lineOf(pieces.at(-1));
  if (line !== undefined) {
    const sameKind = { piece: pieces[head] ?? ' story', chance: 0.5 };
    return isMark(pieces.at(-2)) ? sameKind : lastMark(line, stretch);
  }
  const [first = 0, last = stretch.start - 1] = [head - 2, head - 1].map((at) =>
    lineOf(pieces[at]),
  );
  if (head < 0 || /^\)?\.$/.test(pieces.at(-1) ?? '')) {
    const goesOn = last + 1 < stretch.lines.length;
    return goesOn ? { piece: markOf(last + 1), chance: 0.4 } : undefined;
  }
  const cited = source.slice(
    source.indexOf(markOf(first)),
    source.lastIndexOf(markOf(last + 1)),
  );
  const [copied, usual] = [fromTalk(pieces, cited), fromPhrases(pieces)];
  if (!copied || !usual) return copied ?? usual;
  if (copied.piece !== usual.piece)
    return copied.chance > usual.chance ? copied : usual;
  return { ...copied, chance: 1 - (1 - copied.chance) * (1 - usual.chance) };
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
    pieces.push(guess.piece);
  }
  return pieces.slice(written.length);
}
