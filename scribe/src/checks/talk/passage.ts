import type { Finding, Line } from '../../findings/finding';
import { wordsOf } from '../../text/words';
import { findTerms } from '../terms';

/** A run of lines, both ends included. */
export type Span = Pick<Finding, 'first' | 'last'>;

const LONGEST_TURN = 6;

/** So many lines hold a whole visit of ordinary length, and bound the work on a long one. */
export const FAR = 400;

/** A line or claim is looked at many times, so each reading lives as long as it does. */
export function remembered<Of extends object, T>(
  read: (of: Of) => T,
): (of: Of) => T {
  const known = new WeakMap<Of, T>();
  return (of) => {
    let value = known.get(of);
    if (value === undefined) known.set(of, (value = read(of)));
    return value;
  };
}

export const lineWords = remembered(({ text }: Line) => wordsOf(text));
export const lineTerms = remembered(({ text }: Line) => findTerms(text));

export function around(
  { first, last }: Span,
  before: number,
  after: number,
): Span {
  return { first: Math.max(0, first - before), last: last + after };
}

export function only(index: number): Span {
  return { first: index, last: index };
}

/** The lines near this one that its speaker said without a break. */
export function turnOf(lines: Line[], index: number): Span {
  const goesOn = (at: number) =>
    Math.abs(at - index) <= LONGEST_TURN &&
    lines[at] !== undefined &&
    lines[at].role === lines[index]?.role;
  let [first, last] = [index, index];
  while (goesOn(first - 1)) first--;
  while (goesOn(last + 1)) last++;
  return { first, last };
}

/** Each line of the span, with its index in the visit. */
export function linesIn(
  lines: Line[],
  { first, last }: Span,
): [number, Line][] {
  return lines.slice(first, last + 1).map((line, at) => [first + at, line]);
}

export function textIn(lines: Line[], span: Span): string {
  return linesIn(lines, span)
    .map(([, { text }]) => text)
    .join('\n');
}

export function stemsIn(lines: Line[], span: Span): Set<string> {
  const stems = new Set<string>();
  for (const line of lines.slice(span.first, span.last + 1)) {
    for (const { stem } of lineWords(line)) stems.add(stem);
  }
  return stems;
}

/** A line behind the one before it, if they were cut from one sentence. */
export function runningOn(
  lines: Line[],
  index: number,
): { text: string; offset: number } {
  const [before, line] = [lines[index - 1], lines[index]];
  const isCut =
    before?.utterance === line?.utterance &&
    !/[.?!]$/.test(before?.text ?? '.');
  const lead = isCut ? `${before?.text} ` : '';
  return { text: lead + (line?.text ?? ''), offset: lead.length };
}

export function widened(finding: Finding, index: number): Finding {
  const { first, last } = finding;
  return {
    ...finding,
    first: Math.min(first, index),
    last: Math.max(last, index),
  };
}

const CLINICIANS_WORDS =
  /\b(?:(?:i'm|we're|i am|we are) (?:going to|gonna)|i(?:'d like| want) to|i wanna|i'll|we'll|let's)(?: \w+){0,3} (?:order|prescribe|refer|examine|(?:start|put|give|keep|send|have|get) you)\b|\bi (?:want|wanna see|recommend|need) you\b|\b(?:on|for) your (?:\w+ ){0,2}(?:exam|problem)|\bi (?:do|don't|do not) appreciate\b|\b(?:assessment and|to palpation)\b/i;
const PATIENTS_WORDS =
  /\b(?:my (?:\w+ )?(?:pain|knee|back|head|chest|stomach|leg|arm|foot|shoulder|medic\w+|blood|symptoms)|i(?:'ve| have) been (?:having|taking|feeling)|i take|it hurts)\b/i;
const TAG_REACH = 12;

const cueOf = remembered(
  ({ text }: Line) =>
    Number(CLINICIANS_WORDS.test(text)) - Number(PATIENTS_WORDS.test(text)),
);

/** Speaker tags are sometimes swapped for a stretch, and the words then show it. */
export function isClinician(lines: Line[], index: number): boolean {
  const role = lines[index]?.role;
  if (role === 'other') return false;
  if (role === 'unknown') return true;
  const swapped = linesIn(
    lines,
    around(only(index), TAG_REACH, TAG_REACH),
  ).reduce(
    (sum, [, line]) => sum + cueOf(line) * (line.role === 'patient' ? 1 : -1),
    0,
  );
  const line = lines[index];
  if (role === 'patient' && line && cueOf(line) > 0) return true;
  return (role === 'clinician') === swapped < 2;
}

/** What anyone but the clinician says in these lines, a line each. */
export function patientsWords(
  passage: [number, Line][],
  lines: Line[],
): string {
  return passage
    .flatMap(([at, { text }]) => (isClinician(lines, at) ? [] : text))
    .join('\n');
}
