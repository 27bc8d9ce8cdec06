import { stemsOf } from '../../text/words';
import { around, stemsIn, textIn } from '../talk/passage';
import { findQuantities } from '../talk/quantities';
import { isSupported, termsIn } from '../terms';
import { firstFault, type Check } from './fault';

/** All that may stand between a measure and its own value. */
const LINKS =
  /^(?:'s)?(?:\s+(?:is|was|were|are|of|at|for|about|around|today|now|here|level|came|back))*:?\s+$/i;

/** Each value that directly follows the name of a test or vital sign. */
function readingsIn(text: string) {
  const values = findQuantities(text);
  return termsIn(text, 'test', 'vital').flatMap(({ term, end }) => {
    const next = values.find(({ start }) => start >= end);
    return next && LINKS.test(text.slice(end, next.start))
      ? { term, value: next.value }
      : [];
  });
}

/** A value is written for the test or vital sign that it was said of. */
export const checkMeasure: Check = (finding, lines) => {
  const talk = textIn(lines, finding);
  return firstFault(readingsIn(finding.text), ({ term, value }) => {
    const times = findQuantities(talk).filter((it) => it.value === value);
    const owner = readingsIn(talk).find((it) => it.value === value)?.term;
    // "Sodium and potassium are 140 and 4" gives the values in turn.
    const isInTurn = /^,? (?:and )?\d/.test(talk.slice(times[0]?.end));
    if (!owner || times.length > 1 || isInTurn) return undefined;
    return isSupported(owner, new Set(stemsOf(term.name)))
      ? undefined
      : { doubt: `${value} was heard for the ${owner.name}.` };
  });
};

/** The values that a living patient can have, in any usual unit. */
const POSSIBLE: [RegExp, (value: number) => boolean][] = [
  [/^temp/i, (it) => (30 <= it && it <= 44) || (86 <= it && it <= 111)],
  [/^(?:heart rate|pulse)$/i, (it) => 20 <= it && it <= 300],
  [/^resp/i, (it) => 4 <= it && it <= 100],
  [/^oxygen sat/i, (it) => 50 <= it && it <= 100],
];
const UNSURE = 0.7;

/** A vital sign has a possible value, and a doubtful one was named by someone. */
export const checkVital: Check = (finding, lines) =>
  firstFault(readingsIn(finding.text), ({ term, value }) => {
    const isPossible = POSSIBLE.find(([name]) => name.test(term.name))?.[1];
    // A pulse of "2+" is a grade.
    if (!isPossible || !(Number(value) > 4)) return undefined;
    const isNamed = isSupported(term, stemsIn(lines, around(finding, 4, 2)));
    if (!isPossible(Number(value)))
      return {
        doubt: `${value} is not a possible ${term.name}.`,
        mend: isNamed ? undefined : [],
      };
    return isNamed || finding.kind !== 'exam' || finding.confidence >= UNSURE
      ? undefined
      : { doubt: `${value} was not heard to be the ${term.name}.` };
  });
