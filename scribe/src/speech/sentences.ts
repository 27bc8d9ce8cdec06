import { NUMBER_WORD } from '../text/numberWords';
import { hopsIn, secondsIn } from './detector';
import type { HeardWord, Span } from './hearWindow';
import { mean } from './vectors';
import type { Voiced } from './voices';

const PAUSE_HOPS = hopsIn(0.6);
const ENDS_SENTENCE = /(?<!^(?:Dr|Mr|Mrs|Ms|St))[.?!]$/;
/** Cut after "point" or "twenty", "five milligrams" would be another dose. */
const WITHIN_NUMBER = new RegExp(
  `^(?:${NUMBER_WORD}|point) (?:${NUMBER_WORD}|point)\\b`,
);
/** Past this many frames, a sentence says no more about its voice. */
const MAX_WEIGHT = 40;
const UNSURE = 0.5;
/** Not worth a reader's check. "Mm" may be a unit, and "uh-huh" is an answer. */
const HESITATION = /^(?:u+[hm]+|erm|hm+)$/i;

export interface Sentence extends Voiced {
  text: string;
  start: number;
  end: number;
  unsure: string[];
}

export function timesOf(
  { from, to }: Span,
  windowStart: number,
): { start: number; end: number } {
  const at = (hop: number) => Number((windowStart + secondsIn(hop)).toFixed(2));
  return { start: at(from), end: at(to) };
}

function toSentence(words: HeardWord[], windowStart: number): Sentence {
  const all = [...new Set(words.flatMap((word) => word.frames))];
  const spoken = all.filter((frame) => frame.spoken);
  const frames = spoken.length > 1 ? spoken : all;
  return {
    text: words.map(({ text }) => text).join(' '),
    ...timesOf({ from: words[0]!.from, to: words.at(-1)!.to }, windowStart),
    unsure: words
      .filter(({ confidence }) => confidence < UNSURE)
      .map(({ text }) => text.replace(/[,.?!]+$/, ''))
      .filter((word) => !HESITATION.test(word)),
    voice: mean(frames.map(({ state }) => state)),
    weight: Math.min(frames.length, MAX_WEIGHT),
  };
}

/** A pause ends a sentence too, since the voice may change there. */
export function toSentences(
  words: HeardWord[],
  windowStart: number,
): Sentence[] {
  const groups: HeardWord[][] = [];
  words.forEach((word, i) => {
    const last = words[i - 1];
    const continues =
      last &&
      !ENDS_SENTENCE.test(last.text) &&
      (word.from - last.to < PAUSE_HOPS ||
        WITHIN_NUMBER.test(`${last.text.toLowerCase()} ${word.text}`));
    if (continues) groups.at(-1)?.push(word);
    else groups.push([word]);
  });
  return groups.map((group) => toSentence(group, windowStart));
}
