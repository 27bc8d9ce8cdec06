// Which token comes next in a finding's body: "! [Problem] Sentence."

import type { FactKind } from '@chartwren/core';
import { END, isFiled, lineOf, namesProblem, type Choice } from './format';
import type { Grounds } from './grounding';
import { keepsToNumbers } from './saidNumbers';

/** Below this, a token is not the model's second thought but our invention. */
const PLAUSIBLE = 0.02;
/** A word that the talk does not bear out counts for this much of its chance. */
const UNGROUNDED = 0.3;
/** These never win by that discount: they may lead anywhere, or turn the sense. */
const UNSAFE_RIVAL = /^ ?(?:\p{L}{0,2}|not|non|never|without|den|stop)$/iu;

const UNFILED_SO_FAR = /^!?(?: [^[\]<]*)?$/;
const NAMED_SO_FAR = /^!?(?: \[(?:[^[\]<]+(?:\](?: [^[\]<]*)?)?)?)?$/;

export interface Body {
  kind: FactKind;
  text: string;
  numbers: string[];
  grounds: Grounds;
}

/** Inside a sentence a mark is part of a word, as "mit" is of "mitral". */
export function isEndedBy({ kind, text }: Body, piece: string): boolean {
  if (piece !== END && lineOf(piece) === undefined) return false;
  if (text.includes('[') && !text.includes(']')) return false;
  return /[.?]["')]?$/.test(text) || (namesProblem(kind) && text.endsWith(']'));
}

function fitsFormat(body: Body, piece: string): boolean {
  if (isEndedBy(body, piece)) return true;
  if (isFiled(body.kind) && NAMED_SO_FAR.test(body.text + piece)) return true;
  return !namesProblem(body.kind) && UNFILED_SO_FAR.test(body.text + piece);
}

function fitsNumbers(body: Body, piece: string): boolean {
  const ends = isEndedBy(body, piece);
  return keepsToNumbers(
    ends ? body.text : body.text + piece,
    body.numbers,
    ends,
  );
}

/** The piece takes its word from being borne out to not being so. */
function strays(body: Body, piece: string): boolean {
  const [word] = /\p{L}+$/u.exec(body.text + piece) ?? [];
  if (!word || body.grounds(word) || isEndedBy(body, piece)) return false;
  return (
    word.length <= piece.length || body.grounds(word.slice(0, -piece.length))
  );
}

/** An unsaid number or word with no plausible rival stands, for the checks. */
export function choosePiece(body: Body, choices: Choice[]): Choice | undefined {
  const fitting = choices.filter(({ piece }) => fitsFormat(body, piece));
  const faithful = fitting.filter(
    ({ piece, chance }) => chance >= PLAUSIBLE && fitsNumbers(body, piece),
  );
  const [best = fitting[0]] = faithful;
  if (!best || !strays(body, best.piece)) return best;
  const rival = faithful.find(
    ({ piece, chance }) =>
      chance > best.chance * UNGROUNDED &&
      !UNSAFE_RIVAL.test(piece) &&
      !strays(body, piece),
  );
  return rival ?? best;
}
