import { factKindSchema, type FactKind } from '@chartwren/core';
import type { Finding } from './finding';
import {
  isFiled,
  MARKS,
  namesProblem,
  NO_PROBLEM,
  NOTHING,
  problemAfter,
} from './format';
import { keepsToNumbers, saidNumbers } from './saidNumbers';
import type { Stretch } from './writer';

/** A token that the model offers. A leading space begins a word. */
export interface Choice {
  piece: string;
  chance: number;
}

export const END = '</s>';

/**
 * The next finding begins at the earliest line by which this much of the
 * model's belief has gathered. The likeliest single token would often be the
 * end, or a later line, while most belief is spread over the lines before it.
 */
const EAGERNESS = 0.35;
/** Below this, a token is not the model's second thought but our invention. */
const PLAUSIBLE = 0.02;

const LINE_OF = new Map(MARKS.map((mark, line) => [` ${mark}`, line]));
const KIND_OF = new Map(
  factKindSchema.options.map((kind) => [` ${kind}`, kind]),
);
const BODY = /^(!?)(?: \[([^\]]+)\])?(.*)$/;
const UNFILED_SO_FAR = /^!?(?: [^[\]<]*)?$/;
const NAMED_SO_FAR = /^!?(?: \[(?:[^[\]<]+(?:\](?: [^[\]<]*)?)?)?)?$/;

export const lineOf = (piece = '') => LINE_OF.get(piece);
export const kindOf = (piece = '') => KIND_OF.get(piece);

interface Open {
  first: number;
  last?: number;
  kind?: FactKind;
  body: string;
  confidence: number;
}

/** Builds findings token by token, taking only tokens that fit the format. */
export class Answer {
  readonly findings: Finding[] = [];
  readonly #stretch: Stretch;
  readonly #said: string[];
  #open: Open | undefined;

  constructor(stretch: Stretch) {
    this.#stretch = stretch;
    const talk = stretch.lines.map(({ text }) => text);
    this.#said = saidNumbers([stretch.problem, ...talk].join(' '));
  }

  /** Takes the best of the choices, likeliest first. Undefined if none fits. */
  take(choices: Choice[]): string | undefined {
    const open = this.#open;
    if (!open) return this.#begin(choices);
    if (open.last === undefined) return this.#takeLast(open, choices);
    const choice = open.kind
      ? this.#chooseInBody(open.kind, open.body, choices)
      : choices.find(({ piece }) => kindOf(piece));
    if (!choice) return undefined;
    if (open.kind && endsFinding(open.kind, open.body, choice.piece)) {
      this.#close({ ...open, kind: open.kind, last: open.last });
      return this.#begin(choices);
    }
    if (open.kind) open.body += choice.piece;
    open.kind ??= kindOf(choice.piece);
    open.confidence = Math.min(open.confidence, choice.chance);
    return choice.piece;
  }

  #begin(choices: Choice[]): string | undefined {
    const count = this.#stretch.lines.length;
    const options = choices.flatMap(({ piece, chance }) => {
      if (piece === END || piece === ` ${NOTHING}`) {
        return [{ piece: END, chance, line: count }];
      }
      const line = lineOf(piece) ?? count;
      return line < count ? [{ piece, chance, line }] : [];
    });
    const charted = this.findings.at(-1)?.last ?? -1;
    let chosen = options[0];
    for (;;) {
      const bound = chosen?.line ?? 0;
      const skipped = options.filter(
        ({ line }) => line > charted && line < bound,
      );
      const belief = skipped.reduce((sum, { chance }) => sum + chance, 0);
      if (belief < EAGERNESS) break;
      chosen = skipped[0];
    }
    this.#open = chosen && { first: chosen.line, body: '', confidence: 1 };
    return chosen?.piece;
  }

  #takeLast(open: Open, choices: Choice[]): string {
    const { lines, start } = this.#stretch;
    const least = Math.max(open.first, start);
    open.last =
      choices
        .map(({ piece }) => lineOf(piece) ?? -1)
        .find((line) => line >= least && line < lines.length) ?? least;
    return ` ${MARKS[open.last]}`;
  }

  /** An unsaid number with no plausible rival stands, for the checks to mark. */
  #chooseInBody(kind: FactKind, body: string, choices: Choice[]) {
    const fitting = choices.filter(
      ({ piece }) => endsFinding(kind, body, piece) || fits(kind, body + piece),
    );
    const faithful = fitting.find(({ piece }) =>
      endsFinding(kind, body, piece)
        ? keepsToNumbers(body, this.#said, true)
        : keepsToNumbers(body + piece, this.#said, false),
    );
    return faithful && faithful.chance >= PLAUSIBLE ? faithful : fitting[0];
  }

  #close({ body, ...head }: Required<Open>): void {
    const [, corrects, named, sentence = ''] = BODY.exec(body) ?? [];
    const current = problemAfter(this.findings, this.#stretch.problem);
    const heading = named?.trim() ?? current;
    const problem =
      isFiled(head.kind) && heading !== NO_PROBLEM ? heading : null;
    const text = sentence.trim();
    const isRepeat = this.findings.some(
      (made) =>
        made.kind === head.kind &&
        made.text === text &&
        made.problem === problem,
    );
    if (isRepeat && !corrects && heading === current) return;
    this.findings.push({ ...head, text, problem, corrects: Boolean(corrects) });
  }
}

function fits(kind: FactKind, body: string): boolean {
  if (isFiled(kind) && NAMED_SO_FAR.test(body)) return true;
  return !namesProblem(kind) && UNFILED_SO_FAR.test(body);
}

/** Inside a sentence a mark is part of a word, as "mit" is of "mitral". */
function endsFinding(kind: FactKind, body: string, piece: string): boolean {
  if (piece !== END && lineOf(piece) === undefined) return false;
  return /[.?]["')]?$/.test(body) || (namesProblem(kind) && body.endsWith(']'));
}
