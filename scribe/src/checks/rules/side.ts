import type { Finding, Line } from '../../findings/finding';
import { namesProblem } from '../../findings/format';
import { findSides, settlesSide, type Side, type SideMention } from '../sides';
import {
  around,
  linesIn,
  remembered,
  textIn,
  type Span,
} from '../talk/passage';
import { SECOND_THOUGHT } from '../talk/retractions';
import { capitalised, spliced } from '../words';
import { firstFault, type Check, type Fault } from './fault';

const FAR = 400;
const BOTH = /\b(?:both|either|each|two|2|symmetric\w*|\w+s|feet|calves)\b/i;
const THE_OTHER = /\bother\b/i;

const lineSides = remembered(({ text }: Line) => findSides(text));

/** The sides spoken in the span, less any that the speaker took back. */
function standingSides(lines: Line[], span: Span) {
  const talk = textIn(lines, span);
  let offset = 0;
  const sides = linesIn(lines, span).flatMap(([, line]) => {
    const from = offset;
    offset += line.text.length + 1;
    return lineSides(line).map((it) => ({
      ...it,
      settles: settlesSide(line.text),
      start: it.start + from,
      end: it.end + from,
    }));
  });
  return sides.filter((mention, at) => {
    const next = sides[at + 1];
    const isDenied = ({ start }: SideMention) =>
      /\bnot (?:the |my |your |his |her )?$/i.test(
        talk.slice(Math.max(0, start - 12), start),
      );
    const isDeniedLater = sides
      .slice(at)
      .some((it) => it.side === mention.side && isDenied(it));
    const settled = sides.slice(at).findLast(({ settles }) => settles);
    if (
      isDeniedLater ||
      (settled && settled.side !== mention.side && !THE_OTHER.test(talk))
    )
      return false;
    if (!next || next.side === mention.side || isDenied(next)) return true;
    const gap = talk.slice(mention.end, next.start);
    const isSamePart =
      !next.site || !mention.site || next.site === mention.site;
    return !(isSamePart && gap.length < 60 && SECOND_THOUGHT.test(gap));
  });
}

/** The sides that the talk gives for a part: nearest lines first. */
function sidesHeard(
  { site }: SideMention,
  finding: Finding,
  lines: Line[],
): Set<Side> {
  for (const span of [
    around(finding, finding.kind === 'reason' ? 6 : 0, 3),
    around(finding, 6, 3),
    around(finding, FAR, FAR),
  ]) {
    const said = standingSides(lines, span);
    const settled = said.findLast(({ settles }) => settles);
    if (settled && finding.kind === 'reason') return new Set([settled.side]);
    const fitting = said.filter((it) => !site || !it.site || it.site === site);
    // Parts go by many names, so a side said of another one is better than none.
    const heard =
      fitting.length > 0
        ? fitting
        : said.filter(({ side }) => side !== 'bilateral');
    if (heard.length > 0) return new Set(heard.map(({ side }) => side));
  }
  return new Set();
}

function sideFault(
  field: 'text' | 'problem',
  written: SideMention,
  finding: Finding,
  lines: Line[],
): Fault | undefined {
  const heard = sidesHeard(written, finding, lines);
  const talk = textIn(lines, around(finding, 1, 0));
  if (heard.has(written.side) || (heard.has('bilateral') && heard.size === 1))
    return undefined;
  if (
    new RegExp(
      `\\bwhich\\b.*\\n\\W*${written.side}|not (?:the )?${written.side}`,
      'i',
    ).test(talk) &&
    (/which/i.test(talk) || /\bnot\b/.test(finding.text))
  )
    return undefined;
  const cited = standingSides(lines, finding).map(({ side }) => side);
  if (
    written.side === 'bilateral' &&
    (heard.size > 1 ||
      (BOTH.test(talk) && cited.length === 0) ||
      /\b(?:both|either|each)\b/i.test(talk))
  )
    return undefined;
  if (THE_OTHER.test(talk) && heard.size > 0) return undefined;

  const text = finding[field] ?? '';
  const [side] = heard;
  const doubt = side ? `The side heard was ${side}.` : 'No side was heard.';
  if (
    findSides(text).length > 1 ||
    (side &&
      standingSides(lines, around(finding, 0, 2)).some(
        (it) => it.side === written.side,
      ))
  )
    return side && findSides(text).length > 1 && cited.includes(written.side)
      ? undefined
      : { doubt };
  const isAdverb = text.slice(written.start, written.end).endsWith('ly');
  const mended = side
    ? spliced(text, written, isAdverb ? `on the ${side}` : side)
    : spliced(text, written, '\0').replace(
        /,? on the \0(?: side)?(?=[.,;]|$)|\0(?:-sided)? ?/,
        '',
      );
  return {
    doubt,
    mend: [
      { ...finding, [field]: capitalised(mended.replace(/ (?=[.,;])/, '')) },
    ],
  };
}

/** A side is written only if it was spoken, for that part, and not corrected. */
export const checkSide: Check = (finding, lines) =>
  firstFault(
    namesProblem(finding.kind)
      ? (['problem', 'text'] as const).slice()
      : ['text' as const],
    (field) =>
      firstFault(findSides(finding[field] ?? ''), (written) =>
        sideFault(field, written, finding, lines),
      ),
  );
