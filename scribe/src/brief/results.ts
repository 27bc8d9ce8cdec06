import { items, lazy, readTable } from '../tables';
import { firstOfEach, type Result } from './chart';
import { problemOfKind, type WeighedProblem } from './problems';
import { clipped, elapsed, shortName } from './wording';

/** A result this much older than the chart's newest no longer describes it. */
const STALE_MONTHS = 24;
const ADULT_AGE = 18;

const numbers = (cell: string): number[] => items(cell, '/').map(Number);

const tests = lazy(() =>
  readTable('brief/tests.tsv', [
    'id',
    'name',
    'loinc',
    'pattern',
    'units',
    'unitShown',
    'urgentBelow',
    'lowBelow',
    'highFrom',
    'urgentFrom',
    'trend',
    'adults',
    'explainedBy',
  ]).map((row, order) => ({
    ...row,
    order,
    loinc: items(row.loinc),
    pattern: new RegExp(row.pattern, 'i'),
    units: new RegExp(`^(?:${row.units})$`, 'i'),
  })),
);
type Test = ReturnType<typeof tests>[number];

const goals = lazy(() =>
  readTable('brief/goals.tsv', ['test', 'from', 'with', 'action', 'words']),
);

/** The latest value of a test, where it is abnormal or off its goal. */
export interface Concern {
  result: Result;
  name: string;
  /** Such as "A1c 8.6%". */
  reading: string;
  /** Such as "up from 7.8%". */
  trend: { text: string; source: string; worse: boolean } | null;
  urgent: boolean;
  /** The test has urgent limits, so a worsening value is a matter of safety. */
  vital: boolean;
  /** A listed problem accounts for it. */
  explained: boolean;
  goal: { action: string; words: string } | null;
}

export function judgedLoincCodes(): string[] {
  return tests().flatMap(({ loinc }) => loinc);
}

/** A coded result is never matched by name: urine has a "glucose" too. */
export function testOf({ loinc, text }: Result): Test | undefined {
  return tests().find((test) =>
    loinc.length
      ? loinc.some((code) => test.loinc.includes(code))
      : test.pattern.test(text),
  );
}

/** Instruments report more digits than anyone reads. */
function rounded(value = NaN): string {
  const size = Math.abs(value);
  if (Number.isInteger(value)) return String(value);
  if (size < 1) return String(Number(value.toPrecision(2)));
  return value.toFixed(size < 20 ? 1 : 0);
}

const reaches = ({ values }: Result, limits: string): boolean =>
  numbers(limits).some((limit, at) => Number(rounded(values[at])) >= limit);

const isUnder = ({ values }: Result, limits: string): boolean =>
  numbers(limits).some((limit, at) => Number(rounded(values[at])) < limit);

const inUsualUnit = ({ unit }: Result, test: Test): boolean =>
  !unit || test.units.test(unit);

function valueOf(result: Result, test: Test | undefined): string {
  const { values, words, unit } = result;
  const value = words ? clipped(words) : values.map(rounded).join('/');
  if (!values.length) return value;
  if (test && inUsualUnit(result, test)) return value + test.unitShown;
  return `${value} ${unit ?? ''}`.trim();
}

function trendOf(result: Result, all: Result[], test: Test): Concern['trend'] {
  const before = all.find(
    (other) =>
      other.date !== result.date &&
      testOf(other) === test &&
      inUsualUnit(other, test),
  );
  const change = (result.values[0] ?? NaN) - (before?.values[0] ?? NaN);
  if (!before || !(Math.abs(change) >= Number(test.trend))) return null;
  const text = `${change > 0 ? 'up' : 'down'} from ${valueOf(before, test)}`;
  const worse = isUnder(result, test.lowBelow) ? change < 0 : change > 0;
  return { text, source: before.source, worse };
}

function goalMissed(result: Result, test: Test, problems: WeighedProblem[]) {
  const goal = goals().find(
    (row) =>
      row.test === test.id &&
      (!row.with || problemOfKind(problems, items(row.with))),
  );
  return goal && reaches(result, goal.from) ? goal : null;
}

/** Urgent ones first. `results` are newest first. */
export function findConcerns(
  results: Result[],
  problems: WeighedProblem[],
  age: number | null,
): Concern[] {
  const last = tests().length;
  const newest = results[0]?.date;
  const isChild = age !== null && age < ADULT_AGE;
  const recent = results
    .filter(
      ({ date }) =>
        !date || !newest || elapsed(date, newest, 'month') < STALE_MONTHS,
    )
    .map((result) => ({ result, test: testOf(result) }));

  return firstOfEach(
    recent,
    ({ result, test }) => test?.id ?? result.loinc[0] ?? result.text,
  )
    .toSorted((a, b) => (a.test?.order ?? last) - (b.test?.order ?? last))
    .flatMap(({ result, test }): Concern[] => {
      const limits =
        test && inUsualUnit(result, test) && !(test.adults && isChild)
          ? test
          : undefined;
      const outside = (low = '', high = '') =>
        isUnder(result, low) || reaches(result, high);
      const urgent =
        result.flag === 'critical' ||
        outside(limits?.urgentBelow, limits?.urgentFrom);
      const abnormal = result.flag
        ? result.flag !== 'normal'
        : outside(limits?.lowBelow, limits?.highFrom);
      const goal = limits ? goalMissed(result, limits, problems) : null;
      if (!urgent && !abnormal && !goal) return [];

      const name = test?.name ?? shortName(result.text);
      const reading = `${name} ${valueOf(result, test) || 'abnormal'}`;
      const trend = limits ? trendOf(result, results, limits) : null;
      const vital = Boolean(test?.urgentBelow || test?.urgentFrom);
      const cause = problemOfKind(problems, items(test?.explainedBy ?? ''));
      const explained = cause !== undefined;
      return [{ result, name, reading, trend, urgent, vital, explained, goal }];
    })
    .toSorted((a, b) => Number(b.urgent) - Number(a.urgent));
}
