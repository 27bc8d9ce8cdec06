import { findTerms, termsIn } from '../../checks/terms';
import { findDrugs } from '../../drugs/lexicon';
import { areNear, type CheckedFact } from './pieces';
import { withCapitals } from './wording';

/** An examination follows its announcement within this many utterances. */
const EXAM_FOLLOWS_WITHIN = 10;
const ANNOUNCES_EXAM =
  /^Order (?!.*\b(?:eye|retinal|repeat|annual|diabetic|pelvic|skin|hearing|kidney|liver|thyroid)\b).*\b(?:exam|examination|check)s?\.$/;
const HOUSEKEEPING =
  /^(?:Refer to|Follow up with|Advised to (?:see|stop)|Schedule)\b.*\b(?:front desk|check-?out|way out|paperwork)\b/;
const EMPTY_TALK =
  /^Discussed (?:\w+ )?(?:(?:treatment |care )?plan|findings|next steps|questions)\.$/;
const WHEN_OR_WHOM =
  /\d|day|week|month|year|tomorrow|spring|summer|fall|winter|needed|sooner|\bif\b|result|doctor|primary|provider|surgeon|specialist|(?<= )[A-Z]/;
const ADHERENCE =
  /^Takes (?:the |all )?medications? (?:regularly|as |consistently|every day|daily|but )/;
/** Managing an illness, which names nothing that is taken. */
const SELF_CARE = /^(?:Monitors|Checks|Sees|Follows (?:up|with)) /;
const BARE_AGE = /^(?:Age (\d+)|(\d+) years old)\.$/;
const NO_QUESTIONS =
  /^(?:Has no|No|Denies) (?:\w+ )?questions(?: or concerns)?\.$/;
const ELICITED =
  /\b(?:(?:to|on|with) (?:palpation|pressure|resist\w+|\w*flexion|extension|rotation|a[bd]duction)|on exam(?:ination)?|when (?:press|push|squeez)\w+)\b/;
const READ_OUT =
  /^[^,;]* (?:show(?:s|ed)?|(?:is|was) (?:\d|normal|negative|positive))/;
const SEEN_ON_IMAGING =
  /\b(?:regurgitation|ejection fraction|fractures?|infiltrates?)\b/i;

/** It says neither when, nor with whom, nor for what. */
function isVagueFollowUp(text: string): boolean {
  return (
    text.startsWith('Follow up') &&
    !WHEN_OR_WHOM.test(text) &&
    findTerms(text).length === 0
  );
}

/** "MRI showed a tear", as opposed to a patient's own readings. */
function isResult(text: string): boolean {
  if (!READ_OUT.test(text) || /\bhome\b/i.test(text)) return false;
  const [test] = termsIn(text.replace(/^(?:Last|Recent) /, ''), 'test');
  return test?.start === 0 && test.term.name !== 'glucose';
}

/** Takes out lines that say nothing, and moves findings to where they were made. */
export function tidied(facts: CheckedFact[]): CheckedFact[] {
  const exam = facts.filter(({ kind }) => kind === 'exam');
  const results = facts.filter(({ kind }) => kind === 'result');
  const hasFollowUp = facts.some(
    ({ text, doubt }) =>
      !doubt &&
      /^(?:Follow up|Return (?:in|next)) /.test(text) &&
      !isVagueFollowUp(text),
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
    if (isVagueFollowUp(text) && hasFollowUp) return true;
    return (
      (HOUSEKEEPING.test(text) || EMPTY_TALK.test(text)) &&
      !/\d|follow-up|week|month|disab|FMLA|leave|insur/.test(text) &&
      findTerms(text).length + findDrugs(text).length === 0
    );
  };

  let before: CheckedFact | undefined;
  const inPlace = (fact: CheckedFact): CheckedFact => {
    const { kind, text } = fact;
    const follows = (others: CheckedFact[]) =>
      others.some((other) => areNear(other, fact));
    if (
      kind === 'story' &&
      before?.kind === 'exam' &&
      ELICITED.test(text) &&
      areNear(before, fact, EXAM_FOLLOWS_WITHIN)
    )
      return { ...fact, kind: 'exam', problem: null };
    if ((kind === 'story' || kind === 'exam') && isResult(text))
      return { ...fact, kind: 'result', problem: null };
    if (
      kind === 'medication' &&
      (ADHERENCE.test(text) || SELF_CARE.test(text)) &&
      findDrugs(text).length === 0
    )
      return { ...fact, kind: 'story' };
    if (kind === 'result' && text.startsWith('Vital signs '))
      return { ...fact, kind: 'exam' };
    if (kind === 'story' && BARE_AGE.test(text))
      return { ...fact, text: text.replace(BARE_AGE, '$1$2-year-old.') };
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
    .map((fact) => (before = inPlace(fact)))
    .map((fact) => ({
      ...fact,
      text: withCapitals(fact.text),
      problem: fact.problem && withCapitals(fact.problem),
    }));
}
