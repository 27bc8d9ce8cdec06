import { topicsOf } from '@chartwren/core';
import {
  affectedSides,
  isPaired,
  sidesOf,
  type Side,
} from '../../checks/sides';
import { areTwoDiseases } from '../../checks/talk/namings';
import {
  CONDITIONS,
  ideasOf,
  otherWords,
  shareWithin,
  SYMPTOMS,
  termsIn,
} from '../../checks/terms';
import { items, lazy, readTable } from '../../tables';
import { capitalised } from '../../text/words';
import { lowered } from './grammar';
import { partition, type CheckedFact } from './pieces';
import { complaintsOf, spelledOut } from './problemTable';

/** A problem's name, read once for all the comparisons that it takes part in. */
export interface ProblemName {
  text: string;
  sides: Set<Side>;
  sites: string[];
  /** Its ideas, less its side. */
  ideas: Set<string>;
  isSymptom: boolean;
}

const impliedSites = lazy(() =>
  readTable('note/sites.tsv', ['problem', 'sites']).map((row) => ({
    problem: new RegExp(row.problem, 'i'),
    sites: items(row.sites),
  })),
);

/** The parts that a name holds or implies. */
export function sitesOf(name: string): string[] {
  const named = termsIn(name, 'site').map(({ term }) => term.name);
  const spelled = spelledOut(name);
  const implied = impliedSites().find(({ problem }) => problem.test(spelled));
  return [
    ...named,
    ...(implied?.sites ?? []),
    ...(/\bback\b/i.test(name) ? ['lumbar'] : []),
  ];
}

/** "Right knee pain", as opposed to a disease. */
export function isSymptomName(name: string): boolean {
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

export function isOfLimb(text: string): boolean {
  return sitesOf(text).some(isPaired);
}

export function readName(text: string): ProblemName {
  return {
    text,
    sides: sidesOf(text),
    sites: sitesOf(text),
    ideas: ideasOf(
      text.replace(
        /\b(?:left|right|bilateral|newly diagnosed|muscle(?= strain)|(?<=\w )lesion)\b/gi,
        '',
      ),
    ),
    isSymptom: isSymptomName(text),
  };
}

/** True when `name` is another, no fuller, name for the problem `other`. */
export function givesWayTo(name: ProblemName, other: ProblemName): boolean {
  const bothSided = name.sides.size > 0 && other.sides.size > 0;
  if (bothSided && shareWithin(name.sides, other.sides) === 0) return false;
  if (/\b(?:family|screening|risk)\b/i.test(other.text)) return false;
  const isCutShort = other.text.startsWith(`${name.text} `);
  if (isCutShort || shareWithin(name.ideas, other.ideas) === 1)
    return !areTwoDiseases(name.text, other.text);
  const isSameSite = name.sites.some((site) => other.sites.includes(site));
  return name.isSymptom && !other.isSymptom && isSameSite;
}

function affectedParts(facts: CheckedFact[]) {
  return (
    facts
      .flatMap(({ text, problem }) => [problem ?? '', ...text.split(';')])
      // Quoted talk that names both sides may be putting one of them right.
      .filter((text) => !text.includes('"') || sidesOf(text).size < 2)
      .flatMap((text) =>
        affectedSides(text).map(({ side, site, end }) => {
          // "The right cornea" is of the eye.
          const [part = ''] = /^ \w+/.exec(text.slice(end)) ?? [];
          return { side, site: site ?? sitesOf(part)[0] };
        }),
      )
  );
}

/** "Tinel positive on the right" gives a side when no other problem could own it. */
function testedSides(sites: string[], facts: CheckedFact[]): Set<Side> {
  const isOwn = (text: string) =>
    sitesOf(text).some((site) => sites.includes(site));
  if (facts.some(({ problem }) => problem && !isOwn(problem))) return new Set();
  const tests = facts.filter(
    (fact) =>
      /\bpositive\b/i.test(fact.text) &&
      topicsOf(fact).includes('jointExam') &&
      sitesOf(fact.text).length === 0,
  );
  return new Set(tests.flatMap(({ text }) => [...sidesOf(text)]));
}

/** "Acute left otitis media", "Sprain of the left wrist", "Left eye stye". */
export function withSideIn(name: string, side: Side): string {
  if (name.includes(' of the ')) return name.replace(' of the ', `$&${side} `);
  const part =
    name.includes(' ') || termsIn(name, 'site').length > 0
      ? ''
      : `${sitesOf(name)[0]} `;
  return capitalised(
    lowered(name).replace(
      /^(?:(?:acute|chronic|recurrent|mild|status post|history of) )*/,
      `$&${side} ${part}`,
    ),
  );
}

/** Adds a name's side only when the examination, or failing that the story, gives just one. */
export function sideAdder(facts: CheckedFact[]): (name: string) => string {
  const sound = facts.filter(
    ({ kind, doubt }) =>
      !doubt && !['negative', 'history', 'family'].includes(kind),
  );
  const sources = lazy(() =>
    partition(sound, ({ kind }) => kind !== 'story').map(affectedParts),
  );
  return (name) => {
    if (sidesOf(name).size > 0 || !isOfLimb(name)) return name;
    const sites = sitesOf(name);
    const ofSites = sources().map(
      (parts) =>
        new Set(
          parts.flatMap((it) =>
            it.site && sites.includes(it.site) ? it.side : [],
          ),
        ),
    );
    const [side, another] =
      ofSites.find(({ size }) => size > 0) ?? testedSides(sites, sound);
    return !side || another ? name : withSideIn(name, side);
  };
}

/** The complaint, when it has a heading and just one new diagnosis accounts for it. */
function explained(
  names: ProblemName[],
  all: CheckedFact[],
): [ProblemName, ProblemName][] {
  const ideasIn = (wanted: string) =>
    ideasOf(
      all.flatMap(({ kind, text }) => (kind === wanted ? text : [])).join(' '),
    );
  const [complaints, known] = [ideasIn('reason'), ideasIn('history')];
  return names
    .filter(
      ({ isSymptom, ideas }) =>
        isSymptom && shareWithin(ideas, complaints) === 1,
    )
    .flatMap((symptom) => {
      const spelled = spelledOut(symptom.text);
      const [cause, another] = names.filter(
        (name) => name !== symptom && complaintsOf(name.text)?.test(spelled),
      );
      if (!cause || another || cause.isSymptom) return [];
      const isOld = termsIn(cause.text, 'chronic condition').some(({ term }) =>
        known.has(term.name),
      );
      return isOld ? [] : [[symptom, cause]];
    });
}

/** One name for each real problem, however many ways it was called. */
export function settledNames(
  decisions: CheckedFact[],
  all: CheckedFact[],
): Map<string, string> {
  const names = [
    ...new Set(decisions.flatMap(({ problem }) => problem ?? [])),
  ].map(readName);
  const certain = new Set(
    decisions
      .filter(({ kind, doubt }) => kind === 'diagnosis' && !doubt)
      .map(({ problem }) => problem),
  );
  // A certain diagnosis never lends its certainty to a fuller, suspected one.
  const mayMerge = (name: ProblemName, other: ProblemName) =>
    givesWayTo(name, other) &&
    (name.isSymptom || !certain.has(name.text) || certain.has(other.text));
  const mergedInto = new Map(explained(names, all));
  for (const name of names.toSorted((a, b) => a.text.length - b.text.length)) {
    const into = names.find(
      (other) =>
        other !== name && !mergedInto.has(other) && mayMerge(name, other),
    );
    if (into) mergedInto.set(name, into);
  }
  const withSide = sideAdder(all);
  const settle = (name: ProblemName): string => {
    const into = mergedInto.get(name);
    return into ? settle(into) : withSide(name.text);
  };
  return new Map(names.map((name) => [name.text, settle(name)]));
}
