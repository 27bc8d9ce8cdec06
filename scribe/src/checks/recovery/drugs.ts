import { findDrugs } from '../../drugs/lexicon';
import { covers } from '../../note/reading/currentDrugs';
import { readDosing } from '../../note/reading/dosing';
import { readDrugActions } from '../../note/reading/drugActions';
import type { Claim } from '../claim';
import { contextAt, isQuestion } from '../context';
import { asCharted } from '../talk/ownWords';
import { around, only, remembered, textIn } from '../talk/passage';
import { spokenDrugs, type SpokenDrug } from '../talk/spokenDrugs';
import { ALL_WELL, answerTo, isNo, isYes, NEGATIVE } from '../talk/stance';
import { whose } from '../talk/whose';
import { capitalised } from '../words';
import {
  prompt,
  recovered,
  type Heard,
  type Recovered,
  type Recovery,
} from './recovered';

const ALLERGIC_TO = /\ballerg\w+ to (?:\w+,? (?:and |or )?){0,4}$/i;
const REACTIONS: [string, RegExp][] = [
  ['anaphylaxis', /anaphyla/i],
  ['hives', /\b(?:hives|welts)\b/i],
  ['rash', /\brash\b|\b(?:break|broke) out\b/i],
  [
    'throat closing',
    /\bthroat (?:\w+ )?(?:clos|tight|swell)|\bclos\w+ (?:up )?(?:my|his|her) throat/i,
  ],
  ['swelling', /\b(?:lips?|tongue|face) (?:\w+ )?(?:sw[eo]ll|blew|blow|puff)/i],
];
const CAUSES = /^ (?:always )?(?:gives?|gave|makes?|made|clos\w+|caus\w+)\b/i;
const ASKS_FOR_DRUGS =
  /\b(?:medic(?:ation|ine)s|meds|pills|what (?:do you|does s?he|are you) (?:take|taking|on)|what else do you take)\b/i;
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
const actionsOf = remembered((claim: Claim) =>
  readDrugActions([{ ...claim, evidence: [0] }]),
);

function about(claims: Claim[], { drug }: SpokenDrug): Claim[] {
  return claims.filter((claim) =>
    drugsOf(claim).some(
      (written) =>
        covers(drug, written) ||
        (claim.kind === 'plan' && covers(written, drug)),
    ),
  );
}

function allergy(
  heard: Heard,
  { drug, asked }: SpokenDrug,
): Recovered | undefined {
  const { text, index, lines, byClinician } = heard;
  const { negated, conditional } = contextAt(text, drug.start, drug.end);
  if (
    asked ||
    negated ||
    conditional ||
    /\b(?:unlikely|doubt|ruled out|not an?|isn't)\b/i.test(text)
  )
    return undefined;
  const question = prompt(heard);
  const [after = ''] = text.slice(drug.end).split(/\bbut\b/);
  const following =
    after +
    (byClinician ||
    findDrugs(textIn(lines, only(index + 1))).length > 0 ||
    lines[index + 1]?.role !== lines[index]?.role
      ? ''
      : textIn(lines, only(index + 1)));
  const reactions = REACTIONS.filter(([, words]) => words.test(following)).map(
    ([name]) => name,
  );
  const isAnswer =
    !byClinician &&
    /allerg/i.test(question.asked) &&
    !ASKS_FOR_DRUGS.test(
      question.asked.replace(/allerg\w+ to (?:any )?\w+|\w+ allerg/i, ''),
    ) &&
    !ALL_WELL.test(after) &&
    !NEGATIVE.test(after) &&
    !/\b(?:take|on|taking)\b/i.test(text.slice(0, drug.start));
  const isStated =
    ALLERGIC_TO.test(text.slice(0, drug.start)) || /^ allergy/i.test(after);
  const isDescribed =
    !byClinician &&
    (reactions.length > 0
      ? CAUSES.test(after)
      : /\bso (?:does|did) $/i.test(text.slice(0, drug.start)) &&
        REACTIONS.some(([, words]) => words.test(text)));
  const followedIt =
    !byClinician &&
    REACTIONS.some(([, words]) => words.test(after)) &&
    /^(?: \w+){0,3} and (?:then )?(?:i |s?he )?(?:got|was|had|broke|came|my|his|her)\b/i.test(
      after,
    );
  const isPlain = isAnswer || isStated || isDescribed;
  if (
    (!isPlain && !followedIt) ||
    (lines[index]?.role === 'patient' && /^(?: too)?,? s?he\b/i.test(after))
  )
    return undefined;
  const aside = reactions.length > 0 ? ` (${reactions.join(', ')})` : '';
  return recovered(
    'allergy',
    `${isPlain ? 'Allergic' : 'Possible allergy'} to ${drug.spoken}${aside}.`,
    {
      first: isAnswer ? question.first : index,
      last: index,
    },
  );
}

function order(
  { text, index, claims, lines }: Heard,
  spoken: SpokenDrug,
): Recovered | undefined {
  const { drug, directions, dose } = spoken;
  const known = about(claims, spoken);
  const isAssessed = claims.some(
    ({ kind, last }) =>
      (kind === 'diagnosis' || kind === 'suspected') && last <= index,
  );
  const isBareOrder =
    known.length === 0 && isAssessed && readDosing(directions).frequency;
  const intent = spoken.intent ?? (isBareOrder ? 'start' : '');
  if (!ORDERS.includes(intent) || spoken.conditional) return undefined;
  const plans = known.filter(
    (claim) =>
      claim.kind === 'plan' &&
      actionsOf(claim).some(
        ({ action }) =>
          action !== 'mentioned' &&
          (action !== 'conditional' || claim.last <= index + 1),
      ),
  );
  const addsDose =
    dose &&
    plans.every(
      (plan) =>
        plan.text.toLowerCase().startsWith(intent) && !/\d/.test(plan.text),
    );
  const endsIt =
    (intent === 'stop' || intent === 'hold') &&
    plans.every(({ last }) => last < index);
  if (plans.length > 0 && !addsDose && !endsIt) return undefined;
  const joint = /crease$/.test(intent) && dose ? ' to ' : ' ';
  const words = `${capitalised(intent)} ${drug.spoken}${intent === 'stop' ? '' : joint + directions}`;
  const isCited = known.some(
    ({ first, last, kind }) =>
      kind !== 'plan' &&
      kind !== 'diagnosis' &&
      first <= index &&
      index <= last,
  );
  const isPlain =
    (Boolean(dose) || /[.?]$/.test(text)) &&
    !isCited &&
    lines[index]?.role !== 'patient';
  return recovered('plan', `${words.trim()}.`, only(index), isPlain);
}

function taken(heard: Heard, spoken: SpokenDrug): Recovered | undefined {
  const { lines, index, text, byClinician } = heard;
  const { drug, intent, asked, directions } = spoken;
  const question = prompt(heard);
  const reply = asked && byClinician ? answerTo(lines, index) : undefined;
  const isConfirmed =
    reply &&
    isYes(textIn(lines, reply)) &&
    !NEGATIVE.test(textIn(lines, reply));
  const isListed =
    !byClinician &&
    !intent &&
    ASKS_FOR_DRUGS.test(question.asked) &&
    !/allerg|tried/i.test(question.asked);
  const { negated, past, conditional } = contextAt(text, drug.start, drug.end);
  if (negated || past || conditional || (asked && !isConfirmed))
    return undefined;
  const isOfAnother =
    lines[index]?.role === 'patient' &&
    /\bs?he\b/i.test(text.slice(0, drug.start));
  if ((intent !== 'takes' && !isListed) || isOfAnother) return undefined;
  const span = {
    first: isListed ? question.first : index,
    last: reply?.first ?? index,
  };
  return recovered(
    'medication',
    `${`Takes ${drug.spoken} ${directions}`.trim()}.`,
    span,
  );
}

/** A drug that was spoken of, as an allergy, an order or something taken. */
export const recoverDrugs: Recovery = (heard) => {
  const { lines, index, text, claims, byClinician } = heard;
  return spokenDrugs(lines, only(index)).flatMap((spoken) => {
    if (whose(lines, index, spoken.drug.start, spoken.drug.end)) return [];
    const known = about(claims, spoken);
    const reaction = allergy(heard, spoken);
    if (reaction)
      return known.some(({ kind }) => kind === 'allergy') ? [] : reaction;
    if (spoken.drug.kind === 'class' && spoken.drug.name !== 'insulin')
      return [];
    const ordered =
      byClinician && !spoken.asked ? order(heard, spoken) : undefined;
    if (ordered || known.length > 0) return ordered ?? [];
    const words =
      spoken.asked || spoken.conditional
        ? undefined
        : asCharted(text, byClinician);
    const quoted =
      words &&
      recovered(byClinician ? 'plan' : 'story', words, only(index), false);
    return taken(heard, spoken) ?? (quoted || []);
  });
};

export const recoverNoAllergies: Recovery = ({
  lines,
  index,
  text,
  claims,
}) => {
  const reply =
    /\ballerg/i.test(text) && isQuestion(text)
      ? answerTo(lines, index)
      : undefined;
  if (!reply || claims.some(({ kind }) => kind === 'allergy')) return [];
  const answer = textIn(lines, reply);
  const isGeneral =
    /allergies\W*$|(?:drug|medication) allergies|allerg\w+ to (?:any ?thing|(?:any )?(?:medic|drug))/i.test(
      text,
    );
  if (
    !isGeneral ||
    !isNo(answer) ||
    answer.split(' ').length > 6 ||
    spokenDrugs(lines, around(reply, 1, 0)).length > 0
  )
    return [];
  const drug = /medic|drug/i.test(text) ? 'drug ' : '';
  return [
    recovered('allergy', `No known ${drug}allergies.`, {
      first: index,
      last: reply.first,
    }),
  ];
};
