import { OTHER_PERSON } from '../../checks/people';
import { termsIn } from '../../checks/terms';
import { hasVerb, isOfClass, LINK } from './grammar';
import { possessive, type Pronoun } from './voice';

const PHRASE_END = new RegExp(
  `(?<!\\b(?:dry|itchy|red|painful|dull|sharp|mild|severe))[.,;:(](?!\\d)| ${LINK}\\b(?!-)`,
);
const DETERMINED =
  /^\d+ |\b(?:an?|the|no|not|any|some|one|another|other|each|this|that|his|her|their|it|first|last|same|more|less|only|worst|sometimes|mostly|mainly|possibly|probably|maybe|further)\b(?!-)|'s\b/;
/** "Wearing splint" is an action; "burning sensation" is a thing. */
const ACTION =
  /(?:^| )(?!burning|pounding|throbbing|nonhealing|screening|fasting|barking|hacking|tingling|worsening|spinning|morning|hearing|breathing|walking)\w+ing /;
const VOWEL_SOUND =
  /^(?:[aeio]|u(?!r[ie]|ni|su)|x-|8|1[18]\b|[AEFHILMNORSX][A-Z\d-]|[AEIO])/;
const AILING_PART =
  /\b(?:(?:sore|scratchy) throat|(?:runny|stuffy) nose|stiff neck)$/;
const BEFORE_OWNED = new RegExp(
  String.raw`\b(with|by|to|from|around|saw|sees|call(?:s|ed)|hit|(?:watch|check|monitor|catch|help|improv|chang|tak|record|control+|strain|decreas|limit|lower)(?:e?s|ed|e|ing)?) ((?:home )?(?:blood |primary care |salt |sugar |alcohol )?(\w+))(?=$|[.,;]| a | ${LINK}\b)`,
  'g',
);
const BODY_PART = new RegExp(
  String.raw`\bthe(?= (?:(?:left|right) )?((?:(?:lower|upper) )?\w+)(?:$|[.,;]| (?!of)${LINK}\b))`,
  'g',
);
/** Someone that a missing subject or owner could also be. */
export const SOMEONE_ELSE = new RegExp(
  `\\b(?:${OTHER_PERSON}|teacher|caregiver|nurse|doctor|physician|\\w+[gp]ist|pcp|provider|who)s?\\b`,
  'i',
);

export function withIndefinite(phrase: string): string {
  return `${VOWEL_SOUND.test(phrase) ? 'an' : 'a'} ${phrase}`;
}

/** "slight cough at night" is "a slight cough at night"; "nausea" stays. */
export function withArticle(phrase: string): string {
  const head = phrase.split(PHRASE_END)[0]?.trim() ?? '';
  const words = head.split(' ');
  const isCountable =
    isOfClass('countable', words.at(-1) ?? '') || AILING_PART.test(head);
  if (!isCountable || words.length > 5) return phrase;
  if (DETERMINED.test(head) || ACTION.test(head) || hasVerb(head))
    return phrase;
  if (new RegExp(`^(?:${LINK}|against|bilateral)\\b`).test(head)) return phrase;
  return withIndefinite(phrase);
}

/** Gives an article to the phrase that follows `opening`, if the text has one. */
export function withArticleAfter(opening: RegExp, text: string): string {
  const match = opening.exec(text);
  if (!match) return text;
  const end = match.index + match[0].length;
  return text.slice(0, end) + withArticle(text.slice(end));
}

/** "Cannot bend the left knee" is "cannot bend her left knee". */
export function withOwnBody(predicate: string, pronoun: Pronoun): string {
  if (!pronoun || predicate.includes('"') || SOMEONE_ELSE.test(predicate))
    return predicate;
  return predicate.replace(BODY_PART, (the, part: string) =>
    part === 'back' || termsIn(part, 'site').length > 0
      ? possessive(pronoun)
      : the,
  );
}

/** For what is said of the patient: "lives with wife" is "lives with his wife". */
export function withPossessives(predicate: string, pronoun: Pronoun): string {
  if (!pronoun || predicate.includes('"')) return predicate;
  return predicate.replace(
    BEFORE_OWNED,
    (whole, before: string, thing: string, noun: string, at: number) => {
      // Alone, "pressure", "sugar" and "doctor" are nobody's.
      const isOwned =
        isOfClass('owned', noun) &&
        !/^(?:pressures?|sugars?|doctor|provider|medications?)$/.test(thing) &&
        !/^(?:with|by|from|to) (?:head|breath|weight|temp|urine|blood)|^(?:with|to|by) diet/.test(
          whole,
        );
      return isOwned && !SOMEONE_ELSE.test(predicate.slice(0, at))
        ? `${before} ${possessive(pronoun)} ${thing}`
        : whole;
    },
  );
}
