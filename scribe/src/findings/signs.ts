// What the critic reads. Its weights are in this order, so a change here needs
// training/fit_critic.py to be run again.

import { factKindSchema } from '@chartwren/core';
import { linesIn, textIn } from '../checks/talk/passage';
import { unsaidParts } from '../checks/talk/unsaid';
import { findTerms, ideasOf, otherWords, shareWithin } from '../checks/terms';
import { findDrugs } from '../drugs/lexicon';
import { sum } from '../sum';
import type { Finding, Line } from './finding';
import { namesProblem } from './format';

/** The decoder's middle layers say most about a finding's truth. */
const LAYER_FOR_WHOLE = 16;
const LAYER_FOR_END = 13;
const OPENINGS = 'Discussed Advised Declined If No Follow Order Start'.split(
  ' ',
);

/** What the writer went through for one finding. */
export interface Effort {
  /** The probability of a finding on these lines, of its kind, and of each token after that. */
  chances: number[];
  /** A layer's state at each token, from the kind on. */
  states(layer: number): Float32Array[];
}

const surprise = (chance: number) => -Math.log(Math.max(chance, 0.01));

function chanceSigns([lines = 1, kind = 1, ...tokens]: number[]): number[] {
  const surprises = tokens.map(surprise);
  return [
    surprise(lines),
    surprise(kind),
    Math.max(0, ...surprises),
    sum(surprises) / Math.max(1, tokens.length),
    Math.log(sum(surprises) + 0.1),
    Math.log(tokens.length + 1),
  ];
}

function wordingSigns(finding: Finding, lines: Line[]): number[] {
  const { kind, problem, corrects, first, last } = finding;
  const text = namesProblem(kind)
    ? `${problem}. ${finding.text}`
    : finding.text;
  const ideas = ideasOf(text);
  const shareIn = (talk: string) => shareWithin(ideas, ideasOf(talk));
  const stems = otherWords(finding.text, []).map(({ stem }) => stem);
  return [
    ...factKindSchema.options.map((option) => option === kind),
    ...OPENINGS.map((word) => text.startsWith(`${word} `)),
    corrects,
    Math.log(last - first + 1),
    shareIn(textIn(lines, finding)),
    Math.max(...linesIn(lines, finding).map(([, it]) => shareIn(it.text))),
    Math.min(2, unsaidParts(text, finding, lines).length),
    new Set(stems).size < stems.length,
    findTerms(text).some(({ term }) => term.group !== 'word'),
    findDrugs(text).length > 0,
    /\d/.test(text),
    /;|, (?:but|with|which|though|not|so)\b/.test(text),
  ].map(Number);
}

function mean(rows: Float32Array[]): Float32Array {
  const total = new Float32Array(rows[0]?.length ?? 0);
  for (const row of rows)
    row.forEach((value, at) => (total[at] = (total[at] ?? 0) + value));
  return total.map((value) => value / rows.length);
}

/** A constant, the plain signs, and then the decoder's state. */
export function signsOf(
  finding: Finding,
  effort: Effort,
  lines: Line[],
): Float32Array {
  return Float32Array.from([
    1,
    ...chanceSigns(effort.chances),
    ...wordingSigns(finding, lines),
    ...mean(effort.states(LAYER_FOR_WHOLE)),
    ...(effort.states(LAYER_FOR_END).at(-1) ?? []),
  ]);
}
