import { sum } from '../sum';
import { clipOf, hopAt, withoutSilence, type Clip } from './clip';
import { hopsIn } from './detector';
import { SPEECH } from './pauses';
import { FRAME_SECONDS, type Recogniser } from './recogniser';
import type { Window } from './windows';

const MIN_SPEECH_HOPS = hopsIn(0.1);
const WORD_MARGIN_HOPS = hopsIn(0.2);
const SKIPPED = { minHops: hopsIn(0.25), joinHops: hopsIn(1) };
/** Alone, a stray sound is often heard as a lone "Yeah." */
const SECOND_HEARING = { confidence: 0.7, loneWordConfidence: 0.9 };
const UNCLEAR_HOPS = hopsIn(2);

/** Hops of a window, from `from` up to but not including `to`. */
export interface Span {
  from: number;
  to: number;
}

export interface HeardWord extends Span {
  text: string;
  confidence: number;
  frames: { state: Float32Array; spoken: boolean }[];
}

export interface Hearing {
  words: HeardWord[];
  /** Speech that gave no words, even when heard again. */
  unclear: Span[];
}

async function hearClip(
  recognise: Recogniser,
  window: Window,
  clip: Clip,
): Promise<HeardWord[]> {
  const { words, states } = await recognise(clip.samples);
  const frames = states.map((state, i) => ({
    state,
    spoken: window.chances[hopAt(clip, (i + 0.5) * FRAME_SECONDS)]! > SPEECH,
  }));
  const frameAt = (seconds: number) => Math.round(seconds / FRAME_SECONDS);
  return words.map(({ text, confidence, start, end }) => ({
    text,
    confidence,
    from: hopAt(clip, start + FRAME_SECONDS / 2),
    to: hopAt(clip, end - FRAME_SECONDS / 2) + 1,
    frames: frames.slice(frameAt(start), frameAt(end)),
  }));
}

const isNear = ({ from, to }: Span, hop: number) =>
  hop >= from - WORD_MARGIN_HOPS && hop < to + WORD_MARGIN_HOPS;

/** Where the detector heard speech and the recogniser wrote nothing. */
function skippedSpans(window: Window, words: HeardWord[]): Span[] {
  const spans: Span[] = [];
  let open: Span | undefined;
  window.chances.forEach((chance, hop) => {
    if (words.some((word) => isNear(word, hop))) open = undefined;
    else if (chance > SPEECH) {
      if (!open || hop - open.to > SKIPPED.joinHops) {
        spans.push((open = { from: hop, to: hop }));
      }
      open.to = hop + 1;
    }
  });
  return spans.filter(({ from, to }) => to - from >= SKIPPED.minHops);
}

const bare = ({ text }: HeardWord) => text.toLowerCase().replace(/\W+$/, '');

/** A word that is timed too short leaves its edge to be heard a second time. */
const isEchoOf = (word: HeardWord, again: HeardWord) =>
  bare(word) === bare(again) &&
  (isNear(word, again.from) || isNear(word, again.to - 1));

function isConvincing(words: HeardWord[]): boolean {
  const { confidence, loneWordConfidence } = SECOND_HEARING;
  const mean = sum(words.map((word) => word.confidence)) / words.length;
  return mean >= (words.length > 1 ? confidence : loneWordConfidence);
}

/** Parakeet sometimes skips a whole sentence; given it alone, it hears it. */
export async function hearWindow(
  recognise: Recogniser,
  window: Window,
): Promise<Hearing> {
  const speech = window.chances.filter((chance) => chance > SPEECH);
  if (speech.length < MIN_SPEECH_HOPS) return { words: [], unclear: [] };

  const words = await hearClip(recognise, window, withoutSilence(window));
  const unclear = [];
  for (const span of skippedSpans(window, words)) {
    const clip = clipOf(window, (hop) => isNear(span, hop));
    const again = (await hearClip(recognise, window, clip)).filter(
      (heard) => !words.some((word) => isEchoOf(word, heard)),
    );
    if (isConvincing(again)) words.push(...again);
    else if (span.to - span.from >= UNCLEAR_HOPS) unclear.push(span);
  }
  return { words: words.sort((a, b) => a.from - b.from), unclear };
}
