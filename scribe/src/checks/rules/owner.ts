import type { FactKind } from '@chartwren/core';
import { findDrugs } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import { covers } from '../../note/reading/currentDrugs';
import { OTHER_PERSON, RELATIVE } from '../people';
import { namings } from '../talk/namings';
import { around, isClinician, linesIn, textIn } from '../talk/passage';
import { spokenDrugs } from '../talk/spokenDrugs';
import { occurrences, stancesOn, type Occurrence } from '../talk/stance';
import { whose } from '../talk/whose';
import { CONDITIONS, findTerms, SYMPTOMS, termsIn } from '../terms';
import { capitalised } from '../words';
import type { Check } from './fault';

const PATIENTS_OWN: FactKind[] = [
  'story',
  'history',
  'medication',
  'allergy',
  'social',
];
const NAMES_PERSON = new RegExp(`\\b${OTHER_PERSON}\\b`, 'i');
const OPENS_WITH_PERSON = new RegExp(
  `^(?:An? |The )?(?:\\w+'s )?(${OTHER_PERSON})\\b`,
  'i',
);
const IS_RELATIVE = new RegExp(`^${RELATIVE}$`, 'i');
/** What another person does can be the patient's exposure, support or witness. */
const BEARS_ON_PATIENT =
  /\b(?:report|not(?:ic|e)|sa(?:ys|id|w)|think|thought|told|worr|concern|help|manag|car(?:e|ing)|liv(?:e|ing)|smok|same|similar|also|too|sick|ill\b|recent|contact|expos|witness|found|drove|brought|gave|died|passed|strep|flu\b|covid|positive|symptom|vaccin|shots|bit\b|cold|cough|tuberc|TB|lice|scabies|virus|vomit|diarrhea|fever|rash)/i;

const OWN_AILMENT =
  /\b(?:sorry|forgive|excuse|pardon)\b.*\b(?:i'm|my)\b|\bmyself\W*$|\bmy own\b/i;

export function isRelative(person: string): boolean {
  return IS_RELATIVE.test(person);
}

/** "Mom" as a chart has it. */
export function relativeName(person: string): string {
  return capitalised(findTerms(person)[0]?.term.name ?? person);
}

/** Where the cited lines speak of what the finding is about. */
function placesOf(
  finding: Finding,
  lines: Line[],
): Omit<Occurrence, 'named'>[] {
  const { text, kind } = finding;
  const [drug] = findDrugs(text);
  if (drug) {
    return spokenDrugs(lines, finding)
      .filter((said) => covers(drug, said.drug))
      .map((said) => ({ ...said.drug, index: said.index }));
  }
  const [mention] = [
    ...termsIn(text, ...CONDITIONS, 'treatment'),
    ...termsIn(text, ...SYMPTOMS),
    ...findTerms(text).filter(({ term }) => /tobacco|alcohol/.test(term.name)),
  ];
  if (mention) return occurrences(mention.term, lines, finding);
  return kind === 'history' || kind === 'allergy'
    ? namings(text.replace(/^Allergic/, ''), lines, finding)
    : [];
}

function ownersOf(finding: Finding, lines: Line[]): (string | undefined)[] {
  if (
    /^(?:No(?! longer)|Not|Does not|Never|Has (?:not|never))\b/.test(
      finding.text,
    )
  )
    return [];
  const places = placesOf(finding, lines);
  if (places.length === 0)
    return findDrugs(finding.text).length > 0
      ? [whose(lines, finding.last, 0, 0)]
      : [];
  return places
    .filter(({ index }) => !lines[index]?.text.endsWith('?'))
    .map(({ index, start, end }) => whose(lines, index, start, end));
}

function familyFault(finding: Finding, lines: Line[]): ReturnType<Check> {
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

/** Another person's drug or illness never becomes the patient's. */
export const checkOwner: Check = (finding, lines) => {
  const { kind, text } = finding;
  const opening = OPENS_WITH_PERSON.exec(text)?.[1];
  if (
    opening &&
    !isRelative(opening) &&
    (kind === 'family' || PATIENTS_OWN.includes(kind))
  ) {
    const doubt = "This is another person's affair.";
    if (!BEARS_ON_PATIENT.test(text) || /cancer/.test(text))
      return { doubt, mend: [] };
    return kind === 'story' || kind === 'social'
      ? undefined
      : { doubt, mend: [{ ...finding, kind: 'social' }] };
  }
  const cited = linesIn(lines, finding);
  const isCliniciansOwn =
    [...PATIENTS_OWN, 'reason', 'family'].includes(kind) &&
    cited.every(
      ([at, line]) =>
        line.role === 'clinician' &&
        isClinician(lines, at) &&
        !/\b(?:your?|s?he|patient)\b/i.test(line.text),
    ) &&
    OWN_AILMENT.test(textIn(lines, finding));
  // A wrong speaker tag looks the same, so only a person can settle it.
  if (isCliniciansOwn) {
    return { doubt: 'The clinician may have said this of themselves.' };
  }
  if (kind === 'family') return familyFault(finding, lines);
  const isOwnWorry = /^(?:Asks|Worried|Concerned|Suspects)\b/.test(text);
  if (!PATIENTS_OWN.includes(kind) || NAMES_PERSON.test(text) || isOwnWorry)
    return undefined;
  const owners = ownersOf(finding, lines);
  const [owner] = owners;
  if (!owner || !owners.every(Boolean)) return undefined;
  const doubt = 'This was said of someone other than the patient.';
  if (kind !== 'history' || !isRelative(owner)) return { doubt, mend: [] };
  const condition = text
    .replace(/^History of /, '')
    .replace(/^[A-Z](?=[a-z])/, (first) => first.toLowerCase());
  return {
    doubt,
    mend: [
      {
        ...finding,
        kind: 'family',
        text: `${relativeName(owner)}: ${condition}`,
      },
    ],
  };
};
