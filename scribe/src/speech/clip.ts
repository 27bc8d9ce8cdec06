import { joinSamples } from '../audio/samples';
import { HOP, hopsIn, secondsIn } from './detector';
import { SPEECH } from './pauses';
import type { Window } from './windows';

const FAINT_CHANCE = 0.2;
const MARGIN_HOPS = hopsIn(0.16);
/** A sound is kept if it stands this far over the room and near the voices. */
const OVER_ROOM = 3;
const UNDER_SPEECH = 8;

/** Chosen hops of a window, joined, as the recogniser hears them. */
export interface Clip {
  samples: Float32Array;
  /** For each of the clip's hops, which of the window's it is. */
  hops: number[];
}

const samplesAt = ({ samples }: Window, hop: number) =>
  samples.subarray(hop * HOP, (hop + 1) * HOP);

export function clipOf(window: Window, keep: (hop: number) => boolean): Clip {
  const hops = [...window.chances.keys()].filter(keep);
  const samples = joinSamples(hops.map((hop) => samplesAt(window, hop)));
  return { samples, hops };
}

/** Which of the window's hops is heard `seconds` into the clip. */
export function hopAt({ hops }: Clip, seconds: number): number {
  return hops[Math.floor(seconds / secondsIn(1))] ?? hops.at(-1) ?? 0;
}

function loudness(samples: Float32Array): number {
  let energy = 0;
  for (const sample of samples) energy += sample * sample;
  return Math.sqrt(energy / samples.length);
}

function quantile(values: number[], share: number): number {
  const sorted = values.toSorted((a, b) => a - b);
  return sorted[Math.floor(sorted.length * share)] ?? 0;
}

/**
 * Shortens long pauses, which cost the recogniser as much as speech does. The
 * detector can miss a quiet "No.", so any sound above the room's is kept too.
 */
export function withoutSilence(window: Window): Clip {
  const { chances } = window;
  const levels = chances.map((_, hop) => loudness(samplesAt(window, hop)));
  const spoken = levels.filter((_, hop) => chances[hop]! > SPEECH);
  const audible = Math.max(
    quantile(levels, 0.05) * OVER_ROOM,
    quantile(spoken, 0.5) / UNDER_SPEECH,
  );
  const sounding = levels.map(
    (level, hop) => level > audible || chances[hop]! > FAINT_CHANCE,
  );
  return clipOf(window, (hop) =>
    sounding
      .slice(Math.max(0, hop - MARGIN_HOPS), hop + MARGIN_HOPS + 1)
      .includes(true),
  );
}
