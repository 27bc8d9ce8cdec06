import { OUTSIDER } from '../people';
import { ailmentsIn } from '../talk/consultations';
import { linesIn } from '../talk/passage';
import { whose } from '../talk/whose';
import { CONDITIONS } from '../terms';
import type { Check } from './fault';
import { BEARS_ON_PATIENT } from './owner';

const ACQUAINTANCE = new RegExp(
  `\\b(?:friend|buddy|neighbou?r|${OUTSIDER})\\b`,
  'i',
);
/** A drug that was shared, or an illness that may be caught, is the patient's affair. */
const TAKES_PART =
  /\b(?:t(?:ook|akes?|aking|ried)|us(?:es|ed|ing)|borrow|g[eo]ts?\b|b(?:uy|ought)|shar|from|sex|kiss|HIV|mono|hepatitis|shingles|pox|mening|herpes)/i;
const UNSURE = 0.5;

/** An acquaintance's illness or drug stays out, though it explains the patient's week. */
export const checkGossip: Check = (finding, lines) => {
  const { kind, text, confidence } = finding;
  if (
    (kind !== 'story' && kind !== 'social') ||
    confidence >= UNSURE ||
    !ACQUAINTANCE.test(text) ||
    ailmentsIn(text, ...CONDITIONS).length === 0 ||
    TAKES_PART.test(text) ||
    BEARS_ON_PATIENT.test(text.replace(/^Lives/, ''))
  )
    return undefined;
  const owners = linesIn(lines, finding).flatMap(([at, line]) =>
    ailmentsIn(line.text, ...CONDITIONS).map(({ start, end }) =>
      whose(lines, at, start, end),
    ),
  );
  return owners.length > 0 && owners.every(Boolean)
    ? { doubt: "This is another person's affair.", mend: [] }
    : undefined;
};
