import type { FactKind, Role } from '@chartwren/core';
import type { Verdicts } from './critic';

/** A sentence or clause of talk: the unit that the writer reads and cites. */
export interface Line {
  role: Role;
  text: string;
  /** The index of the utterance that it is part of. */
  utterance: number;
}

/** One clinical sentence as a writer proposed it, before any check. */
export interface Finding {
  kind: FactKind;
  text: string;
  problem: string | null;
  /** The lines that it cites, both included, counted over the whole visit. */
  first: number;
  last: number;
  /** It replaces something said earlier. */
  corrects: boolean;
  /** The probability of its least likely token. */
  confidence: number;
  /** From the built-in writer: what a reviewer would probably say of it. */
  verdicts?: Verdicts;
}
