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
const ASKS_FOR_OWN =
  /\b(?:medic(?:ation|ine)s?|meds|pills|tak(?:e|ing)|problems|conditions|surger\w+)\b/i;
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
 * Someone who takes nothing tells of a drug, with no "I", in one breath with a
 * relative's illness. The drug is the relative's, as is the care told beside it.
 */
export function withoutBorrowedHistory(
  claims: Claim[],
  lines: Line[],
): Claim[] {
  const takesNone = claims.some(
    ({ text, doubt }) => !doubt && text === 'Takes no medications.',
  );
  if (!takesNone) return claims;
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
      ASKS_FOR_OWN.test(question) ||
      findDrugs(question).length > 0
    )
      return claim;
    const isUnnamed = !lastPerson(textIn(lines, turn));
    if (!isUnnamed && findDrugs(claim.text).length === 0) return claim;
    const breath = linesIn(lines, { ...turn, last });
    const own = breath.findLastIndex(([, { text }]) => OF_SELF.test(text));
    const isWithKin = breath.slice(own + 1).some(([at]) => kinLines.has(at));
    if (!isWithKin || speaksForPatient(lines, last)) return claim;
    return isUnnamed
      ? []
      : { ...claim, doubt: 'This may have been said of someone else.' };
  });
}
