import { findDrugs, type DrugMention } from '../drugs/lexicon';
import type { Line } from '../findings/finding';
import { covers } from '../note/reading/currentDrugs';
import { readDosing } from '../note/reading/dosing';
import { OUT_OF_USE } from '../note/reading/drugActions';
import { drugActionsOf, type Claim } from './claim';
import { spokenDirections } from './talk/directions';
import { around, FAR, isClinician, textIn } from './talk/passage';
import { spokenDrugs, type SpokenDrug } from './talk/spokenDrugs';
import { whose } from './talk/whose';

const UNNAMED =
  /\b(?:the|that|this) (?:[\w-]+ ){0,2}(?:medication|medicine|pill|one)s?\b/;
const UNNAMED_DOSE =
  /(?<=^(?:Increase|Decrease|Change) )the (?:dos(?:ag)?e|medication)(?= to \d)/;
const UNCHANGED_DOSE =
  /(?<=^(?:Continue|Refill) )(?:the )?(?:(?:current|same) (?:dose|medication)|medication)(?=\.| for | (?:with )?\d)/;
/** A drug that goes unnamed may be the one that is meant. */
const DESCRIBED =
  /\b(?:pressure|sugar|thyroid|cholesterol|heart|water|other|new) (?:pill|tablet|med)/i;
const WHICH_DRUG = 'It is not clear which drug this changes.';
const DURATION = /\bfor (?:about )?\d+ (?:day|week|month)s?\b/;

/** "Start the medication for 7 days" changes one part of an order given before. */
function named(
  claim: Claim,
  claims: Claim[],
  at: number,
  lines: Line[],
): Claim {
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
  const isRedosed =
    /^Start the medication \d/.test(text) &&
    !/\b(?:then|after|also|too|another|other)\b/i.test(textIn(lines, claim)) &&
    soleDrug(claim, claims, lines).some(({ intent }) => intent !== 'takes');
  const isAboutEarlier =
    corrects || goesOn || isRedosed || /^(?:Declined|Do not start)/.test(text);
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
  return {
    ...claim,
    text: merged,
    first: meant.first,
    corrects: true,
    verdicts: undefined,
  };
}

/** The claim holds the drug as an allergen, or as one that is not in use. */
function rulesOut(claim: Claim, drug: DrugMention): boolean {
  if (claim.kind === 'allergy')
    return (
      !/^Not? /.test(claim.text) &&
      findDrugs(claim.text).some((it) => covers(it, drug))
    );
  // "Took it this morning" is past only in its tense.
  if (claim.text.startsWith('Took')) return false;
  return drugActionsOf(claim).some(
    (it) => OUT_OF_USE.includes(it.action) && it.drug && covers(it.drug, drug),
  );
}

/** Each mention of the patient's drug, if only one has come up and it is not out of use. */
function soleDrug(claim: Claim, claims: Claim[], lines: Line[]): SpokenDrug[] {
  const said = spokenDrugs(lines, around(claim, FAR, 0)).filter(
    ({ index, drug }) => !whose(lines, index, drug.start, drug.end),
  );
  const [meant] = said;
  return meant &&
    said.every(({ drug }) => covers(meant.drug, drug)) &&
    !claims.some((other) => rulesOut(other, meant.drug))
    ? said
    : [];
}

/** "Same dose" takes the only drug's name, and its dose where no finding has that. */
function withKeptNamed(claim: Claim, claims: Claim[], lines: Line[]): Claim {
  if (!UNCHANGED_DOSE.test(claim.text) || findDrugs(claim.text).length > 0)
    return claim;
  const said = soleDrug(claim, claims, lines);
  const meant = said.findLast(({ dose }) => dose) ?? said[0];
  if (!meant || meant.drug.kind === 'class') return claim;
  const next = spokenDirections(lines[meant.index + 1]?.text ?? '');
  const told = meant.directions || (readDosing(next).dose ? next : '');
  const charted = claims
    .filter((it) => it.kind === 'medication' && !it.doubt)
    .flatMap(drugActionsOf);
  const isInUse =
    charted.some(({ drug }) => drug) ||
    readDosing(told).dose ||
    (/^Refill|\d/.test(claim.text) &&
      said.some(({ index, intent }) => isClinician(lines, index) && !intent));
  if (!isInUse || DESCRIBED.test(textIn(lines, around(claim, FAR, 0))))
    return claim;
  const lacksDose =
    /(?:dose|medication)\.$/.test(claim.text) &&
    !charted.some(({ dose }) => dose);
  const name = `${meant.drug.spoken} ${lacksDose ? told : ''}`.trim();
  const text = claim.text.replace(UNCHANGED_DOSE, name);
  return { ...claim, text, first: meant.index, verdicts: undefined };
}

/** "Increase the dose" is of the only drug that has been spoken of. */
function withDoseNamed(claim: Claim, claims: Claim[], lines: Line[]): Claim {
  if (!UNNAMED_DOSE.test(claim.text) || findDrugs(claim.text).length > 0)
    return claim;
  const [meant] = soleDrug(claim, claims, lines);
  return meant
    ? { ...claim, text: claim.text.replace(UNNAMED_DOSE, meant.drug.spoken) }
    : { ...claim, doubt: claim.doubt ?? WHICH_DRUG };
}

export function withDrugsNamed(claims: Claim[], lines: Line[]): Claim[] {
  return claims.map((claim, at) =>
    named(
      withKeptNamed(withDoseNamed(claim, claims, lines), claims, lines),
      claims,
      at,
      lines,
    ),
  );
}
