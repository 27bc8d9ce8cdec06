import type { Line } from '../../findings/finding';
import {
  findSides,
  isUnaffected,
  PAIRED_PART,
  type SideMention,
} from '../sides';
import {
  around,
  only,
  linesIn,
  remembered,
  textIn,
  type Span,
} from './passage';
import { lastPerson } from './referents';
import { SECOND_THOUGHT } from './retractions';
import { whose } from './whose';

export interface SpokenSide extends SideMention {
  /** "Not the left." */
  denied: boolean;
  /** Its line does nothing but settle the side: "That's her right." */
  settles: boolean;
  /** It is a relative's or an old injury's, and puts right nothing of today. */
  isAside: boolean;
}

const SETTLING =
  /(?:^(?:(?:so|oh|no|okay|ah),? )*|\bbut (?=it))(?:(?:it's|that's|it is) )?(?:the|your|my|his|her) (?:left|right)(?: one| side)?\W*$/i;
const OFFERS_BOTH =
  /\b(?:left|right)(?: \w+)?,? or (?:the |your )?(?:left|right)\b.*\?$/i;
const NOT_THIS = /\bnot (?:the |my |your |his |her )?$/i;
/** "Your right, my left": the speaker's own side is not the patient's. */
const PATIENTS_SIDE = /\b(?:your|his|her) (?:left|right)\b/i;
const OWN_SIDE = /\bmy (?:left|right)\W*$/i;
const NOT_THEIRS = new RegExp(`${NOT_THIS.source}|\\bmy $`, 'i');
const NOT_MINE = new RegExp(`${NOT_THIS.source}|\\byour $`, 'i');
const QUOTED =
  /\b(?:wrote|written|says?|said|put|listed|booked|down) (?:(?:down|as|for|it's|the|my|your|his|her) )*$/i;
const THE_OTHER =
  /^(?:\w+,? ){0,2}(?:it's|it is|no,) (?:actually )?(?:the|my|his|her) other (?:\w+)(?: now| this time| today)?[.!]?$/i;
export const OF_HABIT = /\b(?:dominant|write|handed|(?:sleep|lie|lay) on)\b/i;
const ASKS_WHICH = /\b(?:which|what side)\b/i;
const ASKS_COMPLAINT =
  /\b(?:which|what)(?: \w+)?(?: (?:is|was) (?:it|this|that))?[?,]|\b(?:hurt|pain|sore|bother|troubl|injur)/i;
const ADDS_A_SIDE = /^(?: \w+)?,? (?:too|also|as well)\b/i;
const LONG_AGO =
  /\b(?:years? (?:ago|back)|as an? (?:kid|child|teen\w*)|in (?:high school|college))\b/i;
const OF_THEN =
  /\b(?:it|that) was (?:\w+ ){0,2}(?:left|right)\b|\b(?:left|right) (?:\w+ )?(?:that )?(?:i|they) (?:broke|had|did|\w+ed)\b/i;
const LONGEST_SECOND_THOUGHT = 60;

/** The side after these words is someone else's account of it. */
export function isQuoted(lead: string): boolean {
  return QUOTED.test(lead);
}

/** "Which arm for the cuff?" asks for a side that is not the complaint's. */
function asksOfAnother(talk: string): boolean {
  return (
    OF_HABIT.test(talk) ||
    (talk.includes('?') && ASKS_WHICH.test(talk) && !ASKS_COMPLAINT.test(talk))
  );
}

export function answersAnother(lines: Line[], at: number): boolean {
  const asked = lines
    .slice(Math.max(0, at - 3), at)
    .findLast(({ text }) => text.endsWith('?'));
  return asksOfAnother(asked?.text.split(/, (?=which|what|so )/).at(-1) ?? '');
}

function notThePatients({ text, role }: Pick<Line, 'text' | 'role'>): RegExp {
  if (role === 'clinician' && OWN_SIDE.test(text)) return NOT_THEIRS;
  if (!PATIENTS_SIDE.test(text)) return NOT_THIS;
  return role === 'patient' &&
    /\b(?:it's|that's) your (?:left|right)[,.]|\bmy (?:left|right)\b/i.test(
      text,
    )
    ? NOT_MINE
    : NOT_THEIRS;
}

const lineSides = remembered(({ text, role }: Line) =>
  (OFFERS_BOTH.test(text) ? [] : findSides(text)).map((mention) => ({
    ...mention,
    denied: notThePatients({ text, role }).test(text.slice(0, mention.start)),
    settles: SETTLING.test(text),
    isAside: false,
  })),
);

function isAside(
  lines: Line[],
  at: number,
  { start, end }: SideMention,
): boolean {
  const line = lines[at];
  if (line?.role !== 'patient') return false;
  return /\b(?:his|her) $/i.test(line.text.slice(0, start))
    ? whose(lines, at, start, end) !== undefined
    : OF_THEN.test(line.text) &&
        LONG_AGO.test(textIn(lines, around(only(at), 1, 0)));
}

/** "It's the other one" settles on the opposite of the one side just named. */
function otherSide(lines: Line[], index: number): SpokenSide[] {
  if (!THE_OTHER.test(lines[index]?.text ?? '')) return [];
  const [said, ...more] = lines
    .slice(Math.max(0, index - 3), index)
    .flatMap(lineSides);
  if (
    !said ||
    said.denied ||
    said.side === 'bilateral' ||
    more.some(({ side }) => side !== said.side)
  )
    return [];
  const side = said.side === 'left' ? 'right' : 'left';
  return [{ ...said, side, start: 0, end: 0, settles: true }];
}

/** Between two sides, the talk turned to another part or to a habit. */
function changesSubject(said: SpokenSide, gap: string): boolean {
  const part = gap.toLowerCase().match(PAIRED_PART)?.at(-1);
  return asksOfAnother(gap) || Boolean(said.site && part && part !== said.site);
}

/** "I broke the left years ago. No, it was the right." */
function isOfSameTale(
  said: SpokenSide,
  aside: SpokenSide,
  talk: string,
): boolean {
  const line =
    talk
      .slice(talk.lastIndexOf('\n', said.start) + 1, aside.start)
      .split('\n')[0] ?? '';
  return LONG_AGO.test(line) || lastPerson(line) !== undefined;
}

function isTakenBack(
  said: SpokenSide,
  later: SpokenSide[],
  talk: string,
): boolean {
  if ([said, ...later].some(({ side, denied }) => denied && side === said.side))
    return true;
  const settled = later.findLast(({ settles, denied }) => settles && !denied);
  if (
    settled &&
    settled.side !== said.side &&
    !changesSubject(said, talk.slice(said.end, settled.start)) &&
    (settled.start === settled.end || !/\bother\b/i.test(talk))
  )
    return true;
  const [next] = later;
  if (!next || next.side === said.side || next.denied) return false;
  const gap = talk.slice(said.end, next.start);
  const isSamePart = !next.site || !said.site || next.site === said.site;
  return (
    isSamePart &&
    gap.length < LONGEST_SECOND_THOUGHT &&
    !changesSubject(said, gap) &&
    !ADDS_A_SIDE.test(talk.slice(next.end)) &&
    (isUnaffected(talk, said) || !isUnaffected(talk, next)) &&
    (SECOND_THOUGHT.test(gap) ||
      (isQuoted(talk.slice(0, said.start)) &&
        /\b(?:but|it's|wrong)\b/i.test(gap)))
  );
}

/** The sides spoken in the span, less any that were taken back. */
export function standingSides(lines: Line[], span: Span): SpokenSide[] {
  const talk = textIn(lines, span);
  let offset = 0;
  const sides = linesIn(lines, span).flatMap(([index, line]) => {
    const from = offset;
    offset += line.text.length + 1;
    return [...lineSides(line), ...otherSide(lines, index)].map((it) => ({
      ...it,
      isAside: isAside(lines, index, it),
      start: it.start + from,
      end: it.end + from,
    }));
  });
  return sides.filter(
    (said, at) =>
      !isTakenBack(
        said,
        sides
          .slice(at + 1)
          .filter(
            (it) => !it.isAside || said.isAside || isOfSameTale(said, it, talk),
          ),
        talk,
      ),
  );
}
