import { distance } from 'fastest-levenshtein';
import { findDrugs } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import { namesProblem } from '../../findings/format';
import { usualCareOf } from '../../note/assembly/problemTable';
import { spliced, wordsOf } from '../../text/words';
import {
  isOfPrevention,
  namesDisease,
  namings,
  qualifiersIn,
} from '../talk/namings';
import { isClinician, linesIn, textIn } from '../talk/passage';
import { unsaidParts, type UnsaidPart } from '../talk/unsaid';
import {
  CONDITIONS,
  findTerms,
  ideasOf,
  otherWords,
  shareWithin,
  termsIn,
} from '../terms';
import { GUESSED, type Check, type Fault } from './fault';

type NameCheck = (
  name: string,
  finding: Finding,
  lines: Line[],
) => Fault | undefined;

const UNSURE = 0.6;
const MOST_SLIPS = 2;
const IDLE_REMARK =
  /^(?:[\d/ ]+|well|for now|(?:at )?\d+ years old|(?:(?:primary|main|first|second|third|last|next) )+(?:diagnosis|problem))\.$/i;
const VERDICT =
  /^(?!(?:little|bit|lot|good|mild|big)\b)([^,.;]+?)(?:(?: (?=from )|, )(.+)|\.)$/i;

/** "That blister is a cold sore" may come headed with the blister. */
const headedBySymptom: NameCheck = (name, finding, lines) => {
  const [, verdict, remark = ''] = VERDICT.exec(finding.text) ?? [];
  if (
    !verdict ||
    finding.kind !== 'diagnosis' ||
    termsIn(name, ...CONDITIONS).length > 0
  )
    return undefined;
  const talk = textIn(lines, finding).toLowerCase();
  const links = [
    'is a',
    'is an',
    ...(termsIn(verdict, ...CONDITIONS).length > 0 ? ['is'] : []),
  ];
  if (!links.some((link) => talk.includes(` ${link} ${verdict.toLowerCase()}`)))
    return undefined;
  return {
    doubt: `It was called ${verdict}.`,
    mend: [{ ...finding, problem: verdict, text: remark }],
  };
};

/** After one of these, every word up to the disease is part of its name. */
const HEDGED_NAME =
  /^(?:Likely|Possible|Probable|Suspected) (?!.*\b(?:to|from|of|an?|with|by|or|and)\b)/;

/** "Concern for Lyme disease" is not a doubt about the tick bite. */
const headedByCause: NameCheck = (name, finding) => {
  const [disease, another] = termsIn(finding.text, ...CONDITIONS);
  const isAbsent =
    termsIn(name, ...CONDITIONS).length === 0 &&
    shareWithin(ideasOf(name), ideasOf(finding.text)) === 0;
  if (finding.kind !== 'suspected' || !disease || another || !isAbsent)
    return undefined;
  const problem =
    finding.text.slice(
      HEDGED_NAME.exec(finding.text.slice(0, disease.start))?.[0].length ??
        disease.start,
      disease.end,
    ) +
    (/^ (?:disease|syndrome)/.exec(finding.text.slice(disease.end))?.[0] ?? '');
  return {
    doubt: `It was ${problem} that was suspected.`,
    mend: [{ ...finding, problem }],
  };
};

/** A drug or an age is no disease, and an order is no assessment. */
const noDiagnosis: NameCheck = (name, finding) => {
  const doubt = 'This is no diagnosis.';
  if (
    findDrugs(name)[0]?.spoken.length === name.length ||
    /-old$|^(?:(?:true )?allergy|side effect|intolerance)$/i.test(name)
  )
    return { doubt, mend: [] };
  const [drug] = findDrugs(finding.text);
  const isOrder =
    drug?.start === 0 && /^ \d/.test(finding.text.slice(drug.end));
  return isOrder || IDLE_REMARK.test(finding.text)
    ? { doubt, mend: [{ ...finding, text: '' }] }
    : undefined;
};

/** What the clinician said where the name has an unheard word. */
function spokenName(
  name: string,
  unsaid: UnsaidPart,
  talk: string,
): string | undefined {
  const conditions = termsIn(talk, ...CONDITIONS);
  const garbled = conditions.find(({ start }) =>
    name
      .toLowerCase()
      .startsWith(talk.slice(start, start + 3).toLowerCase(), unsaid.start),
  );
  if (garbled) return name.slice(0, unsaid.start) + garbled.term.name;

  const [next] = wordsOf(name.slice(unsaid.end));
  const words = wordsOf(talk);
  const before = words[words.findIndex(({ stem }) => stem === next?.stem) - 1];
  const word = talk.slice(before?.start ?? 0, before?.end ?? 0).toLowerCase();
  if ((word.length > 1 || word === 'a') && name[unsaid.end] === ' ') {
    const isQualifier =
      otherWords(word).length > 0 && !name.toLowerCase().includes(word);
    const spoken = spliced(name, unsaid, isQualifier ? word : '');
    // A test is no problem without the word that says what is wrong with it.
    return termsIn(spoken, 'test', 'vital').length > 0 ? undefined : spoken;
  }
  const [only, another] = new Set(conditions.map(({ term }) => term));
  return another ? undefined : only?.name;
}

/** "TMJ" for "temporomandibular joint". */
function isAbbreviated(name: string, talk: string): boolean {
  return [...talk.matchAll(/\b[A-Z]{3,5}\b/g)].some(([letters]) =>
    new RegExp(`^${[...letters].join('.*')}`, 'i').test(name),
  );
}

const unheardName: NameCheck = (name, finding, lines) => {
  const words = ({ start, end }: UnsaidPart) => name.slice(start, end);
  // "Gall bladder" is "gallbladder".
  const joined = textIn(lines, finding)
    .toLowerCase()
    .split(/\W+/)
    .map((word, at, all) => `${all[at - 1]}${word}`);
  const unsaid = unsaidParts(name, finding, lines).find(
    (part) =>
      !part.elsewhere &&
      namesDisease(words(part)) &&
      !joined.includes(words(part).toLowerCase()),
  );
  if (
    !unsaid ||
    (!unsaid.clinical &&
      isAbbreviated(name.slice(unsaid.start), textIn(lines, finding)))
  )
    return undefined;
  const doubt = `"${words(unsaid)}" was not heard.`;
  const cited = linesIn(lines, finding).flatMap(([at, { text }]) =>
    isClinician(lines, at) ? text : [],
  );
  const problem = spokenName(name, unsaid, cited.join('\n'));
  const isInvented =
    finding.confidence < (words(unsaid) === name ? UNSURE : GUESSED);
  const losesPurpose = isOfPrevention(name) && !isOfPrevention(problem ?? '');
  if (!problem || problem === name || losesPurpose)
    return {
      doubt,
      mend: isInvented && !finding.text ? [] : undefined,
    };
  const text = finding.text.replace(name.toLowerCase(), () =>
    problem.toLowerCase(),
  );
  return { doubt, mend: [{ ...finding, problem, text }] };
};

/** A guessed name that was said only in another part of the visit. */
const borrowedName: NameCheck = (name, finding, lines) => {
  const [part] = unsaidParts(name, finding, lines);
  const isWhole = part?.start === 0 && part.end === name.length;
  // "For the toe", just after the hypertension, makes no "Toe hypertension".
  const [site, disease] = findTerms(name);
  const isGrafted =
    site?.term.group === 'site' &&
    disease &&
    usualCareOf(disease.term.name) &&
    namings(name, lines, finding).length === 0;
  return (isWhole || isGrafted) && !finding.text && finding.confidence < GUESSED
    ? { doubt: `${name} was not heard here.`, mend: [] }
    : undefined;
};

/** The writer may copy only a name's first letter, and go on with another disease. */
const miscopiedName: NameCheck = (name, finding, lines) => {
  const talk = textIn(lines, finding);
  if (
    finding.confidence >= UNSURE ||
    shareWithin(ideasOf(name), ideasOf(talk)) > 0
  )
    return undefined;
  const [said] = termsIn(talk, ...CONDITIONS);
  const isMiscopied =
    said &&
    talk[said.start]?.toLowerCase() === name[0]?.toLowerCase() &&
    termsIn(talk, 'test', 'vital').length === 0;
  if (!isMiscopied) return undefined;
  const spoken = talk.slice(said.start, said.end).toLowerCase();
  const isMisspelt =
    findTerms(name).length === 0 &&
    distance(spoken, name.toLowerCase()) <= MOST_SLIPS;
  return {
    doubt: `It was ${said.term.name} that was heard here.`,
    mend: isMisspelt ? [{ ...finding, problem: spoken }] : undefined,
  };
};

const lostQualifiers: NameCheck = (name, finding, lines) => {
  const [term] = findTerms(name);
  if (term?.start !== 0 || term.end < name.length) return undefined;
  const said = namings(name, lines, finding).find(({ named }) => named);
  const qualifiers =
    said && qualifiersIn(lines[said.index]?.text.slice(0, said.start) ?? '');
  if (!qualifiers) return undefined;
  const problem =
    qualifiers + (/^[A-Z][a-z]/.test(name) ? name.toLowerCase() : name);
  const text = finding.text.replace(
    new RegExp(`^${qualifiers.trim()}[.,;] ?`, 'i'),
    '',
  );
  return {
    doubt: `It was called ${problem}.`,
    mend: [{ ...finding, problem, text }],
  };
};

/** A problem is named in words that were said, with the qualifiers said of it. */
export const checkProblemName: Check = (finding, lines) => {
  const { kind, problem } = finding;
  if (!namesProblem(kind) || !problem) return undefined;
  return (
    noDiagnosis(problem, finding, lines) ??
    headedBySymptom(problem, finding, lines) ??
    headedByCause(problem, finding, lines) ??
    unheardName(problem, finding, lines) ??
    borrowedName(problem, finding, lines) ??
    miscopiedName(problem, finding, lines) ??
    lostQualifiers(problem, finding, lines)
  );
};
