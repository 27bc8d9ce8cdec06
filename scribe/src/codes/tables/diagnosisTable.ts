import type { CodeTable } from '@chartwren/core';

export interface Row {
  code: string;
  label: string;
}

/** One name for a condition. All of its words must be said, in any order. */
export interface Term {
  words: string[];
  /** Whole codes, or the beginnings of codes. */
  codes: string[];
  /** From the starter table, whose names are those that clinics use. */
  isOurs: boolean;
}

/** ICD-10-CM as it stands on one date. It holds only billable codes. */
export interface DiagnosisTable {
  info: CodeTable;
  row(code: string): Row | undefined;
  rowsUnder(prefix: string): Row[];
  /** At least every term that can be made of these words. */
  termsFor(words: string[]): Term[];
  /** The codes and ranges that a code's Excludes1 notes name. */
  excludedBy(code: string): string[];
}

/** The edition that applies from 1 October is named after the next year. */
export function fiscalYear(date: string): number {
  return Number(date.slice(0, 4)) + (date.slice(5) >= '10-01' ? 1 : 0);
}

export function withDot(code: string): string {
  const bare = code.replace('.', '');
  return bare.length > 3 ? `${bare.slice(0, 3)}.${bare.slice(3)}` : bare;
}
