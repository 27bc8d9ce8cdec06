import { linesIn, runningOn, textIn } from '../talk/passage';
import { subjectsIn } from '../talk/threads';
import { GUESSED, type Check } from './fault';

/** The examination and its questions, and whatever happens before the patient leaves. */
const STEP_OF_VISIT =
  /^Order (?!.*\b(?:eye|retinal|dental) )(?:(?!for |to )\S+ ){0,4}(?:exam(?:ination)?|questions|history)\b|^Follow up\b\D*\b(?:moment|minutes|to (?:\w+ )?discharge)\b/;
const ANOTHER_DAY = /\b(?:tomorrow|(?:day|week|month|year)s?)\b/;
const SENDS_ELSEWHERE =
  /\b(?:order|refer|send|schedul|arrang|book|(?:over)?due|needs? an?)/i;
const BEHIND =
  /\b(?:i|we|you|they)(?:'ve| have| already| just)? (?:had|did|got|took|went|bought|\w+[^e\W]ed)\b|\b(?:did|have|were) you\b|\b(?:ago|last (?:time|visit)|show(?:s|ed| me)|came back)\b/i;
const AHEAD =
  /\b(?:order|refer|sen[dt]|schedul|book|arrang|request|repeat|re-?check|another|again|(?:over)?due\b|need|wan[nt]|gonna|going to|will|would|should|can\b|recommend|suggest|next\b|time (?:for|to)|earned|let's (?!(?:take a )?look|see))|'(?:ll|d)\b/i;

/** An order is of something still to come, after this visit's own steps. */
export const checkOrder: Check = (finding, lines) => {
  const { kind, text, confidence } = finding;
  if (kind !== 'plan') return undefined;
  const talk = linesIn(lines, finding)
    .map(([at]) => runningOn(lines, at).text)
    .join('\n');
  if (
    STEP_OF_VISIT.test(text) &&
    subjectsIn(text.split(' to ')[0] ?? '').length === 0 &&
    !SENDS_ELSEWHERE.test(talk) &&
    !ANOTHER_DAY.test(text)
  )
    return { doubt: 'No order was heard.', mend: [] };
  const isDone =
    /^(?:Order|Refer|Schedule)\b/.test(text) &&
    BEHIND.test(textIn(lines, finding)) &&
    !AHEAD.test(talk);
  return isDone
    ? {
        doubt: 'This was heard as already done.',
        mend: confidence < GUESSED ? [] : undefined,
      }
    : undefined;
};
