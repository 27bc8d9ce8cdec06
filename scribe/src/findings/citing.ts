// Which lines the next finding cites. Taking the likeliest token would skip
// facts: the model's belief is spread over several lines, while its belief in
// ending is one token.

import type { Finding } from './finding';
import { END, lineOf, NOTHING, type Choice } from './format';
import { particularsOf } from './particulars';
import type { Stretch } from './writer';

/** Lines that together hold this much belief are not skipped. */
const EAGER = 0.35;
/** This is enough for a line that names something that no finding holds. */
const OWED = 0.03;
/** What such a line then gives is kept only if the model is this sure of it. */
const OWED_CONFIDENCE = 0.25;

interface Option {
  line: number;
  chance: number;
}

export interface Opening {
  first: number;
  /** The finding must cite this line too. */
  reach: number;
  /** What it was begun for, when the model would have passed the line by. */
  owed?: string[];
}

function heldBy({ text, problem }: Finding): string[] {
  return particularsOf(`${problem ?? ''}. ${text}`);
}

function earliestLikely(
  options: Option[],
  charted: number,
  best: number,
): number {
  const skipped = options.filter(({ line }) => line > charted && line < best);
  const belief = skipped.reduce((sum, { chance }) => sum + chance, 0);
  if (!skipped[0] || belief < EAGER) return best;
  return earliestLikely(options, charted, skipped[0].line);
}

export class Citing {
  readonly #count: number;
  /** What each line names. A line that has had its extra turn is removed. */
  readonly #named = new Map<number, string[]>();

  constructor({ lines, start }: Stretch) {
    this.#count = lines.length;
    const named = lines.map(({ text }) => particularsOf(text));
    named.forEach((names, line) => {
      // What comes up again is left until then, when its outcome is known.
      const later = named.slice(line + 1).flat();
      const settled = names.filter((name) => !later.includes(name));
      if (line >= start) this.#named.set(line, settled);
    });
  }

  /** Where the finding after `made` begins. Undefined if no choice fits. */
  open(choices: Choice[], made: Finding[]): Opening | typeof END | undefined {
    const options = choices.flatMap(({ piece, chance }) => {
      if (piece === END || piece === ` ${NOTHING}`)
        return [{ line: this.#count, chance }];
      const line = lineOf(piece) ?? this.#count;
      return line < this.#count ? [{ line, chance }] : [];
    });
    if (!options[0]) return undefined;
    const next = earliestLikely(
      options,
      made.at(-1)?.last ?? -1,
      options[0].line,
    );
    const usual = next === this.#count ? END : { first: next, reach: next };
    return this.#owedBefore(next, options, made) ?? usual;
  }

  lastLine({ reach }: Opening, choices: Choice[]): number {
    const lines = choices.map(({ piece }) => lineOf(piece) ?? -1);
    return lines.find((line) => line >= reach && line < this.#count) ?? reach;
  }

  #owedBefore(
    next: number,
    options: Option[],
    made: Finding[],
  ): Opening | undefined {
    const floor = made.at(-1)?.first ?? 0;
    const held = new Set(made.flatMap(heldBy));
    for (const [reach, named] of this.#named) {
      const owed = named.filter((name) => !held.has(name));
      if (reach >= next || owed.length === 0) continue;
      // The finding may begin with the question that the line answers.
      const option = options.find(
        ({ line }) => line >= Math.max(floor, reach - 1) && line <= reach,
      );
      if (!option || option.chance < OWED) continue;
      this.#named.delete(reach);
      return { first: option.line, reach, owed };
    }
    return undefined;
  }
}

/** Whether a finding gives what it was begun for. */
export function fulfils(finding: Finding, { owed }: Opening): boolean {
  if (!owed) return true;
  const isSure = finding.confidence >= OWED_CONFIDENCE;
  // A number in passing is worth a sentence only as a measurement.
  const isMeasured = finding.kind === 'exam' || finding.kind === 'result';
  const wanted = owed.filter(
    (name) => isMeasured || Number.isNaN(Number(name)),
  );
  return isSure && heldBy(finding).some((name) => wanted.includes(name));
}

/** The model's belief that a finding begins on these lines, or on the one before. */
export function beliefIn(
  { first, last }: Pick<Finding, 'first' | 'last'>,
  choices: Choice[],
): number {
  return choices.reduce((belief, { piece, chance }) => {
    const line = lineOf(piece) ?? Infinity;
    return line >= first - 1 && line <= last ? belief + chance : belief;
  }, 0);
}
