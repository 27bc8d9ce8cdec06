import { findTerms } from '../../checks/terms';
import { withoutStop } from '../../text/words';
import { withArticleAfter } from './determiners';
import { hasVerb, isOfClass } from './grammar';

const LONGEST_SUBJECT = 7;
const DEGREE =
  /^(?:not|very|still|both|all|quite|otherwise|a|little|bit|about|(?:slight|mild|moderate|marked|gross|severe)ly)$/;
/** In "MRI 2 years ago normal", the number is not what was found. */
const NOT_A_VALUE =
  /^(?:about )?(?:\S+ (?:day|week|month|year|view)s?\b|\d+\/\d+\/|(?:\d+, )?(?:19|20)\d\d\b)|^(?:lower|low) (?:back|extrem|leg|lobe)/;
export const PAST =
  /\b(?:ago|last|previous(?:ly)?|prior|yesterday|in (?:\d{4}|[A-Z][a-z]+))\b|^(?:Last|Previous|Prior) /;
const QUALIFIER = / (?:of|to|in|on|over) /;
const OBSERVED_GROUPS = ['test', 'vital', 'site'];
/** What can be examined or measured, beyond the table's tests, vitals and sites. */
const EXAMINED =
  /(?:^| )(?:exam|examination|sounds|signs|reflexes|pulses|pupils|sensation|strength|motion|movements|gait|skin|vision|acuity|refill|nerves|membranes|tonsils|oropharynx|affect|speech|labs|levels?|panel|profile|count|tests?|titer|function|cholesterol|hormone|reading|sign|movement|grips?|hemoglobin|fraction|score|flow|enzymes?)$/i;
/** "Tenderness over the knee" is a finding already, not a thing examined. */
const IS_FINDING =
  /^(?:no|not|normal|negative|positive|mild|slight|some|full|decreased|limited|good|regular|brisk|strong|faint|small|able|can)\b|[,;:(]| with /i;

/** Whatever stands before one of these is what was examined. */
const VERDICT =
  /^(?:(?:not|very|still|all|otherwise|\w+ly) )?(?:normal|negative|unremarkable|intact|clear|nontender|elevated|stable|unchanged|well healed|within normal limits)(?:$|[.,;]| (?:at|to|on|with|for|bilaterally|today)\b)/;

/** "Grossly" and "Soft" are part of the verdict that they stand before. */
function isThing(subject: string): boolean {
  const last = subject.split(' ').at(-1) ?? '';
  return (
    !isOfClass('observed', last) &&
    !/(?:ly|wise|ed)$|^(?:all|both|still|now|not|very|also|back|near|almost|mostly|borderline|overall|feeling|looking|appearing)$/i.test(
      last,
    )
  );
}

function isExamined(subject: string, found: string): boolean {
  const [head = ''] = subject.split(QUALIFIER);
  const last = findTerms(head).at(-1);
  const isTerm =
    last?.end === head.length && OBSERVED_GROUPS.includes(last.term.group);
  return (
    (isTerm ||
      EXAMINED.test(head) ||
      (VERDICT.test(found) && isThing(subject))) &&
    !IS_FINDING.test(subject) &&
    !/\b(?:of|to|the|left|right|both|and|at|on|in|than|sound|(?:appear|look|feel|seem|remain)s?)$/i.test(
      subject,
    )
  );
}

/** "Lungs clear" is "Lungs are clear"; "No murmur" is whole as it is. */
export function withVerb(text: string): string {
  if (hasVerb(text.split(/[;,]/)[0] ?? ''))
    return withArticleAfter(/\bshow(?:s|ed)? /, text);
  const words = text.split(' ');
  const found = words.findIndex(
    (word, at) =>
      at > 0 &&
      (isOfClass('observed', withoutStop(word)) || /^-?\d/.test(word)),
  );
  if (found < 0 || found > LONGEST_SUBJECT) return text;
  const end =
    words.findLastIndex((word, at) => at < found && !DEGREE.test(word)) + 1;
  const subject = words.slice(0, end).join(' ');
  const rest = words.slice(end).join(' ');
  if (subject === 'Heart' && rest.startsWith('regular rate'))
    return `Heart has a ${rest}`;
  if (!isExamined(subject, rest) || NOT_A_VALUE.test(rest)) return text;
  const [head = ''] = subject.split(QUALIFIER);
  const isPlural =
    / and |(?:[^siu]s|ae|feet|teeth)$(?<!diabetes|shingles|lens)/i.test(head);
  const isPast = PAST.test(text.split(/[;,]| from /)[0] ?? '');
  const [one, many] = isPast ? ['was', 'were'] : ['is', 'are'];
  return `${subject} ${isPlural ? many : one} ${rest}`;
}

/** In a history, only "Appetite normal" and its like lack a verb that is certain. */
export function withVerdict(text: string): string {
  return /^\w+(?: \w+)? (?:normal|unchanged|stable)\.$/.test(text)
    ? withVerb(text)
    : text;
}
