import { contextAt, isStated } from '../context';
import { OTHER_PERSON } from '../people';
import { around, only, textIn } from '../talk/passage';
import { recovered, type Heard, type Recovery } from './recovered';

const I_AM = String.raw`(?:\b(?:i(?:'m| am)|you're|you are)|^)\s?(?:(?:about|almost|already|also|actually|currently|now|only|just) )*`;
const IS_PREGNANT = new RegExp(
  String.raw`${I_AM}(?:\d+ (?:weeks|months) (?:pregnant|along(?! (?:with|in|on|since|from|after)\b))|(?<!^)(?:pregnant|expecting(?=[,.!]| (?:a baby|twins))|having (?:a baby|twins))|in (?:my|your) \w+ trimester)|\b(?:my due date(?:'s| is)|(?:the|my|our) baby(?:'s| is) due (?:in|on|next)\b)`,
  'i',
);
/** These tell of a pregnancy only amid other talk of one. */
const MAY_BE_PREGNANT = new RegExp(
  String.raw`${I_AM}(?:\d+ weeks(?=(?: now| today| tomorrow)?[,.!]| (?:now|today))|due (?:in|on|next)\b)`,
  'i',
);
const OF_PREGNANCY =
  /\b(?:OB|midwife|obstetrician|prenatals?|morning sickness|(?:first|dating|anatomy) (?:ultrasound|scan)|baby's (?:moving|kicking|heart)|trimester|contractions)\b/i;
const DUE = /\d+ weeks,? (?:and )?due (?:in|on)\b/i;
const STAGE = /\b\d+ (?:weeks|months)(?! (?:ago|old))/;
const SOMEONE_ELSE = new RegExp(`\\b(?:she|her|${OTHER_PERSON})\\b`, 'i');
const REACH = 12;

function toldPregnancy({ lines, index, text }: Heard) {
  const plain = IS_PREGNANT.exec(text);
  if (plain) return plain;
  const said = MAY_BE_PREGNANT.exec(text);
  if (!said) return null;
  // A bare "6 weeks" answers many a question.
  const isBare = /^\W*(?:[a-z]+ )?\d/i.test(text) && !/^(?:i|you)'/i.test(text);
  const near = around(only(index), isBare ? 1 : REACH, isBare ? 0 : REACH);
  const talk = textIn(lines, near);
  const isAnswer = isBare && /\?\n/.test(talk);
  return DUE.test(text) || (OF_PREGNANCY.test(talk) && !isAnswer) ? said : null;
}

/** Word that the patient is pregnant, even if nobody took it up. */
export const recoverPregnancy: Recovery = (heard) => {
  const { lines, index, text, claims, byClinician } = heard;
  const said = lines[index]?.role !== 'other' && toldPregnancy(heard);
  if (!said || byClinician !== /^(?:you|in your)/i.test(said[0])) return [];
  const end = said.index + said[0].length;
  const isOwn =
    /^(?:i|my|you|in your)\b/i.test(said[0]) ||
    !SOMEONE_ELSE.test(textIn(lines, around(only(index), 1, 0)));
  const isCharted = claims.some(
    (it) =>
      !it.doubt &&
      it.kind !== 'plan' &&
      /pregnant|gestation|pregnancy(?! test)/i.test(`${it.problem} ${it.text}`),
  );
  const held = contextAt(text, said.index, end);
  if (!isOwn || !isStated(held, 'past', 'other') || isCharted) return [];
  const stage = STAGE.exec(said[0])?.[0];
  const words = `Currently ${stage ? `${stage} ` : ''}pregnant.`;
  return [recovered('history', words, only(index))];
};
