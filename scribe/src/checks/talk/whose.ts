import type { Line } from '../../findings/finding';
import { contextAt } from '../context';
import { OF_ANOTHER, OTHER_PERSON } from '../people';
import { CONDITIONS, SYMPTOMS, termsIn } from '../terms';
import { personAskedAfter } from './namedLater';
import { around, isClinician, linesIn, only } from './passage';
import {
  ACQUAINTANCE,
  antecedent,
  CHILD,
  isOfNamedPerson,
  lastPerson,
  NEXT_OF_KIN,
  OF_SPEAKERS,
  personInFocus,
  personNamedAfter,
  personOfTurn,
  speaksForPatient,
} from './referents';

const SUBJECT =
  /\b(?:(s?he|his|her|him)|(i(?! (?:think|mean|guess|believe|know|said|told|gave|give|noticed?))|my|me)|(you(?! know)|your))\b/gi;
const ABOUT_PERSON = new RegExp(
  `(?:^|, |\\b(?:and|about) )your (${OTHER_PERSON})\\?$`,
  'i',
);
const INTRODUCED = new RegExp(
  `\\b(?:brought my|this is my|i'm (?:his|her|the)) (${OTHER_PERSON})\\b|\\bmy (${OTHER_PERSON})(?:'s| is)? (?:here|came(?! down)|with me|(?:drove|brought) me)`,
  'i',
);
const OWN_AFFAIR =
  /\b(?:i was diagnosed with|i(?:'m| am)(?: also| still)? (?:on|taking|having|allergic(?: to)?|getting over)|i (?:also |still )?(?:take|use|have|had|get|got|smoke|drink)|i've (?:got|had|been (?:on|taking|having|getting))|(?<!him |her )my(?: own)?(?=(?: \w+){0,2} $)) (?!to\b|a (?:question|list|feeling|photo|picture))(?:(?!(?:s?he|him|his|her|them)\b)[\w.']+,? ){0,12}$/i;
const TO_A_PARENT = /^(?:[\w ]{1,9}, )?(Mom|Mum|Dad), /;
const ACTS_ON_SPEAKER = new RegExp(
  `${OTHER_PERSON} (?:bit|hit|\\w+ed) (?:me|my)\\b`,
  'i',
);
const STRANGER_HAS =
  /(?<!\b(?:i'm|i am|as|being) )\b(?:an?|this|some) (?:guy|lady|woman|man|girl)(?: (?:at|from|in|on|down|next) \w+(?: \w+)?)?(?:,? who)?(?:'s on|'s got| (?:just )?(?:has|had|got|takes|is on|died of)) (?:(?!(?:i|me|my|us|the)\b)\w+,? ){0,4}$/i;
const FETCHES = /\b(?:pick\w* up|buy|bought|get|fetch\w*) (?:\w+ ){0,2}$/i;
const FOR_PERSON = new RegExp(
  `^ for my (${OTHER_PERSON})\\b(?!'|.{0,40}\\b(?:too|myself)\\b)`,
  'i',
);
/** A drug that the patient takes is theirs, whoever it was prescribed for. */
export const TAKEN = /\b(?:tak(?:e|en|ing)|took|us(?:e|ed|ing)|tried)\b/i;
export const IS_ANOTHERS = new RegExp(
  `^(?:\\W*(?!(?:i|and|but)\\b)\\w+\\b){0,5}?(?:'s| is| are| was| were) (?:actually |just )?my (${OTHER_PERSON})'s(?:\\W*$|, not\\b)`,
  'i',
);
export const OF_FAMILY_ONLY =
  /^(?!.*\b(?:you or|or you|personal)\b).*\b(?:family history|in (?:the|your) family)\b.*\?$/i;

/** The words lead up to a trouble or drug of the speaker's own: "I'm on…". */
export function isOwnAffair(lead: string): boolean {
  return OWN_AFFAIR.test(lead) && !lastPerson(lead.replace(INTRODUCED, ''));
}

/** A companion's "my" stands just before these words. */
export function isCompanionsOwn(
  lines: Line[],
  index: number,
  start: number,
): boolean {
  const line = lines[index];
  return line?.role === 'other' && /\bmy $/i.test(line.text.slice(0, start));
}

/** Whom a patient's sentence hands a drug or illness to, by its shape alone. */
function holderOf(lead: string, rest: string): string | undefined {
  if (STRANGER_HAS.test(lead)) return ACQUAINTANCE;
  if (TAKEN.test(lead)) return undefined;
  const fetchedFor = FETCHES.test(lead) ? FOR_PERSON.exec(rest) : null;
  return (fetchedFor ?? IS_ANOTHERS.exec(rest))?.[1]?.toLowerCase();
}

/** Who came along, if they were introduced. */
export function companion(lines: Line[], index: number): string {
  const earlier = linesIn(lines, around(only(index), 40, 0));
  // A companion's "this is my mother" introduces the patient.
  const names = earlier.map(([, { role, text }]) =>
    role === 'clinician'
      ? TO_A_PARENT.exec(text)?.[1]
      : role === 'other' && !/\bi'm (?:his|her|the)\b/i.test(text)
        ? undefined
        : INTRODUCED.exec(text)?.slice(1).find(Boolean),
  );
  return names.findLast(Boolean)?.toLowerCase() ?? 'companion';
}

/** A companion who has named an illness of their own goes on about themselves. */
export function tellsOwnHistory(lines: Line[], index: number): boolean {
  for (const [at, { role, text }] of linesIn(
    lines,
    around(only(index), 3, 0),
  ).reverse()) {
    if (role !== 'other' || OF_ANOTHER.test(text) || lastPerson(text)) break;
    // "I've got the heart thing. Cardiomyopathy."
    const before =
      lines[at - 1]?.role === role ? `${lines[at - 1]?.text} ` : '';
    if (
      termsIn(text, ...CONDITIONS).some(({ start }) =>
        OWN_AFFAIR.test(start === 0 ? before : text.slice(0, start)),
      )
    )
      return true;
  }
  return false;
}

/** The person whom these words are about, or undefined for the patient. */
export function whose(
  lines: Line[],
  index: number,
  start: number,
  end: number,
): string | undefined {
  const line = lines[index];
  if (!line) return undefined;
  const lead = line.text.slice(0, start);
  if (
    tellsOwnHistory(lines, index) ||
    (line.role === 'other' && isOwnAffair(lead))
  )
    return companion(lines, index);
  const holder =
    line.role === 'patient' ? holderOf(lead, line.text.slice(end)) : undefined;
  if (holder && !speaksForPatient(lines, index)) return holder;
  const named = contextAt(line.text, start, end).other
    ? (lastPerson(lead) ?? lastPerson(line.text))
    : undefined;
  if (named) {
    const asksCarer =
      line.role === 'clinician' &&
      lines[index + 1]?.role === 'other' &&
      / (?:Mom|Dad)'s /.test(lead);
    const tellsCarer = line.role === 'clinician' && TO_A_PARENT.test(lead);
    if (asksCarer || tellsCarer || ACTS_ON_SPEAKER.test(line.text))
      return undefined;
    // A companion's "Mom" or "my husband" is most often the patient.
    const isPatient =
      line.role === 'other'
        ? NEXT_OF_KIN.test(named) &&
          !new RegExp(`\\b(?:his|her) ${named}`, 'i').test(line.text)
        : CHILD.test(named) && speaksForPatient(lines, index);
    return isPatient ||
      (/\b(?:him|her) (?:on )?$/.test(lead) && line.role === 'other')
      ? undefined
      : named;
  }
  if (isClinician(lines, index)) return undefined;
  if (isOfNamedPerson(lines, index, lead)) return ACQUAINTANCE;
  const subject = [...lead.matchAll(SUBJECT)].at(-1);
  const isBorrowed =
    /\b(?:tak\w+|took|us\w+|tried|borrow\w+) (?:some of |one of )?(?:his|her) $/i.test(
      lead,
    );
  const isSymptom =
    termsIn(line.text.slice(start, end), ...SYMPTOMS, 'sign').length > 0;
  const askedAfter =
    subject?.[2] || isSymptom ? undefined : personAskedAfter(lines, index);
  if (askedAfter) return askedAfter;
  if (subject)
    return subject[1] && !isBorrowed
      ? (antecedent(lines, index, lead) ??
          (line.role === 'patient' && !speaksForPatient(lines, index)
            ? (personOfTurn(lines, index, lead) ??
              personNamedAfter(lines, index))
            : undefined))
      : undefined;
  const asked = lines[index - 1]?.text ?? '';
  const askedAbout = isClinician(lines, index - 1)
    ? ABOUT_PERSON.exec(asked)?.[1]
    : undefined;
  if (askedAbout) return askedAbout.toLowerCase();
  if (OF_FAMILY_ONLY.test(asked)) return 'relative';
  // A bare symptom is too likely to be the patient's own.
  const mayBeOwn = OF_SPEAKERS.test(line.text) || isSymptom;
  const inFocus = mayBeOwn
    ? undefined
    : (personInFocus(lines, index) ?? personOfTurn(lines, index, lead));
  return inFocus ?? personNamedAfter(lines, index);
}
