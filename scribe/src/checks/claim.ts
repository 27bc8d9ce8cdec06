import type { Finding } from '../findings/finding';
import { readDrugActions } from '../note/reading/drugActions';
import { remembered } from './talk/passage';

/** A finding that has been held against the talk. */
export interface Claim extends Finding {
  /** Why it is marked, as a sentence for the clinician. */
  doubt: string | null;
}

export const drugActionsOf = remembered((finding: Finding) =>
  readDrugActions([{ ...finding, evidence: [finding.first] }]),
);
