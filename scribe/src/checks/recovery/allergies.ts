import { isAmong } from '../../drugs/drugTable';
import { findDrugs } from '../../drugs/lexicon';
import { contextAt, isQuestion } from '../context';
import { OTHER_PERSON } from '../people';
import { REMEDIES } from '../talk/allergyStory';
import { ALL_WELL, answerTo, isNo, NEGATIVE } from '../talk/answers';
import { asCharted } from '../talk/ownWords';
import { around, textIn } from '../talk/passage';
import { allergicReactions } from '../talk/reactions';
import { spokenDrugs, type SpokenDrug } from '../talk/spokenDrugs';
import {
  prompt,
  recovered,
  type Heard,
  type Recovered,
  type Recovery,
} from './recovered';

const ALLERGIC_TO = /\ballerg\w+ to (?:\w+,? (?:and |or )?){0,4}$/i;
const CAUSES = /^ (?:always )?(?:gives?|gave|makes?|made|clos\w+|caus\w+)\b/i;
const FOLLOWED =
  /^(?: \w+){0,3} and (?:then )?(?:i |s?he )?(?:got|was|had|broke|came|my|his|her)\b/i;
const FORBIDS =
  /\b(?:no(?: more)?|(?:can't|cannot|never|don't|not to) (?:ever )?(?:have|take|give (?:me|him|her))) (?:\w+ or )?$/i;
const FOR_THE_REACTION =
  /\b(?:tried|help\w*|work\w*|still|better|for (?:the|my|his|her|this) (?:rash|hives|itch\w*|swelling)|(?:the|this) (?:rash|hives)|when|out of)\b/i;
const ASKS_FOR_REACTIONS =
  /(?:allerg|reaction|can(?:'t|not) take|(?:trouble|problems?) with (?:any )?(?:medic|drug)).*\?$/i;
const CANNOT_TAKE =
  /\b(?:medic\w+|drugs?|anything) (?:that )?(?:you|s?he) can(?:'t|not) take/i;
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
    (/allerg/i.test(asked) || CANNOT_TAKE.test(asked)) &&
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
    conditional ||
    /\b(?:unlikely|doubt|ruled out|not an?|isn't)\b/i.test(text)
  )
    return undefined;
  const { first } = prompt(heard);
  const turn = textIn(lines, { first: first + 1, last: index });
  if (lines[index]?.role === 'patient' && ANOTHER.test(turn)) return undefined;

  const lead = text.slice(0, drug.start);
  const [after = '', ...next] = following(heard, spoken);
  const isAnswer = !byClinician && answersAllergyQuestion(heard, lead, after);
  const isHarmful = !byClinician && allergicReactions(text).length > 0;
  const isPlain =
    isAnswer ||
    ALLERGIC_TO.test(lead) ||
    after.startsWith(' allergy') ||
    (isHarmful && (CAUSES.test(after) || /\bso (?:does|did) $/i.test(lead)));
  const reactions = allergicReactions([after, ...next].join(' ')).join(', ');
  // Whoever names a drug and then such a reaction is most often blaming it.
  const isImplied =
    !byClinician &&
    reactions !== '' &&
    !isAmong(drug, REMEDIES) &&
    !FOR_THE_REACTION.test(`${text} ${next.join(' ')}`) &&
    (spoken.intent !== 'takes' || FOLLOWED.test(after));
  if (negated ? !isImplied || !FORBIDS.test(lead) : !isPlain && !isImplied)
    return undefined;
  // What one can't take may only be bad for the kidneys.
  const isAvoided =
    isAnswer && !reactions && !/allerg/i.test(prompt(heard).asked + turn);
  const harm = isPlain || negated ? 'Allergic' : 'Possible allergy';
  const words = `${isAvoided ? 'Intolerance' : harm} to ${drug.spoken}${reactions && ` (${reactions})`}.`;
  return recovered('allergy', words, {
    first: isAnswer ? first : index,
    last: index + (reactions ? next.length : 0),
  });
}

/** A reaction to something whose name is not known is charted as it was told. */
export const recoverReaction: Recovery = (heard) => {
  const { lines, index, text, claims, byClinician } = heard;
  if (byClinician || allergicReactions(text).length === 0) return [];
  const { first, asked } = prompt(heard);
  const isCharted = claims.some(
    ({ kind, last }) => kind === 'allergy' && last >= first - 4,
  );
  if (isCharted || !ASKS_FOR_REACTIONS.test(asked)) return [];
  const quoted = asCharted(
    textIn(lines, { first: first + 1, last: index }).replaceAll('\n', ' '),
    false,
  );
  return quoted ? [recovered('history', quoted, { first, last: index })] : [];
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
