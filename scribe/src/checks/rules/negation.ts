import type { Finding, Line } from '../../findings/finding';
import { contextAt } from '../context';
import { inOwnWords } from '../talk/ownWords';
import { around, textIn } from '../talk/passage';
import { ALL_WELL, NEGATIVE, stancesOn } from '../talk/stance';
import { CONDITIONS, SYMPTOMS, termsIn, type TermMention } from '../terms';
import { capitalised } from '../words';
import { firstFault, type Check, type Fault } from './fault';
import { withoutPartAt } from './listItems';

const DENIES =
  /^(?:Denies|No|Not|Never|Does not|Has not|Has never|Takes no)\b(?! longer)/;
const LEAVES_OUT =
  /\b(?:just|only|quit|stopped|off|first|free|skip|rather|unlikely|doubt|hold|avoid|away|out|that's (?:it|all))\b/i;

function termFault(
  mention: TermMention,
  finding: Finding,
  lines: Line[],
): Fault | undefined {
  const { text } = finding;
  const { negated, conditional, uncertain } = contextAt(
    text,
    mention.start,
    mention.end,
  );
  const stances = stancesOn(
    mention.term,
    lines,
    around(finding, negated ? 1 : 0, 0),
  );
  if (conditional || uncertain || stances.size === 0) return undefined;
  // Past an "and" or a verb, a "not" is seldom still about the term.
  const scope = text
    .slice(0, mention.start)
    .split(/\b(?:no|denies|without|negative for)\b/i);
  if (
    negated &&
    (scope.length < 2 ||
      /\b(?:and|with|mild)\b/.test(scope.at(-1) ?? '') ||
      /\b(?:cannot|unable)\b/i.test(text))
  )
    return undefined;
  const words = text.slice(mention.start, mention.end);
  const agrees = negated
    ? stances.has('absent')
    : [...stances].some((stance) => stance !== 'absent') ||
      NEGATIVE.test(text) ||
      ALL_WELL.test(text) ||
      /resolved/.test(text);
  if (agrees) return undefined;

  const isUnanswered = stances.size === 1 && stances.has('unanswered');
  const doubt = isUnanswered
    ? `The question about ${words} was not answered with a no.`
    : `${capitalised(words)} was heard as ${negated ? 'present' : 'denied'}.`;
  const shorter = withoutPartAt(text, mention.start);
  if (shorter) return { doubt, mend: [{ ...finding, text: shorter }] };
  if (finding.kind === 'negative') return { doubt, mend: [] };
  const own = inOwnWords(finding, lines);
  return { doubt, mend: own && [own] };
}

/** What is denied was denied, and what is present was not. */
export const checkNegation: Check = (finding, lines) => {
  const { kind, text } = finding;
  if (
    ['family', 'plan', 'diagnosis', 'suspected', 'reasoning'].includes(kind) ||
    text.startsWith('States,')
  )
    return undefined;
  const talk = textIn(lines, around(finding, 0, 1));
  if (
    DENIES.test(text) &&
    ![NEGATIVE, ALL_WELL, LEAVES_OUT].some((words) => words.test(talk))
  ) {
    const own =
      kind === 'exam' || kind === 'result'
        ? inOwnWords(finding, lines)
        : undefined;
    return { doubt: 'No denial was heard.', mend: own ? [own] : [] };
  }
  const terms = termsIn(text, ...SYMPTOMS, 'sign', ...CONDITIONS);
  return firstFault(terms, (mention) => termFault(mention, finding, lines));
};
