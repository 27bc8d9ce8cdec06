import { findDrugs } from '../../drugs/lexicon';
import type { Line } from '../../findings/finding';
import { isQuestion } from '../context';
import { OF_ANOTHER, OTHER_PERSON, OUTSIDER } from '../people';
import { CONDITIONS, findTerms, otherWords, termsIn } from '../terms';
import { around, isClinician, linesIn, only, textIn, turnOf } from './passage';

const PERSON = new RegExp(
  `(?:^|\\b(?=mom|dad|grand[mp]a)|\\b(?:my|our|your|his|her|a|the),? (?:\\w+ ){0,2}?)(${OTHER_PERSON})\\b`,
  'gim',
);
const AFTERTHOUGHT = new RegExp(
  `^(?:(?:oh|no|sorry|well|i mean|gosh|god|goodness|heavens)\\W+)*(?:(?:that(?:'s| is| was)|it was|not me,?) (?:\\w+, )?|(?<=no\\W+))my (?:\\w+ )?(${OTHER_PERSON})(?:'s)?(?:\\W*$|,? (?:not|i mean|s?he))`,
  'i',
);
export const NEXT_OF_KIN =
  /^(?:son|daughter|child|m[ou]m|mother|dad|father|wife|husband|partner)$/i;
export const CHILD = /^(?:son|daughter|child)/i;
/** A line that does nothing but name a person: "My sister." */
const BARE_PERSON = new RegExp(
  `^(?:(?:oh|no|sorry|well|i mean)\\W+)*my (?:\\w+ )?(${OTHER_PERSON})(?:\\W*$|, (?:sorry|not me|i mean))`,
  'i',
);
const OPENS_ON_PERSON = new RegExp(
  `^(?:(?:and|but|so|well|oh),? )*(?:s?he|his|her|how(?:'s| is) (?:s?he|your ${OTHER_PERSON}))\\b(?!(?:'s)? (?:\\w+ )?(?:sa[yi]|tell|told|th[io]|notic|want|made|ask|worr|put|gave|prescrib|start))`,
  'i',
);
export const OF_SPEAKERS =
  /\b(?:i|me|my|mine|myself|you|your|yours|yourself)\b/i;
const SURPRISE =
  /^(?:\S+ ){0,3}\S+\?$|\b(?:wait|hang on|hold on|chart|record|news to me)\b|n't (?:have|see|know)/i;
const DISOWNS = /\bnot (?:me|mine)\W*$/i;
/** A person who is named after this answers it, and takes over nothing said before. */
const NEW_QUESTION =
  /\b(?:who|any(?:one|body)|family|else)\b|^(?:do|did|are|have|how) you\b(?!.*\b(?:it|that|yourself)\b)/i;
const PROPER_NAME =
  /(?<=[\w,.] )(?<!\b(?:Dr\.?|[Dd]octor|in|at|on|to|the|since|last) )[A-Z][a-z]{2,}\b/g;
const HAS_OR_TAKES =
  /\b(?:s?he(?:'s| is| was)? (?:\w+ )?(?:on|taking|takes|got|has|had|diagnosed with|in (?:rehab|the hospital) (?:for|with))|(?:him|her) on) (?:(?!(?:i|me|my)\b)\w+ ){0,3}$/i;
const HAS = String.raw`(?:'s got|'s on| (?:has|had|got|takes|is on|was diagnosed)\b)(?! (?:me|us|to|been|gotten)\b)`;
const TELLS_OF = new RegExp(
  `^(?:(?:oh|well|so|and),? )*my (?:\\w+ )?(${OTHER_PERSON})(?:\\.$|${HAS})`,
  'i',
);
const NAME_AS_SUBJECT = new RegExp(`^([A-Z][a-z]{2,})${HAS}`);
const OUTSIDER_IS_ILL = new RegExp(
  `\\b(?:my|our|his|her) ${OUTSIDER}(?:'s)?(?:,? \\w+){0,4} (?:in(?:to)? (?:the hospital|rehab)|diagnosed)`,
  'i',
);
export const ACQUAINTANCE = 'acquaintance';
const REACH = 8;
/** A clinician who says "he" in more lines than this means the patient. */
const LONGEST_ASIDE = 6;

export function lastPerson(text: string): string | undefined {
  return [...text.matchAll(PERSON)].at(-1)?.[1]?.toLowerCase();
}

/** A parent or carer is often tagged as the patient; the clinician's "he" shows it. */
export function speaksForPatient(lines: Line[], index: number): boolean {
  const questions = linesIn(lines, around(only(index), 30, 30))
    .filter(([at]) => isClinician(lines, at))
    .map(([, { text }]) => text);
  const count = (words: RegExp) =>
    questions.filter((text) => words.test(text)).length;
  // "I'm glad she has help" is sympathy, where "Has she had a fever?" is care.
  const ofCare = questions.filter(
    (text) =>
      OF_ANOTHER.test(text) &&
      (isQuestion(text) || findTerms(text).length + findDrugs(text).length > 0),
  );
  // "Now you." Talk that turns back to the speaker was an aside.
  if (count(/^(?:\w+,? ){0,2}(?:now|about|back to),? you\W*$/i) > 0)
    return false;
  return (
    ofCare.length >= Math.min(Math.max(1, count(/\byour?\b/i)), LONGEST_ASIDE)
  );
}

/** Whom a "he" or "she" means, going back until the speaker talks of themselves. */
export function antecedent(
  lines: Line[],
  index: number,
  lead: string,
): string | undefined {
  const earlier = linesIn(lines, around(only(index), REACH, -1)).map(
    ([, line]) => line.text,
  );
  const person = lastPerson([...earlier, lead].join('\n'));
  if (!person || lines[index]?.role === 'other') return undefined;
  return NEXT_OF_KIN.test(person) && speaksForPatient(lines, index)
    ? undefined
    : person;
}

function isName(word: string): boolean {
  return otherWords(word).length > 0 && findDrugs(word).length === 0;
}

/** Whom a line sets out to tell of: "My aunt.", "Dolores has…". */
function personIntroduced(text: string): string | undefined {
  const known = (TELLS_OF.exec(text) ?? BARE_PERSON.exec(text))?.[1];
  if (known) return known.toLowerCase();
  const name = NAME_AS_SUBJECT.exec(text)?.[1];
  return name && isName(name) ? ACQUAINTANCE : undefined;
}

/** A patient who turns to another person goes on about them, until "I". */
export function personOfTurn(
  lines: Line[],
  index: number,
  lead: string,
): string | undefined {
  if (lines[index]?.role !== 'patient') return undefined;
  const turn = { first: turnOf(lines, index).first, last: index };
  for (const [at, line] of linesIn(lines, turn).reverse()) {
    const text = at === index ? lead : line.text;
    const isOfHealth =
      (BARE_PERSON.test(text) && !/\bwho\b/i.test(lines[at - 1]?.text ?? '')) ||
      termsIn(line.text, ...CONDITIONS).length > 0;
    const person = isOfHealth ? personIntroduced(text) : undefined;
    const rest = person ? text.replace(/^.*\b(?:my|s?he)\b/i, '') : text;
    if (OF_SPEAKERS.test(rest.replace(/\byou know\b/gi, ''))) return undefined;
    if (person) return speaksForPatient(lines, index) ? undefined : person;
  }
  return undefined;
}

/** What a "he" or "she" has or takes, just after a name, or news that the sitter is ill. */
export function isOfNamedPerson(
  lines: Line[],
  index: number,
  lead: string,
): boolean {
  if (!HAS_OR_TAKES.test(lead)) return false;
  if (lines[index]?.role === 'other')
    return OUTSIDER_IS_ILL.test(textIn(lines, around(only(index), 2, 0)));
  if (lines[index]?.role !== 'patient') return false;
  const told = linesIn(lines, around(only(index), REACH / 2, -1))
    .flatMap(([, { role, text }]) => (role === 'patient' ? text : []))
    .concat(lead)
    .join('\n');
  return (
    (told.match(PROPER_NAME) ?? []).some(isName) &&
    !antecedent(lines, index, lead) &&
    !speaksForPatient(lines, index)
  );
}

/** Words with no subject go on about whoever was being spoken of. */
export function personInFocus(
  lines: Line[],
  index: number,
): string | undefined {
  const earlier = linesIn(lines, around(only(index), REACH / 2, -1)).reverse();
  for (const [at, { text }] of earlier) {
    const from = Math.max(0, text.search(/(?<=, )s?he\b/));
    const opening = OPENS_ON_PERSON.exec(text.slice(from))?.[0];
    const end = from + (opening?.length ?? 0);
    if (opening && !OF_SPEAKERS.test(text.slice(end)))
      return antecedent(lines, at, text.slice(0, end));
    const turnsAway =
      isClinician(lines, at) &&
      (text.endsWith('?') || text.split(' ').length > 3);
    if (
      turnsAway ||
      opening ||
      (OF_SPEAKERS.test(text) && !/\b(?:him|her)\W*$/.test(text))
    )
      break;
  }
  return undefined;
}

/** "Heart attack at 49. That's my brother." */
export function personNamedAfter(
  lines: Line[],
  index: number,
): string | undefined {
  for (const [at, { text }] of linesIn(lines, around(only(index + 1), 0, 5))) {
    const isQueried = linesIn(lines, { first: index, last: at }).some(
      ([between, line]) =>
        (isClinician(lines, between) ? SURPRISE : DISOWNS).test(line.text),
    );
    const named =
      AFTERTHOUGHT.exec(text) ?? (isQueried ? BARE_PERSON.exec(text) : null);
    if (named) return named[1]?.toLowerCase();
    if (isClinician(lines, at) && NEW_QUESTION.test(text)) break;
  }
  return undefined;
}

/** Whom the clinician's "he" or "she" means, if not the patient. */
export function whomClinicianMeans(
  lines: Line[],
  index: number,
): string | undefined {
  const text = lines[index]?.text ?? '';
  if (!OF_ANOTHER.test(text) || /\byour?\b/i.test(text)) return undefined;
  const told = linesIn(lines, around(only(index), REACH, -1)).filter(
    ([at]) => !isClinician(lines, at),
  );
  const isPatientsWord = told.every(([, { role }]) => role === 'patient');
  const isTalkedOf = told.some(([, line]) => OF_ANOTHER.test(line.text));
  const person = lastPerson(told.map(([, line]) => line.text).join('\n'));
  return person &&
    isPatientsWord &&
    isTalkedOf &&
    !CHILD.test(person) &&
    !speaksForPatient(lines, index)
    ? person
    : undefined;
}
