import type { Line } from '../../findings/finding';
import type { Claim } from '../claim';
import { around, only, textIn } from '../talk/passage';
import { isUndone } from '../talk/replies';
import {
  isSameSubject,
  remarksIn,
  subjectsIn,
  type Remark,
  type Subject,
} from '../talk/threads';
import { recovered } from './recovered';

const RECOMMENDS =
  /^(?!.*(?:\b(?:if|not|no)\b|n't)).*\b(?:recommend|suggest|due for|time for|i'd (?:like|start))\b/i;

/** A refusal of something that was recommended, where the writer has neither. */
export function unwrittenRefusal(
  refusal: Remark,
  claims: Claim[],
  lines: Line[],
): Claim[] {
  const made = remarksIn(lines).findLast(
    (it) => it.index < refusal.index && it.distance === 0,
  );
  const [subject, another] = made?.about ?? [];
  if (!made?.byClinician || !subject || another || subject.described) return [];
  const isIt = (it: Subject) => isSameSubject(it, subject);
  const isSettled = claims.some(
    ({ text }) =>
      !/^(?:Advised|Discussed)/.test(text) && subjectsIn(text).some(isIt),
  );
  if (
    isSettled ||
    /\b(?:already|had|got|did|done)\b/i.test(
      textIn(lines, around(only(refusal.index), 0, 1)),
    ) ||
    !RECOMMENDS.test(made.text) ||
    refusal.index - made.index > 2 ||
    !refusal.about.some(isIt) ||
    isUndone(refusal, subject, lines)
  )
    return [];
  const name = lines[made.index]?.text.slice(subject.start, subject.end) ?? '';
  const span = { first: made.index, last: refusal.index };
  const text = `Declined ${name.replace(/ one$/, ' vaccine')}.`;
  const problem =
    claims.findLast((it) => it.problem && it.last <= made.index)?.problem ??
    null;
  return [{ ...recovered('plan', text, span), problem, doubt: null }];
}
