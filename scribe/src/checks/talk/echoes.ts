import type { Line } from '../../findings/finding';
import { lineTerms } from './passage';
import { stanceAt } from './stance';

/** The line only says the clinician's question back, on the way to a no. */
export function isEchoed(lines: Line[], index: number): boolean {
  const line = lines[index];
  const [mention] = line ? lineTerms(line) : [];
  return (
    mention?.start === 0 &&
    stanceAt(mention.term, lines, { ...mention, index, named: true }).includes(
      'echoed',
    )
  );
}
