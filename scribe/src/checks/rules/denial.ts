import { findDrugs } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import { isQuestion } from '../context';
import { ALL_WELL, answerTo, isYes, NEGATIVE } from '../talk/answers';
import { isBareEcho } from '../talk/echoes';
import { inOwnWords } from '../talk/ownWords';
import {
  around,
  isClinician,
  linesIn,
  patientsWords,
  textIn,
} from '../talk/passage';
import { PUTS_OFF } from '../talk/replies';
import { ideasOf, shareWithin } from '../terms';
import type { Check, Fault } from './fault';

/** Plans are worded freely, so only one that the writer doubted is held to its words. */
const DOUBTFUL = 0.4;
const UNSURE = 0.7;

const DENIES =
  /^(?:Denies|Declined|Do not|No|Not|Never|Does not|Has not|Has never|Takes no)\b(?! longer)/;
/** Often the writer's slip for no complaint, which says the opposite. */
const DENIES_NORMAL = /\bdenies (?:any |[^;]*(?:,| or) )?normal\b/i;
const IF_NOT =
  /^(?:If|Return if|Call if) (?:[^,]* )?not (?!improv|better|resolv|gone|reliev|control|help)/;
const LEAVES_OUT =
  /\b(?:just|only|quit|stopped|off|first|free|skip|rather|unlikely|doubt|hold|avoid|away|out|un[a-z]{4,}ed|that's (?:it|all))\b/i;
const NO_RELIEF = /\b(?:(?:without|no) (?:\w+ )?relief|(?:did|does) not help)/;
const HELPED =
  /(?<!\b(?:but|still|barely|hardly)\b.*)\b(?:help|work)(?:s|ed)\b(?!.*(?:\?|\bbut\b))/i;
const ACKNOWLEDGEMENT =
  /^(?:(?:okay|ok|good|great|all ?right|well|perfect)\b\W*)+/i;
const BARE_NO = /^(?:(?:no|nope|none|never|not at all|and)\b\W*)+$/i;

/** "It never came" is a no; "I can't eat" is not. */
const HINTS_AT_NO =
  /\b(?:yet to|(?:knock (?:on )?|touch )wood|opposite|contrary)\b|(?:\bnever|\bnone|\bnothing|(?<!ca|wo|could)n't)(?: (?:been|had|seen|came|happened|\w+ it once))?(?: any| one)?\W*$/i;
const ONLY_IN_PART =
  /\b(?:since|now|today|lately|any ?more|but|except|only|just|much|bad|this|before|sure|know|remember)\b/i;
/** The critic's chance that a denial is unfit, up to which it is believed. */
const FIT = 0.2;

/**
 * Words cannot show every no, so the writer's reading of a reply counts when
 * the critic backs it. It is `hinted` if the reply also ends on a sign of a no.
 */
export function indirectNo(
  finding: Finding,
  lines: Line[],
): 'hinted' | 'unclear' | undefined {
  const { first, verdicts } = finding;
  const reply = patientsWords(linesIn(lines, finding), lines);
  const closing = DENIES.test(finding.text) && reply.split('\n').at(-1);
  if (!closing || !verdicts || verdicts.unfit > FIT) return undefined;
  if (!lines[first]?.text.endsWith('?') || isQuestion(closing))
    return undefined;
  if (isYes(reply) || ONLY_IN_PART.test(closing)) return undefined;
  return HINTS_AT_NO.test(closing) ? 'hinted' : 'unclear';
}

export const UNCLEAR_NO: Fault = { doubt: 'The answer was not a plain no.' };

function addsDenial(text: string, talk: string): boolean {
  if (NO_RELIEF.test(text)) {
    return HELPED.test(talk) && !NEGATIVE.test(talk.replace(/^no\b/gim, ''));
  }
  if (NEGATIVE.test(talk)) return false;
  return (
    IF_NOT.test(text) ||
    (DENIES.test(text) && !ALL_WELL.test(talk) && !LEAVES_OUT.test(talk))
  );
}

/** A finding adds no "no" to talk that held none. */
export const checkDenial: Check = (finding, lines) => {
  const { kind, text, confidence } = finding;
  if (DENIES_NORMAL.test(text))
    return { doubt: 'This denies what is normal, and may be reversed.' };
  if (['diagnosis', 'suspected', 'reasoning'].includes(kind)) return undefined;
  if (kind === 'plan' && confidence >= DOUBTFUL) return undefined;
  const isCut = lines[finding.first - 1]?.text.endsWith(' no') ?? false;
  // The clinician's "okay" after a question is no answer to it.
  const near = linesIn(lines, around(finding, Number(isCut), 1)).map(
    ([at, line]) =>
      kind === 'negative' && isClinician(lines, at)
        ? line.text.replace(ACKNOWLEDGEMENT, '')
        : line.text,
  );
  if (!addsDenial(text, near.join('\n'))) return undefined;
  const indirect = kind === 'negative' && indirectNo(finding, lines);
  if (indirect) return indirect === 'hinted' ? undefined : UNCLEAR_NO;
  const own = kind === 'negative' ? undefined : inOwnWords(finding, lines);
  return { doubt: 'No denial was heard.', mend: own ? [own] : [] };
};

/** Only the patient declines, and "do not stop" needs its verb to have been said. */
export const checkRefusal: Check = (finding, lines) => {
  const { kind, text, confidence } = finding;
  const below = text.startsWith('Declined') ? UNSURE : DOUBTFUL;
  if (kind !== 'plan' || confidence >= below) return undefined;
  const reply = patientsWords(linesIn(lines, around(finding, 0, 1)), lines);
  const isRefused = NEGATIVE.test(reply) || PUTS_OFF.test(reply);
  if (/^Do not start \S+ (?:with|before) (?:food|milk|meals)/.test(text))
    return { doubt: 'How to take it may have been misread.' };
  const isUnfounded = text.startsWith('Declined')
    ? !isRefused
    : text.startsWith('Do not stop') &&
      !/\b(?:stop|quit|keep|stay|continu)/i.test(textIn(lines, finding));
  if (!isUnfounded) return undefined;
  // A drug is refused in endless ways, and a lost refusal leaves it ordered.
  const mayRefuse =
    confidence >= DOUBTFUL &&
    findDrugs(text).length > 0 &&
    reply !== '' &&
    !isYes(reply) &&
    !ALL_WELL.test(reply);
  return { doubt: 'No refusal was heard.', mend: mayRefuse ? undefined : [] };
};

/** A question that got a bare "no" gives no positive finding. */
export const checkAnswer: Check = (finding, lines) => {
  const { kind, text, first, last } = finding;
  const question = lines[first]?.text ?? '';
  const isYesOrNo = /^(?:(?:any|ever|do you|have you)\b.*|\w+)\?$/i.test(
    question,
  );
  const restatesIt =
    question.endsWith('?') &&
    shareWithin(ideasOf(text), ideasOf(question)) === 1 &&
    shareWithin(ideasOf(question), ideasOf(text)) === 1;
  const isPositive =
    !NEGATIVE.test(`${text} ${question}`) &&
    !ALL_WELL.test(text) &&
    !/\b(?:non|un)\w|afebrile|only/i.test(text);
  if (
    !text ||
    kind === 'plan' ||
    last - first > 1 ||
    !(isYesOrNo || restatesIt) ||
    !isPositive
  )
    return undefined;
  const reply = answerTo(lines, first);
  const restsOnIt =
    first < last || shareWithin(ideasOf(question), ideasOf(text)) === 1;
  if (!reply || !restsOnIt || !BARE_NO.test(textIn(lines, reply)))
    return undefined;
  return { doubt: 'The answer was no.', mend: [] };
};

/** "Fainting. Goodness. No, never." reports no fainting. */
export const checkEcho: Check = ({ kind, text, last }, lines) =>
  kind === 'story' && !NEGATIVE.test(text) && isBareEcho(lines, last)
    ? { doubt: 'The answer was no.', mend: [] }
    : undefined;
