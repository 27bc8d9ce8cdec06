import type {
  Suggestions,
  Template,
  Visit,
  VisitDetail,
} from '@chartwren/core';
import type { PatientHistory } from '@chartwren/scribe/history';
import type { ReviewSource } from '@chartwren/scribe/review';
import type { Mender } from '@chartwren/scribe/speech/talk';
import type { Owner } from '../storage/owner';

export type ReviewInput = Omit<ReviewSource, 'terminology'>;

export interface VisitHistory extends PatientHistory {
  /** Some of the chart could not be read. */
  incomplete?: boolean;
}

/** What visits need from the other subjects, which in turn build on visits. */
export interface VisitLinks {
  /** That template, or the clinician's default if there is no such one. */
  template(owner: Owner, id?: string): Template;
  mend: Mender;
  review(input: ReviewInput): Suggestions;
  reviewFailed(error: unknown): void;
  /** Throws unless the accepted codes may be signed for that date. */
  requireValidCodes(codes: Suggestions['codes'], date: string): void;
  /** What the chart and earlier final notes say of the visit's patient. */
  history(owner: Owner, visit: Visit): Promise<VisitHistory>;
  /** Some of the note may have reached the EMR. */
  syncBegun(owner: Owner, visitId: string): boolean;
  extras(
    owner: Owner,
    visitId: string,
  ): Pick<VisitDetail, 'emrEntries' | 'addenda'>;
}
