import { findDrugs } from '../../drugs/lexicon';
import { isFiled, namesProblem } from '../../findings/format';
import { covers } from '../../note/reading/currentDrugs';
import { readDosing } from '../../note/reading/dosing';
import { drugActionsOf, type Claim } from '../claim';
import { contextAt } from '../context';
import { GUESSED } from '../rules/fault';
import { spokenOrder } from '../rules/heldDrug';
import { answerTo, isYes, NEGATIVE } from '../talk/answers';
import { asCharted } from '../talk/ownWords';
import { around, only, remembered, textIn } from '../talk/passage';
import { OF_SPEAKERS } from '../talk/referents';
import { SECOND_THOUGHT } from '../talk/retractions';
import {
  spokenDrugs,
  waitsOnSomething,
  type Intent,
  type SpokenDrug,
} from '../talk/spokenDrugs';
import { whose } from '../talk/whose';
import { spokenAllergy } from './allergies';
import {
  citing,
  prompt,
  recovered,
  type Heard,
  type Recovered,
  type Recovery,
} from './recovered';

const ASKS_FOR_DRUGS =
  /\b(?:medic(?:ation|ine)s|meds|pills|what (?:do you|does s?he|are you) (?:take|taking|on)|what else do you take)\b/i;
const DOING_WELL =
  /\b(?:good|great|fine|well|better|stable|steady|quiet|controlled|managed|at goal|,) on (?:the |your |my )?$|\bis [\d./]+ on (?:the|your) $/i;
const ORDERS = [
  'start',
  'continue',
  'refill',
  'increase',
  'decrease',
  'stop',
  'hold',
];

const drugsOf = remembered(({ text }: Claim) => findDrugs(text));

function about(claims: Claim[], { drug }: SpokenDrug): Claim[] {
  return claims.filter((claim) =>
    drugsOf(claim).some(
      (written) =>
        covers(drug, written) ||
        (claim.kind === 'plan' && covers(written, drug)),
    ),
  );
}

/** True when the plan already has this order, or a later word on the drug. */
function isPlanned(
  known: Claim[],
  intent: Intent,
  { index, dose }: SpokenDrug,
): boolean {
  const plans = known.filter(
    (claim) =>
      claim.kind === 'plan' &&
      drugActionsOf(claim).some(
        ({ action }) =>
          action !== 'mentioned' &&
          (action !== 'conditional' || claim.last <= index + 1),
      ),
  );
  if (intent === 'stop' || intent === 'hold')
    return plans.some(({ last }) => last >= index);
  const lacksDose = ({ text }: Claim) =>
    text.toLowerCase().startsWith(intent) && !/\d/.test(text);
  return plans.some((plan) => !dose || !lacksDose(plan));
}

function order(
  { text, index, claims, lines }: Heard,
  spoken: SpokenDrug,
): Recovered | undefined {
  const { drug, directions, dose, conditional } = spoken;
  const known = about(claims, spoken);
  // After a diagnosis, "Keflex, four times a day" needs no verb.
  const isBareOrder =
    known.every(({ kind }) => kind === 'story' || kind === 'plan') &&
    !known.some((claim) =>
      drugActionsOf(claim).some(({ action }) => action !== 'mentioned'),
    ) &&
    readDosing(directions).frequency &&
    claims.some(({ kind, last }) => namesProblem(kind) && last <= index);
  const intent = spoken.intent ?? (isBareOrder ? 'start' : null);
  if (
    !intent ||
    !ORDERS.includes(intent) ||
    conditional ||
    isPlanned(known, intent, spoken)
  )
    return undefined;
  // Without its condition it would be another order.
  if (waitsOnSomething(text.slice(drug.end))) {
    const words = asCharted(text, true);
    return words ? recovered('plan', words, only(index), false) : undefined;
  }
  const isWhole = Boolean(dose) || (/[.?]$/.test(text) && intent !== 'start');
  const isRethought = SECOND_THOUGHT.test(
    textIn(lines, around(only(index), 0, 3)).slice(drug.end),
  );
  const isReadOtherwise = citing(known, index).some(
    ({ kind, confidence }) => !isFiled(kind) && confidence >= GUESSED,
  );
  const isPlain =
    isWhole &&
    !isRethought &&
    !isReadOtherwise &&
    lines[index]?.role !== 'patient';
  return recovered('plan', spokenOrder(intent, spoken), only(index), isPlain);
}

function taken(heard: Heard, spoken: SpokenDrug): Recovered | undefined {
  const { lines, index, text, byClinician } = heard;
  const { drug, intent, asked, directions } = spoken;
  const question = prompt(heard);
  const reply = asked && byClinician ? answerTo(lines, index) : undefined;
  const isOwned =
    reply &&
    findDrugs(text).length === 1 &&
    /\b(?:that(?: one)?,? i (?:still |do )?take|i (?:still |do )?take (?:it|that))\b/i.test(
      textIn(lines, reply),
    );
  const isConfirmed =
    reply &&
    (isYes(textIn(lines, reply)) || isOwned) &&
    !NEGATIVE.test(textIn(lines, reply));
  const isListed =
    !byClinician &&
    !intent &&
    ASKS_FOR_DRUGS.test(question.asked) &&
    !/allerg|tried/i.test(question.asked);
  const { negated, past, conditional } = contextAt(text, drug.start, drug.end);
  if (negated || past || conditional || (asked && !isConfirmed))
    return undefined;
  const another =
    lines[index]?.role === 'patient'
      ? /\bs?he\b/i
      : /\bi(?:'m|'ve| am| take| use)\b(?! (?:got|see\w*) you)/i;
  const isOfAnother =
    lines[index]?.role !== 'unknown' && another.test(text.slice(0, drug.start));
  if ((intent !== 'takes' && !isListed && !isOwned) || isOfAnother)
    return undefined;
  const span = {
    first: isListed ? question.first : index,
    last: reply?.first ?? index,
  };
  // A finding that runs on past this line may have heard the name put right.
  const isPlain = !citing(heard.claims, index).some(
    ({ kind, last }) => kind === 'medication' && last > span.last,
  );
  return recovered(
    'medication',
    `${`Takes ${drug.spoken} ${directions}`.trim()}.`,
    span,
    isPlain,
  );
}

/** "Your sugar is good on the metformin" says that it is taken. */
function isDoingWellOn(
  text: string,
  { drug, conditional }: SpokenDrug,
  known: Claim[],
): boolean {
  const lead = text.slice(0, drug.start);
  return (
    DOING_WELL.test(lead) &&
    !conditional &&
    !/\b(?:was|were|did|felt|used|be|get|will|would|people|patients)\b|'ll|'d/i.test(
      lead,
    ) &&
    known.every((claim) =>
      drugActionsOf(claim).every(({ action }) => action === 'mentioned'),
    )
  );
}

/** A history or story that names a drug puts it in no list. */
function onlyMentions(claim: Claim): boolean {
  return (
    ['history', 'story', 'reason'].includes(claim.kind) &&
    !NEGATIVE.test(claim.text) &&
    drugActionsOf(claim).every(({ action }) => action === 'mentioned')
  );
}

/** A drug that was spoken of, as an allergy, an order or something taken. */
export const recoverDrugs: Recovery = (heard) => {
  const { lines, index, text, claims, byClinician } = heard;
  return spokenDrugs(lines, only(index)).flatMap((spoken) => {
    if (whose(lines, index, spoken.drug.start, spoken.drug.end)) return [];
    // A doubtful sentence from other lines does not cover what is said here.
    const known = about(claims, spoken).filter(
      ({ doubt, first, last }) => !doubt || (first <= index && index <= last),
    );
    const reaction = spokenAllergy(heard, spoken);
    if (reaction)
      return known.some(({ kind }) => kind === 'allergy') ? [] : reaction;
    if (spoken.drug.kind === 'class' && spoken.drug.name !== 'insulin')
      return [];
    const ordered =
      byClinician && !spoken.asked ? order(heard, spoken) : undefined;
    if (!ordered && isDoingWellOn(text, spoken, known))
      return recovered(
        'medication',
        `${`Takes ${spoken.drug.spoken} ${spoken.directions}`.trim()}.`,
        only(index),
      );
    if (!ordered && known.length > 0 && known.every(onlyMentions))
      return (spoken.intent === 'takes' && taken(heard, spoken)) || [];
    if (ordered || known.length > 0) return ordered ?? [];
    // With no verb, dose or person beside the drug, a clinician is only explaining.
    const isAside =
      byClinician &&
      !spoken.intent &&
      !spoken.directions &&
      !OF_SPEAKERS.test(text);
    const words =
      spoken.asked || spoken.conditional || isAside
        ? undefined
        : asCharted(text, byClinician);
    const quoted =
      words &&
      recovered(byClinician ? 'plan' : 'story', words, only(index), false);
    return taken(heard, spoken) ?? (quoted || []);
  });
};
