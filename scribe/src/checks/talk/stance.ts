import type { Line } from '../../findings/finding';
import { contextAt, isQuestion } from '../context';
import type { Term } from '../terms';
import { lineTerms, linesIn, lineWords, textIn, type Span } from './passage';

/** What the talk says of a symptom, sign or condition. */
export type Stance =
  | 'present'
  | 'absent'
  | 'maybeAbsent'
  | 'unanswered'
  | 'hypothetical'
  | 'unclear';

export interface Occurrence {
  index: number;
  start: number;
  end: number;
  /** False when only looser words for the term were heard. */
  named: boolean;
}

export const NEGATIVE =
  /\b(?:no+|nope|nah|nada|nobody|not|never|none|neither|nothing|negative|zero|0(?![.\d]\d)|without|uh[- ]uh|mm[- ]mm|nuh|\w+n't|dont|havent|didnt|cant|cannot|den(?:y|ies|ied))\b/i;
export const ALL_WELL =
  /\b(?:fine|normal(?:ly)?|okay|ok|good|great|well|all right|alright|clear|same|steady|stable|regular|perfect|healthy|wish|gone)\b/i;
const YES =
  /^\W*(?:(?:oh|well|so|mm|hmm|i mean|actually|honestly|now that you mention it)\W+)*(?:yes|yeah|yep|yup|uh[- ]huh|mm-?hmm?|i do|i have|i did|i am|a (?:little|bit|lot|few|couple)|some(?:times)?|kind of|kinda|sort of|definitely|occasionally|once|twice|all the time|\d+)\b(?!n't| not| no\b| never)/i;
const PLAIN_NO =
  /(?:^|[\n,.] ?)(?:no|nope|nah|none|nothing|neither|never|not really|not at all|uh[- ]uh|nuh[- ]uh|mm[- ]mm)(?:[,.\n]|$| of)/i;
const QUALIFIED =
  /\b(?:just|only|but|except|well|other than|apart|though|actually|wait|maybe|more)\b/i;
const LONGEST_PLAIN_ANSWER = 12;
const LONGEST_QUESTION = 4;

export function occurrences(
  term: Term,
  lines: Line[],
  span: Span,
): Occurrence[] {
  return linesIn(lines, span).flatMap(([index, line]): Occurrence[] => {
    const named = lineTerms(line).filter((mention) => mention.term === term);
    if (named.length > 0)
      return named.map((at) => ({ ...at, index, named: true }));
    const words = lineWords(line);
    const heard = (stem: string) => words.find((word) => word.stem === stem);
    return term.cues
      .filter((cue) => cue.every(heard))
      .flatMap((cue) => cue.flatMap((stem) => heard(stem) ?? []))
      .map(({ start, end }) => ({ index, start, end, named: false }));
  });
}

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

export function isYes(answer: string): boolean {
  return YES.test(answer) && !PLAIN_NO.test(answer);
}

export function isNo(answer: string): boolean {
  return PLAIN_NO.test(answer.split('\n')[0] ?? '') && !YES.test(answer);
}

function answered(
  term: Term,
  lines: Line[],
  { index, start }: Occurrence,
): Stance[] {
  const span = answerTo(lines, index);
  const asking = lines[index];
  if (!span || !asking) return ['unanswered'];
  // "When did the pain start?" takes the pain as given.
  if (
    /\b(?:when|where|how (?!about)\w+|i see you)\b/i.test(
      asking.text.slice(0, start),
    ) &&
    !/\bany\b/i.test(asking.text.slice(0, start))
  )
    return ['maybeAbsent'];
  const answer = textIn(lines, span);
  // "No fever?" and "Breathing okay?" are answered the other way round.
  const isInverted =
    NEGATIVE.test(asking.text.slice(0, start)) ||
    ALL_WELL.test(asking.text.slice(start));
  if (isInverted)
    return [
      isNo(answer) &&
      !ALL_WELL.test(asking.text.slice(start)) &&
      !QUALIFIED.test(answer)
        ? 'absent'
        : 'maybeAbsent',
    ];

  const asked = lineTerms(asking).filter(
    (it) => !['site', 'word'].includes(it.term.group),
  );
  const echoed = (other: Term) => occurrences(other, lines, span);
  const echoes = echoed(term);
  if (echoes.length > 0) {
    const isOwned = echoes.some(({ index: at, start: from, end }) => {
      const text = lines[at]?.text ?? '';
      return (
        /\b(?:just|only|but|except|(?:i|s?he) (?:did|do|does)(?!n| not))\b[^,]*$/i.test(
          text.slice(0, from),
        ) || /^\w*,? (?:yes|yeah)\b/i.test(text.slice(end))
      );
    });
    if (isOwned) return [];
    return PLAIN_NO.test(answer)
      ? ['absent']
      : NEGATIVE.test(answer)
        ? ['maybeAbsent']
        : [];
  }
  if (!NEGATIVE.test(answer)) {
    if (YES.test(answer)) return [asked.length > 1 ? 'unclear' : 'present'];
    return ALL_WELL.test(answer) || /^\W*(?:just|only)\b/i.test(answer)
      ? ['maybeAbsent']
      : ['unanswered'];
  }
  const takesAnother =
    asked.length > 1 && asked.some((other) => echoed(other.term).length > 0);
  const isPlain =
    (takesAnother && answer.split(/\s/).length <= LONGEST_PLAIN_ANSWER) ||
    (isNo(answer) && (asked.length > 1 || !QUALIFIED.test(answer)));
  return isPlain ? ['absent'] : ['maybeAbsent'];
}

export function stanceAt(term: Term, lines: Line[], at: Occurrence): Stance[] {
  const text = lines[at.index]?.text ?? '';
  const { asked, negated, conditional, uncertain } = contextAt(
    text,
    at.start,
    at.end,
  );
  const isPunctuated = /[.?!]$/.test(text);
  const mayAsk = !isPunctuated && lines[at.index]?.role !== 'patient';
  // The recogniser often ends a question with a full stop.
  const isAnswered =
    lines[at.index]?.role !== 'patient' &&
    isNo(textIn(lines, answerTo(lines, at.index) ?? { first: 0, last: -1 }));
  if (asked) return answered(term, lines, at);
  if (negated)
    return at.named && isPunctuated
      ? ['absent']
      : at.named
        ? ['absent', 'unclear']
        : ['maybeAbsent'];
  const [clause = ''] = text.slice(at.end).split(/[,;]| but /);
  if (NEGATIVE.test(clause) || ALL_WELL.test(clause)) return ['maybeAbsent'];
  const own = conditional
    ? 'hypothetical'
    : at.named && !mayAsk && !isAnswered && !uncertain
      ? 'present'
      : 'unclear';
  return mayAsk || isAnswered ? [own, ...answered(term, lines, at)] : [own];
}

/** Every way in which the lines may be taken to speak of the term. */
export function stancesOn(term: Term, lines: Line[], span: Span): Set<Stance> {
  return new Set(
    occurrences(term, lines, span).flatMap((at) => stanceAt(term, lines, at)),
  );
}
