import { sum } from '../sum';
import { combine, dot, mean, multiply, subtract, unit } from './vectors';

/** Shorter sentences are assigned to a voice but, as a rule, do not shape it. */
const LONG_FRAMES = 12;
const AXIS_ROUNDS = 12;
const MEANS_ROUNDS = 6;

/** The recogniser's mean state over a sentence, and the frames behind it. */
export interface Voiced {
  voice: Float32Array;
  weight: number;
}

export interface Split<T> {
  groups: [T[], T[]];
  /** The gap between the groups, in standard deviations. */
  separation: number;
}

export const isLong = ({ weight }: Voiced): boolean => weight >= LONG_FRAMES;

const voicesOf = (points: Voiced[]) => points.map(({ voice }) => voice);
const weightsOf = (points: Voiced[]) => points.map(({ weight }) => weight);
const centre = (points: Voiced[]) => mean(voicesOf(points), weightsOf(points));

/** Each dimension to zero mean and unit variance; each vector to length 1. */
function standardise<T extends Voiced>(items: T[]): (Voiced & { item: T })[] {
  const middle = centre(items);
  const centred = items.map(({ voice }) => subtract(voice, middle));
  const squares = centred.map((voice) => multiply(voice, voice));
  const scale = mean(squares, weightsOf(items)).map(
    (variance) => 1 / (Math.sqrt(variance) + 1e-6),
  );
  return items.map((item, i) => ({
    item,
    weight: item.weight,
    voice: unit(multiply(centred[i]!, scale)),
  }));
}

function divide<T extends Voiced>(
  points: T[],
  axis: Float32Array,
  border: number,
): [T[], T[]] {
  const sides: [T[], T[]] = [[], []];
  for (const point of points) {
    sides[dot(point.voice, axis) > border ? 0 : 1].push(point);
  }
  return sides;
}

/** How far each point lies towards its own group, judged without itself. */
function leanings(own: Voiced[], other: Voiced[]): number[] {
  const [home, away] = [centre(own), centre(other)];
  const total = sum(weightsOf(own));
  return own.map(({ voice, weight }) => {
    const rest = total - weight;
    const peers = combine([home, voice], [total / rest, -weight / rest]);
    const axis = unit(subtract(peers, away));
    return dot(voice, axis) - (dot(peers, axis) + dot(away, axis)) / 2;
  });
}

function separationOf([a, b]: [Voiced[], Voiced[]]): number {
  let [gap, squares] = [0, 0];
  for (const scores of [leanings(a, b), leanings(b, a)]) {
    const average = sum(scores) / scores.length;
    gap += average;
    squares += sum(scores.map((score) => (score - average) ** 2));
  }
  return gap / Math.sqrt(squares / (a.length + b.length - 2));
}

/**
 * Cosine 2-means from the first principal axis, over the items that `shapes`
 * accepts. Undefined if either side would have fewer than `least` of those.
 */
export function splitVoices<T extends Voiced>(
  items: T[],
  least: number,
  shapes: (item: Voiced) => boolean = isLong,
): Split<T> | undefined {
  if (items.filter(shapes).length < 2 * least) return undefined;
  const points = standardise(items);
  const shaping = points.filter(shapes);
  let axis = shaping[0]!.voice;
  for (let round = 0; round < AXIS_ROUNDS; round++) {
    const pulls = shaping.map(({ voice, weight }) => weight * dot(voice, axis));
    axis = unit(combine(voicesOf(shaping), pulls));
  }
  // Midway between the centres, since one voice may do nearly all the talking.
  let border = 0;
  let sides = divide(shaping, axis, border);
  for (let round = 0; round < MEANS_ROUNDS; round++) {
    const [a, b] = [centre(sides[0]), centre(sides[1])];
    axis = subtract(a, b);
    border = (dot(a, axis) + dot(b, axis)) / 2;
    sides = divide(shaping, axis, border);
  }
  if (sides.some((side) => side.length < least)) return undefined;
  const [a, b] = divide(points, axis, border);
  return {
    groups: [a.map(({ item }) => item), b.map(({ item }) => item)],
    separation: separationOf(sides),
  };
}

/** For each of `items`, how near it is to the centre of each group. */
export function likenesses<T extends Voiced>(
  items: T[],
  groups: T[][],
): number[][] {
  const all = standardise([...new Set([...groups.flat(), ...items])]);
  const points = new Map(all.map((point) => [point.item, point]));
  const centres = groups.map((group) =>
    centre(group.map((item) => points.get(item)!)),
  );
  return items.map((item) => {
    // A short sentence shows only part of its voice.
    const shown = Math.min(1, item.weight / (2 * LONG_FRAMES));
    const { voice } = points.get(item)!;
    return centres.map(
      (middle) => dot(voice, middle) - (shown * dot(middle, middle)) / 2,
    );
  });
}
