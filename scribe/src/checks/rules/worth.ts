import { topicsOf, type FactKind } from '@chartwren/core';
import { findDrugs } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import { namesProblem } from '../../findings/format';
import { isQuestion } from '../context';
import { findSides } from '../sides';
import { around, linesIn, textIn } from '../talk/passage';
import { unsaidParts } from '../talk/unsaid';
import { findTerms, ideasOf, shareWithin, termsIn } from '../terms';
import { GUESSED, type Check } from './fault';

const ABOUT_HEALTH =
  /\b(?:symptom|episode|feel|felt|doing|began|start|onset|last|occur|happen|tried|took|saw|seen|doctor|hospital|-old|handed|treat|help|pounds|use[sd]\b|drink)/i;
/** Below these, most of what the writer gives is garbled. */
const LEAST_SURE: Partial<Record<FactKind, number>> = {
  reason: 0.1,
  story: 0.1,
  social: 0.13,
  diagnosis: 0.13,
  reasoning: 0.13,
  plan: 0.13,
};
/** A sentence with no clinical word in it needs at least this much confidence. */
const LEAST_FOR_CHAT: Partial<Record<FactKind, number>> = {
  social: 0.4,
  story: 0.25,
  exam: GUESSED,
};
const WEIGHTY = ['red flag', 'test', 'service'];
const WORTH_KEEPING = [
  ...WEIGHTY,
  'chronic condition',
  'symptom',
  'sign',
  'vital',
  'site',
];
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

/** The direct answer to a clinical question, in words that were said, is no small talk. */
function answersClinician(finding: Finding, lines: Line[]): boolean {
  const asked = linesIn(lines, around(finding, 1, 0)).findLast(
    ([, { role }]) => role !== lines[finding.last]?.role,
  );
  const question = asked?.[1].text ?? '';
  return (
    (ABOUT_HEALTH.test(question) || findTerms(question).length > 0) &&
    unsaidParts(finding.text, finding, lines).length === 0
  );
}

/** A reading, count or time amid clinical talk is too likely to matter to be dropped. */
function isMeasureOfIllness(finding: Finding, lines: Line[]): boolean {
  return (
    finding.kind === 'story' &&
    /\d/.test(finding.text) &&
    findTerms(textIn(lines, around(finding, 8, 0))).length > 0
  );
}

/** Small talk, sentences that say nothing, and the writer's wildest guesses. */
export const checkWorth: Check = (finding, lines) => {
  const { kind, text, confidence } = finding;
  if (!text) return undefined;
  if (
    text.startsWith('"') &&
    isClinical(finding) &&
    !isQuestion(text.replaceAll('"', ''))
  ) {
    return { doubt: 'These words could not be put into a sentence.' };
  }
  const least = text.startsWith('Discussed')
    ? GUESSED
    : (LEAST_FOR_CHAT[kind] ?? 0);
  const isChat =
    confidence < least &&
    !ABOUT_HEALTH.test(text) &&
    !(kind === 'exam' && textIn(lines, finding).includes(text.slice(0, -1))) &&
    (kind !== 'story' ||
      (findTerms(textIn(lines, around(finding, 1, 0))).every(
        ({ term }) => term.group === 'word',
      ) &&
        !answersClinician(finding, lines))) &&
    !isClinical({ ...finding, text: text.replace(/^Discussed/, '') });
  const isGarbled =
    confidence < (LEAST_SURE[kind] ?? 0) &&
    findDrugs(text).length +
      termsIn(
        text,
        ...(kind === 'story' || kind === 'plan' ? WORTH_KEEPING : WEIGHTY),
      ).length ===
      0 &&
    !/^Follow up (?:in|next) /.test(text);
  if (
    ![SAYS_NOTHING, HOUSEKEEPING, IDENTITY].some((words) => words.test(text))
  ) {
    if (!isChat && !isGarbled) return undefined;
    if (isMeasureOfIllness(finding, lines))
      return { doubt: 'It is unclear what this number was said of.' };
  }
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
    shareWithin(ideas(tail[1] ?? ''), ideas(head)) < 1
  )
    return undefined;
  return {
    doubt: 'This contradicts itself.',
    mend: [{ ...finding, text: head }],
  };
};
