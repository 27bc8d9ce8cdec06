import { distance } from 'fastest-levenshtein';
import { isDrugWord, isOrdinaryWord } from '../../drugs/realWords';
import { spliced } from '../../text/words';
import { around, textIn } from '../talk/passage';
import { otherWords } from '../terms';
import { firstFault, type Check } from './fault';
import { withoutPartAt } from './listItems';

/** The writer miscopies a rare word only where it is unsure. */
const UNSURE = 0.6;
/** With more than this share of its letters wrong, a word must at least begin as the spoken one. */
const MOST_ASTRAY = 0.45;
const LONG_WORD = /\p{L}{5,}/gu;

function isReal(word: string): boolean {
  return [word, word.replace(/^(?:non|un|re|pre|post|over|under)/, '')].some(
    (form) => isOrdinaryWord(form) || isDrugWord(form),
  );
}

/** A word that exists in no dictionary, and that nobody said, gives way to the one that was said. */
export const checkSpelling: Check = (finding, lines) => {
  const { text, confidence } = finding;
  if (confidence >= UNSURE) return undefined;
  const talk = textIn(lines, around(finding, 4, 2)).toLowerCase();
  return firstFault(otherWords(text), (place) => {
    const written = text.slice(place.start, place.end);
    const word = written.toLowerCase();
    const isSuspect =
      /^\p{L}\p{Ll}{4,}$/u.test(written) && !talk.includes(word);
    const root = word.replace(/(?:ness|s)$/, '');
    if (!isSuspect || isReal(word) || talk.split(/\P{L}/u).includes(root))
      return undefined;
    const astray = (said: string) =>
      distance(said, word) / Math.max(said.length, word.length);
    const [meant] = (talk.match(LONG_WORD) ?? [])
      .filter((said) =>
        said.startsWith(word.slice(0, astray(said) <= MOST_ASTRAY ? 1 : 4)),
      )
      .sort((a, b) => astray(a) - astray(b));
    const mended = meant
      ? spliced(text, place, meant)
      : withoutPartAt(text, place.start);
    return {
      doubt: `"${written}" was not heard.`,
      mend: mended ? [{ ...finding, text: mended }] : undefined,
    };
  });
};
