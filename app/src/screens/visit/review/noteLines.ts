import {
  BULLET,
  locateSentences,
  problemBlocks,
  type SectionText,
} from '@chartwren/core';

/** A numbered line longer than this is a paragraph, not a problem's name. */
const LONGEST_HEADING = 90;

export interface Piece {
  text: string;
  /** Its sentence's place in the section. Layout, such as a label, has none. */
  index?: number;
}

export interface NoteLine {
  kind: 'heading' | 'bullet' | 'plain';
  /** A blank line comes before it. */
  apart: boolean;
  pieces: Piece[];
}

/** A section's body as lines to set, each cut where its sentences lie. */
export function noteLines(section: SectionText): NoteLine[] {
  const { body } = section;
  const located = locateSentences(section);
  const numbered = new Set(problemBlocks(body).map(({ start }) => start));
  const lines: NoteLine[] = [];
  let next = 0;
  let apart = false;

  for (const text of body.split('\n')) {
    const from = next;
    const to = from + text.length;
    next = to + 1;
    if (!text.trim()) {
      apart = lines.length > 0;
      continue;
    }

    const bulleted = text.startsWith(BULLET);
    const pieces: Piece[] = [];
    let cursor = bulleted ? from + BULLET.length : from;
    const takeUpTo = (end: number, index?: number) => {
      if (end <= cursor) return;
      pieces.push({ text: body.slice(cursor, end), index });
      cursor = end;
    };
    for (const { start, end, index } of located) {
      if (start >= to) break;
      takeUpTo(start);
      takeUpTo(Math.min(end, to), index);
    }
    takeUpTo(to);

    const heads = numbered.has(from) && text.length <= LONGEST_HEADING;
    const kind = bulleted ? 'bullet' : 'plain';
    lines.push({ kind: heads ? 'heading' : kind, apart, pieces });
    apart = false;
  }
  return lines;
}
