import type { FactKind } from '@chartwren/core';
import { findDrugs } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import { isFiled } from '../../findings/format';
import { covers } from '../../note/reading/currentDrugs';
import { uncapitalised } from '../../text/words';
import { contextAt } from '../context';
import { OF_ANOTHER, OTHER_PERSON } from '../people';
import { namings } from '../talk/namings';
import {
  around,
  isClinician,
  linesIn,
  remembered,
  textIn,
} from '../talk/passage';
import { whomClinicianMeans } from '../talk/referents';
import { spokenDrugs } from '../talk/spokenDrugs';
import { occurrences, type Occurrence } from '../talk/stance';
import {
  companion,
  IS_ANOTHERS,
  isCompanionsOwn,
  TAKEN,
  tellsOwnHistory,
  whose,
} from '../talk/whose';
import {
  CONDITIONS,
  findTerms,
  ideasOf,
  shareWithin,
  SYMPTOMS,
  termsIn,
} from '../terms';
import { isAnothersAge } from './ages';
import { isRelative, relativeName } from './family';
import type { Check } from './fault';

const PATIENTS_OWN: FactKind[] = [
  'reason',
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
const ANSWERS_WITH_PERSON = new RegExp(
  `^(?:(?:but|just|only|well),? )*(?:my )?(${OTHER_PERSON})\\b`,
  'i',
);
/** What another person does can be the patient's exposure, support or witness. */
export const BEARS_ON_PATIENT =
  /\b(?:report|not(?:ic|e)|sa(?:ys|id|w)|think|thought|told|worr|concern|help|manag|car(?:e|ing)|liv(?:e|ing)|smok|same|similar|also|too|sick|ill\b|recent|contact|expos|witness|check|measur|found|drove|brought|gave|died|passed|strep|flu\b|covid|positive|symptom|vaccin|shots|bit\b|hits?\b|beat|abus|threat|violen|cold|cough|tuberc|TB|lice|scabies|virus|vomit|diarrhea|fever|rash)/i;

const SHARED =
  /\b(?:like (?:this|mine|that)|same|too|also|caught)\b|\bis it\b/i;
const BACK_TO_WORK = /^(?:but )?(?:anyway|anyhow|enough about me)\b/i;
const OF_SELF =
  /\bi\b(?!(?:'ve|'m)? (?:\w+n't |not |been )?(?:think|mean|guess|believe|know|sure|remember|g[ai]v|notic|s[ae][weyi]|brought))/i;
const OWN_AILMENT =
  /\b(?:sorry|forgive|excuse|pardon)\b.*\b(?:i'm|my)\b|\bmyself\W*$|\bmy own\b/i;
const SENDS_REGARDS =
  /\b(?:give|send|tell) (?:him|her) (?:my|our|hi|hello|congrat\w+|i said (?:hi|hello))\b/i;
const INTERPRETS =
  /\b(?:interpret(?:er|ing)?|translat\w+|(?:no|much|any|speaks?|little) English)\b/i;

const isInterpreted = remembered((lines: Line[]) =>
  lines.some(({ role, text }) => role === 'other' && INTERPRETS.test(text)),
);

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
    ...termsIn(text, ...SYMPTOMS, 'sign'),
    ...findTerms(text).filter(({ term }) => /tobacco|alcohol/.test(term.name)),
  ];
  if (mention) return occurrences(mention.term, lines, finding);
  const ownParts = termsIn(text, 'site')
    .flatMap(({ term }) => occurrences(term, lines, finding))
    .filter(({ index, start }) => isCompanionsOwn(lines, index, start));
  if (ownParts.length > 0) return ownParts;
  return ['history', 'allergy', 'medication'].includes(kind)
    ? namings(text.replace(/^(?:Allergic|Receives)/, ''), lines, finding)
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
      : linesIn(lines, finding).map(([at, { text }]) =>
          tellsOwnHistory(lines, at) ||
          (/^s?he\b(?!.*\b(?:i|me|my)\b)/i.test(text) &&
            termsIn(finding.text, ...SYMPTOMS, ...CONDITIONS).length > 0)
            ? whose(lines, at, text.length, text.length)
            : undefined,
        );
  const answer = lines[finding.last]?.text ?? '';
  const holder = IS_ANOTHERS.exec(answer)?.[1];
  if (
    holder &&
    !TAKEN.test(textIn(lines, finding)) &&
    lines[finding.last]?.role === 'patient' &&
    places.every(({ index }) => index === finding.last - 1) &&
    findDrugs(lines[finding.last - 1]?.text ?? '').length === 1
  )
    return [holder.toLowerCase()];
  const stated = places.filter(({ index, start, end }) => {
    const { asked, negated } = contextAt(lines[index]?.text ?? '', start, end);
    return (!asked || isCompanionsOwn(lines, index, start)) && !negated;
  });
  if (stated.length > 0)
    return stated.map(({ index, start, end }) =>
      whose(lines, index, start, end),
    );
  // It was only asked about, so it is of whomever the answer names.
  const named = ANSWERS_WITH_PERSON.exec(answer)?.[1];
  return named &&
    lines[finding.last]?.role === 'patient' &&
    finding.kind === 'history' &&
    !/\b(?:i|me|we)\b/i.test(answer)
    ? [named.toLowerCase()]
    : [];
}

/** Advice for someone whom the patient asked after. */
function planFault(finding: Finding, lines: Line[]): ReturnType<Check> {
  const owners = linesIn(lines, finding)
    .filter(([at]) => isClinician(lines, at))
    .map(([at, { text }]) =>
      SENDS_REGARDS.test(text) ? undefined : whomClinicianMeans(lines, at),
    );
  if (owners.length === 0 || !owners.every(Boolean)) return undefined;
  return {
    doubt: `This may have been meant for the patient's ${owners[0]}.`,
    mend: findDrugs(finding.text).length > 0 ? undefined : [],
  };
}

/** A companion's "I" may be a carer's, so only a person can settle it. */
function companionFault(finding: Finding, lines: Line[]): ReturnType<Check> {
  const told = linesIn(lines, finding).filter(
    ([at]) => !isClinician(lines, at),
  );
  const talk = textIn(lines, finding);
  const isOfSelf =
    !['reason', 'story'].includes(finding.kind) &&
    told.every(([, { role }]) => role === 'other') &&
    told.some(([, { text }]) => OF_SELF.test(text)) &&
    !OF_ANOTHER.test(talk) &&
    !NAMES_PERSON.test(talk);
  return isOfSelf
    ? { doubt: 'A companion may have said this of themselves.' }
    : undefined;
}

/** A companion's own illness is filed under who they said they are. */
function kinFault(finding: Finding, lines: Line[]): ReturnType<Check> {
  const [, written, illness] = /^([\w ]+)(: .+)/.exec(finding.text) ?? [];
  const [condition] = termsIn(illness ?? '', ...CONDITIONS);
  if (!written || !condition) return undefined;
  const span = around(finding, 2, 1);
  const told = occurrences(condition.term, lines, span).find(({ index }) =>
    tellsOwnHistory(lines, index),
  );
  const teller = told ? companion(lines, told.index) : '';
  const talk = ideasOf(textIn(lines, span));
  if (
    !isRelative(teller) ||
    shareWithin(ideasOf(teller), talk) === 0 ||
    shareWithin(ideasOf(written), talk) > 0
  )
    return undefined;
  return {
    doubt: `It was the ${teller} who told of this.`,
    mend: [{ ...finding, text: relativeName(teller) + illness }],
  };
}

/** Another person's drug or illness never becomes the patient's. */
export const checkOwner: Check = (finding, lines) => {
  const { kind, text } = finding;
  const opening = OPENS_WITH_PERSON.exec(text)?.[1];
  if (
    opening &&
    !isRelative(opening) &&
    kind !== 'reason' &&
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
    [...PATIENTS_OWN, 'family'].includes(kind) &&
    cited.every(
      ([at, line]) =>
        line.role === 'clinician' &&
        isClinician(lines, at) &&
        !/\b(?:your?|s?he|patient)\b/i.test(line.text),
    );
  const isChat =
    /\bi\b/i.test(textIn(lines, finding)) &&
    BACK_TO_WORK.test(lines[finding.last + 1]?.text ?? '');
  if (isCliniciansOwn && isChat)
    return { doubt: 'This was small talk.', mend: [] };
  // A wrong speaker tag looks the same, so only a person can settle it.
  if (isCliniciansOwn && OWN_AILMENT.test(textIn(lines, finding))) {
    return { doubt: 'The clinician may have said this of themselves.' };
  }
  if (isFiled(kind)) return planFault(finding, lines);
  if (isAnothersAge(finding, lines))
    return { doubt: "This is another person's age.", mend: [] };
  if (kind === 'family') return kinFault(finding, lines);
  const isOwnWorry = /^(?:Asks|Worried|Concerned|Suspects)\b/.test(text);
  if (!PATIENTS_OWN.includes(kind) || NAMES_PERSON.test(text) || isOwnWorry)
    return undefined;
  const owners = ownersOf(finding, lines);
  const [owner] = owners;
  if (!owner || !owners.every(Boolean)) return companionFault(finding, lines);
  const doubt = 'This was said of someone other than the patient.';
  if (owner === companion(lines, finding.last) && isInterpreted(lines))
    return { doubt: 'An interpreter may have said this for the patient.' };
  // A drug or allergy is not dropped on the strength of other lines alone.
  const isInferred =
    cited.every(([, { role }]) => role !== 'other') &&
    !NAMES_PERSON.test(textIn(lines, around(finding, 0, 4))) &&
    !OF_ANOTHER.test(textIn(lines, finding));
  if (isInferred && (kind === 'medication' || kind === 'allergy'))
    return { doubt: `This may have been said of the patient's ${owner}.` };
  if (kind === 'reason' && SHARED.test(textIn(lines, finding)))
    return undefined;
  // A relative's illness can be the reason for a visit, but not its details.
  if (kind === 'reason' && isRelative(owner))
    return termsIn(text, ...CONDITIONS)[0]?.start === 0 && /,|\d/.test(text)
      ? { doubt: `This may have been said of the patient's ${owner}.` }
      : undefined;
  if (kind !== 'history' || !isRelative(owner)) return { doubt, mend: [] };
  const condition = uncapitalised(text.replace(/^History of /, ''));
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
