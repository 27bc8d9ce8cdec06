import { SYMPTOMS, termsIn } from '../../checks/terms';
import { shapeOf } from './grammar';
import { areNear, groupedBy, partition, type CheckedFact } from './pieces';

const ONSET =
  /^(?:\w+ ){0,4}(?:began|started|onset|appeared)\b|^(?:injury|fall|accident) (?:occurred|happened|was) .*\b(?:ago|yesterday|last|this)\b|^(?:\w+ ){1,4}(?:for (?:about |the (?:past|last) |almost |over |maybe )?(?:\d|a few|a couple|several)|(?<!ever )since )/i;
const MISHAP =
  /^(?:slipped|tripped|fell(?! asleep)|twisted|rolled|injured|landed|(?:heard|felt) a (?:pop|snap|crack))\b(?!.*\b(?:years?|before|previously|again)\b)/i;
const TRIED =
  /^(?:has )?(?:(?:not|never) )?(?:tried(?! to)|took|taken|used(?! to)|been (?:taking|using|icing))\b/i;
/** What closes a history, in order: remedies, past episodes, exposures, worries. */
const CONTEXT = [
  TRIED,
  /^(?:no|has (?:never )?had|had) (?:an? )?(?:prior|previous|similar)\b/i,
  /\b(?:sick contacts?|expos(?:ed|ures?)|travel(?:l?ed)?(?! (?:down|up|to the|into))|(?:has|have|had|with) (?:had )?similar symptoms)\b/i,
  /^(?:\w+ )?(?:worried|worries|concerned|fears|hopes|wants|wonders|asks|would like)\b/i,
];
const LEANS_BACK = /\b(?:it|this(?! morning)|they|them|then|began|started)\b/i;
/** A bare "Pain is sharp" goes on about the last of these. */
const CAN_HURT = /pain|ache|sore|cramp|dysuria|algia|rash/;
/** What follows a symptom within this many utterances was asked about it. */
const SAME_SUBJECT_WITHIN = 6;

function subjectOf(text: string) {
  // "Began as tingling" is said of the symptom before it.
  if (shapeOf(text).startsWith('symptom') || /^(?:It|This) /.test(text))
    return undefined;
  const symptom = termsIn(text, ...SYMPTOMS).find(
    ({ term }) => term.name !== 'malaise',
  );
  const name = symptom?.term.name.replace(/^(?:injury|fall)$/, 'pain');
  if (name !== 'pain' || /^Pain (?:spread|radiat|travel|mov|shoot)/.test(text))
    return name;
  const [site] = termsIn(text.replace(/\bback\b/i, 'lumbar'), 'site');
  return site ? `${site.term.name.replace('abdomen', 'abdominal')} pain` : name;
}

/** Each symptom's findings, the complaint's first. One that names none stays put. */
function bySymptom(facts: CheckedFact[], reason: string) {
  const named = facts.map(({ text }) => subjectOf(text));
  const complaint = subjectOf(reason) ?? named.find(Boolean) ?? '';
  let current = complaint;
  let hurting = complaint;
  const threads = groupedBy([...facts.entries()], ([at]) => {
    current = (named[at] === 'pain' ? hurting : named[at]) ?? current;
    if (CAN_HURT.test(current)) hurting = current;
    return current;
  });
  const told = (subject: string) =>
    threads.get(subject)?.map(([, fact]) => fact) ?? [];
  return {
    ofComplaint: told(complaint),
    others: [...threads.keys()].filter((it) => it !== complaint).map(told),
  };
}

export function ofComplaint(
  facts: CheckedFact[],
  reason: string,
): CheckedFact[] {
  return bySymptom(facts, reason).ofComplaint;
}

function contextPlace({ text }: CheckedFact): number {
  return LEANS_BACK.test(text) ? -1 : CONTEXT.findIndex((it) => it.test(text));
}

function onsetFirst(facts: CheckedFact[]): CheckedFact[] {
  const rank = ({ text }: CheckedFact) =>
    TRIED.test(text) ? 2 : Number(!ONSET.test(text) && !MISHAP.test(text));
  return facts.toSorted((a, b) => rank(a) - rank(b));
}

/** The complaint from its onset, then each other symptom, then the context. */
export function inClinicalOrder(
  facts: CheckedFact[],
  reason: string,
): [complaint: CheckedFact[], ...rest: CheckedFact[][]] {
  const { ofComplaint, others } = bySymptom(facts, reason);
  const [context, course] = partition(
    ofComplaint,
    (it) => contextPlace(it) > 0,
  );
  const symptoms = others.map((thread) => {
    const [moved, kept] = partition([...thread.entries()], ([at, fact]) => {
      const place = contextPlace(fact);
      const before = thread[at - 1] ?? fact;
      return (
        place > 1 || (place >= 0 && !areNear(before, fact, SAME_SUBJECT_WITHIN))
      );
    });
    context.push(...moved.map(([, fact]) => fact));
    const told = kept.map(([, fact]) => fact);
    return [...told.slice(0, 1), ...onsetFirst(told.slice(1))];
  });
  return [
    onsetFirst(course),
    symptoms.flat(),
    context.sort((a, b) => contextPlace(a) - contextPlace(b)),
  ];
}
