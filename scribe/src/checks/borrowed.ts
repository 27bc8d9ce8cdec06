import { findDrugs } from '../drugs/lexicon';
import type { Line } from '../findings/finding';
import type { Claim } from './claim';
import { OTHER_PERSON } from './people';
import { linesIn, textIn, turnOf } from './talk/passage';
import { lastPerson, speaksForPatient } from './talk/referents';
import { CONDITIONS, termsIn } from './terms';

const OF_SELF = new RegExp(
  `\\b(?:i(?! (?:think|mean|guess|believe|know))|me|mine|myself|my(?! (?:\\w+ )?${OTHER_PERSON}\\b))\\b`,
  'i',
);
const ASKS_FOR_DRUGS = /\b(?:medic(?:ation|ine)s?|meds|pills|tak(?:e|ing))\b/i;
const ASKS_FOR_HISTORY =
  /\b(?:problems|conditions|surger|operations|illnesses)/i;
const OF_A_RELATIVE = /^(?!Family)[\w ]+: (?!.*\bno\b)/i;
const SHARED = /\b(?:like|too|also|same|both|we|runs in)\b/i;

function isIllnessOrCare({ kind, text }: Claim): boolean {
  if (/^(?:No|Never|Does not|Takes no|Has never)\b/.test(text)) return false;
  return kind === 'story'
    ? findDrugs(text).length + termsIn(text, ...CONDITIONS).length > 0 &&
        !new RegExp(`\\b${OTHER_PERSON}\\b`, 'i').test(text)
    : kind === 'medication' || kind === 'history';
}

/**
 * An illness or drug told with no "I" is a relative's too, if the turn proves to
 * be about one whom it never names, or the patient takes nothing.
 */
export function withoutBorrowedHistory(
  claims: Claim[],
  lines: Line[],
): Claim[] {
  const takesNone = claims.some(
    ({ text, doubt }) => !doubt && text === 'Takes no medications.',
  );
  const kinLines = new Set(
    claims
      .filter(({ kind, text }) => kind === 'family' && OF_A_RELATIVE.test(text))
      .flatMap(({ first, last }) => [first, last]),
  );
  return claims.flatMap((claim) => {
    const { last } = claim;
    if (lines[last]?.role !== 'patient' || !isIllnessOrCare(claim))
      return claim;
    const turn = turnOf(lines, last);
    const told = textIn(lines, {
      first: Math.max(claim.first, turn.first),
      last,
    });
    const question = lines[turn.first - 1]?.text ?? '';
    if (
      OF_SELF.test(told) ||
      SHARED.test(told) ||
      ASKS_FOR_DRUGS.test(question) ||
      findDrugs(question).length > 0
    )
      return claim;
    const isDisowned =
      takesNone &&
      (claim.kind === 'medication' || findDrugs(claim.text).length > 0);
    const isUnnamed = !lastPerson(textIn(lines, turn));
    if (!isDisowned && (!isUnnamed || ASKS_FOR_HISTORY.test(question)))
      return claim;
    const breath = linesIn(lines, { ...turn, last });
    const own = breath.findLastIndex(([, { text }]) => OF_SELF.test(text));
    const isWithKin = breath.slice(own + 1).some(([at]) => kinLines.has(at));
    if (!isWithKin || speaksForPatient(lines, last)) return claim;
    return isUnnamed && takesNone
      ? []
      : { ...claim, doubt: 'This may have been said of someone else.' };
  });
}
