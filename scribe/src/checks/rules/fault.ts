import type { Finding, Line } from '../../findings/finding';

export interface Fault {
  /** What is wrong, as a sentence for the clinician. */
  doubt: string;
  /** What takes the finding's place; none drops it. Without this it is marked. */
  mend?: Finding[];
}

/** A writer this unsure of something that was not heard made it up. */
export const GUESSED = 0.3;

export type Check = (finding: Finding, lines: Line[]) => Fault | undefined;

export function firstFault<T>(
  items: T[],
  faultOf: (item: T) => Fault | undefined,
): Fault | undefined {
  for (const item of items) {
    const fault = faultOf(item);
    if (fault) return fault;
  }
  return undefined;
}
