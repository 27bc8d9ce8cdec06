import { ASSESSMENT_PLAN_KINDS, topicsOf } from '@chartwren/core';
import {
  CONDITIONS,
  findTerms,
  ideasOf,
  isSupported,
  shareWithin,
  SYMPTOMS,
  termsIn,
} from '../../checks/terms';
import { namesProblem } from '../../findings/format';
import { capitalised, stemsOf, withoutStop } from '../../text/words';
import { isPlainReason } from './opening';
import { groupedBy, partition, type CheckedFact } from './pieces';
import {
  givesWayTo,
  isOfLimb,
  isSymptomName,
  readName,
  settledNames,
  sideAdder,
} from './problemNames';
import { complaintsOf, spelledOut, usualCareOf } from './problemTable';
import { tidied } from './tidying';

const LONGEST_REASON_HEADING = 40;

const CHANGE = /^(?:Start|Stop|Hold|Increase|Decrease|Order|Refer|Schedule)\b/;

type Heading = ReturnType<typeof toHeading>;

function toHeading(name: string) {
  return {
    name,
    ideas: ideasOf(name.replace(/^(?:acute|chronic) /i, '')),
    terms: findTerms(name).filter(({ term }) => term.group !== 'word'),
    isOfLimb: isOfLimb(name),
    care: usualCareOf(name),
  };
}

function renamed(fact: CheckedFact, name: string): CheckedFact[] {
  const wasSymptom = isSymptomName(fact.problem ?? '') && !isSymptomName(name);
  if (!namesProblem(fact.kind) || !wasSymptom)
    return [{ ...fact, problem: name }];
  return fact.text ? [{ ...fact, kind: 'reasoning', problem: name }] : [];
}

function homeOf(
  fact: CheckedFact,
  headings: Heading[],
  isOnlyFollowUp: boolean,
): string | null {
  const { kind, text, problem } = fact;
  if (namesProblem(kind)) return problem;
  const theOne = (fits: (heading: Heading) => unknown) => {
    const [first, another] = headings.filter(fits);
    return another ? undefined : first?.name;
  };
  const ideas = ideasOf(text);
  const mentioned = theOne(
    (heading) => shareWithin(heading.ideas, ideas) === 1,
  );
  if (kind === 'plan' && mentioned) return mentioned;
  if (headings.length > 1) {
    if (isOnlyFollowUp && /^Follow up (?:in|as|next) /.test(text)) return null;
    // Warnings come last in a visit, whichever problem they are for.
    const isOfLast = problem === headings.at(-1)?.name;
    if (isOfLast && /^(?:Seek|Call 911|Go to)\b/.test(text)) return null;
  }
  const isAdvice =
    /^(?:Advised|Avoid)\b/.test(text) &&
    !/diabet|heart|edema/i.test(problem ?? '');
  const limb = isAdvice && isOfLimb(text) && theOne((it) => it.isOfLimb);
  if (limb) return limb;
  // A drug may well be stopped for a problem that it does not treat.
  const mayBeMisfiled =
    kind === 'plan' &&
    !/^(?:Stop|Hold|Decrease|Avoid|Do not|No)\b/.test(text) &&
    headings.some(({ name, care }) => name === problem && care);
  if (problem && !mayBeMisfiled) return problem;
  const spelled = spelledOut(text);
  const home = theOne(({ care }) => care?.test(spelled)) ?? problem;
  if (home) return home;
  const said = new Set(stemsOf(text));
  const related = theOne(({ terms }) =>
    terms.some(({ term }) => isSupported(term, said)),
  );
  const isUpkeep = topicsOf(fact).some(
    (topic) => topic === 'immunizations' || topic === 'screening',
  );
  return related ?? theOne(() => !isUpkeep) ?? null;
}

/** With no diagnosis, the plan goes under the complaint. */
function complaintHeading(reason: string, facts: CheckedFact[]): string[] {
  const namesSomething =
    termsIn(reason, ...SYMPTOMS, ...CONDITIONS, 'sign').length > 0 ||
    /\b(?:annual|physical|well)/i.test(reason);
  if (!namesSomething || reason.length > LONGEST_REASON_HEADING) return [];
  return [
    sideAdder(facts)(capitalised(reason.replace(/^Follow-up (?:of|for) /, ''))),
  ];
}

function isVagueFormOf(name: string, names: string[]): boolean {
  const organ = /^(\w+) (?:disease|problems?|condition)$/.exec(name)?.[1];
  return names.some(
    (other) =>
      organ &&
      other !== name &&
      other.toLowerCase().includes(organ.toLowerCase()),
  );
}

/** The complaint's problem leads, then those with something new, then the rest. */
function inOrderOfWeight(filed: CheckedFact[], reason: string): CheckedFact[] {
  const planned = filed.filter(({ kind }) => kind === 'plan');
  const names = [
    ...new Set([...planned, ...filed].flatMap(({ problem }) => problem ?? [])),
  ];
  const complaint = readName(reason);
  const mayLead = (name: string) =>
    !isSymptomName(name) || planned.some(({ problem }) => problem === name);
  const spelled = spelledOut(reason);
  const under = groupedBy(filed, ({ problem }) => problem);
  const main = [
    (name: string) => givesWayTo(complaint, readName(name)),
    (name: string) => shareWithin(readName(name).ideas, complaint.ideas) === 1,
    (name: string) => complaintsOf(name)?.test(spelled),
    (name: string) => usualCareOf(name)?.test(spelled),
    (name: string) =>
      complaint.isSymptom &&
      under.get(name)?.some(({ kind }) => kind === 'suspected'),
  ]
    .flatMap((fits) => names.filter(fits))
    .find(mayLead);
  const isActive = (name: string) =>
    under
      .get(name)
      ?.some(({ kind, text }) => kind === 'suspected' || CHANGE.test(text));
  // A symptom or "thyroid problem" with nothing to say of it needs no heading beside real problems.
  const isBare = (name: string) =>
    names.length > 1 &&
    (isSymptomName(name) || isVagueFormOf(name, names)) &&
    !under.get(name)?.some(({ text }) => text);
  const headings = new Set([
    ...(main ? [main] : []),
    ...partition(names, isActive)
      .flat()
      .filter((name) => !isBare(name)),
    null,
  ]);
  return [...headings].flatMap((name) => under.get(name) ?? []);
}

/** Files each decision under one heading, with the main problem first. */
export function fileByProblem(facts: CheckedFact[]): CheckedFact[] {
  const [decisions, told] = partition(tidied(facts), ({ kind }) =>
    ASSESSMENT_PLAN_KINDS.includes(kind),
  );
  const settled = settledNames(decisions, facts);
  const reason = withoutStop(told.find(isPlainReason)?.text ?? '');
  const names =
    settled.size > 0
      ? [...new Set(settled.values())]
      : complaintHeading(reason, facts);
  const headings = names.map(toHeading);
  const followUps = decisions.filter(({ text }) =>
    text.startsWith('Follow up'),
  );
  const filed = decisions
    .flatMap((fact) =>
      fact.problem
        ? renamed(fact, settled.get(fact.problem) ?? fact.problem)
        : fact,
    )
    .map((fact) => ({
      ...fact,
      problem: homeOf(fact, headings, followUps.length === 1),
    }));
  return [...told, ...inOrderOfWeight(filed, reason)];
}
