import { findDrugs } from '../drugs/lexicon';
import type { Line } from '../findings/finding';
import type { Claim } from './claim';
import { OTHER_PERSON } from './people';
import { around, linesIn, only, textIn, turnOf } from './talk/passage';
import { lastPerson, speaksForPatient } from './talk/referents';
import { CONDITIONS, termsIn } from './terms';

const OF_SELF = new RegExp(
  `\\b(?:i(?! (?:think|mean|guess|believe|know))|me|mine|myself|my(?! (?:\\w+ )?${OTHER_PERSON}\\b))\\b`,
  'i',
);
const ASKS_FOR_DRUGS = /\b(?:medic(?:ation|ine)s?|meds|pills|tak(?:e|ing))\b/i;
const ASKS_FOR_HISTORY =
  /\b(?:problems|conditions|surger|operations|illnesses)/i;
const OF_ANYONE = /\byou(?:'re| are| end up| go) on\b/i;
const SHARED = /\b(?:like|too|also|same|both|we|runs in)\b/i;
const REACH = 4;

function isIllnessOrCare({ kind, text }: Claim): boolean {
  if (/^(?:No|Never|Does not|Takes no|Has never)\b/.test(text)) return false;
  return kind === 'story'
    ? findDrugs(text).length + termsIn(text, ...CONDITIONS).length > 0 &&
        !new RegExp(`\\b${OTHER_PERSON}\\b`, 'i').test(text)
    : kind === 'medication' || kind === 'history';
}

/**
 * An illness or drug told with no "I", in one breath with a relative's, is that
 * relative's too. So is a drug told that way by someone who takes nothing.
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
      .filter(({ kind, text }) => kind === 'family' && !/\bno\b/i.test(text))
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
    const end = OF_ANYONE.test(told) ? turn.last : last;
    const breath = linesIn(lines, { ...turn, last: end });
    const own = breath.findLastIndex(
      ([at, { text }]) => at < last && OF_SELF.test(text),
    );
    const kin = breath.slice(own + 1).some(([at]) => kinLines.has(at));
    const isNearAnother =
      isDisowned &&
      claim.kind === 'medication' &&
      lastPerson(textIn(lines, around(only(last), REACH, 0)));
    if (!(kin || isNearAnother) || speaksForPatient(lines, last)) return claim;
    // With the relative named only later, the whole turn was about them.
    const isUnnamed = !lastPerson(textIn(lines, turn));
    if (isUnnamed && !isDisowned && ASKS_FOR_HISTORY.test(question))
      return claim;
    const isAllTheirs = isUnnamed && (takesNone || OF_ANYONE.test(told));
    return kin && (isDisowned || isAllTheirs)
      ? []
      : { ...claim, doubt: 'This may have been said of someone else.' };
  });
}
