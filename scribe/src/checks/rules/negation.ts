import { findDrugs } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import { covers } from '../../note/reading/currentDrugs';
import { contextAt } from '../context';
import { inOwnWords } from '../talk/ownWords';
import { around, textIn, type Span } from '../talk/passage';
import { spokenDrugs } from '../talk/spokenDrugs';
import { ALL_WELL, NEGATIVE, stancesOn } from '../talk/stance';
import { CONDITIONS, SYMPTOMS, termsIn, type TermMention } from '../terms';
import { capitalised } from '../words';
import { firstFault, type Check, type Fault } from './fault';
import { withoutPartAt } from './listItems';

const DENIES =
  /^(?:Denies|Declined|Do not|No|Not|Never|Does not|Has not|Has never|Takes no)\b(?! longer)/;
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
      : stancesOn(mention.term, lines, around(finding, 3, 2));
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
  return { doubt, mend: own && [own] };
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
  if (addsDenial(text, talk) && (kind !== 'plan' || finding.confidence < 0.4)) {
    const own = kind === 'negative' ? undefined : inOwnWords(finding, lines);
    return { doubt: 'No denial was heard.', mend: own ? [own] : [] };
  }
  if (kind === 'family' || kind === 'plan') return undefined;
  const [question = '', answer = '', more] = textIn(lines, finding).split('\n');
  const isBareNo =
    !more &&
    /^any\b.*\?$/i.test(question) &&
    /^(?:no|nope|none|never|not at all)\W*$/i.test(answer);
  if (
    isBareNo &&
    !NEGATIVE.test(text) &&
    !ALL_WELL.test(text) &&
    !/\b(?:non|un)\w|afebrile|only/i.test(text)
  ) {
    return { doubt: 'The answer was no.', mend: [] };
  }
  const terms = termsIn(text, ...SYMPTOMS, 'sign', ...CONDITIONS);
  return firstFault(terms, (mention) => termFault(mention, finding, lines));
};
