import { topicsOf } from '@chartwren/core';
import { findDrugs } from '../../drugs/lexicon';
import type { Finding } from '../../findings/finding';
import { namesProblem } from '../../findings/format';
import { isQuestion } from '../context';
import { findSides } from '../sides';
import { findTerms, ideasOf, shareWithin } from '../terms';
import type { Check } from './fault';

const SAYS_NOTHING =
  /^(?:(?:Takes|Uses|Continue|Start) (?:the |an? )?medications?|Discussed|Advised|Order(?: repeat)?|Declined|Refer to)\.$/;
/** The running of the visit is no part of the note, nor is the chart's header. */
const HOUSEKEEPING =
  /\b(?:finalize the|nurse reviewed|procedures discussed|medications? and procedures|(?:appointment|follow up) with (?:the|a) nurse\.)|^(?:Born \d+\/|(?:Date of birth|Birth ?date)\b)/i;
const IDENTITY =
  /\b(?:full name|name is|^name\b|confirmed (?:name|as|that the conversation)|address is|e-?mail(?::| is| address)|phone number is|post ?code|lives at (?:number )?\d)/i;
const DENIED_TAIL =
  /(?:[;,] no(?! prior| longer| tenderness\.)| without) (?!.*\b(?:other|new|further|recent|since)\b)(.+)$/;

function isClinical(finding: Finding): boolean {
  const { text } = finding;
  return (
    findTerms(text).length + findDrugs(text).length + findSides(text).length >
      0 || topicsOf(finding).length > 1
  );
}

/** Talk that was only quoted, and sentences that say nothing. */
export const checkWorth: Check = (finding) => {
  const { kind, text } = finding;
  if (
    text.startsWith('"') &&
    isClinical(finding) &&
    !isQuestion(text.replaceAll('"', ''))
  ) {
    return { doubt: 'These words could not be put into a sentence.' };
  }
  if (![SAYS_NOTHING, HOUSEKEEPING, IDENTITY].some((words) => words.test(text)))
    return undefined;
  return {
    doubt: 'This says nothing clinical.',
    mend: namesProblem(kind) ? [{ ...finding, text: '' }] : [],
  };
};

/** "Prior surgery without prior surgery." */
export const checkSense: Check = (finding) => {
  const tail = DENIED_TAIL.exec(finding.text);
  const head = finding.text.slice(0, tail?.index);
  const ideas = (text: string) => ideasOf(text.replace(/tender\w*/gi, 'pain'));
  if (
    !tail ||
    /^(?:No|Denies)\b/.test(head) ||
    (tail[1]?.startsWith('prior') && !/\bprior\b/i.test(head)) ||
    shareWithin(ideas(tail[1] ?? ''), ideas(head)) < 1
  )
    return undefined;
  return {
    doubt: 'This contradicts itself.',
    mend: [{ ...finding, text: head }],
  };
};
