import type { Line } from '../findings/finding';
import { isSameDrug } from '../note/reading/currentDrugs';
import { drugActionsOf, type Claim } from './claim';
import { isYes, NEGATIVE } from './talk/answers';
import { around, linesIn, patientsWords, textIn } from './talk/passage';
import { PUTS_OFF, refusalsIn } from './talk/replies';
import { unsaidParts } from './talk/unsaid';

/** Why a claim is to be marked, if it is. */
type Sign = (
  claim: Claim,
  lines: Line[],
  claims: Claim[],
) => string | undefined;

/** A writer that is surer than this is seldom wrong in these ways. */
const UNSURE = 0.5;
const RUN_ON_WORDS = 12;

const UNWILLING =
  /\b(?:won't|will not|(?:not|\w+n't) (?:\w+ ){0,3}(?:want|wanna|need|going|gonna|doing|taking|having|ready|keen|afford))\b/i;
const ENDED = /\b(?:complet|finish|stopp?|discontinu)(?:e|ed)?\b/i;
const OVER = /\b(?:done|quit|off|out|ended|over|all|last|used to|until)\b/i;
const ALREADY_SENT = /\b(?:sent|referred) (?:me|us)\b/i;
const THE_REST = /\b(?:other\w*|rest|else|remain\w+)\b[^.,\n]* normal/i;
const EXCEPTION = /\b(?:but|except|other than|apart from)\b \w+ \w+/i;

function runsOn(claim: Claim, lines: Line[]): boolean {
  return linesIn(lines, claim).some(
    ([, { text }]) =>
      !/[.?!,](?!\d)/.test(text) && text.split(' ').length >= RUN_ON_WORDS,
  );
}

/** A "no" to a question of fact turns nothing down. */
const unheardRefusal: Sign = (claim, lines) => {
  if (!claim.text.startsWith('Declined')) return undefined;
  const near = around(claim, 1, 1);
  const reply = patientsWords(linesIn(lines, near), lines);
  const isRefused =
    refusalsIn(lines).some(
      ({ index }) => near.first <= index && index <= near.last,
    ) ||
    UNWILLING.test(reply) ||
    PUTS_OFF.test(reply);
  return isRefused ? undefined : 'No plain refusal was heard.';
};

const unheardUnit: Sign = (claim, lines) => {
  const { text } = claim;
  if (!/\d/.test(text)) return undefined;
  const unit = unsaidParts(text, claim, lines).find(
    ({ start, elsewhere }) =>
      !elsewhere && /(?<![A-Z])\d $/.test(text.slice(0, start)),
  );
  const [word] =
    /^(?![ap]m\b|o'clock|score|vision|non-)[\w/]+/i.exec(
      unit ? text.slice(unit.start) : '',
    ) ?? [];
  return word && `"${word}" was not heard with this number.`;
};

/** "Did you finish them?" is no word that they were finished. */
const unheardEnding: Sign = (claim, lines) => {
  const { kind, text } = claim;
  if (
    !['story', 'medication'].includes(kind) ||
    !ENDED.test(text) ||
    NEGATIVE.test(text)
  )
    return undefined;
  const answer = patientsWords(linesIn(lines, claim), lines);
  const isOnlyAsked =
    answer !== '' &&
    ENDED.test(textIn(lines, claim)) &&
    !isYes(answer) &&
    ![ENDED, OVER, NEGATIVE].some((words) => words.test(answer));
  return isOnlyAsked
    ? 'This was asked, but not heard to have ended.'
    : undefined;
};

const pastReferral: Sign = (claim, lines) =>
  claim.text.startsWith('Refer ') && ALREADY_SENT.test(textIn(lines, claim))
    ? 'This may be the referral that brought the patient here.'
    : undefined;

/** "So you can't walk on it" is no advice to walk. */
const advisedInability: Sign = (claim, lines) => {
  const [, stem] = /^Advised (?:to )?([a-z]{4})/.exec(claim.text) ?? [];
  const unable = new RegExp(`\\b(?:can't|cannot|unable to) ${stem}`, 'i');
  return stem && unable.test(textIn(lines, claim))
    ? 'This was heard as something the patient cannot do.'
    : undefined;
};

/** "Not there, but it does go…" is more than a denial. */
const lostException: Sign = (claim, lines) =>
  claim.kind === 'story' &&
  /\b(?:does|do|is|has) not\b/.test(claim.text) &&
  !/[,;]|\b(?:but|and|help\w*)\b/.test(claim.text) &&
  runsOn(claim, lines) &&
  EXCEPTION.test(patientsWords(linesIn(lines, claim), lines))
    ? 'The answer made an exception that this leaves out.'
    : undefined;

/** A dose that is marked in one sentence does not stand in another from the same lines. */
const doubtedDose: Sign = (claim, _, claims) => {
  const [own] = drugActionsOf(claim);
  if (!own?.dose) return undefined;
  const marked = claims.find(
    (other) =>
      other.doubt &&
      other.first <= claim.last &&
      claim.first <= other.last &&
      drugActionsOf(other).some(
        (it) => isSameDrug(it, own) && it.dose === own.dose,
      ),
  );
  return marked?.doubt ?? undefined;
};

/** "The rest were normal" is not said of the whole, and nobody denies what is normal. */
const misplacedNormal: Sign = (claim, lines) => {
  const { kind, text } = claim;
  const isOverstated =
    kind === 'result' &&
    text.endsWith(' normal.') &&
    !THE_REST.test(text) &&
    THE_REST.test(textIn(lines, claim));
  return isOverstated || text.startsWith('Denies normal')
    ? 'It is unclear what was called normal.'
    : undefined;
};

/** Each sign counts below this confidence of the writer's. */
const SIGNS: [Sign, number][] = [
  [pastReferral, 1],
  [advisedInability, 1],
  [unheardRefusal, UNSURE],
  [unheardUnit, UNSURE],
  [unheardEnding, UNSURE],
  [lostException, UNSURE],
  [doubtedDose, UNSURE],
  [misplacedNormal, UNSURE],
];

/**
 * Marks what passed every check of its words, but bears a sign of being
 * misread. It runs last, so such a mark undoes no correction.
 */
export function withThinGroundMarked(claims: Claim[], lines: Line[]): Claim[] {
  return claims.map((claim) => {
    if (claim.doubt || !claim.text) return claim;
    for (const [sign, below] of SIGNS) {
      const doubt = claim.confidence < below && sign(claim, lines, claims);
      if (doubt) return { ...claim, doubt };
    }
    return claim;
  });
}
