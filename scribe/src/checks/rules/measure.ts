import { spliced, stemsOf, uncapitalised, withoutStop } from '../../text/words';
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
      ? { term, ...next }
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
/** A result outside these needs to have been said right after its name. */
const USUAL: Record<string, [number, number]> = {
  'hemoglobin a1c': [3, 20],
  potassium: [1.5, 10],
  sodium: [100, 190],
  inr: [0.5, 20],
};
const UNSURE = 0.7;
const OF_BABY = /\b(?:baby|fetal|doppler|heart ?(?:beat|tones))/i;
const IN_PREGNANCY =
  /\b(?:pregnan|trimester|prenatal|fundal|weeks along|contractions\b)/i;
const EARLIER =
  /\b(?:(?:at (?:the|your) )?last (?:visit|time|week|month|year)|at home|in the (?:ER|hospital)|\w+ (?:days?|weeks?|months?|years?) ago|yesterday)\b/i;
const JUST_A_READING =
  /^(?:\w+ ){1,3}(?:was|were|weighed) [\d./]+(?: over \d+| pounds)? ?\.?$/i;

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

/** "A1c is 6. At 82, that's too tight" gives no A1c of 82. */
export const checkResult: Check = (finding, lines) =>
  firstFault(readingsIn(finding.text), (written) => {
    const { term, value } = written;
    const [least, most] = USUAL[term.name] ?? [0, Infinity];
    const isResult = ['result', 'exam'].includes(finding.kind);
    if (!isResult || (least <= value && value <= most)) return undefined;
    const [said, another] = readingsIn(textIn(lines, finding)).filter(
      (it) => it.term === term,
    );
    if (!said || another || said.value < least || said.value > most)
      return undefined;
    const text = spliced(finding.text, written, String(said.value));
    return {
      doubt: `${value} is not a likely ${term.name}.`,
      mend: [{ ...finding, text }],
    };
  });

/** The vital signs are the patient's own, and today's. */
export const checkWhoseVital: Check = (finding, lines) => {
  const { kind, text } = finding;
  const [reading, another] = kind === 'exam' ? readingsIn(text) : [];
  if (reading?.term.group !== 'vital' || another) return undefined;
  const clause = textIn(lines, finding)
    .split(/\n|[,;] | (?:and|but) /)
    .findLast((it) =>
      findQuantities(it).some((n) => n.value === reading.value),
    );
  if (!clause) return undefined;
  if (
    /^Heart rate/.test(text) &&
    reading.value >= 100 &&
    OF_BABY.test(clause) &&
    !/\byour heart/i.test(clause) &&
    lines.some((it) => it.role !== 'other' && IN_PREGNANCY.test(it.text))
  ) {
    const fetal = text.replace('Heart', 'Fetal heart');
    return {
      doubt: "This is the baby's.",
      mend: [{ ...finding, text: fetal }],
    };
  }
  const when = EARLIER.exec(clause)?.[0];
  // Any further word might be what the time is said of.
  const isOfThen = JUST_A_READING.test(clause.replace(EARLIER, '').trim());
  if (!when || !isOfThen || EARLIER.test(text)) return undefined;
  const dated = `${withoutStop(text)} ${uncapitalised(when)}.`;
  return {
    doubt: 'This was not measured today.',
    mend: [{ ...finding, kind: 'result', text: dated }],
  };
};
