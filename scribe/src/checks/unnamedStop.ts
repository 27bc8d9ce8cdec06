import type { DrugMention } from '../drugs/lexicon';
import type { Line } from '../findings/finding';
import { covers } from '../note/reading/currentDrugs';
import { drugActionsOf, type Claim } from './claim';
import { recovered } from './recovery/recovered';
import { lastWordOn, takesAway } from './talk/lastWord';
import { around, isClinician, only, textIn } from './talk/passage';
import { spokenDrugs } from './talk/spokenDrugs';
import { ANOTHER_DRUG, remarksIn } from './talk/threads';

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
  const isOfOld = /\b(?:other|old|current|previous)\b/.test(stop.text);
  const unkept = said.filter(
    (drug) =>
      !isKeptAfter(stop.last, drug, lines) &&
      !(isOfOld && plans.some((it) => doesWith(it, drug, ['start']))),
  );
  const open = unkept.filter(
    (drug) => isTaken(drug) && !plans.some((it) => doesWith(it, drug)),
  );
  const last = unkept.at(-1);
  const singledOut = near.findLast(({ about }) => about.some((it) => it.drug));
  const isSingledOut =
    singledOut?.byClinician && !singledOut.asked && singledOut.about.length < 2;
  const isPlain =
    last &&
    open.includes(last) &&
    (open.every((drug) => covers(drug, last)) ||
      (isSingledOut && last === said.at(-1)));
  return { open, meant: isPlain ? last : undefined };
}

function withOneNamed(claims: Claim[], stop: Claim, lines: Line[]): Claim[] {
  const { open, meant } = meantBy(stop, claims, lines);
  const isWritten = claims.includes(stop);
  if (!meant) {
    const doubt = 'This may be the drug that was stopped.';
    return claims.map((claim) =>
      open.some((drug) => doesWith(claim, drug, ['takes'])) ||
      (claim === stop && !UNNAMED_STOP.test(stop.text))
        ? { ...claim, doubt }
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

/** "We'll switch you to losartan" ends the one drug of its class that is taken. */
function replacedBy(start: Claim, claims: Claim[], lines: Line[]): Claim[] {
  const [order] = drugActionsOf(start);
  const { drug: next } = order ?? {};
  if (!next || order?.action !== 'start' || start.doubt) return [];
  const isSwitch = spokenDrugs(lines, start).some(
    ({ drug, index }) =>
      covers(next, drug) &&
      isClinician(lines, index) &&
      SWITCHES.test(lines[index]?.text.slice(0, drug.start) ?? ''),
  );
  if (!isSwitch) return [];
  const [old, ...others] = claims
    .flatMap(drugActionsOf)
    .filter(
      ({ drug, action }) =>
        action !== 'mentioned' &&
        drug &&
        !covers(next, drug) &&
        drug.classes.some((id) => next.classes.includes(id)),
    );
  return old?.action === 'takes' &&
    old.fact.kind === 'medication' &&
    others.length === 0
    ? [
        {
          ...start,
          text: `Stop ${old.name}.`,
          corrects: false,
          verdicts: undefined,
        },
      ]
    : [];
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
      ...recovered('plan', '', { first: index, last: index }),
      doubt: null,
    }));
  return [...written, ...missed].reduce(
    (all, stop) => withOneNamed(all, stop, lines),
    claims.flatMap((claim) => [...replacedBy(claim, claims, lines), claim]),
  );
}
