import { contextAt, isStated } from '../context';
import { only } from '../talk/passage';
import { recovered, type Recovery } from './recovered';

const IS_PREGNANT =
  /\bi(?:'m| am) (?:(?:about|almost|already|also|actually|currently|now|only|just) )*(?:(\d+ (?:weeks|months)) (?:pregnant|along(?! (?:with|in|on|since|from|after)\b))|pregnant|expecting(?=[,.]| (?:a baby|twins))|in my \w+ trimester)/i;

/** The patient's own word that they are pregnant, even if nobody took it up. */
export const recoverPregnancy: Recovery = ({ lines, index, text, claims }) => {
  const said = lines[index]?.role === 'patient' && IS_PREGNANT.exec(text);
  if (!said) return [];
  const held = contextAt(text, said.index, said.index + said[0].length);
  const isCharted = claims.some(
    (it) =>
      !it.doubt &&
      it.kind !== 'plan' &&
      /pregnan(?!cy test)|gestation/i.test(`${it.problem} ${it.text}`),
  );
  if (!isStated(held, 'past', 'other') || isCharted) return [];
  const stage = said[1] ? `${said[1]} ` : '';
  return [recovered('history', `Currently ${stage}pregnant.`, only(index))];
};
