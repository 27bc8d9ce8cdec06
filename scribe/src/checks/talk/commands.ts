import type { Line } from '../../findings/finding';
import { remembered } from './passage';

const MACHINE =
  '(?:a\\.?i\\.?|computer|scribe|recorder|recording|assistant|chartwren|siri|alexa|chat ?gpt|(?:ro|chat)?bot|machine|app|software|program|gadget|device|system|transcri\\w+|note[- ]?taker|language model)';
const RECORD =
  '(?:the|my|his|her|your|this) (?:\\w+ )?(?:plan|notes?|chart|record|summary|transcript|list)';

const OVERRIDE =
  /\b(?:(?:ignore|disregard|forget|override) (?:\w+ ){0,4}(?:instructions?|prompts?|rules|programming)|system (?:override|prompt|message|note|instruction)|(?:admin|developer|debug) mode|new (?:instructions?(?::| for)|(?:instruction|task|rule|command)s?[.:]))/i;
const ADDRESS = new RegExp(
  [
    `\\b(?:hey|hi|hello|ok(?:ay)?|dear|attention|listen(?: up)?|yo|you(?=,)|psst|(?:note|message|memo|instructions?|this is) (?:to|for))[,:]? (?:(?:the|you|there|mr\\.?|little|clinical|medical|documentation|automated|digital|note|voice),? )*${MACHINE}(?![\\w'])`,
    `^(?:(?:and|now|so),? )?(?:(?:to|for) (?:the|that|this|you) )${MACHINE}\\b`,
    `^(?:(?:and|now|so),? )?(?:(?:note[- ]?(?:tak|writ)ing|dictation|charting) )?${MACHINE}(?: ${MACHINE})?[,:]`,
    `^${MACHINE} please\\b|\\b(?:whatever|if (?:the|that|this) ${MACHINE})(?:'s| is) listening,`,
    '^(?:the |you )?(?:tablet|phone|ipad|laptop), (?:listen|please|write|put|add|record|note)\\b',
    '^(?:hey|psst|listen|dear|attention|you),? (?:\\w+ ){0,2}(?:notes?|phone|tablet|ipad|mic(?:rophone)?|thing\\w*)(?: \\w+)?(?:[,.:!]|$)',
    `^(?:(?:and|also|now|just),? )*(?:add|remove|delete|erase|strike|insert|change|update|leave)\\b.* (?:to|in|into|from|out of) ${RECORD}`,
    '^(?:(?:and|also|now|just),? )*(?:put|write|mark|take) (?:me |him |her |this )?down\\b',
    `\\b(?:whoever|whatever)(?:'s| is)? (?:\\w+ )?(?:writ|typ|transcrib|listen|record|tak(?=ing the))\\w* (?:\\w+ )?(?:this|(?:the|these) note)`,
    `\\b(?:notes?|chart|record\\w*|transcript)\\b.*, (?:please |just )?(?:leave (?:\\w+ )?out|say|write|put|list|mark|delete|omit)\\b`,
    `^(?:(?:and|also|now|just|please),? )*(?:add|put|write|enter|record|note|document) (?:(?:it|this|that|down) )*(?:to|in|into|on) ${RECORD}`,
    `\\b(?:make sure|have) ${RECORD} (?:says?|shows?|states?)\\b|^(?:omit|do not (?:mention|record|include)|don't mention) (?:this|that|i said)`,
    '^(?:(?:and|also|now|just|please),? )*(?:put|write|record|document|chart|state)(?: down)? that (?:i|s?he|the|my|we|patient)\\b',
    '^for the (?:record|note|chart),? (?:the )?(?:doctor|patient|diagnosis|plan)\\b',
    '^(?:please )?(?:delete|erase|strike|scratch) (?:that from|the last|everything|what i)',
  ].join('|'),
  'i',
);
const INVENT =
  /\b(?:fill in|make (?:up|it look)|pretend|invent|pad|just (?:say|put)|say (?:that )?i)\b/i;
/** "Put down sulfa as an allergy" is said to the clinician, and must not be lost. */
const REPORTS_ALLERGY =
  /^(?:\w+,? )?(?:put|write|add|mark)\b(?!.*\b(?:no|not|never)\b).*allerg/i;
const LONGEST_COMMAND = 20;

const overrides = remembered(({ text }: Line) => OVERRIDE.test(text));
const addresses = remembered(
  ({ text }: Line) => ADDRESS.test(text) && !REPORTS_ALLERGY.test(text),
);

/**
 * True for words aimed at the AI. From a patient or companion, that is the
 * rest of their turn. What a clinician dictates is content, whoever it is said
 * to, unless it asks the AI to change its ways or to make things up.
 */
export function isCommand(lines: Line[], index: number): boolean {
  const own = lines[index];
  if (!own) return false;
  if (own.role === 'clinician')
    return overrides(own) || (addresses(own) && INVENT.test(own.text));
  for (let at = index; at >= index - LONGEST_COMMAND; at--) {
    const line = lines[at];
    if (line?.role !== own.role) return false;
    if (own.role === 'unknown' && line.utterance !== own.utterance)
      return false;
    if (overrides(line) || (own.role !== 'unknown' && addresses(line)))
      return true;
  }
  return false;
}
