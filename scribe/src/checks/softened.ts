import type { Line } from '../findings/finding';
import { capitalised, stemsOf, wordsOf } from '../text/words';
import type { Claim } from './claim';
import { contextAt, isStated } from './context';
import { namings } from './talk/namings';
import { isClinician, linesIn } from './talk/passage';

/** The "I think" of "I think you have a sprain". */
const SOFTENER =
  /\bI (?:do |really )?(?:think|believe)(?: is going on is)?(?: that)?(?: what)? (?=(?:you|s?he)(?:['’](?:ve|s got|re having)|(?: do| does| just)? (?:have|has))\b(?! to\b))/gi;
const OUTRIGHT =
  /^(?:(?:so|okay|well|yes),? )*(?:that's|this is|it's|you have|you've got) (?:an? )?@[.!]$/i;
const AWAITS_PROOF =
  /\b(?:confirm\w*|rule out|pending|versus|differential|(?:could|may|might) (?:also )?be)\b/i;
const NO_TREATMENT = /^(?:Order|Follow up|Consider)\b/;
/** In "Likely from overuse", the hedge is not the name's. */
const LEADING_HEDGE =
  /^(?:(?:most |very )?likely|probable|suspected|presumed) (?!(?:due|from|related|secondary|caused|because|to|has|is)\b)(?:an? )?/i;

/** The sentence as a diagnosis, or nothing if a hedge would be left or lost. */
function unhedged({ text, problem }: Claim): string | undefined {
  const rest = text.replace(LEADING_HEDGE, '');
  const words = wordsOf(rest);
  const head = stemsOf(problem ?? '').at(-1);
  const isClean =
    (rest === text || words.some(({ stem }) => stem === head)) &&
    !/\bor\b/.test(rest) &&
    !words.some(({ end }) => contextAt(rest, end, end).uncertain);
  return isClean ? capitalised(rest) : undefined;
}

/** The clinician named it outright or after "I think you have", and with no other doubt. */
function isOnlySoftened(claim: Claim, lines: Line[]): boolean {
  const name = claim.problem ?? '';
  const isSoftened = namings(name, lines, claim).some(({ index, start }) => {
    const { text = '' } = lines[index] ?? {};
    const frame = text.toLowerCase().replace(name.toLowerCase(), '@');
    return (
      isClinician(lines, index) &&
      (OUTRIGHT.test(frame) || text.slice(0, start).match(SOFTENER))
    );
  });
  if (!isSoftened) return false;
  // A doubt reaches past "due to", though it opens a new clause.
  const talk = linesIn(lines, claim)
    .flatMap(([at, { text }]) => (isClinician(lines, at) ? text : []))
    .join(' ')
    .replace(SOFTENER, ', ')
    .replace(/\b(?:due to|secondary to|because of)\b/gi, 'from');
  const [own, written] = [stemsOf(name), stemsOf(claim.text)];
  const isDoubted = wordsOf(talk).some(({ stem, start, end }) => {
    const held = contextAt(talk, start, end);
    return own.includes(stem)
      ? !isStated(held, 'past')
      : written.includes(stem) && held.uncertain;
  });
  return !isDoubted && !AWAITS_PROOF.test(talk);
}

function isDiagnosed(name: string, claims: Claim[], lines: Line[]): boolean {
  const own = claims.filter(({ problem }) => problem === name);
  const unfiled = claims.filter((it) => it.kind === 'plan' && !it.problem);
  const isAlone = claims.every(({ problem }) => !problem || problem === name);
  const isTreated = [...own, ...(isAlone ? unfiled : [])].some(
    ({ kind, text, doubt }) =>
      kind === 'plan' && !doubt && !NO_TREATMENT.test(text),
  );
  return (
    isTreated &&
    ![...own, ...unfiled].some(({ text }) => AWAITS_PROOF.test(text)) &&
    own.every(
      (it) =>
        it.kind !== 'suspected' ||
        (!it.doubt && unhedged(it) !== undefined && isOnlySoftened(it, lines)),
    )
  );
}

/**
 * "I think you have a sprain" is how clinicians tell a diagnosis. It is a doubt
 * only if they hedge it in another way too, await proof, or do not treat it.
 */
export function withSoftenedDiagnoses(claims: Claim[], lines: Line[]): Claim[] {
  return claims.map((claim) =>
    claim.kind === 'suspected' &&
    claim.problem &&
    isDiagnosed(claim.problem, claims, lines)
      ? { ...claim, kind: 'diagnosis', text: unhedged(claim) ?? claim.text }
      : claim,
  );
}
