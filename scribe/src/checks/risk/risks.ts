import type { FactKind } from '@chartwren/core';
import { findDrugs } from '../../drugs/lexicon';
import type { Finding, Line } from '../../findings/finding';
import { drugActionsOf, type Claim } from '../claim';
import { spokenDrugs } from '../talk/spokenDrugs';
import { signsOf } from './signs';
import { likelyVerdicts } from './verdicts';

/** A greater chance of being wrong is worth a clinician's look. */
const RISKY = 0.33;
/** What feeds a list has strict checks of its own, and a mark silences its codes and cautions. */
const RISKY_IF_LISTED = 0.6;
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

/** The talk gives this very action and dose, so its cautions must not wait for a mark to be cleared. */
function isOrderAsSpoken(claim: Claim, lines: Line[]): boolean {
  const [order, another] = drugActionsOf(claim);
  const [said, also] = spokenDrugs(lines, claim);
  return (
    Boolean(order?.dose && !another && !also) &&
    !claim.text.includes(' then ') &&
    said?.intent === order?.action &&
    said?.dose === order?.dose
  );
}

/** It runs last, so that such a mark undoes no correction. */
export function withRisksMarked(claims: Claim[], lines: Line[]): Claim[] {
  return claims.map((claim) =>
    !claim.doubt && isRisky(claim) && !isOrderAsSpoken(claim, lines)
      ? { ...claim, doubt: 'This may misread what was said.' }
      : claim,
  );
}
