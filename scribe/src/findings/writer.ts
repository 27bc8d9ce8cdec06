import type { Finding, Line } from './finding';

/** All that a writer sees at one time. */
export interface Stretch {
  lines: Line[];
  /** The lines before this one were charted already, and are only context. */
  start: number;
  /** The problem that was under discussion when it began. */
  problem: string | null;
}

export interface Written {
  /** Their lines are counted within the stretch. */
  findings: Finding[];
  /** False when the writer ran out of room or went round in circles. */
  complete: boolean;
  /** Another writer stood in for the one that was asked. */
  fellBack?: boolean;
}

/** Turns a stretch of talk into findings, and remembers nothing of it. */
export interface Writer {
  /** Differs between writers that may answer differently. */
  id: string;
  write(stretch: Stretch): Promise<Written>;
}
