import { expect, test } from 'vitest';
import { quantise, rotate, transpose } from './matrices';

const wave = (rate) =>
  Float32Array.from({ length: 128 }, (_, i) => Math.sin(rate * i));
const dot = (a, b) => a.reduce((sum, value, i) => sum + value * b[i], 0);

test('each block is scaled by its own peak, and zeros stay zeros', () => {
  const { bytes, scales } = quantise(
    Float32Array.of(-126, 62, 0, 0, 0.5, 63),
    2,
    63,
    0,
  );
  expect([...new Int8Array(bytes.buffer)]).toEqual([-63, 31, 0, 0, 1, 63]);
  expect([...scales]).toEqual([2, 1, 1]);
});

test('transposes a matrix that is taller than a tile', () => {
  const values = Uint8Array.from({ length: 40 }, (_, i) => i);
  const [even, odd] = [0, 1].map((rest) =>
    values.filter((value) => value % 2 === rest),
  );
  expect([...transpose(values, 20)]).toEqual([...even, ...odd]);
});

test('rotating two vectors alike keeps their product', () => {
  const [a, b] = [wave(1), wave(1.01)];
  const before = dot(a, b);
  rotate(a, 64);
  rotate(b, 64);
  expect(dot(a, b)).toBeCloseTo(before, 3);
});

test('rotating spreads an outlier evenly over its own run', () => {
  const values = new Float32Array(128).fill(800, 70, 71);
  rotate(values, 64);
  expect([...values.map(Math.abs)]).toEqual([
    ...Array(64).fill(0),
    ...Array(64).fill(100),
  ]);
});
