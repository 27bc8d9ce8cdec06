import type { CodeQuestion, Utterance } from '@chartwren/core';
import type { NoteReading } from '../noteReading';
import type { DiagnosisTable, Row } from '../tables/diagnosisTable';
import type { Match } from './matchTerms';

/** What a visit is coded from. */
export interface Visit {
  reading: NoteReading;
  utterances: Utterance[];
  table: DiagnosisTable;
  /** Utterances that may be coded though no sentence of the note cites them. */
  unsettled: number[];
}

/** A diagnosis code on its way to being suggested. */
export interface Coded extends Row {
  basis: string;
  evidence: number[];
  question?: CodeQuestion;
  warning?: string;
}

export function codedFrom(
  matches: Match[],
  source: Pick<Coded, 'basis' | 'evidence' | 'warning'>,
): Coded[] {
  return matches.flatMap(({ rows, question }) =>
    rows.map(({ code, label }) => ({ code, label, question, ...source })),
  );
}

/** The first of each code, with the evidence of all. */
export function distinctCodes(all: Coded[]): Coded[] {
  const byCode = new Map<string, Coded>();
  for (const coded of all) {
    const first = byCode.get(coded.code) ?? coded;
    const evidence = new Set([...first.evidence, ...coded.evidence]);
    byCode.set(coded.code, {
      ...first,
      evidence: [...evidence].sort((a, b) => a - b),
    });
  }
  return [...byCode.values()];
}
