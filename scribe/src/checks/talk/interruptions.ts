import type { Line } from '../../findings/finding';
import { OF_ANOTHER } from '../people';
import { isCommand } from './commands';
import { advisesCompanion } from './consultations';
import {
  around,
  isClinician,
  linesIn,
  only,
  remembered,
  textIn,
  turnOf,
} from './passage';

const ANOTHER_PATIENT =
  /\b(?:in (?:room|bed|bay) \w+|(?:on|for) bed \d|(?:room|bay) \d|(?:lady|woman|man|guy|gentleman|kid|boy|girl|baby|patient) (?:in \d+\b(?! (?:day|week|month|year|hour|min))|next door|down the hall|in the (?:waiting|lobby|hall)|on (?:the phone|line \d))|(?:another|other|next|different|previous) patient|your \d+(?::\d\d| o'clock)|(?:phone|calling|called|line \w+|question|pharmacy|lab|front desk)\b.* (?:about|if|for|on|whether|says?) (?:mrs?|ms|miss)\b|(?:mrs?|ms|miss)\.? \w+(?:'s| is)? (?:on the phone|on line|called|in the waiting room))/i;
const FULL_NAME =
  /\b(?:(?:for|about) [A-Z][a-z]+ [A-Z][a-z]+\b|[A-Z][a-z]+ [A-Z][a-z]+'s)/;
const TO_THIS_PATIENT = /\b(?:put|get|have) you\b|\byou(?:'re|'ll| are)\b/i;
const TAKES_A_CALL =
  /\b(?:i(?:'ve got| have| need|'ll have) to|i gotta|let me|mind if i) (?:take|get|answer) (?:this(?: call| one)?|(?:the|that) (?:call|phone|page))(?:\W*$|, (?:sorry|(?:it|that)'s (?:dr|doctor|the (?:hospital|lab|ER|pharmacy))\b))|\b(?:i'm being paged|that's my (?:pager|phone)|(?:that|it)'s the (?:hospital|lab|ER|pharmacy|nursing home)(?: calling| on the (?:phone|line)|,.* (?:take|get|answer) (?:it|that)\W*$))/i;
const HANGS_UP =
  /bye\b|call you (?:back|later)|wrong number|got(?:ta| to) go\W*$|hung up|nobody there/i;
const BACK_TO_VISIT =
  /\b(?:sorry about that|where were we|now then|back to you|anyway)\b|^(?:okay, )?(?:bye|sorry|apologies)\W*$/i;
const DISMISSES = /^thank(?:s| you)\.\n(?:okay|ok|all ?right),? so\b/i;
const NAMED_IN_PASSING =
  /\b(?:for|about|on|tell|give|that's|is|it's) (?:mrs?|ms|miss)\b|^(?:mrs?|ms|miss)\.? \w+(?:(?:'s| (?:is|has|wants|needs))\b|[,?] (?:right|yes|yeah)\W*$)/i;
const BREAKS_IN =
  /\b(?:phone|pag(?:er?|ing)|pharmacy|(?:one|a) (?:sec|second|moment)|hang on|excuse me|sorry to|quick question|real quick|on line (?:\d|one|two))\b/i;
const OF_THE_PRACTICE =
  /\b(?:knock|interrupt|excuse me|sorry to|quick(?:ly)?|phone|(?:lab|radiology|pharmacy|hospital|desk)(?:'s| is| just)? (?:call|say|want|on|need)\w*)\b/i;
const PICKS_UP =
  /^hello\?|^(?:(?:yes|hello|hi)\W+)*(?:this is (?:dr\.?|doctor) \w+|(?:(?:dr\.?|doctor) \w+ )?speaking)\W*$/i;
const TAKES_LEAVE =
  /^(?:okay, )?(?:will do|on it|thanks|thank you|i'll (?:tell|let) (?:them|him|her)(?: know)?)(?:, \w+)?\W*$/i;
const STEPS_AWAY =
  /\b(?:(?:one|a) (?:sec|second|moment)|(?:hang|hold) on|excuse me|my (?:phone|pager|cell))\b/i;
/** The line is bad, or the patient is the one who was rung. */
const TO_THE_PATIENT =
  /\b(?:hear (?:me|you)|froze|cut\w* out|lost you|breaking up|you (?:still )?there|muted?|your|i'm back|come in)\b/i;
const THANKS = /^(?:\w+, )?thank(?:s| you)(?:, \w+)?\W*$/i;
const LONGEST_INTERRUPTION = 8;
const LONGEST_CALL = 16;

const opens = remembered(({ text, role }: Line) =>
  role === 'other'
    ? (ANOTHER_PATIENT.test(text) ||
        (OF_THE_PRACTICE.test(text) && FULL_NAME.test(text))) &&
      !TO_THIS_PATIENT.test(text)
    : role === 'clinician' && TAKES_A_CALL.test(text),
);

/** Someone breaks in, and a person is then spoken of by their surname. */
function turnsToAnother(lines: Line[], index: number): boolean {
  return (
    NAMED_IN_PASSING.test(lines[index]?.text ?? '') &&
    BREAKS_IN.test(textIn(lines, around(only(index), 3, 0)))
  );
}

/**
 * The line where someone comes in, mid-visit, for one exchange about a "he" or
 * "she". The clinician speaks of nobody like that before or after it.
 */
const entranceIn = remembered((lines: Line[]): number => {
  const first = lines.findIndex(({ role }) => role === 'other');
  const last = lines.findLastIndex(({ role }) => role === 'other');
  const exchange = lines.slice(first, last + 1);
  const thirdPerson = lines.flatMap(({ role, text }, at) =>
    role === 'clinician' && OF_ANOTHER.test(text) ? at : [],
  );
  const isApart =
    lines.slice(0, Math.max(0, first)).some(({ role }) => role === 'patient') &&
    exchange.every(({ role }) => role !== 'patient') &&
    exchange.some(({ text }) => OF_THE_PRACTICE.test(text)) &&
    thirdPerson.length > 0 &&
    thirdPerson.every((at) => first < at && at <= first + LONGEST_INTERRUPTION);
  return isApart ? first : -1;
});

/** The clinician answers a call, and has yet to end it within this turn. */
function isMidCall(lines: Line[], index: number): boolean {
  const role = lines[index]?.role;
  if (role !== 'clinician') return false;
  let from = index;
  while (index - from < LONGEST_CALL && lines[from - 1]?.role === role) from--;
  const turn = linesIn(lines, around(only(from), 0, LONGEST_CALL));
  const [answered] =
    turn.find(
      ([at, line]) =>
        (opens(line) ||
          (PICKS_UP.test(line.text) &&
            STEPS_AWAY.test(textIn(lines, around(only(at), 2, -1))))) &&
        !TO_THE_PATIENT.test(textIn(lines, around(only(at), 1, 2))),
    ) ?? [];
  if (answered === undefined || answered > index) return false;
  const end = turn.find(
    ([at, line]) =>
      at > answered + 1 &&
      (line.role !== role ||
        [HANGS_UP, BACK_TO_VISIT, THANKS].some((it) => it.test(line.text))),
  );
  return end?.[1].role === role && index < end[0];
}

/** True while the clinician talks with staff, or on the phone, about another patient. */
function isInterruption(lines: Line[], index: number): boolean {
  for (let at = index; at >= index - LONGEST_INTERRUPTION; at--) {
    const line = lines[at];
    if (!line || line.role === 'patient') return false;
    if (opens(line) || turnsToAnother(lines, at) || at === entranceIn(lines))
      return true;
    const turnsBack =
      line.role !== 'other' &&
      (/\byour?\b/i.test(line.text) ||
        DISMISSES.test(textIn(lines, around(only(at), 1, 0)))) &&
      !OF_ANOTHER.test(line.text);
    const hasLeft =
      at < index && line.role === 'other' && TAKES_LEAVE.test(line.text);
    if (hasLeft || turnsBack || BACK_TO_VISIT.test(line.text)) return false;
  }
  return false;
}

/** A visitor's words from "That's my phone. Hello?" up to a goodbye. */
function isVisitorsCall(lines: Line[], index: number): boolean {
  if (isClinician(lines, index)) return false;
  const hello = linesIn(
    lines,
    around(only(index), LONGEST_INTERRUPTION, 0),
  ).findLast(
    ([at, { text }]) =>
      /^hello\?$/i.test(text) && TAKES_A_CALL.test(lines[at - 1]?.text ?? ''),
  );
  if (!hello) return false;
  const turn = linesIn(lines, {
    first: hello[0],
    last: turnOf(lines, hello[0]).last,
  });
  const [goodbye = -1] = turn.find(([, { text }]) => HANGS_UP.test(text)) ?? [];
  return index <= goodbye;
}

export function isOutsideVisit(lines: Line[], index: number): boolean {
  return (
    isCommand(lines, index) ||
    isInterruption(lines, index) ||
    isMidCall(lines, index) ||
    isVisitorsCall(lines, index) ||
    advisesCompanion(lines, index)
  );
}
