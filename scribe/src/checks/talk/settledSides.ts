import type { Line } from '../../findings/finding';
import { contextAt, isStated } from '../context';
import { isPaired, isUnaffected, type Side } from '../sides';
import { around, lineTerms, only, remembered, textIn } from './passage';
import { SECOND_THOUGHT } from './retractions';
import {
  answersAnother,
  isQuoted,
  standingSides,
  type SpokenSide,
} from './spokenSides';
import { whose } from './whose';

/** The side of a part that the talk ended on. */
export interface SettledSide {
  side: Side;
  /** The line that put the other side right, if one did. */
  correctedAt?: number;
}

const POINTS_OUT =
  /\bmy (?:left|right), (?:so )?your $|(?:^|\bbut )(?:(?:oh|no|okay|ah|sorry|wait|actually|doc\w*|but|yes),? )*(?:so,? (?:it's )?|(?:it's|that's|this is|it is|i meant?|you mean|(?:it )?should (?:be|say)|make that) (?:(?:actually|really|(?:over )?here,|on|in) )*)(?:(?:the|your|my|his|her) )?$/i;
const IDENTIFIES = /\b(?:that's|this is) (?:\w+ )?(?:my|his|her) $/i;
const MIX_UP =
  /\b(?:wrong|mixed|flip\w*|backwards?|mirror\w*|swapped|reversed|typo)\b/i;
/** With these, naming one side does not clear the other. */
const OF_BOTH = /\b(?:both|also|too|as well|worse|more|compar\w+)\b/i;
const IS_USED =
  /\b(?:(?:use|using|with|(?:sleep|lie|lying|watch is) on) (?:the|your|my|his|her) |look |turn )$/i;
/** A side with no part is of the one named within this many lines. */
const REACH = 8;
const LEAD = 60;

/** A clinician's "my left" and a patient's "your left" are not the patient's. */
function isThePatients(said: SpokenSide, lead: string, line: Line): boolean {
  const foreign = line.role === 'patient' ? /\byour $/i : /\bmy $/i;
  return (
    said.side !== 'bilateral' &&
    !said.isAside &&
    !foreign.test(lead) &&
    !IS_USED.test(lead) &&
    isStated(contextAt(line.text, said.start, said.end), 'negated')
  );
}

function partsIn(line: Line): string[] {
  return lineTerms(line).flatMap(({ term, start, end }) =>
    isPaired(term.name) && !line.text.slice(start, end).endsWith('ed')
      ? term.name
      : [],
  );
}

/**
 * For each paired part whose side was pointed out or put right, the last word
 * on it. A part that is told of on both sides has none.
 */
export const settledSides = remembered((lines: Line[]) => {
  const settled = new Map<string, SettledSide>();
  const cleared = new Set<string>();
  let subject = { part: '', at: 0 };
  for (const [at, line] of lines.entries()) {
    const [named] = partsIn(line);
    if (named) subject = { part: named, at };
    for (const said of standingSides(lines, only(at))) {
      const { side, site, start } = said;
      const lead = line.text.slice(Math.max(0, start - LEAD), start);
      const part = site ?? (at - subject.at <= REACH ? subject.part : '');
      if (!isPaired(part) || !isThePatients(said, lead, line)) continue;
      const other = `${side === 'left' ? 'right' : 'left'} ${part}`;
      if (isUnaffected(line.text, said) || isQuoted(lead)) {
        cleared.add(`${side} ${part}`);
        continue;
      }
      const near = textIn(lines, around(only(at), 2, 1));
      const exchange = textIn(lines, around(only(at), 1, 0));
      const isPointedOut =
        (said.settles || POINTS_OUT.test(lead)) &&
        !OF_BOTH.test(exchange) &&
        !answersAnother(lines, at) &&
        !whose(lines, at, start, said.end);
      const known = settled.get(part);
      if (isPointedOut) {
        const corrects =
          cleared.has(other) ||
          SECOND_THOUGHT.test(near) ||
          MIX_UP.test(near) ||
          (line.role !== 'clinician' && IDENTIFIES.test(lead));
        if (corrects || known?.side !== side)
          settled.set(part, { side, correctedAt: corrects ? at : undefined });
      } else if (site && known?.side !== side) settled.delete(part);
    }
  }
  return settled;
});
