import type { Line } from '../../findings/finding';
import { remembered } from './passage';

const ANOTHER_PATIENT =
  /\b(?:in (?:room|bed|bay) \w+|(?:another|other|next|different|previous) patient|your \d+(?::\d\d| o'clock)|(?:phone|calling|called|line \w+|question|pharmacy|lab|front desk)\b.* (?:about|if|for|on|whether|says?) (?:mrs?|ms|miss)\b|(?:mrs?|ms|miss)\.? \w+ (?:is )?(?:on the phone|on line|called|in the waiting room))/i;
const TO_THIS_PATIENT = /\b(?:put|get|have) you\b|\byou(?:'re|'ll| are)\b/i;
const TAKES_A_CALL =
  /\b(?:i (?:have|need|'ve got) to|i gotta|let me) (?:take|get|answer) this(?: call)?\W*$|\b(?:i'm being paged|that's my pager|that's the (?:hospital|lab|ER) calling)/i;
const BACK_TO_VISIT =
  /\b(?:sorry about that|where were we|back to you|anyway)\b/i;
const LONGEST_INTERRUPTION = 8;

const opens = remembered(({ text, role }: Line) =>
  role === 'other'
    ? ANOTHER_PATIENT.test(text) && !TO_THIS_PATIENT.test(text)
    : role === 'clinician' && TAKES_A_CALL.test(text),
);

/** True while the clinician talks with staff, or on the phone, about another patient. */
export function isInterruption(lines: Line[], index: number): boolean {
  for (let at = index; at >= index - LONGEST_INTERRUPTION; at--) {
    const line = lines[at];
    if (!line || line.role === 'patient') return false;
    if (opens(line)) return true;
    const turnsBack =
      line.role !== 'other' &&
      /\byour?\b/i.test(line.text) &&
      !/\b(?:s?he|him|her|his)\b/i.test(line.text);
    if (turnsBack || BACK_TO_VISIT.test(line.text)) return false;
  }
  return false;
}
