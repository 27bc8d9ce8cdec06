/** Blood relatives, whose conditions are family history. */
export const RELATIVE =
  "(?:great[- ])?(?:grand(?:mother|father|parent|ma|pa|mom|dad|ad|son|daughter|child)|granny|nana|mother|father|mom|mum|mama|dad|daddy|parent|brother|sister|sibling|twin|son|daughter|child(?:ren(?!'s))?|aunt|auntie|uncle|cousin|niece|nephew|relative)s?(?![- ]in[- ]law)";

/** People whom a companion would not be bringing to the doctor. */
export const OUTSIDER =
  '(?:co-?worker|colleague|boss|foreman|supervisor|employee|tenant|customer|pastor|(?:baby)?sitter|nanny|classmate|teammate|landlord|landlady|hairdresser|barber)';

const UNRELATED = `(?:(?:mother|father|brother|sister|son|daughter)[- ]in[- ]law|step(?:mother|father|mom|dad|son|daughter)|wife|husband|spouse|partner|boyfriend|girlfriend|fianc[eé]e?|ex|friend|buddy|pal|neighbou?r|(?:room|flat|house|cell)mate|client|${OUTSIDER}|dog|cat)s?`;

export const OTHER_PERSON = `(?:${UNRELATED}|${RELATIVE})`;

export const OF_ANOTHER = /\b(?:s?he|him|his|her)\b/i;

export const MOTHER = '(?:mother|m[ou]m|mama)';
export const FATHER = '(?:father|dad|daddy)';

/** "Mama" is "mother". */
export function plainly(person: string): string {
  return person
    .toLowerCase()
    .replace(new RegExp(`^${MOTHER}$`), 'mother')
    .replace(new RegExp(`^${FATHER}$`), 'father');
}
