// Sheets and their reviews, as corpus/GUIDE.md describes them.

import { ChartwrenError } from '@chartwren/core';
import type { Finding, Line } from '@chartwren/scribe/findings/finding';
import { labelRow, talkRow, type Judgement } from './labelledVisits';

const GRADE = /^(\d+) ([0-3])([0-2])[0-2]\b/;
const STRUCK_OUT = '> -';

export function sheetOf(lines: Line[], findings: Finding[]): string {
  const rows = lines.flatMap((line, index) => [
    talkRow(line, index),
    ...findings.flatMap((finding, at) =>
      finding.last === index ? `  #${at + 1} ${labelRow(finding)}` : [],
    ),
  ]);
  return `${rows.join('\n')}\n`;
}

function judgementOf(
  truth: number,
  wording: number,
  isStruckOut: boolean,
): Judgement {
  if (truth >= 2) return 'wrong';
  const isSound = isStruckOut ? wording < 2 : truth + wording === 0;
  return isSound ? 'extra' : 'poor';
}

/** The corpus's rows for a reviewed sheet. They hold no talk. */
export function labelsOf(sheet: string, review: string): string[] {
  const findings = new Map(
    [...sheet.matchAll(/^ {2}#(\d+) (.*)$/gm)].map(([, at, row]) => [at, row]),
  );
  const rows = review.trim().split(/\s*\n\s*/);
  const labels = rows.flatMap((row, index) => {
    if (row === STRUCK_OUT) return [];
    if (/^[>+] /.test(row)) return row.slice(2);
    const [, number, truth, wording] = GRADE.exec(row) ?? [];
    const label = findings.get(number);
    if (!label)
      throw new ChartwrenError('invalid_input', `Grades no finding: ${row}`);
    const next = rows[index + 1];
    if (!next?.startsWith('>')) return label;
    const isStruckOut = next === STRUCK_OUT;
    return `${judgementOf(Number(truth), Number(wording), isStruckOut)} ${label}`;
  });
  const graded = new Set(rows.map((row) => GRADE.exec(row)?.[1]));
  const skipped = [...findings.keys()].find((number) => !graded.has(number));
  if (skipped)
    throw new ChartwrenError(
      'invalid_input',
      `Finding ${skipped} has no grade.`,
    );
  return labels;
}
