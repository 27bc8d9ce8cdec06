import { contextAt, isStated } from '../context';
import { around, only, textIn } from '../talk/passage';
import { recovered, type Heard, type Recovery } from './recovered';

const ABOUT =
  '(?:(?:about|almost|already|also|actually|currently|now|only|just) )*';
const SAYS_SO = new RegExp(
  String.raw`\bi(?:'m| am) ${ABOUT}(?:\d+ (?:weeks|months) (?:pregnant|along(?! (?:with|in|on|since|from|after)\b))|pregnant|expecting(?=[,.!]| (?:a baby|twins))|in my \w+ trimester)|^(?:i'm )?\d+ weeks,? (?:and )?due (?:in|on)\b`,
  'i',
);
/** Only at the start: "once you're pregnant" tells of none. */
const IS_TOLD_SO = new RegExp(
  String.raw`^(?:(?:so|and|well|okay|since),? )*you(?:'re| are) ${ABOUT}(?:\d+ (?:weeks|months) )?pregnant`,
  'i',
);
/** This tells of a pregnancy only amid other talk of one. */
const WEEKS = new RegExp(
  String.raw`\b(?:i(?:'m| am)|you(?:'re| are)) ${ABOUT}\d+ weeks(?=(?: along| now| today)?[,.!])|^\d+ weeks along[.!]`,
  'i',
);
const OF_PREGNANCY =
  /\b(?:midwife|prenatals?|morning sickness|(?:first|dating|anatomy) (?:ultrasound|scan)|baby's (?:moving|kicking)|trimester|contractions)\b/i;
const GAVE_BIRTH =
  /\b(?:post-?partum|birth|had (?:my|the|a) baby|deliver\w+|c-section|miscarr\w+)\b/i;
const REACH = 12;

function toldPregnancy({ lines, index, text, byClinician }: Heard) {
  const plain = (byClinician ? IS_TOLD_SO : SAYS_SO).exec(text);
  const weeks = WEEKS.exec(text);
  if (plain || !weeks || byClinician !== /^you/i.test(weeks[0])) return plain;
  const talk = textIn(lines, around(only(index), REACH, REACH));
  return OF_PREGNANCY.test(talk) && !GAVE_BIRTH.test(talk) ? weeks : null;
}

/** Word that the patient is pregnant, even if nobody took it up. */
export const recoverPregnancy: Recovery = (heard) => {
  const { lines, index, text, claims } = heard;
  const said = lines[index]?.role !== 'other' && toldPregnancy(heard);
  if (!said) return [];
  const held = contextAt(text, said.index, said.index + said[0].length);
  const isCharted = claims.some(
    (it) =>
      !it.doubt &&
      it.kind !== 'plan' &&
      /pregnant|gestation|pregnancy(?! test)/i.test(`${it.problem} ${it.text}`),
  );
  if (!isStated(held, 'past', 'other') || isCharted) return [];
  const stage = /\d+ (?:weeks|months)/.exec(said[0])?.[0];
  const words = `Currently ${stage ? `${stage} ` : ''}pregnant.`;
  return [recovered('history', words, only(index))];
};
