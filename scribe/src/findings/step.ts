import type { Utterance } from '@chartwren/core';
import type { Finding } from './finding';

/** A step that is given this many utterances always moves forward. */
export const STEP_UTTERANCES = 200;

/** Where reading stands. It names a problem: store it encrypted. */
export interface FindingsCheckpoint {
  /** The first utterance that the next step needs. */
  utterance: number;
  /** The number of that utterance's first line. */
  line: number;
  /** The first line that has not been read. */
  unread: number;
  /** The problem that was last under discussion. */
  problem: string | null;
}

export const FINDINGS_START: FindingsCheckpoint = {
  utterance: 0,
  line: 0,
  unread: 0,
  problem: null,
};

/** What was made of one stretch of talk. */
export interface Reading {
  /** A hash of the writer and of the talk it saw: store it encrypted. */
  key: string;
  /** The number of the first line that the writer saw. */
  line: number;
  /** A change to any later utterance leaves this reading as it is. */
  lastUtterance: number;
  findings: Finding[];
  /** The practice's model server failed, and the built-in writer stood in. */
  fellBack: boolean;
  after: FindingsCheckpoint;
}

export interface FindingsInput {
  checkpoint: FindingsCheckpoint;
  /** Those from `checkpoint.utterance` on; `STEP_UTTERANCES` are enough. */
  utterances: Utterance[];
  /** The visit ends with the last of these utterances. */
  final: boolean;
  /** Readings that `rewind` dropped. Unchanged stretches are taken from them. */
  known?: Reading[];
}

export interface FindingsOutput {
  checkpoint: FindingsCheckpoint;
  /** They follow the readings of earlier steps. */
  readings: Reading[];
  /** The step stopped at its bound on work: call again from its checkpoint. */
  more: boolean;
}

/** The outcome does not depend on how the utterances are divided into steps. */
export interface Reader {
  step(input: FindingsInput): Promise<FindingsOutput>;
}

/**
 * Goes back to before an utterance that changed, or that was added after a
 * final step. Regenerate rewinds to utterance 0.
 */
export function rewind(
  readings: Reading[],
  utterance: number,
): { kept: Reading[]; dropped: Reading[]; checkpoint: FindingsCheckpoint } {
  const kept = readings.filter(
    ({ lastUtterance }) => lastUtterance < utterance,
  );
  return {
    kept,
    dropped: readings.slice(kept.length),
    checkpoint: kept.at(-1)?.after ?? FINDINGS_START,
  };
}

export function findingsOf(readings: Reading[]): Finding[] {
  return readings.flatMap(({ findings }) => findings);
}

/** What a reader of the note must know about how the talk was read. */
export function readingNotices(readings: Reading[]): string[] {
  if (!readings.some(({ fellBack }) => fellBack)) return [];
  const share = readings.every(({ fellBack }) => fellBack) ? '' : 'part of ';
  return [
    `The practice's model server gave no usable answer, so the built-in writer wrote ${share}this note.`,
  ];
}
