import { expect, test } from 'vitest';
import { withMarks } from './noteOutput';

test('the mark follows the doubtful sentence, not an earlier one that ends alike', () => {
  const sentences = [
    { text: 'Father: COPD.', evidence: [0], supported: true },
    { text: 'COPD.', evidence: [1], supported: false },
  ];
  const section = { body: 'Father: COPD. COPD.', sentences };
  expect(withMarks(section, () => '[CHECK]')).toBe(
    'Father: COPD. COPD. [CHECK]',
  );
});
