import type { Line } from '../../findings/finding';
import { SYMPTOMS, termsIn } from '../terms';
import { answerText } from './answers';
import { isClinician, lineTerms, lineWords } from './passage';
import { stanceAt } from './stance';

const ONESELF = /^(?:my|myself|me|i)$/;
const ONLY_NO =
  /^(?:(?:no|nope|never|none|not at all)\b\W*)+(?:(?:all that|everything)\S* (?:\w+ )?fine\.)?$/i;
const OWNS_SOME = /\b(?:yes|yeah|once|twice|just|only|but|since|\d+)\b/i;

/** The line holds only words of the question, and the reply ends on a no to all of it. */
export function isBareEcho(lines: Line[], index: number): boolean {
  const [question, line] = [lines[index - 1], lines[index]];
  if (!line || !question?.text.endsWith('?')) return false;
  const asked = new Set(lineWords(question).map(({ stem }) => stem));
  const words = lineWords(line).filter(({ stem }) => !ONESELF.test(stem));
  if (words.length === 0 || words.some(({ stem }) => !asked.has(stem)))
    return false;
  const [, ...rest] = answerText(lines, index - 1).split('\n');
  return (
    isClinician(lines, index - 1) &&
    !isClinician(lines, index) &&
    ONLY_NO.test(rest.at(-1) ?? '') &&
    !OWNS_SOME.test(rest.join(' ')) &&
    termsIn(rest.join(' '), ...SYMPTOMS).length === 0
  );
}

/** The line only says the clinician's question back, on the way to a no. */
export function isEchoed(lines: Line[], index: number): boolean {
  const line = lines[index];
  const [mention] = line ? lineTerms(line) : [];
  return (
    isBareEcho(lines, index) ||
    (mention?.start === 0 &&
      stanceAt(mention.term, lines, {
        ...mention,
        index,
        named: true,
      }).includes('echoed'))
  );
}
