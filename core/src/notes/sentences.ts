import { isEmptyBody } from './layout';
import type { Note, SectionText, Sentence } from './note';

export interface LocatedSentence {
  sentence: Sentence;
  /** Its place among the section's sentences. */
  index: number;
  start: number;
  end: number;
}

export interface MarkedSentence {
  sectionKey: string;
  index: number;
  sentence: Sentence;
}

const LIST_MARK = String.raw`[ \t]*(?:(?:[•*-]|#?\d{1,2}[.)]|#\d{1,2})[ \t]+)?`;
const LABEL = String.raw`(?:[A-Z][A-Za-z &/-]{0,40}:[ \t]+)?`;
const OPENING = new RegExp(
  String.raw`(?:\n${LIST_MARK}${LABEL}|[.!?]["')\]]?[ \t]+)$`,
);
const LONGEST_OPENING = 80;
const LEADING_MARK = new RegExp(`^${LIST_MARK}`);
const ONLY_LAYOUT = new RegExp(`^${LIST_MARK}${LABEL}$`);
const SENTENCE_BREAK =
  /(?<=[.!?]["')\]]?)(?<!\b(?:Dr|Mr|Mrs|Ms|St|vs|approx|[A-Za-z])\.)[ \t]+/;

export function splitSentences(line: string): string[] {
  return line
    .split(SENTENCE_BREAK)
    .map((text) => text.trim())
    .filter(Boolean);
}

/** Words added at either end change a sentence, though its text survives. */
function standsWhole(body: string, start: number, end: number): boolean {
  const from = Math.max(0, start - LONGEST_OPENING);
  const before = (from === 0 ? '\n' : '') + body.slice(from, start);
  const after = body.slice(end, end + LONGEST_OPENING);
  const closed = /[.!?]["')\]]?$/.test(body.slice(start, end));
  const closing = closed ? /^(?:\s|$)/ : /^[ \t]*(?:\r?\n|$)/;
  return OPENING.test(before) && closing.test(after);
}

function findWhole(body: string, text: string, from: number): number {
  if (!text) return -1;
  let start = body.indexOf(text, from);
  while (start >= 0 && !standsWhole(body, start, start + text.length)) {
    start = body.indexOf(text, start + 1);
  }
  return start;
}

/** Where each sentence lies in the body. What lies between them is layout. */
export function locateSentences(section: SectionText): LocatedSentence[] {
  const { body, sentences } = section;
  let cursor = 0;
  return sentences.flatMap((sentence, index) => {
    const whole = findWhole(body, sentence.text, cursor);
    const start = whole >= 0 ? whole : body.indexOf(sentence.text, cursor);
    if (start < 0) return [];
    cursor = start + sentence.text.length;
    return [{ sentence, index, start, end: cursor }];
  });
}

function typedSentences(text: string): Sentence[] {
  return text
    .split(/\r?\n/)
    .filter((line) => !ONLY_LAYOUT.test(`${line.trimEnd()} `))
    .flatMap((line) => splitSentences(line.replace(LEADING_MARK, '')))
    .filter((typed) => !isEmptyBody(typed))
    .map((typed) => ({
      text: typed,
      evidence: [],
      supported: true,
      doubt: null,
      origin: 'typed',
      facts: [],
    }));
}

/**
 * The sentences of an edited body. Those that still stand whole, even if they
 * moved, keep their evidence and marks; all other text is the clinician's.
 */
export function withBody(earlier: Sentence[], body: string): SectionText {
  const kept: Omit<LocatedSentence, 'index'>[] = [];
  const isTaken = (start: number, end: number) =>
    kept.some((other) => start < other.end && other.start < end);
  for (const sentence of earlier) {
    if (sentence.origin === 'typed') continue;
    const { text } = sentence;
    let start = findWhole(body, text, 0);
    while (start >= 0 && isTaken(start, start + text.length)) {
      start = findWhole(body, text, start + 1);
    }
    if (start >= 0) kept.push({ sentence, start, end: start + text.length });
  }

  const sentences: Sentence[] = [];
  let cursor = 0;
  for (const place of kept.sort((a, b) => a.start - b.start)) {
    const between = typedSentences(body.slice(cursor, place.start));
    sentences.push(...between, place.sentence);
    cursor = place.end;
  }
  return {
    body,
    sentences: sentences.concat(typedSentences(body.slice(cursor))),
  };
}

/** Each needs Edit, Remove or Keep before the note can be finalised. */
export function markedSentences(
  note: Pick<Note, 'sections'>,
): MarkedSentence[] {
  return note.sections.flatMap(({ key, sentences }) =>
    sentences.flatMap((sentence, index) =>
      sentence.supported ? [] : [{ sectionKey: key, index, sentence }],
    ),
  );
}
