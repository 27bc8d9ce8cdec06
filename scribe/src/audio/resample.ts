import { joinSamples, RATE, type Sound } from './samples';

const ZERO_CROSSINGS = 16;
const PASSBAND = 0.97;

/** Plain data, so that a checkpoint can hold it. */
export interface Resampler {
  rate: number;
  /** Input that later output still depends on. */
  held: Float32Array;
  /** How far the next output lies past an input sample, in filter phases. */
  phase: number;
}

const gcd = (a: number, b: number): number => (b ? gcd(b, a % b) : a);
const sinc = (x: number) => (x ? Math.sin(Math.PI * x) / (Math.PI * x) : 1);

/** Polyphase, Hann-windowed sinc. */
function designFilter(rate: number) {
  const up = RATE / gcd(RATE, rate);
  const cutoff = PASSBAND * Math.min(1, RATE / rate);
  const half = Math.ceil(ZERO_CROSSINGS / cutoff);
  const width = 2 * half;
  const taps = Float32Array.from({ length: up * width }, (_, i) => {
    const x = (i % width) - half + 1 - Math.floor(i / width) / up;
    const hann = 0.5 + 0.5 * Math.cos((Math.PI * x) / half);
    return cutoff * sinc(cutoff * x) * hann;
  });
  return { rate, up, down: (rate * up) / RATE, width, taps };
}

let lastFilter: ReturnType<typeof designFilter> | undefined;

export function newResampler(): Resampler {
  return { rate: RATE, held: new Float32Array(), phase: 0 };
}

/** The next part of a stream at 16 kHz, however the stream was divided. */
export function resample(state: Resampler, sound: Sound): Float32Array {
  const rateChanged = state.rate !== sound.rate;
  state.rate = sound.rate;
  if (sound.rate === RATE) return sound.samples;
  if (lastFilter?.rate !== sound.rate) lastFilter = designFilter(sound.rate);
  const { up, down, width, taps } = lastFilter;
  if (rateChanged) {
    state.held = new Float32Array(width / 2 - 1);
    state.phase = 0;
  }

  const input = joinSamples([state.held, sound.samples]);
  const reach = (input.length - width + 1) * up - state.phase;
  const output = new Float32Array(Math.max(0, Math.ceil(reach / down)));
  let position = state.phase;
  for (let i = 0; i < output.length; i++, position += down) {
    const from = Math.floor(position / up);
    const filter = (position % up) * width;
    let total = 0;
    for (let tap = 0; tap < width; tap++) {
      total += taps[filter + tap]! * input[from + tap]!;
    }
    output[i] = total;
  }
  state.held = input.slice(Math.floor(position / up));
  state.phase = position % up;
  return output;
}
