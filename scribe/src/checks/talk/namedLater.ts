import type { Line } from '../../findings/finding';
import { OTHER_PERSON } from '../people';
import { textIn, turnOf } from './passage';

const ASKS_WHOSE =
  /^(?:\w+(?: on)?, )?(?:and )?(?:whose(?! idea)(?: \w+){0,3}|who (?:had|has) (?:that|this|it|the \w+)|who are (?:we|you) talking about|who do you mean)\?$/i;
const ASKS_WHO = /^(?:who(?:'s| is) we|who was that|that was who)\?$/i;
/** After these, "who?" asks for whoever did something, and not for whoever is ill. */
const HAS_DOER =
  /\b(?:some(?:one|body)|they|doctor|found|noticed|we(?! have|'ve got))\b/i;
const NAMES_THEM = new RegExp(
  `^(?:(?:oh|no|sorry|well|just|the family|that's|that was|it's)\\W+)*(my |our |his |her |\\w+'s )?(?:\\w+ )??(${OTHER_PERSON})(?:'s)?(?: \\w+)?(?:\\W*$|,)`,
  'i',
);

/** "Whose heart attack?" "My brother's." settles the turn before the question. */
export function personAskedAfter(
  lines: Line[],
  index: number,
): string | undefined {
  const turn = turnOf(lines, index);
  const [question, answer] = [lines[turn.last + 1], lines[turn.last + 2]];
  const isAsked =
    question?.role === 'clinician' &&
    (ASKS_WHOSE.test(question.text) ||
      (ASKS_WHO.test(question.text) && !HAS_DOER.test(textIn(lines, turn))));
  if (!isAsked) return undefined;
  const [, whose = '', person] = NAMES_THEM.exec(answer?.text ?? '') ?? [];
  // A companion's "my son" is the patient.
  return answer?.role === 'other' && /^(?:my |our |$)/i.test(whose)
    ? undefined
    : person?.toLowerCase();
}
