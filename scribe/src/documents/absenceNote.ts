import type { Fact } from '@chartwren/core';
import dayjs from 'dayjs';
import { CONDITIONS, termsIn } from '../checks/terms';
import { findDrugs } from '../drugs/lexicon';
import { asSentence, spliced } from '../text/words';
import { headedList, paragraphs, signature } from './layout';
import { planSteps } from './planSteps';

const REASON =
  /,? (?:because|due to|given the|to (?:prevent|protect|avoid|let|allow|help)|so that)\b[^;]*/i;
const NO_LIMIT =
  /^(?:consider|discussed|declined|refer|order|schedule)|^no .*\b(?:note|excuse)\b/i;

/** An employer or a school is told the limits, and not what they are for. */
function discreet(text: string): string {
  const limit = text.replace(REASON, (reason) =>
    /\d/.test(reason) ? reason : '',
  );
  const hide = (
    words: string,
    spans: { start: number; end: number }[],
    by: string,
  ) => spans.reduceRight((rest, span) => spliced(rest, span, by), words);
  const drugless = hide(limit, findDrugs(limit), 'medication');
  const hidden = hide(
    drugless,
    termsIn(drugless, ...CONDITIONS),
    'the condition',
  );
  return asSentence(hidden.replace(/\b(?:the|an?) the\b/gi, 'the'));
}

export function absenceNote(
  facts: Fact[],
  { date, clinician }: { date: string; clinician: string },
): string {
  const limits = planSteps(facts)
    .filter(
      ({ topics, fact }) =>
        topics.includes('restrictions') && !NO_LIMIT.test(fact.text),
    )
    .map(({ fact }) => discreet(fact.text));
  return paragraphs(
    'To whom it may concern,',
    `This patient was seen on ${dayjs(date).format('MMMM D, YYYY')}.`,
    headedList('Medical advice', limits),
    signature(clinician),
  );
}
