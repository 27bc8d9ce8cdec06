import type { Finding } from '../findings/finding';

/** A finding that has been held against the talk. */
export interface Claim extends Finding {
  /** Why it is marked, as a sentence for the clinician. */
  doubt: string | null;
}
