import type { Finding, Line } from '../../findings/finding';
import { capitalised } from '../../text/words';
import { plainly, RELATIVE } from '../people';
import { NEGATIVE } from '../talk/answers';
import { around, textIn } from '../talk/passage';
import { occurrences, stancesOn } from '../talk/stance';
import { OF_FAMILY_ONLY } from '../talk/whose';
import { CONDITIONS, findTerms, ideasOf, shareWithin, termsIn } from '../terms';
import type { Check, Fault } from './fault';

const IS_RELATIVE = new RegExp(`^${RELATIVE}$`, 'i');
const OF_KIN = /famil|[mp]aternal|adopt/i;
const RELATIVES = new RegExp(`\\b${RELATIVE}\\b`, 'gi');

export function isRelative(person: string): boolean {
  return IS_RELATIVE.test(person);
}

/** "Mom" as a chart has it. */
export function relativeName(person: string): string {
  return capitalised(findTerms(person)[0]?.term.name ?? plainly(person));
}

/** "Family history of gout" names the relative, if one was said beside it. */
function unnamedFault(finding: Finding, lines: Line[]): Fault | undefined {
  const condition = /^Family history of ([^,;]+)\.$/.exec(finding.text)?.[1];
  if (!condition || condition.match(RELATIVES)) return undefined;
  const [relative, another] = textIn(lines, finding)
    .split(/[,\n]| and | but /)
    .filter(
      (clause) =>
        !/\?|\bside\b/.test(clause) &&
        !NEGATIVE.test(clause) &&
        shareWithin(ideasOf(condition), ideasOf(clause)) === 1,
    )
    .flatMap((clause) => clause.match(RELATIVES) ?? []);
  if (!relative || another) return undefined;
  const text = `${relativeName(relative.toLowerCase())}: ${condition}.`;
  return {
    doubt: `The relative heard was the ${relative}.`,
    mend: [{ ...finding, text }],
  };
}

function parentFault(finding: Finding, lines: Line[]): Fault | undefined {
  const [written] = findTerms(finding.text.split(':')[0] ?? '').slice(-1);
  if (!written || !/^(?:Mother|Father):/.test(finding.text)) return undefined;
  const [condition] = termsIn(finding.text, ...CONDITIONS);
  const stances =
    condition && stancesOn(condition.term, lines, around(finding, 1, 0));
  const [asked] = occurrences(written.term, lines, around(finding, 1, 0));
  if (
    stances?.size === 1 &&
    stances.has('absent') &&
    lines[asked?.index ?? -1]?.text.endsWith('?') &&
    !/: no\b/.test(finding.text)
  ) {
    return { doubt: 'The answer was no.', mend: [] };
  }
  const people = findTerms(textIn(lines, around(finding, 8, 8))).filter(
    ({ term }) => /^(?:mother|father)$/.test(term.name),
  );
  const [said] = people;
  if (
    !said ||
    people.some(({ term }) => term === written.term) ||
    /\bparents\b/.test(textIn(lines, finding))
  )
    return undefined;
  return { doubt: `The relative heard was the ${said.term.name}.` };
}

/** A "no" to a question on the family says nothing of the patient. */
function deniedOfFamily(finding: Finding, lines: Line[]): Fault | undefined {
  const denied = /^Denies (?!.*famil)(.+)/.exec(finding.text)?.[1];
  const sources = textIn(lines, finding)
    .split('\n')
    .filter((line) => shareWithin(ideasOf(denied ?? ''), ideasOf(line)) > 0);
  if (
    sources.length === 0 ||
    !sources.every((line) => OF_FAMILY_ONLY.test(line))
  )
    return undefined;
  return {
    doubt: 'This was asked about the family.',
    mend: [
      { ...finding, kind: 'family', text: `No family history of ${denied}` },
    ],
  };
}

/** Under "Family history", a sentence that names nobody would be taken for a relative's. */
function ownerlessFault(finding: Finding, lines: Line[]): Fault | undefined {
  const isOfFamily = (text: string) =>
    text.match(RELATIVES) ?? OF_KIN.exec(text);
  return (isOfFamily(finding.text) ?? isOfFamily(textIn(lines, finding)))
    ? undefined
    : { doubt: 'No relative was heard with this.' };
}

/** A relative's illness was affirmed, and of that relative. */
export const checkFamily: Check = (finding, lines) => {
  if (finding.kind === 'negative') return deniedOfFamily(finding, lines);
  return finding.kind === 'family'
    ? (unnamedFault(finding, lines) ??
        parentFault(finding, lines) ??
        ownerlessFault(finding, lines))
    : undefined;
};
