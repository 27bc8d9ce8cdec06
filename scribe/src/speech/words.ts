import { NUMBER_WORD } from '../text/numberWords';

const WORD_START = '▁';
const HAS_SOUND = /[\p{L}\p{N}]/u;
const DOUBTFUL_STOP = 0.6;
/** The model writes "lorazepam point five" as "lorazepam.5". */
const GLUED_DECIMAL = new RegExp(
  `(?<!^|\\d|\\b(?:${NUMBER_WORD}))\\.(?=\\d)`,
  'i',
);

/** A word or a piece of one. Times are seconds into the samples. */
export interface Word {
  text: string;
  start: number;
  end: number;
  confidence: number;
}

/** An unsure full stop that the model itself carries on from in lower case. */
function isFalseStop(piece: Word, next: Word | undefined): boolean {
  const carriesOn = /^▁[a-z]/.test(next?.text ?? '');
  return piece.text === '.' && piece.confidence < DOUBTFUL_STOP && carriesOn;
}

/**
 * A word is as sure as its least sure piece. Punctuation comes late, so it
 * moves neither the word's end nor its confidence.
 */
export function toWords(pieces: Word[]): Word[] {
  const words: Word[] = [];
  for (const [i, piece] of pieces.entries()) {
    if (isFalseStop(piece, pieces[i + 1])) continue;
    let word = words.at(-1);
    if (!word || piece.text.startsWith(WORD_START)) {
      words.push((word = { ...piece, text: '', confidence: 1 }));
    }
    word.text += piece.text.replace(WORD_START, '');
    if (HAS_SOUND.test(piece.text)) {
      word.end = piece.end;
      word.confidence = Math.min(word.confidence, piece.confidence);
    }
  }
  return words
    .filter(({ text }) => HAS_SOUND.test(text))
    .map((word) => ({
      ...word,
      text: word.text.replace(GLUED_DECIMAL, ' 0.'),
    }));
}
