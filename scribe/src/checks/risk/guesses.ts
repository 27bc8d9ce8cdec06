import { findDrugs } from '../../drugs/lexicon';
import { isFiled, namesProblem } from '../../findings/format';
import type { Claim } from '../claim';
import { findQuantities } from '../talk/quantities';
import { findTerms } from '../terms';

/** A finding is a guess if its chance of being unfit is over this. */
const UNFIT = 0.5;
/** One that is surely about a key fact may have this much more. */
const BENEFIT_OF_DOUBT = 0.3;

const IDLE_TALK = /^Discussed (?!.*\b(?:risk|side effect))/;
const BEARS_ON_SAFETY =
  /\b(?:(?:hand|shot)?gun|firearm|pistol|rifle|weapon|abus|violen|unsafe|driv|pregnan|contracept|birth control|smok|alcohol)/i;

function isGuess({ verdicts, confidence, corrects }: Claim): boolean {
  // A check that put the speaker's own words in its place left it certain.
  if (!verdicts || corrects || confidence === 1) return false;
  return verdicts.unfit > UNFIT + BENEFIT_OF_DOUBT * verdicts.key;
}

/** What a reader would miss, told apart by the part of the note that has it. */
function substanceOf({ kind, text }: Claim): string[] {
  const part = kind === 'reason' || kind === 'social' ? 'story' : kind;
  const terms = findTerms(text).filter(
    ({ term }) =>
      term.group !== 'word' && (term.group !== 'site' || kind === 'exam'),
  );
  const values = findQuantities(text).map(({ value }) => value);
  return [
    ...terms.map(({ term }) => term.name),
    ...findDrugs(text).map(({ name }) => `${text.split(' ')[0]} ${name}`),
    ...values,
  ].map((it) => `${part} ${it}`);
}

/**
 * Drops what is probably garbled or trivial, unless it alone holds some
 * clinical term, drug or number. Orders stay, and a diagnosis keeps its name.
 */
export function withoutGuesses(claims: Claim[]): Claim[] {
  const held = new Set(
    claims.filter((it) => !it.doubt && !isGuess(it)).flatMap(substanceOf),
  );
  return claims.flatMap((claim) => {
    const { kind, text } = claim;
    if (!isGuess(claim) || kind === 'allergy') return claim;
    if (namesProblem(kind))
      return /^\S+(?: \S+){0,2}$/.test(text) ? claim : { ...claim, text: '' };
    const addsSomething = substanceOf(claim).some((it) => !held.has(it));
    const isIdle =
      IDLE_TALK.test(text) || (text.startsWith('Advised ') && !addsSomething);
    const isAction = kind === 'plan' && !isIdle;
    const isKept =
      isAction ||
      BEARS_ON_SAFETY.test(text) ||
      (addsSomething && !isFiled(kind));
    return isKept ? claim : [];
  });
}
