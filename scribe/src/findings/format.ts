// The text that the built-in writer reads and writes. Its adapter was trained
// on exactly this, so a change here needs training to go with it.

import { factKindSchema, type FactKind } from '@chartwren/core';
import { findDrugs } from '../drugs/lexicon';
import { uncapitalised } from '../text/words';
import type { Finding } from './finding';
import { lettersOf } from './grounding';
import { speakersOf } from './speakers';
import type { Stretch } from './writer';

/**
 * Lines are marked by words that are one token each and foreign to English
 * talk. Numbers would leak into doses.
 */
export const MARKS = `und der von mit ist auf für eine auch sich nicht werden
  oder bei wird aus sind nach zum noch über kann haben durch nur dans pour une
  avec vous sont aber mais nous comme pentru sau acest foarte dacă`.split(
  /\s+/,
);

export const NOTHING = 'none';
export const NO_PROBLEM = '-';
export const START = '<pad>';
export const END = '</s>';

/** A token that the model offers. A leading space begins a word. */
export interface Choice {
  piece: string;
  chance: number;
}

export const markOf = (line: number) => ` ${MARKS[line]}`;

const LINES = new Map(MARKS.map((_, line) => [markOf(line), line]));
const KINDS = new Map(factKindSchema.options.map((kind) => [` ${kind}`, kind]));

export const lineOf = (piece = '') => LINES.get(piece);
export const kindOf = (piece = '') => KINDS.get(piece);

export function namesProblem(kind: FactKind): boolean {
  return kind === 'diagnosis' || kind === 'suspected';
}

/** Findings of this kind go under a problem in Assessment & Plan. */
export function isFiled(kind: FactKind): boolean {
  return namesProblem(kind) || kind === 'reasoning' || kind === 'plan';
}

/** The problem under discussion once these findings have been made. */
export function problemAfter(
  findings: Finding[],
  before: string | null,
): string | null {
  const last = findings.findLast(({ kind }) => isFiled(kind));
  return last ? last.problem : before;
}

/** The model has no "<", and "</s>" in talk must not end its input. */
function readable(text: string): string {
  return text
    .replace(/(?:<=|≤) ?(?=\d)/g, 'at most ')
    .replace(/(?:>=|≥) ?(?=\d)/g, 'at least ')
    .replace(/< ?(?=\d)/g, 'under ')
    .replace(/[µμ]g\b/g, 'mcg')
    .replaceAll('<', ' ');
}

/**
 * The model copies tokens, and a capital changes them: "schizophrenia" is one,
 * and "Schizophrenia" seven. So only a brand keeps the capital that opens a text.
 */
function asMidSentence(text: string): string {
  const [drug] = findDrugs(text);
  return drug?.start === 0 && drug.kind === 'brand'
    ? text
    : uncapitalised(text);
}

export function sourceText({ lines, start, problem }: Stretch): string {
  const speakers = speakersOf(lines);
  const talk = lines.map(
    ({ text }, i) => `${MARKS[i]} ${speakers[i]} ${asMidSentence(text)}`,
  );
  return readable(
    [
      `Problem: ${asMidSentence(problem ?? NO_PROBLEM)} Earlier:`,
      ...talk.slice(0, start),
      'Chart:',
      ...talk.slice(start),
    ].join(' '),
  );
}

/** A first word has a capital only if the source spells it so. */
function asSpelled(text: string, source: string): string {
  const [word = ''] = lettersOf(text);
  return lettersOf(source).includes(word) ? text : uncapitalised(text);
}

/** The answer that a stretch with these findings should get. */
export function targetText(
  findings: Finding[],
  before: string | null,
  source: string,
): string {
  const parts = findings.flatMap((finding, index) => {
    const { first, last, kind, corrects, problem, text } = finding;
    const isNew = problem !== problemAfter(findings.slice(0, index), before);
    const isNamed = namesProblem(kind) || (isFiled(kind) && isNew);
    const name = problem ? ` ${asSpelled(problem, source)}` : NO_PROBLEM;
    const sentence = asSpelled(text, source);
    // After a bare name, the "mit" of "mitral" would open the next finding.
    const isMistakable =
      namesProblem(kind) && MARKS.some((mark) => sentence.startsWith(mark));
    return [
      `${MARKS[first]} ${MARKS[last]} ${kind}${corrects ? '!' : ''}`,
      ...(isNamed ? [`[${name}]`] : []),
      ...(text ? [isMistakable ? text : sentence] : []),
    ];
  });
  return parts.join(' ') || NOTHING;
}
