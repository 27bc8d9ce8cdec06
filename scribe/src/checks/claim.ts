import type { Finding } from '../findings/finding';
import { readDrugActions } from '../note/reading/drugActions';
import type { ByVerdict } from './risk/verdicts';
import { remembered } from './talk/passage';

/** A finding that has been held against the talk. */
export interface Claim extends Finding {
  /** Why it is marked, as a sentence for the clinician. */
  doubt: string | null;
  /** What a reviewer would probably say of it, as the writer proposed it. */
  verdicts?: ByVerdict;
}

export const drugActionsOf = remembered((finding: Finding) =>
  readDrugActions([{ ...finding, evidence: [finding.first] }]),
);
