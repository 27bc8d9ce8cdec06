import type { Line } from '../../findings/finding';
import { contextAt } from '../context';
import type { Term } from '../terms';
import {
  ALL_WELL,
  answerText,
  answerTo,
  isNo,
  isYes,
  NEGATIVE,
  PLAIN_NO,
} from './answers';
import {
  linesIn,
  lineTerms,
  lineWords,
  runningOn,
  textIn,
  type Span,
} from './passage';

/** What the talk says of a symptom, sign or condition. */
export type Stance =
  | 'present'
  | 'absent'
  | 'maybeAbsent'
  | 'unanswered'
  | 'echoed'
  | 'hypothetical'
  | 'unclear';

export interface Occurrence {
  index: number;
  start: number;
  end: number;
  /** False when only looser words for the term were heard. */
  named: boolean;
}

const QUALIFIED =
  /\b(?:just|only|but|except|well|other than|apart|though|actually|wait|maybe|more)\b/i;
const LONGEST_PLAIN_ANSWER = 12;
/** "When did the pain start?" takes the pain as given. */
const OPEN_QUESTION =
  /^(?!.*\bany\b).*\b(?:when|where|how (?!about)\w+|i see you)\b/i;
/** "Just chills" denies a fever; "just at night" does not. */
const ONLY_ANOTHER =
  /^\W*(?:just|only) (?!(?:when|if|at|in|on|from|with|after|a (?:little|bit)|once|sometimes)\b)|\bthat's (?:it|all)\b/i;
const SUPPOSED =
  /(?:\bwould|'d|'ll) (?:say|tell you|call it|expect)\b|\bask(?:s|ed|ing) (?:me )?about\b|\b(?:going to|gonna) $/i;
const LAUGHS_OFF =
  /^\W*(?:ha+h?|me\?|are you kidding|not (?:me|once|a bit))(?!\w)/i;
const SINGLED_OUT =
  /\b(?:just|only|but|except|(?:i|s?he) (?:did|do|does)(?!n| not))\b[^,]*$/i;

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

/** An answer that says the term again speaks for itself, unless it also says no. */
function echoedStances(
  echoes: Occurrence[],
  answer: string,
  lines: Line[],
): Stance[] {
  const isOwned = echoes.some(({ index, start, end }) => {
    const text = lines[index]?.text ?? '';
    return (
      SINGLED_OUT.test(text.slice(0, start)) ||
      /^\w*,? (?:yes|yeah)\b/i.test(text.slice(end))
    );
  });
  if (isOwned || !NEGATIVE.test(answer)) return [];
  return [PLAIN_NO.test(answer) ? 'absent' : 'maybeAbsent'];
}

function answered(
  term: Term,
  lines: Line[],
  { index, start }: Occurrence,
): Stance[] {
  const span = answerTo(lines, index);
  const asking = lines[index];
  if (!span || !asking) return ['unanswered'];
  const answer = textIn(lines, span);
  const [lead, rest] = [asking.text.slice(0, start), asking.text.slice(start)];
  // "Breathing okay?" and "No fever?" may be answered the other way round.
  if (OPEN_QUESTION.test(lead)) return ['maybeAbsent', 'unclear'];
  if (ALL_WELL.test(rest)) return ['maybeAbsent'];
  const isFlatNo =
    isNo(answer) && !QUALIFIED.test(answer.replace(/\bbut no\b/i, ''));
  if (NEGATIVE.test(lead)) return [isFlatNo ? 'absent' : 'maybeAbsent'];

  const echoes = occurrences(term, lines, span);
  if (echoes.length > 0) return echoedStances(echoes, answer, lines);
  const others = lineTerms(asking).filter(
    (it) => it.start !== start && !['site', 'word'].includes(it.term.group),
  );
  if (!NEGATIVE.test(answer)) {
    if (isYes(answer)) return [others.length > 0 ? 'unclear' : 'present'];
    return [
      ALL_WELL.test(answer) || ONLY_ANOTHER.test(answer)
        ? 'maybeAbsent'
        : 'unanswered',
    ];
  }
  const picksAnother =
    answer.split(/\s/).length <= LONGEST_PLAIN_ANSWER &&
    others.some((it) => occurrences(it.term, lines, span).length > 0);
  return [
    isFlatNo || picksAnother || (isNo(answer) && others.length > 0)
      ? 'absent'
      : 'maybeAbsent',
  ];
}

/** "Fever? God, no." Saying the question back is no answer to it. */
function isEcho(
  term: Term,
  lines: Line[],
  { index, start, end }: Occurrence,
): boolean {
  const [question, line] = [lines[index - 1], lines[index]];
  if (!question || !line || start > 0 || question.role === line.role)
    return false;
  const answer = answerText(lines, index - 1).slice(end);
  return (
    /^[,?]/.test(answer) &&
    !isYes(answer) &&
    (PLAIN_NO.test(answer) || LAUGHS_OFF.test(answer)) &&
    occurrences(term, lines, { first: Math.max(0, index - 2), last: index - 1 })
      .length > 0
  );
}

export function stanceAt(term: Term, lines: Line[], at: Occurrence): Stance[] {
  const { text = '', role } = lines[at.index] ?? {};
  // A denial reaches across a cut: "no rash" "or swelling".
  const { text: whole, offset } = /^n?or /.test(text)
    ? runningOn(lines, at.index)
    : { text, offset: 0 };
  const { asked, negated, conditional, uncertain } = contextAt(
    whole,
    at.start + offset,
    at.end + offset,
  );
  if (asked) return answered(term, lines, at);
  if (isEcho(term, lines, at)) return ['echoed'];
  if (/^\w*,? (?:yes|yeah)\b/i.test(text.slice(at.end))) return ['present'];
  const isPunctuated = /[.?!]$/.test(text);
  if (negated && at.named)
    return isPunctuated ? ['absent'] : ['absent', 'unclear'];
  const [clause = ''] = text.slice(at.end).split(/[,;]| but /);
  if (negated || NEGATIVE.test(clause) || ALL_WELL.test(clause))
    return ['maybeAbsent'];

  // The recogniser often ends a question with a full stop, or with nothing.
  const mayAsk =
    role !== 'patient' && (!isPunctuated || isNo(answerText(lines, at.index)));
  const stated =
    at.named && !mayAsk && !uncertain && !SUPPOSED.test(text.slice(0, at.start))
      ? 'present'
      : 'unclear';
  return [
    conditional ? 'hypothetical' : stated,
    ...(mayAsk ? answered(term, lines, at) : []),
  ];
}

/** Every way in which the lines may be taken to speak of the term. */
export function stancesOn(term: Term, lines: Line[], span: Span): Set<Stance> {
  return new Set(
    occurrences(term, lines, span).flatMap((at) => stanceAt(term, lines, at)),
  );
}
