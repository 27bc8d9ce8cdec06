import type { DiagnosisTable } from '../tables/diagnosisTable';
import { isStatus } from './codingRules';
import type { Match } from './matchTerms';
import { inPhase, pickCode, titleAgainst, type Details } from './pickCode';
import { isQualifier, weightOf, wordsOf } from './vocabulary';

/**
 * Moves to a code of the same category whose title adds only what was said:
 * from a thrombosis of "unspecified deep veins" to one of the popliteal vein.
 */
export function narrowed(
  match: Match,
  details: Details,
  table: DiagnosisTable,
): Match {
  const [row] = match.rows;
  const known = new Set([...wordsOf(row.label), ...match.term.words]);
  const spare = [...details.words].filter(
    (word) => !known.has(word) && !isQualifier(word),
  );
  if (!/unspecified/i.test(row.label) || isStatus(row) || spare.length === 0)
    return match;

  const { supported: kept } = titleAgainst(row.label, details.words);
  const hasSpare = (label: string) =>
    spare.some((word) => label.toLowerCase().includes(word.replace(/i$/, '')));
  const rows = table
    .rowsUnder(row.code.slice(0, 3))
    .filter(({ label }) => hasSpare(label));
  const [best] = inPhase(rows, details.text)
    .map(({ code, label }) => ({ code, ...titleAgainst(label, details.words) }))
    .filter(
      ({ supported, assumed }) =>
        assumed.every((word) => known.has(word)) &&
        kept.every((word) => supported.includes(word)) &&
        supported.some((word) => spare.includes(word)),
    )
    .sort((a, b) => weightOf(b.supported) - weightOf(a.supported));
  if (!best) return match;
  const term = { words: match.term.words, codes: [best.code], isOurs: false };
  return {
    ...match,
    question: undefined,
    ...(pickCode(term, details, table) ?? match),
  };
}
