import { expect, test } from 'vitest';
import { items, readTable } from '../tables';
import { VERDICTS, WEIGHTS_FILE } from './critic';
import { WIDTH } from './network';
import { signsOf } from './signs';

test('the shipped critic has a weight for each sign and verdict', () => {
  const signs = signsOf(
    { kind: 'story', text: 'Cough.', first: 0, last: 0 },
    { chances: [1, 1, 1], states: () => [new Float32Array(WIDTH)] },
    [{ role: 'patient', text: 'I cough.', utterance: 0 }],
  );
  expect(
    readTable(WEIGHTS_FILE, ['verdict', 'weights']).map(
      ({ verdict, weights }) => [verdict, items(weights, ' ').length],
    ),
  ).toEqual(VERDICTS.map((verdict) => [verdict, signs.length]));
});
