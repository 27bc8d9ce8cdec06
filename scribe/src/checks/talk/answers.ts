import type { Line } from '../../findings/finding';
import { isQuestion } from '../context';
import { textIn, type Span } from './passage';

export const NEGATIVE =
  /\b(?:no+|nope|nah|nada|nobody|not|never|none|neither|nothing|negative|zero|0(?![.\d]\d)|without|uh[- ]uh|mm[- ]mm|nuh|far from it|\w+n't|dont|havent|didnt|cant|cannot|den(?:y|ies|ied))\b/i;
export const ALL_WELL =
  /\b(?:fine|normal(?:ly)?|okay|ok|good|great|well|all right|alright|clear|same|steady|stable|regular|perfect|healthy|wish|gone)\b/i;
const YES =
  /^\W*(?:(?:oh|well|so|mm|hmm|i mean|actually|honestly|now that you mention it)\W+)*(?:yes|yeah|yep|yup|uh[- ]huh|mm-?hmm?|i do|i have(?! yet\b)|i did|i am|a (?:little|bit|lot|few|couple)|some(?:times)?|kind of|kinda|sort of|definitely|occasionally|once|twice|all the time|\d+)\b(?!n't| not| no\b| never)/i;
const THE_LEAST = String.raw`(?:once|one|any|even (?:once|close|a little)|a (?:single )?(?:one|time|bit|drop|speck|spot|trace|hint|twinge))`;
const NOT_EVER = String.raw`(?:(?:not|(?:i |s?he )?ha(?:ve|s)n't (?:seen|had|noticed|done (?:it|that))) ${THE_LEAST}|never did(?: have (?:one|any))?|(?:i |it |s?he )?never (?:has|have|happened)|can't say (?:i|s?he) (?:have|has|do|does|did))(?: so far| yet| at all)?`;
export const PLAIN_NO = new RegExp(
  String.raw`(?:^|[\n,.] ?)(?:but )?(?:no(?: ma'am| sir| doc(?:tor)?)?|nada|nope|nah|none|nothing|neither|never|not really|not at all|far from it|${NOT_EVER}|uh[- ]uh|nuh[- ]uh|mm[- ]mm)(?:[,.\n]|$| of)`,
  'i',
);
const CLOSES_WITH_NO = new RegExp(
  String.raw`^([^?]*)\n(?:but )?${NOT_EVER}\W*$`,
  'i',
);
const TAKES_BACK =
  /^(?:(?:well|actually|no|wait|sorry),? )+(?:i|s?he|we) (?:(?:did|was)n't(?: really)?(?:\.$|, (?:i|s?he) (?:only|just) )|thought (?:so|(?:i|s?he) (?:was|had|did))\.$)/i;
const LONGEST_QUESTION = 4;

/** The other speaker's next turn, after any further questions. */
export function answerTo(lines: Line[], index: number): Span | undefined {
  const asking = lines[index];
  const isAsker = (line?: Line) =>
    asking?.role === 'unknown'
      ? line?.utterance === asking.utterance && isQuestion(line.text)
      : line?.role === asking?.role;
  let first = index + 1;
  // A short answer often lands in the asker's own turn.
  while (
    isAsker(lines[first]) &&
    !/^(?:no|nope|yes)\b/i.test(lines[first]?.text ?? '')
  )
    first++;
  if (first >= lines.length || first - index > LONGEST_QUESTION)
    return undefined;
  let last = first;
  while (
    last - first < LONGEST_QUESTION &&
    !isAsker(lines[first]) &&
    lines[last + 1]?.role === lines[first]?.role
  )
    last++;
  return { first, last };
}

/** Empty when there was no answer. */
export function answerText(lines: Line[], index: number): string {
  const span = answerTo(lines, index);
  return span ? textIn(lines, span) : '';
}

export function isYes(answer: string): boolean {
  return YES.test(answer) && !PLAIN_NO.test(answer);
}

/** Remarks, then "not once". After a remark with a "not" of its own, that only stresses it. */
export function closesWithNo(answer: string): boolean {
  const remark = CLOSES_WITH_NO.exec(answer)?.[1];
  return remark !== undefined && !NEGATIVE.test(remark) && !YES.test(remark);
}

export function isNo(answer: string): boolean {
  const [first = '', ...later] = answer.split('\n');
  // A remark on the question often comes before the answer to it.
  const isPutOff =
    !/\b(?:i|my)\b|\d/i.test(first) ||
    /^(?:but no\b|no\.$)/i.test(later[0] ?? '');
  const saysNo =
    PLAIN_NO.test(first) ||
    closesWithNo(answer) ||
    (isPutOff && later.some((line) => line.search(PLAIN_NO) === 0));
  return saysNo && !YES.test(answer);
}

/** "He passed out. Well, I thought he did." */
export function isTakenBack(lines: Line[], index: number): boolean {
  const [line, next] = [lines[index], lines[index + 1]];
  return next?.role === line?.role && TAKES_BACK.test(next?.text ?? '');
}
