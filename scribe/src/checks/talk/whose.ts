import type { Line } from '../../findings/finding';
import { contextAt } from '../context';
import { OTHER_PERSON } from '../people';
import { around, isClinician, linesIn, only } from './passage';

const PERSON = new RegExp(
  `(?:^|\\b(?:my|our|your|his|her|a|the) (?:\\w+ ){0,2}?)(${OTHER_PERSON})\\b`,
  'gim',
);
const AFTERTHOUGHT = new RegExp(
  `^(?:(?:oh|no|sorry|well|i mean)\\W+)*(?:(?:that(?:'s| is| was)|it was|not me,?) (?:\\w+, )?|(?<=no\\W+))my (?:\\w+ )?(${OTHER_PERSON})(?:'s)?(?:\\W*$|,? (?:not|i mean|s?he))`,
  'i',
);
const SUBJECT =
  /\b(?:(s?he|his|her|him)|(i(?! (?:think|mean|guess|believe|know|said|told|gave|give|noticed?))|my|me)|(you(?! know)|your))\b/gi;
const ABOUT_PERSON = new RegExp(
  `(?:^|, |\\b(?:and|about) )your (${OTHER_PERSON})\\?$`,
  'i',
);
const INTRODUCED = new RegExp(
  `\\b(?:brought my|this is my|i'm (?:his|her|the)) (${OTHER_PERSON})\\b|\\bmy (${OTHER_PERSON})(?:'s| is)? (?:here|came)`,
  'i',
);
const NEXT_OF_KIN =
  /^(?:son|daughter|child|m[ou]m|mother|dad|father|wife|husband|partner)$/i;
const CHILD = /^(?:son|daughter|child)/i;
const OWN_AFFAIR =
  /\b(?:i(?:'m| am)(?: also| still)? (?:on|taking|allergic(?: to)?|getting over)|i (?:also |still )?(?:take|use|have|had|get|got)|i've (?:got|had|been (?:on|taking))|(?<!him |her )my(?: own)?(?=(?: \w+){0,2} $)) (?!to\b|a (?:question|list|feeling|photo|picture))(?:(?!(?:s?he|him|his|her|them)\b)[\w.']+,? ){0,12}$/i;
const REACH = 6;

function lastPerson(text: string): string | undefined {
  return [...text.matchAll(PERSON)].at(-1)?.[1]?.toLowerCase();
}

/** Who came along, if they were introduced. */
function companion(lines: Line[], index: number): string {
  const earlier = linesIn(lines, around(only(index), 40, 0));
  const names = earlier.map(([, { text }]) =>
    INTRODUCED.exec(text)?.slice(1).find(Boolean),
  );
  return names.findLast(Boolean)?.toLowerCase() ?? 'companion';
}

/** A parent or carer is often tagged as the patient; the clinician's "he" shows it. */
function speaksForPatient(lines: Line[], index: number): boolean {
  const questions = linesIn(lines, around(only(index), 30, 30))
    .filter(([at]) => isClinician(lines, at))
    .map(([, { text }]) => text);
  const count = (words: RegExp) =>
    questions.filter((text) => words.test(text)).length;
  return count(/\b(?:s?he|him|his|her)\b/i) >= count(/\byour?\b/i);
}

/** Whom a "he" or "she" means, going back until the speaker talks of themselves. */
function antecedent(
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
  if (line.role === 'other' && OWN_AFFAIR.test(lead) && !lastPerson(lead))
    return companion(lines, index);
  const named = contextAt(line.text, start, end).other
    ? (lastPerson(lead) ?? lastPerson(line.text))
    : undefined;
  if (named) {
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
  const subject = [...lead.matchAll(SUBJECT)].at(-1);
  const isBorrowed =
    /\b(?:tak\w+|took|us\w+|tried|borrow\w+) (?:some of |one of )?(?:his|her) $/i.test(
      lead,
    );
  if (subject)
    return subject[1] && !isBorrowed
      ? antecedent(lines, index, lead)
      : undefined;
  const asked = lines[index - 1]?.text ?? '';
  const askedAbout = isClinician(lines, index - 1)
    ? ABOUT_PERSON.exec(asked)?.[1]
    : undefined;
  if (askedAbout) return askedAbout.toLowerCase();
  if (
    /^(?!.*\b(?:you or|or you|personal)\b).*\b(?:family history|in (?:the|your) family)\b.*\?$/i.test(
      asked,
    )
  )
    return 'relative';
  // "Heart attack at 49. That's my brother."
  return linesIn(lines, around(only(index + 1), 0, 3))
    .map(([, { text }]) => AFTERTHOUGHT.exec(text)?.[1]?.toLowerCase())
    .find(Boolean);
}
