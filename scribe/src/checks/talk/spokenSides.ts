import type { Line } from '../../findings/finding';
import { findSides, type SideMention } from '../sides';
import { linesIn, remembered, textIn, type Span } from './passage';
import { SECOND_THOUGHT } from './retractions';

export interface SpokenSide extends SideMention {
  /** "Not the left." */
  denied: boolean;
  /** Its line does nothing but settle the side: "That's her right." */
  settles: boolean;
}

const SETTLING =
  /^(?:(?:so|oh|no|okay|ah),? )*(?:(?:it's|that's|it is) )?(?:the|your|my|his|her) (?:left|right)(?: one| side)?\W*$/i;
const OFFERS_BOTH =
  /\b(?:left|right)(?: \w+)?,? or (?:the |your )?(?:left|right)\b.*\?$/i;
const LONGEST_SECOND_THOUGHT = 60;

const lineSides = remembered(({ text }: Line) =>
  (OFFERS_BOTH.test(text) ? [] : findSides(text)).map((mention) => ({
    ...mention,
    denied: /\bnot (?:the |my |your |his |her )?$/i.test(
      text.slice(0, mention.start),
    ),
    settles: SETTLING.test(text),
  })),
);

function isTakenBack(
  said: SpokenSide,
  later: SpokenSide[],
  talk: string,
): boolean {
  if ([said, ...later].some(({ side, denied }) => denied && side === said.side))
    return true;
  const settled = later.findLast(({ settles }) => settles);
  if (settled && settled.side !== said.side && !/\bother\b/i.test(talk))
    return true;
  const [next] = later;
  if (!next || next.side === said.side || next.denied) return false;
  const gap = talk.slice(said.end, next.start);
  const isSamePart = !next.site || !said.site || next.site === said.site;
  return (
    isSamePart &&
    gap.length < LONGEST_SECOND_THOUGHT &&
    SECOND_THOUGHT.test(gap)
  );
}

/** The sides spoken in the span, less any that were taken back. */
export function standingSides(lines: Line[], span: Span): SpokenSide[] {
  const talk = textIn(lines, span);
  let offset = 0;
  const sides = linesIn(lines, span).flatMap(([, line]) => {
    const from = offset;
    offset += line.text.length + 1;
    return lineSides(line).map((it) => ({
      ...it,
      start: it.start + from,
      end: it.end + from,
    }));
  });
  return sides.filter(
    (said, at) => !isTakenBack(said, sides.slice(at + 1), talk),
  );
}
