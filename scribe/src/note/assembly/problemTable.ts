import { findTerms } from '../../checks/terms';
import { findDrugs } from '../../drugs/lexicon';
import { lazy, readTable } from '../../tables';

/** A text, with the chart names of its terms and the make-up of its drugs. */
export function spelledOut(text: string): string {
  return [
    text,
    ...findTerms(text).map(({ term }) => term.name),
    ...findDrugs(text).flatMap((it) => [...it.ingredients, ...it.classes]),
  ].join(', ');
}

/** Looks a problem up by name, in a table whose other columns are patterns too. */
function patternsIn(file: string, column: 'second' | 'third' = 'second') {
  const rows = lazy(() =>
    readTable(file, ['problem', 'second', 'third']).map((row) => ({
      problem: new RegExp(row.problem, 'i'),
      pattern: row[column] ? new RegExp(row[column], 'i') : undefined,
    })),
  );
  return (name: string): RegExp | undefined =>
    rows().find(({ problem }) => problem.test(name))?.pattern;
}

/** The drugs, tests and advice that are usual for a chronic problem. */
export const usualCareOf = patternsIn('note/care.tsv');

/** What a patient speaks of when telling how a chronic problem is going. */
export const gaugeOf = patternsIn('note/care.tsv', 'third');

/** The complaints that a diagnosis accounts for. */
export const complaintsOf = patternsIn('note/complaints.tsv');
