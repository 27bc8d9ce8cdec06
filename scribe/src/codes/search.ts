import type { CodeEntry, CodeSystem } from '@chartwren/core';
import { drugNames } from '../drugs/drugTable';
import { codeName } from './diagnoses/codeName';
import { withDot, type Row } from './tables/diagnosisTable';
import { starterCodesNamed } from './tables/starterDiagnoses';
import { starterProcedures } from './tables/starterProcedures';
import type { Terminology } from './terminology';

export interface CodeSearch {
  q: string;
  system: CodeSystem;
  date: string;
}

const MOST_RESULTS = 30;
const ICD_CODE = /^[A-Z][\dA][\dA-Z]?\.?[\dA-Z]{0,4}$/;

function beginningsOf(q: string): string[] {
  return q.match(/\p{L}+|\d+/gu) ?? [];
}

function wordStarts(q: string): RegExp[] {
  return beginningsOf(q).map((word) => new RegExp(`\\b${word}`, 'i'));
}

function diagnoses({ q, date }: CodeSearch, terminology: Terminology): Row[] {
  const table = terminology.diagnosesOn(date);
  const typed = q.toUpperCase().replaceAll(' ', '');
  const isCode = ICD_CODE.test(typed) && /\d/.test(typed);
  const meant = codeName({ name: q }, table).flatMap(({ rows, question }) => [
    ...(question?.choices ?? []),
    ...rows,
  ]);
  const source = terminology.orderFileOn(date);
  const byWords = [
    ...starterCodesNamed(wordStarts(q)).flatMap(
      (code) => table.row(code) ?? [],
    ),
    ...(source
      ? terminology.imported.search(source, beginningsOf(q), 4 * MOST_RESULTS)
      : []),
  ];
  // A later phase of an injury goes last; a title that opens as typed, first.
  const rank = ({ label }: Row) =>
    2 * Number(/subsequent|sequela$/.test(label)) -
    Number(label.toLowerCase().startsWith(q.toLowerCase()));
  return [
    ...(isCode ? table.rowsUnder(withDot(typed)) : []),
    ...meant,
    ...byWords.sort((a, b) => rank(a) - rank(b)),
  ];
}

/** Codes whose everyday names fit, though their labels may not. */
function codesKnownAs(system: 'CPT' | 'RxNorm', q: string): string[] {
  if (system === 'CPT') {
    return starterProcedures()
      .filter(
        ({ words: [action, detail] }) =>
          action?.test(q) && (detail?.test(q) ?? true),
      )
      .map(({ code }) => code);
  }
  return drugNames()
    .filter(({ name }) => name.toLowerCase().startsWith(q.toLowerCase()))
    .sort((a, b) => a.tier - b.tier)
    .flatMap(({ concept }) => concept?.rxcui ?? []);
}

function others(
  system: 'CPT' | 'RxNorm',
  { q, date }: CodeSearch,
  terminology: Terminology,
): Row[] {
  const table = terminology.flatTable(system);
  const starts = wordStarts(q);
  const byWords = Array.isArray(table)
    ? table.filter(({ code, label }) =>
        starts.every((start) => start.test(`${code} ${label}`)),
      )
    : terminology.imported.search(table, beginningsOf(q), MOST_RESULTS);
  const known = [q, ...codesKnownAs(system, q)].flatMap(
    (code) => terminology.entry(system, code, date) ?? [],
  );
  return [...known, ...byWords];
}

/** Finds valid codes by number, by everyday name or by the words of a label. */
export function searchCodes(
  search: CodeSearch,
  terminology: Terminology,
): CodeEntry[] {
  const { system, q } = search;
  if (beginningsOf(q).length === 0) return [];
  const rows =
    system === 'ICD-10-CM'
      ? diagnoses(search, terminology)
      : others(system, search, terminology);
  const labels = new Map(rows.map(({ code, label }) => [code, label]));
  return [...labels]
    .slice(0, MOST_RESULTS)
    .map(([code, label]) => ({ system, code, label }));
}
