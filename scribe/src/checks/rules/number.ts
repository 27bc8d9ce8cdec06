import { findDrugs } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import { inOwnWords } from '../talk/ownWords';
import { around, linesIn, textIn, widened } from '../talk/passage';
import {
  areComparable,
  findQuantities,
  isDoseUnit,
  isSameFamily,
  valuesSaid,
  type Quantity,
} from '../talk/quantities';
import { retractionOf } from '../talk/retractions';
import { spliced } from '../words';
import { firstFault, GUESSED, type Check, type Fault } from './fault';

const SPELLED: Record<string, string> = {
  mg: 'millig',
  mcg: 'mic',
  ml: 'mils?\\b|millil',
};
const REACH = 6;

function wording(text: string, { start, unitEnd }: Quantity): string {
  return text.slice(start, unitEnd);
}

/** The finding with a spoken value in place of a written one. */
function withValue(
  finding: Finding,
  written: Quantity,
  said: Quantity,
  words: string,
): Finding {
  const end =
    said.unit && !/-old/.test(finding.text) ? written.unitEnd : written.end;
  const value =
    end === written.end && written.unit ? String(said.value) : words;
  return {
    ...finding,
    text: spliced(finding.text, { ...written, end }, value),
  };
}

function retractedFault(
  written: Quantity,
  finding: Finding,
  lines: Line[],
): Fault | undefined {
  const all = findQuantities(finding.text);
  const isPart =
    /[/-]$/.test(finding.text.slice(0, written.start)) ||
    /^[/-]\d/.test(finding.text.slice(written.end));
  const retraction = isPart ? undefined : retractionOf(written, lines, finding);
  if (!retraction || all.some(({ value }) => value === retraction.meant.value))
    return undefined;
  return {
    doubt: `${wording(finding.text, written)} was corrected to ${retraction.text}.`,
    mend: [
      widened(
        withValue(finding, written, retraction.meant, retraction.text),
        retraction.index,
      ),
    ],
  };
}

function unsaidFault(
  written: Quantity,
  finding: Finding,
  lines: Line[],
): Fault | undefined {
  const talk = textIn(lines, finding);
  const isExact =
    isDoseUnit(written.unit) ||
    /^\/10/.test(finding.text.slice(written.end)) ||
    /(?:type|stage|grade) $/i.test(finding.text.slice(0, written.start));
  // Of all the uses of "a", only "a week" gives 1 week.
  const one =
    written.value === 1 && written.unit && !isExact && finding.kind === 'plan'
      ? new RegExp(
          `\\b(?:an?|1|one|next|another|every|per)[ -](?:\\w+ ){0,2}${written.unit}(?!s)|tomorrow|\\b1\\b`,
          'i',
        )
      : undefined;
  const holds = (text: string) =>
    isExact && !/\b(?:half|quarter|one|a (?:gram|mil))/.test(text)
      ? findQuantities(text).some(({ value }) => value === written.value)
      : (one?.test(text) ?? valuesSaid(text).has(written.value));
  // "98 4" is 98.4, and "1 40" is 140.
  const digits = finding.text
    .slice(written.start, written.end)
    .replace(/\D/g, '');
  const spelled = [...digits.replace(/^(?:19|20)(?=\d\d$)/, '')].join(
    '(?:[,.]?\\s|[-:])?',
  );
  const isRunTogether =
    digits.length > 1 &&
    new RegExp(`(?<![\\d.])${spelled}(?!\\.?\\d)`).test(talk);
  if (holds(talk) || (isRunTogether && !isDoseUnit(written.unit)))
    return undefined;

  const doubt = `${wording(finding.text, written)} was not heard here.`;
  const used = findQuantities(finding.text).map(({ value }) => value);
  const unused = findQuantities(talk).filter(
    (said) => !used.includes(said.value) && areComparable(said, written),
  );
  const [source] =
    linesIn(lines, around(finding, REACH, REACH))
      .filter(([, { text }]) =>
        findQuantities(text).some(
          (said) =>
            said.value === written.value &&
            (said.unit === written.unit ||
              (!said.unit && isDoseUnit(written.unit)) ||
              (!written.unit && isDoseUnit(said.unit))),
        ),
      )
      .sort(
        ([a], [b]) => Math.abs(a - finding.last) - Math.abs(b - finding.last),
      )[0] ?? [];
  const [said] = unused;
  const isCorrected =
    said && retractionOf(said, lines, finding)?.meant.value === written.value;
  if (
    source !== undefined &&
    (!said || isCorrected || !isDoseUnit(written.unit))
  )
    return { doubt, mend: [widened(finding, source)] };
  const isOnly =
    said?.unit === written.unit &&
    (written.unit !== null ||
      (finding.first === finding.last && used.length === 1)) &&
    unused.every(({ value }) => value === said.value);
  if (said && isOnly)
    return {
      doubt,
      mend: [withValue(finding, written, said, wording(talk, said))],
    };
  const own =
    finding.kind === 'story' || finding.kind === 'exam'
      ? inOwnWords(finding, lines)
      : undefined;
  const isGuess =
    finding.confidence < GUESSED && findDrugs(finding.text).length === 0;
  return { doubt, mend: own ? [own] : isGuess ? [] : undefined };
}

function unitFault(
  written: Quantity,
  finding: Finding,
  lines: Line[],
): Fault | undefined {
  if (!written.unit) return undefined;
  const talk = textIn(lines, finding);
  const same = findQuantities(talk).filter(
    ({ value }) => value === written.value,
  );
  if (
    (same.length === 0 && !isDoseUnit(written.unit)) ||
    same.some(({ unit }) => unit === written.unit)
  )
    return undefined;
  const doubt = `${wording(finding.text, written)} was not heard with that unit.`;
  const said = same.find(({ unit }) => isSameFamily(unit, written.unit));
  const isUnitSaid = new RegExp(
    `\\b(?:${written.unit}|${SPELLED[written.unit] ?? written.unit})`,
    'i',
  ).test(textIn(lines, around(finding, said ? 0 : 3, 3)));
  if (said) {
    const isOnlyReading =
      same.length === 1 && (isDoseUnit(written.unit) || !isUnitSaid);
    return isOnlyReading
      ? {
          doubt,
          mend: [withValue(finding, written, said, wording(talk, said))],
        }
      : undefined;
  }
  if (!isDoseUnit(written.unit) || isUnitSaid) return undefined;
  // Without its unit, a number that was only implied means nothing.
  const start = same.length === 0 ? written.start : written.end;
  const text = spliced(finding.text, { start, end: written.unitEnd }, '');
  return { doubt, mend: [{ ...finding, text }] };
}

/** Each number was said, with that unit, and was not taken back. */
export const checkNumbers: Check = (finding, lines) =>
  firstFault(
    findQuantities(finding.text),
    (written) =>
      unsaidFault(written, finding, lines) ??
      retractedFault(written, finding, lines) ??
      unitFault(written, finding, lines),
  );
