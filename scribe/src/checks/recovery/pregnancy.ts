import { contextAt } from '../context';
import { around, only, textIn } from '../talk/passage';
import { lastPerson } from '../talk/referents';
import { recovered, type Recovery } from './recovered';

const IS_PREGNANT =
  /\b(?:(i)(?:'m| am)|she(?:'s| is)) (?:(?:about|almost|already|also|actually|currently|now|only|just) )*(?:(\d+ (?:weeks|months)) (?:pregnant|along(?! (?:with|in|on|since|from|after)\b))|pregnant|expecting(?=[,.]| (?:a baby|twins))|in (?:my|her) \w+ trimester)/i;

/** The patient's or a companion's word that the patient is pregnant, even if nobody took it up. */
export const recoverPregnancy: Recovery = ({ lines, index, text, claims }) => {
  const said = IS_PREGNANT.exec(text);
  const [words = '', ofSelf, stage] = said ?? [];
  if (!said || lines[index]?.role !== (ofSelf ? 'patient' : 'other')) return [];
  const [start, end] = [said.index, said.index + words.length];
  if (!ofSelf && lastPerson(textIn(lines, around(only(index), 2, 0))))
    return [];
  const { negated, conditional, uncertain, asked } = contextAt(
    text,
    start,
    end,
  );
  const isCharted = claims.some(
    (it) =>
      !it.doubt &&
      it.kind !== 'plan' &&
      /pregnan(?!cy test)|gestation/i.test(`${it.problem} ${it.text}`),
  );
  if (negated || conditional || uncertain || asked || isCharted) return [];
  const state = stage ? `${stage} pregnant` : 'pregnant';
  return [recovered('history', `Currently ${state}.`, only(index))];
};
