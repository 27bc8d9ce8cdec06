import { findDrugs } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import { covers } from '../../note/reading/currentDrugs';
import { contextAt } from '../context';
import { inOwnWords } from '../talk/ownWords';
import {
  around,
  isClinician,
  linesIn,
  textIn,
  type Span,
} from '../talk/passage';
import { spokenDrugs } from '../talk/spokenDrugs';
import { ALL_WELL, answerTo, NEGATIVE, stancesOn } from '../talk/stance';
import {
  CONDITIONS,
  ideasOf,
  shareWithin,
  SYMPTOMS,
  termsIn,
  type TermMention,
} from '../terms';
import { capitalised } from '../words';
import { firstFault, type Check, type Fault } from './fault';
import { withoutPartAt } from './listItems';

const DENIES =
  /^(?:Denies|Declined|Do not|No|Not|Never|Does not|Has not|Has never|Takes no)\b(?! longer)/;
const DOUBTFUL = 0.4;
const NO_RELIEF = /\b(?:(?:without|no) (?:\w+ )?relief|(?:did|does) not help)/;
const HELPED = /\b(?:help(?:s|ed)|work(?:s|ed))\b(?!.*\?)/i;
const LEAVES_OUT =
  /\b(?:just|only|quit|stopped|off|first|free|skip|rather|unlikely|doubt|hold|avoid|away|out|that's (?:it|all))\b/i;

/** A reaction belongs to the drug that was last named on its own. */
function reactionSpan(finding: Finding, lines: Line[]): Span | undefined {
  const [drug] = finding.kind === 'allergy' ? findDrugs(finding.text) : [];
  if (!drug) return undefined;
  const said = spokenDrugs(lines, around(finding, 0, 10));
  const others = said
    .filter((it) => !covers(drug, it.drug))
    .map(({ index }) => index);
  const first = said.find(({ index }) => !others.includes(index))?.index;
  if (first === undefined) return undefined;
  return {
    first,
    last: (others.find((index) => index > first) ?? first + 8) - 1,
  };
}

/** A "no" that the finding adds to talk that held none. */
function addsDenial(text: string, talk: string): boolean {
  if (NO_RELIEF.test(text))
    return (
      HELPED.test(talk) &&
      !NEGATIVE.test(talk.replace(/^no\b/gim, '')) &&
      !/\b(?:but|still|barely|hardly)\b.*\b(?:help|work)|(?:help|work).*\bbut\b/i.test(
        talk,
      )
    );
  if (NEGATIVE.test(talk)) return false;
  if (
    /^(?:If|Return if|Call if) (?:[^,]* )?not (?!improv|better|resolv|gone|reliev|control|help)/.test(
      text,
    )
  )
    return true;
  return DENIES.test(text) && !ALL_WELL.test(talk) && !LEAVES_OUT.test(talk);
}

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
  const cited = stancesOn(
    mention.term,
    lines,
    reactionSpan(finding, lines) ?? around(finding, negated ? 1 : 0, 0),
  );
  const stances =
    cited.size > 0
      ? cited
      : stancesOn(mention.term, lines, around(finding, 3, negated ? 2 : 6));
  if (conditional || uncertain || stances.size === 0) return undefined;
  const words = text.slice(mention.start, mention.end);
  // Past an "and" or a verb, a "not" is seldom still about the term.
  const scope = text
    .slice(0, mention.start)
    .split(/\b(?:no|denies|without|negative for)\b/i);
  if (
    negated &&
    (scope.length < 2 ||
      /\b(?:and|with|mild|longer|since|that|the|of)\b|\bin $/.test(
        scope.at(-1) ?? '',
      ) ||
      scope[0]?.toLowerCase().includes(words.toLowerCase()) ||
      /\b(?:cannot|unable)\b/i.test(text))
  )
    return undefined;
  const agrees = negated
    ? stances.has('absent') ||
      (stances.has('maybeAbsent') && !stances.has('present'))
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
  const own = inOwnWords(
    { ...finding, ...around(finding, 0, cited.size > 0 ? 0 : 2) },
    lines,
  );
  return { doubt, mend: own ? [own] : cited.size === 0 ? [] : undefined };
}

/** Only the patient declines, and "do not" needs its verb to have been said. */
function refusalFault(finding: Finding, lines: Line[]): Fault | undefined {
  if (finding.confidence >= DOUBTFUL) return undefined;
  const replies = linesIn(lines, around(finding, 0, 1)).filter(
    ([at]) => !isClinician(lines, at),
  );
  const isRefused = replies.some(
    ([, { text }]) =>
      NEGATIVE.test(text) ||
      /\b(?:rather|pass|skip|later|think about)\b/i.test(text),
  );
  const isUnfounded = finding.text.startsWith('Declined')
    ? !isRefused
    : finding.text.startsWith('Do not stop') &&
      !/\b(?:stop|quit|keep|stay|continu)/i.test(textIn(lines, finding));
  return isUnfounded ? { doubt: 'No refusal was heard.', mend: [] } : undefined;
}

/** A finding that rests on a question alone takes its answer with it. */
function answerFault(finding: Finding, lines: Line[]): Fault | undefined {
  const { text, first, last } = finding;
  const question = lines[first]?.text ?? '';
  const reply =
    last - first <= 1 && question.endsWith('?') && isClinician(lines, first)
      ? answerTo(lines, first)
      : undefined;
  if (
    !reply ||
    NEGATIVE.test(`${text} ${question}`) ||
    ALL_WELL.test(text) ||
    /\b(?:non|un)\w|afebrile|only/i.test(text)
  )
    return undefined;
  const isYesOrNo =
    /^(?:any|ever|do you|have you)\b/i.test(question) ||
    !question.includes(' ');
  const isBareNo = /^(?:(?:no|nope|none|never|not at all|and)\W*)+$/i.test(
    textIn(lines, reply),
  );
  return isYesOrNo &&
    isBareNo &&
    (first < last || shareWithin(ideasOf(question), ideasOf(text)) === 1)
    ? { doubt: 'The answer was no.', mend: [] }
    : undefined;
}

/** What is denied was denied, and what is present was not. */
export const checkNegation: Check = (finding, lines) => {
  const { kind, text } = finding;
  if (
    ['diagnosis', 'suspected', 'reasoning'].includes(kind) ||
    text.startsWith('States,')
  )
    return undefined;
  const talk = textIn(lines, around(finding, 0, 1));
  if (
    addsDenial(text, talk) &&
    (kind !== 'plan' || finding.confidence < DOUBTFUL)
  ) {
    const own = kind === 'negative' ? undefined : inOwnWords(finding, lines);
    return { doubt: 'No denial was heard.', mend: own ? [own] : [] };
  }
  if (kind === 'plan') return refusalFault(finding, lines);
  if (kind === 'family') return undefined;
  const terms = termsIn(text, ...SYMPTOMS, 'sign', ...CONDITIONS);
  return (
    answerFault(finding, lines) ??
    firstFault(terms, (mention) => termFault(mention, finding, lines))
  );
};
