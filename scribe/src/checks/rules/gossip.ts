import { findDrugs } from '../../drugs/lexicon';
import { OUTSIDER } from '../people';
import { linesIn } from '../talk/passage';
import { whose } from '../talk/whose';
import { CONDITIONS, termsIn } from '../terms';
import type { Check } from './fault';
import { BEARS_ON_PATIENT } from './owner';

const ACQUAINTANCE = new RegExp(
  `\\b(?:friend|buddy|neighbou?r|${OUTSIDER})\\b`,
  'i',
);
/** A friend's drug that the patient took is the patient's affair. */
const TAKES_PART =
  /\b(?:t(?:ook|akes?|aking|ried)|us(?:es|ed|ing)|borrow|g[eo]ts?\b|b(?:uy|ought)|obtain|shar|from)/i;
const UNSURE = 0.5;

function ailmentsIn(text: string) {
  return [...findDrugs(text), ...termsIn(text, ...CONDITIONS)];
}

/** An acquaintance's illness or drug stays out, though it explains the patient's week. */
export const checkGossip: Check = (finding, lines) => {
  const { kind, text, confidence } = finding;
  if (
    (kind !== 'story' && kind !== 'social') ||
    confidence >= UNSURE ||
    !ACQUAINTANCE.test(text) ||
    ailmentsIn(text).length === 0 ||
    TAKES_PART.test(text) ||
    BEARS_ON_PATIENT.test(text.replace(/^Lives/, ''))
  )
    return undefined;
  const owners = linesIn(lines, finding).flatMap(([at, line]) =>
    ailmentsIn(line.text).map(({ start, end }) => whose(lines, at, start, end)),
  );
  return owners.length > 0 && owners.every(Boolean)
    ? { doubt: "This is another person's affair.", mend: [] }
    : undefined;
};
