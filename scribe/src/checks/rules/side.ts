import type { Finding, Line } from '../../findings/finding';
import { namesProblem } from '../../findings/format';
import { capitalised, spliced } from '../../text/words';
import {
  findSides,
  isUnaffected,
  sidesOf,
  type Side,
  type SideMention,
} from '../sides';
import { around, FAR, linesIn, only, textIn, widened } from '../talk/passage';
import { SECOND_THOUGHT } from '../talk/retractions';
import { settledSides } from '../talk/settledSides';
import { standingSides } from '../talk/spokenSides';
import { firstFault, type Check, type Fault } from './fault';

const NEAR = 6;
const BOTH = /\b(?:both|either|each)\b/i;
const PLURAL = /\b(?:two|2|symmetric\w*|\w+s|feet)\b/i;

/** The sides that the talk gives for a part: nearest lines first. */
function sidesHeard(
  written: SideMention,
  finding: Finding,
  lines: Line[],
): Side[] {
  const { site } = written;
  const isComplaint = finding.kind === 'reason';
  const isSignPutRight =
    finding.kind === 'exam' &&
    !isUnaffected(finding.text, written) &&
    SECOND_THOUGHT.test(textIn(lines, only(finding.last + 1)));
  for (const reach of [isComplaint ? NEAR : 0, NEAR, FAR]) {
    const span = around(finding, reach, reach === FAR ? FAR : 3);
    const talk = textIn(lines, span);
    const citedLength = reach === 0 ? textIn(lines, finding).length : 0;
    // The good side has no problem to be named for, and lends no side to a sign.
    const said = standingSides(lines, span).filter(
      (it) =>
        !isUnaffected(talk, it) ||
        !(
          namesProblem(finding.kind) ||
          (isSignPutRight && reach === 0 && it.start >= citedLength)
        ),
    );
    const settled = said.findLast(
      ({ settles, isAside }) => settles && !isAside,
    );
    if (settled && isComplaint) return [settled.side];
    const fitting = said.filter((it) => !site || !it.site || it.site === site);
    const cited = fitting.filter(({ start }) => start < citedLength);
    if (cited.length > 0) return [...new Set(cited.map(({ side }) => side))];
    // Parts go by many names, so a side said of another one is better than none.
    const heard =
      fitting.length > 0
        ? fitting
        : said.filter(({ side }) => side !== 'bilateral');
    if (heard.length > 0) return [...new Set(heard.map(({ side }) => side))];
  }
  return [];
}

/** The clinician named the side and went on with it; the next side is the next subject's. */
function isCarriedOver(
  written: SideMention,
  finding: Finding,
  lines: Line[],
): boolean {
  const before = { first: around(finding, NEAR, 0).first, last: finding.last };
  const after = around(only(finding.last + 1), 0, 2);
  const said = standingSides(lines, before).at(-1);
  return (
    ['exam', 'result', 'plan'].includes(finding.kind) &&
    said?.side === written.side &&
    (!said.site || !written.site || said.site === written.site) &&
    !isUnaffected(textIn(lines, before), said) &&
    !SECOND_THOUGHT.test(textIn(lines, after)) &&
    linesIn(lines, after).every(([at, { role }]) =>
      standingSides(lines, only(at)).every(
        (it) => role === 'clinician' && !it.settles,
      ),
    )
  );
}

function isBorneOut(
  written: SideMention,
  heard: Side[],
  finding: Finding,
  lines: Line[],
): boolean {
  const { side, site } = written;
  const talk = textIn(lines, around(finding, 1, 0));
  const cited = standingSides(lines, finding).map((it) => it.side);
  if (heard.includes(side) || heard.join() === 'bilateral') return true;
  if (cited.length === 0 && isCarriedOver(written, finding, lines)) return true;
  const isWell = isUnaffected(finding.text, written);
  // To settle which side is ill takes back nothing that was said of the good one.
  if (
    isWell &&
    cited.includes(side) &&
    !SECOND_THOUGHT.test(textIn(lines, around(finding, 0, 1)))
  )
    return true;
  const isComplaint = ['reason', 'story'].includes(finding.kind) && !isWell;
  if (isComplaint && site && settledSides(lines).get(site)?.side === side)
    return true;
  const before = finding.kind === 'exam' && !isWell ? NEAR : 1;
  const isSettled = standingSides(lines, around(finding, before, 2)).some(
    (it) => it.settles,
  );
  if (heard.length > 0 && !isSettled && /\bother\b/i.test(talk)) return true;
  if (side === 'bilateral') {
    return (
      heard.length > 1 ||
      BOTH.test(talk) ||
      (cited.length === 0 && PLURAL.test(talk))
    );
  }
  const answersWhich = new RegExp(`\\bwhich\\b.*\\n\\W*${side}`, 'i');
  const denied = new RegExp(`not (?:the )?${side}`, 'i');
  const reach = isWell ? 1 : 0;
  const compares =
    findSides(finding.text).length > 1 &&
    standingSides(lines, around(finding, reach, reach)).some(
      (it) => it.side === side,
    );
  return (
    compares ||
    answersWhich.test(talk) ||
    (denied.test(talk) && denied.test(finding.text))
  );
}

function withSide(
  text: string,
  written: SideMention,
  side: Side | undefined,
): string {
  const isAdverb = text.slice(written.start, written.end).endsWith('ly');
  if (side) return spliced(text, written, isAdverb ? `on the ${side}` : side);
  const after = text.slice(written.end).replace(/^(?:-sided| side\b)/, '');
  const before = text.slice(0, written.start);
  return /^[.,;]|^$/.test(after)
    ? before.replace(/,? (?:on the )?$/, '') + after
    : before + after.trimStart();
}

function sideFault(
  field: 'text' | 'problem',
  finding: Finding,
  lines: Line[],
): Fault | undefined {
  const text = finding[field] ?? '';
  const sides = findSides(text);
  return firstFault(sides, (written) => {
    const heard = sidesHeard(written, finding, lines);
    if (isBorneOut(written, heard, finding, lines)) return undefined;
    const [side] = heard;
    const doubt = side ? `The side heard was ${side}.` : 'No side was heard.';
    const isNear = standingSides(lines, around(finding, NEAR, 3)).length > 0;
    // The writer may have heard rightly, and cited the wrong lines.
    const isSaidToo = standingSides(lines, around(finding, NEAR, NEAR)).some(
      (it) =>
        it.side === written.side && (!it.site || it.site === written.site),
    );
    const cited = textIn(lines, finding);
    const next = lines[finding.last + 1];
    const isSaidNext = standingSides(lines, only(finding.last + 1)).some(
      (it) => it.side === written.side && !isUnaffected(next?.text ?? '', it),
    );
    if (
      isSaidToo &&
      isSaidNext &&
      next?.role === 'patient' &&
      finding.kind === 'story'
    )
      return { doubt, mend: [widened(finding, finding.last + 1)] };
    if (
      isSaidToo &&
      finding.first < finding.last &&
      !(SECOND_THOUGHT.test(cited) && sidesOf(cited).has(written.side))
    )
      return { doubt };
    if (finding.kind === 'exam' && /\bother\b/i.test(cited)) return { doubt };
    const isOfPast =
      /\b(?:resolved|last (?:year|month|time)|prior|previous)/i.test(text);
    if (sides.length > 1 || (side && (!isNear || isOfPast))) return { doubt };
    return {
      doubt,
      mend: [
        { ...finding, [field]: capitalised(withSide(text, written, side)) },
      ],
    };
  });
}

/** A side is written only if it was spoken, for that part, and not corrected. */
export const checkSide: Check = (finding, lines) =>
  (namesProblem(finding.kind)
    ? sideFault('problem', finding, lines)
    : undefined) ?? sideFault('text', finding, lines);
