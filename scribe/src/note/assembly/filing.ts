import { ASSESSMENT_PLAN_KINDS, topicsOf } from '@chartwren/core';
import { findSides, sidesOf, type Side } from '../../checks/sides';
import {
  CONDITIONS,
  findTerms,
  ideasOf,
  isSupported,
  otherWords,
  shareWithin,
  SYMPTOMS,
  termsIn,
} from '../../checks/terms';
import { capitalised, stemsOf, withoutStop } from '../../checks/words';
import { items, lazy, readTable } from '../../tables';
import { namesProblem } from '../../findings/format';
import { lowered } from './grammar';
import { isPlainReason } from './opening';
import { partition, type CheckedFact } from './pieces';

const PAIRED =
  /^(?:eye|ear|shoulder|arm|elbow|wrist|hand|thumb|toe|breast|hip|thigh|knee|leg|calf|ankle|heel|foot)$/;
const UNAFFECTED =
  /^\s*(?:no|denies)\b|\b(?:normal|fine|clear|unaffected|asymptomatic|good)\b/i;
const LONGEST_REASON_HEADING = 40;

const impliedSites = lazy(() =>
  readTable('note/sites.tsv', ['problem', 'sites']).map((row) => ({
    problem: new RegExp(row.problem, 'i'),
    sites: items(row.sites),
  })),
);

function sitesOf(name: string): string[] {
  const named = termsIn(name, 'site').map(({ term }) => term.name);
  const spelled = [
    name,
    ...findTerms(name).map(({ term }) => term.name),
  ].join();
  const implied = impliedSites().find(({ problem }) => problem.test(spelled));
  return [
    ...named,
    ...(implied?.sites ?? []),
    ...(/\bback\b/i.test(name) ? ['lumbar'] : []),
  ];
}

/** "Right knee pain", as opposed to a disease. */
function isSymptomName(name: string): boolean {
  return (
    termsIn(name, ...SYMPTOMS).length > 0 &&
    termsIn(name, ...CONDITIONS).length === 0 &&
    otherWords(
      name.replace(
        /\b(?:left|right|bilateral|acute|chronic|back|low|lower)\b/gi,
        '',
      ),
    ).length === 0
  );
}

/** True when `name` is another, no fuller, name for the problem `other`. */
function givesWayTo(name: string, other: string): boolean {
  const [sides, otherSides] = [sidesOf(name), sidesOf(other)];
  if (
    sides.size > 0 &&
    otherSides.size > 0 &&
    shareWithin(sides, otherSides) === 0
  )
    return false;
  const unsided = (text: string) =>
    ideasOf(text.replace(/\b(?:left|right|bilateral|(?<=\w )lesion)\b/gi, ''));
  if (/\b(?:family|screening|risk)\b/i.test(other)) return false;
  if (shareWithin(unsided(name), unsided(other)) === 1) return true;
  const isSameSite = sitesOf(name).some((site) =>
    sitesOf(other).includes(site),
  );
  return isSymptomName(name) && !isSymptomName(other) && isSameSite;
}

function affectedSides(sites: string[], facts: CheckedFact[]): Set<Side> {
  const mentions = facts
    .flatMap(({ text, problem }) => [problem ?? '', ...text.split(';')])
    .filter((text) => !UNAFFECTED.test(text))
    .flatMap(findSides);
  return new Set(
    mentions.flatMap(({ site, side }) =>
      site && sites.includes(site) ? side : [],
    ),
  );
}

/** The side is added only when the examination, or failing that the story, gives just one. */
function withSide(name: string, facts: CheckedFact[]): string {
  const sites = sitesOf(name);
  if (sidesOf(name).size > 0 || !sites.some((site) => PAIRED.test(site)))
    return name;
  const sound = facts.filter(
    ({ kind, doubt }) =>
      !doubt && !['negative', 'history', 'family'].includes(kind),
  );
  const [told, found] = partition(sound, ({ kind }) => kind === 'story');
  const [side, another] =
    [found, told]
      .map((some) => affectedSides(sites, some))
      .find(({ size }) => size > 0) ?? [];
  if (!side || another) return name;
  const part =
    name.includes(' ') || termsIn(name, 'site').length > 0
      ? ''
      : `${sites[0]} `;
  return capitalised(
    lowered(name).replace(
      /^(?:(?:acute|chronic|recurrent|mild) )*/,
      `$&${side} ${part}`,
    ),
  );
}

/** One name for each real problem, however many ways it was called. */
function settledNames(decisions: CheckedFact[], all: CheckedFact[]) {
  const names = [...new Set(decisions.flatMap(({ problem }) => problem ?? []))];
  const kinds = (name: string) =>
    decisions
      .filter((fact) => fact.problem === name && !fact.doubt)
      .map(({ kind }) => kind);
  // A certain diagnosis never lends its certainty to a fuller, suspected one.
  const mayMerge = (name: string, other: string) =>
    givesWayTo(name, other) &&
    (isSymptomName(name) ||
      !kinds(name).includes('diagnosis') ||
      kinds(other).includes('diagnosis'));
  const standing = new Set(names);
  const mergedInto = new Map<string, string>();
  for (const name of names.toSorted((a, b) => a.length - b.length)) {
    const into = [...standing].find(
      (other) => other !== name && mayMerge(name, other),
    );
    if (!into) continue;
    standing.delete(name);
    mergedInto.set(name, into);
  }
  const settle = (name: string): string => {
    const into = mergedInto.get(name);
    return into ? settle(into) : withSide(name, all);
  };
  return new Map(names.map((name) => [name, settle(name)]));
}

function renamed(fact: CheckedFact, name: string): CheckedFact[] {
  const wasSymptom = isSymptomName(fact.problem ?? '') && !isSymptomName(name);
  if (!namesProblem(fact.kind) || !wasSymptom)
    return [{ ...fact, problem: name }];
  return fact.text ? [{ ...fact, kind: 'reasoning', problem: name }] : [];
}

function homeOf(
  fact: CheckedFact,
  names: string[],
  isOnlyFollowUp: boolean,
): string | null {
  if (namesProblem(fact.kind)) return fact.problem;
  const ideas = ideasOf(fact.text);
  const mentioned = names.filter(
    (name) => shareWithin(ideasOf(name), ideas) === 1,
  );
  const topics = topicsOf(fact);
  if (fact.kind === 'plan' && mentioned.length === 1)
    return mentioned[0] ?? null;
  if (
    names.length > 1 &&
    isOnlyFollowUp &&
    /^Follow up (?:in|as|next) /.test(fact.text)
  )
    return null;
  // Warnings come last in a visit, whichever problem they are for.
  const isOfLast = names.length > 1 && fact.problem === names.at(-1);
  if (isOfLast && /^(?:Seek|Call 911|Go to)\b/.test(fact.text)) return null;
  const isOfLimb = (words: string) =>
    sitesOf(words).some((site) => PAIRED.test(site));
  const limbs = names.filter(isOfLimb);
  const isAdvice =
    /^(?:Advised|Avoid)\b/.test(fact.text) &&
    !/diabet|heart|edema/i.test(fact.problem ?? '');
  if (limbs.length === 1 && isAdvice && isOfLimb(fact.text))
    return limbs[0] ?? null;
  if (fact.problem) return fact.problem;
  const said = new Set(stemsOf(fact.text));
  const related = names.filter((name) =>
    findTerms(name).some(
      ({ term }) => term.group !== 'word' && isSupported(term, said),
    ),
  );
  if (related.length === 1) return related[0] ?? null;
  const isUpkeep =
    topics.includes('immunizations') || topics.includes('screening');
  return names.length === 1 && !isUpkeep ? (names[0] ?? null) : null;
}

/** With no diagnosis, the plan goes under the complaint. */
function complaintHeading(reason: string, facts: CheckedFact[]): string[] {
  const namesSomething =
    termsIn(reason, ...SYMPTOMS, ...CONDITIONS, 'sign').length > 0 ||
    /\b(?:annual|physical|well)/i.test(reason);
  if (!namesSomething || reason.length > LONGEST_REASON_HEADING) return [];
  return [
    withSide(capitalised(reason.replace(/^Follow-up (?:of|for) /, '')), facts),
  ];
}

/** The complaint's problem leads, then the others as the clinician planned for them. */
function inOrderOfWeight(filed: CheckedFact[], reason: string): CheckedFact[] {
  const planned = filed.filter(({ kind }) => kind === 'plan');
  const names = [
    ...new Set([...planned, ...filed].flatMap(({ problem }) => problem ?? [])),
  ];
  const main = names.find((name) => reason && givesWayTo(reason, name));
  // A symptom with nothing to say of it needs no heading beside real problems.
  const isBare = (name: string) =>
    names.length > 1 &&
    isSymptomName(name) &&
    !filed.some(({ problem, text }) => problem === name && text);
  const headings = new Set([
    main,
    ...names.filter((name) => !isBare(name)),
    null,
  ]);
  return [...headings].flatMap((name) =>
    filed.filter(({ problem }) => problem === name),
  );
}

/** Files each decision under one heading, with the main problem first. */
export function fileByProblem(facts: CheckedFact[]): CheckedFact[] {
  const [decisions, told] = partition(facts, ({ kind }) =>
    ASSESSMENT_PLAN_KINDS.includes(kind),
  );
  const settled = settledNames(decisions, facts);
  const reason = withoutStop(told.find(isPlainReason)?.text ?? '');
  const names =
    settled.size > 0
      ? [...new Set(settled.values())]
      : complaintHeading(reason, facts);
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
      problem: homeOf(fact, names, followUps.length === 1),
    }));
  return [...told, ...inOrderOfWeight(filed, reason)];
}
