import { items, lazy, readTable } from '../../tables';
import { spokenPart, withoutSide } from '../diagnoses/titles';
import { wordsOf } from '../diagnoses/vocabulary';
import {
  fiscalYear,
  type DiagnosisTable,
  type Row,
  type Term,
} from './diagnosisTable';

/** The fiscal years that the starter table was checked against. */
const STARTER_YEARS = { first: 2026, last: 2027 };

/** Only the long bones' titles tell closed fractures from open ones later on. */
function encounterWordings({ code, label }: Row): string[] {
  if (!/fracture/i.test(label)) {
    return ['initial encounter', 'subsequent encounter', 'sequela'];
  }
  const closed = /^S(?!52\.52)[578]2/.test(code) ? 'closed ' : '';
  return [
    'initial encounter for closed fracture',
    `subsequent encounter for ${closed}fracture with routine healing`,
    'sequela',
  ];
}

function wordingsOf(slot: string, count: number): string[] {
  if (slot.includes('/')) return slot.split('/');
  const sides = ['right', 'left', 'bilateral'].slice(0, count - 1);
  return [...sides, 'unspecified'].map((side) =>
    slot === 'side' || side === 'bilateral' ? side : `${side} ${slot}`,
  );
}

function family(pattern: string, title: string): Row[] {
  const digits = /\[(.+)\]/.exec(pattern)?.[1];
  const slot = /\{(.+)\}/.exec(title)?.[1];
  if (!digits || !slot) return [{ code: pattern, label: title }];
  const members = digits.split(digits.includes(',') ? ',' : '');
  const wordings = wordingsOf(slot, members.length);
  return members.map((member, at) => ({
    code: pattern.replace(`[${digits}]`, member),
    label: title.replace(`{${slot}}`, wordings[at] ?? ''),
  }));
}

function withEncounters({ code, label }: Row): Row[] {
  if (!code.endsWith('+')) return [{ code, label }];
  const wordings = encounterWordings({ code, label });
  return [...'ADS'].map((seventh, at) => ({
    code: code.replace('+', seventh),
    label: `${label}, ${wordings[at]}`,
  }));
}

const entries = lazy(() =>
  readTable('codes/diagnoses.tsv', ['code', 'title', 'names', 'year']).map(
    ({ code, title, names, year }) => {
      const members = family(code, title);
      const titled = spokenPart(members[0]?.label ?? '');
      const byTitle = members.length > 1 ? withoutSide(titled) : titled;
      return {
        rows: members.flatMap(withEncounters),
        names: names.startsWith('=')
          ? items(names.slice(1))
          : [byTitle, ...items(names)],
        year: Number(year),
      };
    },
  ),
);

/** "knee/hip pain" is "knee pain" and "hip pain". */
function spelledOut(name: string): string[] {
  if (!name.includes('/')) return [name];
  return name
    .split(' ')
    .reduce(
      (starts, choice) =>
        starts.flatMap((start) =>
          choice.split('/').map((word) => `${start} ${word}`),
        ),
      [''],
    );
}

export const termsByFirstWord = lazy(() => {
  const index = new Map<string, Term[]>();
  for (const { rows, names } of entries()) {
    const codes = rows.map(({ code }) => code);
    for (const words of names.flatMap(spelledOut).map(wordsOf)) {
      const [first = ''] = words;
      const terms = index.get(first) ?? [];
      terms.push({ words, codes, isOurs: true });
      index.set(first, terms);
    }
  }
  return index;
});

export function starterTerms(words: string[]): Term[] {
  return words.flatMap((word) => termsByFirstWord().get(word) ?? []);
}

/** The codes with a title or name in which each of `beginnings` starts a word. */
export function starterCodesNamed(beginnings: RegExp[]): string[] {
  return entries().flatMap(({ rows, names }) =>
    rows
      .filter(({ label }) => {
        const text = `${label} ${names.join(' ')}`;
        return beginnings.every((beginning) => beginning.test(text));
      })
      .map(({ code }) => code),
  );
}

const rowsByYear = new Map<number, Map<string, Row>>();

function rowsOf(year: number): Map<string, Row> {
  const rows =
    rowsByYear.get(year) ??
    new Map(
      entries()
        .filter((entry) => !entry.year || entry.year === year)
        .flatMap((entry) => entry.rows.map((row) => [row.code, row] as const)),
    );
  rowsByYear.set(year, rows);
  return rows;
}

export function starterDiagnoses(date: string): DiagnosisTable {
  const { first, last } = STARTER_YEARS;
  const year = Math.min(last, Math.max(first, fiscalYear(date)));
  const rows = rowsOf(year);
  return {
    info: {
      system: 'ICD-10-CM',
      source: 'starter',
      edition: `FY${year}`,
      codes: rows.size,
      current: year === fiscalYear(date),
    },
    row: (code) => rows.get(code),
    rowsUnder(prefix) {
      const exact = rows.get(prefix);
      if (exact) return [exact];
      return [...rows.values()].filter(({ code }) => code.startsWith(prefix));
    },
    termsFor: starterTerms,
    excludedBy: () => [],
  };
}
