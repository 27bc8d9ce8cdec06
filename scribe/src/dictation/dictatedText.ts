import type { Insertion } from '@chartwren/core';
import { capitalised } from '../text/words';
import { toPieces, type Piece } from './pieces';
import type { SpokenTriggers } from './spokenTriggers';
import { spokenWords, type Spoken } from './spokenWords';

export interface DictatedText {
  text: string;
  insertions: Insertion[];
}

const STARTS_SENTENCE =
  /(?:^|\n|(?<!\b(?:vs|[a-z]\.[a-z]))[.?!][")]?)[\s"(]*$/i;
const GREETING =
  /^(?:dear|hello|hi|(?:yours )?(?:sincerely|truly|faithfully)|(?:\w+ )?(?:regards|wishes)|thanks)\b/i;

/** Spoken punctuation takes the place of the recogniser's guess. */
function punctuation(guessed: string, line: string, next?: Piece): string {
  if (next?.type === 'mark') return '';
  if (next?.type === 'opening') return guessed.replace(',', '');
  if (next?.type !== 'break' || !/^[.,]$/.test(guessed)) return guessed;
  return GREETING.test(line) && line.split(' ').length < 6 ? ',' : '.';
}

/**
 * Adds what was dictated to the end of a text. The words stay the speaker's
 * own: only spoken commands and triggers are acted on, and `written` is never
 * changed.
 */
export function dictatedText(
  written: string,
  utterances: Spoken[],
  triggers: SpokenTriggers,
): DictatedText {
  const pieces = toPieces(spokenWords(utterances), triggers);
  const insertions: Insertion[] = [];
  let text = '';
  // Patterns read this, since reading all of a growing text is slow.
  let line = '';
  const append = (more: string) => {
    text += more;
    line = ((line + more).split('\n').at(-1) ?? '').slice(-80);
  };
  append(written);

  for (const [at, piece] of pieces.entries()) {
    if (piece.type === 'mark' || piece.type === 'break') {
      const isRepeat =
        piece.type === 'mark' &&
        /[.,]/.test(piece.text) &&
        (!line || line.endsWith(piece.text));
      if (!isRepeat) append(piece.text);
      continue;
    }
    if (/\S$/.test(line) && pieces[at - 1]?.type !== 'opening') append(' ');
    const start = text.length;
    if (piece.type === 'word') {
      append(STARTS_SENTENCE.test(line) ? capitalised(piece.text) : piece.text);
      append(punctuation(piece.guessed, line, pieces[at + 1]));
    } else append(piece.text);
    if (piece.type === 'phrase') {
      insertions.push({ trigger: piece.trigger, start, end: text.length });
    }
  }
  return { text, insertions };
}
