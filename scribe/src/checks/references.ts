import { findDrugs, type DrugMention } from '../drugs/lexicon';
import type { Line } from '../findings/finding';
import { covers } from '../note/reading/currentDrugs';
import { readDosing } from '../note/reading/dosing';
import { OUT_OF_USE } from '../note/reading/drugActions';
import { drugActionsOf, type Claim } from './claim';
import { spokenDrugs } from './talk/spokenDrugs';

const UNNAMED =
  /\b(?:the|that|this) (?:[\w-]+ ){0,2}(?:medication|medicine|pill|one)s?\b/;
const UNNAMED_DOSE =
  /(?<=^(?:Increase|Decrease|Change) )the (?:dos(?:ag)?e|medication)(?= to \d)/;
const WHICH_DRUG = 'It is not clear which drug this changes.';
const DURATION = /\bfor (?:about )?\d+ (?:day|week|month)s?\b/;

/** "Start the medication for 7 days" changes one part of an order given before. */
function named(claim: Claim, claims: Claim[], at: number): Claim {
  const { kind, corrects } = claim;
  const text = claim.text
    .replace(
      /^Start ((?:about )?\d+ \w+) of the medication\./,
      'Start the medication for $1.',
    )
    .replace(
      /^Start (about )?an? ([2-9]|\d\d)[- ](day|week) (?:supply|course)\./,
      'Start the medication for $1$2 $3s.',
    );
  const goesOn =
    text.startsWith('Start the medication') &&
    claims[at - 1]?.text.startsWith('Start');
  const isAboutEarlier =
    corrects || goesOn || /^(?:Declined|Do not start)/.test(text);
  if (!isAboutEarlier || !UNNAMED.test(text) || findDrugs(text).length > 0)
    return claim;
  const candidates = claims
    .slice(goesOn && !corrects ? at - 1 : 0, at)
    .filter(
      (it) =>
        it.kind === kind &&
        /^(?:Start|Increase|Decrease|Takes)\b/.test(it.text) &&
        findDrugs(it.text).length === 1,
    );
  const meant = candidates.at(-1);
  const [drug] = findDrugs(meant?.text ?? '');
  if (!meant || !drug) return claim;
  if (candidates.length > 1) return { ...claim, doubt: WHICH_DRUG };
  if (!/^(?:Start|Takes|Increase|Decrease)/.test(text))
    return { ...claim, text: text.replace(UNNAMED, drug.spoken) };
  const parts = (words: string) => {
    const { dose, frequency } = readDosing(words);
    return [dose, frequency, DURATION.exec(words)?.[0]];
  };
  const old = parts(meant.text.slice(drug.end));
  const merged = parts(text.split(UNNAMED)[1] ?? '').reduce<string>(
    (order, part, place) => {
      if (!part) return order;
      return old[place]
        ? order.replace(old[place], part)
        : order.replace(/\.$/, ` ${part}.`);
    },
    meant.text,
  );
  return { ...claim, text: merged, first: meant.first, corrects: true };
}

/** The claim holds the drug as an allergen, or as one that is not in use. */
function rulesOut(claim: Claim, drug: DrugMention): boolean {
  if (claim.kind === 'allergy')
    return findDrugs(claim.text).some((it) => covers(it, drug));
  // "Took it this morning" is past only in its tense.
  if (claim.text.startsWith('Took')) return false;
  return drugActionsOf(claim).some(
    (it) => OUT_OF_USE.includes(it.action) && it.drug && covers(it.drug, drug),
  );
}

/** "Increase the dose" is of the only drug that has been spoken of, unless that is out of use. */
function withDoseNamed(claim: Claim, claims: Claim[], lines: Line[]): Claim {
  if (!UNNAMED_DOSE.test(claim.text) || findDrugs(claim.text).length > 0)
    return claim;
  const [meant, ...others] = spokenDrugs(lines, { first: 0, last: claim.last });
  return meant &&
    others.every(({ drug }) => covers(meant.drug, drug)) &&
    !claims.some((other) => rulesOut(other, meant.drug))
    ? { ...claim, text: claim.text.replace(UNNAMED_DOSE, meant.drug.spoken) }
    : { ...claim, doubt: claim.doubt ?? WHICH_DRUG };
}

export function withDrugsNamed(claims: Claim[], lines: Line[]): Claim[] {
  return claims.map((claim, at) =>
    named(withDoseNamed(claim, claims, lines), claims, at),
  );
}
