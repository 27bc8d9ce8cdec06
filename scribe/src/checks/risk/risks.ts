import type { FactKind } from '@chartwren/core';
import { findDrugs } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import type { Claim } from '../claim';
import { signsOf } from './signs';
import { likelyVerdicts } from './verdicts';

/** A greater chance of being wrong is worth a clinician's look. */
const RISKY = 0.5;
/** What feeds a list has strict checks of its own, and a mark silences its codes and cautions. */
const RISKY_IF_LISTED = 0.7;
const LISTED: FactKind[] = ['allergy', 'family', 'diagnosis'];

/** Weighs a finding as the writer proposed it, before any check rewords it. */
export function withRisk(
  finding: Finding,
  lines: Line[],
): Finding & Pick<Claim, 'verdicts'> {
  const { chances } = finding;
  if (!chances) return finding;
  return {
    ...finding,
    verdicts: likelyVerdicts(signsOf(finding, chances, lines)),
  };
}

function isRisky({ kind, text, confidence, verdicts }: Claim): boolean {
  const risk = verdicts?.wrong ?? 0;
  // A check that put the speaker's own words in its place left it certain.
  if (confidence === 1 || risk <= RISKY) return false;
  // A bare problem name has been held against the talk whole.
  if (!text) return false;
  const isListed = LISTED.includes(kind) || findDrugs(text).length > 0;
  return !isListed || risk > RISKY_IF_LISTED;
}

/** It runs last, so that such a mark undoes no correction. */
export function withRisksMarked(claims: Claim[]): Claim[] {
  return claims.map((claim) =>
    !claim.doubt && isRisky(claim)
      ? { ...claim, doubt: 'This may misread what was said.' }
      : claim,
  );
}
