import { findDrugs } from '../drugs/lexicon';
import { items, lazy, readTable } from '../tables';
import { firstOfEach, type Medication, type Problem } from './chart';
import { elapsed, shortName } from './wording';

const WEIGHTS = ['major', 'passing', 'usual', 'minor', 'social'] as const;
export type Weight = (typeof WEIGHTS)[number];

export interface WeighedProblem extends Problem {
  name: string;
  /** Its row in the table of conditions, by which other rules name it. */
  kind: string | null;
  weight: Weight;
  treatedWith: string[];
}

const conditions = lazy(() =>
  readTable('brief/conditions.tsv', [
    'id',
    'weight',
    'one',
    'pattern',
    'icd10',
    'drugs',
    'replacedBy',
  ]).map((row, order) => ({
    ...row,
    order,
    weight: row.weight as Weight | 'none',
    pattern: new RegExp(row.pattern, 'i'),
    icd10: row.icd10 ? new RegExp(row.icd10) : null,
  })),
);

function ruleFor({ text, icd10 }: Pick<Problem, 'text' | 'icd10'>) {
  const names = [text, shortName(text)];
  return (
    conditions().find((rule) => icd10.some((code) => rule.icd10?.test(code))) ??
    conditions().find((rule) => names.some((name) => rule.pattern.test(name)))
  );
}

/** The kind of a problem that a patient can have only once, such as diabetes. */
export function singleKindOf(text: string): string | undefined {
  const rule = ruleFor({ text, icd10: [] });
  return rule?.one ? rule.id : undefined;
}

/** The problems that still matter, weightiest first, each named once. */
export function weighProblems(
  problems: Problem[],
  today: string,
): WeighedProblem[] {
  const last = conditions().length;
  const matched = problems
    .map((problem) => ({ problem, rule: ruleFor(problem) }))
    .toSorted(
      (a, b) =>
        (a.rule?.order ?? last) - (b.rule?.order ?? last) ||
        Number(b.problem.ongoing) - Number(a.problem.ongoing),
    );
  const kinds = new Set(matched.map(({ rule }) => rule?.id));
  return firstOfEach(matched, ({ problem, rule }) =>
    rule?.one ? rule.id : shortName(problem.text),
  )
    .flatMap(({ problem, rule }) => {
      const weight = rule?.weight ?? (problem.ongoing ? 'usual' : 'minor');
      const passes =
        weight === 'passing' ||
        weight === 'social' ||
        (!rule && !problem.ongoing);
      const isOld = problem.date && elapsed(problem.date, today, 'year') >= 1;
      if (weight === 'none' || (passes && isOld)) return [];
      if (rule?.replacedBy && kinds.has(rule.replacedBy)) return [];
      return {
        ...problem,
        name: shortName(problem.text),
        kind: rule?.id ?? null,
        weight,
        treatedWith: items(rule?.drugs ?? ''),
      };
    })
    .toSorted((a, b) => WEIGHTS.indexOf(a.weight) - WEIGHTS.indexOf(b.weight));
}

export function problemOfKind(
  problems: WeighedProblem[],
  kinds: string[],
): WeighedProblem | undefined {
  return problems.find(({ kind }) => kind && kinds.includes(kind));
}

/** The problem to list a drug with: the chart's word first, then its class. */
export function problemTreatedBy(
  { text, treats }: Medication,
  problems: WeighedProblem[],
): WeighedProblem | undefined {
  const kinds = findDrugs(text)
    .flatMap(({ classes, ingredients }) => [...classes, ...ingredients])
    .map((kind) => kind.toLowerCase());
  return (
    problems.find(({ source }) => treats.includes(source)) ??
    problems.find(({ treatedWith }) =>
      treatedWith.some((kind) => kinds.includes(kind)),
    )
  );
}
