import type { Line } from '../findings/finding';
import { capitalised } from '../text/words';
import type { Claim } from './claim';
import { unwrittenRefusal } from './recovery/declined';
import { NEGATIVE } from './talk/answers';
import { around, isClinician, linesIn, only, textIn } from './talk/passage';
import { accepts, isUndone, refusalsIn } from './talk/replies';
import {
  isSameSubject,
  remarksIn,
  subjectsIn,
  type Remark,
  type Subject,
} from './talk/threads';
import { ideasOf, shareWithin } from './terms';

interface Offer {
  claim: Claim;
  subject: Subject;
  /** The line where the clinician makes it. */
  index: number;
}

const OFFERS = /^(?:Start|Order|Refer|Schedule|Advised(?= \S+ \d))\b/;
const ALL_OF_THEM =
  /\b(?:either|neither|both|(?:any|none|all) of (?:it|that|those|them))\b/i;
const SUGGESTS =
  /\b(?:i'd|i would|recommend|suggest|could|offer|how about|want to try|time for)\b/i;
const OBJECTS =
  /^but\b|\b(?:i|we)(?:'m|'re|'ve)? (?:\w+ )?(?:not|don't|can't|won't|never|hate|scared|afraid|rather)\b/i;
const DECIDES = /\b(?:we'll|let's|you'll) (?:start|try|do)\b/i;
const GOES_AHEAD = new RegExp(
  String.raw`\b(?:sen[dt]\w*|prescri\w+|pharmacy|script|pick it up|take (?:it|one|them))\b|${DECIDES.source}`,
  'i',
);
const REACH = 16;
const SAME_BREATH = 4;

function isOf({ about }: Remark, { subject }: Offer): boolean {
  return about.some((it) => isSameSubject(it, subject));
}

function offersIn(claims: Claim[], remarks: Remark[]): Offer[] {
  return claims.flatMap((claim) => {
    const isOffer = claim.kind === 'plan' && OFFERS.test(claim.text);
    const [subject] = isOffer ? subjectsIn(claim.text) : [];
    if (!subject) return [];
    const offer = { claim, subject, index: claim.first };
    const made = remarks.findLast(
      (it) =>
        it.byClinician &&
        it.distance === 0 &&
        it.index <= claim.last &&
        isOf(it, offer),
    );
    return { ...offer, index: Math.max(claim.first, made?.index ?? 0) };
  });
}

/** What a "no" that names nothing may be about: the last offers, less those taken up. */
function openOffers(
  offers: Offer[],
  refusal: Remark,
  replies: Remark[],
): Offer[] {
  const { index, distance } = refusal;
  const open = offers.filter(
    (offer) =>
      offer.index < index &&
      index - offer.index <= REACH &&
      !replies.some(
        (it) =>
          it.index > offer.index &&
          it.distance === 0 &&
          isOf(it, offer) &&
          accepts(it.text),
      ),
  );
  const latest = Math.max(...open.map((it) => it.index));
  // One offer was taken up again, apart from the rest.
  const singledOut = open.filter((it) => isOf(refusal, it));
  if (index - distance > latest && !refusal.strayed && singledOut.length > 0)
    return singledOut;
  const turnStart = replies.findLast((it) => it.index < latest)?.index ?? -1;
  return open.filter((offer) => offer.index > turnStart);
}

/** True when the writer has said what this refusal was of. */
function isExplained(
  { index }: Remark,
  claims: Claim[],
  lines: Line[],
): boolean {
  const asked = lines[index - 1]?.text ?? '';
  const offered = ideasOf(asked.endsWith('?') ? asked : '');
  const before = subjectsIn(textIn(lines, around(only(index), REACH, 0)));
  // What is only offered after this "no" cannot be what it refused.
  const comesLater = ({ drug }: Subject) =>
    drug && !before.some((it) => isSameSubject(it, { ...drug, drug }));
  return claims.some(
    ({ text, first, last, doubt, confidence }) =>
      !doubt &&
      /^(?:Declined|Do not start)/.test(text) &&
      first <= index + 2 &&
      index <= last + SAME_BREATH &&
      !subjectsIn(text).some(comesLater) &&
      (confidence >= 0.5 ||
        subjectsIn(text).length > 0 ||
        shareWithin(ideasOf(text), offered) === 1),
  );
}

function declined(
  { claim, subject }: Offer,
  refusal: Remark,
  isSure: boolean,
): Claim {
  const { text } = claim;
  const name = subject.drug
    ? subject.drug.spoken
    : text
        .slice(0, subject.end)
        .replace(/^Refer/, 'referral')
        .replace(OFFERS, '')
        .trim();
  const last = Math.max(claim.last, refusal.index);
  return isSure
    ? {
        ...claim,
        last,
        text: `Declined ${name}.`,
        doubt: null,
        verdicts: undefined,
      }
    : {
        ...claim,
        last,
        doubt: `${capitalised(name)} may have been refused: "${refusal.text}"`,
      };
}

/** A drug that was only suggested met an objection, and nobody then agreed to it. */
function objectionTo(offer: Offer, remarks: Remark[]): Remark | undefined {
  const [made, ...after] = remarks.filter((it) =>
    it.index === offer.index
      ? isOf(it, offer)
      : offer.index < it.index && it.index <= offer.index + REACH,
  );
  if (
    !offer.subject.drug ||
    !made ||
    !SUGGESTS.test(made.text) ||
    DECIDES.test(made.text)
  )
    return undefined;
  const isSettled = after.some(({ text, byClinician }) =>
    byClinician ? GOES_AHEAD.test(text) : accepts(text),
  );
  return isSettled
    ? undefined
    : after.find(
        (it) =>
          !it.byClinician &&
          !it.asked &&
          !it.strayed &&
          isOf(it, offer) &&
          OBJECTS.test(it.text),
      );
}

/** "Do not start" is the clinician's decision; if the patient had the last word, they declined. */
function asPatientsChoice(claim: Claim, lines: Line[]): Claim {
  const isRefused =
    claim.kind === 'plan' &&
    claim.text.startsWith('No ') &&
    refusalsIn(lines).some(({ index }) => index === claim.last);
  const [subject] =
    claim.text.startsWith('Do not start ') || isRefused
      ? subjectsIn(claim.text)
      : [];
  if (!subject) return claim;
  const isTurnedDown = refusalsIn(lines).some(
    ({ index, about }) =>
      index <= claim.last &&
      index >= claim.first - SAME_BREATH &&
      about.some((it) => isSameSubject(it, subject)),
  );
  if (isClinician(lines, claim.last) && !isTurnedDown) return claim;
  const isWithdrawn = linesIn(lines, around(claim, 0, 2)).some(
    ([at, { text }]) =>
      /allerg|pregnan/i.test(text) ||
      (isClinician(lines, at) &&
        (NEGATIVE.test(text) || at > claim.first) &&
        subjectsIn(text).length > 0),
  );
  const name = claim.text.slice(subject.start, subject.end);
  return isWithdrawn ? claim : { ...claim, text: `Declined ${name}.` };
}

/** A refusal that the talk bears out needs no second look, however unsure the writer was. */
function asHeard(claim: Claim, lines: Line[]): Claim {
  const [subject] = claim.text.startsWith('Declined ')
    ? subjectsIn(claim.text.split(';')[0] ?? '')
    : [];
  const isHeard =
    subject &&
    refusalsIn(lines).some(
      ({ index, about }) =>
        claim.first <= index &&
        index <= claim.last &&
        about.some((it) => isSameSubject(it, subject)),
    );
  return isHeard ? { ...claim, confidence: 1 } : claim;
}

/** A later order of what was declined, in lines that do not name it. */
function revivesRefused(claim: Claim, claims: Claim[], lines: Line[]): boolean {
  if (!/^(?:Start|Order|Schedule|Administered)\b/.test(claim.text))
    return false;
  const [written, said] = [ideasOf(claim.text), ideasOf(textIn(lines, claim))];
  return claims.some(({ text, last }) => {
    const refused = /^Declined ([^;,.]+)/.exec(text)?.[1];
    const ideas = ideasOf(refused ?? '');
    return (
      last <= claim.last &&
      shareWithin(ideas, written) === 1 &&
      shareWithin(ideas, said) === 0
    );
  });
}

/** What the patient turned down is not ordered, though the writer missed it. */
export function withRefusals(claims: Claim[], lines: Line[]): Claim[] {
  const remarks = remarksIn(lines);
  const replies = remarks.filter(({ byClinician }) => !byClinician);
  const offers = offersIn(claims, remarks);
  const outcomes = new Map<Claim, Claim>();
  const added: Claim[] = [];
  for (const refusal of refusalsIn(lines)) {
    const isNamed = refusal.distance === 0;
    if (!isNamed && isExplained(refusal, claims, lines)) continue;
    const refused = isNamed
      ? offers.filter((it) => it.index < refusal.index && isOf(refusal, it))
      : openOffers(offers, refusal, replies);
    added.push(...unwrittenRefusal(refusal, [...claims, ...added], lines));
    const later = replies.filter(
      ({ index }) => index >= refusal.index && index <= refusal.index + REACH,
    );
    const isOfAll = later
      .slice(0, SAME_BREATH)
      .some(({ text }) => ALL_OF_THEM.test(text));
    for (const offer of refused) {
      if (isUndone(refusal, offer.subject, lines)) continue;
      const isOnly =
        !offer.claim.text.includes(' and ') &&
        refused.every((it) => isSameSubject(it.subject, offer.subject));
      const isOnTopic =
        isOf(refusal, offer) || refusal.index - offer.index <= SAME_BREATH;
      const isSure = isNamed || (isOnTopic && (isOnly || isOfAll));
      const isPossible = isOnTopic || offer.subject.drug !== undefined;
      if (isSure || (isPossible && !outcomes.has(offer.claim)))
        outcomes.set(offer.claim, declined(offer, refusal, isSure));
    }
  }
  for (const offer of offers) {
    const objection = outcomes.has(offer.claim)
      ? undefined
      : objectionTo(offer, remarks);
    if (objection) outcomes.set(offer.claim, declined(offer, objection, false));
  }
  return claims
    .map((claim) => outcomes.get(claim) ?? asPatientsChoice(claim, lines))
    .map((claim) => asHeard(claim, lines))
    .concat(added)
    .filter((claim, _, all) => !revivesRefused(claim, all, lines));
}
