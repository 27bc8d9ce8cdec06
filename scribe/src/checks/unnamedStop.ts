import type { DrugMention } from '../drugs/lexicon';
import type { Line } from '../findings/finding';
import { covers } from '../note/reading/currentDrugs';
import type { DrugAction } from '../note/reading/drugActions';
import { drugActionsOf, type Claim } from './claim';
import { isQuestion } from './context';
import { MAY_BE_STOPPED } from './drugFates';
import { recovered } from './recovery/recovered';
import { blameOn, lastWordOn, takesAway } from './talk/lastWord';
import { around, isClinician, linesIn, only, textIn } from './talk/passage';
import { spokenDrugs, type SpokenDrug } from './talk/spokenDrugs';
import { ANOTHER_DRUG, MOVES_ON, remarksIn } from './talk/threads';

const UNNAMED_STOP =
  /^(?:Stop(?: taking| using)?|Do not refill) (?:it|them|(?:the|that|this|both|all) (?:(?:other|old|current|previous|remaining) )?(?:medication|medicine|(?:pill|tablet|capsule|bottle)s?))(?: today| tonight| now)?[.;]/;
const SWITCHES =
  /\b(?:switch|chang|swap|trad|replac)\w* (?:(?:you|him|her|it|that|them) )?(?:over |out )?(?:to|for|with) $/i;
const REACH = 10;

function doesWith(claim: Claim, drug: DrugMention, verbs?: string[]): boolean {
  return drugActionsOf(claim).some(
    (it) =>
      it.drug &&
      covers(it.drug, drug) &&
      (verbs ? verbs.includes(it.action) : it.action !== 'mentioned'),
  );
}

function isKeptAfter(index: number, drug: DrugMention, lines: Line[]): boolean {
  const word = lastWordOn(drug, lines);
  return (
    word?.fate === 'goesOn' &&
    word.remark.byClinician &&
    word.remark.index > index
  );
}

/** The writer put a name to "that bottle", and the clinician went on to keep that drug. */
function isMisnamed(claim: Claim, lines: Line[]): boolean {
  const drug = drugActionsOf(claim)[0]?.drug;
  if (!drug || claim.text !== `Stop ${drug.spoken}.`) return false;
  const word = lastWordOn(drug, lines)?.remark;
  return (
    isKeptAfter(claim.last, drug, lines) &&
    word !== undefined &&
    /^(?:keep|continue|stay)\b/i.test(word.text) &&
    !spokenDrugs(lines, claim).some(({ index }) => isClinician(lines, index))
  );
}

/** The drugs in use that a stop may mean: one, if it is plain which. */
function meantBy(stop: Claim, claims: Claim[], lines: Line[]) {
  const plans = claims.filter(
    (it) => it !== stop && it.kind === 'plan' && !it.doubt,
  );
  const near = remarksIn(lines)
    .filter(({ index }) => index <= stop.last)
    .filter(({ index, distance }) => !distance && index >= stop.first - REACH);
  const recent = near.flatMap(({ about }) =>
    about.flatMap(({ drug }) => drug ?? []),
  );
  const isTaken = (drug: DrugMention) =>
    claims.some((it) => doesWith(it, drug, ['takes']));
  const said = recent.some(isTaken)
    ? recent
    : spokenDrugs(lines, around(stop, 3 * REACH, 0)).map(({ drug }) => drug);
  if (said.some((drug) => plans.some((it) => doesWith(it, drug, ['stop']))))
    return { open: [] };
  const isStarted = (drug: DrugMention) =>
    plans.some((it) => doesWith(it, drug, ['start']));
  // With no new drug, "the other one" is other than the one that was named.
  if (/ other /.test(stop.text) && !said.some(isStarted)) return { open: [] };
  const isOfOld = /\b(?:other|old|current|previous)\b/.test(stop.text);
  const unkept = said.filter(
    (drug) =>
      !isKeptAfter(stop.last, drug, lines) && !(isOfOld && isStarted(drug)),
  );
  const open = unkept.filter(
    (drug) => isTaken(drug) && !plans.some((it) => doesWith(it, drug)),
  );
  const last = unkept.at(-1);
  const singledOut = near.findLast(({ about }) => about.some((it) => it.drug));
  const isSingledOut =
    singledOut?.byClinician && !singledOut.asked && singledOut.about.length < 2;
  // The patient may since have told of something that has no drug's name.
  const asked = linesIn(lines, {
    first: (singledOut?.index ?? Math.max(0, stop.first - REACH)) + 1,
    last: stop.last,
  }).filter(([at, { text }]) => isClinician(lines, at) && isQuestion(text));
  const isOnTopic =
    (last && blameOn(last, lines)) ||
    (claims.includes(stop)
      ? !asked.some(([, { text }]) => MOVES_ON.test(text))
      : singledOut && asked.length === 0);
  const isPlain =
    last &&
    isOnTopic &&
    open.includes(last) &&
    (open.every((drug) => covers(drug, last)) ||
      (isSingledOut && last === said.at(-1)));
  return { open, meant: isPlain ? last : undefined };
}

function withOneNamed(claims: Claim[], stop: Claim, lines: Line[]): Claim[] {
  const { open, meant } = meantBy(stop, claims, lines);
  const isWritten = claims.includes(stop);
  if (!meant) {
    return claims.map((claim) =>
      open.some((drug) => doesWith(claim, drug, ['takes'])) ||
      (claim === stop && !UNNAMED_STOP.test(stop.text))
        ? { ...claim, doubt: MAY_BE_STOPPED }
        : claim,
    );
  }
  const named: Claim = {
    ...stop,
    text: `Stop ${meant.spoken}.`,
    doubt: null,
    verdicts: undefined,
  };
  const rest = claims.filter(
    (it) => it === stop || it.kind !== 'plan' || !doesWith(it, meant),
  );
  if (isWritten) return rest.map((it) => (it === stop ? named : it));
  const place = rest.findLastIndex(({ last }) => last <= stop.last) + 1;
  const problem = rest.slice(0, place).findLast((it) => it.problem)?.problem;
  return rest.toSpliced(place, 0, { ...named, problem: problem ?? null });
}

/** "We'll switch you to losartan" may end a drug of its class that the plan leaves open. */
function withSwitchesMarked(claims: Claim[], lines: Line[]): Claim[] {
  const plans = claims.filter(({ kind }) => kind === 'plan');
  const isSwitch = ({ drug, index }: SpokenDrug) =>
    SWITCHES.test(lines[index]?.text.slice(0, drug.start) ?? '') &&
    plans.some((it) => doesWith(it, drug, ['start']));
  const classes = spokenDrugs(lines, { first: 0, last: lines.length - 1 })
    .filter(isSwitch)
    .flatMap(({ drug }) => drug.classes);
  const isKin = (drug: DrugMention | null) =>
    drug?.classes.some((id) => classes.includes(id));
  const isSettled = plans
    .flatMap(drugActionsOf)
    .some(({ action, drug }) => action === 'stop' && isKin(drug));
  const isOpen = ({ action, drug }: DrugAction) =>
    action === 'takes' &&
    drug &&
    isKin(drug) &&
    !plans.some((it) => doesWith(it, drug));
  return claims.map((claim) =>
    !isSettled && drugActionsOf(claim).some(isOpen)
      ? { ...claim, doubt: MAY_BE_STOPPED }
      : claim,
  );
}

/**
 * "Stop the medication", or "that bottle goes in the trash", is of a drug in
 * use that the plan leaves open. It takes the name of the only such drug, or of
 * the one that the clinician singled out. Otherwise each that it may mean is marked.
 */
export function withStopNamed(claims: Claim[], lines: Line[]): Claim[] {
  const written = claims.filter(
    (claim) => UNNAMED_STOP.test(claim.text) || isMisnamed(claim, lines),
  );
  const missed = remarksIn(lines)
    .filter(takesAway)
    .filter(({ index, distance }) => {
      const since = around(only(index), Math.min(distance, REACH), -1);
      return !ANOTHER_DRUG.test(textIn(lines, since));
    })
    .map(({ index }) => ({
      ...recovered('plan', '', only(index)),
      doubt: null,
    }));
  const named = [...written, ...missed].reduce(
    (all, stop) => withOneNamed(all, stop, lines),
    claims,
  );
  return withSwitchesMarked(named, lines);
}
