import { findDrugs } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import { covers } from '../../note/reading/currentDrugs';
import { spliced } from '../../text/words';
import { inOwnWords } from '../talk/ownWords';
import { around, linesIn, textIn, widened } from '../talk/passage';
import {
  areComparable,
  findQuantities,
  firstValue,
  isDoseUnit,
  isSameFamily,
  valuesSaid,
  type Quantity,
} from '../talk/quantities';
import { retractionOf } from '../talk/retractions';
import { spokenDrugs } from '../talk/spokenDrugs';
import { firstFault, GUESSED, type Check, type Fault } from './fault';

/** One number of a finding. */
interface Held {
  written: Quantity;
  finding: Finding;
  lines: Line[];
}

const UNIT_WORDS: Record<string, RegExp> = {
  mg: /\b(?:mg|m g\b|millig)/i,
  unit: /\bunit|(?:\b|\d)iu\b/i,
  mcg: /\b(?:mcg|mic)/i,
  ml: /\b(?:ml|mils?\b|millil)/i,
};
const DOSE_IN_WORDS = /\b(?:half|quarter|one|a (?:gram|mil))/;
const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth'.split(
    ' ',
  );
const ORDINAL = new RegExp(
  String.raw`\b(?:(twenty|20|thirty|30)[ -])?(${ORDINALS.join('|')}|thirtieth)\b`,
  'g',
);
const REACH = 6;

function wording(text: string, { start, unitEnd }: Quantity): string {
  return text.slice(start, unitEnd);
}

/** The finding with a spoken value in place of the written one. */
function withValue(
  { finding, written }: Held,
  said: Quantity,
  words: string,
): Finding {
  const keepsUnit = !said.unit || finding.text.includes('-old');
  const text = keepsUnit
    ? spliced(finding.text, written, String(said.value))
    : spliced(finding.text, { ...written, end: written.unitEnd }, words);
  return { ...finding, text };
}

/** "The twenty-first" gives 21. */
function ordinalsIn(talk: string): number[] {
  return [...talk.toLowerCase().matchAll(ORDINAL)].map(
    ([, tens, word = '']) =>
      (ORDINALS.indexOf(word) + 1 || 30) +
      (tens ? (/^(?:tw|2)/.test(tens) ? 20 : 30) : 0),
  );
}

/** "98 4" is 98.4, "point 9" is 0.9, and "in 96" is 1996. */
function isRunTogether(number: string, talk: string): boolean {
  const digits = number.replace(/\D/g, '').replace(/^(?:19|20)(?=\d\d$)/, '');
  const spoken = [...digits].join(String.raw`(?:[,.]?\s|[-:]| point[. ])?`);
  const pattern = new RegExp(String.raw`(?<![\d.])${spoken}(?!\.?\d)`);
  return (
    digits.length > 1 &&
    pattern.test(
      talk
        .replace(/(?<!\d |(?:this|that|some|one) )\bpoint (?=\d)/g, '0 ')
        .replace(/\bone(?=\s\d\d\b)/g, '1'),
    )
  );
}

function wasSaid({ written, finding, lines }: Held): boolean {
  const { value, unit, start, end } = written;
  const { text, kind } = finding;
  const talk = textIn(lines, finding);
  if (findQuantities(talk).some((said) => said.value === value)) return true;
  if (isDoseUnit(unit))
    return DOSE_IN_WORDS.test(talk) && valuesSaid(talk).has(value);
  const isGrade =
    text.startsWith('/10', end) ||
    /(?:type|stage|grade) $/i.test(text.slice(0, start));
  if (isGrade)
    return /\b(?:one|type ii?)\b/i.test(talk) && valuesSaid(talk).has(value);
  const later = textIn(lines, around(finding, 0, 2));
  if (
    value === 1 &&
    (kind === 'story' || kind === 'allergy') &&
    new RegExp(`\\b(?:an?|whole) ${unit}\\b`, 'i').test(later)
  )
    return true;
  if (value === 1 && unit && kind === 'plan') {
    // Of all the uses of "a", only "a week" gives 1 week.
    const one = String.raw`\b(?:an?|one|first|next|another|every|per)[ -](?:\w+ ){0,2}${unit}(?!s)|tomorrow`;
    return new RegExp(one, 'i').test(talk);
  }
  const implied =
    value === 1 && !unit ? textIn(lines, around(finding, 2, 2)) : talk;
  // A line may be cut in the middle of a number.
  const cut =
    !Number.isInteger(value) || text[end] === '/'
      ? textIn(lines, around(finding, 1, 1))
      : talk;
  return (
    valuesSaid(implied).has(value) ||
    (!unit && ordinalsIn(talk).includes(value)) ||
    isRunTogether(text.slice(start, end), cut)
  );
}

/** The nearest line outside the cited ones that has the number. */
function sourceOf({ written, finding, lines }: Held): number | undefined {
  const isIt = ({ value, unit }: Quantity) =>
    value === written.value &&
    (unit === written.unit ||
      (!(unit && written.unit) && isDoseUnit(unit ?? written.unit)));
  return linesIn(lines, around(finding, REACH, REACH))
    .flatMap(([index, { text }]) =>
      findQuantities(text).some(isIt) ? index : [],
    )
    .sort((a, b) => Math.abs(a - finding.last) - Math.abs(b - finding.last))[0];
}

function repairOfUnsaid(held: Held): Finding | undefined {
  const { written, finding, lines } = held;
  const talk = textIn(lines, finding);
  const used = findQuantities(finding.text).map(({ value }) => value);
  const unused = findQuantities(talk).filter(
    (it) => !used.includes(it.value) && areComparable(it, written),
  );
  const [said] = unused;
  const hasRivalDose =
    said &&
    isDoseUnit(written.unit) &&
    retractionOf(said, lines, finding)?.meant.value !== written.value;
  const source = sourceOf(held);
  if (source !== undefined && !hasRivalDose) return widened(finding, source);

  const isAlone = finding.first === finding.last && used.length === 1;
  const isOnlyCandidate =
    said?.unit === written.unit &&
    (written.unit !== null || isAlone) &&
    unused.every(({ value }) => value === said.value);
  if (isOnlyCandidate) return withValue(held, said, wording(talk, said));
  return finding.kind === 'story' || finding.kind === 'exam'
    ? inOwnWords(finding, lines)
    : undefined;
}

/** "Same dose" is the one that was last said for the drug, however long ago. */
function isStandingDose({ written, finding, lines }: Held): boolean {
  const [drug] = findDrugs(finding.text);
  if (
    !drug ||
    !/^(?:Continue|Refill)\b/.test(finding.text) ||
    written.start !== drug.end + 1
  )
    return false;
  const said = spokenDrugs(lines, { first: 0, last: finding.last }).findLast(
    (it) => it.dose && covers(drug, it.drug),
  );
  const saysAnother = findQuantities(textIn(lines, finding)).some((it) =>
    areComparable(it, written),
  );
  return !saysAnother && firstValue(said?.dose ?? null) === written.value;
}

function unsaidFault(held: Held): Fault | undefined {
  if (wasSaid(held) || isStandingDose(held)) return undefined;
  const { text, confidence } = held.finding;
  const doubt = `${wording(text, held.written)} was not heard here.`;
  const repair = repairOfUnsaid(held);
  if (repair) return { doubt, mend: [repair] };
  return confidence < GUESSED && findDrugs(text).length === 0
    ? { doubt, mend: [] }
    : { doubt };
}

function retractedFault(held: Held): Fault | undefined {
  const { written, finding, lines } = held;
  const { text } = finding;
  const isHalfOfPair =
    /[/-]$/.test(text.slice(0, written.start)) ||
    /^[/-]\d/.test(text.slice(written.end));
  const retraction = isHalfOfPair
    ? undefined
    : retractionOf(written, lines, finding);
  if (!retraction) return undefined;
  const { meant, index } = retraction;
  if (findQuantities(text).some(({ value }) => value === meant.value))
    return undefined;
  return {
    doubt: `${wording(text, written)} was corrected to ${retraction.text}.`,
    mend: [widened(withValue(held, meant, retraction.text), index)],
  };
}

function unitFault(held: Held): Fault | undefined {
  const { written, finding, lines } = held;
  const talk = textIn(lines, finding);
  const same = findQuantities(talk).filter(
    ({ value }) => value === written.value,
  );
  if (!written.unit || same.some(({ unit }) => unit === written.unit))
    return undefined;
  const doubt = `${wording(finding.text, written)} was not heard with that unit.`;
  const words =
    UNIT_WORDS[written.unit] ?? new RegExp(`\\b${written.unit}`, 'i');
  const isDose = isDoseUnit(written.unit);

  const said = same.find(({ unit }) => isSameFamily(unit, written.unit));
  if (said) {
    if (
      same.length > 1 ||
      words.test(
        isDose ? talk.slice(said.unitEnd).replace(/\d+ \w+/g, '') : talk,
      )
    )
      return undefined;
    return { doubt, mend: [withValue(held, said, wording(talk, said))] };
  }
  if (!isDose || words.test(textIn(lines, around(finding, 3, 3))))
    return undefined;
  // Without its unit, a number that was only implied means nothing.
  const start = same.length === 0 ? written.start : written.end;
  const text = spliced(finding.text, { start, end: written.unitEnd }, '');
  return { doubt, mend: [{ ...finding, text }] };
}

/** Each number was said, with that unit, and was not taken back. */
export const checkNumbers: Check = (finding, lines) =>
  firstFault(findQuantities(finding.text), (written) => {
    const held = { written, finding, lines };
    return unsaidFault(held) ?? retractedFault(held) ?? unitFault(held);
  });
