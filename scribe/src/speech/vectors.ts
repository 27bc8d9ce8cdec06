import { sum } from '../sum';

export function dot(a: Float32Array, b: Float32Array): number {
  let total = 0;
  for (let i = 0; i < a.length; i++) total += a[i]! * b[i]!;
  return total;
}

/** The sum of `vectors`, each times its weight. */
export function combine(
  vectors: Float32Array[],
  weights: number[],
): Float32Array {
  const result = new Float32Array(vectors[0]?.length ?? 0);
  vectors.forEach((vector, n) => {
    const weight = weights[n]!;
    for (let i = 0; i < result.length; i++) result[i]! += vector[i]! * weight;
  });
  return result;
}

export function mean(
  vectors: Float32Array[],
  weights = vectors.map(() => 1),
): Float32Array {
  const total = sum(weights);
  const shares = weights.map((weight) => weight / total);
  return combine(vectors, shares);
}

export const subtract = (a: Float32Array, b: Float32Array): Float32Array =>
  combine([a, b], [1, -1]);

export const unit = (vector: Float32Array): Float32Array =>
  combine([vector], [1 / (Math.sqrt(dot(vector, vector)) || 1)]);

export function multiply(a: Float32Array, b: Float32Array): Float32Array {
  const result = new Float32Array(a.length);
  for (let i = 0; i < a.length; i++) result[i] = a[i]! * b[i]!;
  return result;
}
