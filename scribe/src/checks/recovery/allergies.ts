import { findDrugs } from '../../drugs/lexicon';
import { contextAt, isQuestion } from '../context';
import { OTHER_PERSON } from '../people';
import { ALL_WELL, answerTo, isNo, NEGATIVE } from '../talk/answers';
import { around, textIn } from '../talk/passage';
import { spokenDrugs, type SpokenDrug } from '../talk/spokenDrugs';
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
const FOLLOWED =
  /^(?: \w+){0,3} and (?:then )?(?:i |s?he )?(?:got|was|had|broke|came|my|his|her)\b/i;
const ANOTHER = new RegExp(`\\b(?:my ${OTHER_PERSON}|s?he)\\b`, 'i');

/** The words after the drug, with the speaker's next line unless that names another. */
function following(
  { lines, index, text }: Heard,
  { drug }: SpokenDrug,
): string[] {
  const [own = ''] = text.slice(drug.end).split(/\bbut\b/);
  const next = lines[index + 1];
  const goesOn =
    next &&
    next.role === lines[index]?.role &&
    findDrugs(next.text).length === 0;
  return goesOn ? [own, next.text] : [own];
}

function answersAllergyQuestion(
  heard: Heard,
  lead: string,
  after: string,
): boolean {
  const { asked } = prompt(heard);
  const asksMore =
    /\b(?:tak(?:e|ing)|medic\w+|meds)\b.*(?:,| or| and) .*allerg|allerg\w+(?:,| or| and) .*medic/i.test(
      asked,
    );
  const isOfUse =
    /\b(?:tak(?:es?|ing)|on|uses?|carr(?:y|ies)|needed|gave|given|got)\b/i.test(
      lead,
    );
  return (
    /allerg/i.test(asked) &&
    !asksMore &&
    !isOfUse &&
    !ALL_WELL.test(after) &&
    !NEGATIVE.test(after)
  );
}

export function spokenAllergy(
  heard: Heard,
  spoken: SpokenDrug,
): Recovered | undefined {
  const { text, index, lines, byClinician } = heard;
  const { drug, asked } = spoken;
  const { negated, conditional } = contextAt(text, drug.start, drug.end);
  if (
    asked ||
    negated ||
    conditional ||
    /\b(?:unlikely|doubt|ruled out|not an?|isn't)\b/i.test(text)
  )
    return undefined;
  const { first } = prompt(heard);
  const turn = textIn(lines, { first: first + 1, last: index });
  if (lines[index]?.role === 'patient' && ANOTHER.test(turn)) return undefined;

  const lead = text.slice(0, drug.start);
  const [after = '', ...next] = following(heard, spoken);
  const reactionsIn = (...texts: string[]) =>
    REACTIONS.filter(([, words]) => words.test(texts.join(' '))).map(
      ([name]) => name,
    );
  const isAnswer = !byClinician && answersAllergyQuestion(heard, lead, after);
  const isHarmful = !byClinician && reactionsIn(text).length > 0;
  const isPlain =
    isAnswer ||
    ALLERGIC_TO.test(lead) ||
    after.startsWith(' allergy') ||
    (isHarmful && (CAUSES.test(after) || /\bso (?:does|did) $/i.test(lead)));
  if (!isPlain && !(isHarmful && FOLLOWED.test(after))) return undefined;
  const reactions = reactionsIn(after, ...next).join(', ');
  const words = `${isPlain ? 'Allergic' : 'Possible allergy'} to ${drug.spoken}${reactions && ` (${reactions})`}.`;
  return recovered('allergy', words, {
    first: isAnswer ? first : index,
    last: index,
  });
}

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
