import type { Line } from './finding';

const STRETCH_WORDS = 60;
export const MAX_STRETCH_LINES = 28;

const CONTEXT_WORDS = 18;
const CONTEXT_LINES = 4;

const NEW_TOPIC =
  /^(?:(?:okay|ok|alright|all right|and|so),? )*(?:now|next|then|finally|lastly|for (?:your|the)|in terms of|as for|let's|let me|tell me|number \d)\b/i;
const MOVES_ON = /^(?:okay|ok|alright|all right|great|good|got it|i see)\b/i;
const GOES_BACK =
  /^(?:(?:oh|well|okay),? )?(?:no|not|but|actually|sorry|wait|hang on|hold on|i mean|scratch|make that|because|unless|only|or|which)\b/i;

/**
 * How many times its goal a stretch must be to end between two lines. Speakers
 * count only in unpunctuated talk, which was typed: a recording's labels change
 * as more is heard, and its cuts should stay where they are.
 */
function reluctance(line: Line, next: Line): number {
  if (line.text.endsWith('?') || GOES_BACK.test(next.text)) return 2.2;
  if (/[.!]$/.test(line.text)) {
    if (NEW_TOPIC.test(next.text)) return 0.9;
    const asksAnew = next.text.endsWith('?') && wordCount(next) > 4;
    if (asksAnew) return 1;
    return MOVES_ON.test(next.text) ? 1.15 : 1.45;
  }
  if (line.role !== next.role) return next.role === 'clinician' ? 1 : 2;
  if (NEW_TOPIC.test(next.text) || MOVES_ON.test(next.text)) return 1.2;
  return /^(?:so|and (?:then|i|we)|i'm|i'll|i want)\b/.test(next.text)
    ? 1.7
    : 2;
}

export function wordCount({ text }: Line): number {
  return text.split(' ').length;
}

/**
 * Where the stretch that begins at `start` ends: after about `goal` words, on
 * a finished exchange. Undefined when that depends on talk still to come.
 */
export function stretchEnd(
  lines: Line[],
  start: number,
  goal = STRETCH_WORDS,
): number | undefined {
  let words = 0;
  for (let end = start + 1; ; end++) {
    const [line, next] = [lines[end - 1], lines[end]];
    if (!line || !next) return undefined;
    // Each line also costs its mark and speaker.
    words += wordCount(line) + 1;
    const isFull = end - start === MAX_STRETCH_LINES;
    if (isFull || words >= goal * reluctance(line, next)) return end;
  }
}

/** The first of the earlier lines that are shown before line `start`. */
export function contextStart(lines: Line[], start: number): number {
  let first = start;
  let words = 0;
  for (const line of lines.slice(0, start).slice(-CONTEXT_LINES).reverse()) {
    if (words >= CONTEXT_WORDS) break;
    words += wordCount(line);
    first--;
  }
  return first;
}
