import type { FactKind } from '@chartwren/core';
import { findDrugs } from '../../drugs/lexicon';
import type { Line } from '../../findings/finding';
import { drugActionsOf, type Claim } from '../claim';
import { isAllergyAsSpoken } from '../rules/reaction';
import { spokenDrugs } from '../talk/spokenDrugs';

/** A greater chance of doing harm is worth a clinician's look. */
const RISKY = 0.15;
/** What feeds a list has strict checks of its own, and a mark keeps it off the list. */
const RISKY_IF_LISTED = 0.6;
const LISTED: FactKind[] = ['reason', 'allergy', 'family', 'diagnosis'];
/** What is this likely to be unfit, and was too weighty to drop, is worth a look too. */
const GARBLED = 0.55;

function isRisky({ kind, text, confidence, verdicts }: Claim): boolean {
  // A check that put the speaker's own words in its place left it certain.
  if (!verdicts || confidence === 1) return false;
  // A bare problem name has been held against the talk whole.
  if (!text) return false;
  if (LISTED.includes(kind) || findDrugs(text).length > 0)
    return verdicts.harmful > RISKY_IF_LISTED;
  return verdicts.harmful > RISKY || verdicts.unfit > GARBLED;
}

/** The talk gives this very action and dose, whatever the critic fears. */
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
    !claim.doubt &&
    isRisky(claim) &&
    !isOrderAsSpoken(claim, lines) &&
    !isAllergyAsSpoken(claim, lines)
      ? { ...claim, doubt: 'This may misread what was said.' }
      : claim,
  );
}
