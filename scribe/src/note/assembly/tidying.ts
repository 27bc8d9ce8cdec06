import { findTerms, termsIn } from '../../checks/terms';
import { findDrugs } from '../../drugs/lexicon';
import { areNear, type CheckedFact } from './pieces';

/** An examination follows its announcement within this many utterances. */
const EXAM_FOLLOWS_WITHIN = 10;
const ANNOUNCES_EXAM =
  /^Order (?!.*\b(?:eye|retinal|repeat|annual|diabetic|pelvic|skin|hearing|kidney|liver|thyroid)\b).*\b(?:exam|examination|check)s?\.$/;
const HOUSEKEEPING =
  /^(?:Refer to|Follow up with|Advised to (?:see|stop)|Schedule)\b.*\b(?:front desk|check-?out|way out|paperwork)\b/;
const EMPTY_TALK =
  /^Discussed (?:\w+ )?(?:(?:treatment |care )?plan|findings|next steps|questions)\.$/;
const BARE_FOLLOW_UP =
  /^Follow up(?: after (?:this|the) visit| (?:with|for) a follow-up \w+)?\.$/;
const NO_QUESTIONS = /^(?:Has no|No|Denies) (?:\w+ )?questions\.$/;
const ELICITED = /\b(?:(?:to|on|with) palpation|on exam(?:ination)?)\b/;
const SEEN_ON_IMAGING =
  /\b(?:regurgitation|ejection fraction|fractures?|infiltrates?)\b/i;

/** Takes out lines that say nothing, and moves findings to where they were made. */
export function tidied(facts: CheckedFact[]): CheckedFact[] {
  const exam = facts.filter(({ kind }) => kind === 'exam');
  const results = facts.filter(({ kind }) => kind === 'result');
  const hasFollowUp = facts.some(
    ({ text, doubt }) =>
      !doubt &&
      /^(?:Follow up|Return (?:in|next)) /.test(text) &&
      !BARE_FOLLOW_UP.test(text),
  );

  const plansNothing = (fact: CheckedFact) => {
    const { text } = fact;
    if (ANNOUNCES_EXAM.test(text)) {
      return (
        (/physical|back/.test(text) || termsIn(text, 'site').length > 0) &&
        termsIn(text, 'test', 'vital').length === 0 &&
        exam.some((found) => areNear(fact, found, EXAM_FOLLOWS_WITHIN))
      );
    }
    if (BARE_FOLLOW_UP.test(text)) return hasFollowUp;
    return (
      (HOUSEKEEPING.test(text) || EMPTY_TALK.test(text)) &&
      !/\d|follow-up|week|month|disab|FMLA|leave|insur/.test(text) &&
      findTerms(text).length + findDrugs(text).length === 0
    );
  };

  const inPlace = (fact: CheckedFact): CheckedFact => {
    const { kind, text } = fact;
    const follows = (others: CheckedFact[]) =>
      others.some((other) => areNear(other, fact));
    if (kind === 'story' && ELICITED.test(text) && follows(exam))
      return { ...fact, kind: 'exam', problem: null };
    if (kind === 'history' && /^No (?:\w+ )?family history/.test(text))
      return { ...fact, kind: 'family' };
    const isImaged =
      SEEN_ON_IMAGING.test(text) && !/murmur|tender|pain/i.test(text);
    return kind === 'exam' && isImaged && follows(results)
      ? { ...fact, kind: 'result' }
      : fact;
  };

  return facts
    .filter((fact) =>
      fact.kind === 'plan'
        ? !plansNothing(fact)
        : !NO_QUESTIONS.test(fact.text),
    )
    .map(inPlace);
}
