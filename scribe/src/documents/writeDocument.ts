import type { DocumentKind, LetterDetails, Note } from '@chartwren/core';
import { standingFacts } from '../note/standingFacts';
import { absenceNote } from './absenceNote';
import { patientInstructions } from './patientInstructions';
import { referralLetter } from './referralLetter';

export interface DocumentDetails extends LetterDetails {
  clinician: string;
  /** The day of the visit, as YYYY-MM-DD. */
  date: string;
}

/**
 * A document's text, from what the note states as it stands. The patient is
 * named only when it is copied or printed, so Change patient cannot leave a
 * wrong name in it.
 */
export function writeDocument(
  kind: DocumentKind,
  note: Note,
  details: DocumentDetails,
): string {
  const facts = standingFacts(note);
  switch (kind) {
    case 'instructions':
      return patientInstructions(facts);
    case 'referral':
      return referralLetter(note, facts, details);
    case 'absence':
      return absenceNote(facts, details);
  }
}
